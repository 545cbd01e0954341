import i18n from '../locales/i18n.js';

/** Returns the text for an ApiError, a DomainError or the server's `{error, code, details}`. */
export function getErrorMessage({code, details, message, error}) {
  const key = `errors:${code}`;
  return i18n.exists(key)
    ? i18n.t(key, {replace: details})
    : (message ?? error);
}

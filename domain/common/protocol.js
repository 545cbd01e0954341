import {defineErrors} from './errors.js';

/** Raise it when an app of the previous version would misread the replica or an API response. */
export const PROTOCOL_VERSION = 2;

export const PROTOCOL_HEADER = 'x-protocol-version';

const createProtocolError = defineErrors({
  APP_OUTDATED: [
    426,
    'This version of Aisleworks is too old for the server. Update the app.',
  ],
  SERVER_OUTDATED: [
    503,
    'The server is older than this app. Ask your administrator to update it.',
  ],
});

/** Returns the DomainError for an app and a server that cannot work together, or null. */
export function getProtocolError({appVersion, serverVersion}) {
  if (appVersion === serverVersion) {
    return null;
  }
  return createProtocolError(
    appVersion < serverVersion ? 'APP_OUTDATED' : 'SERVER_OUTDATED',
    {appVersion, serverVersion},
  );
}

import {formatDate} from './format.js';

/** A refusal whose `message` can be shown to the user. `status` is its HTTP status. */
export class DomainError extends Error {
  constructor({status, code, message, details}) {
    super(message);
    this.name = 'DomainError';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return {error: this.message, code: this.code, details: this.details};
  }
}

/**
 * Returns a factory `(code, details) => DomainError` for a catalog of `{CODE: [status, template]}`.
 * Templates use the i18next placeholder syntax, so a locale can override them by code.
 * A placeholder whose name ends in `Date` is formatted as a calendar date.
 * `details.field` names the form field that the error belongs to.
 */
export function defineErrors(catalog) {
  return (code, details = {}) => {
    const [status, template] = catalog[code];
    const message = template.replace(/{{(\w+)}}/g, (match, name) =>
      name.endsWith('Date') ? formatDate(details[name]) : details[name],
    );
    return new DomainError({status, code, message, details});
  };
}

export const createError = defineErrors({
  MALFORMED_REQUEST: [400, 'The request could not be read: {{reason}}'],
  INVALID_SIGN_IN_CODE: [400, 'That code is wrong or has expired.'],
  UNAUTHENTICATED: [401, 'Your session has ended. Sign in again.'],
  FORBIDDEN: [403, 'Your role cannot do this. Ask a manager.'],
  MANAGER_ONLY: [403, 'Only a manager can do this.'],
  OTHER_WAREHOUSE: [403, 'Only a manager can work in another warehouse.'],
  NOT_FOUND: [404, 'That {{label}} does not exist.'],
  STALE_VERSION: [
    409,
    'Someone else changed this {{label}} while you had it open.',
  ],
  DUPLICATE: [409, '{{label}} {{value}} is already in use.'],
  DUPLICATE_OF_DELETED: [
    409,
    '{{label}} {{value}} belongs to a deleted record. Restore it from the Deleted list.',
  ],
  DUPLICATE_RECORD: [
    409,
    'A record with the same code or number already exists.',
  ],
  ALREADY_DONE: [
    409,
    'This had already been done, so what you just entered was not saved.',
  ],
  RECORD_IN_USE: [409, 'This record is still in use.'],
  INVALID_STATUS: [409, '{{number}} is {{status}}, so this is not possible.'],
  TOO_LARGE: [413, 'The request is larger than the limit of {{limit}}.'],
  INVALID_VALUES: [422, '{{summary}}'],
  UNKNOWN_REFERENCE: [422, 'That {{label}} does not exist.'],
  DELETED_REFERENCE: [422, '{{name}} has been deleted.'],
  RATE_LIMITED: [429, 'Too many attempts. Try again in a few minutes.'],
  INTERNAL_ERROR: [500, 'Something went wrong on the server. Try again.'],
  SERVER_BUSY: [503, 'The server is busy. Try again shortly.'],
  RECORD_LOCKED: [
    503,
    'Other work is using a record that this needs. Try again shortly.',
  ],
  DATABASE_UNAVAILABLE: [
    503,
    'The database is unavailable. Try again shortly.',
  ],
  DATABASE_INCOMPLETE: [
    503,
    'The database is incomplete: it is missing {{missingPart}}. The backup was cut off, or its restore did not finish. Restore a complete backup.',
  ],
});

/** Converts zod issues to a 422 whose `details.errors` is `[{field, error}]`. */
export function createValidationError(issues) {
  const errors = issues
    .slice(0, 100)
    .map(issue => ({field: issue.path.join('.'), error: issue.message}));
  const [{field, error}] = errors;
  return createError('INVALID_VALUES', {
    summary: field ? `${field}: ${error}` : error,
    errors,
  });
}

/** Returns the output of the zod `schema` for `input`, or throws a 422. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(result.error.issues);
  }
  return result.data;
}

export function createStatusError({number, status}) {
  return createError('INVALID_STATUS', {
    number,
    status: status.replace('_', ' '),
  });
}

/** Throws a 409 unless the status of the numbered `document` is one of `statuses`. */
export function assertStatus(document, statuses) {
  if (!statuses.includes(document.status)) {
    throw createStatusError(document);
  }
}

/** Throws a 422 when `record` is marked deleted. `field` is the input that names it. */
export function assertNotDeleted(record, field) {
  if (record.deleted) {
    throw createError('DELETED_REFERENCE', {
      field,
      name: record.sku ?? record.code ?? record.name,
    });
  }
}

import {createError, DomainError} from '@aisleworks/domain/common/errors.js';
import {isDatabaseUnavailable} from '../database/connection.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const UNAVAILABLE_RETRY_AFTER_SECONDS = 5;

function convertError(error, request) {
  if (error instanceof DomainError) {
    return error;
  }
  if (error.code === 'ER_LOCK_WAIT_TIMEOUT') {
    return createError('RECORD_LOCKED');
  }
  if (isDatabaseUnavailable(error)) {
    return createError('DATABASE_UNAVAILABLE');
  }
  if (error.code === 'ER_DUP_ENTRY') {
    return createError('DUPLICATE_RECORD');
  }
  if (error.code?.startsWith?.('ER_NO_REFERENCED_ROW')) {
    return createError('UNKNOWN_REFERENCE', {label: 'record'});
  }
  if (error.statusCode === 413) {
    return createError('TOO_LARGE', {
      limit: `${request.routeOptions.bodyLimit / BYTES_PER_MEGABYTE} MB`,
    });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return createError('MALFORMED_REQUEST', {reason: error.message});
  }
  return createError('INTERNAL_ERROR');
}

/** Sends `error` in the API's form, with its `retryAfterSeconds`, if any, as Retry-After. */
export function sendError(error, request, reply) {
  const domainError = convertError(error, request);
  // A limiter refuses the task of a disconnected client with SERVER_BUSY.
  const isAbandoned =
    reply.raw.destroyed &&
    (error.name === 'AbortError' || error.code === 'SERVER_BUSY');
  if (domainError.status >= 500 && !isAbandoned) {
    // Driver errors carry the SQL text with its values, so only these properties are logged.
    request.log.error({code: error.code, stack: error.stack}, 'request failed');
  }
  if (error.retryAfterSeconds || domainError.status === 503) {
    reply.header(
      'retry-after',
      error.retryAfterSeconds ?? UNAVAILABLE_RETRY_AFTER_SECONDS,
    );
  }
  return reply
    .code(domainError.status)
    .type('application/json')
    .send(domainError.toJSON());
}

export function registerErrorHandler(app) {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async (request, reply) => {
    // The browser app's screens have addresses such as /Receive, all served by its index page.
    if (
      reply.sendFile &&
      request.method === 'GET' &&
      /^\/[A-Z]\w*(\?|$)/.test(request.url)
    ) {
      return reply.sendFile('index.html');
    }
    throw createError('NOT_FOUND', {label: 'address'});
  });
}

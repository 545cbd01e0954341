import {createValidationError} from '@aisleworks/domain/common/errors.js';

function compileValidator({schema}) {
  return input => {
    const result = schema.safeParse(input ?? {});
    return result.success
      ? {value: result.data}
      : {error: createValidationError(result.error.issues)};
  };
}

/**
 * Fastify's `compilersFactory` option, which also keeps it from loading its JSON Schema compilers.
 * Requests are validated with their zod schemas. Response schemas feed OpenAPI and are checked in tests.
 */
export const compilersFactory = {
  buildValidator: () => compileValidator,
  buildSerializer: () => () => JSON.stringify,
};

/** Many clients send a JSON content type with every POST, including actions that have no body. */
export function acceptEmptyJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

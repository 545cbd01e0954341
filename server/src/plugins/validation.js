import {createValidationError} from '@aisleworks/domain/errors.js';

/** Validates requests with their zod schemas. Response schemas feed OpenAPI and are checked in tests. */
export function registerValidation(app) {
  app.setValidatorCompiler(({schema}) => input => {
    const result = schema.safeParse(input ?? {});
    return result.success
      ? {value: result.data}
      : {error: createValidationError(result.error.issues)};
  });
  app.setSerializerCompiler(() => JSON.stringify);

  // Many clients send a JSON content type with every POST, including actions that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

import {v7 as createUuid} from 'uuid';

/**
 * Calls the API of the Fastify instance `app` in process. `request` returns `{status, body}` for
 * any status; the other methods return the body and throw unless the status is 2xx.
 */
export function createApiClient(app, {token, user} = {}) {
  async function request(method, path, payload, headers) {
    const response = await app.inject({
      method,
      url: `/api${path}`,
      payload,
      headers: {...(token && {authorization: `Bearer ${token}`}), ...headers},
    });
    const isJson =
      response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }

  async function requestBody(method, path, payload, headers) {
    const {status, body} = await request(method, path, payload, headers);
    if (status >= 300) {
      throw new Error(
        `${method} ${path} returned ${status}: ${JSON.stringify(body)}`,
      );
    }
    return body;
  }

  return {
    token,
    user,
    request,
    get: path => requestBody('GET', path),
    post: (path, payload, headers) =>
      requestBody('POST', path, payload, headers),
    put: (path, payload) => requestBody('PUT', path, payload),
    patch: (path, payload) => requestBody('PATCH', path, payload),
    delete: path => requestBody('DELETE', path),
    postTransaction: transaction =>
      requestBody('POST', '/stock-txns', {id: createUuid(), ...transaction}),
    tryTransaction: transaction =>
      request('POST', '/stock-txns', {id: createUuid(), ...transaction}),
  };
}

/* global Response */
import {
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
} from '@aisleworks/domain/common/protocol.js';
import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;
export const FILE_TRANSFER_TIMEOUT_MS = 15 * 60_000;

/** A failed API call. `status` is 0 when no usable response arrived. */
export class ApiError extends Error {
  constructor({status, code, error, details}) {
    super(error ?? code);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details ?? {};
  }
}

/** Returns true when the same request may succeed later. */
export function isTransientError({status}) {
  return status === 0 || status === 429 || status >= 500;
}

/** Returns true when the API did not answer: there was no response, or a proxy's gateway error. */
export function isConnectionError({status, code}) {
  return status === 0 || (status >= 502 && code === 'UNEXPECTED_RESPONSE');
}

/** A download's error body arrives as a Blob. */
async function readErrorBody({config, data}) {
  return config.responseType === 'blob'
    ? new Response(data).json().catch(() => null)
    : data;
}

async function convertError({code, response}) {
  // An error with a success status is a body that was cut off.
  if (!response || response.status < 300) {
    return new ApiError({
      status: 0,
      code: code === 'ETIMEDOUT' ? 'TIMEOUT' : 'NETWORK_ERROR',
    });
  }
  const body = await readErrorBody(response);
  return new ApiError({
    code: 'UNEXPECTED_RESPONSE',
    ...(body?.code && body),
    status: response.status,
  });
}

/**
 * Sends an axios request `config` to the API of `session` (`{serverUrl, token, selectedWarehouseId}`)
 * and returns the response body, or throws an ApiError.
 */
export async function sendHttpRequest(
  {serverUrl, token, selectedWarehouseId},
  config,
) {
  const response = await axios
    .request({
      baseURL: `${serverUrl}/api`,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: {clarifyTimeoutError: true},
      // Without a body axios would declare a form content type, which the API refuses.
      data: config.method === 'POST' ? {} : undefined,
      ...config,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'X-Warehouse-Id': selectedWarehouseId,
        [PROTOCOL_HEADER]: PROTOCOL_VERSION,
        ...config.headers,
      },
    })
    .catch(async error => Promise.reject(await convertError(error)));
  // A captive portal or a wrong server address answers with a web page.
  if (response.headers['content-type']?.startsWith('text/html')) {
    throw new ApiError({status: 0, code: 'NETWORK_ERROR'});
  }
  return response.data;
}

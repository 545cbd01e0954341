import assert from 'node:assert/strict';

/** Awaits an API client's `request`, asserts its status and error code, and returns its body. */
export async function assertApiError(
  pendingResponse,
  expectedStatus,
  expectedCode,
) {
  const {status, body} = await pendingResponse;
  assert.deepEqual([status, body.code], [expectedStatus, expectedCode]);
  return body;
}

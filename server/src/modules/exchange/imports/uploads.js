import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {addAbortSignal} from 'node:stream';
import {createError} from '@aisleworks/domain/common/errors.js';
import {MAX_IMPORT_BYTES} from '@aisleworks/domain/common/limits.js';
import {createImportError} from '@aisleworks/domain/features/exchange/messages.js';
import {errorCodes} from 'fastify';

export const MAX_UPLOAD_COUNT = 16;
const UPLOAD_TIMEOUT_MS = 15 * 60_000;
const RETRY_DELAY_SECONDS = 60;

let uploadCount = 0;

async function* generateBodyChunks({headers, raw: body}, reply) {
  function assertSize(byteCount) {
    if (byteCount > MAX_IMPORT_BYTES) {
      reply.header('connection', 'close');
      throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    }
  }

  assertSize(Number(headers['content-length']));
  addAbortSignal(AbortSignal.timeout(UPLOAD_TIMEOUT_MS), body);
  let byteCount = 0;
  // Destroying the request would close the connection before the refusal is sent.
  for await (const chunk of body.iterator({destroyOnReturn: false})) {
    assertSize((byteCount += chunk.length));
    yield chunk;
  }
}

/**
 * Returns the result of `work(path)` for a temporary file with the unread body of `request`, so that an
 * import needs no memory while it waits. Throws a 429 when MAX_UPLOAD_COUNT such files exist.
 */
export async function runWithUpload(request, reply, work) {
  if (uploadCount === MAX_UPLOAD_COUNT) {
    reply.header('retry-after', RETRY_DELAY_SECONDS);
    throw createImportError('TOO_MANY_IMPORTS');
  }
  uploadCount += 1;
  let directory;
  try {
    directory = await mkdtemp(join(tmpdir(), 'aisleworks-import-'));
    const path = join(directory, 'upload');
    await writeFile(path, generateBodyChunks(request, reply)).catch(error => {
      throw error === request.raw.errored
        ? createError('MALFORMED_REQUEST', {reason: error.message})
        : error;
    });
    return await work(path);
  } finally {
    uploadCount -= 1;
    if (directory) {
      await rm(directory, {recursive: true, force: true});
    }
  }
}

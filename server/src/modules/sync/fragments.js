// A fragment is `{deflated, length, checksum, shift}`: a part of a response as deflate blocks. Those end on a byte
// boundary and refer to nothing before them, so that any sequence of fragments is a gzip body (RFC 1952).
import {promisify} from 'node:util';
import {constants, deflateRaw, deflateRawSync, gunzip} from 'node:zlib';
import Negotiator from 'negotiator';
import {describeChecksum, extendChecksum} from './checksums.js';

const DEFLATE_OPTIONS = {level: 3, finishFlush: constants.Z_SYNC_FLUSH};
const SHORT_OPTIONS = {
  ...DEFLATE_OPTIONS,
  windowBits: 10,
  memLevel: 3,
  chunkSize: 1024,
};
const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);
const EMPTY_FINAL_BLOCK = Buffer.from([3, 0]);

const deflateOffThread = promisify(deflateRaw);
const gunzipOffThread = promisify(gunzip);

function buildFragment(content, deflated) {
  return {deflated, length: content.length, ...describeChecksum(content)};
}

export async function createFragment(text) {
  const content = Buffer.from(text);
  // zlib returns a view of its 16 KB output chunk, which a copy does not retain.
  return buildFragment(
    content,
    Buffer.from(await deflateOffThread(content, DEFLATE_OPTIONS)),
  );
}

export function createShortFragment(text) {
  const content = Buffer.from(text);
  return buildFragment(content, deflateRawSync(content, SHORT_OPTIONS));
}

/** Resolves with the body of `reply` that consists of the JSON `fragments`, and sets its headers. */
export async function encodeFragments(reply, fragments) {
  const parts = [GZIP_HEADER];
  let [checksum, length] = [0, 0];
  for (const fragment of fragments) {
    parts.push(fragment.deflated);
    checksum = extendChecksum(checksum, fragment);
    length += fragment.length;
  }
  const trailer = Buffer.alloc(8);
  trailer.writeInt32LE(checksum, 0);
  trailer.writeUInt32LE(length, 4);
  const body = Buffer.concat([...parts, EMPTY_FINAL_BLOCK, trailer]);

  reply
    .type('application/json; charset=utf-8')
    .header('vary', 'accept-encoding');
  if (!new Negotiator(reply.request).encoding(['gzip'])) {
    return gunzipOffThread(body);
  }
  reply.header('content-encoding', 'gzip');
  return body;
}

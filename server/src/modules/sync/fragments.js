// A fragment is `{content, deflated}`: bytes of a response, and their deflate blocks. Those end on a byte
// boundary and refer to nothing before them, so that any sequence of fragments is a valid gzip body (RFC 1952).
import {promisify} from 'node:util';
import {constants, crc32, deflateRaw, deflateRawSync} from 'node:zlib';
import Negotiator from 'negotiator';

const DEFLATE_OPTIONS = {level: 3, finishFlush: constants.Z_SYNC_FLUSH};
const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);
const EMPTY_FINAL_BLOCK = Buffer.from([3, 0]);

const deflateOffThread = promisify(deflateRaw);

export async function createFragment(text) {
  const content = Buffer.from(text);
  // zlib returns a view of its 16 KB output chunk, which a copy does not retain.
  return {
    content,
    deflated: Buffer.from(await deflateOffThread(content, DEFLATE_OPTIONS)),
  };
}

export function createShortFragment(text) {
  const content = Buffer.from(text);
  return {
    content,
    deflated: deflateRawSync(content, {
      ...DEFLATE_OPTIONS,
      windowBits: 10,
      memLevel: 3,
      chunkSize: 1024,
    }),
  };
}

/** Returns the body of `reply` that consists of the JSON `fragments`, and sets its headers. */
export function encodeFragments(reply, fragments) {
  reply
    .type('application/json; charset=utf-8')
    .header('vary', 'accept-encoding');
  if (!new Negotiator(reply.request).encoding(['gzip'])) {
    return Buffer.concat(fragments.map(({content}) => content));
  }
  let [checksum, length] = [0, 0];
  for (const {content} of fragments) {
    checksum = crc32(content, checksum);
    length += content.length;
  }
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(checksum, 0);
  trailer.writeUInt32LE(length, 4);
  reply.header('content-encoding', 'gzip');
  return Buffer.concat([
    GZIP_HEADER,
    ...fragments.map(({deflated}) => deflated),
    EMPTY_FINAL_BLOCK,
    trailer,
  ]);
}

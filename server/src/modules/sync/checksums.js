/* eslint-disable no-bitwise */
// CRC-32 is linear: crc(A + B) = crc(A) · shift(B) + crc(B), in polynomials over GF(2) whose highest bit is x⁰.
import {crc32} from 'node:zlib';

const MODULUS = 0xedb88320;
const ONE = 0x80000000;

/** Returns the `{checksum, shift}` of the Buffer `content`, as signed integers. */
export function describeChecksum(content) {
  const checksum = crc32(content) | 0;
  return {checksum, shift: crc32(content, ONE) ^ checksum};
}

/** Returns the CRC-32 of the bytes that have `previousChecksum`, followed by those of a `describeChecksum` result. */
export function extendChecksum(previousChecksum, {checksum, shift}) {
  let sum = checksum;
  let term = previousChecksum;
  for (let bits = shift; bits !== 0; bits <<= 1) {
    sum ^= term & (bits >> 31);
    term = (term >>> 1) ^ (MODULUS & -(term & 1));
  }
  return sum;
}

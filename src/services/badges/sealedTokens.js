import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {managedNonce} from '@noble/ciphers/utils.js';
import {pbkdf2} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {attempt} from 'es-toolkit';

// The key's strength is the badge's random code, which the device does not store. No iteration count
// that an interpreter can afford would protect a PIN from someone who has the badge and the storage.
const ITERATION_COUNT = 1000;

/** Identifies a badge on one device without revealing its code. */
export function getBadgeDigest(enrolmentId, code) {
  return bytesToHex(sha256(utf8ToBytes(`${enrolmentId}:${code}`)));
}

/** Returns the functions that encrypt a session's token under a badge's code and PIN. */
export function createTokenCipher(enrolmentId, {code, pin}) {
  const key = pbkdf2(sha256, `${code}:${pin}`, enrolmentId, {
    c: ITERATION_COUNT,
    dkLen: 32,
  });
  const cipher = managedNonce(xchacha20poly1305)(key);
  return {
    sealToken: token => bytesToHex(cipher.encrypt(utf8ToBytes(token))),

    /** Returns null when the code or the PIN is wrong. */
    unsealToken(sealedToken) {
      const [, bytes] = attempt(() => cipher.decrypt(hexToBytes(sealedToken)));
      // A token is ASCII, so this needs no TextDecoder.
      return bytes && String.fromCharCode(...bytes);
    },
  };
}

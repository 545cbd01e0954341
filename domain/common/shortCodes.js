import {v5 as createNameBasedUuid} from 'uuid';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const CARTON_CODE_LENGTH = 9;
const PALLET_CODE_LENGTH = 9;

const createCodePattern = (prefix, length) =>
  new RegExp(`^${prefix}-[${CROCKFORD_ALPHABET}]{${length}}$`, 'i');

const CARTON_NUMBER_PATTERN = createCodePattern('C', CARTON_CODE_LENGTH);
const PALLET_CODE_PATTERN = createCodePattern('PL', PALLET_CODE_LENGTH);

/** Returns `length` characters, each of which holds 5 bits of a hash of `id`. */
export function deriveShortCode(id, length) {
  const hash = createNameBasedUuid(
    id,
    createNameBasedUuid.URL,
    new Uint8Array(16),
  );
  return Array.from(
    hash.slice(-length),
    byte => CROCKFORD_ALPHABET[byte % 32],
  ).join('');
}

/** Returns true for a generated carton number, whether or not its carton still exists. */
export function isCartonNumber(code) {
  return CARTON_NUMBER_PATTERN.test(code);
}

/** Derives a pallet code from 45 bits of a hash of `id`, so that it needs no server. */
export function derivePalletCode(id) {
  return `PL-${deriveShortCode(id, PALLET_CODE_LENGTH)}`;
}

export function isGeneratedPalletCode(code) {
  return PALLET_CODE_PATTERN.test(code);
}

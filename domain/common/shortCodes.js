import {v5 as createNameBasedUuid} from 'uuid';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const CARTON_CODE_LENGTH = 9;

const CARTON_NUMBER_PATTERN = new RegExp(
  `^C-[${CROCKFORD_ALPHABET}]{${CARTON_CODE_LENGTH}}$`,
  'i',
);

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

import {sumBy} from 'es-toolkit';

/** Returns the SSCC with the serial reference `index`. */
export function buildSscc(index) {
  const digits = `34012345${String(index).padStart(9, '0')}`;
  const sum = sumBy(
    [...digits],
    (digit, position) => digit * (position % 2 ? 1 : 3),
  );
  return digits + ((10 - (sum % 10)) % 10);
}

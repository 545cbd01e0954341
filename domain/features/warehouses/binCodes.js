import {foldCase} from '../../common/codes.js';

const UNSEPARATED_CODE_PATTERN = /^([A-Z]{1,2})(\d{1,3})(?:[A-Z]\d*)?$/;
const AISLE_PATTERN = /^(?:[A-Z]{1,2}|[A-Z]*\d{1,3})$/;
const BAY_PATTERN = /^\d{1,3}[A-Z]?$/;

/**
 * Returns `{aisleName, bay}` for a code such as A-01-1, 03-12-B, B7 or WH1-C-04, and null for one such
 * as DOCK 1. The bay is the first number after a segment that can name an aisle; levels are ignored.
 */
export function parseBinCode(code) {
  const segments = foldCase(code)
    .replace(UNSEPARATED_CODE_PATTERN, '$1-$2')
    .split(/[\s./_:-]+/);
  const bayIndex = segments.findIndex(
    (segment, index) =>
      index > 0 &&
      BAY_PATTERN.test(segment) &&
      AISLE_PATTERN.test(segments[index - 1]),
  );
  return bayIndex < 0
    ? null
    : {
        aisleName: segments
          .slice(0, bayIndex)
          .join('-')
          .replace(/^0+(?=\d)/, ''),
        bay: parseInt(segments[bayIndex], 10),
      };
}

/** Returns 1 for the aisle name A, 26 for Z, a numeric name's own value, and null for any other. */
export function parseAisleName(aisleName) {
  if (/^[A-Z]$/i.test(aisleName)) {
    return foldCase(aisleName).charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  }
  return /^\d+$/.test(aisleName) ? Number(aisleName) : null;
}

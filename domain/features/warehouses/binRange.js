import {isNotNil, range, round} from 'es-toolkit';
import {z} from 'zod';
import {foldCase} from '../../common/codes.js';
import {defineErrors} from '../../common/errors.js';
import {parseBinCode} from './binCodes.js';
import {binInputSchema} from './warehouses.js';

export const MAX_BIN_RANGE_SIZE = 2000;

// A part is a number that a double represents exactly, or any other single character.
const PART_PATTERN = /\d{1,15}|\D/gu;

const createRangeError = defineErrors({
  BIN_RANGE_MISMATCH: [
    422,
    'Give both codes the same pattern, like A-01-1 and A-20-4.',
  ],
  BIN_RANGE_DESCENDING: [
    422,
    'Each part must count upward, but {{first}} comes after {{last}}.',
  ],
  BIN_RANGE_TOO_LARGE: [
    422,
    'A range can have at most {{limit}} bins. Split it into smaller ranges.',
  ],
});

export const binRangeSchema = z.object({
  firstCode: binInputSchema.shape.code,
  lastCode: binInputSchema.shape.code,
  warehouseId: binInputSchema.shape.warehouseId,
  usage: binInputSchema.shape.usage,
  aisle: binInputSchema.shape.aisle,
  firstPosition: binInputSchema.shape.position,
  lastPosition: binInputSchema.shape.position,
});

/** Returns `{size, formatValue(offset)}` for two corresponding parts, or null when their kinds differ. */
function createSequence(firstPart, lastPart) {
  const matchesBoth = pattern =>
    pattern.test(firstPart) && pattern.test(lastPart);
  if (foldCase(firstPart) === foldCase(lastPart)) {
    return {size: 1, formatValue: () => firstPart};
  }
  if (matchesBoth(/\d/)) {
    const formatValue = offset =>
      String(Number(firstPart) + offset).padStart(firstPart.length, '0');
    const size = Number(lastPart) - Number(firstPart) + 1;
    // 1 to 020 is refused, because the range would not contain its own last code.
    return size < 1 || formatValue(size - 1) === lastPart
      ? {size, formatValue}
      : null;
  }
  if (matchesBoth(/[A-Za-z]/)) {
    return {
      size:
        foldCase(lastPart).charCodeAt(0) -
        foldCase(firstPart).charCodeAt(0) +
        1,
      formatValue: offset =>
        String.fromCharCode(firstPart.charCodeAt(0) + offset),
    };
  }
  return null;
}

/**
 * Returns `{codes}` or `{error}`. Each number and each letter counts from its value in `firstCode` to
 * its value in `lastCode`, the rightmost fastest: A-01-1 to B-20-4 is 2 × 20 × 4 codes.
 */
export function expandBinRange({firstCode, lastCode}) {
  const createFailure = (code, details) => ({
    error: createRangeError(code, {field: 'lastCode', ...details}),
  });
  const firstParts = firstCode.match(PART_PATTERN);
  const lastParts = lastCode.match(PART_PATTERN);
  const sequences = firstParts.map((part, index) =>
    createSequence(part, lastParts[index] ?? ''),
  );
  if (firstParts.length !== lastParts.length || sequences.includes(null)) {
    return createFailure('BIN_RANGE_MISMATCH');
  }
  const descendingIndex = sequences.findIndex(({size}) => size < 1);
  if (descendingIndex >= 0) {
    return createFailure('BIN_RANGE_DESCENDING', {
      first: firstParts[descendingIndex],
      last: lastParts[descendingIndex],
    });
  }
  if (
    sequences.reduce((count, {size}) => count * size, 1) > MAX_BIN_RANGE_SIZE
  ) {
    return createFailure('BIN_RANGE_TOO_LARGE', {limit: MAX_BIN_RANGE_SIZE});
  }
  const codes = sequences.reduce(
    (prefixes, {size, formatValue}) =>
      prefixes.flatMap(prefix =>
        range(size).map(offset => prefix + formatValue(offset)),
      ),
    [''],
  );
  return {codes};
}

/**
 * Returns the bin input for each of a range's `codes`. Bays are spread evenly from `firstPosition` to
 * `lastPosition`; when only one of the two is given, every bin has that position.
 */
export function buildRangeBins(
  codes,
  {usage, aisle, firstPosition, lastPosition},
) {
  const start = firstPosition ?? lastPosition;
  const end = lastPosition ?? firstPosition;
  const parsedCodes = codes.map(parseBinCode);
  const bays = parsedCodes.includes(null)
    ? range(codes.length)
    : parsedCodes.map(({bay}) => bay);
  const bayWidth = (end - start) / (bays.at(-1) - bays[0] || 1);
  return codes.map((code, index) => ({
    code,
    ...(usage && {usage}),
    ...(aisle && {aisle}),
    ...(isNotNil(start) && {
      position: round(start + (bays[index] - bays[0]) * bayWidth, 2),
    }),
  }));
}

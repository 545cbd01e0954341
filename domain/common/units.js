import {memoize, sortBy} from 'es-toolkit';
import {foldCase} from './codes.js';
import {prorateDecimal, sumDecimals} from './decimal.js';
import {indexRecords} from './indexRecords.js';

/**
 * `[dimension, size, ...spellings]`. Sizes are exact, in grams, millimetres, millilitres and square
 * metres. A unit whose size differs between countries is a dimension of its own.
 */
const UNIT_DEFINITIONS = [
  ['pieces', 1, 'EA', 'EACH', 'PC', 'PCE', 'PIECE', 'UNIT', 'ST', 'STK'],
  ['mass', 0.001, 'MG'],
  ['mass', 1, 'G', 'GR', 'GRM', 'GRAM'],
  ['mass', 1000, 'KG', 'KGM', 'KILO', 'KILOGRAM'],
  ['mass', 1_000_000, 'T', 'TNE', 'TONNE'],
  ['mass', 28.349523125, 'OZ', 'ONZ', 'OUNCE'],
  ['mass', 453.59237, 'LB', 'LBR', 'POUND'],
  ['length', 1, 'MM'],
  ['length', 10, 'CM'],
  ['length', 1000, 'M', 'MR', 'MTR', 'METER', 'METRE'],
  ['length', 25.4, 'IN', 'INH', 'INCH', 'INCHES'],
  ['length', 304.8, 'FT', 'FOT', 'FOOT', 'FEET'],
  ['length', 914.4, 'YD', 'YRD', 'YARD'],
  ['volume', 1, 'ML'],
  ['volume', 1000, 'L', 'LT', 'LTR', 'LITER', 'LITRE'],
  ['volume', 1_000_000, 'M3', 'M³', 'CBM'],
  ['area', 1, 'M2', 'M²', 'SQM'],
  ['area', 0.09290304, 'FT2', 'FT²', 'SQFT'],
  ['gallons', 1, 'GAL', 'GALLON'],
  ['tons', 1, 'TON'],
];

const UNITS_BY_SPELLING = new Map(
  UNIT_DEFINITIONS.flatMap(([dimension, size, ...spellings]) =>
    spellings.map(spelling => [
      spelling,
      {code: spellings[0], dimension, size},
    ]),
  ),
);

/** Returns `{code, dimension, size}` for an item's `uom`. An unknown unit has only `code`. */
const parseUnit = memoize(uom => {
  const code = foldCase(uom).replace(/[. ]/g, '');
  return (
    UNITS_BY_SPELLING.get(code) ??
    UNITS_BY_SPELLING.get(code.replace(/S$/, '')) ?? {code}
  );
});

/** Returns true for a unit of weight, length, area or volume. */
export function isMeasuredUnit(uom) {
  return (parseUnit(uom).dimension ?? 'pieces') !== 'pieces';
}

/** Returns true for two spellings of one unit. */
export function isSameUnit(uom, otherUom) {
  return parseUnit(uom).code === parseUnit(otherUom).code;
}

/** Returns `measure` (`{qty, uom}`) in `targetUom`, or undefined when the units are not convertible. */
export function convertMeasure(measure, targetUom) {
  const [source, target] = [parseUnit(measure.uom), parseUnit(targetUom)];
  return source.dimension && source.dimension === target.dimension
    ? prorateDecimal(measure.qty, source.size, target.size)
    : undefined;
}

/** Sums `measures` (`[{qty, uom}]`) per unit and omits zero sums. Pieces come first, with a null `uom`. */
export function sumByUnit(measures) {
  const groups = indexRecords(measures, ({uom}) => parseUnit(uom).code);
  const totals = Array.from(groups, ([code, group]) => ({
    uom: code === 'EA' ? null : group[0].uom,
    qty: sumDecimals(group),
  }));
  return sortBy(
    totals.filter(total => total.qty !== 0),
    [total => total.uom ?? ''],
  );
}

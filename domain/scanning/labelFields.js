import {multiplyDecimals} from '../common/decimal.js';
import {convertMeasure, isMeasuredUnit} from '../common/units.js';

const LABEL_FORMATS = ['gs1', 'hibc', 'iso15434', 'stockCode'];

/** Returns true when `resolution` was read from the fields of a structured label. */
export function isLabel({format, fields}) {
  return Boolean(fields) && LABEL_FORMATS.includes(format);
}

export function isProductLabel(resolution) {
  const {gtin, itemId, itemCodes} = resolution.fields ?? {};
  return isLabel(resolution) && Boolean(gtin || itemId || itemCodes?.length);
}

/** Returns the `lotOrSerial` and `expiryDate` in parsed `fields` that apply to the tracking of `item`. */
function getTrackingFields(item, fields) {
  if (item.tracking === 'none') {
    return {};
  }
  const {expiryDate, lotOrSerial = fields[item.tracking]} = fields;
  return {...(lotOrSerial && {lotOrSerial}), ...(expiryDate && {expiryDate})};
}

function getQuantityFields(
  {item, packQty},
  {count, isVariableCount, measures = []},
) {
  const convertedQtys = measures.flatMap(
    measure => convertMeasure(measure, item.uom) ?? [],
  );
  // Of a weight in two units, the one that needs no conversion is exact.
  const qty =
    convertedQtys.find(convertedQty =>
      measures.some(measure => measure.qty === convertedQty),
    ) ??
    convertedQtys[0] ??
    (count && multiplyDecimals(count, isVariableCount ? 1 : (packQty ?? 1)));
  if (
    convertedQtys.length === 0 &&
    measures.length > 0 &&
    !packQty &&
    isMeasuredUnit(item.uom)
  ) {
    return {unconvertedMeasure: measures[0]};
  }
  return qty === undefined ? {} : {qty, hasLabelQty: true};
}

/**
 * Returns what parsed `fields` state about `item`, scanned as a pack of `packQty` if given. Any of:
 * `lotOrSerial`; `expiryDate`; `qty` in the item's unit, with `hasLabelQty`; `unconvertedMeasure`.
 */
export function readLabelFields({item, packQty}, fields) {
  return {
    // The serial beside a pack's GTIN identifies the pack, not a unit in it.
    ...getTrackingFields(
      item,
      packQty ? {...fields, serial: undefined} : fields,
    ),
    ...getQuantityFields({item, packQty}, fields),
  };
}

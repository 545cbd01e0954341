import {attempt} from 'es-toolkit';
import {dateField} from '../common/fields.js';
import {parseGs1} from './gs1.js';
import {listGtins} from './gtin.js';

const STOCK_CODE_PATTERN = /^AW\.([\dA-F]{32})\.(\d{8})?\.(.+)$/;

/** Returns a GS1 Digital Link URI, or null when GS1 cannot represent the values. */
function encodeDigitalLink({item, lotOrSerial, expiryDate}) {
  const [gtin] = item.barcode.length > 8 ? listGtins(item.barcode) : [];
  if (!gtin) {
    return null;
  }
  const ai = item.tracking === 'serial' ? '21' : '10';
  const query = expiryDate
    ? `?17=${expiryDate.replace(/-/g, '').slice(2)}`
    : '';
  const uri = `https://id.gs1.org/01/${gtin}/${ai}/${encodeURIComponent(lotOrSerial)}${query}`;
  const fields = parseGs1(uri);
  return fields?.[item.tracking] === lotOrSerial &&
    (!expiryDate || fields.expiryDate === expiryDate)
    ? uri
    : null;
}

/**
 * Returns the content of a lot or serial label's 2D code, in printable ASCII without spaces. It is
 * a GS1 Digital Link where possible, and otherwise `AW.<item id>.<YYYYMMDD>.<percent-encoded lot>`.
 */
export function encodeStockCode({item, lotOrSerial, expiryDate}) {
  const prefix = `AW.${item.id}.${expiryDate ?? ''}.`;
  return (
    encodeDigitalLink({item, lotOrSerial, expiryDate}) ??
    prefix.replace(/-/g, '').toUpperCase() + encodeURIComponent(lotOrSerial)
  );
}

/** Returns `{itemId, lotOrSerial, expiryDate}` for the `AW.` format, and otherwise null. */
export function parseStockCode(text) {
  const [, hexId, dateDigits, encodedLot] = STOCK_CODE_PATTERN.exec(text) ?? [];
  if (!hexId) {
    return null;
  }
  const [, lotOrSerial] = attempt(() => decodeURIComponent(encodedLot));
  const expiryDate = dateDigits?.replace(/(.{4})(..)/, '$1-$2-');
  if (!lotOrSerial || (expiryDate && dateField.safeParse(expiryDate).error)) {
    return null;
  }
  const itemId = hexId
    .toLowerCase()
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return {itemId, lotOrSerial, expiryDate};
}

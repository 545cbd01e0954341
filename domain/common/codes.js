/** Returns the comparison key of a case-insensitive code: SKU, bin code or document number. */
export function foldCase(code) {
  return code.toUpperCase();
}

/** Returns a key whose binary order is the natural order of `code` (A-2 before A-10). */
export function getNaturalSortKey(code) {
  return foldCase(code).replace(
    /0*(\d+)/g,
    (match, digits) => String(digits.length).padStart(2, '0') + digits,
  );
}

/** Returns the stored form of a pallet code: upper case, and for an SSCC its 18 digits without AI 00. */
export function normalizePalletCode(code) {
  return foldCase(code).replace(/^(?:\(00\)|00)(\d{18})$/, '$1');
}

export function getLotId({itemId, lotOrSerial}) {
  return `${itemId}|${lotOrSerial ?? ''}`;
}

/** A balance is one lot at one location: a bin and, optionally, a pallet in it. */
export function getBalanceId({itemId, binId, palletCode, lotOrSerial}) {
  const location = palletCode
    ? `${binId}@${encodeURIComponent(palletCode)}`
    : binId;
  return `${itemId}|${location}|${lotOrSerial ?? ''}`;
}

/** Returns the id that the loose and the palletized stock of one lot in one bin share. */
export function getBinStockId({itemId, binId, lotOrSerial}) {
  return getBalanceId({itemId, binId, lotOrSerial});
}

export function parseLotId(id) {
  const [itemId, ...rest] = id.split('|');
  return {itemId, lotOrSerial: rest.join('|')};
}

export function parseBalanceId(id) {
  const [itemId, location, ...rest] = id.split('|');
  const [binId, palletCode = ''] = location.split('@');
  return {
    itemId,
    binId,
    palletCode: decodeURIComponent(palletCode),
    lotOrSerial: rest.join('|'),
  };
}

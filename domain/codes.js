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

export function getLotId({itemId, lotOrSerial}) {
  return `${itemId}|${lotOrSerial ?? ''}`;
}

export function getBalanceId({itemId, binId, lotOrSerial}) {
  return `${itemId}|${binId}|${lotOrSerial ?? ''}`;
}

export function parseLotId(id) {
  const [itemId, ...rest] = id.split('|');
  return {itemId, lotOrSerial: rest.join('|')};
}

export function parseBalanceId(id) {
  const [itemId, binId, ...rest] = id.split('|');
  return {itemId, binId, lotOrSerial: rest.join('|')};
}

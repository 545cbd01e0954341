const GTIN_LENGTHS = [14, 13, 12, 8];
const LENGTHS_BY_SYMBOLOGY = {'ean-13': [13], 'ean-8': [8], 'upc-e': [13, 12]};

/** Returns true when `code` is numeric and ends with its GS1 modulo-10 check digit. */
export function hasValidCheckDigit(code) {
  let sum = 0;
  for (let index = 0; index < code.length; index += 1) {
    sum += code[index] * ((code.length - index) % 2 ? 1 : 3);
  }
  return /^\d{2,}$/.test(code) && sum % 10 === 0;
}

export function isSscc(code) {
  return code.length === 18 && hasValidCheckDigit(code);
}

/** Returns the UPC-A form of the 8-digit UPC-E `code`. */
function expandUpcE(code) {
  const mode = Number(code[6]);
  if (mode <= 2) {
    return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${code[7]}`;
  }
  return mode <= 4
    ? `${code.slice(0, mode + 1)}00000${code.slice(mode + 1, 6)}${code[7]}`
    : `${code.slice(0, 6)}0000${code.slice(6)}`;
}

/**
 * Returns the 14-digit GTINs that `code` can denote. Without `symbology`, 8 digits can be valid as
 * both EAN-8 and UPC-E.
 */
export function listGtins(code, symbology) {
  const candidates = [];
  if (/^[01]\d{7}$/.test(code) && symbology !== 'ean-8') {
    candidates.push(expandUpcE(code));
  }
  if ((LENGTHS_BY_SYMBOLOGY[symbology] ?? GTIN_LENGTHS).includes(code.length)) {
    candidates.push(code);
  }
  return candidates
    .filter(hasValidCheckDigit)
    .map(gtin => gtin.padStart(14, '0'));
}

/** Returns every barcode that denotes the 14-digit `gtin`: GTIN-14, EAN-13, UPC-A, EAN-8 and UPC-E. */
export function listGtinForms(gtin) {
  const upcA = gtin.slice(2);
  const upcEForms = [
    upcA.slice(0, 3) + upcA.slice(8, 11) + upcA[3],
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA[10]}4`,
    upcA.slice(0, 6) + upcA[10],
  ].map(digits => digits + upcA[11]);
  return [
    ...GTIN_LENGTHS.map(length => gtin.slice(-length)),
    ...upcEForms,
  ].filter(form => listGtins(form).includes(gtin));
}

/** Returns the GTINs of `code` when it is an EAN-13, UPC-A or UPC-E followed by a 2- or 5-digit add-on. */
export function listAddOnGtins(code) {
  const [, mainCode] =
    /^(\d{12,13}|[01]\d{7})[ +-]?(?:\d{2}|\d{5})$/.exec(code) ?? [];
  return mainCode ? listGtins(mainCode, 'upc-e') : [];
}

// An item's extra barcodes in one cell: `CODE; CASE-CODE*12`, where 12 is the pack quantity. A
// backslash escapes a semicolon, asterisk or backslash that belongs to the barcode.

const escapeEntry = text => text.replace(/[\\;*]/g, '\\$&');

export function formatBarcodeList(barcodes) {
  return barcodes
    .map(
      ({barcode, packQty}) =>
        escapeEntry(barcode) + (packQty === 1 ? '' : `*${packQty}`),
    )
    .join('; ');
}

/** Returns `[text, qty]` for each entry. `qty` is undefined where the entry has none. */
function parseEntries(text) {
  return (text.match(/(?:\\[^]|[^;])+/g) ?? [])
    .filter(entry => entry.trim())
    .map(entry => {
      const [, name, qty] = /^((?:\\[^]|[^*])*)(?:\*([^]*))?$/.exec(entry);
      return [
        name.replace(/\\([\\;*])/g, '$1').trim(),
        qty === undefined ? qty : Number(qty),
      ];
    });
}

export function parseBarcodeList(text) {
  return parseEntries(text).map(([barcode, packQty = 1]) => ({
    barcode,
    packQty,
  }));
}

/** An item's packs have the same notation: `Case*24; Box*6`. */
export function formatPackList(packs) {
  return packs.map(({name, qty}) => `${escapeEntry(name)}*${qty}`).join('; ');
}

export function parsePackList(text) {
  return parseEntries(text).map(([name, qty]) => ({name, qty}));
}

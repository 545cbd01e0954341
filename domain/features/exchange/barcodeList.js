// An item's extra barcodes in one cell: `CODE; CASE-CODE*12`, where 12 is the pack quantity. A
// backslash escapes a semicolon, asterisk or backslash that belongs to the barcode.

export function formatBarcodeList(barcodes) {
  return barcodes
    .map(
      ({barcode, packQty}) =>
        barcode.replace(/[\\;*]/g, '\\$&') +
        (packQty === 1 ? '' : `*${packQty}`),
    )
    .join('; ');
}

export function parseBarcodeList(text) {
  return (text.match(/(?:\\[^]|[^;])+/g) ?? [])
    .filter(entry => entry.trim())
    .map(entry => {
      const [, barcode, packQty = 1] = /^((?:\\[^]|[^*])*)(?:\*([^]*))?$/.exec(
        entry,
      );
      return {
        barcode: barcode.replace(/\\([\\;*])/g, '$1').trim(),
        packQty: Number(packQty),
      };
    });
}

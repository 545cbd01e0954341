import bwipjs from 'bwip-js';

// Every sled reads Code 128, but a longer value would print bars narrower than 0.3 mm.
const CODE_128_PATTERN = /^[ -~]{1,18}$/;

/** Returns the pdfmake node of a barcode that holds `text`. */
export function buildBarcode(text) {
  return CODE_128_PATTERN.test(text)
    ? {svg: bwipjs.toSVG({bcid: 'code128', text, height: 10}), fit: [200, 36]}
    : {svg: bwipjs.toSVG({bcid: 'qrcode', text}), fit: [72, 72]};
}

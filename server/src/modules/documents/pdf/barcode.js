import {code128, drawingSVG, qrcode} from 'bwip-js/generic';

// Every sled reads Code 128, but a longer value would print bars narrower than 0.3 mm.
const CODE_128_PATTERN = /^[ -~]{1,18}$/;
const BAR_HEIGHT_MM = 10;

/** Returns the pdfmake node of a barcode that holds `text`. */
export function buildBarcode(text) {
  return CODE_128_PATTERN.test(text)
    ? {
        svg: code128({text, height: BAR_HEIGHT_MM}, drawingSVG()),
        fit: [200, 36],
      }
    : {svg: qrcode({text, eclevel: 'M'}, drawingSVG()), fit: [72, 72]};
}

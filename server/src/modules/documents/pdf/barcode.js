// The app's label encoder, bwip-js, would add about 15 MB to the server process.
import encodeBarcode from 'jsbarcode';
import {renderSVG as renderQrSvg} from 'uqr';

// Every sled reads Code 128, but a longer value would print bars narrower than 0.3 mm.
const CODE_128_PATTERN = /^[ -~]{1,18}$/;
const BAR_HEIGHT_MODULES = 28;

function renderCode128Svg(text) {
  const barcode = {};
  encodeBarcode(barcode, text, {format: 'CODE128'});
  const modules = barcode.encodings[0].data;
  const bars = [...modules.matchAll(/1+/g)].map(
    bar =>
      `<rect x="${bar.index}" width="${bar[0].length}" height="${BAR_HEIGHT_MODULES}"/>`,
  );
  return `<svg viewBox="0 0 ${modules.length} ${BAR_HEIGHT_MODULES}">${bars.join('')}</svg>`;
}

/** Returns the pdfmake node of a barcode that holds `text`. */
export function buildBarcode(text) {
  return CODE_128_PATTERN.test(text)
    ? {svg: renderCode128Svg(text), fit: [200, 36]}
    : {svg: renderQrSvg(text, {ecc: 'M', border: 0}), fit: [72, 72]};
}

import {layoutLabel} from '@aisleworks/domain/features/labels/layoutLabel.js';
import {LABEL_SIZES} from '@aisleworks/domain/features/labels/printerSettings.js';
import {getPrintQuantity} from '@aisleworks/domain/features/labels/printJobs.js';
import {code128, drawingSVG, qrcode} from 'bwip-js/browser';
import {escape as escapeHtml} from 'es-toolkit';

/** The coordinate unit. Bars then fall on whole dots of the most common label printers. */
const LAYOUT_DPI = 203;

/** Condenses Arial to the width of the printers' font, for which the layout is computed. */
const TEXT_SCALE_X = 0.82;

const ENCODERS = {
  code128: {encode: code128, unitsPerModule: 1},
  qrcode: {encode: qrcode, unitsPerModule: 2, options: {eclevel: 'M'}},
};

function renderBarcode({symbology, value, x, y, height, moduleSize}) {
  const {encode, unitsPerModule, options} = ENCODERS[symbology];
  const svg = encode({text: value, scale: 1, ...options}, drawingSVG());
  const [, viewBoxWidth] = /viewBox="0 0 (\d+)/.exec(svg);
  const width = (viewBoxWidth / unitsPerModule) * moduleSize;
  return svg.replace(
    '<svg',
    `<svg x="${x}" y="${y}" width="${width}" height="${symbology === 'qrcode' ? width : height}" preserveAspectRatio="none"`,
  );
}

function renderTextLine({text, x, y, fontSize}) {
  return `<text transform="translate(${x} ${y}) scale(${TEXT_SCALE_X} 1)" font-size="${fontSize}">${escapeHtml(text)}</text>`;
}

/** Returns an HTML document with one true-size page per label of the job. */
export function renderLabelDocument({title, labels, copyCount}, labelSize) {
  const size = LABEL_SIZES[labelSize];
  const pages = labels.map(label => {
    const {width, height, textLines, barcode} = layoutLabel(label, {
      labelSize,
      dpi: LAYOUT_DPI,
    });
    return `<svg viewBox="0 0 ${width} ${height}">${textLines.map(renderTextLine).join('')}${renderBarcode(barcode)}</svg>`.repeat(
      getPrintQuantity(label, copyCount),
    );
  });
  return `<!doctype html>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>
  @page {size: ${size.width}in ${size.height}in; margin: 0}
  body {margin: 0; font-family: Arial, Helvetica, sans-serif; font-weight: bold}
  body > svg {display: block; width: ${size.width}in; height: ${size.height}in}
  body > svg + svg {break-before: page}
</style>
${pages.join('')}`;
}

import {layoutLabel} from './layoutLabel.js';
import {getPrintQuantity} from './printJobs.js';

/** Printers draw a QR code lower than its ^FO origin by the bar height of ^BY. */
const QR_OFFSET = 10;

/** Returns a data field in which command prefixes, `_` and control characters are ^FH escapes. */
function renderFieldData(text) {
  const escapedText = text.replace(
    /[\^~_]|[^ -~\u0080-\uffff]/g,
    character =>
      `_${character.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0')}`,
  );
  return `^FH^FD${escapedText}^FS`;
}

function renderTextLine({text, x, y, fontSize}) {
  return `^FT${x},${y}^A0N,${fontSize},${fontSize}${renderFieldData(text)}`;
}

/** Subset B of ^BC takes these characters only as invocation codes. */
const INVOCATION_CODES = {'^': '><', '>': '>0', '~': '>='};

function escapeCode128(value) {
  return value.replace(/[\^>~]/g, character => INVOCATION_CODES[character]);
}

const BARCODE_RENDERERS = {
  code128: ({value, x, y, height, moduleSize}) =>
    `^BY${moduleSize}^FO${x},${y}^BCN,${height},N,N,N${renderFieldData(escapeCode128(value))}`,
  // `MA,` selects error correction level M and automatic encoding.
  qrcode: ({value, x, y, moduleSize}) =>
    `^BY2,3,${QR_OFFSET}^FO${x},${y - QR_OFFSET}^BQN,2,${moduleSize}${renderFieldData(`MA,${value}`)}`,
};

/** Returns one ZPL format (^XA to ^XZ) per label of the job. `format` is `{labelSize, dpi}`. */
export function renderZpl({labels, copyCount}, format) {
  return labels.map(label => {
    const {width, height, textLines, barcode} = layoutLabel(label, format);
    return [
      `^XA^CI28^PW${width}^LL${height}^LH0,0`,
      ...textLines.map(renderTextLine),
      BARCODE_RENDERERS[barcode.symbology](barcode),
      `^PQ${getPrintQuantity(label, copyCount)}^XZ\n`,
    ].join('\n');
  });
}

import {mapValues} from 'es-toolkit';
import {layoutText} from './layoutText.js';
import {LABEL_SIZES} from './printerSettings.js';
import {createPrintError} from './printJobs.js';

const MIN_FONT_SIZE_INCHES = 0.07;
const MIN_MODULE_SIZE_INCHES = 0.01;
const CODE128_QUIET_ZONE = 10;
const QR_QUIET_ZONE = 4;

/** The largest magnification of the ZPL command ^BQ. */
const MAX_QR_MODULE_SIZE = 10;

/** Byte capacity of QR versions 1 to 40 at error correction level M. */
const QR_CAPACITIES = [
  14, 26, 42, 62, 84, 106, 122, 152, 180, 213, 251, 287, 331, 362, 412, 450,
  504, 560, 624, 666, 711, 779, 857, 911, 997, 1059, 1125, 1190, 1264, 1370,
  1452, 1538, 1628, 1722, 1809, 1911, 1989, 2099, 2213, 2331,
];

/** At least one ZPL interpreter drops a last character that follows the invocation code of `^`, `>` or `~`. */
function isSafeInCode128(value) {
  return /^[ -~]+$/.test(value) && !/[\^>~].$/.test(value);
}

/** Returns null when `value` is not safe in Code 128 or is too long for the label. */
function fitCode128(value, {width, margin, barHeight, minModuleSize}) {
  // Subset B: 11 modules per character, and 35 for the start, check and stop characters.
  const moduleCount = 11 * value.length + 35;
  const moduleSize = Math.floor(
    Math.min((width - 2 * margin) / moduleCount, margin / CODE128_QUIET_ZONE),
  );
  return isSafeInCode128(value) && moduleSize >= minModuleSize
    ? {
        symbology: 'code128',
        moduleSize,
        width: moduleCount * moduleSize,
        height: barHeight,
        gap: Math.round(margin / 4),
      }
    : null;
}

/** Returns null when `value` is too long for the label. The encoder may use a smaller version. */
function fitQrCode(value, {width, height, margin, minModuleSize}) {
  const byteLength = new TextEncoder().encode(value).length;
  const version =
    QR_CAPACITIES.findIndex(capacity => capacity >= byteLength) + 1;
  const moduleCount = 17 + 4 * version;
  const moduleSize = Math.floor(
    Math.min(
      (Math.min(width * 0.7, height) - 2 * margin) / moduleCount,
      margin / QR_QUIET_ZONE,
      MAX_QR_MODULE_SIZE,
    ),
  );
  return version > 0 && moduleSize >= minModuleSize
    ? {
        symbology: 'qrcode',
        moduleSize,
        width: moduleCount * moduleSize,
        height: moduleCount * moduleSize,
        gap: QR_QUIET_ZONE * moduleSize,
      }
    : null;
}

function getMetrics({labelSize, dpi}) {
  return mapValues(
    {
      ...LABEL_SIZES[labelSize],
      minFontSize: MIN_FONT_SIZE_INCHES,
      minModuleSize: MIN_MODULE_SIZE_INCHES,
    },
    inches => Math.round(inches * dpi),
  );
}

/** Returns the symbology and dimensions of a label's barcode, or throws CODE_EXCEEDS_LABEL. */
export function fitBarcode({title, code}, format) {
  const metrics = getMetrics(format);
  const symbol = fitCode128(code, metrics) ?? fitQrCode(code, metrics);
  if (!symbol) {
    throw createPrintError('CODE_EXCEEDS_LABEL', {title});
  }
  return symbol;
}

/**
 * Positions a label's content, in dots, as `{width, height, textLines, barcode}`. The barcode is
 * below the text, or beside it for a QR code on a wide label. `format` is `{labelSize, dpi}`.
 */
export function layoutLabel(label, format) {
  const {code, fields} = label;
  const size = LABEL_SIZES[format.labelSize];
  const symbol = fitBarcode(label, format);
  const metrics = getMetrics(format);
  const {width, height, margin} = metrics;
  const isBesideText = symbol.symbology === 'qrcode' && width > height;
  const textBox = {
    x: margin,
    y: margin,
    width: width - 2 * margin - (isBesideText ? symbol.width + symbol.gap : 0),
    height:
      height - 2 * margin - (isBesideText ? 0 : symbol.height + symbol.gap),
  };
  return {
    width,
    height,
    textLines: layoutText(
      fields.filter(
        ({minHeight = 0, maxHeight = Infinity}) =>
          size.height >= minHeight && size.height <= maxHeight,
      ),
      textBox,
      metrics,
    ),
    barcode: {
      ...symbol,
      value: code,
      x: isBesideText ? width - margin - symbol.width : margin,
      y: isBesideText ? margin : height - margin - symbol.height,
    },
  };
}

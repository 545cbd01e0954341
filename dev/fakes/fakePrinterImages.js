import {readFileSync} from 'node:fs';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';

const DOTS_PER_MILLIMETRE = 8;
const DEFAULT_LENGTH_DOTS = 812;

// By default the decoder downloads its WebAssembly module from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')),
    ),
  },
});

/** Renders one ZPL format as a PNG with one pixel per dot. */
export async function renderLabelImage(zpl) {
  const {api} = await (await import('zpl-renderer-js')).ready;
  const [widthMm, heightMm] = [/\^PW(\d{1,4})/, /\^LL(\d{1,4})/].map(
    pattern =>
      (pattern.exec(zpl)?.[1] ?? DEFAULT_LENGTH_DOTS) / DOTS_PER_MILLIMETRE,
  );
  return Buffer.from(
    await api.zplToBase64Async(zpl, widthMm, heightMm, DOTS_PER_MILLIMETRE),
    'base64',
  );
}

/** Returns the text of the barcode in `png`, or undefined when none is readable. */
export async function decodeLabelImage(png) {
  const [result] = await readBarcodes(png, {textMode: 'Plain'});
  return result?.text;
}

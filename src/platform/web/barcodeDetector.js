import {BarcodeDetector, prepareZXingModule} from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// The default location is a CDN.
prepareZXingModule({overrides: {locateFile: () => wasmUrl}});

const detector = new BarcodeDetector();

/** Returns `{value, symbology, x, y}` for each barcode in the current frame of `video`. */
export async function detectCodes(video) {
  const barcodes = await detector.detect(video);
  return barcodes.map(({rawValue, format, boundingBox: box}) => ({
    value: rawValue,
    symbology: format.replace('_', '-').replace('pdf', 'pdf-'),
    x: box.x + box.width / 2,
    y: box.y + box.height / 2,
  }));
}

import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after} from 'node:test';
import bwipjs from 'bwip-js';

const WIDTH = 1280;
const HEIGHT = 720;
const MODULE_WIDTH = 3;
const BAR_HEIGHT = 240;

/**
 * Returns the Chromium arguments for a camera that films a GS1-128 barcode of the bracketed
 * `elementString`. The video is a one-frame YUV4MPEG2 file, which is deleted after the tests.
 */
export function createBarcodeCameraArgs(elementString) {
  const [{sbs: elementWidths}] = bwipjs.raw('gs1-128', elementString, {});
  const row = Buffer.concat(
    elementWidths.map((width, index) =>
      Buffer.alloc(width * MODULE_WIDTH, index % 2 ? 235 : 16),
    ),
  );
  const luma = Buffer.alloc(WIDTH * HEIGHT, 235);
  for (let y = (HEIGHT - BAR_HEIGHT) / 2; y < (HEIGHT + BAR_HEIGHT) / 2; y++) {
    row.copy(luma, y * WIDTH + Math.floor((WIDTH - row.length) / 2));
  }
  const directory = mkdtempSync(join(tmpdir(), 'aisleworks-camera-'));
  const path = join(directory, 'barcode.y4m');
  writeFileSync(
    path,
    Buffer.concat([
      Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip C420jpeg\nFRAME\n`),
      luma,
      Buffer.alloc(luma.length / 2, 128),
    ]),
  );
  after(() => rmSync(directory, {recursive: true}));
  return [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${path}`,
  ];
}

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {decodeLabelImage} from '../dev/fakes/fakePrinterImages.js';
import {startSuite} from './support/startSuite.js';

const POINTS_PER_INCH = 72;

const {openApp, fixtures} = await startSuite();

test('the production build prints true-size pages that scan back, also offline', async () => {
  const item = await fixtures.createItem({
    sku: 'A>B^1',
    name: 'Crème 3/4" ^~ <b>&amp;',
  });
  const bin = await fixtures.createBin({code: 'B-1', barcode: 'Ö-1'});
  const app = await openApp('operator', {deviceScaleFactor: 3});
  const printPage = await app.page.context().newPage();
  // Headless Chromium has no print dialog, so the test captures the document that would be printed.
  await app.page.addInitScript(() => {
    window.print = () => {
      window.top.printedHtml = `<!doctype html>${document.documentElement.outerHTML}`;
    };
  });
  await app.restartApp();
  await app.setOffline(true);

  for (const [record, width, height] of [
    [item, 2, 1],
    [bin, 4, 2],
    [item, 4, 6],
  ]) {
    await app.page.bringToFront();
    await app.page.evaluate(() => delete window.printedHtml);
    await app.scanCodes(record.sku ?? record.code);
    await app.waitForText(record.name ?? record.code);
    await app.pressButton('Print label');
    await app.fillField('Copies', 2);
    await app.chooseOption('Label size', `${width} × ${height} in`);
    await app.pressButton('Print');

    const html = await app.page.waitForFunction(() => window.printedHtml);
    await printPage.bringToFront();
    await printPage.setContent(await html.jsonValue());
    const pdf = await printPage.pdf({preferCSSPageSize: true});
    const mediaBox = `/MediaBox [0 0 ${width * POINTS_PER_INCH} ${height * POINTS_PER_INCH}]`;
    assert.deepEqual(pdf.toString('latin1').match(/\/MediaBox \[.*?\]/g), [
      mediaBox,
      mediaBox,
    ]);
    const label = printPage.locator('body > svg').first();
    assert.ok(
      (await label.textContent()).includes(
        record === item ? '<b>&amp;' : 'Ö-1',
      ),
    );
    const path =
      process.env.SCREENSHOT_DIRECTORY &&
      `${process.env.SCREENSHOT_DIRECTORY}/browser-label-${width}x${height}.png`;
    assert.equal(
      await decodeLabelImage(await label.screenshot({path})),
      record.barcode,
    );
  }
});

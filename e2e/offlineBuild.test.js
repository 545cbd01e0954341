import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createBarcodeCameraArgs} from './support/barcodeVideo.js';
import {startSuite} from './support/startSuite.js';

const {
  openApp,
  fixtures,
  url,
  app: server,
} = await startSuite({
  browserArgs: createBarcodeCameraArgs('(01)04012345000016'),
});

// A request that the content security policy blocks logs an error, which also fails the test.
test('the production build uses no other host, and reloads, scans and prints without its server', async () => {
  const item = await fixtures.createItem({barcode: '4012345000016'});
  const app = await openApp(null, {permissions: ['camera']});
  const {page} = app;
  const origins = new Set();
  page
    .context()
    .on('request', request => origins.add(new URL(request.url()).origin));
  await page.addInitScript(() => {
    window.print = () => {
      window.top.printedText = document.body.textContent;
    };
  });
  await page.reload();
  await app.signIn('operator');
  await app.syncDevice();
  await page.evaluate(() => navigator.serviceWorker.ready);

  // Offline emulation does not cover the service worker's own requests, so the server stops too.
  await app.setOffline(true);
  server.server.close();
  server.server.closeAllConnections();
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await page.reload();
  await app.pressButton('Scan with camera');
  await app.waitForText(item.name);
  await page.reload();
  await app.pressButton('Print label');
  await app.pressButton('Print');

  await page.waitForFunction(
    sku => window.printedText?.includes(sku),
    item.sku,
  );
  assert.deepEqual([...origins], [url]);
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {noop} from 'es-toolkit';
import AppDriver from './support/AppDriver.js';
import {createReceiptOpener} from './support/createReceiptOpener.js';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite();
const {openApp, manager, fixtures, url} = suite;
const openReceipt = createReceiptOpener(suite);

/** Opens `address` in another tab of `app`'s browser. The new tab has the focus, and so becomes the owner. */
async function openTab(app, address = url) {
  const tab = new AppDriver(await app.page.context().newPage(), app.backend);
  const syncRequest = tab.page.waitForRequest('**/api/sync*');
  await tab.page.goto(address);
  return Object.assign(tab, {firstSyncRequest: await syncRequest});
}

function focusTab({page}) {
  return Promise.all([
    page.waitForRequest('**/api/sync*'),
    page.evaluate(() => window.dispatchEvent(new Event('focus'))),
  ]);
}

/** Playwright keeps every page visible. */
function setTabHidden({page}, isHidden) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'hidden', {value, configurable: true});
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
}

test('a new tab opens at its URL from the stored replica, and both tabs work on one receipt', async () => {
  const {app, item, readOrder} = await openReceipt('operator', {}, 10);
  await app.scanCodes(item.barcode);

  const tab = await openTab(app, app.page.url());
  assert.ok(tab.firstSyncRequest.postDataJSON().cursor);
  await tab.waitForQuantity('This receipt', 1);
  await app.setOffline(true);
  await tab.scanCodes(item.barcode);
  await app.waitForQuantity('This receipt', 2);
  await app.emitScanBurst([item.barcode, item.barcode]);
  await app.pressButton('Confirm receipt · 4 units');
  await tab.waitForUnsentCount(1);
  await app.setOffline(false);

  await tab.waitForUnsentCount(0);
  assert.equal((await readOrder()).lines[0].qtyReceived, 4);
  await tab.scanCodes(item.barcode);
  await tab.waitForQuantity('On hand', 4);
});

/** Each function stops a page, and may return the function that resumes it. */
const INTERRUPTIONS = {
  closes: page => page.close(),
  async crashes(page) {
    const session = await page.context().newCDPSession(page);
    session.send('Page.crash').catch(noop);
    await page.waitForEvent('crash');
  },
  async freezes(page) {
    const session = await page.context().newCDPSession(page);
    await session.send('Debugger.enable');
    await session.send('Debugger.pause');
    return () => session.send('Debugger.disable');
  },
};

for (const [name, interruptPage] of Object.entries(INTERRUPTIONS)) {
  test(`when the owner ${name} during an upload, another tab posts each action once and keeps its form`, async () => {
    const customer = await fixtures.createCustomer();
    const {app, item, readOrder} = await openReceipt('manager', {}, 10);
    const {number} = await readOrder();
    const tab = await openTab(app, `${url}/CustomerForm?id=${customer.id}`);
    await tab.fillField('City', 'Duluth');
    await focusTab(app);

    // The first receipt reaches the server without a response, and the second one waits behind it.
    let resolveUpload;
    const upload = new Promise(resolve => (resolveUpload = resolve));
    await app.page.route('**/stock-txns/batch', async route => {
      const response = await route.fetch();
      resolveUpload(() => route.fulfill({response}));
    });
    await app.scanCodes(item.barcode);
    await app.pressButton('Confirm receipt · 1 unit');
    const deliverResponse = await upload;
    await app.findButton('Receive', 'heading').waitFor();
    await app.scanCodes(number, item.barcode, item.barcode);
    await app.pressButton('Confirm receipt · 2 units');
    await app.waitForUnsentCount(2);

    const secondUpload = tab.page.waitForResponse('**/stock-txns/batch');
    const resumePage = await interruptPage(app.page);
    await secondUpload;
    if (resumePage) {
      await resumePage();
      await deliverResponse();
      await app.waitForUnsentCount(0);
    }

    await tab.pressButton('Save');
    await tab.findButton('0 to send').waitFor();
    assert.equal((await readOrder()).lines[0].qtyReceived, 3);
    assert.equal(
      (await manager.get(`/customers/${customer.id}`)).address.city,
      'Duluth',
    );
  });
}

test('a warehouse switch, a sign-out and a sign-in apply to every tab, also to a hidden one', async () => {
  const {name} = await fixtures.createWarehouse();
  const app = await openApp('manager');
  const tab = await openTab(app, `${url}/CustomerForm`);
  await tab.findButton('Save').waitFor();

  await setTabHidden(tab, true);
  await app.pressButton('Account');
  await app.pressButton('Switch warehouse');
  await app.pressCard(name);
  await app.findButton('Receive').waitFor();
  await setTabHidden(tab, false);
  await tab.findButton('Save').waitFor({state: 'detached'});
  await tab.waitForText(name);

  await tab.pressButton('Account');
  await tab.pressButton('Sign out');
  await app.signIn('operator');

  await tab.waitForText('North warehouse');
  assert.equal(await tab.findButton('Manage').count(), 0);
});

test("a former owner that was never notified cannot overwrite another tab's confirmation", async () => {
  const {app, item, readOrder} = await openReceipt('operator', {}, 10);
  const otherOrder = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 10},
  ]);
  // With a lock name per tab, only the fencing token is left to stop the write.
  await app.page.context().addInitScript(() => {
    if (window.isSecureContext) {
      const request = navigator.locks.request.bind(navigator.locks);
      navigator.locks.request = (name, ...args) => request('other', ...args);
    }
  });
  // An unanswered sync keeps the first tab from verifying its token.
  await app.page.route('**/api/sync*', noop);
  await focusTab(app);
  const tab = await openTab(app);
  await tab.syncDevice();
  await app.page.context().route('**/stock-txns/batch', noop);
  await tab.scanCodes(otherOrder.number, item.barcode);
  await tab.pressButton('Confirm receipt');
  await tab.waitForText(`Receipt for ${otherOrder.number} saved`);

  await app.scanCodes(item.barcode);
  await app.pressButton('Confirm receipt');
  await app.waitForText(`Receipt for ${(await readOrder()).number} saved`);

  await app.waitForUnsentCount(2);
  await tab.waitForUnsentCount(2);
});

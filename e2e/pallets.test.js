import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range, uniq} from 'es-toolkit';
import {buildSscc} from '../dev/testing/buildSscc.js';
import {startSuite} from './support/startSuite.js';

const PALLET_COUNT = 12;
const CASE_GTIN = '04012345000016';

const {openApp, manager, fixtures, url} = await startSuite();

/** Returns the number of scans and presses that the page receives during `work`. */
async function countActions({page}, work) {
  const counter = await page.evaluateHandle(() => {
    const actions = {count: 0};
    window.addEventListener('pointerdown', () => (actions.count += 1), true);
    window.addEventListener(
      'keyup',
      ({key}) => (actions.count += key === 'Enter'),
      true,
    );
    return actions;
  });
  await work();
  return counter.evaluate(actions => actions.count);
}

test('12 labelled pallets are received in 26 actions and put away in 2 scans each, offline', async () => {
  const item = await fixtures.createItem({
    name: 'Pipe sealant, 250 ml',
    tracking: 'lot',
    barcodes: [{barcode: CASE_GTIN, packQty: 24}],
  });
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: PALLET_COUNT * 960},
  ]);
  await manager.post('/bins/range', {
    firstCode: 'D-1',
    lastCode: `D-${PALLET_COUNT}`,
    usage: 'bulk',
  });
  const ssccs = range(PALLET_COUNT).map(buildSscc);
  const app = await openApp('operator');
  await app.setOffline(true);

  const receiptActionCount = await countActions(app, async () => {
    await app.scanCodes(order.number);
    for (const [index, sscc] of ssccs.entries()) {
      await app.scanCodes(
        `]C102${CASE_GTIN}172906303740~10L${index}`,
        `]C100${sscc}`,
      );
    }
    await app.captureScreenshots('receive-pallets');
    await app.pressButton('Confirm receipt');
  });
  await app.pressButton('Put away');
  await app.waitForText('Scan the goods to put away');
  const putAwayActionCount = await countActions(app, async () => {
    for (const [index, sscc] of ssccs.entries()) {
      await app.scanCodes(`]C100${sscc}`);
      await app.waitForText(`Scan bin D-${index + 1}, or another bin`);
      if (index === 0) {
        await app.captureScreenshots('put-away');
      }
      await app.scanCodes(`D-${index + 1}`);
      await app.waitForText(`Put away in D-${index + 1}`);
    }
  });
  await app.waitForText('Nothing to put away');
  assert.deepEqual(
    [receiptActionCount, putAwayActionCount],
    [26, 2 * PALLET_COUNT],
  );

  await app.waitForUnsentCount(PALLET_COUNT + 1);
  await app.setOffline(false);
  await app.waitForUnsentCount(0);
  for (const [index, sscc] of ssccs.entries()) {
    const {binCode, contents} = await manager.get(`/pallets/${sscc}`);
    assert.deepEqual(
      [
        binCode,
        ...contents.map(line => [line.lotOrSerial, line.expiryDate, line.qty]),
      ],
      [`D-${index + 1}`, [`L${index}`, '2029-06-30', 960]],
    );
  }
});

test('a delivery without an order goes onto a label printed offline, and is approved, moved and corrected', async () => {
  const item = await fixtures.createItem({
    name: 'Hose clamp, 40 mm',
    unitCost: 2,
  });
  await fixtures.createSupplier({name: 'Acme Valves'});
  await fixtures.createBin({code: 'E-1'});
  const app = await openApp('operator');
  await app.page.addInitScript(() => {
    window.print = () => {
      window.top.printedText = document.body.textContent;
    };
  });
  await app.restartApp();
  await app.setOffline(true);

  await app.pressButton(/Browser/);
  await app.pressButton('New pallet labels');
  await app.fillField('Pallets', 3);
  await app.captureScreenshots('pallet-labels');
  await app.pressButton('Print');
  const printedText = await app.page.waitForFunction(() => window.printedText);
  const palletCodes = uniq((await printedText.jsonValue()).match(/PL-\w{9}/g));
  assert.equal(palletCodes.length, 3);
  await app.openTile('Receive');
  await app.pressButton('Delivery without an order');
  await app.pressCard('Acme Valves');
  await app.waitForText('Scan what was delivered');
  await app.scanCodes(palletCodes[0], item.barcode, item.barcode);
  await app.captureScreenshots('receive-delivery');
  await app.pressButton('Confirm receipt');
  await app.pressButton('Ask for approval');
  await app.waitForText("saved for a manager's approval");
  await app.setOffline(false);
  await app.syncDevice();

  const office = await openApp('manager');
  await office.page.goto(`${url}/Exceptions`);
  await office.waitForText('Acme Valves');
  await office.captureScreenshots('approve-delivery');
  await office.pressButton('Approve');
  await office.waitForText('Receipt for goods without an order approved');
  await office.syncDevice();
  await office.scanCodes(palletCodes[0]);
  await office.waitForText('Pallet in RECEIVING');
  await office.captureScreenshots('pallet');
  await office.pressButton('Move pallet');
  await office.waitForText('Scan the pallet’s new bin');
  await office.captureScreenshots('move-pallet');
  await office.scanCodes('E-1');
  await office.waitForText('Moved to E-1');
  await office.waitForUnsentCount(0);

  const [order] = (await manager.get('/purchase-orders?search=Acme')).data;
  await office.page.goto(`${url}/PurchaseOrder?id=${order.id}`);
  await office.pressButton('Receipts');
  await office.findButton('Correct').waitFor();
  await office.captureScreenshots('receipt-lines');
  await office.pressButton('Correct');
  await office.fillField('Quantity', 20);
  await office.fillField('Reason', 'Two bags of ten');
  await office.captureScreenshots('correct-receipt');
  await office.pressButton('Save correction');
  await office.waitForText('Receipt corrected');

  const {binCode, contents} = await manager.get(`/pallets/${palletCodes[0]}`);
  assert.deepEqual([binCode, contents[0].qty], ['E-1', 20]);
});

test('an item that is not on the order is refused until the user receives it anyway', async () => {
  const [item, extraItem] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
  ];
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  const app = await openApp('manager');

  await app.scanCodes(order.number, extraItem.barcode);
  await app.pressButton('Receive anyway');
  await app.scanCodes(extraItem.barcode);
  await app.pressButton('Confirm receipt');
  await app.pressButton('Confirm as manager');
  await app.waitForText(`Receipt for ${order.number} saved`);
  await app.waitForUnsentCount(0);

  assert.equal(await fixtures.getOnHand(extraItem), 2);
});

test('scans that follow a put-away wait until it is stored, and are refused when it is not', async () => {
  const item = await fixtures.createItem();
  const receivingBin = await fixtures.getBin('RECEIVING');
  const ssccs = range(100, 105).map(buildSscc);
  for (const [index, palletCode] of ssccs.entries()) {
    await fixtures.addStock(item, receivingBin, 10, {palletCode});
    await fixtures.createBin({code: `F-${index}`});
  }
  const listScans = indexes =>
    indexes.flatMap(index => [`00${ssccs[index]}`, `F-${index}`]);
  const app = await openApp('operator');
  await app.setOffline(true);
  await app.openTile('Put away');
  await app.waitForText('Scan the goods to put away');

  await app.emitScanBurst(listScans([0, 1, 2]));
  await app.waitForText('Put away in F-2');

  const restoreStorage = await app.page.evaluateHandle(() => {
    const {prototype} = window.IDBObjectStore;
    const {put} = prototype;
    prototype.put = () => {
      throw new Error('QuotaExceededError');
    };
    return () => (prototype.put = put);
  });
  await app.emitScanBurst(listScans([3, 4]));
  await app.waitForText('the scans after it did not count');
  assert.equal(await app.findText(/Put away in F-[34]/).count(), 0);
  await restoreStorage.evaluate(restore => restore());
  await app.scanCodes('F-3');
  await app.waitForText('Put away in F-3');

  await app.setOffline(false);
  await app.waitForUnsentCount(0);
  const pallets = await Promise.all(
    ssccs.map(sscc => manager.get(`/pallets/${sscc}`)),
  );
  assert.deepEqual(
    pallets.map(pallet => pallet.binCode),
    ['F-0', 'F-1', 'F-2', 'F-3', 'RECEIVING'],
  );
});

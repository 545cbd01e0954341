import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setTimeout as delay} from 'node:timers/promises';
import {getLotId} from '@aisleworks/domain/common/codes.js';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {receiveTransferTask} from '@aisleworks/domain/features/transfers/arrivalTask.js';
import {sendTransferTask} from '@aisleworks/domain/features/transfers/sendTask.js';
import {CLOCK_TOLERANCE_MS} from '@aisleworks/domain/ledger/observations.js';
import {pick, uniqBy} from 'es-toolkit';
import ScanSession from '../../../../dev/testing/ScanSession.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import TestDevice from '../../../../dev/testing/TestDevice.js';
import {createTransferFixtures} from '../../../../dev/testing/transferFixtures.js';

/** Exceeds the error of the offset by which a device corrects its clock. */
const CLOCK_ERROR_MS = 1000;

const backend = await createTestBackend({timeZone: 'UTC'});
const {manager, fixtures} = backend;
after(backend.close);
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
const {depotBin, receiver, createTransfer, getTransfer, locateItem} =
  await createTransferFixtures(backend);
const sender = await backend.signIn('operator');
const bin = await fixtures.createBin();
const [source, destination] = await Promise.all(
  [sender, receiver].map(async client =>
    (await new TestDevice(serverUrl).restartApp()).signIn(client),
  ),
);

const syncDevices = () =>
  Promise.all([source.runSync(), destination.runSync()]);

function startTask(device, order) {
  const [task, {user}] =
    device === source
      ? [sendTransferTask, sender]
      : [receiveTransferTask, receiver];
  const now = new Date().toISOString();
  return new ScanSession(task, {
    state: device.state,
    user,
    warehouseId: user.warehouseId,
    now,
    today: now.slice(0, 10),
    refId: order.id,
  });
}

/** Scans and confirms `codes` on `device`, and returns the codes of the questions that it asked. */
async function confirmScans(device, order, ...codes) {
  const session = startTask(device, order).scanCodes(...codes);
  await device.confirmTransaction(session.transaction);
  return session.questionCodes;
}

async function prepareTransfer({tracking = 'none', ...stock} = {}) {
  const item = await fixtures.createItem({tracking, unitCost: 4});
  await fixtures.addStock(item, bin, 3, stock);
  const order = await createTransfer([[item, 3]]);
  await syncDevices();
  return {item, order, code: item.barcode};
}

async function listExceptionKinds({id, warehouseId, toWarehouseId}) {
  const pages = await Promise.all(
    [warehouseId, toWarehouseId].map(other =>
      manager.get(`/stock-exceptions?warehouseId=${other}`),
    ),
  );
  return uniqBy(
    pages.flatMap(page => page.data),
    exception => exception.id,
  )
    .filter(({refId}) => refId === id)
    .map(({kind, details}) => details.code ?? kind);
}

test('a receipt that reaches the server before its dispatch waits, and posts with it', async () => {
  const {item, order, code} = await prepareTransfer({
    tracking: 'lot',
    lotOrSerial: 'L1',
  });
  await confirmScans(source, order, code);
  const questionCodes = await confirmScans(
    destination,
    order,
    depotBin.code,
    code,
    'L1',
    'L1',
  );

  await destination.runSync();
  await source.runSync();

  assert.deepEqual(questionCodes, ['NOT_SENT_YET']);
  assert.deepEqual(await locateItem(item), [2, 1, 0]);
  assert.deepEqual(await listExceptionKinds(order), ['earlyReceipt']);

  await confirmScans(source, order, code);
  await source.runSync();
  await destination.runSync();

  assert.deepEqual(await locateItem(item), [1, 0, 2]);
  assert.deepEqual(
    [await listExceptionKinds(order), destination.openEntries],
    [[], []],
  );
  assert.equal(destination.getQty(item, depotBin, 'L1'), 2);
  const [entry] = (await receiver.get(`/ledger-entries?itemId=${item.id}`))
    .data;
  assert.equal(entry.userId, receiver.user.id);
});

test('a receipt from a device that missed the dispatch posts at once when the server has it', async () => {
  const {item, order, code} = await prepareTransfer();
  await confirmScans(source, order, code, code);
  assert.equal(
    sumDecimals(source.state.find('balances', 'itemId', item.id)),
    1,
  );
  await confirmScans(destination, order, code, code);

  await source.runSync();
  await destination.runSync();

  assert.deepEqual(
    [await locateItem(item), await listExceptionKinds(order)],
    [[1, 0, 2], []],
  );
});

test("the destination's device knows the pallets, lots, expiry dates and holds in transit", async () => {
  const {item, order} = await prepareTransfer({
    tracking: 'lot',
    lotOrSerial: 'L2',
    expiryDate: '2099-01-31',
    palletCode: 'SKID-7',
  });
  const lot = {itemId: item.id, lotOrSerial: 'L2'};
  await confirmScans(source, order, 'SKID-7');
  await source.runSync();
  await destination.runSync();
  assert.equal(
    destination.state.get('lots', getLotId(lot)).expiryDate,
    '2099-01-31',
  );
  await manager.post('/lots/hold', {...lot, reason: 'Recall'});
  await destination.runSync();

  assert.equal(
    startTask(destination, order).scanCodes('SKID-7').tryScan('skid-7').code,
    'PALLET_ALREADY_SCANNED',
  );
  assert.deepEqual(
    await confirmScans(destination, order, 'SKID-7', depotBin.code),
    ['RESTRICTED_RESTOCK'],
  );
  await destination.runSync();

  const {binId, contents} = await receiver.get('/pallets/SKID-7');
  assert.deepEqual(
    [binId, contents[0].qty, contents[0].holdReason],
    [depotBin.id, 3, 'Recall'],
  );
});

test('scans are refused beyond the order or the transit stock, and a held lot is sent only after a question', async () => {
  const item = await fixtures.createItem({tracking: 'serial'});
  for (const lotOrSerial of ['SN-1', 'SN-2']) {
    await fixtures.addStock(item, bin, 1, {lotOrSerial});
  }
  const order = await createTransfer([[item, 1]]);
  await manager.post('/lots/hold', {
    itemId: item.id,
    lotOrSerial: 'SN-1',
    reason: 'Dented',
  });
  await syncDevices();

  assert.equal(
    startTask(source, order).scanCodes('SN-1').tryScan('SN-2').code,
    'OVER_SEND',
  );
  assert.deepEqual(await confirmScans(source, order, 'SN-1'), [
    'RESTRICTED_TRANSFER',
  ]);
  await source.runSync();
  await destination.runSync();
  assert.equal(
    startTask(destination, order).scanCodes(item.barcode).tryScan('SN-2').code,
    'NOT_IN_TRANSIT',
  );
});

test('a late dispatch on a cancelled or reduced transfer posts with an exception', async () => {
  for (const [applyDecision, expectedCode] of [
    [url => manager.post(`${url}/cancel`), 'TRANSFER_CANCELLED'],
    [
      (url, itemId) =>
        manager.patch(url, {version: 1, lines: [{itemId, qtyOrdered: 1}]}),
      'ORDER_EDITED',
    ],
    [
      async url =>
        manager.patch(url, {
          version: 1,
          lines: [{itemId: (await fixtures.createItem()).id, qtyOrdered: 1}],
        }),
      'ORDER_EDITED',
    ],
  ]) {
    const {item, order, code} = await prepareTransfer();
    await confirmScans(source, order, code, code);
    await confirmScans(destination, order, code, code);
    await applyDecision(`/transfer-orders/${order.id}`, item.id);

    await destination.runSync();
    await source.runSync();

    assert.deepEqual(
      [await locateItem(item), await listExceptionKinds(order)],
      [[1, 0, 2], [expectedCode]],
    );
  }
});

test('a late receipt takes back what was written off, at the cost of the write-off', async () => {
  const {item, order, code} = await prepareTransfer();
  await confirmScans(source, order, code, code, code);
  await source.runSync();
  await destination.runSync();
  await confirmScans(destination, order, code, code);
  await manager.postTransaction({
    type: 'transferWriteOff',
    refId: order.id,
    itemId: item.id,
    qty: 2,
    reason: 'Lost',
  });
  await fixtures.addStock(item, bin, 2, {unitCost: 10});

  await destination.runSync();

  assert.deepEqual(
    [await locateItem(item), await listExceptionKinds(order)],
    [[2, 0, 2], ['EXCEEDS_TRANSIT']],
  );
  assert.equal(
    (await manager.get(`/items/${item.id}`)).averageCost,
    (2 * 4 + 2 * 10) / 4,
  );
  assert.deepEqual(
    pick((await getTransfer(order)).sentStock[0], [
      'qtyReceived',
      'qtyWrittenOff',
      'writtenOffCost',
    ]),
    {qtyReceived: 2, qtyWrittenOff: 1, writtenOffCost: 4},
  );
});

/** Returns a transfer of 9 of which 5 were sent, as both devices know, and `writeOff()` for those 5. */
async function preparePartialTransfer() {
  const item = await fixtures.createItem({unitCost: 4});
  await fixtures.addStock(item, bin, 9);
  const order = await createTransfer([[item, 9]]);
  const postOnOrder = fields =>
    manager.postTransaction({
      refId: order.id,
      itemId: item.id,
      qty: 5,
      ...fields,
    });
  await postOnOrder({type: 'transferOut', fromBinId: bin.id});
  await syncDevices();
  async function writeOff() {
    await delay(CLOCK_ERROR_MS);
    await postOnOrder({type: 'transferWriteOff', reason: 'Lost'});
    await delay(CLOCK_ERROR_MS);
  }
  return {item, order, code: item.barcode, writeOff};
}

test('a receipt after an unseen write-off waits for the dispatches that cover it', async () => {
  const {item, order, code, writeOff} = await preparePartialTransfer();
  await writeOff();
  await confirmScans(destination, order, code, code, code);
  await destination.runSync();

  for (const expectedResult of [
    [[2, 2, 0], ['earlyReceipt']],
    [[0, 1, 3], []],
  ]) {
    await confirmScans(source, order, code, code);
    await source.runSync();
    assert.deepEqual(
      [await locateItem(item), await listExceptionKinds(order)],
      expectedResult,
    );
  }
  assert.equal((await getTransfer(order)).sentStock[0].qtyWrittenOff, 5);
});

test('a receipt before a write-off takes the goods back, although more is to be sent', async () => {
  const {item, order, code, writeOff} = await preparePartialTransfer();
  await confirmScans(source, order, code, code);
  await confirmScans(destination, order, code, code, code);
  await writeOff();

  await destination.runSync();
  await source.runSync();

  assert.deepEqual(
    [await locateItem(item), await listExceptionKinds(order)],
    [[2, 2, 3], ['NOT_IN_TRANSIT']],
  );
});

test('a late count of a received pallet ignores what was later taken from it in transit', async () => {
  const {item, order} = await prepareTransfer({palletCode: 'SKID-8'});
  await confirmScans(source, order, 'SKID-8');
  await source.runSync();
  await destination.runSync();
  const receipt = {type: 'transferIn', refId: order.id, itemId: item.id};
  const line = {itemId: item.id, palletCode: 'SKID-8'};
  await destination.confirmTransaction({
    ...receipt,
    ...line,
    qty: 2,
    toBinId: depotBin.id,
  });
  await destination.confirmTransaction({
    type: 'count',
    lines: [{...line, binId: depotBin.id, expectedQty: 2, countedQty: 2}],
  });
  await delay(CLOCK_ERROR_MS);
  await receiver.postTransaction({...receipt, qty: 1});

  await destination.runSync();

  assert.deepEqual(
    [await locateItem(item), destination.openEntries],
    [[0, 0, 3], []],
  );
});

test('a receipt after an unseen write-off does not take a later dispatch', async () => {
  const {item, order, code, writeOff} = await preparePartialTransfer();
  await writeOff();
  await confirmScans(destination, order, code, code);
  await destination.runSync();
  await delay(CLOCK_TOLERANCE_MS + CLOCK_ERROR_MS);

  await confirmScans(source, order, code, code);
  await source.runSync();

  assert.deepEqual(
    [await locateItem(item), await listExceptionKinds(order)],
    [[2, 2, 0], ['earlyReceipt']],
  );
});

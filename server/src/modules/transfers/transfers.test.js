import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {TRANSIT_BIN} from '@aisleworks/domain/ledger/bins.js';
import {pick} from 'es-toolkit';
import fc from 'fast-check';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {createTransferFixtures} from '../../../../dev/testing/transferFixtures.js';
import {verifyLedger} from '../ledger/queries/verifyLedger.js';

const backend = await createTestBackend({timeZone: 'UTC'});
const {manager, fixtures} = backend;
after(backend.close);
const {depot, depotBin, receiver, createTransfer, getTransfer, locateItem} =
  await createTransferFixtures(backend);
const sender = await backend.signIn('operator');
const bin = await fixtures.createBin();

/** Stocks an item and orders its transfer. `buildTransaction(type, qty)` returns a transaction on that order. */
async function prepareTransfer({
  stockQty = 10,
  qtyOrdered = 10,
  tracking = 'none',
  ...stock
} = {}) {
  const item = await fixtures.createItem({unitCost: 2.5, tracking});
  await fixtures.addStock(item, bin, stockQty, stock);
  const order = await createTransfer([[item, qtyOrdered]]);
  const fieldsByType = {
    transferOut: {fromBinId: bin.id},
    transferIn: {warehouseId: depot.id},
    transferReturn: {reason: 'Refused'},
    transferWriteOff: {reason: 'Lost'},
  };
  const buildTransaction = (type, qty, overrides) => ({
    type,
    refId: order.id,
    itemId: item.id,
    lotOrSerial: stock.lotOrSerial,
    qty,
    ...fieldsByType[type],
    ...overrides,
  });
  return {item, order, buildTransaction};
}

async function getValuation({sku}) {
  const [row] = (
    await manager.get(`/valuation?from=2000-01-01&to=2999-01-01&search=${sku}`)
  ).data;
  return [row.closingQty, row.closingValue];
}

const buildReversal = ({id, warehouseId}) => ({
  type: 'reversal',
  refId: id,
  warehouseId,
  reason: 'Mistake',
});

test('a transfer is sent and received in parts, and transit stock is valued but on hand nowhere', async () => {
  const {item, order, buildTransaction} = await prepareTransfer({stockQty: 12});
  const readItem = warehouseId =>
    manager.get(`/items/${item.id}?warehouseId=${warehouseId}`);
  assert.equal(order.status, 'open');
  assert.deepEqual(
    pick(await readItem(bin.warehouseId), ['reservedQty', 'availableQty']),
    {reservedQty: 10, availableQty: 2},
  );

  await sender.postTransaction(buildTransaction('transferOut', 6));

  assert.deepEqual(await locateItem(item), [6, 6, 0]);
  assert.deepEqual(await getValuation(item), [12, 30]);
  assert.deepEqual(await fixtures.getBalances(item), {[bin.code]: 6});
  assert.deepEqual(pick(await readItem(depot.id), ['onHand', 'incomingQty']), {
    onHand: 0,
    incomingQty: 10,
  });
  for (const path of [
    '/bins',
    '/stock-balances',
    '/exports/stock',
    '/exports/bins',
    '/search?search=TRANSIT',
    '/sync',
  ]) {
    const body = await manager.get(path);
    assert.doesNotMatch(
      Buffer.isBuffer(body) ? `${body}` : JSON.stringify(body),
      /IN-TRANSIT/,
      path,
    );
  }
  const statuses = [];
  for (const [client, ...input] of [
    [receiver, 'transferIn', 4],
    [receiver, 'transferIn', 2, {toBinId: depotBin.id}],
    [sender, 'transferOut', 4],
    [receiver, 'transferIn', 4],
  ]) {
    await client.postTransaction(buildTransaction(...input));
    statuses.push((await getTransfer(order)).status);
  }
  assert.deepEqual(statuses, [
    'in_transit',
    'partial',
    'in_transit',
    'received',
  ]);
  assert.deepEqual(
    (await readItem(depot.id)).balances.map(({binCode, qty}) => [binCode, qty]),
    [
      ['D-1', 2],
      ['RECEIVING', 8],
    ],
  );
  const listHistory = async client =>
    (await client.get(`/ledger-entries?itemId=${item.id}`)).data.map(
      entry => `${entry.qtyChange}:${entry.balanceAfter}`,
    );
  assert.deepEqual(await listHistory(sender), ['-4:2', '-6:6', '12:12']);
  assert.deepEqual(await listHistory(receiver), ['4:10', '2:6', '4:4']);
  assert.equal(
    `${(await receiver.get(`/transfer-orders/${order.id}/pdf`)).subarray(0, 4)}`,
    '%PDF',
  );
});

test('each end can do only its own part, and no more than the order and its transit stock allow', async () => {
  const {item, order, buildTransaction} = await prepareTransfer({stockQty: 30});
  const otherOrder = await createTransfer([[item, 5]]);
  await sender.postTransaction(
    buildTransaction('transferOut', 5, {refId: otherOrder.id}),
  );
  await sender.postTransaction(buildTransaction('transferOut', 3));

  for (const [client, transaction, status, code] of [
    [sender, buildTransaction('transferOut', 8), 409, 'OVER_SEND'],
    [receiver, buildTransaction('transferIn', 4), 409, 'EXCEEDS_TRANSIT'],
    [
      receiver,
      buildTransaction('transferIn', 11, {precedesDispatch: true}),
      409,
      'EXCEEDS_TRANSIT',
    ],
    [receiver, buildTransaction('transferOut', 1), 403, 'OTHER_WAREHOUSE'],
    [
      sender,
      buildTransaction('transferIn', 1, {warehouseId: undefined}),
      403,
      'OTHER_WAREHOUSE',
    ],
    [
      manager,
      buildTransaction('transferIn', 1, {warehouseId: undefined}),
      422,
      'NOT_AT_DESTINATION',
    ],
    [sender, buildTransaction('transferWriteOff', 1), 403, 'MANAGER_ONLY'],
    [
      manager,
      {
        type: 'adjust',
        reason: 'Lost',
        itemId: item.id,
        fromBinId: TRANSIT_BIN.id,
        qty: 1,
      },
      422,
      'BIN_NOT_MANUAL',
    ],
  ]) {
    await assertApiError(client.tryTransaction(transaction), status, code);
  }
  const url = `/transfer-orders/${order.id}`;
  const {version} = await getTransfer(order);
  const lines = [{itemId: item.id, qtyOrdered: 2}];
  const {id: thirdId} = await fixtures.createWarehouse();
  const outsider = await backend.signIn('operator', {
    email: 'third@aisleworks.test',
    warehouseId: thirdId,
  });
  await assertApiError(
    manager.request('PATCH', url, {version, lines}),
    409,
    'ORDERED_BELOW_SENT',
  );
  await assertApiError(
    manager.request('PATCH', url, {version, toWarehouseId: thirdId}),
    409,
    'DESTINATION_LOCKED',
  );
  await assertApiError(
    manager.request('POST', '/transfer-orders', {
      toWarehouseId: bin.warehouseId,
      lines,
    }),
    422,
    'SAME_WAREHOUSE',
  );
  await assertApiError(outsider.request('GET', url), 403, 'OTHER_WAREHOUSE');
  assert.deepEqual((await outsider.get('/transfer-orders')).data, []);
});

test('a transfer queues for stock with sales orders, and cancelling frees only what is unsent', async () => {
  const {item, order, buildTransaction} = await prepareTransfer({
    qtyOrdered: 6,
  });
  const salesOrder = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 7},
  ]);
  const laterOrder = await createTransfer([[item, 3]]);
  const pickInput = {
    type: 'pick',
    refId: salesOrder.id,
    itemId: item.id,
    fromBinId: bin.id,
    qty: 7,
  };
  await assertApiError(sender.tryTransaction(pickInput), 409, 'STOCK_RESERVED');
  await assertApiError(
    sender.tryTransaction(
      buildTransaction('transferOut', 1, {refId: laterOrder.id}),
    ),
    409,
    'STOCK_RESERVED',
  );
  await sender.postTransaction(buildTransaction('transferOut', 2));

  await manager.post(`/transfer-orders/${order.id}/cancel`);

  await assertApiError(
    sender.tryTransaction(buildTransaction('transferOut', 1)),
    409,
    'TRANSFER_CANCELLED',
  );
  await sender.postTransaction(pickInput);
  await receiver.postTransaction(buildTransaction('transferIn', 2));
  assert.equal((await getTransfer(order)).status, 'closed');
});

test('trace and holds reach a lot in transit, and it arrives held', async () => {
  const {item, buildTransaction} = await prepareTransfer({
    tracking: 'lot',
    lotOrSerial: 'L1',
  });
  await sender.postTransaction(buildTransaction('transferOut', 7));
  const lot = {itemId: item.id, lotOrSerial: 'L1'};

  await manager.post('/trace/hold', {...lot, reason: 'Recall'});

  const trace = await manager.get(`/trace?${new URLSearchParams(lot)}`);
  assert.deepEqual(
    trace.balances.map(({binCode, qty}) => [binCode, qty]).sort(),
    [
      [bin.code, 3],
      ['IN-TRANSIT', 7],
    ],
  );
  assert.equal(trace.lots[0].qtyUnaccounted, 0);
  await receiver.postTransaction(
    buildTransaction('transferIn', 7, {toBinId: depotBin.id}),
  );
  const {id: refId} = await fixtures.createSalesOrder(
    [{itemId: item.id, qtyOrdered: 1}],
    {warehouseId: depot.id},
  );
  await assertApiError(
    receiver.tryTransaction({
      type: 'pick',
      refId,
      ...lot,
      fromBinId: depotBin.id,
      qty: 1,
    }),
    409,
    'LOT_HELD',
  );
});

test('a serial in transit cannot enter stock in any other way', async () => {
  const {item, buildTransaction} = await prepareTransfer({
    tracking: 'serial',
    lotOrSerial: 'S1',
    stockQty: 1,
    qtyOrdered: 1,
  });
  await sender.postTransaction(buildTransaction('transferOut', 1));
  const serial = {itemId: item.id, lotOrSerial: 'S1'};

  for (const input of [
    {type: 'adjust', reason: 'Found', toBinId: depotBin.id, qty: 1},
    {type: 'count', binId: depotBin.id, expectedQty: 0, countedQty: 1},
  ]) {
    await assertApiError(
      receiver.tryTransaction({...input, ...serial}),
      409,
      'SERIAL_IN_TRANSIT',
    );
  }
  await assertApiError(
    receiver.tryTransaction(
      buildTransaction('transferIn', 1, {lotOrSerial: 'S2'}),
    ),
    409,
    'NOT_IN_TRANSIT',
  );
});

test('a whole pallet travels as one, and what is missing from it stays in transit', async () => {
  async function describePalletAfter(
    palletCode,
    sentQty,
    receivedQty,
    receiptFields,
  ) {
    const {item, buildTransaction} = await prepareTransfer({palletCode});
    const readPallet = async () => {
      const {binCode, contents} = await manager.get(`/pallets/${palletCode}`);
      return `${contents[0].qty} in ${binCode}`;
    };
    await sender.postTransaction(
      buildTransaction('transferOut', sentQty, {palletCode}),
    );
    const sentPallet = await readPallet();
    await receiver.postTransaction(
      buildTransaction('transferIn', receivedQty, receiptFields),
    );
    return [sentPallet, await readPallet(), await locateItem(item)];
  }

  assert.deepEqual(await describePalletAfter('P1', 10, 10), [
    '10 in IN-TRANSIT',
    '10 in RECEIVING',
    [0, 0, 10],
  ]);
  assert.deepEqual(await describePalletAfter('P2', 10, 9, {palletCode: 'P2'}), [
    '10 in IN-TRANSIT',
    '9 in RECEIVING',
    [0, 1, 9],
  ]);
  assert.deepEqual(await describePalletAfter('P3', 10, 4), [
    '10 in IN-TRANSIT',
    '6 in IN-TRANSIT',
    [0, 6, 4],
  ]);
  assert.deepEqual(await describePalletAfter('P4', 3, 3), [
    `7 in ${bin.code}`,
    `7 in ${bin.code}`,
    [7, 0, 3],
  ]);
});

test('any sequence of dispatches, receipts, returns, write-offs and reversals conserves quantity and value', async () => {
  // The change of [source, transit, depot, sent] per unit.
  const signsByType = {
    transferOut: [-1, 1, 0, 1],
    transferIn: [0, -1, 1, 0],
    transferReturn: [1, -1, 0, 0],
    transferWriteOff: [0, -1, 0, 0],
  };
  const stepArbitrary = fc.record({
    type: fc.constantFrom('transferOut', ...Object.keys(signsByType)),
    qty: fc.integer({min: 1, max: 12}).map(count => count / 4),
    isReversed: fc.constantFrom(false, false, true),
  });
  const postedTypes = new Set();
  for (const steps of fc.sample(
    fc.array(stepArbitrary, {minLength: 16, maxLength: 16}),
    {seed: 19, numRuns: 3},
  )) {
    const {item, buildTransaction} = await prepareTransfer({stockQty: 20});
    let model = [20, 0, 0, 0];
    for (const {type, qty, isReversed} of steps) {
      const nextModel = model.map(
        (value, index) => value + qty * signsByType[type][index],
      );
      const isValid = nextModel[1] >= 0 && nextModel[3] <= 10;
      const {status, body} = await manager.tryTransaction(
        buildTransaction(type, qty),
      );
      assert.equal(status, isValid ? 201 : 409);
      if (isValid && isReversed) {
        await manager.postTransaction(buildReversal(body));
      } else if (isValid) {
        model = nextModel;
        postedTypes.add(type);
      }
    }
    const totalQty = model[0] + model[1] + model[2];
    assert.deepEqual(await locateItem(item), model.slice(0, 3));
    assert.deepEqual(await getValuation(item), [totalQty, totalQty * 2.5]);
  }
  assert.equal(postedTypes.size, 4);
});

test("a received dispatch cannot be reversed from another transfer's stock", async () => {
  const {item, buildTransaction} = await prepareTransfer({stockQty: 20});
  const {id: refId} = await createTransfer([[item, 5]]);
  await sender.postTransaction(buildTransaction('transferOut', 5, {refId}));
  const dispatch = await sender.postTransaction(
    buildTransaction('transferOut', 3),
  );
  await receiver.postTransaction(buildTransaction('transferIn', 1));

  await assertApiError(
    manager.tryTransaction(buildReversal(dispatch)),
    409,
    'TRANSFER_STOCK_SETTLED',
  );
});

test('verifyLedger reports transit stock that differs from its transfer order', async () => {
  const {order, buildTransaction} = await prepareTransfer();
  await sender.postTransaction(buildTransaction('transferOut', 5));
  const setProgress = progress =>
    Promise.all(
      ['transfer_order_stock', 'transfer_order_lines'].map(table =>
        backend.db(table).where({orderId: order.id}).update(progress),
      ),
    );

  await setProgress({qtyInTransit: 4, qtyReceived: 1});
  const {differences} = await verifyLedger(backend.db);
  await setProgress({qtyInTransit: 5, qtyReceived: 0});

  assert.deepEqual(
    differences.map(({invariant}) => invariant),
    ['transitEqualsTransferStock', 'transferLinesEqualLedger'],
  );
});

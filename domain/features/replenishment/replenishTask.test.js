import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createTestWarehouse} from '../../../dev/testing/createTestWarehouse.js';
import {listPickSteps, pickTask} from '../fulfilment/pickTask.js';
import {listReplenishmentMoves} from './moves.js';
import {hasBulkBins} from './pickFaces.js';
import {isDestinationScan, replenishTask} from './replenishTask.js';

/** A is bulk storage; B and C are pick faces. */
function createWarehouse() {
  const warehouse = createTestWarehouse({
    BOLT: {},
    NUT: {},
    GLUE: {tracking: 'lot'},
    PUMP: {tracking: 'serial'},
  });
  const {bins, items, context, putRecord} = warehouse;
  putRecord('bins', {...bins.A, usage: 'bulk'});
  return {
    ...warehouse,
    setLimits: (sku, binCode, minQty, maxQty) =>
      putRecord('pickFaces', {
        id: sku + binCode,
        itemId: items[sku].id,
        binId: bins[binCode].id,
        minQty,
        maxQty,
      }),
    setLot: (lotOrSerial, values) =>
      putRecord('lots', {
        id: `${items.GLUE.id}|${lotOrSerial}`,
        itemId: items.GLUE.id,
        lotOrSerial,
        ...values,
      }),
    describeMoves: ({state, today} = context) =>
      listReplenishmentMoves(state, today).map(
        ({qty, itemId, fromBinId, toBinId, isBlocking}) =>
          `${qty} ${state.get('items', itemId).sku} ${state.get('bins', fromBinId).code} > ${state.get('bins', toBinId).code}${isBlocking ? ' blocking' : ''}`,
      ),
  };
}

test('only a warehouse with a bulk bin has replenishment', () => {
  const {context, putRecord, bins} = createWarehouse();
  assert.equal(hasBulkBins(context.state), true);
  putRecord('bins', {...bins.A, usage: 'bulk', deleted: true});
  assert.equal(hasBulkBins(context.state), false);
});

test('a pick takes from the pick face before bulk storage, unless the bulk lot expires first', () => {
  const {addStock, setLot, createOrder, startTask} = createWarehouse();
  addStock('BOLT', 'A', 500);
  addStock('BOLT', 'C', 30);
  addStock('GLUE', 'A', 5, 'OLD');
  addStock('GLUE', 'C', 5, 'NEW');
  setLot('OLD', {expiryDate: '2027-02-01'});
  setLot('NEW', {expiryDate: '2027-03-01'});

  const {context} = startTask(
    pickTask,
    createOrder('salesOrders', 'SO-1', {BOLT: 1, GLUE: 2}),
  );

  assert.deepEqual(
    listPickSteps(context).map(step => [step.bin.code, step.remainingQty]),
    [
      ['A', 2],
      ['C', 1],
    ],
  );
});

test('a pick face at its minimum is filled to its maximum, from stock that no other move takes', () => {
  const {addStock, setLimits, describeMoves} = createWarehouse();
  addStock('BOLT', 'A', 50);
  addStock('BOLT', 'B', 10);
  setLimits('BOLT', 'B', 9, 40);
  setLimits('NUT', 'B', 5, 10);
  assert.deepEqual(describeMoves(), []);

  setLimits('BOLT', 'B', 10, 40);
  setLimits('BOLT', 'C', 0, 25);
  assert.deepEqual(describeMoves(), ['30 BOLT A > B', '20 BOLT A > C']);
});

test('a move that an order waits for comes first, also above the minimum, unless the order is held', () => {
  const {addStock, setLimits, describeMoves, createOrder, putRecord, items} =
    createWarehouse();
  addStock('BOLT', 'A', 50);
  addStock('NUT', 'A', 50);
  addStock('NUT', 'C', 8);
  setLimits('BOLT', 'B', 5, 20);
  setLimits('NUT', 'C', 5, 20);
  const order = createOrder('salesOrders', 'SO-1', {NUT: 9});
  putRecord('reservations', {
    id: 'r',
    itemId: items.NUT.id,
    refId: order.id,
    qty: 9,
    qtyNeeded: 9,
    sortKey: '1',
  });
  assert.deepEqual(describeMoves(), ['12 NUT A > C blocking', '20 BOLT A > B']);

  putRecord('salesOrders', {...order, isHeld: true});
  assert.deepEqual(describeMoves(), ['20 BOLT A > B']);
});

test('three scans make a move, and wrong scans change nothing', () => {
  const {addStock, setLimits, startTask, postTransaction, describeMoves} =
    createWarehouse();
  assert.equal(
    startTask(replenishTask).tryScan('A').code,
    'NOTHING_TO_REPLENISH',
  );
  addStock('BOLT', 'A', 50);
  setLimits('BOLT', 'B', 5, 20.5);
  const session = startTask(replenishTask);

  assert.equal(session.tryScan('BOLT').code, 'PICK_BIN_REQUIRED');
  assert.equal(session.tryScan('B').code, 'WRONG_BIN');
  session.scanCodes('A');
  assert.equal(
    isDestinationScan(session.context.draft, session.outcome),
    false,
  );
  assert.equal(session.tryScan('NUT').code, 'WRONG_ITEM');
  session.scanCodes('BOLT');
  assert.equal(session.tryScan('BOLT').code, 'MOVE_ALREADY_TAKEN');
  assert.equal(session.tryScan('C').code, 'WRONG_BIN');
  session.scanCodes('B');

  assert.equal(isDestinationScan(session.context.draft, session.outcome), true);
  assert.deepEqual(session.describeLines(), ['20.5 BOLT A > B']);
  assert.deepEqual(session.questionCodes, []);
  postTransaction(session.transaction);
  assert.deepEqual(describeMoves(), []);
});

test('a move in progress can be finished after someone else filled the pick face', () => {
  const {addStock, setLimits, startTask, context} = createWarehouse();
  addStock('BOLT', 'A', 50);
  setLimits('BOLT', 'B', 5, 20);
  const session = startTask(replenishTask).scanCodes('A', 'BOLT');
  addStock('BOLT', 'B', 20);
  session.context.state = context.state;

  assert.deepEqual(session.scanCodes('B').describeLines(), ['20 BOLT A > B']);
});

test('each lot or serial is scanned, and a held lot is neither planned nor accepted', () => {
  const {addStock, setLimits, setLot, startTask} = createWarehouse();
  for (const lot of ['L1', 'L2', 'HELD']) {
    addStock('GLUE', 'A', 6, lot);
  }
  addStock('GLUE', 'B', 3, 'HELD');
  setLot('HELD', {holdReason: 'Recall'});
  setLimits('GLUE', 'B', 2, 13);
  for (const serial of ['S1', 'S2', 'S3']) {
    addStock('PUMP', 'A', 1, serial);
  }
  setLimits('PUMP', 'C', 0, 2);

  const lotSession = startTask(replenishTask).scanCodes('A');
  assert.equal(lotSession.tryScan('HELD').code, 'LOT_HELD');
  assert.deepEqual(
    lotSession.scanCodes('GLUE', 'L2', 'L1', 'B').describeLines(),
    ['6 GLUE L2 A > B', '4 GLUE L1 A > B'],
  );

  const serialSession = startTask(replenishTask).scanCodes('A', 'S3', 'S1');
  assert.equal(serialSession.tryScan('S2').code, 'MOVE_ALREADY_TAKEN');
  assert.deepEqual(serialSession.describeLines(), [
    '1 PUMP S3 A > C',
    '1 PUMP S1 A > C',
  ]);
});

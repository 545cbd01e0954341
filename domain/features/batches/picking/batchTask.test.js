import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createTestWarehouse} from '../../../../dev/testing/createTestWarehouse.js';
import {getReservationId} from '../../../ledger/reservations.js';
import {listPickSteps, pickTask} from '../../fulfilment/pickTask.js';
import {issueTask, listComponentRows} from '../../production/issueTask.js';
import {createBinAssigner} from '../assignedStock.js';
import {
  findFinishedOrder,
  markBatchStepShort,
  splitBatchDraft,
} from './batchDraft.js';
import {listBatchProblems} from './batchProblems.js';
import {listBatchSteps} from './batchSteps.js';
import {batchTask} from './batchTask.js';
import {putInTote} from './toteScans.js';

const createWarehouse = () =>
  createTestWarehouse({
    NUT: {},
    BOLT: {},
    GLUE: {tracking: 'lot'},
    PUMP: {tracking: 'serial'},
  });

function createOrder(warehouse, number, qtyBySku) {
  const order = warehouse.createOrder('salesOrders', number, qtyBySku);
  for (const {itemId, qtyOrdered: qty} of order.lines) {
    const key = {refId: order.id, itemId};
    warehouse.putRecord('reservations', {
      ...key,
      id: getReservationId(key),
      warehouseId: order.warehouseId,
      refNumber: number,
      sortKey: number,
      qtyNeeded: qty,
      qty,
    });
  }
  return order;
}

/** `linesByBinCode` has `[order, sku, qty]` lists, in walking order. */
function createBatch(warehouse, orders, linesByBinCode) {
  return warehouse.putRecord('pickBatches', {
    id: crypto.randomUUID(),
    number: 'B-1',
    status: 'ready',
    orderIds: orders.map(order => order.id),
    pendingOrders: orders.map(order => ({orderId: order.id})),
    stops: Object.entries(linesByBinCode).map(([code, lines]) => ({
      binId: warehouse.bins[code].id,
      lines: lines.map(([order, sku, qty]) => ({
        orderId: order.id,
        itemId: warehouse.items[sku].id,
        qty,
      })),
    })),
  });
}

function describeSteps({context}) {
  return listBatchSteps(context).map(
    ({bin, remainingQty, itemId, toteNumber}) =>
      `${bin.code} ${remainingQty} ${context.state.get('items', itemId).sku} #${toteNumber}`,
  );
}

/** Posts each finished order as the app does, and returns the transactions. */
function confirmFinishedOrders(warehouse, session) {
  const transactions = [];
  for (
    let order;
    session.context.draft && (order = findFinishedOrder(session.context));
  ) {
    const {orderDraft, remainingDraft} = splitBatchDraft(
      session.context,
      order,
    );
    transactions.push({
      ...pickTask.buildTransaction({draft: orderDraft, refId: order.id}),
      completesStage: true,
    });
    warehouse.postTransaction(transactions.at(-1));
    session.context = {
      ...session.context,
      state: warehouse.context.state,
      draft: remainingDraft,
    };
  }
  return transactions;
}

function startTwoOrders() {
  const warehouse = createWarehouse();
  warehouse.addStock('NUT', 'C', 5);
  warehouse.addStock('BOLT', 'A', 5);
  const first = createOrder(warehouse, 'SO-1', {NUT: 2, BOLT: 1});
  const second = createOrder(warehouse, 'SO-2', {NUT: 1, BOLT: 1});
  const batch = createBatch(warehouse, [first, second], {
    C: [
      [first, 'NUT', 2],
      [second, 'NUT', 1],
    ],
    A: [
      [first, 'BOLT', 1],
      [second, 'BOLT', 1],
    ],
  });
  return {
    warehouse,
    first,
    second,
    session: warehouse.startTask(batchTask, batch),
  };
}

test('a batch follows its route, refuses wrong scans and confirms each order by itself', () => {
  const {warehouse, session, first, second} = startTwoOrders();
  const getRefusal = code => session.tryScan(code)?.code;
  assert.deepEqual(describeSteps(session), [
    'C 2 NUT #1',
    'C 1 NUT #2',
    'A 1 BOLT #1',
    'A 1 BOLT #2',
  ]);
  assert.deepEqual(['A', 'BOLT', 'TOTE-001'].map(getRefusal), [
    'WRONG_BIN',
    'WRONG_ITEM',
    'ITEM_BEFORE_TOTE',
  ]);
  session.scanCodes('NUT', 'NUT');
  assert.equal(getRefusal('NUT'), 'TOTE_REQUIRED');
  session.scanCodes('tote-001', 'NUT');
  assert.equal(getRefusal('TOTE-001'), 'TOTE_OF_OTHER_ORDER');
  assert.equal(getRefusal('4006381333931'), 'UNLIKELY_TOTE');
  session.scanCodes('BLUE BOX', 'BOLT');
  assert.deepEqual(['BLUE BOX', 'TOTE-002'].map(getRefusal), [
    'WRONG_TOTE',
    'WRONG_TOTE',
  ]);
  assert.deepEqual(confirmFinishedOrders(warehouse, session), []);

  assert.equal(
    confirmFinishedOrders(warehouse, session.scanCodes('TOTE-001')).length,
    1,
  );
  assert.deepEqual(describeSteps(session), ['A 1 BOLT #2']);
  assert.equal(
    confirmFinishedOrders(warehouse, session.scanCodes('BOLT', 'BLUE BOX'))
      .length,
    1,
  );

  assert.equal(session.context.draft, null);
  assert.deepEqual(
    [first, second]
      .map(({id}) => warehouse.context.state.get('salesOrders', id))
      .map(order => [
        order.status,
        order.toteCode,
        order.lines.map(line => line.qtyPicked),
      ]),
    [
      ['packing', 'TOTE-001', [2, 1]],
      ['packing', 'BLUE BOX', [1, 1]],
    ],
  );
});

test('a tote that holds an unpacked order needs a confirmation, and a tote needs no label', () => {
  const warehouse = createWarehouse();
  warehouse.addStock('NUT', 'A', 3);
  const orders = ['SO-1', 'SO-2', 'SO-3'].map(number =>
    createOrder(warehouse, number, {NUT: 1}),
  );
  const {id: refId} = orders.shift();
  warehouse.postTransaction({
    type: 'pick',
    refId,
    itemId: warehouse.items.NUT.id,
    fromBinId: warehouse.bins.A.id,
    qty: 1,
    toteCode: 'TOTE-001',
  });
  const session = warehouse.startTask(
    batchTask,
    createBatch(warehouse, orders, {A: orders.map(order => [order, 'NUT', 1])}),
  );

  const question = session.scanCodes('NUT').tryScan('TOTE-001');
  assert.equal(question.code, 'TOTE_IN_USE');
  session.applyResolution(question.acceptedTote).scanCodes('NUT');
  session.changeDraft(
    context => putInTote(context, listBatchSteps(context)[0]).draft,
  );

  assert.deepEqual(
    confirmFinishedOrders(warehouse, session).map(({toteCode}) => toteCode),
    ['TOTE-001', 'B-1/2'],
  );
});

test('an order that is cancelled or reduced does not block the other one', () => {
  for (const [code, changeOrder] of [
    ['ORDER_LEFT_BATCH', order => ({...order, status: 'cancelled'})],
    [
      'OVER_PICK',
      order => ({
        ...order,
        lines: order.lines.map(line => ({...line, qtyOrdered: 1})),
      }),
    ],
  ]) {
    const {warehouse, session, first, second} = startTwoOrders();
    session.scanCodes('NUT', 'NUT');
    warehouse.putRecord('salesOrders', changeOrder(first));
    session.context.state = warehouse.context.state;

    session.scanCodes('NUT', 'TOTE-002', 'BOLT', 'TOTE-002');

    assert.deepEqual(
      confirmFinishedOrders(warehouse, session).map(({refId}) => refId),
      [second.id],
    );
    assert.deepEqual(
      listBatchProblems(session.context).map(({orderId, error, lines}) => [
        orderId,
        error.code,
        lines[0].qty,
      ]),
      [[first.id, code, 2]],
    );
  }
});

test('a short pick goes on at a bin that no other batch needs, and reports the first', () => {
  const warehouse = createWarehouse();
  ['A', 'B', 'C'].forEach(code => warehouse.addStock('NUT', code, 3));
  const order = createOrder(warehouse, 'SO-1', {NUT: 3});
  const otherOrder = createOrder(warehouse, 'SO-2', {NUT: 3});
  createBatch(warehouse, [otherOrder], {B: [[otherOrder, 'NUT', 3]]});
  const session = warehouse.startTask(
    batchTask,
    createBatch(warehouse, [order], {A: [[order, 'NUT', 3]]}),
  );
  assert.equal(session.tryScan('NUT').code, 'PICK_BIN_REQUIRED');

  session
    .scanCodes('A', 'NUT')
    .changeDraft(context =>
      markBatchStepShort(context.draft, listBatchSteps(context)[0], 'Damaged'),
    );

  assert.deepEqual(describeSteps(session.scanCodes('TOTE-001')), [
    'C 2 NUT #1',
  ]);
  confirmFinishedOrders(
    warehouse,
    session.scanCodes('C', 'NUT', 'NUT', 'TOTE-001'),
  );
  const {state} = warehouse.context;
  assert.equal(state.get('salesOrders', order.id).lines[0].qtyPicked, 3);
  assert.deepEqual(
    state
      .list('stockExceptions')
      .map(({kind, details}) => [kind, details.binCode, details.reason]),
    [['shortPick', 'A', 'Damaged']],
  );
});

test('a lot or serial that settles the bin needs no bin scan, and goes into one tote only', () => {
  const warehouse = createWarehouse();
  warehouse.addStock('GLUE', 'A', 1, 'L1');
  warehouse.addStock('GLUE', 'C', 1, 'L2');
  warehouse.addStock('PUMP', 'B', 1, 'S1');
  warehouse.addStock('PUMP', 'B', 1, 'S2');
  warehouse.addStock('PUMP', 'C', 1, 'S3');
  const first = createOrder(warehouse, 'SO-1', {GLUE: 1, PUMP: 1});
  const second = createOrder(warehouse, 'SO-2', {PUMP: 1});
  const session = warehouse.startTask(
    batchTask,
    createBatch(warehouse, [first, second], {
      A: [[first, 'GLUE', 1]],
      B: [
        [first, 'PUMP', 1],
        [second, 'PUMP', 1],
      ],
    }),
  );

  session.scanCodes('L1', 'TOTE-001');
  assert.equal(session.tryScan('S3').code, 'NOT_IN_BIN');
  session.scanCodes('S1', 'TOTE-001');

  assert.equal(session.tryScan('S1').code, 'DUPLICATE_SERIAL');
  assert.deepEqual(
    describeSteps(session.scanCodes('PUMP', 'S2', 'TOTE-002')),
    [],
  );
});

test('pick and issue plans leave out the stock of other orders', () => {
  const warehouse = createWarehouse();
  warehouse.addStock('NUT', 'A', 10);
  createOrder(warehouse, 'SO-1', {NUT: 9});
  const workOrder = warehouse.createWorkOrder('BOLT', {NUT: 1});
  const session = warehouse.startTask(
    pickTask,
    warehouse.createOrder('salesOrders', 'SO-2', {NUT: 4}),
  );

  assert.deepEqual(
    listPickSteps(session.context).map(step => [
      step.bin?.code,
      step.remainingQty,
    ]),
    [
      ['A', 1],
      [undefined, 3],
    ],
  );
  assert.match(
    session.scanCodes('A', 'NUT').tryScan('NUT').message,
    /reserved for SO-1/,
  );
  const [row] = listComponentRows(
    warehouse.startTask(issueTask, workOrder).context,
    workOrder,
  );
  assert.deepEqual([row.steps[0].remainingQty, row.shortQty], [1, 9]);
});

test('a pick face that is filled after the planning replaces bulk storage, as far as no other batch needs it', () => {
  const warehouse = createWarehouse();
  warehouse.putRecord('bins', {...warehouse.bins.C, usage: 'bulk'});
  warehouse.addStock('NUT', 'A', 2);
  warehouse.addStock('NUT', 'C', 100);
  const order = createOrder(warehouse, 'SO-1', {NUT: 10});
  const batch = createBatch(warehouse, [order], {
    A: [[order, 'NUT', 2]],
    C: [[order, 'NUT', 8]],
  });
  const listSteps = () => describeSteps(warehouse.startTask(batchTask, batch));
  assert.deepEqual(listSteps(), ['A 2 NUT #1', 'C 8 NUT #1']);

  warehouse.addStock('NUT', 'A', 28);
  assert.deepEqual(listSteps(), ['A 10 NUT #1']);

  const otherOrder = createOrder(warehouse, 'SO-2', {NUT: 25});
  createBatch(warehouse, [otherOrder], {C: [[otherOrder, 'NUT', 25]]});
  assert.deepEqual(listSteps(), ['A 5 NUT #1', 'C 5 NUT #1']);

  const assignBins = createBinAssigner(
    warehouse.context.state,
    warehouse.context.today,
    ({binId}) => binId === warehouse.bins.A.id,
  );
  const lines = assignBins({
    refId: order.id,
    itemId: warehouse.items.NUT.id,
    qty: 10,
  });
  warehouse.putRecord('pickBatches', {
    ...batch,
    stops: [{binId: lines[0].binId, lines}],
  });
  assert.deepEqual(listSteps(), ['C 10 NUT #1']);
});

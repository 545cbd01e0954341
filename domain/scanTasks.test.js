import assert from 'node:assert/strict';
import {test} from 'node:test';
import {attempt, omit, range, uniqBy} from 'es-toolkit';
import {createTestWarehouse} from '../dev/testing/createTestWarehouse.js';
import {
  clearShortPick,
  isPickEmpty,
  listPickSteps,
  markStepShort,
  pickTask,
} from './features/fulfilment/pickTask.js';
import {getCartonNumber} from './features/fulfilment/staging.js';
import {
  addRemainingStagedStock,
  packTask,
  unpickTask,
} from './features/fulfilment/stagingTasks.js';
import {assertTrackingNumber} from './features/fulfilment/trackingNumber.js';
import {addStockTask} from './features/inventory/adjustTasks.js';
import {listMoveRows} from './features/inventory/binRows.js';
import {moveTask} from './features/inventory/moveTask.js';
import {componentReturnTask} from './features/production/componentReturnTask.js';
import {issueTask, listComponentRows} from './features/production/issueTask.js';
import {
  generateSerialLines,
  outputTask,
} from './features/production/outputTask.js';
import {receiveTask} from './features/purchasing/receiveTask.js';
import {quarantineTask} from './features/returns/returnTasks.js';
import {suggestDemandStock} from './scanning/demandTask.js';
import {addDraftLines} from './scanning/draft.js';
import {findDraftError} from './scanning/draftValidity.js';
import {listEntryQuestions} from './scanning/questions.js';
import {resolveScan} from './scanning/resolveScan.js';
import {enterStock} from './scanning/scanTask.js';

const createWarehouse = () =>
  createTestWarehouse({
    BOLT: {},
    NUT: {},
    RESIN: {tracking: 'lot', uom: 'KG'},
    PUMP: {tracking: 'serial'},
  });

/** Returns a warehouse with 6 bolts in A, 4 in B, and an order for `qtyOrdered`. */
function createBoltOrder(qtyOrdered) {
  const warehouse = createWarehouse();
  warehouse.addStock('BOLT', 'A', 6);
  warehouse.addStock('BOLT', 'B', 4);
  return {
    ...warehouse,
    order: warehouse.createOrder('salesOrders', 'SO-1', {BOLT: qtyOrdered}),
  };
}

function createPickedOrder() {
  const warehouse = createBoltOrder(10);
  warehouse.postTransaction(
    warehouse
      .startTask(pickTask, warehouse.order)
      .scanCodes('A', ...Array(6).fill('BOLT'), 'B', ...Array(4).fill('BOLT'))
      .transaction,
  );
  return warehouse;
}

const markCurrentStepShort = context =>
  markStepShort(context.draft, listPickSteps(context)[0], 'Not in the bin');
const describeSteps = ({context}) =>
  listPickSteps(context).map(step => `${step.remainingQty} ${step.bin?.code}`);

test('a typed quantity is the total of its line, and is offered for the scanned lot', () => {
  const warehouse = createWarehouse();
  warehouse.addStock('RESIN', 'A', 20, 'R1');
  warehouse.addStock('RESIN', 'A', 20, 'R2');
  const order = warehouse.createWorkOrder('PUMP', {RESIN: 0.44});
  const session = warehouse.startTask(issueTask, order).scanCodes('R2');
  const stock = suggestDemandStock(
    session.context,
    listComponentRows(session.context, order)[0],
  );
  session.changeDraft(context =>
    enterStock(issueTask, context, {...stock, qty: 4.4}),
  );
  assert.deepEqual(session.describeLines(), ['4.4 RESIN R2 A']);
});

test('a typed entry asks about a fraction of a piece, and about replacing a quantity that was not shown', () => {
  const {items, startTask} = createWarehouse();
  const {context} = startTask(addStockTask).scanCodes('A', 'RESIN', 'R1');
  const listCodes = (sku, stock, shownLine) =>
    listEntryQuestions(
      addStockTask,
      context,
      {itemId: items[sku].id, ...stock},
      shownLine,
    ).map(question => question.code);
  assert.deepEqual(listCodes('BOLT', {qty: 1.5}), ['FRACTIONAL_PIECES']);
  assert.deepEqual(listCodes('BOLT', {qty: 2}), []);
  assert.deepEqual(
    listCodes('RESIN', {qty: 1.5, lotOrSerial: 'R1'}, context.draft.lines[0]),
    [],
  );
  assert.deepEqual(listCodes('RESIN', {qty: 1.5, lotOrSerial: 'r1'}), [
    'QUANTITY_REPLACED',
  ]);
});

test('a scan takes the remainder when less than 1 is left in the lot or on the order', () => {
  const warehouse = createWarehouse();
  warehouse.addStock('RESIN', 'A', 0.5, 'R1');
  warehouse.addStock('RESIN', 'A', 9, 'R2');
  const issue = warehouse.startTask(
    issueTask,
    warehouse.createWorkOrder('PUMP', {RESIN: 1}),
  );
  assert.deepEqual(issue.scanCodes('R1').describeLines(), ['0.5 RESIN R1 A']);
  assert.equal(issue.tryScan('R1').code, 'INSUFFICIENT_STOCK');

  const order = warehouse.createOrder('salesOrders', 'SO-1', {RESIN: 1.75});
  const picking = warehouse
    .startTask(pickTask, order)
    .scanCodes('A', 'R1', 'R2', 'R2');
  assert.deepEqual(picking.describeLines(), [
    '0.5 RESIN R1 A',
    '1.25 RESIN R2 A',
  ]);
  warehouse.postTransaction({...picking.transaction, completesStage: true});
  assert.deepEqual(
    warehouse
      .startTask(packTask, order)
      .scanCodes('R1', 'R2', 'R2')
      .describeLines(),
    ['0.5 RESIN R1', '1.25 RESIN R2'],
  );
});

test('in a move, each item goes to the bin that follows it, and a second bin corrects the first', () => {
  const warehouse = createBoltOrder(1);
  warehouse.addStock('NUT', 'A', 5);
  const session = warehouse
    .startTask(moveTask)
    .scanCodes('A', 'BOLT', 'B', 'NUT', 'BOLT', 'RECEIVING', 'C');
  assert.deepEqual(session.describeLines(), [
    '1 BOLT A > B',
    '1 NUT A > C',
    '1 BOLT A > C',
  ]);
  assert.equal(uniqBy(listMoveRows(session.context), row => row.key).length, 3);
});

test('a receipt and an output take each bin after its goods, or each before them', () => {
  const warehouse = createWarehouse();
  for (const [task, order] of [
    [receiveTask, warehouse.createOrder('purchaseOrders', 'PO-1', {BOLT: 9})],
    [outputTask, warehouse.createWorkOrder('BOLT', {NUT: 1})],
  ]) {
    for (const values of [
      ['BOLT', 'BOLT', 'A', 'BOLT', 'B'],
      ['A', 'BOLT', 'BOLT', 'B', 'BOLT'],
    ]) {
      const session = warehouse.startTask(task, order).scanCodes(...values);
      assert.deepEqual(
        [session.describeLines(), session.questionCodes],
        [['2 BOLT > A', '1 BOLT > B'], []],
      );
    }
    assert.deepEqual(
      warehouse.startTask(task, order).scanCodes('A', 'BOLT', 'B')
        .questionCodes,
      ['UNUSED_BIN'],
    );
  }
});

test('a serial cannot be scanned again for a second bin', () => {
  const warehouse = createWarehouse();
  const session = warehouse.startTask(
    receiveTask,
    warehouse.createOrder('purchaseOrders', 'PO-1', {PUMP: 9}),
  );
  assert.equal(
    session.scanCodes('PUMP', 'S1', 'A').tryScan('S1').code,
    'DUPLICATE_SERIAL',
  );
});

test('drafts of release 1.2.0 keep their destination and their short picks', () => {
  const {items, bins, order, startTask, addStock} = createBoltOrder(10);
  addStock('BOLT', 'QUARANTINE', 2);
  const restoreDraft = (session, fields) =>
    session.changeDraft(({draft}) => ({
      ...omit(draft, ['lastScan']),
      ...fields,
    }));
  const buildLines = bin => [
    {itemId: items.BOLT.id, lotOrSerial: null, qty: 2, fromBinId: bin.id},
  ];
  const move = restoreDraft(startTask(moveTask), {
    binId: bins.A.id,
    toBinId: bins.C.id,
    lines: buildLines(bins.A),
  });
  const restock = restoreDraft(startTask(quarantineTask), {
    binId: bins.C.id,
    lines: buildLines(bins.QUARANTINE),
  });
  const picking = restoreDraft(startTask(pickTask, order), {
    lines: buildLines(bins.A),
    shortReasons: {[items.BOLT.id]: 'Damaged'},
  });
  assert.deepEqual(
    [move.describeLines(), restock.describeLines(), describeSteps(picking)],
    [['2 BOLT A > C'], ['2 BOLT QUARANTINE > C'], []],
  );
  for (const {task, context, questionCodes} of [move, restock, picking]) {
    assert.deepEqual(
      [findDraftError(task, context), questionCodes],
      [undefined, []],
    );
  }
});

test('put back returns to each bin what came from it', () => {
  const {order, startTask} = createPickedOrder();
  for (const scanCount of [0, 7, 10]) {
    const session = startTask(unpickTask, order)
      .scanCodes(...Array(scanCount).fill('BOLT'))
      .changeDraft(context => addRemainingStagedStock(unpickTask, context));
    assert.deepEqual(session.describeLines(), ['6 BOLT > A', '4 BOLT > B']);
  }
});

test('after a partial put back, the rest still goes to its own bins', () => {
  const {order, startTask, postTransaction} = createPickedOrder();
  postTransaction(
    startTask(unpickTask, order).scanCodes(...Array(5).fill('BOLT'))
      .transaction,
  );
  const session = startTask(unpickTask, order).changeDraft(context =>
    addRemainingStagedStock(unpickTask, context),
  );
  assert.deepEqual(session.describeLines(), ['1 BOLT > A', '4 BOLT > B']);
});

test('put back suggests receiving in place of a deleted bin', () => {
  const {order, bins, startTask, putRecord} = createPickedOrder();
  putRecord('bins', {...bins.A, deleted: true});
  const session = startTask(unpickTask, order)
    .scanCodes('BOLT')
    .changeDraft(context => addRemainingStagedStock(unpickTask, context));
  assert.deepEqual(session.describeLines(), [
    '6 BOLT > RECEIVING',
    '4 BOLT > B',
  ]);
});

test('a short pick at one bin goes on at the next', () => {
  for (const [qtyOrdered, expectedStep] of [
    [10, '4 B'],
    [4, '3 B'],
  ]) {
    const {order, items, startTask} = createBoltOrder(qtyOrdered);
    const session = startTask(pickTask, order).scanCodes('A', 'BOLT');
    const initialSteps = describeSteps(session);
    assert.deepEqual(describeSteps(session.changeDraft(markCurrentStepShort)), [
      expectedStep,
    ]);
    assert.deepEqual(
      describeSteps(session.changeDraft(markCurrentStepShort)),
      [],
    );
    assert.deepEqual(
      describeSteps(
        session.changeDraft(({draft}) => clearShortPick(draft, items.BOLT.id)),
      ),
      initialSteps,
    );
  }
});

test('a pick with every line short is empty, and leaves the order open', () => {
  const {order, context, startTask, postTransaction} = createBoltOrder(1);
  const session = startTask(pickTask, order)
    .changeDraft(markCurrentStepShort)
    .changeDraft(markCurrentStepShort);
  postTransaction({...session.transaction, completesStage: true});
  assert.deepEqual(
    [
      isPickEmpty(session.context),
      context.state.get('salesOrders', order.id).status,
    ],
    [true, 'open'],
  );
});

test('restocking a held lot asks first, from quarantine and from a work order', () => {
  const warehouse = createWarehouse();
  warehouse.addStock('RESIN', 'QUARANTINE', 5, 'R1');
  warehouse.addStock('RESIN', 'A', 5, 'R1');
  const order = warehouse.createWorkOrder('PUMP', {RESIN: 1});
  warehouse.postTransaction(
    warehouse.startTask(issueTask, order).scanCodes('R1').transaction,
  );
  const listQuestionCodes = () =>
    [
      warehouse.startTask(quarantineTask).scanCodes('R1'),
      warehouse.startTask(moveTask).scanCodes('QUARANTINE', 'R1', 'B'),
      warehouse.startTask(componentReturnTask, order).scanCodes('R1'),
    ].flatMap(session => session.questionCodes);
  assert.deepEqual(listQuestionCodes(), []);
  warehouse.putRecord('lots', {
    ...warehouse.context.state.list('lots')[0],
    holdReason: 'Recall',
  });
  assert.deepEqual(listQuestionCodes(), Array(3).fill('RESTRICTED_RESTOCK'));
});

test('two devices assign different serials on one work order, and both post', () => {
  const warehouse = createWarehouse();
  const order = warehouse.createWorkOrder('PUMP', {BOLT: 1});
  const sessions = range(2).map(() =>
    warehouse
      .startTask(outputTask, order)
      .changeDraft(context =>
        addDraftLines(context.draft, generateSerialLines(context, 3)),
      ),
  );
  sessions.forEach(session => warehouse.postTransaction(session.transaction));
  assert.equal(warehouse.context.state.list('balances').length, 6);
});

test("the label of an unpacked carton or of a product is no tracking number, but carriers' codes are", () => {
  const {context} = createWarehouse();
  const isAccepted = value =>
    !attempt(() =>
      assertTrackingNumber(resolveScan(context.state, {value})),
    )[0];
  assert.deepEqual(
    [getCartonNumber(crypto.randomUUID()), '(01)09521234000013(10)A'].filter(
      isAccepted,
    ),
    [],
  );
  assert.ok(
    [
      '1Z999AA10123456784',
      '050000463916',
      '(00)340123450000000000',
      ']C142012345',
    ].every(isAccepted),
  );
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createTestWarehouse} from '../dev/testing/createTestWarehouse.js';
import {getLotId} from './common/codes.js';
import {pickTask} from './features/fulfilment/pickTask.js';
import {removeStockTask} from './features/inventory/adjustTasks.js';
import {moveTask} from './features/inventory/moveTask.js';
import {issueTask} from './features/production/issueTask.js';
import {outputTask} from './features/production/outputTask.js';
import {receiveTask} from './features/purchasing/receiveTask.js';
import {enterStock, updateLine} from './scanning/scanTask.js';
import {encodeStockCode} from './scanning/stockCode.js';

const ITEM_FIELDS = {
  BOLT: {barcode: '4012345000030'},
  NUT: {},
  GLUE: {
    barcode: '4012345000016',
    tracking: 'lot',
    barcodes: [{barcode: '+A123BJC5D6E71G', packQty: 1}],
  },
  RESIN: {barcode: '4012345000023', tracking: 'lot', uom: 'KG'},
  PUMP: {tracking: 'serial'},
};

function startReceipt(prepareWarehouse) {
  const warehouse = createTestWarehouse(ITEM_FIELDS);
  prepareWarehouse?.(warehouse);
  return warehouse.startTask(
    receiveTask,
    warehouse.createOrder('purchaseOrders', 'PO-1', {
      BOLT: 50,
      GLUE: 50,
      RESIN: 50,
      PUMP: 5,
    }),
  );
}

test('a prompt refuses an order number and a label without a lot', () => {
  for (const sku of ['GLUE', 'PUMP']) {
    const session = startReceipt().scanCodes(sku);
    for (const [value, expectedCode] of [
      ['PO-1', 'DOCUMENT_AS_LOT'],
      ['(00)340123450000000000', 'LABEL_WITHOUT_LOT'],
      ['(01)09521234000013', 'LABEL_WITHOUT_LOT'],
      ['(400)4711', 'LABEL_WITHOUT_LOT'],
    ]) {
      const {code, acceptedResolution} = session.tryScan(value);
      assert.deepEqual(
        [code, acceptedResolution],
        [expectedCode, undefined],
        value,
      );
    }
    assert.deepEqual(session.scanCodes('X1').describeLines(), [`1 ${sku} X1`]);
  }
});

test('a prompt asks about a code that is probably something else, and stores it once accepted', () => {
  for (const [value, expectedCode, expectedLot = value] of [
    ['340123450000000000', 'OTHER_BARCODE'],
    ['00340123450000000000', 'OTHER_BARCODE'],
    ['9521234000013', 'OTHER_BARCODE'],
    ['https://example.com/manual', 'OTHER_BARCODE'],
    ['(01)04012345000017(10)AB', 'INVALID_LABEL'],
    ['01040123450000161729133110AB', 'INVALID_LABEL'],
    ['(01)09521234000013(10)ZZ9', 'OTHER_PRODUCT_LABEL', 'ZZ9'],
    ['R1', 'OTHER_ITEM_LOT'],
  ]) {
    const session = startReceipt(({addStock}) =>
      addStock('RESIN', 'A', 1, 'R1'),
    ).scanCodes('GLUE');
    const {code, acceptedResolution} = session.tryScan(value);
    assert.deepEqual(
      [code, session.describeLines()],
      [expectedCode, []],
      value,
    );
    assert.deepEqual(
      session.applyResolution(acceptedResolution).describeLines(),
      [`1 GLUE ${expectedLot}`],
    );
  }
});

test('numeric lots and serials with a valid check digit by chance need no question', () => {
  assert.deepEqual(
    startReceipt()
      .scanCodes('GLUE', '96385074', 'PUMP', '9521234000012', '9521234000013')
      .describeLines(),
    ['1 GLUE 96385074', '1 PUMP 9521234000012', '1 PUMP 9521234000013'],
  );
});

test("output asks about a component's lot, also when it is used up, and refuses the order's number", () => {
  const warehouse = createTestWarehouse(ITEM_FIELDS);
  warehouse.addStock('GLUE', 'A', 1, 'G1');
  const order = warehouse.createWorkOrder('PUMP', {GLUE: 1});
  warehouse.postTransaction(
    warehouse.startTask(issueTask, order).scanCodes('G1').transaction,
  );
  warehouse.context.state.delete(
    'lots',
    getLotId({itemId: warehouse.items.GLUE.id, lotOrSerial: 'G1'}),
  );
  const session = warehouse.startTask(outputTask, order);
  assert.deepEqual(
    ['G1', 'WO-1'].map(value => session.tryScan(value).code),
    ['OTHER_ITEM_LOT', 'DOCUMENT_AS_LOT'],
  );
});

test('a serial that equals a SKU can be confirmed', () => {
  const session = startReceipt().scanCodes('PUMP', {
    source: 'manual',
    value: 'BOLT',
  });
  assert.deepEqual(
    session.outcome.matches.map(match => match.item.sku),
    ['PUMP', 'BOLT'],
  );
  session.applyResolution(session.outcome.matches[0]);
  session.applyResolution(session.tryScan('NUT').acceptedResolution);
  assert.deepEqual(session.describeLines(), ['1 PUMP BOLT', '1 PUMP NUT']);
});

test('the barcodes of one label are one scan', () => {
  for (const [values, expectedLine, expectedDate] of [
    [
      ['(02)04012345000016(17)290630', '(37)24(10)EF56'],
      '24 GLUE EF56',
      '2029-06-30',
    ],
    [['020401234500001617290630', '3724~10EF56'], '24 GLUE EF56', '2029-06-30'],
    [
      ['(02)04012345000016(37)24', '(17)290630', '(10)EF56'],
      '24 GLUE EF56',
      '2029-06-30',
    ],
    [
      ['(02)04012345000016(10)EF56', '(37)24', '(15)290630'],
      '24 GLUE EF56',
      '2029-06-30',
    ],
    [['(02)04012345000030(17)290630', '(37)24(10)EF56'], '24 BOLT'],
    [['(01)04012345000023', '(3202)001000(10)R1'], '4.5359 RESIN R1'],
    [['+A123BJC5D6E71G', '+$$52001510X3GD'], '1 GLUE 10X3', '2020-01-15'],
  ]) {
    const session = startReceipt().scanCodes(...values);
    assert.deepEqual(
      [session.describeLines(), session.transaction.lines[0].expiryDate],
      [[expectedLine], expectedDate],
      values.join(),
    );
  }
});

test('each pallet counts, and a second barcode alone does not', () => {
  const pallet = ['(02)04012345000016(17)290630', '(37)24(10)EF56'];
  const session = startReceipt().scanCodes(...pallet, ...pallet);
  assert.equal(session.tryScan(pallet[1]).code, 'ITEM_REQUIRED');
  assert.deepEqual(session.describeLines(), ['48 GLUE EF56']);
});

test('the HIBC lot symbol of another product, and a measure in another dimension, are not counted', () => {
  const session = startReceipt().scanCodes('+A123BJC5D6E71G');
  assert.equal(session.tryScan('+$$52001510X3HE').code, 'OTHER_PRODUCT_LABEL');
  assert.equal(
    session.tryScan('(01)04012345000023(3150)000005(10)R1').code,
    'UNIT_MISMATCH',
  );
});

test('a lot or serial in another letter case is the existing one, scanned or typed', () => {
  const session = startReceipt(({addStock}) => {
    addStock('GLUE', 'A', 1, 'ab77');
    addStock('PUMP', 'A', 1, 'sn1');
  }).scanCodes(
    'GLUE',
    'AB77',
    '(01)04012345000016(10)Ab77',
    'RESIN',
    'new',
    'RESIN',
    'NEW',
    'PUMP',
    'sn2',
  );
  assert.deepEqual(
    ['SN1', 'SN2'].map(value => session.tryScan(value).code),
    ['SERIAL_IN_STOCK', 'DUPLICATE_SERIAL'],
  );
  assert.deepEqual(session.describeLines(), [
    '2 GLUE ab77',
    '2 RESIN new',
    '1 PUMP sn2',
  ]);
  session.changeDraft(context =>
    enterStock(receiveTask, context, {
      ...context.draft.lines[0],
      lotOrSerial: 'AB77',
      qty: 9,
    }),
  );
  assert.equal(session.describeLines()[0], '9 GLUE ab77');
});

test('of two stored lots that differ only in case, each is scanned as itself', () => {
  const session = startReceipt(({putRecord, items}) => {
    for (const lotOrSerial of ['ab77', 'AB77']) {
      const lot = {itemId: items.GLUE.id, lotOrSerial};
      putRecord('lots', {id: getLotId(lot), ...lot});
    }
  });
  assert.deepEqual(session.scanCodes('AB77', 'GLUE', 'ab77').describeLines(), [
    '1 GLUE AB77',
    '1 GLUE ab77',
  ]);
});

test('an item barcode followed by its lot label counts once when only one lot is possible', () => {
  const warehouse = createTestWarehouse(ITEM_FIELDS);
  warehouse.addStock('GLUE', 'A', 3, 'G1');
  for (const [task, order] of [
    [moveTask],
    [removeStockTask],
    [pickTask, warehouse.createOrder('salesOrders', 'SO-1', {GLUE: 3})],
    [issueTask, warehouse.createWorkOrder('PUMP', {GLUE: 1})],
  ]) {
    for (const label of [
      'G1',
      '(10)G1',
      encodeStockCode({item: warehouse.items.GLUE, lotOrSerial: 'G1'}),
    ]) {
      const session = warehouse.startTask(task, order).scanCodes('A');
      const qtys = ['GLUE', label, 'G1', 'GLUE', label].map(
        value => session.scanCodes(value).transaction.lines[0].qty,
      );
      assert.deepEqual(qtys, [1, 1, 2, 3, 3], label);
    }
  }
});

test('a lot number of two items asks each time, unless the task has a use for only one', () => {
  const warehouse = createTestWarehouse(ITEM_FIELDS);
  warehouse.addStock('GLUE', 'A', 5, 'L1');
  warehouse.addStock('RESIN', 'A', 5, 'L1');
  warehouse.addStock('RESIN', 'B', 5, 'L1');
  const session = warehouse.startTask(moveTask).scanCodes('A');
  for (const index of [0, 1]) {
    session.applyResolution(session.scanCodes('L1').outcome.matches[index]);
  }
  assert.deepEqual(session.scanCodes('C').describeLines(), [
    '1 GLUE L1 A > C',
    '1 RESIN L1 A > C',
  ]);
  assert.deepEqual(
    warehouse.startTask(moveTask).scanCodes('B', 'L1', 'C').describeLines(),
    ['1 RESIN L1 B > C'],
  );
  assert.equal(
    startReceipt().scanCodes('GLUE', 'N1', 'RESIN', 'N1', 'N1').outcome.kind,
    'ambiguous',
  );
});

test('a scan that waits for its lot is asked about on confirmation, and named when another item replaces it', () => {
  const session = startReceipt().scanCodes('PUMP', 'S1');
  assert.deepEqual(session.questionCodes, []);
  assert.deepEqual(session.scanCodes('GLUE').questionCodes, ['PENDING_SCAN']);
  session.changeDraft(context =>
    updateLine(receiveTask, context, context.draft.lines[0], {
      expiryDate: '2030-01-01',
    }),
  );
  assert.deepEqual(session.questionCodes, ['PENDING_SCAN']);
  assert.equal(session.scanCodes('BOLT').outcome.abandonedItem.sku, 'GLUE');
});

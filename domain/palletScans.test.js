import assert from 'node:assert/strict';
import {test} from 'node:test';
import {compact} from 'es-toolkit';
import {buildSscc} from '../dev/testing/buildSscc.js';
import {createTestWarehouse} from '../dev/testing/createTestWarehouse.js';
import {derivePalletCode} from './common/shortCodes.js';
import {listPickSteps, pickTask} from './features/fulfilment/pickTask.js';
import {countTask} from './features/inventory/countTask.js';
import {moveTask, selectAllBinStock} from './features/inventory/moveTask.js';
import {receiveTask} from './features/purchasing/receiveTask.js';
import {listPutAwayMoves, putAwayTask} from './features/putAway/putAwayTask.js';
import {closePallet} from './scanning/scanPallet.js';

const [FIRST_SSCC, SECOND_SSCC] = [1, 2].map(buildSscc);
const OWN_CODE = derivePalletCode('own');

function createWarehouse() {
  const warehouse = createTestWarehouse({
    GLUE: {
      tracking: 'lot',
      barcodes: [{barcode: '04012345000016', packQty: 24}],
    },
    BOLT: {barcodes: [{barcode: '04012345000023', packQty: 1}]},
    PUMP: {
      tracking: 'serial',
      barcodes: [{barcode: '04012345000030', packQty: 1}],
    },
  });
  const {context, items, bins} = warehouse;
  const order = warehouse.createOrder('purchaseOrders', 'PO-1', {
    GLUE: 9000,
    BOLT: 100,
    PUMP: 9,
  });
  return {
    ...warehouse,
    startReceipt: () => warehouse.startTask(receiveTask, order),
    addPallet: (palletCode, binCode, sku, qty, lotOrSerial) =>
      warehouse.postTransaction({
        type: 'adjust',
        reason: 'Found',
        itemId: items[sku].id,
        toBinId: bins[binCode].id,
        palletCode,
        lotOrSerial,
        qty,
      }),
    describeStock: () =>
      context.state
        .list('balances')
        .map(
          ({binId, palletCode, qty}) =>
            `${context.state.get('bins', binId).code} ${palletCode ?? 'loose'} ${qty}`,
        )
        .sort(),
  };
}

const describeLines = ({transaction}) =>
  transaction.lines.map(line =>
    compact([
      line.palletCode,
      line.qty,
      line.lotOrSerial,
      line.expiryDate,
    ]).join(' '),
  );

test('a logistic label is read from one, two or three barcodes, from the top or from the bottom', () => {
  for (const templates of [
    ['(00)S(02)04012345000016(17)290630(37)40(10)L7'],
    ['(02)04012345000016(15)290630(37)40(10)L7', '(00)S'],
    ['(00)S', '(02)04012345000016(15)290630(37)40(10)L7'],
    ['(02)04012345000016(37)40', '(00)S(17)290630(10)L7'],
    ['(00)S(17)290630(10)L7', '(02)04012345000016(37)40'],
    ['(02)04012345000016(37)40', '(17)290630(10)L7', ']C100S'],
    ['00S', '(17)290630(10)L7', '(02)04012345000016(37)40'],
    ['S', '(02)04012345000016(17)290630', '(37)40(10)L7'],
    ['(00)S', '(37)40(10)L7', '(02)04012345000016(17)290630'],
    ['(02)04012345000016(17)290630(37)40', '(00)S', 'L7'],
  ]) {
    const session = createWarehouse()
      .startReceipt()
      .scanCodes(
        ...[FIRST_SSCC, SECOND_SSCC].flatMap(sscc =>
          templates.map(template => template.replace('S', sscc)),
        ),
        'BOLT',
      );
    assert.deepEqual(
      describeLines(session),
      [
        `${FIRST_SSCC} 960 L7 2029-06-30`,
        `${SECOND_SSCC} 960 L7 2029-06-30`,
        '1',
      ],
      templates.join(),
    );
  }
});

test('a label that is scanned again counts once, in the same receipt or a later one', () => {
  const [content, sscc] = ['(02)04012345000023(37)40', `(00)${FIRST_SSCC}`];
  for (const label of [[sscc + content], [sscc, content], [content, sscc]]) {
    const warehouse = createWarehouse();
    const firstSession = warehouse.startReceipt().scanCodes(...label);
    warehouse.postTransaction(firstSession.transaction);
    for (const [session, expectedLines] of [
      [firstSession, [`${FIRST_SSCC} 40`]],
      [warehouse.startReceipt(), []],
    ]) {
      const error =
        session.scanCodes(...label.slice(0, -1)).tryScan(label.at(-1)) ??
        session.outcome.error;
      assert.deepEqual(
        [error.code, describeLines(session)],
        ['PALLET_ALREADY_SCANNED', expectedLines],
      );
    }
  }
});

test('items and serials go onto the scanned pallet until it is finished or the next label starts', () => {
  const session = createWarehouse()
    .startReceipt()
    .scanCodes(OWN_CODE.toLowerCase(), 'BOLT', 'BOLT', 'GLUE', 'L1')
    .changeDraft(({draft}) => closePallet(draft))
    .scanCodes('BOLT')
    .scanCodes('(02)04012345000030(37)2', `(00)${FIRST_SSCC}`, 'SN1', 'SN2')
    .scanCodes('(02)04012345000030(37)1', `(00)${SECOND_SSCC}`, 'SN3');
  assert.deepEqual(describeLines(session), [
    `${OWN_CODE} 2`,
    `${OWN_CODE} 1 L1`,
    '1',
    `${FIRST_SSCC} 1 SN1`,
    `${FIRST_SSCC} 1 SN2`,
    `${SECOND_SSCC} 1 SN3`,
  ]);
});

test('Move moves, splits, builds, unloads and merges pallets', () => {
  for (const [steps, expectedStock] of [
    [
      ['P1', 'C'],
      ['A loose 1', 'B P2 2', 'C P1 5'],
    ],
    [
      ['P1', 'BOLT', 'C'],
      ['A P1 4', 'A loose 1', 'B P2 2', 'C loose 1'],
    ],
    [
      ['P1', 'BOLT', 'A'],
      ['A P1 4', 'A loose 2', 'B P2 2'],
    ],
    [
      ['P1', 'BOLT', OWN_CODE, 'C'],
      ['A P1 4', 'A loose 1', 'B P2 2', `C ${OWN_CODE} 1`],
    ],
    [
      ['A', 'BOLT', 'P1'],
      ['A P1 6', 'B P2 2'],
    ],
    [
      ['P1', selectAllBinStock, 'P2'],
      ['A loose 1', 'B P2 7'],
    ],
  ]) {
    const warehouse = createWarehouse();
    warehouse.addPallet('P1', 'A', 'BOLT', 5);
    warehouse.addPallet('P2', 'B', 'BOLT', 2);
    warehouse.addStock('BOLT', 'A', 1);
    const session = warehouse.startTask(moveTask);
    steps.forEach(step =>
      typeof step === 'string'
        ? session.scanCodes(step)
        : session.changeDraft(step),
    );

    warehouse.postTransaction(session.transaction);

    assert.deepEqual(warehouse.describeStock(), expectedStock);
  }
});

test('a count covers the scanned pallet, or the whole bin', () => {
  const warehouse = createWarehouse();
  warehouse.addPallet('P1', 'A', 'BOLT', 3);
  warehouse.addPallet('P2', 'A', 'BOLT', 1);
  const binSession = warehouse
    .startTask(countTask)
    .scanCodes('A', 'BOLT', 'BOLT', 'BOLT', 'BOLT');
  assert.equal(binSession.tryScan('P1').code, 'PALLET_IN_PROGRESS');

  warehouse.postTransaction(binSession.transaction);
  warehouse.postTransaction(
    warehouse.startTask(countTask).scanCodes('P1', 'BOLT').transaction,
  );

  assert.deepEqual(warehouse.describeStock(), ['A P1 1', 'A P2 1']);
});

test('a picker scans a pallet in place of its bin, or ignores pallets', () => {
  for (const [scans, expectedStock] of [
    [
      ['P2', 'GLUE', 'GLUE'],
      ['A P1 1', 'A P2 3'],
    ],
    [['A', 'GLUE', 'GLUE'], ['A P2 4']],
  ]) {
    const warehouse = createWarehouse();
    warehouse.addPallet('P1', 'A', 'GLUE', 1, 'L1');
    warehouse.addPallet('P2', 'A', 'GLUE', 5, 'L1');
    const order = warehouse.createOrder('salesOrders', 'SO-1', {GLUE: 2});
    const session = warehouse.startTask(pickTask, order).scanCodes(...scans);

    warehouse.postTransaction(session.transaction);

    assert.deepEqual(listPickSteps(session.context), []);
    assert.deepEqual(warehouse.describeStock(), [
      ...expectedStock,
      'STAGING loose 2',
    ]);
  }
});

/** Bin A is the pick face of BOLT, in aisle 5. Bulk bins BULK-1, BULK-4 and BULK-7 are in those aisles. */
function createMappedWarehouse() {
  const warehouse = createWarehouse();
  const {warehouseId} = warehouse.context;
  warehouse.putRecord('warehouses', {
    id: warehouseId,
    timeZone: 'UTC',
    layout: {aisleSpacing: 3, aisleLength: 20, depotAisle: 1},
  });
  warehouse.putRecord('bins', {...warehouse.bins.A, aisle: 5, position: 2});
  for (const aisle of [1, 4, 7]) {
    const code = `BULK-${aisle}`;
    warehouse.bins[code] = warehouse.putRecord('bins', {
      ...warehouse.bins.A,
      id: crypto.randomUUID(),
      code,
      barcode: code,
      usage: 'bulk',
      aisle,
      position: 2,
    });
  }
  warehouse.putRecord('pickFaces', {
    id: 'face',
    binId: warehouse.bins.A.id,
    itemId: warehouse.items.BOLT.id,
    minQty: 2,
    maxQty: 10,
  });
  warehouse.addStock('BOLT', 'A', 4);
  return warehouse;
}

const describeMoves = ({context: {state, today}}) =>
  listPutAwayMoves(state, today).map(
    ({palletCode, sku, qty, toBinId}) =>
      `${palletCode ?? sku} ${qty} > ${state.get('bins', toBinId)?.code ?? 'any'}`,
  );

test('Put away fills the pick face, then bulk that holds the item, then the nearest empty bulk bins', () => {
  const warehouse = createMappedWarehouse();
  warehouse.addStock('BOLT', 'BULK-1', 1);
  warehouse.addStock('BOLT', 'RECEIVING', 30);
  assert.deepEqual(describeMoves(warehouse), [
    'BOLT 6 > A',
    'BOLT 24 > BULK-1',
  ]);

  for (const binCode of ['A', 'BULK-1']) {
    warehouse.postTransaction(
      warehouse.startTask(putAwayTask).scanCodes('BOLT', binCode).transaction,
    );
  }
  assert.deepEqual(warehouse.describeStock(), [
    'A loose 10',
    'BULK-1 loose 25',
  ]);

  ['P1', 'P2', 'P3', 'P4'].forEach(code =>
    warehouse.addPallet(code, 'RECEIVING', 'BOLT', 50),
  );
  assert.deepEqual(describeMoves(warehouse), [
    'P1 50 > BULK-1',
    'P2 50 > BULK-4',
    'P3 50 > BULK-7',
    'P4 50 > any',
  ]);
  assert.equal(
    warehouse.startTask(putAwayTask).tryScan('BOLT').code,
    'NOT_LOOSE_IN_RECEIVING',
  );
});

test('Put away lists awaited goods first, and keeps a pallet whole', () => {
  const warehouse = createMappedWarehouse();
  warehouse.addPallet('P1', 'RECEIVING', 'BOLT', 7);
  warehouse.addPallet('P2', 'RECEIVING', 'BOLT', 6);
  warehouse.addPallet('P3', 'RECEIVING', 'GLUE', 9, 'L1');
  for (const {id: itemId} of [warehouse.items.BOLT, warehouse.items.GLUE]) {
    warehouse.putRecord('reservations', {
      id: itemId,
      itemId,
      qty: 4,
      qtyNeeded: 4,
    });
  }
  assert.deepEqual(describeMoves(warehouse), [
    'P3 9 > BULK-1',
    'P1 7 > BULK-4',
    'P2 6 > A',
  ]);
});

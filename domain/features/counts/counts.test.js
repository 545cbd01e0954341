import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import {createTestWarehouse} from '../../../dev/testing/createTestWarehouse.js';
import {addDays} from '../../common/dates.js';
import {warehouseRecord} from '../warehouses/warehouses.js';
import {
  blindCountTask,
  buildBlindCount,
  listBlindRows,
  prepareRecount,
} from './blindCountTask.js';
import {listCountRoute, scheduleFirstCounts} from './dueBins.js';
import {classifyItems} from './itemClasses.js';

function createWarehouse() {
  const warehouse = createTestWarehouse({BOLT: {}, NUT: {}, PIN: {}});
  warehouse.putRecord('warehouses', {
    ...warehouseRecord.defaults,
    id: warehouse.context.warehouseId,
    timeZone: 'America/Chicago',
  });
  return {
    ...warehouse,
    addBin(code, schedule) {
      const {id} = warehouse.putRecord('bins', {
        ...warehouse.bins.A,
        id: crypto.randomUUID(),
        code,
        barcode: code,
      });
      warehouse.bins[code] = {id};
      warehouse.addStock('BOLT', code, 1);
      warehouse.putRecord('countSchedules', {...schedule, id});
      return id;
    },
    listDueCodes: today =>
      listCountRoute(warehouse.context.state, today).map(row => row.bin.code),
  };
}

test('an item that crosses a limit is in the higher class, and without movement all are C', () => {
  const listClasses = values =>
    classifyItems(values.map((movedValue, itemId) => ({itemId, movedValue})))
      .map(item => item.countClass)
      .join('');

  assert.equal(listClasses([50, 29, 10, 6, 4, 1, 0]), 'AAABCCC');
  assert.equal(listClasses([0, 0]), 'CC');
});

test('first counts are spread evenly over the interval', () => {
  const {addBin, listDueCodes} = createWarehouse();
  scheduleFirstCounts(
    range(90).map(() => ({countClass: 'A'})),
    '2027-01-01',
  ).forEach((schedule, index) => addBin(`D-${index + 1}`, schedule));

  assert.deepEqual(listDueCodes('2027-01-01'), ['D-1', 'D-2', 'D-3']);
  assert.deepEqual(
    range(30).map(offset => listDueCodes(addDays('2027-01-01', offset)).length),
    range(3, 91, 3),
  );
});

test('a counted bin is due one interval after the warehouse’s day of its count', () => {
  const {addBin, listDueCodes} = createWarehouse();
  // 23:00 on 1 January in Chicago.
  addBin('D-1', {countClass: 'A', countedAt: '2027-01-02T05:00:00.000Z'});

  assert.deepEqual(['2027-01-30', '2027-01-31'].map(listDueCodes), [
    [],
    ['D-1'],
  ]);
});

test('a short-picked bin comes first, and the route keeps its order while bins are counted', () => {
  const {addBin, bins, listDueCodes, putRecord, postTransaction} =
    createWarehouse();
  for (const code of ['E-2', 'D-9', 'E-20', 'D-1', 'D-20']) {
    addBin(code, {countClass: 'C', startDate: '2027-01-01', phase: 0});
  }
  putRecord('stockExceptions', {
    id: 'exception',
    kind: 'shortPick',
    binId: addBin('E-5'),
    movedAt: '2027-01-01T07:00:00.000Z',
  });
  const expectedCodes = ['E-5', 'D-1', 'D-9', 'D-20', 'E-20', 'E-2'];

  for (const [index, code] of expectedCodes.entries()) {
    assert.deepEqual(listDueCodes('2027-01-01'), expectedCodes.slice(index));
    postTransaction({type: 'count', lines: [], completedBinId: bins[code].id});
  }
});

test('a blind count hides the record, and repeats a difference until two results agree', () => {
  const {addStock, startTask} = createWarehouse();
  Object.entries({BOLT: 3, NUT: 1, PIN: 4}).forEach(([sku, qty]) =>
    addStock(sku, 'A', qty),
  );
  const session = startTask(blindCountTask).scanCodes('A');
  const describeRows = () =>
    listBlindRows(session.context).map(row => [row.item.sku, row.line?.qty]);
  assert.deepEqual(describeRows(), []);

  session.scanCodes('BOLT', 'NUT').changeDraft(prepareRecount);
  assert.deepEqual(describeRows(), [
    ['BOLT', undefined],
    ['PIN', undefined],
  ]);
  assert.equal(session.tryScan('NUT').code, 'ALREADY_COUNTED');
  assert.equal(session.tryScan('B').code, 'BIN_IN_PROGRESS');

  session.scanCodes('BOLT', 'BOLT').changeDraft(prepareRecount);
  assert.deepEqual(describeRows(), [['BOLT', undefined]]);

  const {context} = session.scanCodes('BOLT', 'BOLT');
  assert.equal(prepareRecount(context), null);
  assert.deepEqual(
    buildBlindCount(context).lines.map(line => [
      line.expectedQty,
      line.countedQty,
    ]),
    [
      [1, 1],
      [3, 2],
      [4, 0],
    ],
  );
});

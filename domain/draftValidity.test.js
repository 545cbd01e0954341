import assert from 'node:assert/strict';
import {test} from 'node:test';
import {attempt, range} from 'es-toolkit';
import fc from 'fast-check';
import {buildReplicaItem} from '../dev/testing/buildReplicaItem.js';
import {getBalanceId} from './common/codes.js';
import {sumDecimals} from './common/decimal.js';
import {DomainError} from './common/errors.js';
import RecordStore from './common/RecordStore.js';
import {listPickSteps, pickTask} from './features/fulfilment/pickTask.js';
import {packTask, unpickTask} from './features/fulfilment/stagingTasks.js';
import {countTask} from './features/inventory/countTask.js';
import {moveTask} from './features/inventory/moveTask.js';
import {receiveTask} from './features/purchasing/receiveTask.js';
import {checkInTask, checkOutTask} from './features/rentals/tasks.js';
import {
  customerReturnTask,
  quarantineTask,
  supplierReturnTask,
} from './features/returns/returnTasks.js';
import {SYSTEM_BIN_CODES} from './ledger/bins.js';
import {applyScan} from './scanning/applyScan.js';
import {createDraft} from './scanning/draft.js';
import {
  applyScanIncrementally,
  findDraftError,
} from './scanning/draftValidity.js';
import {evaluateDraft} from './scanning/scanTask.js';

const warehouseId = crypto.randomUUID();
const buildRecord = fields => ({
  id: crypto.randomUUID(),
  warehouseId,
  ...fields,
});
const buildBalance = fields => ({id: getBalanceId(fields), ...fields});

const storageBins = ['A-1', 'A-2'].map(code =>
  buildRecord({kind: 'storage', code}),
);
const systemBins = Object.entries(SYSTEM_BIN_CODES).map(([kind, code]) =>
  buildRecord({kind, code}),
);
const stagingBin = systemBins.find(bin => bin.kind === 'staging');
const quarantineBin = systemBins.find(bin => bin.kind === 'quarantine');
const items = ['none', 'lot', 'serial'].map(tracking =>
  buildReplicaItem(tracking, {tracking}),
);
const [plainItem, lotItem, serialItem] = items;
const stocks = [
  [plainItem, null, 2, 0],
  [plainItem, null, 2, 1],
  [lotItem, 'L1', 2, 0],
  [lotItem, 'L2', 2, 0],
  [serialItem, 'S1', 1, 0],
  [serialItem, 'S2', 1, 1],
].map(([item, lotOrSerial, qty, binIndex]) => ({
  itemId: item.id,
  lotOrSerial,
  qty,
  binId: storageBins[binIndex].id,
}));
const balances = stocks.flatMap(stock => [
  buildBalance(stock),
  buildBalance({...stock, binId: stagingBin.id}),
  buildBalance({...stock, binId: quarantineBin.id}),
]);

function buildOrder(number, fields) {
  const lines = items.map(item =>
    buildRecord({itemId: item.id, qtyOrdered: 3, qtyReceived: 0, qtyPicked: 0}),
  );
  return buildRecord({
    number,
    status: 'open',
    lines,
    pickedStock: [],
    cartons: [],
    receivedStock: [],
    ...fields,
  });
}

const purchaseOrder = buildOrder('PO-1');
const openOrder = buildOrder('SO-1');
const pickedOrder = buildOrder('SO-2', {
  status: 'packing',
  lines: items.map(({id: itemId}) => {
    const qty = sumDecimals(stocks.filter(stock => stock.itemId === itemId));
    return buildRecord({itemId, qtyOrdered: qty, qtyPicked: qty});
  }),
  pickedStock: stocks.map(({binId, ...stock}) => ({
    ...stock,
    fromBinId: binId,
  })),
});
const shippedSerial = {itemId: serialItem.id, lotOrSerial: 'S3', qty: 1};
const shippedOrder = buildOrder('SO-3', {
  status: 'shipped',
  pickedStock: [...pickedOrder.pickedStock, shippedSerial],
  returns: [],
});
const receivedLines = purchaseOrder.lines.map(line => ({
  ...line,
  qtyReceived: 4,
}));
const receivedOrder = buildOrder('PO-2', {
  status: 'received',
  lines: receivedLines,
  receivedStock: stocks.map(({binId, ...stock}) => ({
    ...stock,
    refLineId: receivedLines.find(line => line.itemId === stock.itemId).id,
  })),
});
const customerBin = systemBins.find(bin => bin.kind === 'atCustomer');
const rentalUnits = range(10).map(index =>
  buildRecord({
    itemId: serialItem.id,
    serial: `U${index}`,
    state: index % 2 ? 'rented' : 'available',
    returnBinId: storageBins[0].id,
  }),
);
const unitStocks = rentalUnits.map(({itemId, serial, state}) => ({
  itemId,
  lotOrSerial: serial,
  qty: 1,
  binId: state === 'rented' ? customerBin.id : storageBins[0].id,
}));
const replica = RecordStore.from({
  warehouses: [{id: warehouseId, timeZone: 'UTC'}],
  bins: [...storageBins, ...systemBins],
  items,
  balances: [...balances, ...unitStocks.map(buildBalance)],
  customers: [buildRecord({name: 'Customer'})],
  rentalUnits,
  purchaseOrders: [purchaseOrder, receivedOrder],
  salesOrders: [openOrder, pickedOrder, shippedOrder],
});

const stockScanArbitrary = fc
  .tuple(
    fc.constantFrom(...stocks, shippedSerial),
    fc.integer({min: 1, max: 2}),
  )
  .map(([{itemId, lotOrSerial}, qty]) => ({
    kind: 'item',
    item: replica.get('items', itemId),
    lotOrSerial,
    qty,
  }));
const unitScanArbitrary = fc
  .constantFrom(...unitStocks)
  .map(({lotOrSerial}) => ({kind: 'item', item: serialItem, lotOrSerial}));
const binScanArbitrary = fc
  .constantFrom(...storageBins, stagingBin)
  .map(bin => ({kind: 'bin', bin}));
const stepArbitrary = fc.oneof(
  {arbitrary: fc.record({resolution: stockScanArbitrary}), weight: 12},
  {arbitrary: fc.record({resolution: unitScanArbitrary}), weight: 6},
  {arbitrary: fc.record({resolution: binScanArbitrary}), weight: 6},
  {
    arbitrary: fc.record({removedBalance: fc.constantFrom(...balances)}),
    weight: 1,
  },
);

/** Nothing is memoized for a new overlay. */
const createUncachedContext = context => ({
  ...context,
  state: context.state.createOverlay(),
});

/** Applies a scan or a replica change, and checks that a scan is decided as on the whole draft. */
function applyStep(task, context, {resolution, removedBalance}) {
  if (removedBalance) {
    const state = context.state.createOverlay();
    state.delete('balances', removedBalance.id);
    return {...context, state};
  }
  const [error, result] = attempt(() =>
    applyScanIncrementally(task, context, resolution),
  );
  assert.ok(!error || error instanceof DomainError, error);
  if (!findDraftError(task, context)) {
    const wholeDraftTask = {
      ...task,
      hasIndependentLots: false,
    };
    assert.deepEqual(
      [error, result],
      attempt(() =>
        applyScan(wholeDraftTask, createUncachedContext(context), resolution),
      ),
    );
  }
  return {...context, draft: result?.draft ?? context.draft};
}

function assertAfterEachStep({task, order, role = 'operator'}, assertContext) {
  let maxLineCount = 0;
  fc.assert(
    fc.property(fc.array(stepArbitrary, {minLength: 26}), steps => {
      let context = {
        state: replica,
        draft: createDraft(crypto.randomUUID()),
        user: buildRecord({role, name: 'User'}),
        warehouseId,
        now: '2027-01-01T08:00:00.000Z',
        today: '2027-01-01',
        refId: order?.id,
      };
      for (const step of steps) {
        context = applyStep(task, context, step);
        assertContext(context);
        maxLineCount = Math.max(maxLineCount, context.draft.lines.length);
      }
    }),
    {seed: 1, numRuns: 50},
  );
  assert.ok(maxLineCount >= 4, `maxLineCount is only ${maxLineCount}`);
}

for (const [name, task, order, role] of [
  ['receipt', receiveTask, purchaseOrder],
  ['pick', pickTask, openOrder],
  ['pack', packTask, pickedOrder],
  ['unpick', unpickTask, pickedOrder],
  ['customer return', customerReturnTask, shippedOrder],
  ['supplier return', supplierReturnTask, receivedOrder],
  ['quarantine', quarantineTask],
  ['move', moveTask],
  ['count', countTask],
  ['check-out', checkOutTask, null, 'rental'],
  ['check-in', checkInTask, null, 'rental'],
]) {
  test(`${name}: incremental validation equals the evaluation of the whole draft`, () => {
    assertAfterEachStep({task, order, role}, context =>
      assert.deepEqual(
        findDraftError(task, context),
        evaluateDraft(task, createUncachedContext(context)).error,
      ),
    );
  });
}

test('the memoized pick plan equals a new plan', () => {
  assertAfterEachStep({task: pickTask, order: openOrder}, context => {
    for (const preferredBinIds of [
      undefined,
      {[plainItem.id]: storageBins[1].id},
    ]) {
      const planContext = {
        ...context,
        draft: {...context.draft, preferredBinIds},
      };
      assert.deepEqual(
        listPickSteps(planContext),
        listPickSteps(createUncachedContext(planContext)),
      );
    }
  });
});

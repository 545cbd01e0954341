import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  narrowToReplica,
  projectRecord,
} from '@aisleworks/domain/common/defineRecord.js';
import {DomainError} from '@aisleworks/domain/common/errors.js';
import {pickTask} from '@aisleworks/domain/features/fulfilment/pickTask.js';
import {
  addRemainingStagedStock,
  packTask,
  unpickTask,
} from '@aisleworks/domain/features/fulfilment/stagingTasks.js';
import {
  addStockTask,
  removeStockTask,
} from '@aisleworks/domain/features/inventory/adjustTasks.js';
import {countTask} from '@aisleworks/domain/features/inventory/countTask.js';
import {moveTask} from '@aisleworks/domain/features/inventory/moveTask.js';
import {componentReturnTask} from '@aisleworks/domain/features/production/componentReturnTask.js';
import {issueTask} from '@aisleworks/domain/features/production/issueTask.js';
import {outputTask} from '@aisleworks/domain/features/production/outputTask.js';
import {receiveTask} from '@aisleworks/domain/features/purchasing/receiveTask.js';
import {
  checkInTask,
  checkOutTask,
} from '@aisleworks/domain/features/rentals/tasks.js';
import {
  customerReturnTask,
  quarantineTask,
  supplierReturnTask,
} from '@aisleworks/domain/features/returns/returnTasks.js';
import {getAvailability} from '@aisleworks/domain/ledger/availability.js';
import {RECORD_TYPES} from '@aisleworks/domain/records.js';
import {
  evaluateStockTransaction,
  parseStockTransaction,
} from '@aisleworks/domain/transactions.js';
import {mapValues, omit, omitBy, range} from 'es-toolkit';
import fc from 'fast-check';
import {createProductionFixtures} from '../../dev/testing/productionFixtures.js';
import ScanSession from '../../dev/testing/ScanSession.js';
import {createTestBackend} from '../../dev/testing/testBackend.js';
import TestDevice from '../../dev/testing/TestDevice.js';

// Random scans build each task's draft on a device's replica. The device and the server then evaluate
// it on the same stock. Drafts are built in pairs, so that the first often invalidates the second.

const ROUND_COUNT = 3;

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
after(backend.close);

const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
const bins = [
  await fixtures.createBin(),
  await fixtures.createBin(),
  await fixtures.createBin(),
  await fixtures.getBin('QUARANTINE'),
];
const items = [];
for (const tracking of ['none', 'lot', 'serial', 'lot', 'serial']) {
  items.push(await fixtures.createItem({tracking, unitCost: 2.5}));
}
const [plainItem, lotItem, serialItem, product, rentalItem] = items;
const stockedItems = items.slice(0, 3);
const serials = range(12).map(index => `S${index}`);
const unitSerials = range(8).map(index => `U${index}`);
const buildSerialLines = (item, codes) =>
  codes.map((lotOrSerial, index) => ({
    itemId: item.id,
    lotOrSerial,
    toBinId: bins[index % 2].id,
    qty: 1,
  }));
await manager.postTransaction({
  type: 'adjust',
  reason: 'Opening stock',
  lines: [
    ...bins.flatMap((bin, index) => [
      {itemId: plainItem.id, toBinId: bin.id, qty: 8},
      {
        itemId: lotItem.id,
        toBinId: bin.id,
        qty: 6.5,
        lotOrSerial: `L${index % 2}`,
      },
    ]),
    ...buildSerialLines(serialItem, serials.slice(0, 8)),
    ...buildSerialLines(rentalItem, unitSerials),
  ],
});
await manager.post('/rental-units/batch', {
  units: unitSerials.map(serial => ({itemId: rentalItem.id, serial})),
});
await releaseBom(
  product,
  stockedItems.map(item => [item, 2]),
);
const device = await (
  await new TestDevice(serverUrl).restartApp()
).signIn(manager);

const codeArbitrary = fc.oneof(
  fc.constantFrom(...bins.map(bin => bin.code), 'RECEIVING'),
  fc.constantFrom(
    ...items.slice(0, 4).map(item => item.barcode),
    plainItem.barcode,
  ),
  fc.constantFrom('L0', 'L1', 'l1', 'P1', '(37)2(10)L0', '(17)490630'),
  fc.constantFrom(...serials, ...unitSerials),
);
const scanSeries = fc.sample(
  fc.array(codeArbitrary, {minLength: 24, maxLength: 40}),
  {seed: 15, numRuns: 400},
);

const ENTRY_FIELDS = [
  'category',
  'itemId',
  'lotOrSerial',
  'fromBinId',
  'toBinId',
  'qty',
];
const describeEntries = entries =>
  entries.map(entry => ENTRY_FIELDS.map(field => entry[field] ?? '').join());

/** Returns the fields that devices hold. The server sets `createdAt`, and lists a record's children in its own order. */
function describeRecord(collection, record) {
  const definition = RECORD_TYPES.find(
    type => type.collection === collection && type.replicaPermission,
  );
  return definition && record
    ? mapValues(
        omit(projectRecord(narrowToReplica(definition), record), ['createdAt']),
        value =>
          Array.isArray(value)
            ? value
                .map(child => JSON.stringify(child, Object.keys(child).sort()))
                .sort()
            : value,
      )
    : null;
}

const createContext = refId => {
  const now = new Date().toISOString();
  const {user} = manager;
  return {
    state: device.state,
    user,
    warehouseId: user.warehouseId,
    now,
    today: now.slice(0, 10),
    refId,
  };
};

const describeReservations = reservations =>
  reservations
    .filter(({qty}) => qty > 0)
    .map(({id, qty, qtyNeeded}) => [id, qty, qtyNeeded].join())
    .sort();

/** Returns the reservations that a device reads after `changes`. It shifts them then, while the server stores the shift. */
function predictReservations({state, today}, changes) {
  const overlay = state.createOverlay();
  overlay.applyChanges(changes);
  return items.flatMap(
    item => getAvailability(overlay, {itemId: item.id}, today).reservations,
  );
}

/** Evaluates `input` on both sides, and returns whether it posted. */
async function assertSameResult(input) {
  const context = createContext();
  const transaction = parseStockTransaction({
    id: crypto.randomUUID(),
    ...input,
    warehouseId: context.warehouseId,
    createdAt: context.now,
  });
  const message = JSON.stringify(transaction);
  const {error, entries, changes, needsApproval} = evaluateStockTransaction(
    context.state,
    transaction,
    context,
  );
  const {status, body} = await manager.tryTransaction(transaction);
  assert.deepEqual(
    [status, body.code],
    [error?.status ?? (needsApproval ? 202 : 201), error?.code],
    message,
  );
  if (error) {
    return false;
  }
  const expectedReservations = predictReservations(context, changes);
  await device.runSync();
  assert.deepEqual(
    describeReservations(device.state.list('reservations')),
    describeReservations(expectedReservations),
  );
  assert.deepEqual(
    describeEntries(
      (await manager.get(`/stock-txns/${transaction.id}`)).entries,
    ),
    describeEntries(entries),
    message,
  );
  for (const {collection, id, record} of changes) {
    const serverRecord = device.state.get(collection, id);
    // A replica drops a lot without stock.
    const isDroppedLot = collection === 'lots' && !serverRecord;
    if (!isDroppedLot && collection !== 'reservations') {
      assert.deepEqual(
        describeRecord(collection, serverRecord),
        describeRecord(collection, record),
      );
    }
  }
  return true;
}

test('device and server reach the same verdict and effects on what every scan task builds', async () => {
  const resultsByTaskName = {};

  async function runTasks(tasks, order) {
    for (const [name, task] of Object.entries(tasks)) {
      const sessions = range(2).map(
        () => new ScanSession(task, createContext(order?.id)),
      );
      sessions.forEach(session =>
        scanSeries.pop().forEach(code => {
          const error = session.tryScan(code);
          assert.ok(!error || error instanceof DomainError, error);
        }),
      );
      const transactions = sessions
        .filter(({context}) => context.draft.lines.length > 0)
        .map(session => session.transaction);
      resultsByTaskName[name] ??= [];
      for (const transaction of transactions) {
        resultsByTaskName[name].push(await assertSameResult(transaction));
      }
    }
  }

  for (let round = 0; round < ROUND_COUNT; round += 1) {
    const lines = stockedItems.map(item => ({itemId: item.id, qtyOrdered: 12}));
    const purchaseOrder = await fixtures.createPurchaseOrder(lines);
    const salesOrder = await fixtures.createSalesOrder(lines);
    // The work orders of earlier rounds would otherwise keep the stock reserved.
    await manager.post(`/sales-orders/${salesOrder.id}/prioritize`);
    const workOrder = await releaseWorkOrder(product, 5);
    await device.runSync();
    const stage = {refId: salesOrder.id, completesStage: true};

    await runTasks({receiveTask, supplierReturnTask}, purchaseOrder);
    await runTasks({pickTask, unpickTask}, salesOrder);
    await runTasks({pickTask}, salesOrder);
    await assertSameResult({
      ...stage,
      type: 'pick',
      shortReasons: lines.map(({itemId}) => ({itemId, reason: 'Damaged'})),
    });
    await runTasks({packTask}, salesOrder);
    const lastCarton = new ScanSession(
      packTask,
      createContext(salesOrder.id),
    ).changeDraft(context =>
      addRemainingStagedStock(packTask, context),
    ).transaction;
    await assertSameResult({
      type: 'pack',
      ...(lastCarton.lines.length > 0 && lastCarton),
      ...stage,
    });
    await assertSameResult({...stage, type: 'shipment', carrier: 'UPS'});
    await runTasks({customerReturnTask}, salesOrder);
    await runTasks({issueTask, componentReturnTask, outputTask}, workOrder);
    await runTasks({
      checkOutTask,
      checkInTask,
      quarantineTask,
      moveTask,
      addStockTask,
      removeStockTask,
      countTask,
    });
  }

  assert.deepEqual(
    Object.keys(omitBy(resultsByTaskName, results => results.includes(true))),
    [],
  );
  assert.ok(Object.values(resultsByTaskName).flat().includes(false));
});

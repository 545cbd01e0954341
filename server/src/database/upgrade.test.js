// Opens the database and the device storage of every released version with the current code.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {renderZpl} from '@aisleworks/domain/features/labels/renderZpl.js';
import {receiveTask} from '@aisleworks/domain/features/purchasing/receiveTask.js';
import {attemptAsync} from 'es-toolkit';
import {
  listFixtureVersions,
  loadDatabaseFixture,
  startFixtureDevice,
} from '../../../dev/releaseFixtures/fixtureFiles.js';
import {
  dropDatabase,
  getTemporaryDatabaseUrl,
} from '../../../dev/testing/database.js';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import {selectPrinterSettings} from '../../../src/redux/printing/printActions.js';
import {retryEntry} from '../../../src/redux/queue/queueActions.js';
import {up as migrateStockModel} from '../../migrations/110_stock_model.js';
import {connectDatabase} from './connection.js';

const RECORD_PATHS = [
  'api-keys',
  'bins',
  'bom-revisions',
  'customers',
  'items',
  'opportunities',
  'purchase-orders',
  'quotes',
  'rental-units',
  'sales-orders',
  'suppliers',
  'users',
  'warehouses',
  'webhooks',
  'work-orders',
];

const SCHEMA_SQL = `
  SELECT CONCAT_WS(' ', table_name, column_name, column_type, is_nullable, collation_name) AS definition
  FROM information_schema.columns WHERE table_schema = DATABASE() AND table_name NOT LIKE 'knex%'
  UNION ALL
  SELECT CONCAT_WS(' ', table_name, IF(non_unique, 'INDEX', 'UNIQUE'), GROUP_CONCAT(column_name ORDER BY seq_in_index))
  FROM information_schema.statistics WHERE table_schema = DATABASE() GROUP BY table_name, index_name, non_unique`;

async function describeSchema({db}) {
  const [rows] = await db.raw(SCHEMA_SQL);
  return rows.map(row => row.definition).sort();
}

async function openDatabaseFixture(context, version) {
  const databaseUrl = getTemporaryDatabaseUrl();
  await loadDatabaseFixture(version, databaseUrl);
  const backend = await createTestBackend({databaseUrl});
  context.after(() => backend.close().finally(() => dropDatabase(databaseUrl)));
  return backend;
}

for (const version of listFixtureVersions()) {
  test(`the database of ${version} migrates to the current schema, and its open work can be finished`, async context => {
    const backend = await openDatabaseFixture(context, version);
    const newBackend = await createTestBackend();
    context.after(newBackend.close);
    const {manager} = backend;

    // A difference means that a migration was edited after this version's fixture was made.
    assert.deepEqual(
      await describeSchema(backend),
      await describeSchema(newBackend),
    );
    for (const path of RECORD_PATHS) {
      const [record] = (await manager.get(`/${path}`)).data;
      assert.notDeepEqual(
        (await manager.get(`/${path}/${record.serial ?? record.id}/history`))
          .data,
        [],
      );
    }
    const listAmounts = async path =>
      (await manager.get(`${path}&sort=number`)).data.map(
        ({number, grandTotal}) => [number, grandTotal],
      );
    assert.deepEqual(
      await listAmounts('/invoices?kind=invoice'),
      await listAmounts('/sales-orders?status=shipped'),
    );
    const [apiKey] = (await manager.get('/api-keys')).data;
    assert.equal(apiKey.ownerId, manager.user.id);
    const [order] = (await manager.get('/sales-orders?status=packed')).data;
    const [stock] = order.pickedStock;
    const {itemId, serial} = await manager.get('/rental-units/A-UNIT');
    await manager.post('/lots/release', {...stock, reason: 'Passed'});
    await manager.postTransaction({
      type: 'shipment',
      refId: order.id,
      carrier: 'UPS',
    });
    await manager.postTransaction({
      type: 'rentalIn',
      itemId,
      lotOrSerial: serial,
      conditionNote: 'Good',
    });
    assert.deepEqual(await backend.fixtures.getBalances({id: stock.itemId}), {
      'A-1/A-LOT': 8,
    });
    assert.deepEqual(await backend.fixtures.getBalances({id: itemId}), {
      'A-1/A-UNIT': 1,
    });
  });

  test(`a device of ${version} keeps its queue, draft and print job, and posts each action once`, async context => {
    const backend = await openDatabaseFixture(context, version);
    const {manager, db} = backend;
    // The stored token would otherwise expire 30 days after the fixture was made.
    await db('auth_tokens').update({
      createdAt: new Date(),
      lastUsedAt: new Date(),
    });
    const device = await startFixtureDevice(backend, version);
    const reduxState = device.services.store.getState();
    const {entries, drafts} = reduxState.queue;
    const [discardedEntry, rejectedEntry, unapprovedEntry] = entries;
    const [[draftKey, draft]] = Object.entries(drafts);
    const printer = selectPrinterSettings(reduxState, {});
    assert.deepEqual(
      entries.map(entry => entry.syncState),
      ['discarded', 'rejected', 'awaitingApproval', 'synced', 'pending'],
    );
    assert.equal(printer.name, 'Dock');
    assert.match(
      `${renderZpl(reduxState.printJobs.jobs[0], printer)}`,
      /Part draft/,
    );

    await device.runSync();
    device.dispatch(retryEntry(rejectedEntry, {requestApproval: true}));
    await device.confirmTransaction(
      receiveTask.buildTransaction({
        state: device.state,
        draft,
        refId: draftKey.split('|').at(-1),
      }),
    );
    await device.runSync();
    for (const {transaction} of [rejectedEntry, unapprovedEntry]) {
      await manager.post(`/stock-txns/${transaction.id}/approve`);
    }
    await device.runSync();

    assert.deepEqual(device.services.store.getState().queue.entries, []);
    for (const [sku, expectedQty] of Object.entries({
      pending: 5,
      synced: 5,
      held: 5,
      rejected: 6,
      discarded: 1,
      draft: 5,
    })) {
      assert.equal(
        (await manager.get(`/items?sku=${sku}`)).data[0].onHand,
        expectedQty,
        sku,
      );
    }
    assert.equal(
      (await manager.get(`/stock-txns/${discardedEntry.transaction.id}`))
        .status,
      'discarded',
    );
  });
}

async function loadUnmigratedFixture(context) {
  const databaseUrl = getTemporaryDatabaseUrl();
  await loadDatabaseFixture('1.2.0', databaseUrl);
  const db = connectDatabase(databaseUrl);
  context.after(() => db.destroy().finally(() => dropDatabase(databaseUrl)));
  return db;
}

test('the stock model migration has the same result when it is interrupted after each statement', async context => {
  const [expectedDb, db] = [
    await loadUnmigratedFixture(context),
    await loadUnmigratedFixture(context),
  ];
  const completedStatements = new Set();
  let isInterrupted = false;
  // The statement after each new write fails.
  db.on('query', query => {
    if (isInterrupted) {
      isInterrupted = false;
      throw new Error('Injected interruption');
    }
    isInterrupted =
      !/^\s*(select|show)/i.test(query.sql) &&
      !completedStatements.has(query.sql);
    completedStatements.add(query.sql);
  });

  await migrateStockModel(expectedDb);
  let interruptionCount = 0;
  for (;;) {
    const [error] = await attemptAsync(() => migrateStockModel(db));
    if (!error) {
      break;
    }
    assert.match(error.message, /Injected interruption/);
    interruptionCount += 1;
  }
  db.removeAllListeners('query');

  assert.ok(interruptionCount > 20);
  assert.deepEqual(
    await describeSchema({db}),
    await describeSchema({db: expectedDb}),
  );
  for (const table of [
    'ledger_entries',
    'stock_txns',
    'stock_exceptions',
    'devices',
  ]) {
    assert.deepEqual(
      await db(table).orderBy('id'),
      await expectedDb(table).orderBy('id'),
      table,
    );
  }
});

test('stored entries get their category, and approvals become exceptions', async context => {
  const db = await loadUnmigratedFixture(context);
  const [importId, manualId] = await db('stock_txns')
    .where({type: 'adjust', status: 'posted'})
    .pluck('id');
  const reason = 'Imported opening stock';
  await db('stock_txns')
    .where({id: importId})
    .update({payload: JSON.stringify({reason})});
  await db('stock_txns')
    .where({id: manualId})
    .update({
      payload: JSON.stringify({createdAt: '2026-01-01T00:00:00Z', reason}),
    });
  const unapprovedIds = await db('stock_txns')
    .where({status: 'held'})
    .orderBy('id')
    .pluck('id');

  await migrateStockModel(db);

  const categoriesByType = {
    adjust: 'adjustment',
    receipt: 'purchase',
    shipment: 'sale',
    pick: 'move',
    transfer: 'move',
    issue: 'consumption',
    output: 'production',
    rentalOut: 'rental',
    return: 'customerReturn',
  };
  for (const {txnId, type, category} of await db('ledger_entries')) {
    assert.equal(
      category,
      txnId === importId ? 'opening' : categoriesByType[type],
      type,
    );
  }
  assert.notEqual(unapprovedIds.length, 0);
  assert.deepEqual(
    await db('stock_exceptions')
      .where({kind: 'approval', status: 'open'})
      .orderBy('txnId')
      .pluck('txnId'),
    unapprovedIds,
  );
});

import assert from 'node:assert/strict';
import {after, mock, test} from 'node:test';
import {countBy} from 'es-toolkit';
import mysql from 'mysql2';
import {createTestBackend} from '../../dev/testing/testBackend.js';
import {runInTransaction} from './database/transactions.js';
import {lookUpScans} from './modules/items/scanLookup.js';
import {postAllOrThrow} from './modules/ledger/posting/postStockTransactions.js';

const {db, manager, fixtures, warehouseId, close} = await createTestBackend();
after(close);
const item = await fixtures.createItem();
const [fromBin, toBin] = [
  await fixtures.createBin(),
  await fixtures.createBin(),
];
await fixtures.addStock(item, fromBin, 10);

/** Returns the first table of each statement that `work(trx)` causes, up to its commit. */
async function listStatementTables(work) {
  let spy;
  await runInTransaction(db, async trx => {
    spy = mock.method(trx.transactionState.pipeline, 'appendStatement');
    await work(trx);
  });
  const statements = spy.mock.calls.map(({arguments: [sql, values]}) =>
    mysql.format(sql, values),
  );
  return statements
    .slice(
      0,
      statements.findIndex(sql => sql.startsWith('COMMIT')),
    )
    .map(sql => /(?:from|into|update) `?(\w+)/i.exec(sql)[1]);
}

test('a plain move runs no statement of another feature, and reads counts only when it has a time', async () => {
  for (const [createdAt, historyTables] of [
    [undefined, []],
    [new Date().toISOString(), ['stock_counts']],
  ]) {
    const move = {
      id: crypto.randomUUID(),
      type: 'transfer',
      createdAt,
      itemId: item.id,
      fromBinId: fromBin.id,
      toBinId: toBin.id,
      qty: 1,
    };
    assert.deepEqual(
      await listStatementTables(trx =>
        postAllOrThrow(trx, manager.user, [move]),
      ),
      [
        'warehouses',
        'bins',
        'items',
        'stock_balances',
        'item_valuations',
        'bins',
        'stock_txns',
        ...historyTables,
        'stock_txns',
        'ledger_entries',
        'stock_balances',
        'change_feed',
      ],
    );
  }
});

test('a pick of reserved stock allocates nothing, and a shipment reads each setting once', async () => {
  const line = {itemId: item.id, qty: 2};
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 2},
  ]);
  const listStepTables = step =>
    listStatementTables(trx =>
      postAllOrThrow(trx, manager.user, [
        {
          id: crypto.randomUUID(),
          refType: 'salesOrder',
          refId: order.id,
          ...step,
        },
      ]),
    );
  const pickTables = await listStepTables({
    type: 'pick',
    completesStage: true,
    lines: [{...line, fromBinId: fromBin.id}],
  });
  await listStepTables({
    type: 'pack',
    completesStage: true,
    carton: {id: crypto.randomUUID(), weightKg: 1},
    lines: [line],
  });
  const shipmentTables = await listStepTables({
    type: 'shipment',
    carrier: 'UPS',
  });

  // The order's own reservation is read and deleted.
  assert.equal(countBy(pickTables, String).reservations, 2);
  const settingTables = ['companies', 'invoicing_pauses', 'closed_periods'];
  assert.deepEqual(
    shipmentTables.filter(table => settingTables.includes(table)).sort(),
    settingTables.sort(),
  );
});

test('a barcode lookup with costs runs five statements', async () => {
  const tables = await listStatementTables(trx =>
    lookUpScans(trx, [
      {barcode: item.barcode, user: manager.user, warehouseId},
    ]),
  );
  assert.equal(tables.length, 5);
});

import assert from 'node:assert/strict';
import {getBalanceId} from '@aisleworks/domain/common/codes.js';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {AWAITING_APPROVAL} from '@aisleworks/domain/ledger/records.js';
import {TRANSACTION_TYPES} from '@aisleworks/domain/transactions.js';
import {countBy, difference, keyBy, union} from 'es-toolkit';
import {verifyLedger} from '../../server/src/modules/ledger/queries/verifyLedger.js';
import {selectShortPositions} from '../../server/src/modules/planning/repository.js';
import {
  refreshShortItems,
  selectShortItems,
} from '../../server/src/modules/planning/shortItems.js';
import {loadWarehouseScope} from '../../server/src/modules/warehouses/scope.js';
import TestDevice from '../testing/TestDevice.js';
import {getKind} from './transactionGenerators.js';

const SIGNED_QTY_SQL = 'IF(toBinId IS NULL, -qty, qty)';

/** Each query returns the rows that violate one invariant, beyond those of `verifyLedger`. */
const INVARIANT_QUERIES = {
  noNegativeBalance: 'SELECT * FROM stock_balances WHERE qty < 0',
  shippedOrReversedOnce: `
    SELECT refId FROM stock_txns WHERE status = 'posted' AND type IN ('shipment', 'reversal')
    GROUP BY refId HAVING COUNT(*) > 1`,
  receivedEqualsLedger: `
    SELECT id FROM (
      SELECT id, -qtyReceived AS qty, 1 AS isOrderLine FROM purchase_order_lines
      UNION ALL SELECT refLineId, ${SIGNED_QTY_SQL}, 0 FROM ledger_entries
    ) AS terms GROUP BY id HAVING MAX(isOrderLine) AND SUM(qty) <> 0`,
  workOrdersEqualLedger: `
    SELECT id, itemId FROM (
      SELECT id, itemId, -qtyCompleted AS qty FROM work_orders
      UNION ALL SELECT orderId, itemId, qty FROM work_order_issues
      UNION ALL SELECT original.refId, itemId, ${SIGNED_QTY_SQL} FROM ledger_entries AS entry
      JOIN stock_txns AS original ON original.id = IF(entry.type = 'reversal', entry.refId, txnId)
      WHERE original.refType = 'workOrder'
    ) AS terms GROUP BY id, itemId HAVING SUM(qty) <> 0`,
  checkedOutUnitsAreAtCustomer: `
    SELECT serial FROM rental_units AS unit
    LEFT JOIN stock_balances AS balance ON balance.itemId = unit.itemId AND lotOrSerial = serial
    LEFT JOIN bins ON bins.id = binId
    WHERE kind IS NULL OR (kind = 'atCustomer') <> (state IN ('rented', 'loaned'))`,
};

async function sumQtyByColumn(db, table, column) {
  const rows = await db(table).select(column).sum({qty: 'qty'}).groupBy(column);
  return new Map(rows.map(row => [row[column], row.qty]));
}

/** Checks that each posted transaction came from its author and moved its quantity exactly once. */
async function verifyPostings(
  {backend: {db}, confirmedActions, unconfirmedActions},
  postedRows,
) {
  const movedQtyById = await sumQtyByColumn(db, 'ledger_entries', 'txnId');
  const pickedQtyByOrderId = await sumQtyByColumn(
    db,
    'sales_order_picked_stock',
    'orderId',
  );
  function getExpectedQty({type, refId, lines = []}) {
    switch (type) {
      case 'pack':
        return 0;
      case 'shipment':
        return pickedQtyByOrderId.get(refId);
      case 'reversal':
        return movedQtyById.get(refId) ?? 0;
      default:
        return sumDecimals(
          lines,
          line => line.qty ?? Math.abs(line.countedQty - line.expectedQty),
        );
    }
  }
  for (const {id, userId} of postedRows) {
    const action = confirmedActions.get(id) ?? unconfirmedActions.get(id);
    assert.ok(
      action,
      `Transaction ${id} was posted although the app refused it`,
    );
    assert.deepEqual(
      {id, userId, qty: movedQtyById.get(id) ?? 0},
      {id, userId: action.user.id, qty: getExpectedQty(action.transaction)},
    );
  }
}

/** Returns the number of confirmed actions per outcome, and throws when one has none. */
async function countOutcomes(
  {backend: {db}, confirmedActions},
  devices,
  storedRows,
) {
  const storedById = keyBy(storedRows, row => row.id);
  const discardsById = keyBy(
    (
      await db('stock_exceptions').where({kind: 'discard'}).pluck('details')
    ).map(text => JSON.parse(text)),
    row => row.id,
  );
  const entriesById = keyBy(
    devices.flatMap(device => device.entries),
    entry => entry.transaction.id,
  );
  return countBy([...confirmedActions.keys()], id => {
    const [status, discard, entry] = [
      storedById[id]?.status,
      discardsById[id],
      entriesById[id],
    ];
    if (status === 'posted') {
      assert.equal(entry, undefined);
      if (discard) {
        assert.match(
          `${discard.error}`,
          /already posted/,
          `Transaction ${id} was posted after its discard`,
        );
      }
      return 'posted';
    }
    if (status === AWAITING_APPROVAL) {
      assert.equal(discard, undefined);
      assert.equal(entry?.syncState, 'awaitingApproval');
      return 'awaitingApproval';
    }
    if (discard) {
      return 'discardedAndReported';
    }
    assert.ok(entry?.rejection?.error, `Transaction ${id} is lost`);
    return 'rejectedOnDevice';
  });
}

/** Compares what `device` shows with a newly downloaded replica and with the balance table. */
async function verifyReplica({backend: {db}}, device) {
  const {auth} = device.reduxState;
  const newDevice = await (
    await new TestDevice(device.serverUrl).restartApp()
  ).signIn(auth);
  const listCollections = ({services}) => [
    ...services.replica.getSnapshot().store.collections.keys(),
  ];
  for (const collection of union(
    listCollections(device),
    listCollections(newDevice),
  )) {
    for (const {id} of [
      ...device.state.list(collection),
      ...newDevice.state.list(collection),
    ]) {
      assert.deepEqual(
        {[collection]: device.state.get(collection, id)},
        {[collection]: newDevice.state.get(collection, id)},
      );
    }
  }
  const mapQuantities = balances =>
    new Map(balances.map(balance => [getBalanceId(balance), balance.qty]));
  assert.deepEqual(
    mapQuantities(device.state.list('balances')),
    mapQuantities(
      await db('stock_balances').where({warehouseId: auth.user.warehouseId}),
    ),
  );
}

/** Compares the incrementally refreshed shortfall index with a calculation over all items. */
async function verifyShortItems(db, warehouseId) {
  const scope = await loadWarehouseScope(db, {warehouseId});
  await refreshShortItems(db, scope);
  assert.deepEqual(
    new Set(await selectShortItems(db, scope).pluck('itemId')),
    new Set(await selectShortPositions(db, scope).pluck('itemId')),
  );
}

/** Asserts the end conditions of a simulation whose queues are drained, and returns its counts. */
export async function verifyOutcome(simulation, devices) {
  const {db, manager} = simulation.backend;
  const {entryCount, differences} = await verifyLedger(db);
  assert.deepEqual(differences, []);
  for (const [invariant, sql] of Object.entries(INVARIANT_QUERIES)) {
    const [rows] = await db.raw(sql);
    assert.deepEqual({[invariant]: rows}, {[invariant]: []});
  }
  for (const {id} of simulation.company.warehouses) {
    await verifyShortItems(db, id);
  }
  const storedRows = await db('stock_txns')
    .select('id', 'type', 'refType', 'status', 'userId')
    .whereNot({userId: manager.user.id});
  const postedRows = storedRows.filter(row => row.status === 'posted');
  assert.deepEqual(
    difference(
      TRANSACTION_TYPES,
      postedRows.map(row => row.type),
    ),
    [],
  );
  await verifyPostings(simulation, postedRows);
  const outcomeCounts = await countOutcomes(simulation, devices, storedRows);
  for (const device of devices) {
    await verifyReplica(simulation, device);
  }
  assert.deepEqual(simulation.violations, []);
  return {
    outcomeCounts,
    ledgerEntryCount: entryCount,
    postedCounts: countBy(postedRows, getKind),
  };
}

import {BIN_KINDS, PICKABLE_BIN_KINDS} from '@aisleworks/domain/ledger/bins.js';
import {difference} from 'es-toolkit';
import {BIN_STOCK_KEY_COLUMNS, LOT_KEY_COLUMNS} from './balances.js';

// The parts of other modules' queries that read ledger tables.

/** Selects the `itemId` and `lotOrSerial` of the warehouse's balances. */
export function selectStockedLots(db, warehouseId) {
  return db('stock_balances').select(LOT_KEY_COLUMNS).where({warehouseId});
}

/** Selects the warehouse's quantity of the outer query's `lots` row. */
export function selectLotQty(db, warehouseId) {
  return db('stock_balances AS balance')
    .select(db.raw('COALESCE(SUM(qty), 0)'))
    .whereRaw(
      'balance.itemId = lots.itemId AND balance.lotOrSerial = lots.lotOrSerial',
    )
    .where({warehouseId});
}

/** Selects the entries of `{itemId, lotOrSerial}`. */
export function selectLotEntries(db, {itemId, lotOrSerial}) {
  return db('ledger_entries').where({itemId, lotOrSerial});
}

function selectBalanceSum(db, binKinds) {
  return db
    .fromRaw('stock_balances AS balance FORCE INDEX (PRIMARY)')
    .sum({qty: 'balance.qty'})
    .whereNotIn(
      'binId',
      db('bins').select('id').whereIn('kind', difference(BIN_KINDS, binKinds)),
    );
}

/** Selects the usable stock without a lot or serial of the `itemId` and `warehouseId` of the outer query's `table`. */
export function selectUntrackedUsableQty(db, table) {
  return selectBalanceSum(db, PICKABLE_BIN_KINDS).whereRaw(
    `balance.itemId = ${table}.itemId AND balance.warehouseId = ${table}.warehouseId AND lotOrSerial = ''`,
  );
}

function selectUnrestrictedSum(db, {warehouseId, today}, binKinds) {
  return selectBalanceSum(db, binKinds)
    .where({warehouseId})
    .whereRaw(
      `(lotOrSerial = '' OR (
        NOT EXISTS (
          SELECT 1 FROM lots WHERE lots.itemId = balance.itemId AND lots.lotOrSerial = balance.lotOrSerial
            AND (holdReason IS NOT NULL OR expiryDate < ?))
        AND NOT EXISTS (
          SELECT 1 FROM rental_units AS unit WHERE unit.itemId = balance.itemId AND unit.serial = balance.lotOrSerial)))`,
      [today],
    );
}

/** Selects `itemId` and `qty`: the stock in bins of `binKinds` for which `getStockRestriction` is null. */
export function selectUnrestrictedQty(db, scope, {binKinds, itemIds}) {
  const balanceSum = selectUnrestrictedSum(db, scope, binKinds);
  if (!itemIds) {
    return balanceSum.select('itemId').groupBy('itemId');
  }
  const serialSum = db('serial_totals')
    .sum('qty')
    .where({warehouseId: scope.warehouseId})
    .where('usableThrough', '>=', scope.today)
    .whereIn('binKind', binKinds);
  return db('items')
    .select(
      {itemId: 'id'},
      db.raw(
        "COALESCE(IF(tracking = 'serial', ?, ?), 0) AS qty",
        [serialSum, balanceSum].map(sum => sum.whereRaw('itemId = items.id')),
      ),
    )
    .whereIn('id', itemIds);
}

/** Selects `itemId` and `qty`: the stock of `itemIds`, by default every item, that can be reserved and picked. */
export function selectUsableQty(db, scope, itemIds) {
  return selectUnrestrictedQty(db, scope, {
    binKinds: PICKABLE_BIN_KINDS,
    itemIds,
  });
}

/** Selects `itemId` and `qty`: the stock of `itemIds` in the warehouse's system bin of `kind`. */
export function selectBinKindQty(db, {warehouseId, kind}, itemIds) {
  return db
    .fromRaw('stock_balances FORCE INDEX (binId)')
    .select('itemId')
    .sum({qty: 'qty'})
    .where('binId', db('bins').select('id').where({warehouseId, kind}))
    .whereIn('itemId', itemIds)
    .groupBy('itemId');
}

/** Selects the warehouse's stock per lot and bin, as `balance`, with the columns of the stock import. */
export function selectValuedBalances(db, warehouseId) {
  return db('stock_balances as balance')
    .select(
      db.raw(`STRAIGHT_JOIN sku, bins.code AS bin, SUM(balance.qty) AS qty, lotOrSerial, expiryDate,
        ROUND(stockValue / valuation.qty, 4) AS unitCost`),
    )
    .joinRaw('LEFT JOIN lots USING (itemId, lotOrSerial)')
    .join('items', 'items.id', 'balance.itemId')
    .join('bins', 'bins.id', 'binId')
    .join('item_valuations as valuation', 'valuation.id', 'balance.itemId')
    .where('balance.warehouseId', warehouseId)
    .groupBy(BIN_STOCK_KEY_COLUMNS.map(column => `balance.${column}`));
}

/** Selects the `itemId` of those of `itemIds`, by default all items, that the warehouse has ever had in stock. */
export function selectEverStockedItems(db, warehouseId, itemIds) {
  return db('ledger_entries')
    .distinct('itemId')
    .where({warehouseId})
    .modify(query => itemIds && query.whereIn('itemId', itemIds));
}

/** Makes `query` select the transaction that the outer query's `idColumn` names, if it has one of `types`. */
export function selectTransactionOfTypes(query, idColumn, types) {
  query
    .from('stock_txns')
    .whereRaw('stock_txns.id = ??', [idColumn])
    .whereIn('type', types);
}

import {
  getBalanceId,
  getLotId,
  parseBalanceId,
} from '@aisleworks/domain/codes.js';
import {dateField, idField} from '@aisleworks/domain/fields.js';
import {partition} from 'es-toolkit';
import {z} from 'zod';
import {
  deleteRowsByKey,
  insertRows,
  queryInChunks,
} from '../../database/bulk.js';
import {applySearch, fetchPage, listSearchWords} from '../../records/paging.js';

export const LOT_KEY_COLUMNS = ['itemId', 'lotOrSerial'];
export const BALANCE_KEY_COLUMNS = [...LOT_KEY_COLUMNS, 'binId'];

export const balanceSchema = z.object({
  itemId: idField,
  binId: idField,
  binCode: z.string(),
  lotOrSerial: z.string().nullable(),
  expiryDate: dateField.nullable(),
  qty: z.number(),
});

export function getLotKey({itemId, lotOrSerial}) {
  return [itemId, lotOrSerial ?? ''];
}

export function getBalanceKey(balance) {
  return [...getLotKey(balance), balance.binId];
}

/** Returns the balances selected by `modifyQuery`, as the records that business rules read. */
export async function findBalances(db, modifyQuery) {
  const rows = await db('stock_balances')
    .select([...BALANCE_KEY_COLUMNS, 'qty'])
    .modify(modifyQuery);
  return rows.map(row => ({
    id: getBalanceId(row),
    ...row,
    lotOrSerial: row.lotOrSerial || null,
  }));
}

export async function findLots(db, modifyQuery) {
  const rows = await db('lots')
    .select([...LOT_KEY_COLUMNS, 'expiryDate', 'holdReason'])
    .modify(modifyQuery);
  return rows.map(row => ({id: getLotId(row), ...row}));
}

export function findValuations(db, itemIds) {
  return queryInChunks(itemIds, ids =>
    db('item_valuations').whereIn('id', ids),
  );
}

function selectDescribedBalances(db, warehouseIds) {
  return db('stock_balances as balance')
    .select(
      db.raw(
        `itemId, binId, bins.code AS binCode, NULLIF(lotOrSerial, '') AS lotOrSerial, expiryDate, qty`,
      ),
    )
    .joinRaw(
      'LEFT JOIN lots USING (itemId, lotOrSerial) JOIN bins ON bins.id = binId',
    )
    .whereIn('balance.warehouseId', warehouseIds);
}

export function findItemBalances(db, warehouseIds, itemIds) {
  return queryInChunks(itemIds, ids =>
    selectDescribedBalances(db, warehouseIds)
      .select('balance.warehouseId')
      .whereIn('itemId', ids)
      .orderBy(['bins.sortKey', 'balance.lotOrSerial']),
  );
}

export async function listBalances(
  db,
  {warehouseId, itemId, binId, ...pageQuery},
) {
  const query = selectDescribedBalances(db, [warehouseId]).where({
    ...(itemId && {itemId}),
    ...(binId && {binId}),
  });
  // Bins are matched first, because a lookup per balance takes five times as long as the scan.
  for (const word of listSearchWords(pageQuery.search)) {
    const binIds = await db('bins')
      .where({warehouseId})
      .modify(applySearch, ['code'], word)
      .pluck('id');
    query.where(match =>
      match
        .modify(applySearch, ['balance.lotOrSerial'], word)
        .orWhereIn('binId', binIds),
    );
  }
  return fetchPage(
    query,
    {columns: BALANCE_KEY_COLUMNS.map(column => `balance.${column}`)},
    pageQuery,
  );
}

/** Writes `[{id, record}]`; a null record deletes the row. Only the posting function calls it. */
export async function writeBalances(trx, state, changes) {
  const [updates, deletions] = partition(changes, change => change.record);
  const rows = updates.map(({record: {itemId, lotOrSerial, binId, qty}}) => ({
    itemId,
    lotOrSerial: lotOrSerial ?? '',
    binId,
    warehouseId: state.get('bins', binId).warehouseId,
    qty,
  }));
  await insertRows(trx, 'stock_balances', rows, ['qty']);
  const deletedKeys = deletions.map(({id}) =>
    getBalanceKey(parseBalanceId(id)),
  );
  await deleteRowsByKey(
    trx,
    'stock_balances',
    BALANCE_KEY_COLUMNS,
    deletedKeys,
  );
}

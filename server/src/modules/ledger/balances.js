import {
  getBalanceId,
  getLotId,
  parseBalanceId,
} from '@aisleworks/domain/codes.js';
import {dateField, idField} from '@aisleworks/domain/fields.js';
import {partition, sortBy} from 'es-toolkit';
import {z} from 'zod';
import {
  deleteRowsByKey,
  insertRows,
  queryInChunks,
  selectByKeys,
} from '../../database/bulk.js';
import {runSql} from '../../database/runSql.js';
import {fetchPage} from '../../records/paging.js';
import {applySearch, listSearchWords} from '../../records/search.js';

export const LOT_KEY_COLUMNS = ['itemId', 'lotOrSerial'];
export const BALANCE_KEY_COLUMNS = [...LOT_KEY_COLUMNS, 'binId'];

const DESCRIBED_COLUMNS_SQL = `itemId, binId, bins.code AS binCode, NULLIF(lotOrSerial, '') AS lotOrSerial, expiryDate, qty`;
const DESCRIBED_TABLES_SQL =
  'stock_balances AS balance LEFT JOIN lots USING (itemId, lotOrSerial) JOIN bins ON bins.id = binId';

/** With more matching lots, a search scans the balances in order until its page is full. */
const MAX_INDEXED_LOT_COUNT = 1000;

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

function readBalance({itemId, lotOrSerial, binId, qty}) {
  const id = getBalanceId({itemId, lotOrSerial, binId});
  return {id, itemId, lotOrSerial: lotOrSerial || null, binId, qty};
}

/** Returns the balances, in all warehouses, of each `getLotKey` result in `lotKeys`. */
export async function findLotBalances(db, lotKeys) {
  const rows = await selectByKeys(
    db,
    `SELECT ${BALANCE_KEY_COLUMNS}, qty FROM stock_balances WHERE (${LOT_KEY_COLUMNS}) IN (?)`,
    lotKeys,
  );
  return rows.map(readBalance);
}

/** Returns the balances selected by `modifyQuery`, as the records that business rules read. */
export async function findBalances(db, modifyQuery) {
  const rows = await db('stock_balances')
    .select([...BALANCE_KEY_COLUMNS, 'qty'])
    .modify(modifyQuery);
  return rows.map(readBalance);
}

export async function findLots(db, modifyQuery) {
  const rows = await db('lots')
    .select([...LOT_KEY_COLUMNS, 'expiryDate', 'holdReason'])
    .modify(modifyQuery);
  return rows.map(row => ({id: getLotId(row), ...row}));
}

export function findValuations(db, itemIds) {
  return selectByKeys(
    db,
    'SELECT * FROM item_valuations WHERE id IN (?)',
    itemIds,
  );
}

export async function findItemBalances(db, warehouseIds, itemIds) {
  const rows = await queryInChunks(itemIds, ids =>
    runSql(
      db,
      `SELECT ${DESCRIBED_COLUMNS_SQL}, balance.warehouseId, sortKey FROM ${DESCRIBED_TABLES_SQL}
       WHERE balance.warehouseId IN (?) AND itemId IN (?)`,
      [warehouseIds, ids],
    ),
  );
  // ORDER BY would need a temporary table.
  return sortBy(rows, ['sortKey', 'lotOrSerial']);
}

/** Searches the `lotOrSerial` column of `table`, ignoring the letter case that its collation keeps. */
export function applyLotSearch(query, table, search) {
  applySearch(
    query,
    [`${table}.lotOrSerial COLLATE utf8mb4_unicode_ci`],
    search,
  );
}

export async function listBalances(
  db,
  {warehouseId, itemId, binId, ...pageQuery},
) {
  const query = db
    .select(db.raw(DESCRIBED_COLUMNS_SQL))
    .fromRaw(DESCRIBED_TABLES_SQL)
    .where({
      'balance.warehouseId': warehouseId,
      ...(itemId && {itemId}),
      ...(binId && {binId}),
    });
  // Bins and lots are matched first, so that the balances of a few matches are found by index.
  for (const word of listSearchWords(pageQuery.search)) {
    const binIds = await db('bins')
      .where({warehouseId})
      .modify(applySearch, ['code'], word)
      .pluck('id');
    const itemIds = await db('lots')
      .modify(applyLotSearch, 'lots', word)
      .limit(MAX_INDEXED_LOT_COUNT + 1)
      .pluck('itemId');
    query.where(match =>
      match
        .where(
          fewItems =>
            itemIds.length <= MAX_INDEXED_LOT_COUNT &&
            fewItems.whereIn('itemId', itemIds),
        )
        .modify(applyLotSearch, 'balance', word)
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

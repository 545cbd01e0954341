import {
  foldCase,
  getBalanceId,
  getLotId,
} from '@aisleworks/domain/common/codes.js';
import {dateField, idField} from '@aisleworks/domain/common/fields.js';
import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {balanceRecord, lotRecord} from '@aisleworks/domain/ledger/records.js';
import {matchLotSpellings} from '@aisleworks/domain/ledger/tracking.js';
import {differenceBy, uniqBy} from 'es-toolkit';
import {z} from 'zod';
import {queryInChunks, selectByKeys} from '../../../database/bulk.js';
import {describeColumns, readRow} from '../../../records/rows.js';

export const LOT_KEY_COLUMNS = ['itemId', 'lotOrSerial'];
export const BIN_STOCK_KEY_COLUMNS = [...LOT_KEY_COLUMNS, 'binId'];
export const BALANCE_KEY_COLUMNS = [...BIN_STOCK_KEY_COLUMNS, 'palletCode'];
export const BALANCE_TABLE = describeColumns(balanceRecord);

export const DESCRIBED_COLUMNS_SQL = `itemId, binId, bins.code AS binCode, NULLIF(lotOrSerial, '') AS lotOrSerial, expiryDate, qty`;
const DESCRIBED_TABLES_SQL =
  'stock_balances AS balance LEFT JOIN lots USING (itemId, lotOrSerial) JOIN bins ON bins.id = binId';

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
  return [...getLotKey(balance), balance.binId, balance.palletCode ?? ''];
}

function readBalance(row) {
  return {id: getBalanceId(row), ...readRow(row, BALANCE_TABLE.columnTypes)};
}

/** Returns the balances, in all warehouses, of each `getLotKey` result in `lotKeys`. */
export async function findLotBalances(db, lotKeys) {
  const rows = await selectByKeys(
    db,
    `SELECT ${BALANCE_TABLE.columns} FROM stock_balances WHERE (${LOT_KEY_COLUMNS}) IN (?)`,
    lotKeys,
  );
  return rows.map(readBalance);
}

/** Returns the balances selected by `modifyQuery`, as the records that business rules read. */
export async function findBalances(db, modifyQuery) {
  const rows = await db('stock_balances')
    .select(BALANCE_TABLE.columns)
    .modify(modifyQuery);
  return rows.map(readBalance);
}

export async function findLots(db, modifyQuery) {
  const rows = await db('lots')
    .select(describeColumns(lotRecord).columns)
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

/** Returns the balances with the key columns of `keys`, each with its item's names and its lot's hold. */
export function findDescribedBalances(db, keys) {
  // Without the hints, MariaDB can start at the item or the bin and read all of its balances.
  return selectByKeys(
    db,
    `SELECT STRAIGHT_JOIN ${DESCRIBED_COLUMNS_SQL}, NULLIF(palletCode, '') AS palletCode, holdReason,
       sku, items.name AS itemName, uom, category
     FROM stock_balances AS balance FORCE INDEX (PRIMARY) LEFT JOIN lots USING (itemId, lotOrSerial)
     JOIN bins ON bins.id = binId JOIN items ON items.id = itemId
     WHERE (${BALANCE_KEY_COLUMNS}) IN (?)`,
    keys.map(getBalanceKey),
  );
}

/** Returns the balances on a pallet, each with its warehouse, its item's names and its lot's hold. */
export function findPalletContents(db, palletCode) {
  return db
    .select(
      db.raw(
        `${DESCRIBED_COLUMNS_SQL}, balance.warehouseId, holdReason, sku, items.name AS itemName, uom`,
      ),
    )
    .fromRaw(DESCRIBED_TABLES_SQL)
    .join('items', 'items.id', 'itemId')
    .where({palletCode})
    .orderBy(['sku', 'lotOrSerial']);
}

/** Selects the `palletCode` and `binId` of the pallets that hold stock. */
export function selectPallets(db) {
  return db('stock_balances')
    .distinct('palletCode', 'binId')
    .where('palletCode', '>', '');
}

/** Returns a Map from each of `binIds` that holds stock to its number of different items. */
export async function countBinItems(db, binIds) {
  const rows = await db('stock_balances')
    .select('binId')
    .countDistinct({itemCount: 'itemId'})
    .whereIn('binId', binIds)
    .groupBy('binId');
  return new Map(rows.map(row => [row.binId, row.itemCount]));
}

export async function hasBinStock(db, binId) {
  return Boolean(await db('stock_balances').where({binId}).first('qty'));
}

/** Returns the lots of `lines` and, for a code that has none, those that differ from it only in letter case. */
export async function findLotsInAnyCase(db, lines) {
  const findByColumn = (column, keys) =>
    queryInChunks(keys, part =>
      findLots(db, query => query.whereIn(['itemId', column], part)),
    );
  const trackedLines = uniqBy(
    lines.filter(line => line.lotOrSerial),
    getLotId,
  );
  const lots = await findByColumn('lotOrSerial', trackedLines.map(getLotKey));
  const foldedKeys = differenceBy(trackedLines, lots, getLotId).map(line => [
    line.itemId,
    foldCase(line.lotOrSerial),
  ]);
  return [...lots, ...(await findByColumn('foldedCode', foldedKeys))];
}

/** `matchLotSpellings` against the stored lots. */
export async function matchStoredLotSpellings(db, lines) {
  return matchLotSpellings(
    RecordStore.from({lots: await findLotsInAnyCase(db, lines)}),
    lines,
  );
}

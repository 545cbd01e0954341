// `serial_totals` counts an item's serials by warehouse, kind of bin and last usable date, so that its usable
// quantity needs no read of each serial.
import {getLotId} from '@aisleworks/domain/common/codes.js';
import {MAX_DATE} from '@aisleworks/domain/common/dates.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {mergeLines} from '@aisleworks/domain/ledger/lines.js';
import {isSerialItem} from '@aisleworks/domain/ledger/tracking.js';
import {uniqBy} from 'es-toolkit';
import {
  incrementRows,
  queryInChunks,
  selectByKeys,
} from '../../../database/bulk.js';
import {runSql} from '../../../database/runSql.js';

export const SERIAL_TOTAL_KEY_COLUMNS = [
  'itemId',
  'warehouseId',
  'usableThrough',
  'binKind',
];

/** The `usableThrough` of a held serial or a fleet unit. */
const MIN_SQL_DATE = '1000-01-01';

/** Selects the key columns and `qty` of each serial in a warehouse. It ends with a WHERE clause. */
export const STOCKED_SERIALS_SQL = `
  SELECT balance.itemId, balance.warehouseId,
    IF(holdReason IS NULL AND unit.id IS NULL, COALESCE(expiryDate, DATE '${MAX_DATE}'), DATE '${MIN_SQL_DATE}') AS usableThrough,
    bins.kind AS binKind, balance.qty
  FROM stock_balances AS balance FORCE INDEX (PRIMARY)
  STRAIGHT_JOIN items FORCE INDEX (PRIMARY) ON items.id = balance.itemId
  STRAIGHT_JOIN bins FORCE INDEX (PRIMARY) ON bins.id = balance.binId
  LEFT JOIN lots FORCE INDEX (PRIMARY) ON lots.itemId = balance.itemId AND lots.lotOrSerial = balance.lotOrSerial
  LEFT JOIN rental_units AS unit FORCE INDEX (itemSerial) ON unit.itemId = balance.itemId AND unit.serial = balance.lotOrSerial
  WHERE tracking = 'serial' AND balance.warehouseId IS NOT NULL`;

const getTotalKey = row => SERIAL_TOTAL_KEY_COLUMNS.map(column => row[column]);
const getTotalId = row => getTotalKey(row).join();

function sumSerials(trx, stocks) {
  return queryInChunks(stocks, part => {
    const groups = [...indexRecords(part, stock => stock.itemId)];
    const conditions = groups.map(
      () => 'balance.itemId = ? AND balance.lotOrSerial IN (?)',
    );
    return runSql(
      trx,
      `SELECT ${SERIAL_TOTAL_KEY_COLUMNS}, SUM(qty) AS qty
       FROM (${STOCKED_SERIALS_SQL} AND (${conditions.join(' OR ')})) AS serials
       GROUP BY ${SERIAL_TOTAL_KEY_COLUMNS}`,
      groups.flatMap(([itemId, itemStocks]) => [
        itemId,
        itemStocks.map(stock => stock.lotOrSerial),
      ]),
    );
  });
}

/**
 * Returns the result of `write()`, and updates the totals for what it changes of `stocks` (`[{itemId, lotOrSerial}]`),
 * whose items are locked. Every write of a serial's balance, hold, expiry date or fleet membership needs it. Calls must not nest.
 */
export async function writeWithSerialTotals(trx, stocks, write) {
  const distinctStocks = uniqBy(stocks, getLotId);
  const previousTotals = await sumSerials(trx, distinctStocks);
  const result = await write();
  const changes = mergeLines(
    [
      ...previousTotals.map(total => ({...total, qty: -total.qty})),
      ...(await sumSerials(trx, distinctStocks)),
    ],
    getTotalId,
  );
  await incrementRows(
    trx,
    'serial_totals',
    {keyColumns: SERIAL_TOTAL_KEY_COLUMNS, sumColumns: ['qty']},
    changes.map(change => [...getTotalKey(change), change.qty]),
  );
  return result;
}

/** Returns those of the `entries` and changed `lots` of a posting that can change the totals. */
export function listRegroupedSerials(state, entries, lots) {
  const getBinKind = binId => state.get('bins', binId)?.kind;
  return entries
    .filter(
      entry =>
        entry.fromWarehouseId !== entry.toWarehouseId ||
        getBinKind(entry.fromBinId) !== getBinKind(entry.toBinId),
    )
    .concat(lots)
    .filter(
      ({itemId, lotOrSerial}) => lotOrSerial && isSerialItem(state, itemId),
    );
}

/** Returns the `serialTotals` records that `getAvailability` reads. */
export async function findSerialTotals(db, itemIds) {
  const rows = await selectByKeys(
    db,
    'SELECT * FROM serial_totals WHERE itemId IN (?) AND qty > 0',
    itemIds,
  );
  return rows.map(row => ({id: getTotalId(row), ...row}));
}

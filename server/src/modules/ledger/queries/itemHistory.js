import {getBalanceId, getLotId} from '@aisleworks/domain/common/codes.js';
import {subtractDecimals} from '@aisleworks/domain/common/decimal.js';
import {createUserNameLookup} from '@aisleworks/domain/common/users.js';
import {uniqBy} from 'es-toolkit';
import {z} from 'zod';
import {queryInChunks} from '../../../database/bulk.js';
import {runInSnapshot} from '../../../database/transactions.js';
import {findOrderNumbers} from '../../../records/orderNumbers.js';
import {decodeCursor, encodeCursor} from '../../../records/paging.js';
import {readRow, selectColumns} from '../../../records/rows.js';
import {getLotKey, LOT_KEY_COLUMNS} from './balances.js';
import {ENTRY_TABLE} from './transactions.js';

export const HISTORY_VIEW = {
  ...ENTRY_TABLE,
  columns: ['id', ...ENTRY_TABLE.columns],
  lookups: {
    fromBinCode: ['fromBinId', 'bins', 'code'],
    toBinCode: ['toBinId', 'bins', 'code'],
    userName: createUserNameLookup('userId'),
  },
};

const positionSchema = z.object({beforeId: z.int(), balance: z.number()});

/** Returns a Map from each transaction's id to its descriptive fields. */
async function loadDescriptions(db, entries) {
  const rows = await db('stock_txns')
    .select(
      'id',
      'reversedById',
      {startTime: 'occurredAt'},
      db.raw("JSON_UNQUOTE(JSON_EXTRACT(payload, '$.reason')) AS reason"),
    )
    .whereIn(
      'id',
      entries.map(entry => entry.txnId),
    );
  return new Map(rows.map(({id, ...description}) => [id, description]));
}

/** The later entry of a pallet move that arrived out of order is nobody's work (outOfOrderMove.js). */
function describeEntry({type, occurredAt}, {startTime, ...description}) {
  return type === 'palletMove' && occurredAt > startTime.toISOString()
    ? {
        ...description,
        userName: 'Aisleworks',
        reason: 'Correction: the later move was recorded from the old bin',
      }
    : description;
}

/** Returns the entries of HISTORY_VIEW `rows`, with their transaction's description, `refNumber` and `qtyChange`. */
export async function describeEntries(db, rows) {
  const entries = rows.map(row => readRow(row, ENTRY_TABLE.columnTypes));
  const descriptionsById = await loadDescriptions(db, entries);
  const numbersById = await findOrderNumbers(db, entries);
  return entries.map(entry => ({
    ...entry,
    ...describeEntry(entry, descriptionsById.get(entry.txnId)),
    refNumber: numbersById.get(entry.refId) ?? null,
    qtyChange: subtractDecimals(
      entry.toWarehouseId ? entry.qty : 0,
      entry.fromWarehouseId ? entry.qty : 0,
    ),
  }));
}

/** Lists an item's entries, newest first, each with the warehouse's `balanceAfter` it. */
export function listItemHistory(
  db,
  {warehouseId, itemId, lotOrSerial, limit, cursor},
) {
  const conditions = {warehouseId, itemId, ...(lotOrSerial && {lotOrSerial})};
  return runInSnapshot(db, async trx => {
    const start = cursor
      ? decodeCursor(cursor, positionSchema)
      : await trx(lotOrSerial ? 'stock_balances' : 'stock_totals')
          .where(conditions)
          .sum({balance: 'qty'})
          .first();
    // For an item with many entries, the optimizer would scan all later entries by id.
    const rows = await selectColumns(trx, HISTORY_VIEW)
      .fromRaw('ledger_entries FORCE INDEX (??)', [
        lotOrSerial ? 'ledger_entries_lot' : 'ledger_entries_item',
      ])
      .where(conditions)
      .modify(query => cursor && query.where('id', '<', start.beforeId))
      .orderBy('id', 'desc')
      .limit(limit + 1);
    const entries = await describeEntries(trx, rows.slice(0, limit));
    let balance = start.balance ?? 0;
    const data = entries.map(entry => {
      const balanceAfter = balance;
      balance = subtractDecimals(balance, entry.qtyChange);
      return {...entry, balanceAfter};
    });
    return {
      data,
      nextCursor:
        rows.length > limit
          ? encodeCursor({beforeId: data.at(-1).id, balance})
          : null,
    };
  });
}

export async function findItemIdsWithHistory(db, items) {
  return new Set(
    await queryInChunks(
      items.map(item => item.id),
      ids =>
        db('ledger_entries').distinct().whereIn('itemId', ids).pluck('itemId'),
    ),
  );
}

/** Returns the ids of the balances of the lots of `stocks` that have an entry other than opening stock. */
export async function findMovedBalanceIds(db, stocks) {
  const entries = await queryInChunks(
    uniqBy(stocks, getLotId).map(getLotKey),
    keys =>
      db('ledger_entries')
        .distinct(...LOT_KEY_COLUMNS, 'fromBinId', 'toBinId')
        .whereIn(LOT_KEY_COLUMNS, keys)
        .whereNot({category: 'opening'}),
  );
  return new Set(
    entries.flatMap(entry =>
      [entry.fromBinId, entry.toBinId].map(binId =>
        getBalanceId({...entry, binId}),
      ),
    ),
  );
}

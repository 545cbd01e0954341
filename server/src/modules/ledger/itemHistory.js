import {subtractDecimals} from '@aisleworks/domain/decimal.js';
import {extendRecord} from '@aisleworks/domain/extendRecord.js';
import {ORDER_COLLECTIONS} from '@aisleworks/domain/stock/schemas.js';
import {snakeCase} from 'es-toolkit';
import {z} from 'zod';
import {runInSnapshot} from '../../database/connection.js';
import {decodeCursor, encodeCursor} from '../../records/paging.js';
import {
  createUserNameLookup,
  readRow,
  selectColumns,
} from '../../records/rows.js';
import {ENTRY_TABLE} from './transactions.js';

const HISTORY_VIEW = {
  ...ENTRY_TABLE,
  columns: ['id', ...ENTRY_TABLE.columns],
  lookups: {
    fromBinCode: ['fromBinId', 'bins', 'code'],
    toBinCode: ['toBinId', 'bins', 'code'],
    userName: createUserNameLookup('userId'),
  },
};

const positionSchema = z.object({beforeId: z.int(), balance: z.number()});

/** Returns a Map from each referenced order's or transaction's id to its descriptive fields. */
async function loadDescriptions(db, entries) {
  const rows = await db('stock_txns')
    .select(
      'id',
      'reversedById',
      db.raw("JSON_UNQUOTE(JSON_EXTRACT(payload, '$.reason')) AS reason"),
    )
    .whereIn(
      'id',
      entries.map(entry => entry.txnId),
    );
  for (const [refType, collection] of Object.entries(ORDER_COLLECTIONS)) {
    const ids = entries
      .filter(entry => entry.refType === refType)
      .map(entry => entry.refId);
    if (ids.length > 0) {
      rows.push(
        ...(await db(snakeCase(collection))
          .select('id', {refNumber: 'number'})
          .whereIn('id', ids)),
      );
    }
  }
  return new Map(rows.map(({id, ...description}) => [id, description]));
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
      : await trx('stock_balances')
          .where(conditions)
          .sum({balance: 'qty'})
          .first();
    const rows = await selectColumns(trx, HISTORY_VIEW)
      .where(conditions)
      .modify(query => cursor && query.where('id', '<', start.beforeId))
      .orderBy('id', 'desc')
      .limit(limit + 1);
    const entries = rows
      .slice(0, limit)
      .map(row => readRow(row, ENTRY_TABLE.columnTypes));
    const descriptionsById = await loadDescriptions(trx, entries);
    let balance = start.balance ?? 0;
    const data = entries.map(entry => {
      const balanceAfter = balance;
      const qtyChange = subtractDecimals(
        entry.toBinId ? entry.qty : 0,
        entry.fromBinId ? entry.qty : 0,
      );
      balance = subtractDecimals(balance, qtyChange);
      const refNumber = descriptionsById.get(entry.refId)?.refNumber ?? null;
      return extendRecord(entry, descriptionsById.get(entry.txnId), {
        refNumber,
        qtyChange,
        balanceAfter,
      });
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

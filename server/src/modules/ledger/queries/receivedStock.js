import {groupBy} from 'es-toolkit';
import {queryInChunks} from '../../../database/bulk.js';
import {readRow} from '../../../records/rows.js';

const GROUP_COLUMNS = ['entry.refId', 'refLineId', 'itemId', 'lotOrSerial'];

/** Returns the purchase `orders` with their `receivedStock` (domain/features/purchasing/receivedStock.js). */
export async function addReceivedStock(db, orders) {
  const rows = await queryInChunks(
    orders.map(order => order.id),
    ids =>
      db
        .fromRaw(
          `ledger_entries AS entry FORCE INDEX (ledger_entries_ref)
           STRAIGHT_JOIN stock_txns FORCE INDEX (PRIMARY) ON stock_txns.id = txnId`,
        )
        .select(GROUP_COLUMNS)
        .select(db.raw('SUM(IF(toBinId IS NULL, -qty, qty)) AS qty'))
        .whereIn('entry.refId', ids)
        .whereNull('reversedById')
        .groupBy(GROUP_COLUMNS)
        .orderByRaw('MIN(entry.id)'),
  );
  const rowsByOrderId = groupBy(
    rows.filter(row => row.qty !== 0),
    row => row.refId,
  );
  return orders.map(order => ({
    ...order,
    receivedStock: (rowsByOrderId[order.id] ?? []).map(({refId, ...stock}) =>
      readRow(stock, {lotOrSerial: 'optionalCode'}),
    ),
  }));
}

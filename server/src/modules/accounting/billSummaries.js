// `pending_bill_summaries` caches the summary of each purchase order's pending bills. Exports never read it.
// A row's versions and `exportCount` are read before its bills, so a concurrent change leaves it outdated.
import {summarizeHeaders} from '@aisleworks/domain/features/exchange/accountingExports.js';
import {chunk, groupBy} from 'es-toolkit';
import {runInTransaction} from '../../database/transactions.js';
import {
  listPendingBills,
  ORDERS_PER_QUERY,
  selectChangedOrders,
} from './pendingBills.js';

/** The warehouse's time zone dates the bills. */
const WAREHOUSE_VERSION_SQL =
  '(SELECT version FROM warehouses WHERE id = purchase_orders.warehouseId)';

/** Recalculates outdated rows for up to `timeoutMs`. Returns the `exportCount` of current rows. */
export async function refreshBillSummaries(db, {timeoutMs = Infinity} = {}) {
  const deadline = performance.now() + timeoutMs;
  const {exportCount} = await db('accounting_exports')
    .where({family: 'bills'})
    .count({exportCount: '*'})
    .first();
  const outdatedOrders = await selectChangedOrders(db)
    .select({warehouseVersion: db.raw(WAREHOUSE_VERSION_SQL)})
    .leftJoin({summary: 'pending_bill_summaries'}, 'summary.orderId', 'id')
    .whereRaw(
      `NOT (orderVersion <=> version AND exportCount <=> ? AND warehouseVersion <=> ${WAREHOUSE_VERSION_SQL})`,
      [exportCount],
    )
    .orderBy('id');
  for (const orders of chunk(outdatedOrders, ORDERS_PER_QUERY)) {
    if (performance.now() > deadline) {
      break;
    }
    const headersByOrderId = groupBy(
      await listPendingBills(db, orders),
      header => header.orderId,
    );
    const rows = orders.map(({id, version, warehouseVersion}) => {
      const {from, to, ...sums} = summarizeHeaders(headersByOrderId[id] ?? []);
      return {
        orderId: id,
        orderVersion: version,
        warehouseVersion,
        exportCount,
        ...sums,
        firstDate: from,
        lastDate: to,
      };
    });
    await runInTransaction(db, trx =>
      trx('pending_bill_summaries').insert(rows).onConflict('orderId').merge(),
    );
  }
  return exportCount;
}

/** Returns the `summarizeHeaders` of all pending bills. */
export async function summarizePendingBills(db) {
  return db('pending_bill_summaries')
    .where('exportCount', '>=', await refreshBillSummaries(db))
    .min({from: 'firstDate'})
    .max({to: 'lastDate'})
    .first({
      documentCount: db.raw('COALESCE(SUM(documentCount), 0)'),
      total: db.raw('COALESCE(SUM(total), 0)'),
    });
}

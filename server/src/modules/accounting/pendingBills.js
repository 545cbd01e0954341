import {
  addDecimals,
  roundIncrement,
  subtractDecimals,
  sumDecimals,
} from '@aisleworks/domain/common/decimal.js';
import {groupBy, keyBy} from 'es-toolkit';
import {queryInChunks, selectByKeys} from '../../database/bulk.js';
import {BILL_TYPES, selectBillHeaders} from '../ledger/queries/bills.js';
import {loadBookingDates} from '../rollups/closedPeriods.js';

export const ORDERS_PER_QUERY = 500;

export function completeHeader(row, getDate) {
  const isCredit = row.type === 'return';
  const amount = row.isVoid
    ? 0
    : addDecimals(roundIncrement(row.priorValue, row.value), row.freightAmount);
  return {
    ...row,
    isCredit,
    date: getDate(row),
    amount: isCredit ? subtractDecimals(0, amount) : amount,
    revision: 0,
  };
}

/** Returns what is left to export of `header` after `exportedRows`: itself, an adjustment, or nothing. */
function listPendingHeaders(header, exportedRows, changeDate) {
  if (!exportedRows) {
    return header.isVoid ? [] : [header];
  }
  const amount = subtractDecimals(
    header.amount,
    sumDecimals(exportedRows, row => row.amount),
  );
  const revision = exportedRows.length;
  return amount === 0
    ? []
    : [
        {
          ...header,
          amount,
          revision,
          // An order can get another supplier once its receipts are reversed.
          partnerId: exportedRows[0].partnerId,
          isCredit: amount < 0,
          date: changeDate,
          lineCount: 1,
        },
      ];
}

/** Whatever changes a bill also saves its order, so only orders with an unexported version are read. */
export function selectChangedOrders(db) {
  return db('purchase_orders')
    .leftJoin({exported: 'exported_purchase_orders'}, 'exported.orderId', 'id')
    .select('id', 'version', 'warehouseId', {
      occurredAt: 'updatedAt',
      postedAt: 'updatedAt',
    })
    .whereRaw('NOT (exportedVersion <=> version)');
}

async function listBillRows(db, orderIds) {
  const rowLists = [];
  for (const type of BILL_TYPES) {
    rowLists.push(
      await queryInChunks(
        orderIds,
        ids => selectBillHeaders(db, type, ids),
        ORDERS_PER_QUERY,
      ),
    );
  }
  return rowLists.flat();
}

/** Returns the headers that are left to export of `orders`, which are rows of `selectChangedOrders`. */
export async function listPendingBills(db, orders) {
  const getDate = await loadBookingDates(db);
  const ordersById = keyBy(orders, ({id}) => id);
  const rows = await listBillRows(db, Object.keys(ordersById));
  const exportedByTxnId = groupBy(
    await selectByKeys(
      db,
      'SELECT txnId, partnerId, amount FROM exported_bills WHERE txnId IN (?)',
      rows.map(({id}) => id),
    ),
    row => row.txnId,
  );
  return rows.flatMap(row =>
    listPendingHeaders(
      completeHeader(row, getDate),
      exportedByTxnId[row.id],
      getDate(ordersById[row.orderId]),
    ),
  );
}

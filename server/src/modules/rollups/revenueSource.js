import {
  calculateTotal,
  sumLineValues,
} from '@aisleworks/domain/common/decimal.js';
import {
  selectSalesTransactions,
  selectSoldQuantities,
} from '../ledger/queries/rollupSource.js';

// The only definition of revenue: shipments and customer returns at their order's prices, before tax.

/** Selects `{id, warehouseId, occurredAt, postedAt}` of every immutable document that changes revenue. */
export function selectRevenueDocuments(db) {
  return selectSalesTransactions(db).select(
    'id',
    'warehouseId',
    'occurredAt',
    'postedAt',
  );
}

/** Returns `[{documentId, customerId, orderId, itemId, qty, revenue}]`. `orderId` and `itemId` may be null. */
export async function listRevenueLines(db, documentIds) {
  const lines = await db
    .from(selectSoldQuantities(db, documentIds).as('sold'))
    .join({line: 'sales_order_lines'}, 'line.id', 'refLineId')
    .join({orders: 'sales_orders'}, 'orders.id', 'orderId')
    .select('line.*', {documentId: 'txnId'}, 'sold.qty', 'customerId', {
      orderDiscountPct: 'orders.discountPct',
    })
    .orderBy(['txnId', 'line.position']);
  const priorValues = {};
  return lines.map(line => {
    const priorValue = priorValues[line.documentId];
    priorValues[line.documentId] = sumLineValues([line], priorValue);
    return {
      ...line,
      revenue: calculateTotal([line], line.orderDiscountPct, priorValue),
    };
  });
}

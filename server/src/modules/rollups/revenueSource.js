import {applyKindSign} from '@aisleworks/domain/features/invoices/invoices.js';

// The only definition of revenue: the lines of invoices less those of credit notes, without freight and tax.

/** Returns at most `limit` ids of committed documents that no earlier call has returned. */
export async function takeUnbookedDocumentIds(trx, limit) {
  const ids = await trx('invoices')
    .where({isBooked: false})
    .orderBy('id')
    .limit(limit)
    .pluck('id');
  if (ids.length > 0) {
    await trx('invoices').whereIn('id', ids).update({isBooked: true});
  }
  return ids;
}

/** Returns `[{date, warehouseId, customerId, orderId, itemId, itemCategory, qty, revenue}]`. `orderId` and `itemId` may be null. */
export async function listRevenueLines(db, documentIds) {
  const lines = await db('invoices')
    .join('invoice_lines', 'invoiceId', 'invoices.id')
    .leftJoin('items', 'items.id', 'itemId')
    .select(
      'invoices.kind',
      'warehouseId',
      'customerId',
      'sourceType',
      'sourceId',
      'itemId',
      'qty',
      'isAllowance',
      'netAmount',
      {date: 'invoiceDate', itemCategory: 'category'},
    )
    .whereIn('invoices.id', documentIds);
  return lines.map(line => ({
    ...line,
    orderId: line.sourceType === 'salesOrder' ? line.sourceId : null,
    qty: line.isAllowance ? 0 : applyKindSign(line, line.qty),
    revenue: applyKindSign(line, line.netAmount),
  }));
}

import {queryInChunks} from '../../../database/bulk.js';

export function findPurchaseOrderHeaders(db, ids) {
  return queryInChunks(new Set(ids), part =>
    db('purchase_orders')
      .select('purchase_orders.id', 'number', 'supplierId', {
        supplierName: 'name',
      })
      .join('suppliers', 'suppliers.id', 'supplierId')
      .whereIn('purchase_orders.id', part),
  );
}

export function findWorkOrderHeaders(db, ids) {
  return queryInChunks(new Set(ids), part =>
    db('work_orders')
      .select(
        'work_orders.id',
        'number',
        'status',
        'itemId',
        'sku',
        'uom',
        'tracking',
        {itemName: 'name'},
      )
      .join('items', 'items.id', 'itemId')
      .whereIn('work_orders.id', part),
  );
}

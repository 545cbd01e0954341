import {
  createRecordSchema,
  dateField,
  idField,
} from '@aisleworks/domain/fields.js';
import {
  calculateTotalCost,
  OPEN_PURCHASE_ORDER_STATUSES,
  PURCHASE_ORDER_STATUSES,
  purchaseOrderInputSchema,
  purchaseOrderLineSchema,
} from '@aisleworks/domain/purchasing/purchaseOrders.js';
import {z} from 'zod';
import {createEnumListParameter} from '../../records/paging.js';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {purchaseOrderRepository} from './repository.js';
import {
  closePurchaseOrder,
  createPurchaseOrder,
  deletePurchaseOrder,
  openPurchaseOrder,
  updatePurchaseOrder,
} from './service.js';

function applyFilters(query, {status, supplierId, itemId, dueBefore}) {
  const selectOrderIds = condition => lines =>
    lines.select('orderId').from('purchase_order_lines').where(condition);
  if (status) {
    query.whereIn(
      'status',
      status.flatMap(name =>
        name === 'open' ? OPEN_PURCHASE_ORDER_STATUSES : name,
      ),
    );
  }
  if (supplierId) {
    query.where({supplierId});
  }
  if (itemId) {
    query.whereIn('id', selectOrderIds({itemId}));
  }
  if (dueBefore) {
    query.whereIn(
      'id',
      selectOrderIds(line =>
        line.whereRaw('qtyReceived < qtyOrdered AND dueDate < ?', [dueBefore]),
      ),
    );
  }
}

function addTotalCost(order) {
  return {...order, totalCost: calculateTotalCost(order.lines)};
}

export default function registerPurchaseOrderRoutes(app) {
  registerRecordRoutes(app, {
    path: '/purchase-orders',
    repository: purchaseOrderRepository,
    readPermission: 'receive',
    writePermission: 'manage',
    inputSchema: purchaseOrderInputSchema,
    recordSchema: createRecordSchema(purchaseOrderInputSchema, {
      status: z.enum(PURCHASE_ORDER_STATUSES),
      supplierName: z.string(),
      totalCost: z.number().optional(),
      lines: z.array(
        purchaseOrderLineSchema
          .extend({id: idField, sku: z.string(), qtyReceived: z.number()})
          .loose(),
      ),
    }),
    filterShape: {
      status: createEnumListParameter(PURCHASE_ORDER_STATUSES),
      supplierId: idField.optional(),
      itemId: idField.optional(),
      dueBefore: dateField.optional(),
    },
    applyFilters,
    present: (db, user, orders) => orders.map(addTotalCost),
    create: createPurchaseOrder,
    update: updatePurchaseOrder,
    remove: deletePurchaseOrder,
    actions: {open: {run: openPurchaseOrder}, close: {run: closePurchaseOrder}},
  });
}

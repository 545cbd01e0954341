import {
  createRecordSchema,
  dateField,
  idField,
} from '@aisleworks/domain/common/fields.js';
import {
  calculateTotalCost,
  OPEN_PURCHASE_ORDER_STATUSES,
  PURCHASE_ORDER_STATUSES,
  purchaseOrderInputSchema,
  purchaseOrderLineSchema,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {z} from 'zod';
import {
  createEnumFilter,
  createLineItemFilter,
  defineFilters,
  ID_FILTER,
} from '../../records/filters.js';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {purchaseOrderRepository, whereLineDueBefore} from './repository.js';
import {
  closePurchaseOrder,
  createPurchaseOrder,
  deletePurchaseOrder,
  openPurchaseOrder,
  updatePurchaseOrder,
} from './service.js';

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
    ...defineFilters({
      status: createEnumFilter(PURCHASE_ORDER_STATUSES, {
        open: OPEN_PURCHASE_ORDER_STATUSES,
      }),
      supplierId: ID_FILTER,
      itemId: createLineItemFilter(purchaseOrderRepository),
      dueBefore: {schema: dateField, applyFilter: whereLineDueBefore},
    }),
    presentRecords: (db, user, orders) => orders.map(addTotalCost),
    createRecord: createPurchaseOrder,
    updateRecord: updatePurchaseOrder,
    deleteRecord: deletePurchaseOrder,
    actions: {open: {run: openPurchaseOrder}, close: {run: closePurchaseOrder}},
  });
}

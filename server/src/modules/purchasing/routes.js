import {addDecimals} from '@aisleworks/domain/common/decimal.js';
import {
  createRecordSchema,
  dateField,
  idField,
} from '@aisleworks/domain/common/fields.js';
import {addPackCount} from '@aisleworks/domain/common/packs.js';
import {hasPermission} from '@aisleworks/domain/common/roles.js';
import {
  OPEN_PURCHASE_ORDER_STATUSES,
  PURCHASE_ORDER_STATUSES,
  purchaseOrderInputSchema,
  purchaseOrderLineSchema,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {mapValues} from 'es-toolkit';
import {z} from 'zod';
import {
  createDateFilters,
  createEnumFilter,
  createLineItemFilter,
  createTimestampFilters,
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

/** Fields are hidden by name, and `freightAmount` is a price in sales documents, so here it is removed as a cost. */
function addDerivedFields(user, {freightAmount, ...order}) {
  const values = mapValues(purchaseOrderRepository.derivedColumns, getValue =>
    getValue(order),
  );
  return {
    ...order,
    ...values,
    ...(hasPermission(user, 'viewCosts') && {
      freightAmount,
      grandTotal: addDecimals(values.totalCost, freightAmount),
    }),
    lines: order.lines.map(addPackCount),
  };
}

export default function registerPurchaseOrderRoutes(app) {
  registerRecordRoutes(app, {
    path: '/purchase-orders',
    repository: purchaseOrderRepository,
    readPermission: 'receive',
    writePermission: 'purchase',
    inputSchema: purchaseOrderInputSchema,
    recordSchema: createRecordSchema(purchaseOrderInputSchema, {
      status: z.enum(PURCHASE_ORDER_STATUSES),
      supplierName: z.string(),
      totalCost: z.number().optional(),
      grandTotal: z.number().optional().describe('totalCost + freightAmount'),
      lineCount: z.int(),
      nextDueDate: dateField.nullable(),
      lines: z.array(
        purchaseOrderLineSchema
          .extend({
            id: idField,
            sku: z.string(),
            qtyOrdered: z.number(),
            qtyReceived: z.number(),
          })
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
      ...createDateFilters('due', 'nextDueDate'),
      ...createTimestampFilters('created', 'createdAt'),
    }),
    presentRecords: (db, user, orders) =>
      orders.map(order => addDerivedFields(user, order)),
    createRecord: createPurchaseOrder,
    updateRecord: updatePurchaseOrder,
    deleteRecord: deletePurchaseOrder,
    actions: {open: {run: openPurchaseOrder}, close: {run: closePurchaseOrder}},
  });
}

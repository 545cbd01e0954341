import {calculateTotal} from '@aisleworks/domain/decimal.js';
import {
  createRecordSchema,
  dateField,
  idField,
} from '@aisleworks/domain/fields.js';
import {cartonSchema} from '@aisleworks/domain/fulfilment/pack.js';
import {
  SALES_ORDER_STATUSES,
  salesOrderInputSchema,
  salesOrderLineSchema,
} from '@aisleworks/domain/sales/salesOrders.js';
import {
  outboundLineSchema,
  stockLineSchema,
} from '@aisleworks/domain/stock/schemas.js';
import {z} from 'zod';
import {createEnumListParameter} from '../../records/paging.js';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {salesOrderRepository} from './repository.js';
import {
  cancelSalesOrder,
  createSalesOrder,
  updateSalesOrder,
} from './service.js';

const salesOrderSchema = createRecordSchema(salesOrderInputSchema, {
  number: z.string(),
  status: z.enum(SALES_ORDER_STATUSES),
  customerName: z.string(),
  quoteId: idField.nullable(),
  backorderOfId: idField.nullable(),
  carrier: z.string().nullable(),
  trackingNo: z.string().nullable(),
  total: z.number().optional(),
  lines: z.array(
    salesOrderLineSchema
      .extend({id: idField, sku: z.string(), qtyPicked: z.number()})
      .loose(),
  ),
  allocations: z.array(outboundLineSchema),
  returns: z.array(stockLineSchema),
  cartons: z.array(cartonSchema.extend({lines: z.array(stockLineSchema)})),
});

function applyFilters(query, {status, customerId, itemId, dueBefore}) {
  if (status) {
    query.whereIn('status', status);
  }
  if (customerId) {
    query.where({customerId});
  }
  if (itemId) {
    query.whereIn('id', lines =>
      lines.select('orderId').from('sales_order_lines').where({itemId}),
    );
  }
  if (dueBefore) {
    query.where('dueDate', '<', dueBefore);
  }
}

function addTotal(order) {
  const lines = order.lines.map(line => ({
    qty: line.qtyOrdered,
    unitPrice: line.unitPrice,
  }));
  return {...order, total: calculateTotal(lines, order.discountPct)};
}

export default function registerSalesOrderRoutes(app) {
  registerRecordRoutes(app, {
    path: '/sales-orders',
    repository: salesOrderRepository,
    readPermission: 'viewSalesOrders',
    writePermission: 'sell',
    inputSchema: salesOrderInputSchema,
    recordSchema: salesOrderSchema,
    filterShape: {
      status: createEnumListParameter(SALES_ORDER_STATUSES),
      customerId: idField.optional(),
      itemId: idField.optional(),
      dueBefore: dateField.optional(),
    },
    applyFilters,
    present: (db, user, orders) => orders.map(addTotal),
    create: createSalesOrder,
    update: updateSalesOrder,
    actions: {cancel: {run: cancelSalesOrder}},
  });
}

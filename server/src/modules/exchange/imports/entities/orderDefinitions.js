import {decimalField} from '@aisleworks/domain/common/fields.js';
import {
  assertTotalCostInRange,
  calculateTotalCost,
  PURCHASE_ORDER_ACTIONS,
  purchaseOrderInputSchema,
  purchaseOrderLineSchema,
  updateReceiptStatus,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {
  SALES_ORDER_ACTIONS,
  salesOrderInputSchema,
  salesOrderLineSchema,
  salesOrderRecord,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {
  assertTotalInRange,
  calculateTotals,
} from '@aisleworks/domain/features/sales/totals.js';
import {keyBy} from 'es-toolkit';
import {
  customerRepository,
  supplierRepository,
} from '../../../partners/repository.js';
import {purchaseOrderRepository} from '../../../purchasing/repository.js';
import {
  createPurchaseError,
  findReceivedOrderIds,
  getPurchaseLineDefaults,
} from '../../../purchasing/service.js';
import {salesOrderRepository} from '../../../sales/orders/repository.js';
import {getSalesLineDefaults} from '../../../sales/orders/service.js';
import {mergeAddress} from '../changes.js';

// What orders.js needs to know about each kind of order.

export const PURCHASE_ORDERS = {
  repository: purchaseOrderRepository,
  partnerRepository: supplierRepository,
  editableStatuses: PURCHASE_ORDER_ACTIONS.replace,
  headerSchema: purchaseOrderInputSchema.omit({supplierId: true, lines: true}),
  lineColumns: ['sku', 'qtyOrdered', 'qtyReceived', 'dueDate', 'unitCost'],
  // qtyReceived only starts a new order; afterwards receipts alone change it.
  lineSchema: purchaseOrderLineSchema
    .omit({itemId: true})
    .extend({qtyReceived: decimalField.nullish()})
    .transform(({qtyReceived, ...line}) => line),
  getLineDefaults: (row, item, before) => ({
    ...getPurchaseLineDefaults(row, item),
    ...(!before && row.qtyReceived && {qtyReceived: row.qtyReceived}),
  }),
  assertLines: assertTotalCostInRange,
  priceColumn: 'unitCost',
  hasDrafts: true,
  getTotal: order => calculateTotalCost(order.lines),
  buildInput: row => row,

  async checkRevisions({db, report}, revisions) {
    const affectedRevisions = revisions.filter(
      ({before, changes}) => before && changes.supplierId,
    );
    const revisionsById = keyBy(affectedRevisions, ({before}) => before.id);
    for (const id of await findReceivedOrderIds(
      db,
      Object.keys(revisionsById),
    )) {
      const {row, before} = revisionsById[id];
      const {message} = createPurchaseError('SUPPLIER_LOCKED', before);
      report.addError(row, 'supplier', message);
    }
  },

  buildOrder(values, row) {
    const order = updateReceiptStatus(values);
    const isDraft =
      order.status === 'open' && row.status?.toLowerCase() === 'draft';
    return isDraft ? {...order, status: 'draft'} : order;
  },
};

export const SALES_ORDERS = {
  repository: salesOrderRepository,
  partnerRepository: customerRepository,
  uniqueField: 'externalId',
  editableStatuses: SALES_ORDER_ACTIONS.replace,
  headerSchema: salesOrderInputSchema.omit({customerId: true, lines: true}),
  lineColumns: ['sku', 'qtyOrdered', 'unitPrice'],
  lineSchema: salesOrderLineSchema.omit({itemId: true}),
  getLineDefaults: getSalesLineDefaults,
  assertLines: assertTotalInRange,
  priceColumn: 'unitPrice',
  hasOrderDiscount: true,
  getTotal: ({lines, discountPct}) =>
    calculateTotals({lines, discountPct}).total,
  buildInput: (row, before) => ({
    ...row,
    externalId: row.externalId ?? undefined,
    discountPct: row.discountPct ?? undefined,
    shipTo: mergeAddress(before?.shipTo, row),
  }),
  getPartnerValues: (row, customer) => ({
    shipTo: mergeAddress(null, row) ?? customer.address ?? null,
  }),
  buildOrder: values => ({...salesOrderRecord.defaults, ...values}),
};

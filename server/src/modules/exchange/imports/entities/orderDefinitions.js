import {addFields} from '@aisleworks/domain/common/addFields.js';
import {decimalField} from '@aisleworks/domain/common/fields.js';
import {
  ORDER_LINE_NAMES,
  PURCHASE_LINE_NAMES,
} from '@aisleworks/domain/features/pricing/linePrices.js';
import {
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
import {assertStockItem} from '@aisleworks/domain/ledger/tracking.js';
import {keyBy, partial, pick} from 'es-toolkit';
import {
  customerRepository,
  supplierRepository,
} from '../../../partners/repository.js';
import {loadSalesPricing} from '../../../pricing/service.js';
import {purchaseOrderRepository} from '../../../purchasing/repository.js';
import {
  createPurchaseError,
  findReceivedOrderIds,
  resolvePurchaseLine,
} from '../../../purchasing/service.js';
import {salesOrderRepository} from '../../../sales/orders/repository.js';
import {mergeAddress} from '../changes.js';

// What orders.js needs to know about each kind of order.

export const PURCHASE_ORDERS = {
  repository: purchaseOrderRepository,
  partnerRepository: supplierRepository,
  editableStatuses: PURCHASE_ORDER_ACTIONS.replace,
  headerSchema: purchaseOrderInputSchema.omit({supplierId: true, lines: true}),
  lineColumns: [
    'sku',
    'qtyOrdered',
    'qtyReceived',
    'dueDate',
    'unitCost',
    'packName',
    'packCount',
    'packCost',
  ],
  // qtyReceived only starts a new order; afterwards receipts alone change it.
  lineSchema: purchaseOrderLineSchema
    .omit({itemId: true})
    .extend({qtyReceived: decimalField.nullish()})
    .transform(({qtyReceived, ...line}) => line),
  getLineDefaults: (row, before) => ({
    qtyReceived: (!before && row.qtyReceived) || 0,
  }),
  fieldNames: PURCHASE_LINE_NAMES,
  loadPricing: () => () => ({
    resolveLine(line, context) {
      assertStockItem(context.item, 'sku');
      return resolvePurchaseLine(line, context);
    },
  }),
  hasDrafts: true,
  buildInput: row => ({...row, freightAmount: row.freightAmount ?? undefined}),
  getPartnerValues: (row, supplier) => pick(supplier, ['paymentDays']),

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
  lineColumns: [
    'sku',
    'qtyOrdered',
    'unitPrice',
    'packName',
    'packCount',
    'packPrice',
  ],
  lineSchema: salesOrderLineSchema.omit({itemId: true}),
  getLineDefaults: () => ({qtyPicked: 0}),
  fieldNames: ORDER_LINE_NAMES,
  /** Returns `getPricing(partner)` for a batch with these items and stored orders. */
  async loadPricing(db, itemIds, orders) {
    const pricing = await loadSalesPricing(db, itemIds);
    const customersById = keyBy(
      await customerRepository.findByIds(
        db,
        orders.map(order => order.customerId),
      ),
      ({id}) => id,
    );
    return partner => {
      const customer = customersById[partner?.id] ?? partner ?? {};
      return {
        resolveLine: partial(pricing.resolveLine, customer),
        applyTaxes: partial(pricing.applyTaxes, customer),
      };
    };
  },
  hasOrderDiscount: true,

  buildInput: (row, before) =>
    addFields(row, {
      externalId: row.externalId ?? undefined,
      discountPct: row.discountPct ?? undefined,
      freightAmount: row.freightAmount ?? undefined,
      shipTo: mergeAddress(before?.shipTo, row),
    }),
  getPartnerValues: (row, customer) => ({
    shipTo: mergeAddress(null, row) ?? customer.address ?? null,
    paymentDays: customer.paymentDays,
  }),
  buildOrder: values => addFields(salesOrderRecord.defaults, {...values}),
};

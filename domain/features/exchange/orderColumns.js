import {
  defineCode,
  defineDate,
  defineNumber,
  definePercent,
  defineText,
  makeRequired,
} from '../../common/importColumns.js';
import {
  addAliases,
  ADDRESS_COLUMNS,
  CURRENCY_COLUMN,
  CUSTOMER_COLUMNS,
  defineTotal,
  ITEM_COLUMNS,
  SKU_COLUMN,
  UNIT_COST_COLUMN,
  UNIT_PRICE_COLUMN,
} from './sharedColumns.js';

const SUPPLIER_COLUMN = ITEM_COLUMNS.supplier;

const QTY_ORDERED_COLUMN = {
  ...makeRequired(defineNumber('qty')),
  alternative: 'packCount',
};

const PACK_COLUMNS = {
  packName: defineText(),
  packCount: defineNumber('number of packs'),
};

const FREIGHT_COLUMN = defineNumber(
  'freight',
  'freight charge',
  'shipping amount',
  'shipping charge',
  'shipping cost',
);

export const DISCOUNT_COLUMN = definePercent(
  ...['percent', '%', 'rate', 'amount', ''].flatMap(unit =>
    [
      'discount',
      'line discount',
      'item discount',
      'order discount',
      'disc',
    ].map(name => `${name} ${unit}`),
  ),
);

export const PURCHASE_ORDER_COLUMNS = {
  number: makeRequired(
    defineCode(
      'order number',
      'po number',
      'po',
      'po no',
      'purchase order number',
      'purchase order',
      'order no',
      'order',
    ),
  ),
  supplier: makeRequired(SUPPLIER_COLUMN),
  sku: makeRequired(SKU_COLUMN),
  qtyOrdered: QTY_ORDERED_COLUMN,
  dueDate: defineDate('due', 'delivery date'),
  unitCost: addAliases(
    UNIT_COST_COLUMN,
    'purchase price',
    'unit price',
    'item price',
    'price',
    'rate',
  ),
  qtyReceived: defineNumber('received qty'),
  supplierExternalId: defineCode('supplier id'),
  status: defineText(
    'order status',
    'po status',
    'purchase order status',
    'document status',
  ),
  note: defineText('notes'),
  ...PACK_COLUMNS,
  packCost: defineNumber('pack price'),
  freightAmount: FREIGHT_COLUMN,
};

export const SALES_ORDER_COLUMNS = {
  number: makeRequired(
    defineCode(
      'order number',
      'so number',
      'so no',
      'so',
      'sales order number',
      'sales order',
      'order no',
      'order',
    ),
  ),
  ...CUSTOMER_COLUMNS,
  customerEmail: defineText('email'),
  sku: makeRequired(SKU_COLUMN),
  qtyOrdered: QTY_ORDERED_COLUMN,
  unitPrice: addAliases(UNIT_PRICE_COLUMN, 'item price', 'rate'),
  discountPct: DISCOUNT_COLUMN,
  dueDate: defineDate('due', 'delivery date'),
  customerReference: defineCode('reference'),
  externalId: defineCode(),
  status: defineText(
    'order status',
    'so status',
    'sales order status',
    'document status',
  ),
  note: defineText('notes'),
  ...ADDRESS_COLUMNS,
  ...PACK_COLUMNS,
  packPrice: defineNumber(),
  freightAmount: FREIGHT_COLUMN,
};

const ORDER_TOTAL_COLUMN = defineTotal(
  'line total',
  'item total',
  'line amount',
  'extended price',
  'order total',
  'total',
  'grand total',
  'subtotal',
  'amount',
);

export const ORDER_CHECK_COLUMNS = {
  deliveryStatus: defineText(
    'fulfillment status',
    'fulfilment status',
    'shipment status',
    'shipping status',
    'receipt status',
  ),
  uom: ITEM_COLUMNS.uom,
  currency: CURRENCY_COLUMN,
  fileTotal: ORDER_TOTAL_COLUMN,
};

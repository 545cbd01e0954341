import {mapValues, pick} from 'es-toolkit';
import {
  defineCode,
  defineDate,
  defineNumber,
  defineText,
  makeRequired,
} from '../../common/importColumns.js';
import {customerRecord, supplierRecord} from '../partners/partners.js';
import {binRecord} from '../warehouses/warehouses.js';
import {
  DISCOUNT_COLUMN,
  ORDER_CHECK_COLUMNS,
  PURCHASE_ORDER_COLUMNS,
  SALES_ORDER_COLUMNS,
} from './orderColumns.js';
import {
  addAliases,
  CURRENCY_COLUMN,
  CUSTOMER_COLUMNS,
  defineTotal,
  getRecordColumns,
  ITEM_COLUMNS,
  SKU_COLUMN,
  UNIT_COST_COLUMN,
  UNIT_PRICE_COLUMN,
} from './sharedColumns.js';

// The columns (common/importColumns.js) of each import, in the order of its template and its export.

/** The column of each address field. */
export const ADDRESS_COLUMN_NAMES = {
  name: 'addressName',
  line1: 'addressLine1',
  line2: 'addressLine2',
  city: 'city',
  region: 'region',
  postalCode: 'postalCode',
  country: 'country',
};

const BIN_COLUMNS = getRecordColumns(binRecord);

export const ENTITY_COLUMNS = {
  suppliers: getRecordColumns(supplierRecord),
  customers: getRecordColumns(customerRecord),
  items: ITEM_COLUMNS,
  'price-lists': {
    priceList: makeRequired(
      defineText('price list name', 'list', 'price level', 'price tier'),
    ),
    sku: makeRequired(SKU_COLUMN),
    minQty: defineNumber(
      'minimum qty',
      'from qty',
      'qty from',
      'qty break',
      'break qty',
      'qty',
    ),
    unitPrice: makeRequired(UNIT_PRICE_COLUMN),
  },
  bins: BIN_COLUMNS,
  stock: {
    sku: makeRequired(SKU_COLUMN),
    bin: addAliases(BIN_COLUMNS.code, 'shelf'),
    qty: makeRequired(defineNumber('on hand', 'qty on hand')),
    lotOrSerial: defineCode(
      'lot',
      'lot number',
      'batch',
      'serial',
      'serial number',
      'lot no',
      'batch number',
      'batch no',
      'serial no',
    ),
    expiryDate: defineDate('expiry', 'expiration date', 'best before'),
    unitCost: UNIT_COST_COLUMN,
  },
  'reorder-points': {
    sku: makeRequired(SKU_COLUMN),
    ...pick(ITEM_COLUMNS, ['reorderPoint', 'maxQty']),
  },
  boms: {
    parentSku: makeRequired(defineCode('parent', 'assembly')),
    componentSku: makeRequired(defineCode('component')),
    qtyPer: makeRequired(defineNumber('qty')),
  },
  'purchase-orders': PURCHASE_ORDER_COLUMNS,
  'sales-orders': SALES_ORDER_COLUMNS,
  opportunities: {
    externalId: defineCode('id', 'opportunity id'),
    name: makeRequired(defineText('opportunity', 'opportunity name')),
    ...CUSTOMER_COLUMNS,
    stage: defineText(),
    amount: defineNumber(),
    sku: SKU_COLUMN,
    qty: defineNumber(),
    price: UNIT_PRICE_COLUMN,
    note: defineText('notes'),
    groupKey: defineCode(),
  },
  'rental-units': {
    sku: makeRequired(SKU_COLUMN),
    serial: makeRequired(defineCode('serial number', 'lot or serial')),
    warrantyEnd: defineDate('warranty'),
    subscriptionEnd: defineDate('subscription'),
    customer: defineText('customer name'),
    customerExternalId: CUSTOMER_COLUMNS.customerExternalId,
    dueDate: defineDate('due'),
    rentalType: defineText(),
  },
  'tracking-numbers': {
    number: makeRequired(defineCode('order number', 'order')),
    trackingNo: makeRequired(defineCode('tracking number', 'tracking')),
    carrier: defineText(),
  },
};

export const ENTITIES = Object.keys(ENTITY_COLUMNS);

/** The entities whose records belong to the warehouse of the import. */
export const WAREHOUSE_ENTITIES = [
  'bins',
  'stock',
  'reorder-points',
  'purchase-orders',
  'sales-orders',
  'rental-units',
];

const IMPORT_ONLY_COLUMNS = {
  items: {currency: CURRENCY_COLUMN},
  boms: {uom: ITEM_COLUMNS.uom},
  stock: {
    uom: ITEM_COLUMNS.uom,
    currency: CURRENCY_COLUMN,
    fileTotal: defineTotal(
      'stock value',
      'inventory value',
      'total value',
      'total cost',
      'value',
    ),
  },
  'purchase-orders': {discountPct: DISCOUNT_COLUMN, ...ORDER_CHECK_COLUMNS},
  'sales-orders': {
    qtyShipped: defineNumber(
      'shipped qty',
      'qty delivered',
      'delivered qty',
      'qty fulfilled',
    ),
    ...ORDER_CHECK_COLUMNS,
  },
};

/** Every column that an import reads, including those that no template or export has. */
export const IMPORT_COLUMNS = mapValues(ENTITY_COLUMNS, (columns, entity) => ({
  ...columns,
  ...IMPORT_ONLY_COLUMNS[entity],
}));

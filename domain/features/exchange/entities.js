import {omit} from 'es-toolkit';
import {
  defineCode,
  defineDate,
  defineNumber,
  defineText,
  makeRequired,
} from '../../common/importColumns.js';
import {itemRecord} from '../items/items.js';
import {customerRecord, supplierRecord} from '../partners/partners.js';
import {binRecord} from '../warehouses/warehouses.js';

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

const ADDRESS_COLUMNS = {
  addressName: defineText('recipient', 'attention'),
  addressLine1: defineText('address', 'address 1', 'line 1', 'street'),
  addressLine2: defineText('address 2', 'line 2'),
  city: defineText('town'),
  region: defineText('state', 'province', 'county'),
  postalCode: defineCode('postcode', 'zip', 'zip code'),
  country: defineText(),
};

function getRecordColumns({fields}) {
  return Object.assign(
    {},
    ...Object.entries(fields).map(([name, {importColumn}]) =>
      importColumn?.type === 'address'
        ? ADDRESS_COLUMNS
        : importColumn && {[importColumn.name ?? name]: importColumn},
    ),
  );
}

const ITEM_COLUMNS = getRecordColumns(itemRecord);
const BIN_COLUMNS = getRecordColumns(binRecord);
const SKU = omit(ITEM_COLUMNS.sku, ['isRequired']);
const UNIT_COST = ITEM_COLUMNS.unitCost;
const UNIT_PRICE = ITEM_COLUMNS.unitPrice;
const SUPPLIER = ITEM_COLUMNS.supplier;
const QTY_ORDERED = makeRequired(defineNumber('qty'));
const CUSTOMER_COLUMNS = {
  customer: makeRequired(defineText('customer name', 'account name')),
  customerExternalId: defineCode('customer id'),
};

export const ENTITY_COLUMNS = {
  suppliers: getRecordColumns(supplierRecord),
  customers: getRecordColumns(customerRecord),
  items: ITEM_COLUMNS,
  bins: BIN_COLUMNS,
  stock: {
    sku: makeRequired(SKU),
    bin: BIN_COLUMNS.code,
    qty: makeRequired(defineNumber('on hand', 'qty on hand')),
    lotOrSerial: defineCode(
      'lot',
      'lot number',
      'batch',
      'serial',
      'serial number',
    ),
    expiryDate: defineDate('expiry', 'expiration date', 'best before'),
    unitCost: UNIT_COST,
  },
  boms: {
    parentSku: makeRequired(defineCode('parent', 'assembly')),
    componentSku: makeRequired(defineCode('component')),
    qtyPer: makeRequired(defineNumber('qty')),
  },
  'purchase-orders': {
    number: makeRequired(defineCode('order number', 'po number', 'po')),
    supplier: makeRequired(SUPPLIER),
    sku: makeRequired(SKU),
    qtyOrdered: QTY_ORDERED,
    dueDate: defineDate('due', 'delivery date'),
    unitCost: UNIT_COST,
    qtyReceived: defineNumber(),
    supplierExternalId: defineCode('supplier id'),
    status: defineText(),
    note: defineText('notes'),
  },
  'sales-orders': {
    number: makeRequired(defineCode('order number', 'so number')),
    ...CUSTOMER_COLUMNS,
    customerEmail: defineText('email'),
    sku: makeRequired(SKU),
    qtyOrdered: QTY_ORDERED,
    unitPrice: UNIT_PRICE,
    discountPct: defineNumber('discount percent'),
    dueDate: defineDate('due', 'delivery date'),
    customerReference: defineCode('reference'),
    externalId: defineCode(),
    status: defineText(),
    note: defineText('notes'),
    ...ADDRESS_COLUMNS,
  },
  opportunities: {
    externalId: defineCode('id', 'opportunity id'),
    name: makeRequired(defineText('opportunity', 'opportunity name')),
    ...CUSTOMER_COLUMNS,
    stage: defineText(),
    amount: defineNumber(),
    sku: SKU,
    qty: defineNumber(),
    price: UNIT_PRICE,
    note: defineText('notes'),
    groupKey: defineCode(),
  },
  'rental-units': {
    sku: makeRequired(SKU),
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

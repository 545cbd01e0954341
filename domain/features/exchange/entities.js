import {mapValues, omit, pick} from 'es-toolkit';
import {
  defineCode,
  defineCurrency,
  defineDate,
  defineNumber,
  definePercent,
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

const addAliases = (column, ...aliases) => ({
  ...column,
  aliases: [...column.aliases, ...aliases],
});

const ITEM_COLUMNS = getRecordColumns(itemRecord);
const BIN_COLUMNS = getRecordColumns(binRecord);
const SKU = omit(ITEM_COLUMNS.sku, ['isRequired']);
const UNIT_COST = ITEM_COLUMNS.unitCost;
const UNIT_PRICE = ITEM_COLUMNS.unitPrice;
const SUPPLIER = ITEM_COLUMNS.supplier;
const QTY_ORDERED = {
  ...makeRequired(defineNumber('qty')),
  alternative: 'packCount',
};
const PACK_COLUMNS = {
  packName: defineText(),
  packCount: defineNumber('number of packs'),
};
const FREIGHT = defineNumber(
  'freight',
  'freight charge',
  'shipping amount',
  'shipping charge',
  'shipping cost',
);
const DISCOUNT = definePercent(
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
const CUSTOMER_COLUMNS = {
  customer: makeRequired(defineText('customer name', 'account name')),
  customerExternalId: defineCode('customer id'),
};

export const ENTITY_COLUMNS = {
  suppliers: getRecordColumns(supplierRecord),
  customers: getRecordColumns(customerRecord),
  items: ITEM_COLUMNS,
  'price-lists': {
    priceList: makeRequired(
      defineText('price list name', 'list', 'price level', 'price tier'),
    ),
    sku: makeRequired(SKU),
    minQty: defineNumber(
      'minimum qty',
      'from qty',
      'qty from',
      'qty break',
      'break qty',
      'qty',
    ),
    unitPrice: makeRequired(UNIT_PRICE),
  },
  bins: BIN_COLUMNS,
  stock: {
    sku: makeRequired(SKU),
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
    unitCost: UNIT_COST,
  },
  'reorder-points': {
    sku: makeRequired(SKU),
    ...pick(ITEM_COLUMNS, ['reorderPoint', 'maxQty']),
  },
  boms: {
    parentSku: makeRequired(defineCode('parent', 'assembly')),
    componentSku: makeRequired(defineCode('component')),
    qtyPer: makeRequired(defineNumber('qty')),
  },
  'purchase-orders': {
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
    supplier: makeRequired(SUPPLIER),
    sku: makeRequired(SKU),
    qtyOrdered: QTY_ORDERED,
    dueDate: defineDate('due', 'delivery date'),
    unitCost: addAliases(
      UNIT_COST,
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
    freightAmount: FREIGHT,
  },
  'sales-orders': {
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
    sku: makeRequired(SKU),
    qtyOrdered: QTY_ORDERED,
    unitPrice: addAliases(UNIT_PRICE, 'item price', 'rate'),
    discountPct: DISCOUNT,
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
    freightAmount: FREIGHT,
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

/** The entities whose records belong to the warehouse of the import. */
export const WAREHOUSE_ENTITIES = [
  'bins',
  'stock',
  'reorder-points',
  'purchase-orders',
  'sales-orders',
  'rental-units',
];

/** The file's own total is compared with ours and never stored, so an unreadable one refuses no row. */
const defineTotal = (...aliases) => ({
  ...defineNumber(...aliases),
  isComparedOnly: true,
});
const ORDER_TOTAL = defineTotal(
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

const CURRENCY = defineCurrency('currency code');
const ORDER_CHECK_COLUMNS = {
  deliveryStatus: defineText(
    'fulfillment status',
    'fulfilment status',
    'shipment status',
    'shipping status',
    'receipt status',
  ),
  uom: ITEM_COLUMNS.uom,
  currency: CURRENCY,
  fileTotal: ORDER_TOTAL,
};

const IMPORT_ONLY_COLUMNS = {
  items: {currency: CURRENCY},
  boms: {uom: ITEM_COLUMNS.uom},
  stock: {
    uom: ITEM_COLUMNS.uom,
    currency: CURRENCY,
    fileTotal: defineTotal(
      'stock value',
      'inventory value',
      'total value',
      'total cost',
      'value',
    ),
  },
  'purchase-orders': {discountPct: DISCOUNT, ...ORDER_CHECK_COLUMNS},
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

// The columns of each import, in the order of its template and its export. A column's `type` is
// `text`, `code` (kept exactly), `number` or `date`. `aliases` are other headers that map to it.

const defineColumn =
  type =>
  (...aliases) => ({type, aliases});
const defineText = defineColumn('text');
const defineCode = defineColumn('code');
const defineNumber = defineColumn('number');
const defineDate = defineColumn('date');
const makeRequired = column => ({...column, isRequired: true});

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

const PARTNER_COLUMNS = {
  externalId: defineCode('id', 'code', 'account number'),
  name: makeRequired(defineText('company', 'customer', 'supplier', 'vendor')),
  email: defineText('email address'),
  phone: defineCode('telephone', 'phone number'),
  ...ADDRESS_COLUMNS,
};

const SKU = defineCode(
  'item code',
  'item number',
  'part number',
  'product code',
);
const UNIT_COST = defineNumber('cost');
const UNIT_PRICE = defineNumber('price', 'sales price', 'unit price');
const SUPPLIER = defineText('supplier name', 'vendor');
const QTY_ORDERED = makeRequired(defineNumber('qty'));
const BIN = defineCode('bin', 'bin code', 'location');
const CUSTOMER_COLUMNS = {
  customer: makeRequired(defineText('customer name', 'account name')),
  customerExternalId: defineCode('customer id'),
};

export const ENTITY_COLUMNS = {
  suppliers: PARTNER_COLUMNS,
  customers: PARTNER_COLUMNS,
  items: {
    sku: makeRequired(SKU),
    name: defineText('item name', 'product name', 'title', 'description'),
    uom: defineText('unit', 'unit of measure'),
    reorderPoint: defineNumber('reorder level', 'minimum stock'),
    unitCost: UNIT_COST,
    unitPrice: UNIT_PRICE,
    leadTimeDays: defineNumber('lead time'),
    supplier: SUPPLIER,
    barcode: defineCode('ean', 'upc', 'gtin'),
    extraBarcodes: defineCode('barcodes'),
    tracking: defineText(),
    rfidEpc: defineCode('rfid', 'epc'),
  },
  bins: {code: makeRequired(BIN), barcode: defineCode()},
  stock: {
    sku: makeRequired(SKU),
    bin: makeRequired(BIN),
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

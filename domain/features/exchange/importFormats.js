import {MESSAGES} from './messages.js';
import {shopifyOrders, shopifyProducts} from './shopifyFormats.js';

// The exports of outside products. A format has:
// - `signature`: columns whose headers identify it.
// - `headers`: the product's headers for each column. A column that the entity lacks has its type in
//   `extraColumnTypes`, by default `text`, and is read only by the format's own functions.
// - `groupColumn`: rows that share its value form the `group` passed to `convertGroup` and
//   `getSkipReason`. `convertGroup(group)` completes the rows in place.

const NON_STOCK_PRODUCT_TYPE = /variable|grouped|external|virtual/i;

const wooCommerceProducts = {
  entity: 'items',
  signature: ['productType', 'sku', 'name', 'unitPrice'],
  headers: {
    productType: ['Type'],
    sku: ['SKU'],
    name: ['Name'],
    unitPrice: ['Regular price'],
    reorderPoint: ['Low stock amount'],
    barcode: ['GTIN, UPC, EAN, or ISBN'],
  },

  getSkipReason(row) {
    const [kind] = NON_STOCK_PRODUCT_TYPE.exec(row.productType ?? '') ?? [];
    return kind
      ? MESSAGES.notStockItem(`${kind} product`)
      : !row.sku && MESSAGES.noSku;
  },
};

const salesforceOpportunities = {
  entity: 'opportunities',
  signature: ['name', 'customer'],
  headers: {
    externalId: ['Opportunity ID'],
    name: ['Opportunity Name'],
    customer: ['Account Name'],
    stage: ['Stage'],
    amount: ['Amount'],
    sku: ['Product Code'],
    qty: ['Quantity'],
    price: ['Sales Price'],
  },
  createsCustomers: true,

  getSkipReason({rowNumber, ...values}) {
    if (!values.customer && Object.keys(values).length <= 2) {
      return MESSAGES.footerRow;
    }
    return values.qty > 0 && !values.sku && MESSAGES.noSku;
  },
};

const shipStationShipments = {
  entity: 'tracking-numbers',
  signature: ['number', 'trackingNo'],
  headers: {
    number: ['Order - Number'],
    trackingNo: ['Shipment - Tracking Number'],
    carrier: ['Shipment - Carrier', 'Carrier - Name'],
  },
  getSkipReason: row => !row.trackingNo && MESSAGES.noTrackingNo,
};

export const IMPORT_FORMATS = {
  shopifyProducts,
  wooCommerceProducts,
  shopifyOrders,
  salesforceOpportunities,
  shipStationShipments,
};

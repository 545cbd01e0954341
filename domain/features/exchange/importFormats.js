import {calculateTotal, prorateDecimal} from '../../common/decimal.js';
import {MESSAGES} from './messages.js';

// The exports of outside products. A format has:
// - `signature`: columns whose headers identify it.
// - `headers`: the product's headers for each column. A column that the entity lacks has its type in
//   `extraColumnTypes`, by default `text`, and is read only by the format's own functions.
// - `groupColumn`: rows that share its value form the `group` passed to `convertGroup` and
//   `getSkipReason`. `convertGroup(group)` completes the rows in place.

const NON_STOCK_PRODUCT_TYPE = /variable|grouped|external|virtual/i;
const SHOPIFY_DEFAULT_OPTION = 'Default Title';

const removeApostrophe = code => code?.replace(/^'/, '') || undefined;

const shopifyProducts = {
  entity: 'items',
  signature: ['handle', 'name', 'sku'],
  headers: {
    handle: ['Handle', 'URL handle'],
    name: ['Title'],
    sku: ['Variant SKU', 'SKU'],
    barcode: ['Variant Barcode', 'Barcode'],
    unitPrice: ['Variant Price', 'Price'],
    unitCost: ['Cost per item'],
    option1: ['Option1 Value'],
    option2: ['Option2 Value'],
    option3: ['Option3 Value'],
    giftCard: ['Gift Card'],
  },
  groupColumn: 'handle',
  isImageRow: row =>
    row.unitPrice === undefined && !row.sku && !row.name && !row.option1,

  convertGroup(group) {
    const title = group.find(row => row.name)?.name;
    for (const row of group) {
      const options = [row.option1, row.option2, row.option3].filter(
        option => option && ![SHOPIFY_DEFAULT_OPTION, title].includes(option),
      );
      row.name =
        title && [title, options.join(' / ')].filter(Boolean).join(' - ');
      row.sku = removeApostrophe(row.sku);
      row.barcode = removeApostrophe(row.barcode);
    }
  },

  getSkipReason(row, [product]) {
    if (product.giftCard?.toLowerCase() === 'true') {
      return MESSAGES.notStockItem('gift card');
    }
    return !row.sku && MESSAGES.noSku;
  },
};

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

const shopifyOrders = {
  entity: 'sales-orders',
  signature: ['number', 'sku', 'qtyOrdered'],
  headers: {
    number: ['Name'],
    customer: ['Shipping Name', 'Billing Name', 'Email'],
    customerEmail: ['Email'],
    sku: ['Lineitem sku'],
    qtyOrdered: ['Lineitem quantity'],
    unitPrice: ['Lineitem price'],
    addressName: ['Shipping Name'],
    addressLine1: ['Shipping Address1'],
    addressLine2: ['Shipping Address2'],
    city: ['Shipping City'],
    region: ['Shipping Province'],
    postalCode: ['Shipping Zip'],
    country: ['Shipping Country'],
    company: ['Shipping Company'],
    billingName: ['Billing Name'],
    discountAmount: ['Discount Amount'],
    financialStatus: ['Financial Status'],
    fulfilmentStatus: ['Fulfillment Status'],
    lineStatus: ['Lineitem fulfillment status'],
    cancelledAt: ['Cancelled at'],
  },
  extraColumnTypes: {discountAmount: 'number', cancelledAt: 'date'},
  groupColumn: 'number',
  createsCustomers: true,

  convertGroup(group) {
    const [order] = group;
    const customer =
      order.company ??
      order.customer ??
      order.billingName ??
      order.customerEmail;
    const subtotal = calculateTotal(
      group.map(row => ({
        qty: row.qtyOrdered ?? 0,
        unitPrice: row.unitPrice ?? 0,
      })),
    );
    if (order.discountAmount !== undefined && subtotal > 0) {
      // A discount that includes free shipping can exceed the value of the goods.
      order.discountPct = Math.min(
        100,
        prorateDecimal(order.discountAmount, 100, subtotal),
      );
    }
    order.postalCode = removeApostrophe(order.postalCode);
    // Only the first row has the order's values, and that row may be skipped.
    const {rowNumber, sku, qtyOrdered, unitPrice, lineStatus, ...orderValues} =
      order;
    for (const row of group) {
      Object.assign(row, orderValues, {
        customer,
        sku: removeApostrophe(row.sku),
      });
    }
  },

  getSkipReason(row, [order]) {
    const finalStatus = [
      order.cancelledAt && 'cancelled',
      order.fulfilmentStatus,
      order.financialStatus,
    ].find(status => /^(cancelled|fulfilled|refunded|voided)$/i.test(status));
    if (finalStatus) {
      return MESSAGES.finishedOrder(finalStatus);
    }
    return row.lineStatus === 'fulfilled'
      ? MESSAGES.fulfilledLine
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

import {omit, uniq} from 'es-toolkit';
import {
  calculateTotal,
  getRemainder,
  prorateDecimal,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';
import {formatBarcodeList} from './barcodeList.js';
import {MESSAGES} from './messages.js';
import {deductLineAmount} from './orderDiscounts.js';

// The Shopify entries of importFormats.js.

const SHOPIFY_DEFAULT_OPTION = 'Default Title';

const removeApostrophe = code => code?.replace(/^'/, '') || undefined;

/** Of several barcodes in one cell, the first becomes the main one. */
function splitBarcodes(row) {
  const [barcode, ...extraBarcodes] = uniq(
    [
      row.barcode,
      ...(row.extraBarcodes?.split(/\s*[,;|\n]\s*|(?<=\d{8}) (?='?\d{8})/) ??
        []),
    ]
      .map(removeApostrophe)
      .filter(Boolean),
  );
  return {
    barcode,
    extraBarcodes:
      formatBarcodeList(
        extraBarcodes.map(code => ({barcode: code, packQty: 1})),
      ) || undefined,
  };
}

export const shopifyProducts = {
  entity: 'items',
  signature: ['handle', 'name', 'sku'],
  headers: {
    handle: ['Handle', 'URL handle'],
    name: ['Title'],
    sku: ['Variant SKU', 'SKU'],
    barcode: ['Variant Barcode', 'Barcode'],
    extraBarcodes: ['Variant Barcodes', 'Barcodes'],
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
      Object.assign(row, splitBarcodes(row));
    }
  },

  getSkipReason(row, [product]) {
    if (product.giftCard?.toLowerCase() === 'true') {
      return MESSAGES.notStockItem('gift card');
    }
    return !row.sku && MESSAGES.noSku;
  },
};

const LINE_COLUMNS = [
  'rowNumber',
  'sku',
  'qtyOrdered',
  'unitPrice',
  'lineName',
  'lineDiscount',
  'lineStatus',
];
const OPEN_FULFILMENT_STATUS = /^(unfulfilled|unshipped|pending)$/i;

const isTip = row => !row.sku && row.lineName?.toLowerCase() === 'tip';

/**
 * Returns the percentage that the order's own discount takes off its net lines. Discount Amount
 * includes the line discounts, unless Subtotal shows that it does not. A tip is never discounted.
 */
function getOrderDiscountPct(group) {
  const [{discountAmount, subtotal}] = group;
  const netTotal = calculateTotal(
    group
      .filter(row => !isTip(row))
      .map(row => ({qty: row.qtyOrdered ?? 0, unitPrice: row.unitPrice ?? 0})),
  );
  if (discountAmount === undefined || netTotal <= 0) {
    return undefined;
  }
  const amount =
    subtotal === subtractDecimals(netTotal, discountAmount)
      ? discountAmount
      : getRemainder(
          discountAmount,
          sumDecimals(group, row => row.lineDiscount ?? 0),
        );
  // A discount that includes free shipping can exceed the value of the goods.
  return Math.min(100, prorateDecimal(amount, 100, netTotal));
}

export const shopifyOrders = {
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
    note: ['Notes'],
    currency: ['Currency'],
    fileTotal: ['Total'],
    subtotal: ['Subtotal'],
    freightAmount: ['Shipping'],
    taxAmount: ['Taxes'],
    refundedAmount: ['Refunded Amount'],
    discountAmount: ['Discount Amount'],
    lineDiscount: ['Lineitem discount'],
    lineName: ['Lineitem name'],
    financialStatus: ['Financial Status'],
    fulfilmentStatus: ['Fulfillment Status'],
    lineStatus: ['Lineitem fulfillment status'],
    cancelledAt: ['Cancelled at'],
  },
  extraColumnTypes: {
    subtotal: 'number',

    taxAmount: 'number',
    refundedAmount: 'number',
    discountAmount: 'number',
    lineDiscount: 'number',
    cancelledAt: 'date',
  },
  groupColumn: 'number',
  lineColumns: LINE_COLUMNS,
  createsCustomers: true,

  convertGroup(group) {
    const [order] = group;
    const customer =
      order.company ??
      order.customer ??
      order.billingName ??
      order.customerEmail;
    for (const row of group) {
      if (row.lineDiscount && row.unitPrice && row.qtyOrdered) {
        row.unitPrice = deductLineAmount(
          row.unitPrice,
          row.qtyOrdered,
          row.lineDiscount,
        );
      }
    }
    order.discountPct = getOrderDiscountPct(group);
    order.postalCode = removeApostrophe(order.postalCode);
    // Only the first row has the order's values, and that row may be skipped.
    const orderValues = omit(order, LINE_COLUMNS);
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
    ].find(status =>
      /^(cancelled|fulfilled|refunded|voided|restocked|expired)$/i.test(status),
    );
    if (finalStatus) {
      return MESSAGES.finishedOrder(finalStatus);
    }
    if (row.lineStatus === 'fulfilled') {
      return MESSAGES.fulfilledLine;
    }
    if (!row.sku) {
      return MESSAGES.noSku;
    }
    // Only the status of its lines tells what remains of a partly fulfilled order.
    const isPartial =
      row.lineStatus && /^partial/i.test(order.fulfilmentStatus);
    const unknownStatus = [
      !isPartial && order.fulfilmentStatus,
      row.lineStatus,
    ].find(status => status && !OPEN_FULFILMENT_STATUS.test(status));
    return unknownStatus && MESSAGES.unknownStatus(unknownStatus);
  },
};

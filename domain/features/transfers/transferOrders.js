import {omit} from 'es-toolkit';
import {getBalanceId} from '../../common/codes.js';
import {addDecimals, getRemainder} from '../../common/decimal.js';
import {defineFields, defineRecord} from '../../common/defineRecord.js';
import {
  dateField,
  documentNumberField,
  idField,
  makeOptional,
  noteField,
  quantityField,
} from '../../common/fields.js';
import {ORDER_KINDS} from '../../common/orderKinds.js';
import {createItemLookups, STOCK_FIELDS} from '../../common/sharedFields.js';
import {createStockError} from '../../ledger/errors.js';
import {sumQtyBy} from '../../ledger/lines.js';
import {RESERVING_FIELDS} from '../../ledger/reservations.js';
import {
  createPackLinesField,
  LINE_PACK_FIELDS,
} from '../pricing/pricingFields.js';
import {createTransferError} from './errors.js';

export const OPEN_TRANSFER_STATUSES = ['open', 'in_transit', 'partial'];

export const TRANSFER_STATUSES = [
  ...OPEN_TRANSFER_STATUSES,
  'received',
  'closed',
  'cancelled',
];

const lineFields = defineFields({
  id: {schema: idField.optional(), replica: true},
  itemId: {schema: idField, replica: true},
  qtyOrdered: {schema: makeOptional(quantityField), replica: true},
  ...LINE_PACK_FIELDS,
  qtyToSend: {replica: true},
  qtySent: {replica: true},
  qtyInTransit: {replica: true},
  qtyReceived: {replica: true},
  ...createItemLookups(),
});

/** `warehouseId` is the source, where the order reserves its stock. */
export const transferOrderRecord = defineRecord({
  ...ORDER_KINDS.transferOrder,
  warehouseFields: ['warehouseId', 'toWarehouseId'],
  replicaPermission: 'transfer',
  listDemands: ({isCancelled, lines}) =>
    isCancelled
      ? []
      : lines.map(({itemId, qtyOrdered, qtySent}) => ({
          itemId,
          qtyRequired: qtyOrdered,
          qtyTaken: qtySent,
        })),
  fields: {
    number: {schema: makeOptional(documentNumberField), replica: true},
    warehouseId: {schema: idField.optional(), replica: true},
    warehouseName: {
      lookup: ['warehouseId', 'warehouses', 'name'],
      replica: true,
    },
    toWarehouseId: {schema: idField, replica: true},
    toWarehouseName: {
      lookup: ['toWarehouseId', 'warehouses', 'name'],
      replica: true,
    },
    status: {replica: true},
    // Cancelling withdraws only what has not been sent.
    isCancelled: {type: 'boolean', defaultValue: false, replica: true},
    dueDate: {schema: makeOptional(dateField), replica: true},
    note: {schema: makeOptional(noteField), replica: true},
    ...RESERVING_FIELDS,
    lines: {
      schema: createPackLinesField(lineFields.inputSchema, 'qtyOrdered'),
      child: lineFields,
      replica: true,
    },
    // What became of each lot that was sent. `qtySent` is the sum of the other quantities.
    sentStock: {
      child: defineFields({
        ...omit(STOCK_FIELDS, ['qty']),
        palletCode: {type: 'optionalCode', replica: true},
        qtySent: {replica: true},
        qtyInTransit: {replica: true},
        qtyReceived: {replica: true},
        qtyReturned: {replica: true},
        qtyWrittenOff: {replica: true},
        writtenOffCost: {permission: 'viewCosts'},
      }),
      defaultValue: [],
      replica: true,
    },
  },
});

export const transferOrderInputSchema = transferOrderRecord.inputSchema;

export function hasStockToSend({lines}) {
  return lines.some(line => line.qtyToSend > 0);
}

export function getSentStockKey({itemId, lotOrSerial, palletCode}) {
  return getBalanceId({itemId, lotOrSerial, palletCode, binId: ''});
}

/** Returns the order's stock in transit, as `[{itemId, lotOrSerial, palletCode, qty}]`. */
export function listTransitStock({sentStock}) {
  return sentStock
    .filter(stock => stock.qtyInTransit > 0)
    .map(({itemId, lotOrSerial, palletCode, qtyInTransit}) => ({
      itemId,
      lotOrSerial,
      palletCode,
      qty: qtyInTransit,
    }));
}

function getStatus(lines) {
  const hasAny = field => lines.some(line => line[field] > 0);
  if (hasAny('qtyInTransit')) {
    return 'in_transit';
  }
  if (hasAny('qtyToSend')) {
    return hasAny('qtySent') ? 'partial' : 'open';
  }
  if (lines.every(line => line.qtyReceived === line.qtyOrdered)) {
    return 'received';
  }
  return hasAny('qtySent') ? 'closed' : 'cancelled';
}

/** Returns `takeQty(itemId, maxQty)`, which hands out each item's sum of `field` in `sentStock` once. */
function createQtyDistributor(sentStock, field) {
  const qtyByItemId = new Map();
  for (const stock of sentStock) {
    qtyByItemId.set(
      stock.itemId,
      addDecimals(qtyByItemId.get(stock.itemId) ?? 0, stock[field]),
    );
  }
  return (itemId, maxQty) => {
    const remainingQty = qtyByItemId.get(itemId) ?? 0;
    qtyByItemId.set(itemId, getRemainder(remainingQty, maxQty));
    return Math.min(remainingQty, maxQty);
  };
}

/** Returns `order` with the line quantities and the status that its `sentStock` implies. An item's lines fill in order. */
export function updateTransferProgress(order) {
  const [takeSentQty, takeReceivedQty, takeTransitQty] = [
    'qtySent',
    'qtyReceived',
    'qtyInTransit',
  ].map(field => createQtyDistributor(order.sentStock, field));
  const lines = order.lines.map(line => {
    const qtySent = takeSentQty(line.itemId, line.qtyOrdered);
    const qtyReceived = takeReceivedQty(line.itemId, qtySent);
    return {
      ...line,
      qtyToSend: order.isCancelled ? 0 : getRemainder(line.qtyOrdered, qtySent),
      qtySent,
      qtyInTransit: takeTransitQty(
        line.itemId,
        getRemainder(qtySent, qtyReceived),
      ),
      qtyReceived,
    };
  });
  return {...order, lines, status: getStatus(lines)};
}

/** Returns a Map from item id to the sum of `field` in `rows`, which are an order's lines or sent stock. */
export function sumFieldByItem(rows, field) {
  return sumQtyBy(
    rows.map(row => ({itemId: row.itemId, qty: row[field]})),
    row => row.itemId,
  );
}

/** Checks that `order`, a new one or an edit of `before`, has two warehouses and covers what was sent. */
export function assertTransferValid(order, before) {
  const field = 'toWarehouseId';
  if (order.toWarehouseId === order.warehouseId) {
    throw createTransferError('SAME_WAREHOUSE', {field});
  }
  if (!before) {
    return;
  }
  // An offline device may already have sent goods to the stored destination.
  if (order.toWarehouseId !== before.toWarehouseId) {
    throw createTransferError('DESTINATION_LOCKED', {
      field,
      number: before.number,
    });
  }
  const orderedQtyByItemId = sumFieldByItem(order.lines, 'qtyOrdered');
  for (const [itemId, qtySent] of sumFieldByItem(before.lines, 'qtySent')) {
    if ((orderedQtyByItemId.get(itemId) ?? 0) < qtySent) {
      const {sku} = before.lines.find(line => line.itemId === itemId);
      throw createTransferError('ORDERED_BELOW_SENT', {
        field: 'lines',
        sku,
        qtySent,
      });
    }
  }
}

export function assertOnTransfer({number, lines}, {id, sku}) {
  if (!lines.some(line => line.itemId === id)) {
    throw createStockError('NOT_ON_ORDER', {sku, number});
  }
}

import {groupBy} from 'es-toolkit';
import {v5 as createNameBasedUuid} from 'uuid';
import {z} from 'zod';
import {foldCase} from '../../common/codes.js';
import {
  codeField,
  createLinesField,
  idField,
  makeOptional,
} from '../../common/fields.js';
import {deductQty, dropExhaustedTargets} from '../../ledger/lines.js';
import {listUnseenEdits, reportOrderEdit} from '../../ledger/orderEdits.js';
import {getQueueKey, putReservingOrder} from '../../ledger/reservations.js';
import {
  createReferenceShape,
  createTransactionSchema,
} from '../../ledger/schemas.js';
import {salesOrderRecord} from '../sales/salesOrders.js';
import {deliverServices} from '../sales/services.js';
import {getBackorderAmounts} from '../sales/totals.js';
import {createFulfilmentError} from './errors.js';
import {getShippingOrder} from './lateShipment.js';
import {assertNotHeld} from './lateWork.js';
import {getQtyToPick} from './pick.js';
import {assignPickedStock} from './putBacks.js';
import {computeStockDigest, summarizeStock} from './staging.js';
import {applyTrackingNumbers} from './trackingNumber.js';

export const shipmentDetailsSchema = z.object({
  carrier: codeField,
  trackingNo: makeOptional(codeField),
  cartons: createLinesField(
    z.object({id: idField, trackingNo: makeOptional(codeField)}),
    0,
  ).optional(),
  createBackorder: z.boolean().default(true),
});

// A backorder's ids and number derive from its parent, so that an offline device and the server
// create the same record.
function deriveBackorderId(id) {
  return createNameBasedUuid(`backorder:${id}`, createNameBasedUuid.URL);
}

export function getBackorderPrefix({number, backorderOfId}) {
  return `${backorderOfId ? number.replace(/-B\d+$/, '') : number}-B`;
}

/** The server's `orderNumbers` are the numbers with that prefix, also of orders that a device lacks. */
function getBackorderNumber(state, order) {
  const prefix = getBackorderPrefix(order);
  const isTaken = key =>
    state.get('orderNumbers', key) ||
    state.find('salesOrders', 'number', key).length > 0;
  let index = Number(order.number.slice(prefix.length)) + 1;
  while (isTaken(foldCase(prefix + index))) {
    index += 1;
  }
  return prefix + index;
}

function buildBackorder(state, order, shortLines, pickedStock) {
  return assignPickedStock({
    ...order,
    id: deriveBackorderId(order.id),
    number: getBackorderNumber(state, order),
    backorderOfId: order.id,
    queueKey: getQueueKey(order),
    ...getBackorderAmounts(order),
    // A device that missed the cancellation may have picked the backorder too.
    status: order.status === 'cancelled' ? 'cancelled' : 'open',
    ...(pickedStock.length > 0 && {status: 'picking'}),
    externalId: null,
    toteCode: null,
    quoteId: null,
    pickerName: null,
    pickedStock,
    cartons: [],
    lines: shortLines.map(line => ({
      ...line,
      id: deriveBackorderId(line.id),
      qtyOrdered: getQtyToPick(line),
      qtyPicked: 0,
      shortReason: null,
    })),
  });
}

function shipPickedStock(posting, order) {
  const fromBinId = posting.getSystemBin('staging').id;
  const unshippedByItemId = groupBy(
    order.lines.map(({id, itemId, qtyPicked}) => ({
      id,
      itemId,
      qty: qtyPicked,
    })),
    line => line.itemId,
  );
  for (const stock of summarizeStock(order.pickedStock)) {
    posting.assertUnrestricted(stock);
    const unshippedLines = unshippedByItemId[stock.itemId];
    const portions = deductQty(stock.qty, unshippedLines);
    dropExhaustedTargets(unshippedLines, portions);
    for (const {target, qty} of portions) {
      posting.moveStock({...stock, fromBinId, qty, refLineId: target.id});
    }
  }
}

export default {
  schema: createTransactionSchema('shipment', {
    ...createReferenceShape('salesOrder'),
    ...shipmentDetailsSchema.shape,
    stockDigest: idField
      .optional()
      .describe('Set by the app: a hash of the goods that it showed as packed'),
  }),
  permission: 'fulfil',
  category: 'sale',

  listImpliedLines(state, {refId}) {
    const order = state.get('salesOrders', refId);
    return order ? [...order.lines, ...order.pickedStock] : [];
  },

  getPreconditions(state, {refId}) {
    const order = state.get('salesOrders', refId);
    return order && {stockDigest: computeStockDigest(order.pickedStock)};
  },

  needsPredecessors: ({stockDigest}) => !stockDigest,

  applyEffects(posting, transaction) {
    const {order, unpackedStock} = getShippingOrder(posting);
    const {stockDigest} = transaction;
    if (stockDigest && stockDigest !== computeStockDigest(order.pickedStock)) {
      throw createFulfilmentError('PACKED_STOCK_CHANGED', {
        number: order.number,
      });
    }
    if (listUnseenEdits(posting, ['customerName', 'shipTo']).length > 0) {
      reportOrderEdit(posting, order);
    }
    assertNotHeld(posting, order);
    const shortLines = order.lines.filter(line => getQtyToPick(line) > 0);
    if (order.shipComplete && shortLines.length > 0) {
      posting.refuseUnlessLate(
        createFulfilmentError('SHIP_COMPLETE', {number: order.number}),
        {collection: 'salesOrders', id: order.id},
      );
    }

    shipPickedStock(posting, order);
    putReservingOrder(posting.state, salesOrderRecord, {
      ...order,
      lines: deliverServices(order),
      status: 'shipped',
      isHeld: false,
      holdReason: null,
      carrier: transaction.carrier,
      ...applyTrackingNumbers(order, transaction),
      shippedAt: posting.occurredAt,
    });

    const needsBackorder =
      transaction.createBackorder || unpackedStock.length > 0;
    if (needsBackorder && shortLines.length > 0) {
      putReservingOrder(
        posting.state,
        salesOrderRecord,
        buildBackorder(posting.state, order, shortLines, unpackedStock),
      );
    }
  },
};

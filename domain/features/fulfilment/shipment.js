import {groupBy} from 'es-toolkit';
import {v5 as createNameBasedUuid} from 'uuid';
import {z} from 'zod';
import {subtractDecimals} from '../../common/decimal.js';
import {codeField, makeOptional} from '../../common/fields.js';
import {distributeQty} from '../../ledger/lines.js';
import {
  createReferenceShape,
  createTransactionSchema,
} from '../../ledger/schemas.js';
import {SALES_ORDER_ACTIONS} from '../sales/salesOrders.js';
import {getQtyToPick} from './pick.js';
import {summarizeStock} from './staging.js';

export const shipmentDetailsSchema = z.object({
  carrier: codeField,
  trackingNo: makeOptional(codeField),
  createBackorder: z.boolean().default(true),
});

// A backorder's ids and number derive from its parent, so that an offline device and the server
// create the same record.
function deriveBackorderId(id) {
  return createNameBasedUuid(`backorder:${id}`, createNameBasedUuid.URL);
}

function getBackorderNumber({number, backorderOfId}) {
  return backorderOfId && /-B\d+$/.test(number)
    ? number.replace(/\d+$/, index => Number(index) + 1)
    : `${number}-B1`;
}

function buildBackorder(order, shortLines) {
  return {
    ...order,
    id: deriveBackorderId(order.id),
    number: getBackorderNumber(order),
    backorderOfId: order.id,
    status: 'open',
    externalId: null,
    quoteId: null,
    pickerName: null,
    pickedStock: [],
    cartons: [],
    lines: shortLines.map(line => ({
      ...line,
      id: deriveBackorderId(line.id),
      qtyOrdered: getQtyToPick(line),
      qtyPicked: 0,
      shortReason: null,
    })),
  };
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
    const {portions} = distributeQty(
      stock.qty,
      unshippedByItemId[stock.itemId],
      line => line.qty,
    );
    for (const {target, qty} of portions) {
      posting.moveStock({...stock, fromBinId, qty, refLineId: target.id});
      target.qty = subtractDecimals(target.qty, qty);
    }
  }
}

export default {
  schema: createTransactionSchema('shipment', {
    ...createReferenceShape('salesOrder'),
    ...shipmentDetailsSchema.shape,
  }),
  permission: 'fulfil',
  category: 'sale',

  listImpliedLines(state, {refId}) {
    const order = state.get('salesOrders', refId);
    return order ? [...order.lines, ...order.pickedStock] : [];
  },

  applyEffects(posting, transaction) {
    const order = posting.getOrder(transaction, SALES_ORDER_ACTIONS.shipment);
    shipPickedStock(posting, order);
    posting.state.put('salesOrders', {
      ...order,
      status: 'shipped',
      carrier: transaction.carrier,
      trackingNo: transaction.trackingNo ?? null,
      shippedAt: posting.occurredAt,
    });
    const shortLines = order.lines.filter(line => getQtyToPick(line) > 0);
    if (transaction.createBackorder && shortLines.length > 0) {
      posting.state.put('salesOrders', buildBackorder(order, shortLines));
    }
  },
};

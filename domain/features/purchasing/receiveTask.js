import {difference, uniq} from 'es-toolkit';
import {addDecimals, getRemainder, sumDecimals} from '../../common/decimal.js';
import {indexRecords} from '../../common/indexRecords.js';
import {createStockError} from '../../ledger/errors.js';
import {selectDestinationBin} from '../../scanning/destinationBins.js';
import {evaluateDraft} from '../../scanning/scanTask.js';
import receiptHandler from './receipt.js';

function summarizeItem(itemId, orderLines = [], draftLines = []) {
  const qtyOrdered = sumDecimals(orderLines, line => line.qtyOrdered);
  const qtyReceived = sumDecimals(orderLines, line => line.qtyReceived);
  const draftQty = sumDecimals(draftLines);
  return {
    key: itemId,
    itemId,
    qtyOrdered,
    qtyReceived,
    draftQty,
    draftLines,
    remainingQty: getRemainder(qtyOrdered, addDecimals(qtyReceived, draftQty)),
  };
}

/** Returns one row per item of the order, and per scanned item that an edit has removed from it. */
export function listReceiveRows(order, draft) {
  const draftLinesByItemId = indexRecords(draft.lines, line => line.itemId);
  const orderLinesByItemId = indexRecords(order.lines, line => line.itemId);
  return Array.from(
    new Set([...orderLinesByItemId.keys(), ...draftLinesByItemId.keys()]),
    itemId =>
      summarizeItem(
        itemId,
        orderLinesByItemId.get(itemId),
        draftLinesByItemId.get(itemId),
      ),
  );
}

/** Returns the ids of the draft's items that the order lacks. */
export function listUnorderedItemIds({state, draft, refId}) {
  return difference(
    uniq(draft.lines.map(line => line.itemId)),
    state.get('purchaseOrders', refId)?.lines.map(line => line.itemId) ?? [],
  );
}

/** Returns the draft that accepts scans of an item which is not on the order. */
export function allowUnorderedItem(draft, itemId) {
  return {
    ...draft,
    unorderedItemIds: [...(draft.unorderedItemIds ?? []), itemId],
  };
}

export const receiveTask = {
  handler: receiptHandler,
  hasIndependentLots: true,
  addsSerials: true,
  fillsPallets: true,

  // Scans above the receipt limit are accepted; the screen asks what to do on confirmation.
  // An item that an edit has removed from the order is refused.
  buildTransaction: context => ({
    type: 'receipt',
    refId: context.refId,
    lines: context.draft.lines,
    requestApproval: listUnorderedItemIds(context).every(itemId =>
      context.draft.unorderedItemIds?.includes(itemId),
    ),
  }),

  getLineFields({state, draft, refId}, {itemId}) {
    const order = state.get('purchaseOrders', refId);
    if (
      !order.lines.some(line => line.itemId === itemId) &&
      !draft.unorderedItemIds?.includes(itemId)
    ) {
      throw createStockError('NOT_ON_ORDER', {
        sku: state.get('items', itemId).sku,
        number: order.number,
      });
    }
    return {toBinId: draft.binId};
  },

  scanBin: selectDestinationBin,

  expectsMore({state, draft, refId}, item) {
    const isOfItem = line => line.itemId === item.id;
    const {lines} = state.get('purchaseOrders', refId);
    return (
      summarizeItem(
        item.id,
        lines.filter(isOfItem),
        draft.lines.filter(isOfItem),
      ).remainingQty > 0
    );
  },
};

/** Receives a delivery that has no order. Its `refId` is the supplier's id. */
export const directReceiveTask = {
  ...receiveTask,

  buildTransaction: ({draft, refId}) => ({
    type: 'receipt',
    refId: draft.id,
    supplierId: refId,
    lines: draft.lines,
  }),

  getLineFields: ({draft}) => ({toBinId: draft.binId}),
  expectsMore: () => true,
};

const unapprovedReceiveTask = {
  handler: receiptHandler,
  buildTransaction: context => ({
    ...receiveTask.buildTransaction(context),
    requestApproval: false,
  }),
};

/** Returns the OVER_RECEIPT error for the draft's first line above the limit, or undefined. */
export function findOverReceiptError(context) {
  const {error} = evaluateDraft(unapprovedReceiveTask, context);
  return error?.code === 'OVER_RECEIPT' ? error : undefined;
}

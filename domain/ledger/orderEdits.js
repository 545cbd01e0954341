import {v5 as createNameBasedUuid} from 'uuid';
import {addDecimals, subtractDecimals, sumDecimals} from '../common/decimal.js';
import {ORDER_COLLECTIONS} from '../common/orderKinds.js';
import {createStockError} from './errors.js';

// The server's state holds the `orderEdits` since a queued transaction's replica position:
// `{refId, line, field, oldValue, newValue, editedAt}`, where `line` is a SKU.

/** An edit is stamped before it commits, so one this much older than a sync may be missing from it. */
export const COMMIT_DELAY_MS = 1000;

/** Returns the edits of `fields` that the device of the posting's transaction had not seen. */
export function listUnseenEdits({state, transaction, position}, fields) {
  return state
    .find('orderEdits', 'refId', transaction.refId)
    .filter(
      edit =>
        fields.includes(edit.field) &&
        Date.parse(edit.editedAt) + COMMIT_DELAY_MS >
          Date.parse(position?.time),
    );
}

/** Returns `{qty, price}`: by how much unseen edits lowered the item's ordered quantity, and its price before them. */
export function getUnseenReduction(posting, {sku}) {
  const listEdits = fields =>
    listUnseenEdits(posting, fields).filter(edit => edit.line === sku);
  return {
    qty: sumDecimals(listEdits(['qtyOrdered']), edit =>
      subtractDecimals(edit.oldValue ?? 0, edit.newValue ?? 0),
    ),
    price:
      listEdits(['unitPrice', 'unitCost']).findLast(edit => edit.oldValue)
        ?.oldValue ?? 0,
  };
}

/** Tells managers that the transaction conflicts with an edit of `order`. */
export function reportOrderEdit(posting, {id, number}) {
  posting.refuseUnlessLate(createStockError('ORDER_EDITED', {number}), {
    collection: ORDER_COLLECTIONS[posting.transaction.refType],
    id,
  });
}

/** Puts `qty` of `item` back on `order`, a `copyOrder` result. A removed line is added again with `lineFields`. */
export function restoreOrderedQty(posting, order, item, qty, lineFields) {
  const id = createNameBasedUuid(
    posting.transaction.id + item.id,
    createNameBasedUuid.URL,
  );
  const line = order.lines.findLast(({itemId}) => itemId === item.id);
  if (line) {
    line.qtyOrdered = addDecimals(line.qtyOrdered, qty);
  } else {
    order.lines.push({
      id,
      itemId: item.id,
      sku: item.sku,
      qtyOrdered: qty,
      ...lineFields,
    });
  }
  posting.state.put('orderEdits', {
    id,
    refId: order.id,
    line: item.sku,
    field: 'qtyOrdered',
    oldValue: 0,
    newValue: qty,
    editedAt: posting.now,
  });
  reportOrderEdit(posting, order);
}

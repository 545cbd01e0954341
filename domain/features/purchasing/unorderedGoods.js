import {v5 as createNameBasedUuid} from 'uuid';
import {assertNotDeleted} from '../../common/errors.js';
import {deriveShortCode} from '../../common/shortCodes.js';
import {sumQtyBy} from '../../ledger/lines.js';
import {purchaseOrderRecord} from './purchaseOrders.js';

// Goods that nobody ordered get an order line, and if need be an order, so that bills, returns and the
// trace treat them like any other receipt.

const ORDER_CODE_LENGTH = 8;

const getAddedLineId = (receiptId, itemId) =>
  createNameBasedUuid(
    `unordered:${receiptId}|${itemId}`,
    createNameBasedUuid.URL,
  );

/** Returns the empty order `refId` for a delivery that has none. Its number is derived, so it needs no server. */
export function buildDeliveryOrder(posting, {refId, supplierId}) {
  const supplier = posting.getRecord('suppliers', supplierId, 'supplier');
  assertNotDeleted(supplier, 'supplierId');
  return {
    ...purchaseOrderRecord.defaults,
    id: refId,
    number: `RCV-${deriveShortCode(refId, ORDER_CODE_LENGTH)}`,
    warehouseId: posting.warehouse.id,
    supplierId,
    supplierName: supplier.name,
    paymentDays: supplier.paymentDays,
    status: 'open',
    note: null,
    lines: [],
    createdAt: posting.now,
  };
}

/** Adds a line at the item's unit cost to `order` for each received item that it lacks. Returns whether there was one. */
export function addUnorderedLines(posting, order, {id, lines}) {
  const orderedItemIds = new Set(order.lines.map(line => line.itemId));
  const qtyByItemId = sumQtyBy(
    lines.filter(line => !orderedItemIds.has(line.itemId)),
    line => line.itemId,
  );
  for (const [itemId, qtyOrdered] of qtyByItemId) {
    const {sku, unitCost} = posting.getItem(itemId);
    posting.assertItemActive(itemId);
    order.lines.push({
      id: getAddedLineId(id, itemId),
      itemId,
      sku,
      qtyOrdered,
      qtyReceived: 0,
      dueDate: null,
      unitCost: unitCost ?? 0,
    });
  }
  return qtyByItemId.size > 0;
}

/** Returns `order` without an outstanding quantity on the lines that a reversed or corrected receipt had added. */
export function trimUnorderedLines(order, receiptId) {
  const lines = order.lines
    .map(line =>
      line.qtyReceived < line.qtyOrdered &&
      line.id === getAddedLineId(receiptId, line.itemId)
        ? {...line, qtyOrdered: line.qtyReceived}
        : line,
    )
    .filter(line => line.qtyOrdered > 0);
  return lines.length > 0 ? {...order, lines} : {...order, status: 'closed'};
}

import {z} from 'zod';
import {idField, nameField, quantityField} from '../../common/fields.js';
import {createStockError} from '../../ledger/errors.js';
import {mergeLines} from '../../ledger/lines.js';
import {assertOrderQuantity} from '../items/orderQuantity.js';
import {scaleComponents} from './workOrders.js';

/** `itemId` is the order's product or one of its components. */
export const scrapLineSchema = z.object({
  itemId: idField,
  qty: quantityField,
  reason: nameField,
});

export function assertScrapValid(posting, order, scrapLines) {
  const itemIds = new Set(
    [order, ...order.components].map(({itemId}) => itemId),
  );
  for (const {itemId, qty} of scrapLines) {
    const item = posting.getItem(itemId);
    if (!itemIds.has(itemId)) {
      throw createStockError('NOT_ON_ORDER', {
        sku: item.sku,
        number: order.number,
      });
    }
    assertOrderQuantity(item, qty, 'qty');
  }
}

/** Returns `order` with `addedLines`, and with the requirements to replace them. A negative `qty` removes scrap. */
export function addScrap(order, addedLines) {
  if (addedLines.length === 0) {
    return order;
  }
  const scrapLines = mergeLines(
    [...order.scrapLines, ...addedLines],
    line => line.itemId + line.reason,
  );
  return {
    ...order,
    scrapLines,
    components: scaleComponents({...order, scrapLines}, order.qtyPlanned),
  };
}

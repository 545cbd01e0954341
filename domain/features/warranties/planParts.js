import {memoize, sortBy} from 'es-toolkit';
import {getBinStockId} from '../../common/codes.js';
import {subtractDecimals} from '../../common/decimal.js';
import {quantityField} from '../../common/fields.js';
import {listUsableStock} from '../../ledger/availability.js';
import {distributeQty} from '../../ledger/lines.js';
import {createWarrantyError} from './errors.js';

/**
 * Returns `{item, stocks, portions, excessQty}` for each of a repair's `lines`, or null for a service or an
 * incomplete line. A line takes from its `stockId` first, and then in picking order.
 */
export function planParts(state, lines, today) {
  const listStocks = memoize(itemId =>
    listUsableStock(state, itemId, today).map(stock => ({
      ...stock,
      id: getBinStockId(stock),
      remainingQty: stock.qty,
    })),
  );
  return lines.map(({itemId, qty, stockId}) => {
    const item = state.get('items', itemId);
    if (
      !item ||
      item.kind === 'service' ||
      !quantityField.safeParse(qty).success
    ) {
      return null;
    }
    const stocks = listStocks(itemId);
    const {portions, excessQty} = distributeQty(
      qty,
      sortBy(stocks, [stock => stock.id !== stockId]),
      stock => stock.remainingQty,
    );
    for (const portion of portions) {
      portion.target.remainingQty = subtractDecimals(
        portion.target.remainingQty,
        portion.qty,
      );
    }
    return {item, stocks, portions, excessQty};
  });
}

/** Returns the `lines` of `claimRepairSchema` that `planParts` gives. Throws when a part is short. */
export function buildRepairLines(state, lines, today) {
  return planParts(state, lines, today).flatMap((plan, index) => {
    const {itemId} = lines[index];
    if (plan?.excessQty > 0) {
      throw createWarrantyError('PART_SHORTAGE', {
        field: `lines.${index}.qty`,
        sku: plan.item.sku,
      });
    }
    return (
      plan?.portions.map(({target, qty}) => ({
        itemId,
        qty,
        lotOrSerial: target.lotOrSerial,
        fromBinId: target.binId,
      })) ?? {itemId, qty: lines[index].qty}
    );
  });
}

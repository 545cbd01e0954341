import {difference, groupBy, sortBy} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {sumDecimals} from '../../common/decimal.js';
import {createLinesField, idField} from '../../common/fields.js';
import {deductQty} from '../../ledger/lines.js';
import {putReservingOrder} from '../../ledger/reservations.js';
import {
  createReferenceShape,
  createTransactionSchema,
  stockLineSchema,
} from '../../ledger/schemas.js';
import {SALES_ORDER_ACTIONS, salesOrderRecord} from '../sales/salesOrders.js';
import {createFulfilmentError} from './errors.js';
import {
  assignPickedStock,
  listCartonsToOpen,
  listPutBacks,
} from './putBacks.js';
import {assertStaged} from './staging.js';

/** Returns the cartons that stay closed when the put-backs among `lines` are taken out of `order`. */
function listClosedCartons(posting, order, lines) {
  const linesByItemId = groupBy(lines, line => line.itemId);
  const openedCartons = listPutBacks(order).flatMap(({itemId, qty}) => {
    const itemLines = linesByItemId[itemId];
    const cartons = itemLines ? listCartonsToOpen(order, itemLines) : [];
    if (cartons.length > 0 && sumDecimals(itemLines) > qty) {
      throw createFulfilmentError('PUT_BACK_LIMIT', {
        qty,
        sku: posting.getItem(itemId).sku,
        number: order.number,
      });
    }
    return cartons;
  });
  return difference(order.cartons, openedCartons);
}

/** Only stock that a line needs sends the order back to picking. */
function getNextStage(before, after) {
  if (after.pickedStock.length === 0) {
    return {status: 'open', pickerName: null};
  }
  const hasLostStock = after.lines.some(
    (line, index) => line.qtyPicked < before.lines[index].qtyPicked,
  );
  return hasLostStock ? {status: 'picking'} : {};
}

export default {
  schema: createTransactionSchema('unpick', {
    ...createReferenceShape('salesOrder'),
    lines: createLinesField(stockLineSchema.extend({toBinId: idField})),
  }),
  permission: 'fulfil',
  category: 'move',

  applyEffects(posting, transaction) {
    const storedOrder = posting.getOrder(
      transaction,
      SALES_ORDER_ACTIONS.unpick,
    );
    const isCancelled = storedOrder.status === 'cancelled';
    const order = {
      ...storedOrder,
      // Putting a cancelled order away implies opening its cartons.
      cartons: isCancelled
        ? []
        : listClosedCartons(posting, storedOrder, transaction.lines),
    };
    assertStaged(posting, order, transaction.lines);
    const pickedStock = order.pickedStock.map(pickedLine => ({...pickedLine}));
    const pickedStockByLotId = groupBy(pickedStock, getLotId);
    const fromBinId = posting.getSystemBin('staging').id;
    for (const line of transaction.lines) {
      posting.assertManualBin(line.toBinId);
      posting.moveStock({...line, fromBinId});
      // What came from the destination is deducted first, so the rest still names its own bin.
      deductQty(
        line.qty,
        sortBy(pickedStockByLotId[getLotId(line)], [
          pickedLine => pickedLine.fromBinId === line.toBinId,
        ]).reverse(),
      );
    }
    order.pickedStock = pickedStock.filter(pickedLine => pickedLine.qty > 0);
    order.lines = assignPickedStock(order).lines;
    putReservingOrder(
      posting.state,
      salesOrderRecord,
      isCancelled ? order : {...order, ...getNextStage(storedOrder, order)},
    );
  },
};

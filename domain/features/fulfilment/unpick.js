import {groupBy, sortBy} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {subtractDecimals} from '../../common/decimal.js';
import {createLinesField, idField} from '../../common/fields.js';
import {copyOrder, distributeQty} from '../../ledger/lines.js';
import {putReservingOrder} from '../../ledger/reservations.js';
import {
  createReferenceShape,
  createTransactionSchema,
  stockLineSchema,
} from '../../ledger/schemas.js';
import {SALES_ORDER_ACTIONS, salesOrderRecord} from '../sales/salesOrders.js';
import {assertStaged} from './staging.js';

/** Subtracts `qty` from the `field` of `records`, starting with the last record. */
function deductQty(records, field, qty) {
  for (const portion of distributeQty(
    qty,
    [...records].reverse(),
    record => record[field],
  ).portions) {
    portion.target[field] = subtractDecimals(
      portion.target[field],
      portion.qty,
    );
  }
}

export default {
  schema: createTransactionSchema('unpick', {
    ...createReferenceShape('salesOrder'),
    lines: createLinesField(stockLineSchema.extend({toBinId: idField})),
  }),
  permission: 'fulfil',
  category: 'move',

  applyEffects(posting, transaction) {
    const order = copyOrder(
      posting.getOrder(transaction, SALES_ORDER_ACTIONS.unpick),
    );
    const isCancelled = order.status === 'cancelled';
    if (isCancelled) {
      // Putting a cancelled order away implies opening its cartons.
      order.cartons = [];
    }
    assertStaged(posting, order, transaction.lines);
    const pickedStock = order.pickedStock.map(pickedLine => ({...pickedLine}));
    const pickedStockByLotId = groupBy(pickedStock, getLotId);
    const linesByItemId = groupBy(order.lines, line => line.itemId);
    const fromBinId = posting.getSystemBin('staging').id;
    for (const line of transaction.lines) {
      posting.assertManualBin(line.toBinId);
      posting.moveStock({...line, fromBinId});
      // What came from the destination is deducted first, so the rest still names its own bin.
      deductQty(
        sortBy(pickedStockByLotId[getLotId(line)], [
          pickedLine => pickedLine.fromBinId === line.toBinId,
        ]),
        'qty',
        line.qty,
      );
      deductQty(linesByItemId[line.itemId], 'qtyPicked', line.qty);
    }
    order.pickedStock = pickedStock.filter(pickedLine => pickedLine.qty > 0);
    const stage =
      order.pickedStock.length > 0
        ? {status: 'picking'}
        : {status: 'open', pickerName: null};
    putReservingOrder(
      posting.state,
      salesOrderRecord,
      isCancelled ? order : {...order, ...stage},
    );
  },
};

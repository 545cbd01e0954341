import {groupBy} from 'es-toolkit';
import {getLotId} from '../codes.js';
import {subtractDecimals} from '../decimal.js';
import {createLinesField, idField} from '../fields.js';
import {SALES_ORDER_ACTIONS} from '../sales/salesOrders.js';
import {copyOrder, distributeQty} from '../stock/lines.js';
import {
  createReferenceShape,
  createTransactionSchema,
  stockLineSchema,
} from '../stock/schemas.js';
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
    const allocations = order.allocations.map(allocation => ({...allocation}));
    const allocationsByLotId = groupBy(allocations, getLotId);
    const linesByItemId = groupBy(order.lines, line => line.itemId);
    const fromBinId = posting.getSystemBin('staging').id;
    for (const line of transaction.lines) {
      posting.assertManualBin(line.toBinId);
      posting.moveStock({...line, fromBinId});
      deductQty(allocationsByLotId[getLotId(line)], 'qty', line.qty);
      deductQty(linesByItemId[line.itemId], 'qtyPicked', line.qty);
    }
    order.allocations = allocations.filter(allocation => allocation.qty > 0);
    const stage =
      order.allocations.length > 0
        ? {status: 'picking'}
        : {status: 'open', pickerName: null};
    posting.state.put(
      'salesOrders',
      isCancelled ? order : {...order, ...stage},
    );
  },
};

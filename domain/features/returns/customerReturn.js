import {groupBy} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {
  addDecimals,
  prorateDecimal,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';
import {getEntryCost} from '../../ledger/entries.js';
import {describeStock} from '../../ledger/errors.js';
import {sumQtyBy} from '../../ledger/lines.js';
import {inboundLineSchema} from '../../ledger/schemas.js';
import {assertTracking} from '../../ledger/tracking.js';
import {summarizeStock} from '../fulfilment/staging.js';
import {assertNotSettled} from '../warranties/settledSerials.js';
import {createReturnError} from './errors.js';
import {createReturnSchema} from './schemas.js';

/** Returns `{itemId, lotOrSerial, qtyShipped, qtyReturned}` per item and lot that `order` shipped and that passes `isIncluded`. */
export function listShippedStock(order, isIncluded = () => true) {
  const returnedQtyByLotId = sumQtyBy(
    order.returns.filter(isIncluded),
    getLotId,
  );
  const pickedStock = order.status === 'shipped' ? order.pickedStock : [];
  return summarizeStock(pickedStock.filter(isIncluded)).map(
    ({qty, ...stock}) => ({
      ...stock,
      qtyShipped: qty,
      qtyReturned: returnedQtyByLotId.get(getLotId(stock)) ?? 0,
    }),
  );
}

export function allowsCustomerReturn(order) {
  return (
    order.status === 'shipped' &&
    sumDecimals(order.returns) < sumDecimals(order.pickedStock)
  );
}

function assertReturnable(shippedStock, qty, errorDetails) {
  if (!shippedStock) {
    throw createReturnError('NOT_SHIPPED', errorDetails);
  }
  const returnableQty = subtractDecimals(
    shippedStock.qtyShipped,
    shippedStock.qtyReturned,
  );
  if (qty > returnableQty) {
    throw createReturnError(
      returnableQty > 0 ? 'RETURN_LIMIT' : 'ALREADY_RETURNED',
      {...errorDetails, returnableQty},
    );
  }
}

/** Only the server's state holds the shipment; a device computes no costs. */
function listShipmentEntries(state, order) {
  const shipment = state
    .list('stockTxns')
    .find(({type, refId}) => type === 'shipment' && refId === order.id);
  return shipment?.entries ?? [];
}

/** Prorates cumulative quantities, so that partial returns add up to exactly the shipped value. */
function getReturnCost({qtyShipped, qtyReturned}, qty, shipmentEntries = []) {
  const shippedValue = sumDecimals(
    shipmentEntries,
    entry => -getEntryCost(entry),
  );
  return subtractDecimals(
    prorateDecimal(shippedValue, addDecimals(qtyReturned, qty), qtyShipped),
    prorateDecimal(shippedValue, qtyReturned, qtyShipped),
  );
}

export default {
  schema: createReturnSchema('salesOrder', inboundLineSchema),
  permission: 'receive',
  category: 'customerReturn',
  defaultBinKind: 'quarantine',

  applyEffects(posting, transaction) {
    const order = posting.getOrder(transaction, ['shipped']);
    const quarantine = posting.getSystemBin('quarantine');
    const itemIds = new Set(transaction.lines.map(line => line.itemId));
    const shippedByLotId = new Map(
      listShippedStock(order, stock => itemIds.has(stock.itemId)).map(stock => [
        getLotId(stock),
        stock,
      ]),
    );
    const entriesByLotId = groupBy(
      listShipmentEntries(posting.state, order),
      getLotId,
    );
    for (const line of transaction.lines) {
      const item = posting.getItem(line.itemId);
      const shippedStock = shippedByLotId.get(getLotId(line));
      const shipmentEntries = entriesByLotId[getLotId(line)];
      assertTracking(item, line);
      assertReturnable(shippedStock, line.qty, {
        ...describeStock(item, line.lotOrSerial),
        number: order.number,
      });
      assertNotSettled(posting.state, order, line);
      if (line.toBinId && line.toBinId !== quarantine.id) {
        throw createReturnError('QUARANTINE_REQUIRED', {
          binCode: quarantine.code,
        });
      }
      posting.moveStock({
        ...line,
        toBinId: quarantine.id,
        totalCost: getReturnCost(shippedStock, line.qty, shipmentEntries),
        refLineId: shipmentEntries?.[0].refLineId,
      });
      shippedStock.qtyReturned = addDecimals(
        shippedStock.qtyReturned,
        line.qty,
      );
    }
    posting.state.put('salesOrders', {
      ...order,
      returns: summarizeStock([...order.returns, ...transaction.lines]),
    });
  },
};

import {z} from 'zod';
import {foldCase, getLotId} from '../../common/codes.js';
import {defineErrors} from '../../common/errors.js';
import {indexRecords} from '../../common/indexRecords.js';

const createSerialError = defineErrors({
  SERIAL_WITH_CUSTOMER: [
    409,
    'Shipped to a customer and not returned: {{serials}}. Check the number, or record a customer return.',
  ],
});

const MAX_LISTED_SERIAL_COUNT = 10;

/** The field of the transactions that call `checkShippedSerials`. */
export const SHIPPED_SERIALS_SHAPE = {
  shippedSerialsConfirmed: z.boolean().optional(),
};

/**
 * Returns `{itemId, lotOrSerial, orderNumber}` for each shipment in `state` of the lot or serial `code`,
 * in any letter case, that its order has not taken back.
 */
export function listUnreturnedShipments(state, code) {
  const key = foldCase(code);
  return state.find('salesOrders', 'shippedCode', key).flatMap(order =>
    order.pickedStock
      .filter(
        stock =>
          foldCase(stock.lotOrSerial ?? '') === key &&
          !order.returns.some(
            returnedStock => getLotId(returnedStock) === getLotId(stock),
          ),
      )
      .map(({itemId, lotOrSerial}) => ({
        itemId,
        lotOrSerial,
        orderNumber: order.number,
      })),
  );
}

/** Returns the `lines` that bring a serial into stock. */
export function listIncomingSerials(state, lines) {
  return lines.filter(
    line =>
      line.lotOrSerial &&
      !line.fromBinId &&
      state.get('items', line.itemId)?.tracking === 'serial',
  );
}

/** `remoteShipments` are those that the server reported, for orders that `state` does not hold. */
function listShippedSerials(state, lines, remoteShipments = []) {
  const remoteShipmentsByCode = indexRecords(remoteShipments, ({lotOrSerial}) =>
    foldCase(lotOrSerial),
  );
  return listIncomingSerials(state, lines).flatMap(
    ({itemId, lotOrSerial}) =>
      [
        ...listUnreturnedShipments(state, lotOrSerial),
        ...(remoteShipmentsByCode.get(foldCase(lotOrSerial)) ?? []),
      ].find(shipment => shipment.itemId === itemId && shipment.orderNumber) ??
      [],
  );
}

/** Returns the question about the serials in `lines` that a customer holds, or null. */
export function findShippedSerialQuestion(state, lines, remoteShipments) {
  const names = listShippedSerials(state, lines, remoteShipments).map(
    ({lotOrSerial, orderNumber}) => `${lotOrSerial} (${orderNumber})`,
  );
  const serials = names
    .slice(0, MAX_LISTED_SERIAL_COUNT)
    .concat(names.length > MAX_LISTED_SERIAL_COUNT ? '…' : [])
    .join(', ');
  return serials ? createSerialError('SERIAL_WITH_CUSTOMER', {serials}) : null;
}

/**
 * Checks the posting's entries for serials that a customer holds. `shippedSerialsConfirmed` true accepts
 * them and false refuses them. Without it nobody could be asked, so they post with an exception.
 */
export function checkShippedSerials(posting) {
  const {state, entries, transaction} = posting;
  if (transaction.shippedSerialsConfirmed) {
    return;
  }
  for (const {orderNumber, ...serial} of listShippedSerials(state, entries)) {
    if (transaction.shippedSerialsConfirmed === false) {
      throw findShippedSerialQuestion(state, entries);
    }
    posting.raiseException('shippedSerial', {
      ...serial,
      details: {orderNumber},
    });
  }
}

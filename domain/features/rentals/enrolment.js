import {z} from 'zod';
import {parseLotId} from '../../common/codes.js';
import {createError} from '../../common/errors.js';
import {createLinesField} from '../../common/fields.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {findFleetUnit} from '../../ledger/availability.js';
import {findSerialBalance, isSerialItem} from '../../ledger/tracking.js';
import {createRentalError} from './errors.js';
import {rentalUnitInputSchema} from './units.js';

export const enrolmentBatchSchema = z.object({
  units: createLinesField(rentalUnitInputSchema),
});

/** Returns the DomainError that keeps a serial out of the fleet of `warehouseId`, or null. */
export function getEnrolmentError(state, {itemId, serial, warehouseId}) {
  const item = state.get('items', itemId);
  if (!item) {
    return createError('UNKNOWN_REFERENCE', {field: 'itemId', label: 'item'});
  }
  const details = {field: 'serial', serial, sku: item.sku};
  if (item.tracking !== 'serial') {
    return createRentalError('NOT_SERIAL_TRACKED', {
      ...details,
      field: 'itemId',
    });
  }
  if (findFleetUnit(state, {itemId, lotOrSerial: serial})) {
    return createRentalError('ALREADY_IN_FLEET', details);
  }
  const balance = findSerialBalance(state, {itemId, lotOrSerial: serial});
  const bin = balance && state.get('bins', balance.binId);
  if (bin?.warehouseId !== warehouseId) {
    return createRentalError('SERIAL_NOT_IN_STOCK', details);
  }
  return bin.kind === 'staging'
    ? createRentalError('SERIAL_STAGED', details)
    : null;
}

/** Returns the balance of the serial `lotId`, or null when it cannot be enrolled. */
export const findEnrollableBalance = memoizeByState(
  (state, lotId, warehouseId) => {
    const stock = parseLotId(lotId);
    const unit = {itemId: stock.itemId, serial: stock.lotOrSerial, warehouseId};
    return getEnrolmentError(state, unit)
      ? null
      : findSerialBalance(state, stock);
  },
);

/** Returns the ids of the serial-tracked items, of which only `itemId` when that is given. */
export function listSerialItemIds(state, itemId) {
  return (itemId ? [itemId] : state.listIndexKeys('balances', 'itemId')).filter(
    id => isSerialItem(state, id),
  );
}

/** Returns the balances of the serials of `itemIds` that can be enrolled. */
export function listEnrollableBalances(state, warehouseId, itemIds) {
  return itemIds
    .flatMap(itemId => state.find('balances', 'itemId', itemId))
    .filter(
      ({itemId, lotOrSerial: serial}) =>
        !getEnrolmentError(state, {itemId, serial, warehouseId}),
    );
}

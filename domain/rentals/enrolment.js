import {createError} from '../errors.js';
import {findSerialBalance} from '../stock/tracking.js';
import {createRentalError} from './errors.js';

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
  if (state.find('rentalUnits', 'serial', serial).length > 0) {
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

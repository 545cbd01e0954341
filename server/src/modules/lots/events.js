import {insertRows} from '../../database/bulk.js';

/**
 * Appends `[{itemId, lotOrSerial, type, details}]` to the history of lots and serials. An event is
 * a change that moves no stock and therefore has no ledger entry, such as a hold.
 */
export function recordLotEvents(trx, user, events) {
  const createdAt = new Date();
  const rows = events.map(({itemId, lotOrSerial, type, details = {}}) => ({
    itemId,
    lotOrSerial,
    type,
    details: JSON.stringify(details),
    userId: user.id,
    createdAt,
  }));
  return insertRows(trx, 'lot_events', rows);
}

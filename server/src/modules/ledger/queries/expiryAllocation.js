import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {chunk} from 'es-toolkit';
import {insertRows} from '../../../database/bulk.js';
import {runInTransaction} from '../../../database/transactions.js';
import {requestAllocation} from './allocation.js';

const ITEMS_PER_TRANSACTION = 200;

const getCounterName = warehouseId => `allocationDay.${warehouseId}`;

/** Returns each warehouse's `{warehouseId, today, allocatedDate}`. Reservations allow for expiry up to that date. */
export async function listAllocationScopes(db) {
  const rows = await db('warehouses')
    .leftJoin(
      'counters',
      'counters.name',
      db.raw('CONCAT(?, id)', [getCounterName('')]),
    )
    .select('id', 'timeZone', 'value');
  return rows.map(({id, timeZone, value}) => ({
    warehouseId: id,
    today: getDateInZone(Date.now(), timeZone),
    allocatedDate: value && getDateInZone(Number(value), 'UTC'),
  }));
}

/** Allocates the reserved items that have expiry dates again, in each warehouse whose date has changed. */
export async function allocateAfterExpiry(db) {
  for (const {warehouseId, today, allocatedDate} of await listAllocationScopes(
    db,
  )) {
    if (allocatedDate !== today) {
      const itemIds = await db('reservations')
        .where({warehouseId})
        .whereIn(
          'itemId',
          db('lots').select('itemId').where('expiryDate', '<=', today),
        )
        .distinct()
        .pluck('itemId');
      for (const ids of chunk(itemIds, ITEMS_PER_TRANSACTION)) {
        await runInTransaction(db, trx => requestAllocation(trx, ids));
      }
      await insertRows(
        db,
        'counters',
        [{name: getCounterName(warehouseId), value: Date.parse(today)}],
        ['value'],
      );
    }
  }
}

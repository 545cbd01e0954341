import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {insertRows} from '../src/database/bulk.js';

export {refuseRollback as down} from '../src/database/ddl.js';

/** Copies earlier check-outs for the utilization report. They get no rates, so their rent is never invoiced. */
export async function up(db) {
  if (!(await db('rental_checkouts').first('id'))) {
    return;
  }
  const [rows] = await db.raw(`
    SELECT checkout.id AS checkoutId, itemId, lotOrSerial AS serial, checkout.warehouseId, customerId,
      timeZone, occurredAt, returnedAt
    FROM (
      SELECT txnId, itemId, lotOrSerial, occurredAt,
        LEAD(occurredAt) OVER (PARTITION BY itemId, lotOrSerial ORDER BY id) AS returnedAt
      FROM ledger_entries WHERE type IN ('rentalOut', 'rentalIn')
    ) AS movement
    JOIN rental_checkouts AS checkout ON checkout.id = txnId
    JOIN warehouses ON warehouses.id = checkout.warehouseId
    ORDER BY occurredAt`);
  await insertRows(
    db,
    'unit_rentals',
    rows.map(({timeZone, occurredAt, returnedAt, ...rental}) => ({
      ...rental,
      startDate: getDateInZone(occurredAt, timeZone),
      returnDate:
        returnedAt && getDateInZone(Math.max(occurredAt, returnedAt), timeZone),
    })),
    ['checkoutId'],
  );
}

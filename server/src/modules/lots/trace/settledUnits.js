import {SETTLED_STATUSES} from '@aisleworks/domain/features/warranties/claims.js';
import {queryInChunks} from '../../../database/bulk.js';
import {getLotKey} from '../../ledger/queries/balances.js';

/** A replacement inherits the `salesOrderId` of the unit that it replaces, so it is identified by that serial. */
const getDeliveryKey = ({
  itemId,
  lotOrSerial,
  customerId,
  salesOrderId,
  replacedSerial,
}) =>
  JSON.stringify([
    itemId,
    lotOrSerial,
    customerId,
    replacedSerial ?? salesOrderId,
  ]);

/** Marks the `shipments` whose serial a claim has replaced or credited as returned. No ledger entry records that return. */
export async function deductSettledUnits(db, shipments) {
  const units = await queryInChunks(shipments.map(getLotKey), keys =>
    db('sold_units')
      .select('itemId', 'customerId', 'salesOrderId', 'replacedSerial', {
        lotOrSerial: 'serial',
      })
      .whereIn(['itemId', 'serial'], keys)
      .whereIn('status', SETTLED_STATUSES),
  );
  const settledKeys = new Set(units.map(getDeliveryKey));
  return shipments.map(({replacedSerial, ...shipment}) =>
    settledKeys.has(getDeliveryKey({...shipment, replacedSerial}))
      ? {...shipment, qtyReturned: shipment.qty, qtyAtCustomer: 0}
      : shipment,
  );
}

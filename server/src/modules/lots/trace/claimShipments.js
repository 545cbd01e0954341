import {sumFlowsByOrder} from '@aisleworks/domain/features/lots/reconciliation.js';
import {keyBy} from 'es-toolkit';
import {queryInChunks} from '../../../database/bulk.js';
import {getLotNames} from './destinations.js';

function findClaimHeaders(db, ids) {
  return queryInChunks(new Set(ids), part =>
    db('warranty_claims')
      .join('customers', 'customers.id', 'customerId')
      .select(
        'number',
        'status',
        'warehouseId',
        'customerId',
        'carrier',
        'trackingNo',
        {
          warrantyClaimId: 'warranty_claims.id',
          customerName: 'name',
          replacedSerial: 'serial',
        },
      )
      .whereIn('warranty_claims.id', part),
  );
}

/** Returns a row like those of `listShipments` for each part or replacement in `lots` that left on a warranty claim. */
export async function listClaimShipments(db, lots) {
  const issuedLots = lots.flatMap(lot =>
    sumFlowsByOrder(lot.flows, 'warrantyClaim').map(totals => ({
      lot,
      ...totals,
    })),
  );
  const claimsById = keyBy(
    await findClaimHeaders(
      db,
      issuedLots.map(({refId}) => refId),
    ),
    claim => claim.warrantyClaimId,
  );
  return issuedLots.map(({lot, refId, qtyShipped}) => ({
    ...getLotNames(lot),
    ...claimsById[refId],
    salesOrderId: null,
    shippedAt: lot.flows.find(flow => flow.refId === refId).occurredAt,
    cartons: [],
    qty: qtyShipped,
    qtyReturned: 0,
    qtyAtCustomer: qtyShipped,
  }));
}

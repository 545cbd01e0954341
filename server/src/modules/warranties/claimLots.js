import {uniqBy} from 'es-toolkit';
import {insertRows} from '../../database/bulk.js';
import {findOrderNumbers} from '../../records/orderNumbers.js';
import {addFlows, walkWorkOrders} from '../lots/trace/walk.js';

/** Stores the lots of the unit of `claim`: the order that made or bought it, and the lots of its components. */
export async function recordClaimLots(trx, {id: claimId, itemId, serial}) {
  const [origin] = await addFlows(trx, [{itemId, lotOrSerial: serial}]);
  const numbersById = await findOrderNumbers(
    trx,
    origin.flows.filter(
      ({category, qtyChange}) =>
        ['purchase', 'production'].includes(category) && qtyChange > 0,
    ),
  );
  const {lots} = await walkWorkOrders(trx, origin, 'backward');
  const lotItemIds = await trx('items')
    .whereIn(
      'id',
      lots.map(lot => lot.itemId),
    )
    .where({tracking: 'lot'})
    .pluck('id');
  const rows = [
    ...[...numbersById.values()].map(number => ({itemId, lotOrSerial: number})),
    ...lots.filter(lot => lotItemIds.includes(lot.itemId)),
  ].map(lot => ({claimId, lotItemId: lot.itemId, lotCode: lot.lotOrSerial}));
  await insertRows(
    trx,
    'warranty_claim_lots',
    uniqBy(rows, row => row.lotItemId + row.lotCode),
  );
}

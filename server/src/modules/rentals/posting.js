import {compact, uniq} from 'es-toolkit';
import {queryInChunks} from '../../database/bulk.js';
import {customerRepository} from '../partners/repository.js';
import {binRepository} from '../warehouses/bins/repository.js';
import {rentalCheckoutRepository, rentalUnitRepository} from './repository.js';

/** The shared lock keeps a record from being deleted before the posting commits. */
function findWithSharedLock(trx, repository, ids) {
  return queryInChunks(uniq(compact(ids)), part =>
    repository.findWhere(trx, query => query.whereIn('id', part).forShare()),
  );
}

/** Units are loaded for the serials of all lines and loaded balances, since a fleet unit is never usable stock. */
async function loadRecords(trx, {state, transactions, lines}) {
  const serials = [...lines, ...state.list('balances')]
    .filter(line => state.get('items', line.itemId)?.tracking === 'serial')
    .map(line => line.lotOrSerial);
  const rentalUnits = await rentalUnitRepository.findByColumn(
    trx,
    'serial',
    uniq(compact(serials)),
  );
  return {
    rentalUnits,
    bins: await findWithSharedLock(
      trx,
      binRepository,
      rentalUnits.map(unit => unit.returnBinId),
    ),
    customers: await findWithSharedLock(
      trx,
      customerRepository,
      transactions.map(transaction => transaction.customerId),
    ),
  };
}

export default [
  {repository: rentalCheckoutRepository},
  {repository: rentalUnitRepository, loadRecords},
];

import {insertRows, queryInChunks} from '../../../database/bulk.js';
import {findBalances} from '../queries/balances.js';
import {findObservations} from '../queries/observations.js';

/** Locks pallets in code order. Every posting that moves a pallet or adds to it holds this lock. */
export function lockPallets(trx, palletCodes) {
  return insertRows(
    trx,
    'pallet_locks',
    palletCodes.toSorted().map(code => ({code})),
    ['code'],
  );
}

/** Loads the `balances` of `palletCodes`, and the `observations` of each bin since a queued move took a pallet from it. */
export async function loadPallets(trx, palletCodes, transactions) {
  return {
    balances: await queryInChunks(palletCodes, codes =>
      findBalances(trx, query => query.whereIn('palletCode', codes)),
    ),
    observations: await queryInChunks(
      transactions.filter(
        ({palletCode, fromBinId, createdAt}) =>
          palletCode && fromBinId && createdAt,
      ),
      moves =>
        findObservations(trx, query =>
          moves.forEach(({fromBinId, createdAt}) =>
            query.orWhereRaw('(binId = ? AND occurredAt > ?)', [
              fromBinId,
              new Date(createdAt),
            ]),
          ),
        ),
    ),
  };
}

import {mergeLines} from '@aisleworks/domain/ledger/lines.js';
import {getReservationId} from '@aisleworks/domain/ledger/reservations.js';
import {isSerialItem} from '@aisleworks/domain/ledger/tracking.js';
import {findHandler} from '@aisleworks/domain/transactions.js';
import {queryInChunks} from '../../../database/bulk.js';
import {findBalances, findLotsInAnyCase} from '../queries/balances.js';
import {
  findReservations,
  loadLockedReservations,
} from '../queries/reservations.js';

/**
 * Loads the `reservations`, `balances` and `lots` that `Posting.assertUnreserved` reads: each order's own
 * reservations and, for an item of which one takes more than that, its whole queue and stock. The stock of a
 * serial-tracked item is read from its totals (serials/posting.js).
 */
export async function loadReservations(trx, state, transactions) {
  const demands = mergeLines(
    transactions
      .filter(transaction => findHandler(transaction).takesReservedStock)
      .flatMap(({refId, lines}) =>
        lines.map(({itemId, qty}) => ({refId, itemId, qty})),
      ),
    getReservationId,
  );
  const reservationsById = await loadLockedReservations(trx, demands);
  const itemIds = new Set(
    demands
      .filter(
        demand =>
          demand.qty >
          (reservationsById.get(getReservationId(demand))?.qty ?? 0),
      )
      .map(demand => demand.itemId),
  );
  const findByItem = (findRecords, ids = itemIds) =>
    queryInChunks(ids, part =>
      findRecords(trx, query => query.whereIn('itemId', part)),
    );
  const balances = await findByItem(
    findBalances,
    [...itemIds].filter(id => !isSerialItem(state, id)),
  );
  return {
    reservations: [
      ...reservationsById.values(),
      ...(await findByItem(findReservations)),
    ],
    balances,
    lots: await findLotsInAnyCase(trx, balances),
  };
}

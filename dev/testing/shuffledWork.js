// Posts offline work in another order than it was done, on a `createTestWarehouse` context.
import {randomUUID} from 'node:crypto';
import {
  evaluateStockTransaction,
  parseStockTransaction,
} from '@aisleworks/domain/transactions.js';
import {sortBy} from 'es-toolkit';

export const getTime = minuteCount =>
  new Date(Date.UTC(2027, 0, 1, 0, minuteCount)).toISOString();

/** Posts queued work on a state with the whole history, as the server has it. Returns the refusal, if any. */
export function postStep({state, user, warehouseId}, {input, time}) {
  const transaction = parseStockTransaction({
    id: randomUUID(),
    ...input,
    warehouseId,
    createdAt: time,
    replicaPosition: {
      deviceId: randomUUID(),
      sequenceNumber: 0,
      time: getTime(0),
    },
  });
  const {error, changes, entries, countCorrections} = evaluateStockTransaction(
    state,
    transaction,
    {user, now: getTime(60), hasHistory: true, isQueued: true},
  );
  if (!error) {
    state.applyChanges(changes);
    for (const entry of [...entries, ...countCorrections]) {
      state.put('ledgerEntries', {...entry, id: randomUUID()});
    }
  }
  return error;
}

export function drawArrivals(random, steps) {
  return sortBy(
    steps.map(step => ({...step, sortKey: random.drawInteger(0, 1e6)})),
    ['sortKey'],
  );
}

/** Returns the quantities by bin code, followed by the pallet code if there is one. */
export function readStock(state) {
  return Object.fromEntries(
    state
      .list('balances')
      .map(balance => [
        state.get('bins', balance.binId).code + (balance.palletCode ?? ''),
        balance.qty,
      ]),
  );
}

// A queued move can arrive after a later one, which was then booked from the bin that the pallet had already left.
import {minBy} from 'es-toolkit';
import {getBalanceQty} from '../../ledger/availability.js';
import {getSideKey, isPalletMoveAfter} from '../../ledger/balanceHistory.js';
import {changeBalance} from '../../ledger/changeBalance.js';
import {correctCount} from '../../ledger/countCorrections.js';
import {buildValuedEntry} from '../../ledger/entries.js';
import {
  findLaterObservation,
  getPostedVariance,
} from '../../ledger/observations.js';

/** Returns the entries of the pallet's first move after the posting's time. */
export function listNextMoveEntries({state, occurredAt}, palletCode) {
  const entries = state
    .list('ledgerEntries')
    .filter(entry => isPalletMoveAfter(entry, palletCode, occurredAt));
  const firstEntry = minBy(entries, entry => Date.parse(entry.occurredAt));
  return entries.filter(entry => entry.occurredAt === firstEntry.occurredAt);
}

/** `movement` names the goods on the pallet. Its bins need not be in the state. */
function buildRouteEntry(posting, movement, fields) {
  const {toBinId} = posting.transaction;
  const {itemId, lotOrSerial, fromPalletCode, toPalletCode, qty} = movement;
  return {
    ...buildValuedEntry(posting, {
      itemId,
      lotOrSerial,
      fromPalletCode,
      toPalletCode,
      qty,
      fromBinId: toBinId,
      toBinId,
    }),
    isRouteOnly: true,
    ...fields,
  };
}

/** A count of the destination before the pallet's next move found it there, and booked it as loose surplus. */
function removeSurplus(posting, nextEntry) {
  const {state, occurredAt, transaction} = posting;
  const key = {
    ...getSideKey(nextEntry, 'from'),
    binId: transaction.toBinId,
    palletCode: null,
  };
  const observation = findLaterObservation(state, key, occurredAt);
  const qty =
    observation?.occurredAt < nextEntry.occurredAt &&
    Math.min(
      nextEntry.qty,
      getPostedVariance(state, observation),
      getBalanceQty(state, key),
    );
  if (qty > 0) {
    changeBalance(posting, key, -qty);
    correctCount(posting, observation, key, -qty);
  }
}

/**
 * Books a move that leaves the pallet where it is recorded, so that work which arrives still later finds the pallet where it stood.
 * `movements` say where it was recorded: the next move's entries, before which it returns there, or its balances.
 */
export function bookRouteEntries(posting, movements) {
  const {toBinId} = posting.transaction;
  for (const movement of movements) {
    const {fromBinId, occurredAt: nextTime} = movement;
    posting.entries.push(buildRouteEntry(posting, movement, {fromBinId}));
    if (fromBinId !== toBinId) {
      removeSurplus(posting, movement);
      posting.entries.push(
        buildRouteEntry(posting, movement, {
          toBinId: fromBinId,
          occurredAt: new Date(Date.parse(nextTime) - 1).toISOString(),
        }),
      );
    }
  }
}

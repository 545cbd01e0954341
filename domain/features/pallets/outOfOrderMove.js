// A queued move can arrive after a later one, which was then booked from the bin that the pallet had already left.
import {minBy} from 'es-toolkit';
import {isPalletMoveAfter} from '../../ledger/balanceHistory.js';
import {buildValuedEntry} from '../../ledger/entries.js';

/** Returns the entries of the pallet's first move after the posting's time. */
export function listNextMoveEntries({state, occurredAt}, palletCode) {
  const entries = state
    .list('ledgerEntries')
    .filter(entry => isPalletMoveAfter(entry, palletCode, occurredAt));
  const firstEntry = minBy(entries, entry => Date.parse(entry.occurredAt));
  return entries.filter(entry => entry.occurredAt === firstEntry.occurredAt);
}

/**
 * Books the move, and its return just before `nextEntries`. No balance changes, but work that arrives
 * still later finds the pallet in the bin in which it stood.
 */
export function bookOvertakenMove(posting, nextEntries) {
  const {toBinId} = posting.transaction;
  for (const nextEntry of nextEntries) {
    const {fromBinId: formerBinId, fromWarehouseId} = nextEntry;
    if (formerBinId === toBinId || fromWarehouseId !== posting.warehouse.id) {
      continue;
    }
    const entry = buildValuedEntry(posting, {
      ...nextEntry,
      category: 'move',
      refLineId: null,
      fromBinId: toBinId,
      toBinId,
    });
    const returnTime = new Date(Date.parse(nextEntry.occurredAt) - 1);
    posting.entries.push(
      {...entry, fromBinId: formerBinId, isOvertaken: true},
      {
        ...entry,
        toBinId: formerBinId,
        isOvertaken: true,
        occurredAt: returnTime.toISOString(),
      },
    );
  }
}

// A late pallet move corrects the later counts of its two bins. With other late work, that may be inexact.
import {uniq} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {
  findPalletRoute,
  isPhysicalMovement,
  listLotEntries,
} from '../../ledger/balanceHistory.js';
import {MANUAL_BIN_KINDS} from '../../ledger/bins.js';
import {requestRecount} from '../../ledger/countCorrections.js';
import {getPostedVariance} from '../../ledger/observations.js';
import {listPalletCodes} from '../../ledger/pallets.js';
import {isSerialItem} from '../../ledger/tracking.js';

function hasLaterMovement({state, occurredAt, transaction}, key) {
  return listLotEntries(state, key).some(
    entry =>
      entry.occurredAt > occurredAt &&
      isPhysicalMovement(entry) &&
      (entry.fromBinId === transaction.toBinId ||
        listPalletCodes([entry]).includes(key.palletCode)),
  );
}

function listUncertainBinIds(posting, key) {
  const {state, occurredAt, now} = posting;
  const {toBinId} = posting.transaction;
  const counts = state
    .find('observations', 'lotId', getLotId(key))
    .filter(count => count.occurredAt > occurredAt);
  const [sourceCounts, destinationCounts] = [key.binId, toBinId].map(binId =>
    counts.filter(count => count.binId === binId && !count.palletCode),
  );
  if (sourceCounts.length + destinationCounts.length === 0) {
    return [];
  }
  const lastBinId =
    findPalletRoute(state, key, occurredAt)?.getBinIdAt(now) ?? toBinId;
  // A count of the pallet was booked in the wrong bin, where the counts of that bin have met it.
  if (counts.some(count => count.palletCode === key.palletCode)) {
    return [key.binId, toBinId, lastBinId];
  }
  const isWrittenOff =
    !isSerialItem(state, key.itemId) &&
    sourceCounts.some(count => getPostedVariance(state, count, key) < 0);
  const isSurplusUsed =
    destinationCounts.some(count => getPostedVariance(state, count) > 0) &&
    (destinationCounts.length > 1 || hasLaterMovement(posting, key));
  // A write-off has absorbed any other late work on the pallet.
  return [isSurplusUsed && toBinId, isWrittenOff && lastBinId].filter(Boolean);
}

/** Asks for the recounts that the move of the pallet balance `key` needs. */
export function requestMoveRecounts(posting, key) {
  for (const binId of uniq(listUncertainBinIds(posting, key))) {
    const bin = posting.state.get('bins', binId);
    if (
      MANUAL_BIN_KINDS.includes(bin?.kind) &&
      bin.warehouseId === posting.warehouse.id
    ) {
      requestRecount(posting, {...key, binId, palletCode: null});
    }
  }
}

import {subtractDecimals, sumDecimals} from '../../common/decimal.js';
import {getBalanceQty} from '../../ledger/availability.js';
import {
  findPalletRoute,
  followPallet,
  getBalanceQtyAt,
  isPhysicalMovement,
  listBalanceEntries,
} from '../../ledger/balanceHistory.js';
import {requestRecount} from '../../ledger/countCorrections.js';
import {createStockError, describeStock} from '../../ledger/errors.js';
import {hasUnitMovedSince} from '../../ledger/lateUnitWork.js';
import {
  findLaterObservation,
  isConcurrent,
  listBinKeys,
  listObservations,
  wasCorrectedDownstream,
} from '../../ledger/observations.js';

export function describeCountLine(posting, line) {
  return {
    ...describeStock(
      posting.getItem(line.itemId),
      line.lotOrSerial,
      line.palletCode,
    ),
    binCode: posting.getBin(line.binId).code,
  };
}

/** Returns the keys of the balances that `observation` covers. */
function listCountedKeys(state, observation) {
  return observation.palletCode
    ? [observation]
    : listBinKeys(state, observation).filter(
        key => !observation.excludedPalletCodes.includes(key.palletCode),
      );
}

/** Returns true when a later count has seen everything that `observation` did. It misses a pallet that had left. */
export function isSuperseded(state, observation) {
  const laterCount = findLaterObservation(
    state,
    observation,
    observation.occurredAt,
  );
  return Boolean(
    laterCount &&
    (laterCount.palletCode ||
      listCountedKeys(state, observation).every(
        key =>
          (findPalletRoute(state, key, observation.occurredAt)?.getBinIdAt(
            laterCount.occurredAt,
          ) ?? key.binId) === key.binId,
      )),
  );
}

/** Returns the recorded quantity of what `observation` covers: the current one, or that at `time`. */
function getRecordedQty(state, observation, time) {
  return sumDecimals(listCountedKeys(state, observation), key =>
    time
      ? getBalanceQtyAt(state, key, time)
      : getBalanceQty(state, followPallet(state, key, observation.occurredAt)),
  );
}

function createRecountError(posting, observation) {
  return createStockError('RECOUNT_NEEDED', {
    ...describeCountLine(posting, observation),
    expectedQty: observation.expectedQty,
    currentQty: getRecordedQty(posting.state, observation),
  });
}

const isTimed = posting => posting.hasHistory && posting.transaction.createdAt;

/** Returns true when the author knew of `event`, a ledger entry or another count, before counting. */
function wasSeen({state, position}, observation, event) {
  return (
    event.occurredAt <= observation.startedAt &&
    (position
      ? event.postedAt <= position.time
      : observation.expectedQty ===
        getRecordedQty(state, observation, observation.occurredAt))
  );
}

/** Throws when the newest count of the balance has another result, and may be the earlier or the later one. */
export function assertNoConcurrentCount(posting, observation) {
  const other = listObservations(posting.state, observation).at(-1);
  if (
    isTimed(posting) &&
    !posting.isApproved &&
    other &&
    other.countedQty !== observation.countedQty &&
    (isConcurrent(observation, other) || isConcurrent(other, observation)) &&
    !wasSeen(posting, observation, other)
  ) {
    throw createRecountError(posting, observation);
  }
}

/**
 * An approved count passed the checks when it arrived. A movement since then that it may or may not include
 * asks for a recount, as it would after a posted count. Only a device's clock makes a later time uncertain.
 */
function reportUncertainMovements(posting, observation, entries) {
  const {occurredAt} = observation;
  if (
    entries.some(
      entry =>
        entry.postedAt > occurredAt &&
        (entry.deviceId || entry.occurredAt <= occurredAt),
    )
  ) {
    requestRecount(posting, observation);
  }
}

/**
 * Returns the counted quantity less the balance at the count's time. Without that time or the history,
 * the balance must still be the expected one. Throws when a movement may or may not have been counted.
 */
export function getVariance(posting, observation) {
  if (hasUnitMovedSince(posting, observation)) {
    return 0;
  }
  const {state, occurredAt} = posting;
  const currentQty = getRecordedQty(state, observation);
  const variance = subtractDecimals(
    observation.countedQty,
    getRecordedQty(state, observation, occurredAt),
  );
  const uncertainEntries = listCountedKeys(state, observation)
    .flatMap(key => listBalanceEntries(state, key))
    .filter(
      entry =>
        isPhysicalMovement(entry) &&
        isConcurrent(observation, entry) &&
        !wasSeen(posting, observation, entry),
    );
  if (posting.isApproved) {
    reportUncertainMovements(posting, observation, uncertainEntries);
  }
  const isUncertain = isTimed(posting)
    ? !posting.isApproved && uncertainEntries.length > 0
    : currentQty !== observation.expectedQty;
  if (
    isUncertain ||
    variance < -currentQty ||
    (variance !== 0 && wasCorrectedDownstream(state, observation))
  ) {
    throw createRecountError(posting, observation);
  }
  return variance;
}

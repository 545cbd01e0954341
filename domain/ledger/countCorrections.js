import {getLaterDate} from '../common/dates.js';
import {getRemainder, subtractDecimals} from '../common/decimal.js';
import {getBalanceQty} from './availability.js';
import {changeBalance} from './changeBalance.js';
import {buildValuedEntry} from './entries.js';
import {
  getPostedVariance,
  isConcurrent,
  listObservations,
} from './observations.js';

/** Returns the movement into or out of the company that changes the balance `key` by `qtyChange`. */
export function buildVarianceMovement(
  {itemId, lotOrSerial, binId, palletCode},
  qtyChange,
) {
  const side = qtyChange > 0 ? 'to' : 'from';
  return {
    itemId,
    lotOrSerial,
    qty: Math.abs(qtyChange),
    [`${side}BinId`]: binId,
    [`${side}PalletCode`]: palletCode,
  };
}

function postCountCorrection(posting, observation, key, qtyChange) {
  const movement = {
    ...buildVarianceMovement(key, qtyChange),
    category: 'count',
    unitCost: observation.unitCost,
  };
  posting.countCorrections.push({
    ...buildValuedEntry(posting, movement),
    occurredAt: getLaterDate(observation.occurredAt, posting.occurredAt),
    originalOccurredAt: observation.occurredAt,
    countTxnId: observation.txnId,
  });
}

/** Returns the part of a correction of the pallet balance `key` that belongs to the bin's loose stock. */
function getLooseCorrection(state, observation, key, qtyChange) {
  return qtyChange > 0
    ? Math.min(
        getRemainder(qtyChange, -getPostedVariance(state, observation, key)),
        qtyChange,
        getBalanceQty(state, key),
      )
    : -Math.min(-qtyChange, getBalanceQty(state, observation));
}

/**
 * Offsets a movement of the balance `key` in the variance of the `observation` that includes it, so the
 * quantity stays as counted. A count of the whole bin fixes only the total, so the pallet still changes.
 */
export function correctCount(posting, observation, key, qtyChange) {
  const looseChange =
    key.palletCode && !observation.palletCode
      ? getLooseCorrection(posting.state, observation, key, qtyChange)
      : 0;
  if (looseChange !== 0) {
    const looseKey = {...key, binId: observation.binId, palletCode: null};
    changeBalance(posting, key, -looseChange);
    changeBalance(posting, looseKey, looseChange);
    postCountCorrection(posting, observation, looseKey, looseChange);
  }
  if (looseChange !== qtyChange) {
    postCountCorrection(
      posting,
      observation,
      key,
      subtractDecimals(qtyChange, looseChange),
    );
  }
}

/** Asks for a count of the balance `key` that is later than `posting`. */
export function requestRecount(posting, key) {
  posting.raiseException('recount', {
    itemId: key.itemId,
    lotOrSerial: key.lotOrSerial,
    details: {
      movedAt: posting.occurredAt,
      palletCode: key.palletCode,
      binId: key.binId,
      binCode: posting.getBin(key.binId).code,
    },
  });
}

/** Only the newest count decides a balance, and one that the mover's device had seen came first. */
export function requestRecountIfConcurrent(posting, key) {
  const {position, occurredAt} = posting;
  const observation = listObservations(posting.state, key).at(-1);
  if (
    observation?.postedAt > (position?.time ?? occurredAt) &&
    isConcurrent(observation, {occurredAt, deviceId: position?.deviceId})
  ) {
    requestRecount(posting, key);
  }
}

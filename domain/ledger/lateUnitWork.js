import {getLotId} from '../common/codes.js';
import {isFleetUnit} from './availability.js';
import {isPhysicalMovement, listLotEntries} from './balanceHistory.js';
import {isConcurrent} from './observations.js';

// A check-out takes a fleet unit from any bin, and a count can neither lose nor find one. The unit is
// therefore where its latest movement or count says, and late work on it corrects no count.

function isLateUnitWork({state, mayBeLate}, stock) {
  return mayBeLate && isFleetUnit(state, stock);
}

/** Returns true when the fleet unit `stock` was moved, or seen by a count, after the queued work of `posting`. */
export function hasLaterUnitLocation(posting, stock) {
  const {state, occurredAt, position} = posting;
  const isLaterSighting = observation =>
    observation.countedQty > 0 &&
    observation.occurredAt > occurredAt &&
    !isConcurrent(observation, {occurredAt, deviceId: position.deviceId});
  return (
    isLateUnitWork(posting, stock) &&
    (listLotEntries(state, stock).some(
      entry => isPhysicalMovement(entry) && entry.occurredAt > occurredAt,
    ) ||
      state
        .find('observations', 'lotId', getLotId(stock))
        .some(isLaterSighting))
  );
}

/** `posting.moveStock` for a `movement` between two bins, which may be that of a fleet unit. */
export function moveBetweenBins(posting, movement) {
  posting.moveStock(
    isLateUnitWork(posting, movement)
      ? {...movement, observedAfter: posting.now}
      : movement,
  );
}

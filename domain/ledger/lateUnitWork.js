import {maxBy, pick} from 'es-toolkit';
import {getLotId} from '../common/codes.js';
import {isFleetUnit} from './availability.js';
import {isPhysicalMovement, listLotEntries} from './balanceHistory.js';
import {keepsPallet} from './pallets.js';

// A check-out takes a fleet unit from any bin, so only its latest movement tells where it is. A count can
// neither lose nor find one, so late work on it has no variance to correct.

/** Returns the entries of `stock` after the queued work of `posting`, or null unless it is a fleet unit. */
function listLaterUnitEntries({state, mayBeLate, occurredAt}, stock) {
  return mayBeLate && isFleetUnit(state, stock)
    ? listLotEntries(state, stock).filter(
        entry => entry.occurredAt > occurredAt,
      )
    : null;
}

/** A pallet's move is left out, because the late work may have taken the unit off that pallet. */
export function hasUnitMovedSince(posting, stock) {
  return Boolean(
    listLaterUnitEntries(posting, stock)?.some(
      entry => isPhysicalMovement(entry) && !keepsPallet(entry),
    ),
  );
}

/** Returns true for a fleet unit's late `movement`, unless a count found a variance before the unit joined the fleet. */
export function bypassesCounts(posting, movement) {
  return Boolean(
    movement.fromBinId &&
    movement.toBinId &&
    !movement.observedAfter &&
    !keepsPallet(movement) &&
    listLaterUnitEntries(posting, movement)?.every(
      ({category}) => category !== 'count',
    ),
  );
}

/** Tells managers when a `movement` that bypasses counts takes its unit away from where a later one saw it. A count cannot settle that. */
export function reportContradictedCount(posting, movement) {
  const sighting = maxBy(
    posting.state
      .find('observations', 'lotId', getLotId(movement))
      .filter(
        ({countedQty, occurredAt}) =>
          countedQty > 0 && occurredAt > posting.occurredAt,
      ),
    ({occurredAt}) => Date.parse(occurredAt),
  );
  if (
    sighting?.binId === movement.fromBinId &&
    sighting.binId !== movement.toBinId &&
    !hasUnitMovedSince(posting, movement)
  ) {
    const [fromCode, toCode] = [movement.fromBinId, movement.toBinId].map(
      id => posting.getBin(id).code,
    );
    posting.raiseException('lateWork', {
      ...pick(movement, ['itemId', 'lotOrSerial']),
      details: {
        code: 'COUNTED_SINCE',
        error: `This unit was taken from ${fromCode} to ${toCode}, but a later count saw it in ${fromCode}.`,
      },
    });
  }
}

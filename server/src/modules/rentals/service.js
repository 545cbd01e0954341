import {createError} from '@aisleworks/domain/common/errors.js';
import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {getEnrolmentError} from '@aisleworks/domain/features/rentals/enrolment.js';
import {createRentalError} from '@aisleworks/domain/features/rentals/errors.js';
import {
  assertUnitActionAllowed,
  assertUnitNotOut,
  COVERAGE_FIELDS,
  getUnitAfterAction,
} from '@aisleworks/domain/features/rentals/units.js';
import {findFleetUnit} from '@aisleworks/domain/ledger/availability.js';
import {pick} from 'es-toolkit';
import {deleteRecord, saveRecords} from '../../records/saveRecords.js';
import {requestAllocation} from '../ledger/queries/allocation.js';
import {findLotBalances} from '../ledger/queries/balances.js';
import {lockItems} from '../ledger/queries/lockItems.js';
import {writeWithSerialTotals} from '../ledger/queries/serialTotals.js';
import {recordLotEvents} from '../lots/events.js';
import {binRepository} from '../warehouses/bins/repository.js';
import {assertUnitNotBooked} from './fleets.js';
import {rentalUnitRepository} from './repository.js';

const getUnitStock = ({itemId, serial}) => ({itemId, lotOrSerial: serial});

function buildEvent({itemId, serial}, type, details) {
  return {itemId, lotOrSerial: serial, type, details};
}

async function loadEnrolmentState(trx, inputs) {
  const items = await lockItems(
    trx,
    inputs.map(input => input.itemId),
  );
  const balances = await findLotBalances(
    trx,
    inputs.map(input => [input.itemId, input.serial]),
  );
  return RecordStore.from({
    items,
    balances,
    bins: await binRepository.findByIds(
      trx,
      balances.map(balance => balance.binId),
    ),
    rentalUnits: await rentalUnitRepository.findByColumn(
      trx,
      'serial',
      inputs.map(input => input.serial),
    ),
  });
}

/**
 * Locks the items of `inputs` (`rentalUnitInputSchema`) and returns, per input, `{unit, error,
 * existingUnit}`: the unit to create, the DomainError that prevents it, and the stored unit that
 * already has the item and serial.
 */
export async function planEnrolment(trx, user, inputs) {
  const storedState = await loadEnrolmentState(trx, inputs);
  const state = storedState.createOverlay();
  return inputs.map((input, index) => {
    const warehouseId = resolveWarehouseId(user, input.warehouseId);
    const unit = {...input, warehouseId, state: 'available'};
    const error = getEnrolmentError(state, unit);
    if (!error) {
      state.put('rentalUnits', {...unit, id: index});
    }
    const existingUnit = findFleetUnit(storedState, getUnitStock(unit));
    return {unit, error, existingUnit};
  });
}

/** Enrols all of `inputs` and returns the units, or throws the first refusal. */
export async function enrolUnits(trx, user, inputs) {
  const plans = await planEnrolment(trx, user, inputs);
  const failure = plans.find(plan => plan.error);
  if (failure) {
    throw failure.error;
  }
  await recordLotEvents(
    trx,
    user,
    inputs.map(input =>
      buildEvent(input, 'enrol', pick(input, COVERAGE_FIELDS)),
    ),
  );
  return writeWithSerialTotals(trx, inputs.map(getUnitStock), () =>
    saveRecords(
      trx,
      rentalUnitRepository,
      plans.map(({unit}) => ({before: null, after: unit, user})),
    ),
  );
}

/**
 * Returns the unit with `serial`, of `itemId` when that is given. Throws a 404, a 409 when several units
 * match, or a 403 when the unit belongs to another warehouse.
 */
export async function getUnitBySerial(db, user, {serial, itemId}) {
  const findUnits = conditionSql =>
    rentalUnitRepository.findWhere(db, query =>
      query.where(itemId ? {itemId} : {}).whereRaw(conditionSql, [serial]),
    );
  const exactUnits = await findUnits('serial = ?');
  const [unit, otherUnit] =
    exactUnits.length > 0
      ? exactUnits
      : await findUnits('UPPER(serial) = UPPER(?)');
  if (!unit) {
    throw createError('NOT_FOUND', {label: rentalUnitRepository.label});
  }
  if (otherUnit) {
    throw createRentalError('AMBIGUOUS_SERIAL', {serial});
  }
  resolveWarehouseId(user, unit.warehouseId);
  return unit;
}

/** Takes the lock of the unit's item and returns the unit as it is under that lock. */
export async function lockUnit(trx, user, unitKey) {
  const {id, itemId} = await getUnitBySerial(trx, user, unitKey);
  await lockItems(trx, [itemId]);
  return rentalUnitRepository.getById(trx, id);
}

/** Applies the UNIT_ACTIONS entry `actionName` to `[{unit, values, expected}]`, whose items are locked. */
export async function applyUnitAction(trx, user, actionName, changes) {
  const revisions = changes.map(({unit, values, expected}) => {
    assertUnitActionAllowed(unit, actionName, expected);
    const after = getUnitAfterAction(unit, actionName, values);
    return {before: unit, after, user};
  });
  if (actionName === 'extend') {
    for (const {before, after} of revisions) {
      await assertUnitNotBooked(trx, user, before, after);
    }
  }
  await recordLotEvents(
    trx,
    user,
    changes.map(({unit, values}) => buildEvent(unit, actionName, values)),
  );
  return saveRecords(trx, rentalUnitRepository, revisions);
}

/** Makes the locked `unit` ordinary stock again. The history of its serial remains. */
export async function removeUnit(trx, user, unit) {
  assertUnitNotOut(unit);
  await assertUnitNotBooked(trx, user, unit, null);
  await recordLotEvents(trx, user, [buildEvent(unit, 'remove')]);
  await writeWithSerialTotals(trx, [getUnitStock(unit)], () =>
    deleteRecord(trx, user, rentalUnitRepository, unit),
  );
  await requestAllocation(trx, [unit.itemId]);
}

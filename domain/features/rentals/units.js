import {mapValues, omit} from 'es-toolkit';
import {z} from 'zod';
import {containsValues} from '../../common/containsValues.js';
import {addDays} from '../../common/dates.js';
import {defineRecord} from '../../common/defineRecord.js';
import {
  codeField,
  dateField,
  idField,
  makeOptional,
  noteField,
} from '../../common/fields.js';
import {createItemLookups} from '../../common/sharedFields.js';
import {findFleetUnit} from '../../ledger/availability.js';
import {createRentalError} from './errors.js';

export const UNIT_STATES = ['available', 'rented', 'loaned', 'repair'];
export const OUT_STATES = ['rented', 'loaned'];

/** The state in which each type of check-out leaves a unit. */
export const STATE_BY_RENTAL_TYPE = {
  rental: 'rented',
  loan: 'loaned',
  warranty: 'loaned',
};
export const RENTAL_TYPES = Object.keys(STATE_BY_RENTAL_TYPE);

/** The check-out fields of a unit that is not out. */
export const EMPTY_CHECKOUT_FIELDS = {
  checkoutId: null,
  bookingId: null,
  depositAmount: null,
  customerId: null,
  customerName: null,
  rentalType: null,
  dueDate: null,
  returnBinId: null,
};

const DUE_SOON_DAY_COUNT = 7;
const COVERAGE_WARNING_DAY_COUNT = 30;

export const coverageSchema = z.object({
  warrantyEnd: makeOptional(dateField),
  subscriptionEnd: makeOptional(dateField),
});
export const COVERAGE_FIELDS = Object.keys(coverageSchema.shape);

/** Every role must refuse fleet serials offline, but only rental clerks learn who has a unit. */
export const rentalUnitRecord = defineRecord({
  collection: 'rentalUnits',
  label: 'rental unit',
  isWarehouseScoped: true,
  replicaPermission: 'lookup',
  fields: {
    itemId: {schema: idField, replica: true},
    ...omit(createItemLookups('itemId', 'rent'), ['uom']),
    serial: {schema: codeField, replica: true},
    warehouseId: {schema: makeOptional(idField), replica: true},
    state: {replica: true},
    returnBinId: {replica: true},
    checkoutId: {replica: 'rent'},
    bookingId: {replica: 'rent'},
    // The deposit of the whole check-out.
    depositAmount: {replica: 'rent'},
    customerId: {replica: 'rent'},
    customerName: {
      lookup: ['customerId', 'customers', 'name'],
      replica: 'rent',
    },
    rentalType: {replica: 'rent'},
    dueDate: {replica: 'rent'},
    returnDate: {replica: 'rent'},
    turnaroundDays: {
      lookup: ['itemId', 'items', 'turnaroundDays'],
      replica: 'rent',
    },
    conditionNote: {replica: 'rent'},
    ...mapValues(coverageSchema.shape, schema => ({schema, replica: 'rent'})),
  },
});

export const rentalUnitInputSchema = rentalUnitRecord.inputSchema;

/** A check-out as it was agreed. Its id is that of the `rentalOut` transaction. */
export const rentalCheckoutRecord = defineRecord({
  collection: 'rentalCheckouts',
  label: 'check-out',
  isWarehouseScoped: true,
  fields: {
    warehouseId: {},
    customerId: {},
    customerName: {lookup: ['customerId', 'customers', 'name']},
    rentalType: {},
    dueDate: {},
    bookingId: {},
    depositAmount: {},
    note: {},
    units: {type: 'json'},
  },
});

export function isUnitOut(unit) {
  return OUT_STATES.includes(unit.state);
}

/** `today` is the date in the warehouse's time zone, so a unit due today is not overdue. */
export function isUnitOverdue(unit, today) {
  return isUnitOut(unit) && unit.dueDate < today;
}

/** Returns the predicate of each list filter for the date `today`. */
export function createUnitFilters(today) {
  const dueSoonEnd = addDays(today, DUE_SOON_DAY_COUNT);
  const coverageWarningEnd = addDays(today, COVERAGE_WARNING_DAY_COUNT);
  return {
    overdue: unit => isUnitOverdue(unit, today),
    dueSoon: unit =>
      isUnitOut(unit) && unit.dueDate >= today && unit.dueDate <= dueSoonEnd,
    out: isUnitOut,
    available: unit => unit.state === 'available',
    repair: unit => unit.state === 'repair',
    renewal: unit =>
      COVERAGE_FIELDS.some(
        field => unit[field] && unit[field] <= coverageWarningEnd,
      ),
  };
}

/** Returns the params of `GET /rental-units` that select the same units as each of `createUnitFilters`. */
export function createUnitFilterParams(today) {
  const state = OUT_STATES.join();
  return {
    overdue: {overdue: true},
    dueSoon: {state, dueFrom: today, dueTo: addDays(today, DUE_SOON_DAY_COUNT)},
    out: {state},
    available: {state: 'available'},
    repair: {state: 'repair'},
    renewal: {coverageEndTo: addDays(today, COVERAGE_WARNING_DAY_COUNT)},
  };
}

/** Returns `{field, date, hasEnded}` for each warranty or subscription that has ended or ends soon. */
export function listCoverageWarnings(unit, today) {
  const warningEnd = addDays(today, COVERAGE_WARNING_DAY_COUNT);
  return COVERAGE_FIELDS.map(field => ({field, date: unit[field]}))
    .filter(({date}) => date && date <= warningEnd)
    .map(warning => ({...warning, hasEnded: warning.date < today}));
}

/** Returns the unit of `{itemId, lotOrSerial}`, or throws a 422. */
export function getFleetUnit(state, stock) {
  const unit = findFleetUnit(state, stock);
  if (!unit) {
    throw createRentalError('NOT_IN_FLEET', {code: stock.lotOrSerial});
  }
  return unit;
}

export function assertUnitNotOut({state, serial, customerName}) {
  if (isUnitOut({state})) {
    throw createRentalError('UNIT_OUT', {serial, customerName});
  }
}

export function assertUnitAvailable(unit) {
  assertUnitNotOut(unit);
  if (unit.state === 'repair') {
    throw createRentalError('UNIT_IN_REPAIR', {serial: unit.serial});
  }
}

export function assertUnitOut(unit) {
  if (!isUnitOut(unit)) {
    throw createRentalError('UNIT_NOT_OUT', {serial: unit.serial});
  }
}

function assertUnitInRepair(unit) {
  if (unit.state !== 'repair') {
    throw createRentalError('UNIT_NOT_IN_REPAIR', {serial: unit.serial});
  }
}

/**
 * The changes to a unit that move no stock. The fields of `schema` are copied to the unit, after
 * `assertAllowed(unit)`, and `state` is the state that the action leads to.
 */
export const UNIT_ACTIONS = {
  extend: {
    schema: z.object({dueDate: dateField}),
    assertAllowed: assertUnitOut,
  },
  renew: {schema: coverageSchema},
  startRepair: {
    schema: z.object({conditionNote: noteField}),
    assertAllowed: assertUnitAvailable,
    state: 'repair',
  },
  finishRepair: {
    schema: z.object({conditionNote: noteField}),
    assertAllowed: assertUnitInRepair,
    state: 'available',
  },
};

/** The values of a unit that a caller has seen, and expects it to have still. */
export const expectedUnitSchema = coverageSchema.extend({
  state: z.enum(UNIT_STATES).optional(),
  checkoutId: makeOptional(idField),
  dueDate: makeOptional(dateField),
  conditionNote: makeOptional(noteField),
});

export function getUnitAfterAction(unit, actionName, values) {
  return {
    ...unit,
    ...values,
    state: UNIT_ACTIONS[actionName].state ?? unit.state,
  };
}

/** A caller that expects the state that the action leads to is correcting its own earlier request. */
export function assertUnitActionAllowed(unit, actionName, expected = {}) {
  const {assertAllowed, state} = UNIT_ACTIONS[actionName];
  if (!containsValues(unit, expected)) {
    throw createRentalError('UNIT_CHANGED', {serial: unit.serial});
  }
  if (!state || expected.state !== state) {
    assertAllowed?.(unit);
  }
}

/** Derives the number of a hand-over note from the random end of its check-out's id. */
export function getHandoverNumber(checkoutId) {
  return checkoutId && `HO-${checkoutId.slice(-8).toUpperCase()}`;
}

/** Returns the end of the check-out's id when `text` is a hand-over number. */
export function parseHandoverNumber(text = '') {
  return /^ho-([\da-f]{8})$/.exec(text.toLowerCase())?.[1];
}

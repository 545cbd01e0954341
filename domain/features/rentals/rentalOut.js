import {pick, uniq} from 'es-toolkit';
import {z} from 'zod';
import {createError} from '../../common/errors.js';
import {
  codeField,
  createLinesField,
  dateField,
  idField,
  makeOptional,
  noteField,
  quantityField,
} from '../../common/fields.js';
import {PICKABLE_BIN_KINDS} from '../../ledger/bins.js';
import {createStockError} from '../../ledger/errors.js';
import {createTransactionSchema} from '../../ledger/schemas.js';
import {findSerialBalance} from '../../ledger/tracking.js';
import {addBookingProgress, getPickUpError} from './bookings.js';
import {getOverbookingError, hasItemBookings, readFleet} from './fleet.js';
import {rentalAmountField} from './rates.js';
import {
  assertUnitAvailable,
  COVERAGE_FIELDS,
  getFleetUnit,
  RENTAL_TYPES,
  STATE_BY_RENTAL_TYPE,
} from './units.js';

/** The fields of a unit that its hand-over note keeps as they were at check-out. */
const HANDOVER_FIELDS = [
  'itemId',
  'serial',
  'conditionNote',
  ...COVERAGE_FIELDS,
];

export const unitLineSchema = z.object({
  itemId: idField,
  lotOrSerial: codeField,
  qty: quantityField.default(1),
});

export const checkoutTermsSchema = z.object({
  customerId: idField,
  rentalType: z.enum(RENTAL_TYPES).default('rental'),
  dueDate: dateField,
  note: makeOptional(noteField),
  bookingId: makeOptional(idField),
  depositAmount: rentalAmountField,
});

/** Returns the unit of `line`, which must belong to the posting's warehouse. */
export function getPostingUnit(posting, line) {
  const {id} = getFleetUnit(posting.state, line);
  return posting.getWarehouseRecord('rentalUnits', id, 'rental unit');
}

function checkOutUnit(posting, line, checkout) {
  const unit = getPostingUnit(posting, line);
  assertUnitAvailable(unit);
  posting.assertItemActive(unit.itemId);
  posting.assertLotUsable(line);
  const bin = posting.getBin(findSerialBalance(posting.state, line)?.binId);
  if (!PICKABLE_BIN_KINDS.includes(bin.kind)) {
    throw createStockError('BIN_NOT_PICKABLE', {binCode: bin.code});
  }
  posting.moveStock({
    ...line,
    fromBinId: bin.id,
    toBinId: posting.getSystemBin('atCustomer').id,
  });
  posting.state.put('rentalUnits', {
    ...unit,
    ...pick(checkout, [
      'customerId',
      'customerName',
      'rentalType',
      'dueDate',
      'bookingId',
      'depositAmount',
    ]),
    state: STATE_BY_RENTAL_TYPE[checkout.rentalType],
    checkoutId: checkout.id,
    returnBinId: bin.id,
  });
  return pick(unit, HANDOVER_FIELDS);
}

/** Returns the booking that `transaction` picks up, or null. Late work that no longer fits it is a walk-in. */
function getPickedUpBooking(posting, transaction) {
  const id = transaction.bookingId;
  if (!id) {
    return null;
  }
  const booking = posting.getWarehouseRecord('rentalBookings', id, 'booking');
  transaction.lines.forEach(line => getPostingUnit(posting, line));
  const error = getPickUpError(posting.state, booking, transaction);
  if (error) {
    posting.refuseUnlessLate(error, {collection: 'rentalBookings', id});
  }
  return error ? null : booking;
}

/** Checks that the units of `lines`, which have gone out, are back before a booking needs them. */
function assertBookingsCovered(posting, lines) {
  const {state, today, warehouse} = posting;
  const itemIds = uniq(lines.map(line => line.itemId));
  for (const itemId of itemIds.filter(id => hasItemBookings(state, id))) {
    const scope = {itemId, warehouseId: warehouse.id, today};
    const error = getOverbookingError(
      readFleet(state.parent, scope),
      readFleet(state, scope),
      posting.getItem(itemId).sku,
    );
    if (error) {
      posting.refuseUnlessLate(error, {
        collection: 'fleetItems',
        id: itemId,
        itemId,
      });
    }
  }
}

export default {
  schema: createTransactionSchema('rentalOut', {
    ...checkoutTermsSchema.shape,
    lines: createLinesField(unitLineSchema),
  }),
  permission: 'rent',
  category: 'rental',

  applyEffects(posting, transaction) {
    const {id, customerId, rentalType, dueDate, note, lines} = transaction;
    const customer = posting.getRecord('customers', customerId, 'customer');
    if (customer.deleted) {
      posting.refuseUnlessLate(
        createError('DELETED_REFERENCE', {name: customer.name}),
        {collection: 'customers', id: customerId},
      );
    }
    const booking = getPickedUpBooking(posting, transaction);
    // A booking's deposit is taken with its first pick-up.
    const {
      depositAmount = booking?.status === 'booked'
        ? booking.depositAmount
        : null,
    } = transaction;
    const checkout = {
      id,
      warehouseId: posting.warehouse.id,
      customerId,
      customerName: customer.name,
      rentalType,
      dueDate,
      note,
      bookingId: booking?.id ?? null,
      depositAmount,
    };
    const units = lines.map(line => checkOutUnit(posting, line, checkout));
    posting.state.put('rentalCheckouts', {...checkout, units});
    if (booking) {
      posting.state.put(
        'rentalBookings',
        addBookingProgress(booking, 'qtyPickedUp', units),
      );
    }
    assertBookingsCovered(posting, lines);
  },
};

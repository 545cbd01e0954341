import {z} from 'zod';
import {getDateInZone} from '../../common/dates.js';
import {
  createLinesField,
  idField,
  makeOptional,
  noteField,
} from '../../common/fields.js';
import {hasUnitMovedSince} from '../../ledger/lateUnitWork.js';
import {getRepostId} from '../../ledger/repostId.js';
import {createTransactionSchema} from '../../ledger/schemas.js';
import {addBookingProgress} from './bookings.js';
import {createRentalError} from './errors.js';
import {rentalAmountField} from './rates.js';
import {getPostingUnit, unitLineSchema} from './rentalOut.js';
import {assertUnitOut, EMPTY_CHECKOUT_FIELDS} from './units.js';

/** Amounts before tax that a line adds to the return's invoice. */
const CHARGE_SHAPE = {
  damageCharge: rentalAmountField,
  lossCharge: rentalAmountField,
};
export const RETURN_CHARGE_FIELDS = Object.keys(CHARGE_SHAPE);

export const conditionSchema = z.object({
  ...CHARGE_SHAPE,
  conditionNote: noteField,
  needsRepair: z.boolean(),
});

/** Fields of a line. At the top level of the transaction they are the default for its lines. */
const RETURN_SHAPE = {
  conditionNote: makeOptional(noteField),
  needsRepair: makeOptional(z.boolean()),
  toBinId: makeOptional(idField),
};

const lineSchema = unitLineSchema.extend({
  ...RETURN_SHAPE,
  ...CHARGE_SHAPE,
  checkoutId: makeOptional(idField),
});

/** Keeps a late offline check-in, which names its `checkoutId`, from ending the unit's next rental. */
function assertSameCheckout({checkoutId, serial, customerName}, line) {
  if (
    line.checkoutId &&
    ![line.checkoutId, getRepostId(line.checkoutId)].includes(checkoutId)
  ) {
    throw createRentalError('CHECKOUT_SUPERSEDED', {serial, customerName});
  }
}

/** Returns the bin that the unit left, or the receiving bin when that one has been deleted. */
function getDefaultBinId(posting, unit) {
  const bin = posting.getBin(unit.returnBinId);
  return bin.deleted ? posting.getSystemBin('receiving').id : bin.id;
}

export default {
  schema: createTransactionSchema('rentalIn', {
    ...RETURN_SHAPE,
    lines: createLinesField(lineSchema),
  }).refine(
    ({conditionNote, lines}) =>
      conditionNote || lines.every(line => line.conditionNote),
    {path: ['conditionNote'], error: 'This is required.'},
  ),
  permission: 'rent',
  category: 'rental',

  replaceReference: (transaction, oldId, newId) =>
    transaction.lines.some(line => line.checkoutId === oldId) && {
      ...transaction,
      lines: transaction.lines.map(line =>
        line.checkoutId === oldId ? {...line, checkoutId: newId} : line,
      ),
    },

  applyEffects(posting, transaction) {
    for (const line of transaction.lines) {
      const getValue = field => line[field] ?? transaction[field];
      const unit = getPostingUnit(posting, line);
      assertUnitOut(unit);
      assertSameCheckout(unit, line);
      const toBinId =
        (!hasUnitMovedSince(posting, line) && getValue('toBinId')) ||
        getDefaultBinId(posting, unit);
      posting.assertManualBin(toBinId);
      posting.moveStock({
        ...line,
        fromBinId: posting.getSystemBin('atCustomer').id,
        toBinId,
      });
      posting.state.put('rentalUnits', {
        ...unit,
        ...EMPTY_CHECKOUT_FIELDS,
        // A lost unit must not be booked before it is written off.
        state:
          getValue('needsRepair') || line.lossCharge > 0
            ? 'repair'
            : 'available',
        conditionNote: getValue('conditionNote'),
        returnDate: getDateInZone(
          posting.occurredAt,
          posting.warehouse.timeZone,
        ),
      });
      const booking = posting.state.get('rentalBookings', unit.bookingId);
      if (booking) {
        posting.state.put(
          'rentalBookings',
          addBookingProgress(booking, 'qtyReturned', [unit]),
        );
      }
    }
  },
};

import {memoizeByState} from '../../common/memoizeByState.js';
import {findFleetUnit} from '../../ledger/availability.js';
import {selectDestinationBin} from '../../scanning/destinationBins.js';
import {createRentalError} from './errors.js';
import {hasItemBookings} from './fleet.js';
import rentalInHandler from './rentalIn.js';
import rentalOutHandler from './rentalOut.js';

/** Refuses an item without serials before a lot is asked for. The handlers check the serial. */
function getLineFields({state}, {itemId}) {
  const {sku, tracking} = state.get('items', itemId);
  if (tracking !== 'serial') {
    throw createRentalError('NOT_IN_FLEET', {code: sku});
  }
  return {};
}

export const listActiveCustomers = memoizeByState(state =>
  state.list('customers').filter(customer => !customer.deleted),
);

export const checkOutTask = {
  handler: rentalOutHandler,
  hasIndependentLots: true,
  hasItemRule: ({state}, {itemId}) => hasItemBookings(state, itemId),

  // `refId` names a booking. The terms are asked for on confirmation, so a walk-in's scans are validated with any customer.
  buildTransaction({state, draft, today, refId}) {
    const booking = state.get('rentalBookings', refId);
    const customer = booking
      ? {id: booking.customerId}
      : listActiveCustomers(state)[0];
    if (!customer) {
      throw createRentalError('NO_CUSTOMERS');
    }
    return {
      type: 'rentalOut',
      customerId: customer.id,
      bookingId: booking?.id,
      dueDate: today,
      lines: draft.lines,
    };
  },
  getLineFields,
};

export const checkInTask = {
  handler: rentalInHandler,
  hasIndependentLots: true,

  // The condition of lines without their own is asked for on confirmation and replaces this value.
  buildTransaction: ({draft}) => ({
    type: 'rentalIn',
    conditionNote: '-',
    toBinId: draft.binId,
    lines: draft.lines,
  }),
  getLineFields: (context, stock) => ({
    ...getLineFields(context, stock),
    checkoutId: findFleetUnit(context.state, stock)?.checkoutId,
    toBinId: context.draft.binId,
  }),

  scanBin: selectDestinationBin,
};

import {defineErrors} from '../../common/errors.js';

export const createRentalError = defineErrors({
  UNIT_OUT: [409, '{{serial}} is already out with {{customerName}}.'],
  UNIT_IN_REPAIR: [409, '{{serial}} is in repair.'],
  UNIT_NOT_OUT: [409, '{{serial}} is not checked out.'],
  CHECKOUT_SUPERSEDED: [
    409,
    '{{serial}} has already been checked in, and is now out with {{customerName}}.',
  ],
  UNIT_CHANGED: [
    409,
    'Someone else has changed {{serial}}. Close this and check the unit first.',
  ],
  UNIT_NOT_IN_REPAIR: [409, '{{serial}} is not in repair.'],
  ALREADY_IN_FLEET: [409, 'Serial {{serial}} is already in the rental fleet.'],
  AMBIGUOUS_SERIAL: [
    409,
    'Several items have the serial {{serial}}. Name the item too.',
  ],
  SERIAL_NOT_IN_STOCK: [
    409,
    'Serial {{serial}} of {{sku}} is not in stock in this warehouse.',
  ],
  SERIAL_STAGED: [409, 'Serial {{serial}} is picked for a sales order.'],
  NO_CUSTOMERS: [409, 'Add a customer before you check out a unit.'],
  FLEET_BOOKED: [
    409,
    '{{sku}} is needed for {{number}} from {{startDate}}, and no other unit is free.',
  ],
  FLEET_UNAVAILABLE: [
    409,
    '{{sku}} has {{freeQty}} free on these dates. The first free dates are {{freeStartDate}} to {{freeEndDate}}.',
  ],
  FLEET_TOO_SMALL: [
    409,
    '{{sku}} has {{freeQty}} free on these dates, and no later dates have enough units.',
  ],
  BOOKED_FOR_OTHER_CUSTOMER: [
    409,
    '{{number}} is booked for {{customerName}}.',
  ],
  BOOKED_QTY_EXCEEDED: [
    409,
    '{{number}} has only {{bookedQty}} of {{sku}} to pick up.',
  ],
  NOT_ON_BOOKING: [409, '{{number}} has no {{sku}} to pick up.'],
  END_BEFORE_START: [422, 'The last day cannot be before the first.'],
  END_IN_PAST: [422, 'This date has passed.'],
  NOT_IN_FLEET: [422, '{{code}} is not in the rental fleet.'],
  NOT_SERIAL_TRACKED: [422, '{{sku}} is not tracked by serial number.'],
});

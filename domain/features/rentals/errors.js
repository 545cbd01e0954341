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
  NOT_IN_FLEET: [422, '{{code}} is not in the rental fleet.'],
  NOT_SERIAL_TRACKED: [422, '{{sku}} is not tracked by serial number.'],
});

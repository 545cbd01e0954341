import {defineErrors} from '../../common/errors.js';

export const createWarrantyError = defineErrors({
  SERIAL_NOT_SOLD: [
    422,
    'No customer has serial {{serial}} of this item. Check the number.',
  ],
  CLAIM_OPEN: [409, 'Serial {{serial}} is already in on claim {{number}}.'],
  CLAIMED_SERIAL_IN_STOCK: [
    409,
    'Serial {{serial}} is recorded as your own stock. If it is the customer’s, adjust it out first.',
  ],
  CLAIM_SETTLED: [
    409,
    'Serial {{serial}} was {{status}} on claim {{number}}, so it cannot be returned.',
  ],
  CLAIM_COVERED: [422, 'This repair is under warranty, so nothing is charged.'],
  LOAN_OUT: [
    409,
    'The customer still has {{serial}} on loan. Check it in first.',
  ],
  REPLACEMENT_MISMATCH: [422, 'Replace it with one unit of {{sku}}.'],
  REPLACEMENT_NOT_IN_STOCK: [
    409,
    'Serial {{serial}} is not in stock in this warehouse.',
  ],
  PARTS_ISSUED: [
    409,
    'Parts have been used on {{number}}, so its cover cannot change.',
  ],
  UNIT_CREDITED: [
    409,
    'Nothing is left to credit for this unit on {{number}}.',
  ],
  UNIT_CREDIT_LIMIT: [422, 'Credit at most the unit’s price, {{maxAmount}}.'],
  PART_SHORTAGE: [409, 'There is not enough {{sku}} in stock.'],
});

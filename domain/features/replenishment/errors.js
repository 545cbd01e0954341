import {defineErrors} from '../../common/errors.js';

export const createReplenishmentError = defineErrors({
  NOT_A_PICK_FACE: [422, '{{binCode}} is not a pick face.'],
  MAXIMUM_BELOW_MINIMUM: [
    422,
    'The maximum cannot be below the minimum of {{minQty}}.',
  ],
  DUPLICATE_PICK_FACE: [
    409,
    '{{sku}} already has a minimum and maximum in {{binCode}}.',
  ],
  NOTHING_TO_REPLENISH: [422, 'No pick face needs stock.'],
  MOVE_ALREADY_TAKEN: [
    422,
    'You already have these. Take them to {{binCode}}.',
  ],
});

import {defineErrors} from '../../common/errors.js';

export const createCountError = defineErrors({
  EMPTY_ZONE: [422, 'No bin code starts with {{zone}}.'],
  PALLET_IN_BIN_COUNT: [
    422,
    'A pallet’s number adds nothing to the count. Only its goods do.',
  ],
  ALREADY_COUNTED: [422, '{{stockName}} needs no second count.'],
});

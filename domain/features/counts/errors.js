import {defineErrors} from '../../common/errors.js';

export const createCountError = defineErrors({
  EMPTY_ZONE: [422, 'No bin code starts with {{zone}}.'],
  PALLET_IN_BIN_COUNT: [
    422,
    'Scan the bin, then the goods. Count those on pallets together with the rest.',
  ],
  ALREADY_COUNTED: [422, '{{stockName}} needs no second count.'],
});

import {defineErrors} from '../../common/errors.js';

export const createCorrectionError = defineErrors({
  NOTHING_TO_CORRECT: [422, 'The receipt line already has these values.'],
  PACK_COST_UNUSABLE: [
    422,
    'Give either a unit cost or, for a line that was ordered in packs, a pack cost.',
  ],
  RECEIVED_GOODS_GONE: [
    409,
    'This correction takes {{qty}} of {{stockName}} out of stock, but only {{availableQty}} can be found. Choose the bin that holds the goods.',
  ],
});

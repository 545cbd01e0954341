import {defineErrors} from '../../common/errors.js';

export const createReturnError = defineErrors({
  RETURN_LIMIT: [
    409,
    'Only {{returnableQty}} of {{stockName}} can be returned on {{number}}.',
  ],
  ALREADY_RETURNED: [
    409,
    '{{stockName}} has already been returned on {{number}}.',
  ],
  NOT_RECEIVED: [
    409,
    '{{stockName}} was not received on {{number}}, or has already been returned.',
  ],
  NOT_IN_STOCK: [409, 'There is no {{stockName}} in stock to return.'],
  NOT_SHIPPED: [422, '{{stockName}} was not shipped on {{number}}.'],
  QUARANTINE_REQUIRED: [422, 'A customer return goes to {{binCode}} first.'],
  SOURCE_BIN_REQUIRED: [
    422,
    '{{stockName}} is in several bins. Scan the one that you take it from.',
  ],
});

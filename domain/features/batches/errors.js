import {defineErrors} from '../../common/errors.js';

export const createBatchError = defineErrors({
  NO_BATCH: [409, 'No order with stock is waiting for a batch.'],
  BATCH_ASSIGNED: [409, '{{number}} is assigned to {{assigneeName}}.'],
  PLAN_CONFLICT: [409, 'Someone else has just planned batches. Try again.'],
  INVALID_PICKER: [
    422,
    'Choose an active operator of this warehouse, or a manager.',
  ],
  ORDER_LEFT_BATCH: [
    409,
    'The order was cancelled, put on hold or taken by someone else.',
  ],
  BATCH_PICKED: [422, 'There is nothing more to pick in this batch.'],
  TOTE_REQUIRED: [422, 'Put {{sku}} in its tote and scan the tote first.'],
  ITEM_BEFORE_TOTE: [422, 'Scan the item before its tote.'],
  WRONG_TOTE: [422, 'You scanned {{value}}. These goods go in {{toteCode}}.'],
  TOTE_OF_OTHER_ORDER: [
    422,
    '{{value}} holds another order. Scan an empty tote.',
  ],
  // The picker can overrule the following two.
  TOTE_IN_USE: [
    409,
    '{{value}} was last used for {{number}}, which is not packed yet.',
  ],
  UNLIKELY_TOTE: [422, '{{value}} may be a label on the goods.'],
});

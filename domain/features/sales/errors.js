import {defineErrors} from '../../common/errors.js';

export const createSalesError = defineErrors({
  DISCOUNT_LIMIT: [
    403,
    'Only a manager can give more than {{maxDiscountPct}}% discount.',
  ],
  OTHER_OWNER: [
    403,
    'Only a manager can work on another person’s opportunity.',
  ],
  STALE_REVISION: [
    409,
    '{{number}} has been changed and is now at revision {{currentRevision}}. Check that revision first.',
  ],
  QUOTE_ALREADY_CONVERTED: [
    409,
    '{{number}} has already been converted to {{salesOrderNumber}}.',
  ],
  ORDER_HAS_GOODS: [409, '{{number}} has goods, so the warehouse ships it.'],
  INVALID_OWNER: [422, 'Choose an active sales user or manager.'],
  OPPORTUNITY_EMPTY: [422, 'Add at least one product before creating a quote.'],
  TOTAL_TOO_LARGE: [
    422,
    'The lines add up to more than {{maxTotal}}. Lower a quantity or a price.',
  ],
});

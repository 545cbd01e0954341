import {defineErrors} from '../../common/errors.js';

export const createFulfilmentError = defineErrors({
  SHORT_REASON_REQUIRED: [422, 'Give a reason for picking {{sku}} short.'],
  ALREADY_CLAIMED: [409, '{{pickerName}} is picking {{number}}.'],
  ORDER_HELD: [409, '{{number}} is on hold. Sales can resume it.'],
  SHIP_COMPLETE: [
    409,
    '{{number}} must ship complete, and is not fully picked.',
  ],
  OVER_PICK: [
    409,
    'Only {{remainingQty}} of {{sku}} left to pick for {{number}}.',
  ],
  NOT_STAGED: [
    409,
    '{{number}} has {{availableQty}} of {{stockName}} picked and left to pack.',
  ],
  PUT_BACK_REQUIRED: [
    409,
    '{{number}} was changed. Put back what it no longer needs first.',
  ],
  PUT_BACK_LIMIT: [
    409,
    'Only {{qty}} of {{sku}} goes back. The rest stays with {{number}}.',
  ],
  PACK_INCOMPLETE: [409, '{{qty}} of {{stockName}} still to pack.'],
  PACKED_STOCK_CHANGED: [
    409,
    '{{number}} is recorded as packed with other goods than the ones in this shipment.',
  ],
  NOT_TRACKING_NUMBER: [
    422,
    '{{value}} is the label of a carton or a product, not a tracking number.',
  ],
  UNLIKELY_TRACKING_NUMBER: [
    422,
    '{{value}} does not look like a tracking number.',
  ],
  USED_TRACKING_NUMBER: [
    409,
    '{{value}} is the tracking number of {{number}}.',
  ],
  TOTE_FIRST: [422, 'Scan a tote or an order before the tracking number.'],
  UNKNOWN_CARTON: [409, 'That carton is not part of {{number}}.'],
});

import {defineErrors} from '../../common/errors.js';

export const createTransferError = defineErrors({
  TRANSFER_CANCELLED: [
    409,
    '{{number}} was cancelled, so nothing more can be sent.',
  ],
  OVER_SEND: [
    409,
    'Only {{remainingQty}} more of {{sku}} can be sent on {{number}}.',
  ],
  NOT_IN_TRANSIT: [409, 'There is no {{stockName}} in transit on {{number}}.'],
  EXCEEDS_TRANSIT: [
    409,
    'Only {{remainingQty}} of {{stockName}} can still arrive on {{number}}.',
  ],
  TRANSFER_STOCK_SETTLED: [
    409,
    'These goods have since been received, returned or written off. Reverse that first.',
  ],
  DESTINATION_LOCKED: [
    409,
    'The destination of {{number}} cannot change. Cancel it and create a new transfer.',
  ],
  ORDERED_BELOW_SENT: [
    409,
    '{{qtySent}} of {{sku}} have already been sent, so the transfer cannot ask for fewer.',
  ],
  NO_STOCK_TO_SEND: [409, 'There is no {{stockName}} available to send.'],
  NOTHING_TO_CANCEL: [409, 'Nothing is left to send on {{number}}.'],
  SAME_WAREHOUSE: [
    422,
    'Choose a warehouse other than the one that sends the goods.',
  ],
  NOT_AT_SOURCE: [
    422,
    '{{number}} is sent from {{warehouseName}}, so record this there.',
  ],
  NOT_AT_DESTINATION: [
    422,
    '{{number}} goes to {{toWarehouseName}}, so receive it there.',
  ],
});

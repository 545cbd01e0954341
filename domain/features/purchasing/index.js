import {purchaseOrderRecord} from './purchaseOrders.js';
import receipt from './receipt.js';
import receiptCorrection from './receiptCorrection.js';

export default {
  records: [purchaseOrderRecord],
  handlers: [receipt, receiptCorrection],
};

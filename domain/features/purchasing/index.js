import {purchaseOrderRecord} from './purchaseOrders.js';
import receipt from './receipt.js';

export default {records: [purchaseOrderRecord], handlers: [receipt]};

import {transferReturnHandler, transferWriteOffHandler} from './settlements.js';
import {transferInHandler} from './transferIn.js';
import {transferOrderRecord} from './transferOrders.js';
import {transferOutHandler} from './transferOut.js';

export default {
  records: [transferOrderRecord],
  handlers: [
    transferOutHandler,
    transferInHandler,
    transferReturnHandler,
    transferWriteOffHandler,
  ],
};

import {opportunityRecord} from './opportunities.js';
import {quoteRecord} from './quotes.js';
import {salesOrderRecord} from './salesOrders.js';

export default {records: [opportunityRecord, quoteRecord, salesOrderRecord]};

import {customerRecord, supplierRecord} from './partners.js';

export default {records: [customerRecord, supplierRecord]};

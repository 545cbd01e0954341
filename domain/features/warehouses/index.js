import {binRecord, warehouseRecord} from './warehouses.js';

export default {records: [warehouseRecord, binRecord]};

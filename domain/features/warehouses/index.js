import {
  binRecord,
  otherWarehouseRecord,
  warehouseRecord,
} from './warehouses.js';

export default {records: [warehouseRecord, otherWarehouseRecord, binRecord]};

import {pickBatchRecord} from './pickBatches.js';

export default {records: [pickBatchRecord]};

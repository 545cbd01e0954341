import {itemRecord} from './items.js';

export default {records: [itemRecord]};

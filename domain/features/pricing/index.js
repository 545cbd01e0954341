import {priceListRecord} from './priceLists.js';
import {taxCodeRecord} from './taxCodes.js';

export default {records: [taxCodeRecord, priceListRecord]};

import {companyRecord, userRecord} from './company.js';

export default {records: [companyRecord, userRecord]};

import {invoiceRecord} from './invoices.js';

export default {records: [invoiceRecord]};

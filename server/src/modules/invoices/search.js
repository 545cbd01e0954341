import {createSearchSource} from '../../records/searchSource.js';
import {invoiceRepository} from './repository.js';

export default createSearchSource({
  repository: invoiceRepository,
  permission: 'sell',
  columns: ['number'],
  fields: ['kind', 'customerName', 'invoiceDate'],
  indexName: 'invoices_search',
});

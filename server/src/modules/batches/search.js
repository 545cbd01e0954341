import {createSearchSource} from '../../records/searchSource.js';
import {pickBatchRepository} from '../fulfilment/repository.js';

export default createSearchSource({
  repository: pickBatchRepository,
  permission: 'fulfil',
  columns: ['number'],
  fields: ['status', 'pickerName'],
});

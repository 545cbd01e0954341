import {createSearchSource} from '../../../records/searchSource.js';
import {binRepository} from './repository.js';

export default createSearchSource({
  repository: binRepository,
  permission: 'lookup',
  columns: ['code', 'barcode'],
  fields: ['kind'],
});

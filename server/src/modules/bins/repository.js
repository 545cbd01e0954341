import {foldCase, getNaturalSortKey} from '@aisleworks/domain/codes.js';
import Repository from '../../records/Repository.js';

export const binRepository = new Repository({
  collection: 'bins',
  table: 'bins',
  label: 'bin',
  isWarehouseScoped: true,
  columns: ['warehouseId', 'code', 'barcode', 'kind', 'deleted'],
  columnTypes: {deleted: 'boolean'},
  derivedColumns: {
    codeKey: bin => foldCase(bin.code),
    sortKey: bin => getNaturalSortKey(bin.code),
  },
  searchColumns: ['code', 'barcode'],
  sortColumn: 'sortKey',
});

import {foldCase, getNaturalSortKey} from '@aisleworks/domain/common/codes.js';
import {binRecord} from '@aisleworks/domain/features/warehouses/warehouses.js';
import Repository from '../../../records/Repository.js';

export const binRepository = new Repository(binRecord, {
  derivedColumns: {
    codeKey: bin => foldCase(bin.code),
    sortKey: bin => getNaturalSortKey(bin.code),
  },
  searchColumns: ['code', 'barcode'],
  sortColumn: 'sortKey',
});

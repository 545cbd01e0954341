import {foldCase, getNaturalSortKey} from '@aisleworks/domain/common/codes.js';
import {binRecord} from '@aisleworks/domain/features/warehouses/warehouses.js';
import {BIN_KINDS} from '@aisleworks/domain/ledger/bins.js';
import Repository from '../../../records/Repository.js';
import {createEnumSort} from '../../../records/sorting.js';

export const binRepository = new Repository(binRecord, {
  derivedColumns: {
    codeKey: bin => foldCase(bin.code),
    sortKey: bin => getNaturalSortKey(bin.code),
  },
  searchColumns: ['code', 'barcode'],
  sortColumn: 'sortKey',
  sorts: {
    code: {sql: 'bins.sortKey'},
    barcode: {},
    kind: createEnumSort('kind', BIN_KINDS),
  },
});

import {pickFaceRecord} from '@aisleworks/domain/features/replenishment/pickFaces.js';
import Repository from '../../records/Repository.js';
import {createLookupSort} from '../../records/sorting.js';

export const pickFaceRepository = new Repository(pickFaceRecord, {
  searchColumns: ['binCode', 'sku', 'itemName'],
  sortColumn: 'binCode',
  sorts: {
    binCode: createLookupSort('pick_faces', ['binId', 'bins', 'sortKey']),
    sku: {},
    itemName: {},
    minQty: {},
    maxQty: {},
  },
});

import {foldCase} from '@aisleworks/domain/common/codes.js';
import {
  itemRecord,
  TRACKING_MODES,
} from '@aisleworks/domain/features/items/items.js';
import Repository from '../../records/Repository.js';
import {createEnumSort} from '../../records/sorting.js';
import {ON_HAND_SORT, selectTotalOnHand} from '../ledger/queries/subqueries.js';

export const itemRepository = new Repository(itemRecord, {
  derivedColumns: {skuKey: item => foldCase(item.sku)},
  children: {
    barcodes: {
      table: 'item_barcodes',
      parentColumn: 'itemId',
      historyLabel: 'barcode',
    },
  },
  searchColumns: ['sku', 'name', 'barcode'],
  sortColumn: 'sku',
  sorts: {
    sku: {},
    name: {},
    category: {isNullable: true},
    supplierName: {isNullable: true},
    tracking: createEnumSort('tracking', TRACKING_MODES),
    onHand: ON_HAND_SORT,
    reorderPoint: {},
    leadTimeDays: {},
    weightKg: {isNullable: true},
    unitCost: {},
    unitPrice: {},
  },
  relatedSums: {onHand: selectTotalOnHand},
  listPlannedLines: ({id, version}) => [{itemId: id, version}],
});

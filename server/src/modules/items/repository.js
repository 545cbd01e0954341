import {foldCase} from '@aisleworks/domain/common/codes.js';
import {
  itemRecord,
  TRACKING_MODES,
} from '@aisleworks/domain/features/items/items.js';
import Repository from '../../records/Repository.js';
import {createEnumSort} from '../../records/sorting.js';
import {
  createTotalsInitializer,
  ON_HAND_SORT,
  selectTotalOnHand,
} from '../ledger/queries/stockTotals.js';
import {fillWarrantyTerms} from './warrantyTerms.js';

/** The optimizer would scan an index that lacks the sorted column. */
function chooseListIndex(
  {search, category, supplierId, tracking, deleted},
  sortName,
) {
  const isTextSort = ['sku', 'name'].includes(sortName);
  const isUnfiltered = !search && !category && !supplierId && !tracking;
  if (sortName === 'name' && isUnfiltered && !deleted) {
    return 'items_name';
  }
  if (search || (isTextSort && isUnfiltered)) {
    return 'items_search_text';
  }
  return isTextSort ? undefined : 'items_list';
}

const initializeTotals = createTotalsInitializer('items');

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
    tracking: createEnumSort('tracking', TRACKING_MODES),
    onHand: ON_HAND_SORT,
    reorderPoint: {},
    leadTimeDays: {},
    weightKg: {isNullable: true},
    unitCost: {},
    unitPrice: {},
  },
  chooseListIndex,
  async beforeWrite(trx, revisions) {
    await initializeTotals(trx, revisions);
    await fillWarrantyTerms(trx, revisions);
  },
  relatedSums: {onHand: selectTotalOnHand},
  listPlannedLines: ({id, version}) => [{itemId: id, version}],
});

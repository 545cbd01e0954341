import {foldCase} from '@aisleworks/domain/common/codes.js';
import {itemRecord} from '@aisleworks/domain/features/items/items.js';
import Repository from '../../records/Repository.js';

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
  listPlannedLines: ({id, version}) => [{itemId: id, version}],
});

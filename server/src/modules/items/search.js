import {createSearchSource} from '../../records/searchSource.js';
import {itemRepository} from './repository.js';

const itemSource = createSearchSource({
  repository: itemRepository,
  permission: 'lookup',
  columns: ['sku', 'name', 'barcode', 'supplierCode'],
  fields: ['uom'],
  // MySQL would choose the list's index, which has the same prefix but lacks `supplierCode`.
  indexName: 'items_search_text',
});

export default [
  itemSource,
  {
    ...itemSource,
    columns: ['item_barcodes.barcode'],
    selectRows: db =>
      db
        .select('id')
        .fromRaw('item_barcodes STRAIGHT_JOIN items ON items.id = itemId')
        .where({deleted: false}),
  },
];

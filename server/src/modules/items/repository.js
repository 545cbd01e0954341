import {foldCase} from '@aisleworks/domain/codes.js';
import Repository from '../../records/Repository.js';

/** `unitCost` is the standard cost: the default of purchase order lines and of opening stock. */
export const itemRepository = new Repository({
  collection: 'items',
  table: 'items',
  label: 'item',
  columns: [
    'sku',
    'name',
    'barcode',
    'rfidEpc',
    'uom',
    'tracking',
    'reorderPoint',
    'unitCost',
    'unitPrice',
    'supplierId',
    'leadTimeDays',
    'currentRevision',
    'deleted',
  ],
  columnTypes: {deleted: 'boolean'},
  derivedColumns: {skuKey: item => foldCase(item.sku)},
  lookups: {supplierName: ['supplierId', 'suppliers', 'name']},
  children: {
    barcodes: {
      table: 'item_barcodes',
      parentColumn: 'itemId',
      columns: ['barcode', 'packQty'],
      historyLabel: 'barcode',
    },
  },
  searchColumns: ['sku', 'name', 'barcode'],
  sortColumn: 'sku',
});

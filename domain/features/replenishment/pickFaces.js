import {defineRecord} from '../../common/defineRecord.js';
import {decimalField, idField, quantityField} from '../../common/fields.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {createItemLookups} from '../../common/sharedFields.js';
import {isBulkBin} from '../../ledger/bins.js';
import {createReplenishmentError} from './errors.js';

/** One item's limits in one bin: at `minQty` or less, the bin is filled up to `maxQty`. */
export const pickFaceRecord = defineRecord({
  collection: 'pickFaces',
  label: 'pick face',
  isWarehouseScoped: true,
  replicaPermission: 'moveStock',
  fields: {
    warehouseId: {schema: idField.optional(), replica: false},
    binId: {schema: idField, replica: true},
    binCode: {lookup: ['binId', 'bins', 'code'], replica: false},
    itemId: {schema: idField, replica: true},
    ...createItemLookups(),
    minQty: {schema: decimalField, replica: true},
    maxQty: {schema: quantityField, replica: true},
  },
});

export const pickFaceInputSchema = pickFaceRecord.inputSchema;

export function isPickFaceBin(bin) {
  return bin?.kind === 'storage' && !bin.deleted && !isBulkBin(bin);
}

export function assertPickFaceValid({minQty, maxQty}, bin) {
  if (!isPickFaceBin(bin)) {
    throw createReplenishmentError('NOT_A_PICK_FACE', {
      field: 'binId',
      binCode: bin.code,
    });
  }
  if (maxQty < minQty) {
    throw createReplenishmentError('MAXIMUM_BELOW_MINIMUM', {
      field: 'maxQty',
      minQty,
    });
  }
}

/** The app shows replenishment only in a warehouse that has bulk storage. */
export const hasBulkBins = memoizeByState(
  state => state.find('bins', 'usage', 'bulk').length > 0,
);

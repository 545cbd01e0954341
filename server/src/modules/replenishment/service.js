import {createError} from '@aisleworks/domain/common/errors.js';
import {createReplenishmentError} from '@aisleworks/domain/features/replenishment/errors.js';
import {assertPickFaceValid} from '@aisleworks/domain/features/replenishment/pickFaces.js';
import {assertStockItem} from '@aisleworks/domain/ledger/tracking.js';
import {loadReference} from '../../records/references.js';
import {
  createRecord,
  deleteRecord,
  updateRecord,
} from '../../records/saveRecords.js';
import {itemRepository} from '../items/repository.js';
import {binRepository} from '../warehouses/bins/repository.js';
import {pickFaceRepository} from './repository.js';

async function assertSavable(trx, pickFace) {
  const {id = '', binId, itemId, warehouseId} = pickFace;
  const bin = await loadReference(trx, binRepository, binId, 'binId');
  if (bin.warehouseId !== warehouseId) {
    throw createError('UNKNOWN_REFERENCE', {
      field: 'binId',
      label: binRepository.label,
      id: binId,
    });
  }
  assertPickFaceValid(pickFace, bin);
  const {sku, kind} = await loadReference(
    trx,
    itemRepository,
    itemId,
    'itemId',
  );
  assertStockItem({sku, kind}, 'itemId');
  if (
    await trx(pickFaceRepository.table)
      .where({binId, itemId})
      .whereNot({id})
      .first('id')
  ) {
    throw createReplenishmentError('DUPLICATE_PICK_FACE', {
      field: 'itemId',
      sku,
      binCode: bin.code,
    });
  }
}

export async function createPickFace(trx, user, input) {
  await assertSavable(trx, input);
  return createRecord(trx, user, pickFaceRepository, input);
}

export async function updatePickFace(trx, user, pickFace, changes) {
  await assertSavable(trx, {...pickFace, ...changes});
  return updateRecord(trx, user, pickFaceRepository, pickFace, changes);
}

export function deletePickFace(trx, user, pickFace) {
  return deleteRecord(trx, user, pickFaceRepository, pickFace);
}

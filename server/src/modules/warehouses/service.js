import {defineErrors} from '@aisleworks/domain/common/errors.js';
import {
  binRecord,
  warehouseRecord,
} from '@aisleworks/domain/features/warehouses/warehouses.js';
import {SYSTEM_BIN_CODES} from '@aisleworks/domain/ledger/bins.js';
import {assertUnique} from '../../records/references.js';
import {
  createRecord,
  deleteRecord,
  saveRecords,
  updateRecord,
} from '../../records/saveRecords.js';
import {binRepository} from './bins/repository.js';
import {warehouseRepository} from './repository.js';

const UNIQUE_NAME = {field: 'name', label: 'The name'};

const createWarehouseError = defineErrors({
  WAREHOUSE_IN_USE: [
    409,
    '{{name}} has users, orders or stock history, so it cannot be deleted.',
  ],
});

export async function createWarehouse(trx, user, input) {
  await assertUnique(trx, warehouseRepository, input, UNIQUE_NAME);
  const warehouse = await createRecord(trx, user, warehouseRepository, {
    ...warehouseRecord.defaults,
    ...input,
  });
  const revisions = Object.entries(SYSTEM_BIN_CODES).map(([kind, code]) => ({
    before: null,
    after: {
      ...binRecord.defaults,
      warehouseId: warehouse.id,
      kind,
      code,
      barcode: code,
    },
    user,
  }));
  await saveRecords(trx, binRepository, revisions);
  return warehouse;
}

export async function updateWarehouse(trx, user, warehouse, changes) {
  await assertUnique(
    trx,
    warehouseRepository,
    {...warehouse, ...changes},
    UNIQUE_NAME,
  );
  return updateRecord(trx, user, warehouseRepository, warehouse, changes);
}

export function deleteWarehouse(trx, user, warehouse) {
  return deleteRecord(trx, user, warehouseRepository, warehouse, {
    inUseError: createWarehouseError('WAREHOUSE_IN_USE', {
      name: warehouse.name,
    }),
  });
}

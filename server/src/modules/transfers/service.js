import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {TRANSFER_LINE_NAMES} from '@aisleworks/domain/features/pricing/linePrices.js';
import {resolvePackedLine} from '@aisleworks/domain/features/pricing/resolveLine.js';
import {createTransferError} from '@aisleworks/domain/features/transfers/errors.js';
import {
  assertTransferValid,
  hasStockToSend,
  OPEN_TRANSFER_STATUSES,
  transferOrderRecord,
  updateTransferProgress,
} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {binRecord} from '@aisleworks/domain/features/warehouses/warehouses.js';
import {TRANSIT_BIN} from '@aisleworks/domain/ledger/bins.js';
import {insertRows} from '../../database/bulk.js';
import {loadReferences, resolveOrderNumber} from '../../records/references.js';
import {buildRow} from '../../records/rows.js';
import {createRecord, updateRecord} from '../../records/saveRecords.js';
import {buildItemLines} from '../items/lines.js';
import {binRepository} from '../warehouses/bins/repository.js';
import {warehouseRepository} from '../warehouses/repository.js';
import {transferOrderRepository} from './repository.js';

/** Stores the row that ledger entries refer to. Its barcode is its id, so that it claims no code of the company. */
async function ensureTransitBin(trx) {
  const {id} = TRANSIT_BIN;
  if (!(await trx(binRepository.table).where({id}).first('id'))) {
    const now = new Date();
    const bin = {
      ...binRecord.defaults,
      ...TRANSIT_BIN,
      barcode: id,
      version: 1,
      createdAt: now,
      updatedAt: now,
    };
    await insertRows(
      trx,
      binRepository.table,
      [buildRow(bin, binRepository)],
      ['id'],
    );
  }
}

async function buildOrder(trx, before, changes) {
  const order = {...transferOrderRecord.defaults, ...before, ...changes};
  assertTransferValid(order, before);
  const getWarehouse = await loadReferences(trx, warehouseRepository, [
    order.warehouseId,
    order.toWarehouseId,
  ]);
  order.warehouseName = getWarehouse(order.warehouseId, 'warehouseId').name;
  order.toWarehouseName = getWarehouse(
    order.toWarehouseId,
    'toWarehouseId',
  ).name;
  if (changes.lines) {
    order.lines = await buildItemLines(trx, transferOrderRepository, {
      lines: changes.lines,
      previousLines: before?.lines,
      getDefaults: (line, item, storedLine) =>
        resolvePackedLine(line, {
          item,
          storedLine: storedLine?.itemId === item.id ? storedLine : undefined,
          fieldNames: TRANSFER_LINE_NAMES,
        }),
    });
  }
  order.number = await resolveOrderNumber(trx, transferOrderRepository, {
    before,
    order,
  });
  return updateTransferProgress(order);
}

export async function createTransferOrder(trx, user, input) {
  const order = await buildOrder(trx, null, input);
  await ensureTransitBin(trx);
  return createRecord(trx, user, transferOrderRepository, order);
}

export async function updateTransferOrder(trx, user, order, changes) {
  assertStatus(order, OPEN_TRANSFER_STATUSES);
  if (order.isCancelled) {
    throw createTransferError('TRANSFER_CANCELLED', {number: order.number});
  }
  return updateRecord(
    trx,
    user,
    transferOrderRepository,
    order,
    await buildOrder(trx, order, changes),
  );
}

/** Withdraws what has not been sent. Stock in transit can still be received. */
export function cancelTransferOrder(trx, user, order) {
  if (!hasStockToSend(order)) {
    throw createTransferError('NOTHING_TO_CANCEL', {number: order.number});
  }
  return updateRecord(
    trx,
    user,
    transferOrderRepository,
    order,
    updateTransferProgress({...order, isCancelled: true}),
  );
}

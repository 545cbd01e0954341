import {MAX_LINE_COUNT} from '@aisleworks/domain/limits.js';
import {calculateShortfall} from '@aisleworks/domain/planning/shortfall.js';
import {chunk, groupBy, partition} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {lockCounter} from '../../database/counters.js';
import {
  allocateDocumentNumbers,
  loadReference,
} from '../../records/references.js';
import {saveRecords} from '../../records/saveRecords.js';
import {supplierRepository} from '../partners/repository.js';
import {purchaseOrderRepository} from '../purchaseOrders/repository.js';
import {getPurchaseLineDefaults} from '../purchaseOrders/service.js';
import {workOrderRepository} from '../workOrders/repository.js';
import {DRAFT_WORK_ORDER_FIELDS} from '../workOrders/service.js';
import {
  calculatePlan,
  filterRows,
  listRequirements,
  loadRowItems,
  sortRowsBySku,
} from './service.js';

/** Returns the shortfall list with the dates of the multi-level plan. */
async function listDatedShortfalls(trx, scope) {
  const rows = await calculatePlan(trx, scope);
  return rows.map(({position, dates}) => ({
    ...calculateShortfall(position),
    dates,
  }));
}

const LIST_FUNCTIONS = {
  shortfalls: listDatedShortfalls,
  requirements: listRequirements,
};

async function buildPurchaseOrders(trx, rows, fallbackSupplierId) {
  const itemsById = await loadRowItems(trx, rows);
  const buildLine = ({position: {itemId}, suggestedQty, dates}) => ({
    id: createUuid(),
    itemId,
    qtyOrdered: suggestedQty,
    dueDate: dates.dueDate,
    ...getPurchaseLineDefaults({}, itemsById[itemId]),
  });
  return Object.entries(
    groupBy(rows, row => row.position.supplierId ?? fallbackSupplierId),
  ).flatMap(([supplierId, supplierRows]) =>
    chunk(supplierRows.map(buildLine), MAX_LINE_COUNT).map(lines => ({
      status: 'draft',
      supplierId,
      lines,
    })),
  );
}

function buildWorkOrder({position, suggestedQty, dates}) {
  return {
    ...DRAFT_WORK_ORDER_FIELDS,
    itemId: position.itemId,
    qtyPlanned: suggestedQty,
    dueDate: dates.dueDate,
  };
}

/**
 * Drafts the suggestions that `request` (`draftRequestSchema`) selects. `trx` must be a snapshot
 * transaction that has read nothing yet: its snapshot then starts after the lock, and contains the
 * drafts of any concurrent planner.
 */
export async function draftSuggestions(trx, user, scope, request) {
  const {warehouseId} = scope;
  const {list, supplierId} = request;
  await lockCounter(trx, `planning.${warehouseId}`);
  if (supplierId) {
    await loadReference(trx, supplierRepository, supplierId, 'supplierId');
  }
  const rows = await filterRows(
    trx,
    await LIST_FUNCTIONS[list](trx, scope),
    request,
  );
  const [skippedRows, draftedRows] = partition(
    sortRowsBySku(rows.filter(row => row.suggestedQty > 0)),
    row => row.needsSupplier && !supplierId,
  );
  const {buy = [], make = []} = groupBy(draftedRows, row => row.supplyType);

  async function saveOrders(repository, orders) {
    const numbers = await allocateDocumentNumbers(
      trx,
      repository,
      orders.length,
    );
    const saved = await saveRecords(
      trx,
      repository,
      orders.map((order, index) => ({
        before: null,
        after: {...order, warehouseId, number: numbers[index]},
        user,
      })),
    );
    return saved.map(({id, number}) => ({id, number}));
  }

  return {
    purchaseOrders: await saveOrders(
      purchaseOrderRepository,
      await buildPurchaseOrders(trx, buy, supplierId),
    ),
    workOrders: await saveOrders(workOrderRepository, make.map(buildWorkOrder)),
    withoutSupplierCount: skippedRows.length,
  };
}

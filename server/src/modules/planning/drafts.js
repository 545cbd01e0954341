import {MAX_LINE_COUNT} from '@aisleworks/domain/common/limits.js';
import {findPack, splitIntoPacks} from '@aisleworks/domain/common/packs.js';
import {calculateShortfall} from '@aisleworks/domain/features/planning/shortfall.js';
import {workOrderRecord} from '@aisleworks/domain/features/production/workOrders.js';
import {chunk, groupBy, partition} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {lockCounter} from '../../database/counters.js';
import {
  allocateDocumentNumbers,
  loadRecordsById,
  loadReference,
} from '../../records/references.js';
import {saveRecords} from '../../records/saveRecords.js';
import {ensureItemsLocked} from '../ledger/queries/lockItems.js';
import {supplierRepository} from '../partners/repository.js';
import {workOrderRepository} from '../production/workOrders/repository.js';
import {purchaseOrderRepository} from '../purchasing/repository.js';
import {resolvePurchaseLine} from '../purchasing/service.js';
import {forEachPlanRow, isRequirement} from './plan.js';
import {loadRowItems, sortRowsBySku} from './service.js';

/** By list, its row for a row of the multi-level plan. A shortfall takes only the plan's dates. */
const ROW_SELECTORS = {
  shortfalls: ({position, dates}) =>
    Object.assign(calculateShortfall(position), {dates}),
  requirements: row => (isRequirement(row) ? row : null),
};

/** Serializes the planners of one warehouse, so that each sees the orders of the one before. */
export function lockPlanning(trx, {warehouseId}) {
  return lockCounter(trx, `planning.${warehouseId}`);
}

export async function listSuggestions(trx, scope, request) {
  const {list, supplyType} = request;
  const rows = [];
  await forEachPlanRow(trx, scope, request, planRow => {
    const row = ROW_SELECTORS[list](planRow);
    if (
      row?.suggestedQty > 0 &&
      (!supplyType || row.supplyType === supplyType)
    ) {
      rows.push(row);
    }
  });
  return sortRowsBySku(rows);
}

/** A suggestion of whole packs is ordered in the item's buying pack. */
function priceSuggestion(item, qtyOrdered) {
  const pack = findPack(item, item.purchasePackName);
  const isWhole = pack && splitIntoPacks(qtyOrdered, pack.qty).looseQty === 0;
  return resolvePurchaseLine(
    {qtyOrdered, packName: isWhole ? pack.name : null},
    {item},
  );
}

async function buildPurchaseOrders(trx, rows, fallbackSupplierId) {
  const itemsById = await loadRowItems(trx, rows);
  const buildLine = ({position: {itemId}, suggestedQty, dates}) => ({
    id: createUuid(),
    itemId,
    qtyReceived: 0,
    dueDate: dates.dueDate,
    ...priceSuggestion(itemsById[itemId], suggestedQty),
  });
  const rowsBySupplierId = groupBy(
    rows,
    row => row.position.supplierId ?? fallbackSupplierId,
  );
  const suppliersById = await loadRecordsById(
    trx,
    supplierRepository,
    Object.keys(rowsBySupplierId),
  );
  return Object.entries(rowsBySupplierId).flatMap(
    ([supplierId, supplierRows]) =>
      chunk(supplierRows.map(buildLine), MAX_LINE_COUNT).map(lines => ({
        status: 'draft',
        supplierId,
        paymentDays: suppliersById[supplierId].paymentDays,
        lines,
      })),
  );
}

function buildWorkOrder({position, suggestedQty, dates}) {
  return {
    ...workOrderRecord.defaults,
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
  const {supplierId} = request;
  await lockPlanning(trx, scope);
  if (supplierId) {
    await loadReference(trx, supplierRepository, supplierId, 'supplierId');
  }
  const [skippedRows, draftedRows] = partition(
    await listSuggestions(trx, scope, request),
    row => row.needsSupplier && !supplierId,
  );
  const {buy = [], make = []} = groupBy(draftedRows, row => row.supplyType);
  await ensureItemsLocked(
    trx,
    draftedRows.map(row => row.position.itemId),
  );

  async function saveOrders(repository, orders) {
    const numbers = await allocateDocumentNumbers(
      trx,
      repository,
      orders.length,
    );
    const savedOrders = await saveRecords(
      trx,
      repository,
      orders.map((order, index) => ({
        before: null,
        after: {...order, warehouseId, number: numbers[index]},
        user,
      })),
    );
    return savedOrders.map(({id, number}) => ({id, number}));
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

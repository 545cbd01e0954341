import {foldCase} from '@aisleworks/domain/codes.js';
import {planRequirements} from '@aisleworks/domain/planning/requirements.js';
import {
  calculateShortfall,
  isDraftable,
} from '@aisleworks/domain/planning/shortfall.js';
import {countBy, keyBy} from 'es-toolkit';
import {z} from 'zod';
import {applySearch, decodeCursor, encodeCursor} from '../../records/paging.js';
import {itemRepository} from '../items/repository.js';
import {loadPlanningInput, selectShortPositions} from './repository.js';

const INLINE_DEMAND_COUNT = 3;

export async function listShortfalls(db, scope) {
  const positions = await selectShortPositions(db, scope);
  return positions.map(position => calculateShortfall(position));
}

export async function calculatePlan(trx, scope) {
  return planRequirements(await loadPlanningInput(trx, scope));
}

export async function listRequirements(trx, scope) {
  const rows = await calculatePlan(trx, scope);
  return rows.filter(row => row.componentDemandQty > 0);
}

export async function filterRows(db, rows, {search, supplyType, itemIds}) {
  const matchingIds =
    search &&
    (await db(itemRepository.table)
      .modify(applySearch, itemRepository.searchColumns, search)
      .pluck('id'));
  const idSets = [matchingIds, itemIds]
    .filter(Boolean)
    .map(ids => new Set(ids));
  return rows.filter(
    row =>
      (!supplyType || row.supplyType === supplyType) &&
      idSets.every(ids => ids.has(row.position.itemId)),
  );
}

export function sortRowsBySku(rows) {
  return rows
    .map(row => [foldCase(row.position.sku), row])
    .sort((left, right) => (left[0] < right[0] ? -1 : 1))
    .map(entry => entry[1]);
}

export async function loadRowItems(db, rows) {
  const items = await itemRepository.findByIds(
    db,
    rows.map(row => row.position.itemId),
  );
  return keyBy(items, item => item.id);
}

function presentDemand({qty, date, parent, order}) {
  return {
    id: order?.id ?? parent.itemId,
    qty,
    needByDate: date,
    parentItemId: parent.itemId,
    parentSku: parent.sku,
    workOrderId: order?.id ?? null,
    number: order?.number ?? null,
    status: order?.status ?? 'suggested',
  };
}

function presentRow({position, dates, demands, ...figures}, item) {
  return {
    ...position,
    ...figures,
    ...dates,
    name: item.name,
    uom: item.uom,
    deleted: item.deleted,
    supplierName: position.supplierId && item.supplierName,
    demandCount: demands?.length,
    demands: demands?.slice(0, INLINE_DEMAND_COUNT).map(presentDemand),
  };
}

/** Returns one page of `allRows` by SKU. The counts by supply type ignore the `supplyType` filter. */
export async function buildRowPage(
  db,
  allRows,
  {search, supplyType, cursor, limit},
) {
  const matchingRows = await filterRows(db, allRows, {search});
  const rows = await filterRows(db, matchingRows, {supplyType});
  const lastKey = cursor ? decodeCursor(cursor, z.string()) : '';
  const remainingRows = rows.filter(
    row => foldCase(row.position.sku) > lastKey,
  );
  const pageRows = sortRowsBySku(remainingRows).slice(0, limit);
  const itemsById = await loadRowItems(db, pageRows);
  return {
    data: pageRows.map(row => presentRow(row, itemsById[row.position.itemId])),
    nextCursor:
      remainingRows.length > limit
        ? encodeCursor(foldCase(pageRows.at(-1).position.sku))
        : null,
    counts: {
      buy: 0,
      make: 0,
      ...countBy(matchingRows, row => row.supplyType),
      draftable: rows.filter(isDraftable).length,
    },
  };
}

export function buildDemandPage(allDemands, {search = '', cursor, limit}) {
  const demands = allDemands.filter(({parent, order}) =>
    foldCase(`${order?.number ?? ''} ${parent.sku}`).includes(foldCase(search)),
  );
  const start = cursor ? decodeCursor(cursor, z.int().min(0)) : 0;
  const end = start + limit;
  return {
    data: demands.slice(start, end).map(presentDemand),
    nextCursor: end < demands.length ? encodeCursor(end) : null,
  };
}

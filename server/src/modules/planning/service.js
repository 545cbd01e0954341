import {foldCase} from '@aisleworks/domain/common/codes.js';
import {
  calculateShortfall,
  isDraftable,
  SUPPLY_TYPES,
} from '@aisleworks/domain/features/planning/shortfall.js';
import {keyBy} from 'es-toolkit';
import {z} from 'zod';
import {queryInChunks} from '../../database/bulk.js';
import {decodeCursor, encodeCursor, fetchPage} from '../../records/paging.js';
import {applySearch} from '../../records/search.js';
import {itemRepository} from '../items/repository.js';
import {forEachPlanRow, isRequirement} from './plan.js';
import {selectShortPositions} from './repository.js';
import {selectShortItems} from './shortItems.js';

const INLINE_DEMAND_COUNT = 3;

const getSortKey = row => foldCase(row.position.sku);

export function sortRowsBySku(rows) {
  return rows
    .map(row => [getSortKey(row), row])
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

async function presentRows(db, rows) {
  const itemsById = await loadRowItems(db, rows);
  return rows.map(row => presentRow(row, itemsById[row.position.itemId]));
}

// A page of either list is sorted by SKU. Its counts by supply type ignore the `supplyType` filter.

export async function readShortfallPage(db, scope, pageQuery) {
  const {search, supplyType} = pageQuery;
  const selectMatches = () =>
    selectShortItems(db, scope).modify(
      applySearch,
      itemRepository.searchColumns,
      search,
    );
  const supplyTypes = supplyType ? [supplyType] : SUPPLY_TYPES;
  const counts = await selectMatches().first(
    db.raw(
      `COUNT(IF(supplyType = 'buy', 1, NULL)) AS buy, COUNT(IF(supplyType = 'make', 1, NULL)) AS make,
       COUNT(IF(isDraftable AND supplyType IN (?), 1, NULL)) AS draftable`,
      [supplyTypes],
    ),
  );
  const {data, nextCursor} = await fetchPage(
    selectMatches().select('itemId').whereIn('supplyType', supplyTypes),
    {columns: ['sortKey', 'itemId']},
    pageQuery,
  );
  const positions = await queryInChunks(
    data.map(row => row.itemId),
    itemIds => selectShortPositions(db, scope, itemIds),
  );
  const rows = positions.map(position => calculateShortfall(position));
  return {data: await presentRows(db, sortRowsBySku(rows)), nextCursor, counts};
}

export async function readRequirementPage(
  db,
  scope,
  {search, supplyType, cursor, limit},
) {
  const lastKey = cursor ? decodeCursor(cursor, z.string()) : '';
  const counts = {buy: 0, make: 0, draftable: 0};
  let candidates = [];
  await forEachPlanRow(db, scope, {search}, row => {
    if (!isRequirement(row)) {
      return;
    }
    counts[row.supplyType] += 1;
    if (supplyType && row.supplyType !== supplyType) {
      return;
    }
    counts.draftable += Number(isDraftable(row));
    if (getSortKey(row) > lastKey) {
      candidates.push(row);
    }
    if (candidates.length > 2 * limit) {
      candidates = sortRowsBySku(candidates).slice(0, limit + 1);
    }
  });
  const pageRows = sortRowsBySku(candidates).slice(0, limit);
  return {
    data: await presentRows(db, pageRows),
    nextCursor:
      candidates.length > limit
        ? encodeCursor(getSortKey(pageRows.at(-1)))
        : null,
    counts,
  };
}

export async function readDemandPage(
  db,
  scope,
  itemId,
  {search = '', cursor, limit},
) {
  let allDemands = [];
  await forEachPlanRow(db, scope, {itemIds: [itemId]}, row => {
    allDemands = row.demands;
  });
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

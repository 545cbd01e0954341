import {foldCase} from '@aisleworks/domain/common/codes.js';
import {
  calculateShortfall,
  isDraftable,
  SUPPLY_TYPES,
} from '@aisleworks/domain/features/planning/shortfall.js';
import {keyBy} from 'es-toolkit';
import {z} from 'zod';
import {queryInChunks} from '../../database/bulk.js';
import {
  decodeCursor,
  encodeCursor,
  replacePageKeys,
} from '../../records/paging.js';
import {applySearch} from '../../records/search.js';
import {fetchSortedPage} from '../../records/sorting.js';
import {itemRepository} from '../items/repository.js';
import {PLANNING_FILTERS} from './itemFilters.js';
import {forEachPlanRow, isRequirement} from './plan.js';
import {selectShortPositions} from './repository.js';
import {selectShortItems} from './shortItems.js';
import {addSuggestedTransfers} from './warehouseLevels.js';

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

async function presentRows(db, scope, rows) {
  const itemsById = await loadRowItems(db, rows);
  return (await addSuggestedTransfers(db, scope, rows)).map(row =>
    presentRow(row, itemsById[row.position.itemId]),
  );
}

/** `sql` is a column of `short_items`, and `getValue` reads the same value from a calculated row. */
export const SHORTFALL_SORTS = {
  sku: {sql: 'sortKey', getValue: getSortKey},
  supplyType: {getValue: row => row.supplyType},
  shortfall: {getValue: row => row.shortfall},
  suggestedQty: {getValue: row => row.suggestedQty},
};

export const REQUIREMENT_SORTS = {
  ...SHORTFALL_SORTS,
  componentDemandQty: {getValue: row => row.componentDemandQty},
  needByDate: {getValue: row => row.dates.needByDate},
  orderByDate: {getValue: row => row.dates.orderByDate},
};

const requirementKeySchema = z.tuple([
  z.union([z.string(), z.number()]),
  z.string(),
]);

function compareKeys(left, right) {
  const index = left.findIndex(
    (value, valueIndex) => value !== right[valueIndex],
  );
  if (index < 0) {
    return 0;
  }
  return left[index] < right[index] ? -1 : 1;
}

// A page of either list is by default sorted by SKU. Its counts by supply type ignore the `supplyType` filter.

export async function readShortfallPage(db, scope, pageQuery) {
  const {search, supplyType} = pageQuery;
  const selectMatches = () =>
    selectShortItems(db, scope)
      .modify(PLANNING_FILTERS.applyFilters, pageQuery)
      .modify(applySearch, itemRepository.searchColumns, search);
  const supplyTypes = supplyType ? [supplyType] : SUPPLY_TYPES;
  const counts = await selectMatches().first(
    db.raw(
      `COUNT(IF(supplyType = 'buy', 1, NULL)) AS buy, COUNT(IF(supplyType = 'make', 1, NULL)) AS make,
       COUNT(IF(isDraftable AND supplyType IN (?), 1, NULL)) AS draftable`,
      [supplyTypes],
    ),
  );
  const keyColumns = ['sortKey', 'itemId'];
  const page = await fetchSortedPage(
    db,
    selectMatches().select('itemId').whereIn('supplyType', supplyTypes),
    {sorts: SHORTFALL_SORTS, keyColumns, defaultOrder: {columns: keyColumns}},
    pageQuery,
  );
  const positions = await queryInChunks(
    page.data.map(row => row.itemId),
    itemIds => selectShortPositions(db, scope, itemIds),
  );
  const rows = positions.map(position => calculateShortfall(position));
  return {
    ...replacePageKeys(
      page,
      await presentRows(db, scope, rows),
      row => row.itemId,
    ),
    counts,
  };
}

export async function readRequirementPage(db, scope, pageQuery) {
  const {supplyType, cursor, limit, sort = {name: 'sku'}} = pageQuery;
  const lastKey = cursor && decodeCursor(cursor, requirementKeySchema);
  const sign = sort.direction === 'desc' ? -1 : 1;
  const counts = {buy: 0, make: 0, draftable: 0};
  const candidates = [];
  const trimCandidates = () =>
    candidates
      .sort((left, right) => sign * compareKeys(left.key, right.key))
      .splice(limit + 1);

  await forEachPlanRow(db, scope, pageQuery, row => {
    if (!isRequirement(row)) {
      return;
    }
    counts[row.supplyType] += 1;
    if (supplyType && row.supplyType !== supplyType) {
      return;
    }
    counts.draftable += Number(isDraftable(row));
    const key = [REQUIREMENT_SORTS[sort.name].getValue(row), getSortKey(row)];
    if (!lastKey || sign * compareKeys(key, lastKey) > 0) {
      candidates.push({key, row});
    }
    if (candidates.length > 2 * limit) {
      trimCandidates();
    }
  });
  trimCandidates();
  return {
    data: await presentRows(
      db,
      scope,
      candidates.slice(0, limit).map(({row}) => row),
    ),
    nextCursor:
      candidates.length > limit
        ? encodeCursor(candidates[limit - 1].key)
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

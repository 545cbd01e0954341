import {createPlanner} from '@aisleworks/domain/features/planning/requirements.js';
import {OPEN_WORK_ORDER_STATUSES} from '@aisleworks/domain/features/production/workOrders.js';
import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {chunk} from 'es-toolkit';
import {forEachRow} from '../../database/runSql.js';
import {buildRecordSearch} from '../../records/search.js';
import {itemRepository} from '../items/repository.js';
import {
  loadReachableGraph,
  selectReleasedLines,
} from '../production/boms/repository.js';
import {PLANNING_FILTERS} from './itemFilters.js';
import {
  buildItemCondition,
  selectPositions,
  SHORT_CONDITION,
} from './repository.js';
import {selectShortItems} from './shortItems.js';

const ASSEMBLIES_PER_STATEMENT = 2000;

export const isRequirement = row => row.componentDemandQty > 0;

/** Returns the derived table `source`: the sources (requirements.js) of `itemIds`, by default of all items. */
function buildSourceTable(
  db,
  {warehouseId},
  {itemIds = null, parentIds = null},
) {
  return db.raw(
    `(
      SELECT itemId AS sourceItemId, qtyOrdered AS qty, dueDate AS date, NULL AS orderId, NULL AS parentId
      FROM sales_orders JOIN sales_order_lines ON orderId = sales_orders.id
      WHERE warehouseId = :warehouseId AND status IN (:salesStatuses)
        AND ${buildItemCondition('itemId', itemIds)}
      UNION ALL
      SELECT component.itemId, qtyRequired - qtyIssued, NULL, orderId, NULL
      FROM work_orders JOIN work_order_components AS component ON orderId = work_orders.id
      WHERE warehouseId = :warehouseId AND status IN (:productionStatuses)
        AND qtyIssued < qtyRequired AND ${buildItemCondition('component.itemId', itemIds)}
      UNION ALL
      SELECT componentItemId, qtyPer, NULL, NULL, itemId
      FROM bom_revisions JOIN bom_lines ON bomRevisionId = bom_revisions.id
      WHERE status = 'released' AND ${buildItemCondition('componentItemId', itemIds)}
        AND ${parentIds ? 'itemId IN (:parentIds)' : 'TRUE'}
    ) AS source`,
    {
      warehouseId,
      itemIds,
      // An SQL list cannot be empty.
      parentIds: parentIds?.length ? parentIds : null,
      productionStatuses: OPEN_WORK_ORDER_STATUSES,
      salesStatuses: UNSHIPPED_STATUSES,
    },
  );
}

/** Calls `onItem({position, sources})` for each of `itemIds`, by default each item that can be short, that is in `idQuery`. */
async function forEachItem(db, scope, filter, onItem) {
  const {itemIds, idQuery, itemFilters = {}} = filter;
  const query = selectPositions(db, scope, itemIds)
    .leftJoin(buildSourceTable(db, scope, filter), 'sourceItemId', 'itemId')
    .whereRaw(
      itemIds ? 'TRUE' : `(sourceItemId IS NOT NULL OR ${SHORT_CONDITION})`,
    )
    .modify(builder => idQuery && builder.whereIn('itemId', idQuery))
    .modify(PLANNING_FILTERS.applyFilters, itemFilters)
    .select('positions.*', 'qty', 'date', 'orderId', 'parentId')
    .orderBy('itemId')
    .options({nestTables: true});
  let item = null;
  await forEachRow(db, query, ({positions: position, source}) => {
    if (item && item.position.itemId !== position.itemId) {
      onItem(item);
      item = null;
    }
    if (item) {
      item.sources.push(source);
    } else {
      item = {position, sources: source.qty === null ? [] : [source]};
    }
  });
  if (item) {
    onItem(item);
  }
}

/** A scalar subquery, because MySQL can run the equivalent semijoin as a cross join of all BOMs. */
const buildAssemblyCondition = column =>
  `(SELECT currentRevision FROM items WHERE items.id = ${column}) > 0`;

/** Returns the argument of `createPlanner`. */
async function loadPlannerInput(trx, scope) {
  const {warehouseId, today} = scope;
  const selectOrders = () =>
    trx('work_orders')
      .where({warehouseId})
      .whereIn('status', ['draft', ...OPEN_WORK_ORDER_STATUSES]);
  const workOrders = await selectOrders()
    .select('id', 'number', 'status', 'itemId', 'qtyPlanned', 'dueDate')
    .orderByRaw("status <> 'draft', id");
  const rootIds = [
    ...workOrders.map(order => order.itemId),
    ...(await selectOrders()
      .join({component: 'work_order_components'}, 'orderId', 'work_orders.id')
      .whereRaw(buildAssemblyCondition('component.itemId'))
      .pluck('component.itemId')),
    ...(await selectShortItems(trx, scope)
      .where({supplyType: 'make'})
      .pluck('itemId')),
  ];
  const {graph, itemIds} = await loadReachableGraph(
    selectReleasedLines(trx).whereRaw(
      buildAssemblyCondition('componentItemId'),
    ),
    rootIds,
  );
  const assemblies = [];
  for (const ids of chunk([...itemIds], ASSEMBLIES_PER_STATEMENT)) {
    await forEachItem(trx, scope, {itemIds: ids}, item =>
      assemblies.push(item),
    );
  }
  return {assemblies, graph, workOrders, today};
}

/**
 * Calls `onRow` with the multi-level plan's row of each short item that matches `search`, `itemIds`
 * and PLANNING_FILTERS. Only the assemblies are held in memory. `trx` must be a snapshot transaction.
 */
export async function forEachPlanRow(
  trx,
  scope,
  {search, itemIds, ...itemFilters},
  onRow,
) {
  const {parentIds, planItem} = createPlanner(
    await loadPlannerInput(trx, scope),
  );
  const idQuery =
    search &&
    trx(itemRepository.table)
      .modify(await buildRecordSearch(trx, itemRepository, search))
      .select('id');
  await forEachItem(
    trx,
    scope,
    {itemIds, idQuery, itemFilters, parentIds},
    item => {
      const row = planItem(item);
      if (row) {
        onRow(row);
      }
    },
  );
}

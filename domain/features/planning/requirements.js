import {sumDecimals} from '../../common/decimal.js';
import {indexRecords} from '../../common/indexRecords.js';
import {sortBomGraph} from '../production/bomGraph.js';
import {getRequiredQty} from '../production/boms.js';
import {compareDemandDates, createSchedule} from './schedule.js';
import {calculateShortfall} from './shortfall.js';

const compareDemands = (left, right) =>
  compareDemandDates(left, right) || left.rank - right.rank;

/**
 * Nets demand through all BOM levels. Every parent is planned before its components, so the stock of
 * a shared component is counted once, against its total demand.
 *
 * An item is `{position, sources}`. `position` is described in shortfall.js, and a source is one of:
 * - `{qty, date}`: a sales order line, which only dates the position's `openSoQty`.
 * - `{qty, orderId}`: an unissued component of an open work order.
 * - `{qty, parentId}`: a line of a released BOM, which applies to the parent's drafts and suggestion.
 *
 * `assemblies` are the items of `workOrders` and the assemblies that can be short, and `graph`
 * (bomGraph.js) has the BOM lines between them.
 *
 * @returns `{parentIds, planItem}`. BOM lines matter only for `parentIds`. `planItem(item)` returns
 *   null unless the item is short, and otherwise its row with `dates`, `componentDemandQty` and
 *   `demands`: `[{qty, date, parent, order}]`, earliest first, where a suggestion has no `order`.
 */
export function createPlanner({assemblies, graph, workOrders, today}) {
  const schedule = createSchedule(today);
  const assembliesById = new Map(
    assemblies.map(item => [item.position.itemId, item]),
  );
  // A build is a work order or a suggestion. Its `rank` orders demands of the same date.
  let buildCount = 0;
  const createBuild = (parent, qty, date, order) => ({
    parent,
    qty,
    date,
    order,
    rank: (buildCount += 1),
  });
  const buildsByOrderId = new Map(
    workOrders.map(order => {
      const {position} = assembliesById.get(order.itemId);
      const date = schedule.getStartDate(position, order.dueDate);
      return [order.id, createBuild(position, order.qtyPlanned, date, order)];
    }),
  );
  const buildsByParentId = indexRecords(
    [...buildsByOrderId.values()].filter(({order}) => order.status === 'draft'),
    build => build.parent.itemId,
  );

  function listDemands(position, {qty, date, orderId, parentId}) {
    if (parentId) {
      return (buildsByParentId.get(parentId) ?? []).map(build => ({
        ...build,
        qty: getRequiredQty(qty, build.qty),
      }));
    }
    return orderId
      ? [{...buildsByOrderId.get(orderId), qty}]
      : [{qty, date: date ?? schedule.getArrivalDate(position), rank: 0}];
  }

  function planItem({position, sources}) {
    const allDemands = sources
      .flatMap(source => listDemands(position, source))
      .sort(compareDemands);
    const demands = allDemands.filter(demand => demand.parent);
    const componentDemandQty = sumDecimals(demands);
    const row = calculateShortfall(position, componentDemandQty);
    if (row.shortfall === 0) {
      return null;
    }
    const dates = schedule.getOrderDates(position, allDemands);
    return Object.assign(row, {dates, componentDemandQty, demands});
  }

  const {sortedIds} = sortBomGraph(graph, [...assembliesById.keys()].sort());
  for (const id of sortedIds.reverse()) {
    const row = planItem(assembliesById.get(id));
    if (row?.suggestedQty > 0) {
      buildsByParentId.set(id, [
        ...(buildsByParentId.get(id) ?? []),
        createBuild(row.position, row.suggestedQty, row.dates.orderByDate),
      ]);
    }
  }
  return {parentIds: [...buildsByParentId.keys()], planItem};
}

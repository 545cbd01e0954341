import {sumDecimals} from '../decimal.js';
import {sortBomGraph} from '../production/bomGraph.js';
import {getRequiredQty} from '../production/boms.js';
import {compareDemandDates, createSchedule} from './schedule.js';
import {calculateShortfall} from './shortfall.js';

/**
 * Nets demand through all BOM levels. Every parent is planned before its components, so the stock of
 * a shared component is counted once, against its total demand.
 *
 * - `positions`: one per item (shortfall.js); `graph`: the released BOMs (bomGraph.js).
 * - `salesDemands`: `[{itemId, qty, dueDate}]`, which only date the positions' `openSoQty`.
 * - `workOrders`: drafts, whose components follow the released BOM, and open orders, whose
 *   unissued components are `componentDemands`: `[{orderId, itemId, qty}]`.
 *
 * @returns the rows of all items that are short, with `dates`, `componentDemandQty` and `demands`:
 *   `[{qty, date, parent, order}]`, earliest first, where a suggestion has no `order`.
 */
export function planRequirements({
  positions,
  graph,
  salesDemands,
  workOrders,
  componentDemands,
  today,
}) {
  const schedule = createSchedule(today);
  const nodesById = new Map(
    positions.map(position => [position.itemId, {position, demands: []}]),
  );

  function explodeBom(parent, parentQty, date, order) {
    for (const {componentItemId, qtyPer} of graph.get(parent.itemId) ?? []) {
      const qty = getRequiredQty(qtyPer, parentQty);
      nodesById.get(componentItemId).demands.push({qty, date, parent, order});
    }
  }

  for (const {itemId, qty, dueDate} of salesDemands) {
    const {position, demands} = nodesById.get(itemId);
    demands.push({qty, date: dueDate ?? schedule.getArrivalDate(position)});
  }
  const sourcesByOrderId = new Map();
  for (const order of workOrders) {
    const parent = nodesById.get(order.itemId).position;
    const date = schedule.getStartDate(parent, order.dueDate);
    sourcesByOrderId.set(order.id, {date, parent, order});
    if (order.status === 'draft') {
      explodeBom(parent, order.qtyPlanned, date, order);
    }
  }
  for (const {orderId, itemId, qty} of componentDemands) {
    nodesById.get(itemId).demands.push({qty, ...sourcesByOrderId.get(orderId)});
  }

  const rows = [];
  for (const id of sortBomGraph(graph, nodesById.keys()).sortedIds.reverse()) {
    const {position, demands: allDemands} = nodesById.get(id);
    const demands = allDemands
      .sort(compareDemandDates)
      .filter(demand => demand.parent);
    const componentDemandQty = sumDecimals(demands);
    const row = calculateShortfall(position, componentDemandQty);
    if (row.shortfall > 0) {
      const dates = schedule.getOrderDates(position, allDemands);
      rows.push(Object.assign(row, {dates, componentDemandQty, demands}));
      if (row.suggestedQty > 0) {
        explodeBom(position, row.suggestedQty, dates.orderByDate);
      }
    }
  }
  return rows;
}

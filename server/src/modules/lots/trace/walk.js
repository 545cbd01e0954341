import {getLotId} from '@aisleworks/domain/common/codes.js';
import {
  sumFlows,
  sumFlowsByOrder,
} from '@aisleworks/domain/features/lots/reconciliation.js';
import {groupBy} from 'es-toolkit';
import {
  findLotFlows,
  findWorkOrderFlows,
} from '../../ledger/queries/lotFlows.js';

// A lot leads to the work orders on which its `entryTotal` is positive, and a work order leads to
// the lots whose `exitTotal` is. Stock that was returned or reversed in full therefore links nothing.
const DIRECTIONS = {
  forward: {
    entryTotal: 'qtyConsumed',
    exitTotal: 'qtyProduced',
    exitCategories: ['production'],
  },
  backward: {
    entryTotal: 'qtyProduced',
    exitTotal: 'qtyConsumed',
    exitCategories: ['consumption'],
  },
};

/** Returns `lots`, each with its `flows`. */
export async function addFlows(db, lots) {
  const flowsByLotId = groupBy(await findLotFlows(db, lots), getLotId);
  return lots.map(lot => ({...lot, flows: flowsByLotId[getLotId(lot)] ?? []}));
}

/**
 * Walks breadth first from `origin`, a lot with its `flows`, through any number of work orders:
 * `forward` to what was made from it, or `backward` to what it was made from. Each level takes two
 * queries. A lot or work order is visited once, so rework that forms a cycle terminates.
 *
 * @returns `{lots, workOrders}`, each with `direction` and `level`; `lots` excludes the origin.
 */
export async function walkWorkOrders(db, origin, direction) {
  const {entryTotal, exitTotal, exitCategories} = DIRECTIONS[direction];
  const lotsById = new Map([[getLotId(origin), origin]]);
  const workOrdersById = new Map();
  let frontier = [origin];
  for (let level = 1; frontier.length > 0; level += 1) {
    const workOrderIds = new Set(
      frontier
        .flatMap(lot => sumFlowsByOrder(lot.flows, 'workOrder'))
        .filter(totals => totals[entryTotal] > 0)
        .map(totals => totals.refId)
        .filter(id => !workOrdersById.has(id)),
    );
    const flows = await findWorkOrderFlows(db, workOrderIds, exitCategories);
    const flowsByOrderId = groupBy(flows, flow => flow.refId);
    for (const id of workOrderIds) {
      const orderFlows = flowsByOrderId[id] ?? [];
      workOrdersById.set(id, {id, direction, level, flows: orderFlows});
    }
    const nextLots = Object.entries(groupBy(flows, getLotId))
      .filter(
        ([lotId, lotFlows]) =>
          lotFlows[0].lotOrSerial &&
          !lotsById.has(lotId) &&
          sumFlows(lotFlows)[exitTotal] > 0,
      )
      .map(([, [{itemId, lotOrSerial}]]) => ({
        itemId,
        lotOrSerial,
        direction,
        level,
      }));
    frontier = await addFlows(db, nextLots);
    frontier.forEach(lot => lotsById.set(getLotId(lot), lot));
  }
  return {
    lots: [...lotsById.values()].slice(1),
    workOrders: [...workOrdersById.values()],
  };
}

import {addDecimals, sumDecimals} from '../../common/decimal.js';
import {listUsableStock} from '../../ledger/availability.js';
import {distributeQty} from '../../ledger/lines.js';
import {createProductionError} from './errors.js';
import {addScrap} from './scrap.js';
import {getQtyToIssue, getQtyToMake, scaleComponents} from './workOrders.js';

const isUntracked = (state, {itemId}) =>
  state.get('items', itemId)?.tracking === 'none';

export function isBackflushedComponent(state, order, component) {
  return Boolean(order.isBackflushed) && isUntracked(state, component);
}

/** Returns true when the rest of `order` can be reported without scanning a lot or serial. */
export function isSimpleBuild(state, order) {
  return (
    Boolean(order.isBackflushed) &&
    getQtyToMake(order) > 0 &&
    [order, ...order.components].every(line => isUntracked(state, line))
  );
}

/**
 * Returns `{consumedLines, error}`: the stock that `order` must consume, beyond what is issued, once the
 * output `lines` and the `scrapLines` are reported. `error` names the first component that is short.
 */
export function planBackflush(
  {state, today},
  order,
  {lines = [], scrapLines = []},
) {
  if (!order.isBackflushed) {
    return {consumedLines: []};
  }
  const demands = scaleComponents(
    addScrap(order, scrapLines),
    addDecimals(order.qtyCompleted, sumDecimals(lines)),
  )
    .filter(component => isBackflushedComponent(state, order, component))
    .map(component => ({
      itemId: component.itemId,
      ...distributeQty(
        getQtyToIssue(component),
        listUsableStock(state, component.itemId, today).filter(
          ({bin}) => bin.warehouseId === order.warehouseId,
        ),
        balance => balance.qty,
      ),
    }));
  const shortDemand = demands.find(demand => demand.excessQty > 0);
  return {
    consumedLines: demands.flatMap(({itemId, portions}) =>
      portions.map(({target: {binId, palletCode}, qty}) => ({
        itemId,
        fromBinId: binId,
        ...(palletCode && {palletCode}),
        qty,
      })),
    ),
    error:
      shortDemand &&
      createProductionError('COMPONENT_SHORT', {
        sku: state.get('items', shortDemand.itemId).sku,
        shortQty: shortDemand.excessQty,
      }),
  };
}

/** Returns the `consumedLines` of `planBackflush`, or throws its error. */
export function getConsumedLines(context, order, report) {
  const {consumedLines, error} = planBackflush(context, order, report);
  if (error) {
    throw error;
  }
  return consumedLines;
}

/** Returns the `output` transaction of `report`. It names the bins that the device showed to its user. */
export function buildOutputTransaction(context, order, report) {
  return {
    type: 'output',
    refId: order.id,
    ...report,
    consumedLines: getConsumedLines(context, order, report),
  };
}

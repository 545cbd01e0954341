import {summarizeBalances} from '../../ledger/balanceSummaries.js';
import {PICKABLE_BIN_KINDS} from '../../ledger/bins.js';
import {createStockError, describeStock} from '../../ledger/errors.js';
import {findSourceBinId, listDemandRows} from '../../scanning/demandTask.js';
import {findOnlyLot} from '../../scanning/scanTask.js';
import {createProductionError} from './errors.js';
import issueHandler from './issue.js';

export function createNoStockError(item, lotOrSerial) {
  return createProductionError(
    'NO_COMPONENT_STOCK',
    describeStock(item, lotOrSerial),
  );
}

/** Returns the `listDemandRows` of the components of `order`. */
export function listComponentRows(context, order) {
  return listDemandRows(
    context,
    order.components.map(component => ({
      ...component,
      qtyTaken: component.qtyIssued,
    })),
  );
}

function getSourceBinId(context, stock) {
  const binId = findSourceBinId(context, stock);
  if (!binId) {
    throw createNoStockError(
      context.state.get('items', stock.itemId),
      stock.lotOrSerial,
    );
  }
  return binId;
}

export const issueTask = {
  handler: issueHandler,
  hasIndependentLots: true,

  /** Only another order's reservation limits the sum of an item's lots. */
  hasItemRule: ({state, refId}, {itemId}) =>
    state
      .find('reservations', 'itemId', itemId)
      .some(reservation => reservation.refId !== refId),

  // Scans above the requirement are accepted; the screen asks about them on confirmation.
  buildTransaction: ({draft, refId}) => ({
    type: 'issue',
    refId,
    lines: draft.lines,
    excessConfirmed: true,
  }),

  getLineFields(context, stock) {
    const {state, refId} = context;
    const {components, number} = state.get('workOrders', refId);
    if (!components.some(({itemId}) => itemId === stock.itemId)) {
      throw createStockError('NOT_ON_ORDER', {
        sku: state.get('items', stock.itemId).sku,
        number,
      });
    }
    return {fromBinId: getSourceBinId(context, stock)};
  },

  scanBin({state, refId}, bin) {
    const {components, number} = state.get('workOrders', refId);
    if (!PICKABLE_BIN_KINDS.includes(bin.kind)) {
      throw createStockError('BIN_NOT_PICKABLE', {binCode: bin.code});
    }
    const itemIds = new Set(
      summarizeBalances(state, 'binId', bin.id).map(({itemId}) => itemId),
    );
    if (!components.some(({itemId}) => itemIds.has(itemId))) {
      throw createProductionError('BIN_WITHOUT_COMPONENTS', {
        binCode: bin.code,
        number,
      });
    }
    return {binId: bin.id};
  },

  inferLot: (context, item) =>
    findOnlyLot(
      summarizeBalances(
        context.state,
        'binId',
        getSourceBinId(context, {itemId: item.id}),
      ),
      item,
    ),
};

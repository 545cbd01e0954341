import {uniq} from 'es-toolkit';
import {summarizeBalances} from '../../ledger/balanceSummaries.js';
import {describeStock} from '../../ledger/errors.js';
import {listPalletContents} from '../../ledger/pallets.js';
import {findSourceBinId, listDemandRows} from '../../scanning/demandTask.js';
import {createQuestion} from '../../scanning/errors.js';
import {describeRestrictions} from '../../scanning/questions.js';
import {findOnlyLot, selectManualBin} from '../../scanning/scanTask.js';
import {createTransferError} from './errors.js';
import {assertOnTransfer, sumFieldByItem} from './transferOrders.js';
import {listSendableBinKinds, transferOutHandler} from './transferOut.js';

export const getTaskOrder = ({state, refId}) =>
  state.get('transferOrders', refId);

export function createNothingToSendError(item, lotOrSerial) {
  return createTransferError(
    'NO_STOCK_TO_SEND',
    describeStock(item, lotOrSerial),
  );
}

/** Returns one `listDemandRows` row per item of the order, and per scanned item that an edit has removed from it. */
export function listSendRows(context) {
  const {lines} = getTaskOrder(context);
  const [orderedQtyByItemId, sentQtyByItemId] = ['qtyOrdered', 'qtySent'].map(
    field => sumFieldByItem(lines, field),
  );
  const demands = uniq(
    [...lines, ...context.draft.lines].map(line => line.itemId),
  ).map(itemId => ({
    itemId,
    qtyRequired: orderedQtyByItemId.get(itemId) ?? 0,
    qtyTaken: sentQtyByItemId.get(itemId) ?? 0,
  }));
  return listDemandRows(context, demands);
}

export const sendTransferTask = {
  handler: transferOutHandler,
  hasIndependentLots: true,
  hasItemRule: () => true,

  buildTransaction: ({draft, refId}) => ({
    type: 'transferOut',
    refId,
    lines: draft.lines,
  }),

  getLineFields(context, stock) {
    const {state, today} = context;
    const item = state.get('items', stock.itemId);
    assertOnTransfer(getTaskOrder(context), item);
    const fromBinId = findSourceBinId(
      context,
      stock,
      listSendableBinKinds(state, stock, today),
    );
    if (!fromBinId) {
      throw createNothingToSendError(item, stock.lotOrSerial);
    }
    return {fromBinId};
  },

  scanBin: selectManualBin,

  listPalletLines: ({state}, palletCode) =>
    listPalletContents(state, palletCode).map(
      ({itemId, lotOrSerial, binId, qty}) => ({
        itemId,
        lotOrSerial,
        palletCode,
        fromBinId: binId,
        qty,
      }),
    ),

  inferLot: (context, item) =>
    findOnlyLot(
      summarizeBalances(
        context.state,
        'binId',
        findSourceBinId(context, {itemId: item.id}),
      ),
      item,
    ),

  listQuestions(context, {lines}) {
    const reason = describeRestrictions(context, lines);
    const {toWarehouseName} = getTaskOrder(context);
    return reason
      ? [createQuestion('RESTRICTED_TRANSFER', {reason, toWarehouseName})]
      : [];
  },
};

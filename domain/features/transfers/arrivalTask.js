import {union, uniqBy} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {sumDecimals} from '../../common/decimal.js';
import {indexRecords} from '../../common/indexRecords.js';
import {MAX_LINE_COUNT} from '../../common/limits.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {describeStock} from '../../ledger/errors.js';
import {selectDestinationBin} from '../../scanning/destinationBins.js';
import {addDraftLines} from '../../scanning/draft.js';
import {createQuestion} from '../../scanning/errors.js';
import {listRestockQuestions} from '../../scanning/questions.js';
import {findOnlyLot} from '../../scanning/scanTask.js';
import {getTaskOrder} from './sendTask.js';
import {transferInHandler} from './transferIn.js';
import {assertOnTransfer, listTransitStock} from './transferOrders.js';
import {allocateTransitStock} from './transitStock.js';

const listOrderTransitStock = memoizeByState((state, refId) =>
  listTransitStock(state.get('transferOrders', refId)),
);

/** Returns the draft's lines that the device does not know to be in transit. */
function listUnsentLines(context) {
  return allocateTransitStock(getTaskOrder(context), context.draft.lines)
    .missingLines;
}

/** Returns one row per item of the order or the draft. `expectedStock` is in transit and not scanned yet. */
export function listArrivalRows(context) {
  const order = getTaskOrder(context);
  const {lines} = context.draft;
  const [orderLines, draftLines, expectedStock] = [
    order.lines,
    lines,
    allocateTransitStock(order, lines).remainingStock,
  ].map(records => indexRecords(records, record => record.itemId));
  return union([...orderLines.keys()], [...draftLines.keys()]).map(itemId => {
    const sumField = field =>
      sumDecimals(orderLines.get(itemId) ?? [], line => line[field]);
    return {
      key: itemId,
      itemId,
      qtyOrdered: sumField('qtyOrdered'),
      qtyInTransit: sumField('qtyInTransit'),
      qtyReceived: sumField('qtyReceived'),
      draftLines: draftLines.get(itemId) ?? [],
      expectedStock: expectedStock.get(itemId) ?? [],
    };
  });
}

/** Returns the draft with the stock in transit that is not scanned yet. */
export function addExpectedStock(context) {
  const {draft} = context;
  const {remainingStock} = allocateTransitStock(
    getTaskOrder(context),
    draft.lines,
  );
  return addDraftLines(
    draft,
    remainingStock

      .slice(0, MAX_LINE_COUNT - draft.lines.length)
      .map(stock => ({...stock, toBinId: draft.binId})),
  );
}

export const receiveTransferTask = {
  handler: transferInHandler,
  hasIndependentLots: true,
  fillsPallets: true,
  /** Lots that are not recorded as sent share the item's unsent quantity. */
  hasItemRule: (context, {itemId}) =>
    getTaskOrder(context).lines.some(
      line => line.itemId === itemId && line.qtySent < line.qtyOrdered,
    ),

  buildTransaction: context => ({
    type: 'transferIn',
    refId: context.refId,
    lines: context.draft.lines,
    precedesDispatch: listUnsentLines(context).length > 0,
  }),

  getLineFields(context, {itemId}) {
    assertOnTransfer(getTaskOrder(context), context.state.get('items', itemId));
    return {toBinId: context.draft.binId};
  },

  scanBin: selectDestinationBin,

  listPalletLines: ({state, refId, draft}, palletCode) =>
    listOrderTransitStock(state, refId)
      .filter(stock => stock.palletCode === palletCode)
      .map(stock => ({...stock, toBinId: draft.binId})),

  listOrderLots: ({state, refId}) => listOrderTransitStock(state, refId),

  inferLot: ({state, refId}, item) =>
    findOnlyLot(uniqBy(listOrderTransitStock(state, refId), getLotId), item),

  listQuestions(context, {lines}) {
    const [unsentLine] = listUnsentLines(context);
    return [
      unsentLine &&
        createQuestion('NOT_SENT_YET', {
          ...describeStock(
            context.state.get('items', unsentLine.itemId),
            unsentLine.lotOrSerial,
          ),
          warehouseName: getTaskOrder(context).warehouseName,
        }),
      ...listRestockQuestions(context, lines),
    ];
  },
};

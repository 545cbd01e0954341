import {groupBy} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {getRemainder, sumDecimals} from '../../common/decimal.js';
import {describeStock} from '../../ledger/errors.js';
import {listRestockQuestions} from '../../scanning/questions.js';
import {findOnlyLot, selectManualBin} from '../../scanning/scanTask.js';
import componentReturnHandler from './componentReturn.js';
import {createProductionError} from './errors.js';

/** Returns the order's issued stock by item and lot, with the draft's quantities. */
export function listIssuedRows({state, draft, refId}) {
  const linesByLotId = groupBy(draft.lines, getLotId);
  return state.get('workOrders', refId).issues.map(issue => {
    const draftLines = linesByLotId[getLotId(issue)] ?? [];
    const draftQty = sumDecimals(draftLines);
    return {
      ...issue,
      key: getLotId(issue),
      draftLines,
      draftQty,
      remainingQty: getRemainder(issue.qty, draftQty),
    };
  });
}

export const componentReturnTask = {
  handler: componentReturnHandler,
  hasIndependentLots: true,

  buildTransaction: ({draft, refId}) => ({
    type: 'return',
    refType: 'workOrder',
    refId,
    lines: draft.lines,
  }),

  /** Stock returns to the bin that it was issued from, unless another bin was scanned. */
  getLineFields({state, draft, refId}, {itemId, lotOrSerial}) {
    const {issues, number} = state.get('workOrders', refId);
    const issue = issues.find(
      other =>
        other.itemId === itemId &&
        (!lotOrSerial || other.lotOrSerial === lotOrSerial),
    );
    if (!issue) {
      throw createProductionError('NOT_ISSUED', {
        ...describeStock(state.get('items', itemId), lotOrSerial),
        number,
      });
    }
    const bin = state.get('bins', draft.binId ?? issue.fromBinId);
    return {toBinId: bin && !bin.deleted ? bin.id : null};
  },

  scanBin: selectManualBin,

  inferLot: ({state, refId}, item) =>
    findOnlyLot(state.get('workOrders', refId).issues, item),

  listOrderLots: ({state, refId}) => state.get('workOrders', refId).issues,

  listQuestions: (context, {lines}) => listRestockQuestions(context, lines),
};

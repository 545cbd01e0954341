import {pick} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {getRemainder, sumDecimals} from '../../common/decimal.js';
import {deriveShortCode} from '../../common/shortCodes.js';
import {selectDestinationBin} from '../../scanning/destinationBins.js';
import {createProductionError} from './errors.js';
import outputHandler from './output.js';
import {getQtyToMake} from './workOrders.js';

export function getUnreportedQty({state, draft, refId}) {
  return getRemainder(
    getQtyToMake(state.get('workOrders', refId)),
    sumDecimals(draft.lines),
  );
}

const SERIES_CODE_LENGTH = 4;

/**
 * Returns lines for `count` new serials, such as WO-00042-7KQ2-003. The middle part derives from the
 * draft, so that devices that cannot see each other's output assign different serials.
 */
export function generateSerialLines({state, draft, refId}, count) {
  const {itemId, number, qtyCompleted} = state.get('workOrders', refId);
  const draftLotIds = new Set(draft.lines.map(getLotId));
  const seriesCode = deriveShortCode(draft.id, SERIES_CODE_LENGTH);
  const lines = [];
  for (let index = qtyCompleted + 1; lines.length < count; index += 1) {
    const lotOrSerial = `${number}-${seriesCode}-${String(index).padStart(3, '0')}`;
    const lotId = getLotId({itemId, lotOrSerial});
    if (!draftLotIds.has(lotId) && !state.get('lots', lotId)) {
      lines.push({
        itemId,
        lotOrSerial,
        qty: 1,
        toBinId: draft.binId,
        ...pick(draft, ['palletCode']),
      });
    }
  }
  return lines;
}

export const outputTask = {
  handler: outputHandler,
  hasIndependentLots: true,
  addsSerials: true,
  fillsPallets: true,

  // Output above the plan is accepted; the screen asks about it on confirmation.
  buildTransaction: ({draft, refId}) => ({
    type: 'output',
    refId,
    lines: draft.lines,
    // The screen plans these on confirmation, so that a scan does not evaluate every component.
    consumedLines: [],
    excessConfirmed: true,
  }),

  getLineFields({state, draft, refId}, {itemId}) {
    const order = state.get('workOrders', refId);
    if (itemId !== order.itemId) {
      throw createProductionError('NOT_ORDER_PRODUCT', {
        sku: state.get('items', itemId).sku,
        number: order.number,
      });
    }
    return {toBinId: draft.binId};
  },

  scanBin: selectDestinationBin,

  listOrderLots: ({state, refId}) => state.get('workOrders', refId).issues,

  expectsMore: context => getUnreportedQty(context) > 0,

  getImpliedPrompt({state, refId}) {
    const {itemId} = state.get('workOrders', refId);
    return state.get('items', itemId).tracking !== 'none' && {itemId, qty: 1};
  },
};

import {listStockedBinIds} from '../../../ledger/availability.js';
import {summarizeBalances} from '../../../ledger/balanceSummaries.js';
import {createTaskError} from '../../../scanning/errors.js';
import {findOnlyLot} from '../../../scanning/scanTask.js';
import {scanStepBin} from '../../fulfilment/pickTask.js';
import {createBatchError} from '../errors.js';
import {findBatchLineError} from './batchProblems.js';
import {listBatchSteps} from './batchSteps.js';
import {scanTote} from './toteScans.js';

// A batch draft is a pick draft whose lines have `orderId`, and `toteQty` once they are in a tote. It adds
// `toteCodes` by order id, `stopIndex`, `confirmedOrderIds` and `shortBins`: `[{orderId, itemId, binId}]`.

function getCurrentStep(context) {
  const [step] = listBatchSteps(context);
  if (!step) {
    throw createBatchError('BATCH_PICKED');
  }
  return step;
}

/** Returns the step that a scan of the item counts for. The items of one bin can be picked in any order. */
function getItemStep(context, itemId) {
  const getSku = id => context.state.get('items', id).sku;
  const currentStep = getCurrentStep(context);
  const sku = getSku(currentStep.itemId);
  if (currentStep.remainingQty === 0) {
    throw createBatchError('TOTE_REQUIRED', {sku});
  }
  const step = (
    currentStep.awaitsTote ? [currentStep] : listBatchSteps(context)
  ).find(
    other => other.itemId === itemId && other.bin.id === currentStep.bin.id,
  );
  if (!step) {
    throw createTaskError('WRONG_ITEM', {scannedSku: getSku(itemId), sku});
  }
  return step;
}

/** Returns true when `stock` could come from a bin other than `bin`. A serial settles that by itself. */
export function needsBinScan({state, draft}, bin, stock) {
  return (
    draft.binId !== bin.id &&
    state.get('items', stock.itemId).tracking !== 'serial' &&
    listStockedBinIds(state, stock).length > 1
  );
}

export const batchTask = {
  findLineError: findBatchLineError,
  scanOtherCode: scanTote,

  getLineFields(context, stock) {
    const {bin, orderId} = getItemStep(context, stock.itemId);
    if (needsBinScan(context, bin, stock)) {
      throw createTaskError('PICK_BIN_REQUIRED', {binCode: bin.code});
    }
    return {fromBinId: bin.id, orderId};
  },

  scanBin: (context, bin) => scanStepBin(getCurrentStep(context), bin),

  inferLot: (context, item) =>
    findOnlyLot(
      summarizeBalances(context.state, 'binId', getCurrentStep(context).bin.id),
      item,
    ),
};

import {getRequiredBinId} from '../../scanning/draft.js';
import adjustHandler from './adjust.js';
import {inferLocationLot, selectBin, selectLocation} from './draftLocation.js';

/** `binField` is `toBinId` to add stock and `fromBinId` to remove it. */
function createAdjustTask(binField) {
  return {
    handler: adjustHandler,
    hasIndependentLots: true,
    // The reason is asked for on confirmation and replaces this value.
    buildTransaction: ({draft}) => ({
      type: 'adjust',
      reason: '-',
      lines: draft.lines,
    }),
    getLineFields: ({draft}) => ({[binField]: getRequiredBinId(draft)}),
    scanBin: selectBin,
  };
}

export const addStockTask = {
  ...createAdjustTask('toBinId'),
  addsSerials: true,
  fillsPallets: true,
};

export const removeStockTask = {
  ...createAdjustTask('fromBinId'),
  scanBin: selectLocation,
  inferLot: inferLocationLot,
};

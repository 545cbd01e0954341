import {assertManualBin} from '../../ledger/bins.js';
import {createTaskError} from '../../scanning/errors.js';
import {findOnlyLot, summarizeLocationStock} from '../../scanning/scanTask.js';

export function selectBin({state, draft}, bin) {
  assertManualBin(bin);
  if (draft.lines.length > 0 && bin.id !== draft.binId) {
    throw createTaskError('BIN_IN_PROGRESS', {
      binCode: state.get('bins', draft.binId)?.code,
    });
  }
  return bin.id === draft.binId
    ? {}
    : {binId: bin.id, prompt: null, tagReads: []};
}

/** The `scanBin` of a task whose draft covers one bin or one pallet. */
export function selectLocation(context, bin, palletCode = null) {
  const changes = selectBin(context, bin);
  if (palletCode === (context.draft.palletCode ?? null)) {
    return changes;
  }
  if (context.draft.lines.length > 0) {
    throw createTaskError('PALLET_IN_PROGRESS');
  }
  return {...changes, prompt: null, tagReads: []};
}

export const getPalletField = ({palletCode}) => palletCode && {palletCode};

export function inferLocationLot({state, draft}, item) {
  return findOnlyLot(summarizeLocationStock(state, draft), item);
}

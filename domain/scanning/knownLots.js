import {uniqBy} from 'es-toolkit';
import {foldCase, getLotId} from '../common/codes.js';

/** Returns the lots and serials of the replica, the draft and the task's order that equal `code` in any letter case. */
export function listKnownLots(task, context, code) {
  const {state, draft} = context;
  const key = foldCase(code);
  const isMatch = ({lotOrSerial}) =>
    lotOrSerial && foldCase(lotOrSerial) === key;
  const lots = [
    ...state.find('lots', 'foldedCode', key),
    ...(task.listOrderLots?.(context) ?? []).filter(isMatch),
    ...draft.lines.filter(isMatch).map(line => ({...line, isNew: true})),
  ];
  return uniqBy(lots, getLotId)
    .map(({itemId, lotOrSerial, isNew}) => ({
      item: state.get('items', itemId),
      lotOrSerial,
      isNew,
    }))
    .filter(({item}) => item && item.tracking !== 'none');
}

/** Returns the `lots` that are spelled exactly like `code`, or all of them when none is. */
export function preferExactLots(lots, code) {
  const exactLots = lots.filter(lot => lot.lotOrSerial === code);
  return exactLots.length > 0 ? exactLots : lots;
}

/** Returns the known spelling of the lot or serial of `stock`. An exact match wins. */
export function getKnownSpelling(task, context, {itemId, lotOrSerial}) {
  const lots = lotOrSerial
    ? listKnownLots(task, context, lotOrSerial).filter(
        lot => lot.item.id === itemId,
      )
    : [];
  return preferExactLots(lots, lotOrSerial)[0]?.lotOrSerial ?? lotOrSerial;
}

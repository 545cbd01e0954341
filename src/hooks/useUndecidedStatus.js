import {useSelector} from 'react-redux';
import {selectOpenEntries} from '../redux/queueSlice.js';

/**
 * Returns `rejected` or `held` while a queued transaction on the order `refId` waits for a decision.
 * The order's quantities exclude that transaction, although its goods have been handled.
 */
export default function useUndecidedStatus(refId) {
  return useSelector(state => {
    const entry = selectOpenEntries(state).find(
      ({transaction, syncState, needsApproval}) =>
        transaction.refId === refId &&
        (syncState !== 'pending' || needsApproval),
    );
    return entry && (entry.syncState === 'rejected' ? 'rejected' : 'held');
  });
}

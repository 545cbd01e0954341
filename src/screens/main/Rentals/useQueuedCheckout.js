import {useSelector} from 'react-redux';
import {selectOpenEntries} from '../../../redux/queue/queueSlice.js';

/** Returns the queue entry of a check-out until the server has posted it. */
export default function useQueuedCheckout(checkoutId) {
  return useSelector(state =>
    selectOpenEntries(state).find(entry => entry.transaction.id === checkoutId),
  );
}

import {memoize} from 'es-toolkit';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import {sendWrite} from '../../redux/api.js';

/**
 * Returns `writeTransaction(transaction)`, which posts a stock transaction without the queue. A retry repeats
 * its id. Other content gets another id, so that the server does not take it for a replay.
 */
export default function useTransactionWriter() {
  const dispatch = useDispatch();
  const [getId] = useState(() =>
    memoize(() => createUuid(), {getCacheKey: JSON.stringify}),
  );
  return transaction =>
    dispatch(
      sendWrite({
        url: '/stock-txns',
        data: {...transaction, id: getId(transaction)},
      }),
    );
}

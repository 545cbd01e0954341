import {useEffect, useState} from 'react';
import useServices from '../../../hooks/session/useServices.js';
import useStableCallback from '../../../hooks/session/useStableCallback.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {sendRequest} from '../../../redux/requests.js';

/**
 * Asks the server to replicate the order `id` when it is too old to be on the device. Returns
 * `{isComplete, error, refetch}`, which suits QueryStatus.
 */
export default function useOrderReplication({collection, url}, id) {
  const {store, syncEngine} = useServices();
  const isReplicated = Boolean(useWarehouse().state.get(collection, id));
  const [result, setResult] = useState({});

  const replicateOrder = useStableCallback(async () => {
    setResult({});
    try {
      await store.dispatch(
        sendRequest({method: 'POST', url: `${url}/${id}/prepare-return`}),
      );
      await syncEngine.runSync();
      const {error} = store.getState().sync;
      setResult({error, isComplete: !error});
    } catch (error) {
      setResult({error});
    }
  });

  useEffect(() => {
    if (!isReplicated) {
      replicateOrder();
    }
  }, [id, isReplicated, replicateOrder]);

  return {
    isComplete: isReplicated || result.isComplete,
    error: result.error,
    refetch: replicateOrder,
  };
}

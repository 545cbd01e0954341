import {delay} from 'es-toolkit';
import {useEffect, useState} from 'react';
import useDebouncedValue from '../../../hooks/records/useDebouncedValue.js';
import useResource from '../../../hooks/records/useResource.js';
import useSession from '../../../hooks/session/useSession.js';
import useStableCallback from '../../../hooks/session/useStableCallback.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {searchReplica} from '../../../utils/searchReplica.js';
import {showErrorToast} from '../../../utils/toasts.js';

/** How long the server may take before the replica's results are shown. */
const SERVER_TIMEOUT_MS = 2000;

/**
 * Returns up to `limit` `results` of each of `kinds`, from the server or else, with `isLocal`, from the
 * replica. Until `isCurrent`, they are those of an earlier `search`.
 */
export default function useSearchResults(search, kinds, limit) {
  const {isOnline} = useSession();
  const {state} = useWarehouse();
  const debouncedSearch = useDebouncedValue(search);
  const {data: page, error} = useResource(
    isOnline && search && search === debouncedSearch && '/search',
    {params: {search, limit}},
  );
  const [answer, setAnswer] = useState(null);
  const awaitsServer = isOnline && !error;
  const findLocalResults = useStableCallback(signal =>
    searchReplica(state, kinds, {search, limit, signal}),
  );

  useEffect(() => {
    if (page || !search) {
      setAnswer(page && {search, results: page.data, isFinal: true});
      return undefined;
    }
    const controller = new AbortController();
    const {signal} = controller;
    delay(awaitsServer ? SERVER_TIMEOUT_MS : 0, {signal})
      .then(() => findLocalResults(signal))
      .then(results =>
        setAnswer({search, results, isLocal: true, isFinal: !awaitsServer}),
      )
      .catch(failure => signal.aborted || showErrorToast(failure));
    return () => controller.abort();
  }, [search, limit, page, awaitsServer, findLocalResults]);

  const {results = [], isLocal, isFinal} = answer ?? {};
  return {
    results,
    isLocal,
    isCurrent: answer?.search === search && (isFinal || results.length > 0),
  };
}

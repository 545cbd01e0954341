import {useCallback, useEffect, useState} from 'react';
import {requestDevApi} from './requestDevApi.js';

const POLL_INTERVAL_MS = 1000;

/** Polls the dev server. `status` keeps its last value while `error` is set. */
export default function useDevStatus() {
  const [result, setResult] = useState({});
  const refreshStatus = useCallback(
    () =>
      requestDevApi('/status').then(
        status => setResult({status}),
        error => setResult(({status}) => ({status, error})),
      ),
    [],
  );

  useEffect(() => {
    refreshStatus();
    const timer = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshStatus]);

  return {...result, refreshStatus};
}

import {range} from 'es-toolkit';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import useServices from '../../hooks/session/useServices.js';
import {invalidateQueries} from '../../redux/api.js';
import {sendRequest} from '../../redux/requests.js';
import {getErrorMessage} from '../../utils/errorMessages.js';

const CONCURRENT_REQUEST_COUNT = 4;

/**
 * Returns `{run, startRun, stopRun, closeRun}`. `startRun({title, records, getName, buildRequest})` sends one
 * request per record, and `run` holds its progress and each refusal's reason. See BulkButton for `onFinish`.
 */
export default function useBulkRun() {
  const dispatch = useDispatch();
  const {syncEngine} = useServices();
  const [run, setRun] = useState(null);
  const pendingRef = useRef([]);
  const stopRun = useCallback(() => {
    pendingRef.current = [];
  }, []);
  useEffect(() => stopRun, [stopRun]);

  async function startRun({title, records, getName, buildRequest, onFinish}) {
    const doneRecords = new Set();
    const pendingRecords = [...records].reverse();
    pendingRef.current = pendingRecords;
    setRun({
      title,
      totalCount: records.length,
      doneCount: 0,
      refusals: [],
      isRunning: true,
    });

    async function sendPendingRequests() {
      while (pendingRef.current.length > 0) {
        const record = pendingRef.current.pop();
        try {
          await dispatch(
            sendRequest({method: 'POST', ...buildRequest(record)}),
          );
          doneRecords.add(record);
          setRun(current => ({...current, doneCount: current.doneCount + 1}));
        } catch (error) {
          const refusal = {
            name: getName(record),
            reason: getErrorMessage(error),
          };
          setRun(current => ({
            ...current,
            refusals: [...current.refusals, refusal],
          }));
          if (error.status === 0) {
            stopRun();
          }
        }
      }
    }

    await Promise.all(range(CONCURRENT_REQUEST_COUNT).map(sendPendingRequests));
    const wasStopped = pendingRef.current !== pendingRecords;
    if (!wasStopped && doneRecords.size > 0) {
      await onFinish?.(records.filter(record => doneRecords.has(record)));
    }
    setRun(current => ({...current, isRunning: false}));
    dispatch(invalidateQueries());
    syncEngine.requestSync();
  }

  return {run, startRun, stopRun, closeRun: () => setRun(null)};
}

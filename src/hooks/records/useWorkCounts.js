import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import useResource from './useResource.js';

const POLL_INTERVAL_MS = 30_000;
const NO_COUNTS = {};

/** Returns the server's counts of open work by name; the last known ones while offline. */
export default function useWorkCounts(url = '/work-counts') {
  const isFocused = useIsFocused();
  const lastCountsRef = useRef(NO_COUNTS);
  const {data} = useResource(isFocused && url, {
    keepOffline: true,
    pollingInterval: POLL_INTERVAL_MS,
  });
  lastCountsRef.current = data ?? lastCountsRef.current;
  return lastCountsRef.current;
}

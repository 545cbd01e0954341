import {useIsFocused} from '@react-navigation/native';
import useSession from './useSession.js';

const POLL_INTERVAL_MS = 10_000;

/** Returns a query's `pollingInterval`: 0 unless `isPolled` and the screen is focused and online. */
export default function usePollingInterval(
  isPolled,
  intervalMs = POLL_INTERVAL_MS,
) {
  const isFocused = useIsFocused();
  const {isOnline} = useSession();
  return isPolled && isFocused && isOnline ? intervalMs : 0;
}

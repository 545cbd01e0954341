import {useIsFocused} from '@react-navigation/native';
import useResource from '../../../hooks/records/useResource.js';

const REFRESH_INTERVAL_MS = 30_000;

/** Reads one overview route, and refreshes it while the screen is in front. */
export default function useFigure(name, params) {
  const isFocused = useIsFocused();
  return useResource(`/overview/${name}`, {
    params,
    keepOffline: true,
    pollingInterval: isFocused ? REFRESH_INTERVAL_MS : 0,
  });
}

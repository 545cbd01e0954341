import {useIsFocused} from '@react-navigation/native';
import useResource from '../../../hooks/records/useResource.js';

const REFRESH_INTERVAL_MS = 30_000;

/** Reads `url`, and refreshes it while the screen is in front. */
export function usePolledResource(url, params) {
  const isFocused = useIsFocused();
  return useResource(url, {
    params,
    keepOffline: true,
    pollingInterval: isFocused ? REFRESH_INTERVAL_MS : 0,
  });
}

export default function useFigure(name, params) {
  return usePolledResource(`/overview/${name}`, params);
}

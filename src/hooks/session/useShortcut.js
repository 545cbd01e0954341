import {useLayoutEffect} from 'react';
import useServices from './useServices.js';
import useStableCallback from './useStableCallback.js';

export const SEARCH_KEY = 'k';

/** Calls `onPress` for Ctrl or Cmd with the letter `key`, on platforms that have shortcuts. */
export default function useShortcut(key, onPress) {
  const {platform} = useServices();
  const listener = useStableCallback(onPress);
  useLayoutEffect(
    () => platform.subscribeToShortcut?.(key, listener),
    [platform, key, listener],
  );
}

import {useCallback, useRef} from 'react';
import useServices from '../../hooks/session/useServices.js';
import useStableCallback from '../../hooks/session/useStableCallback.js';

/** Returns the ref for a dialog that holds the keyboard focus, on platforms that have `trapFocus`. */
export default function useFocusTrap(onEscape) {
  const {platform} = useServices();
  const handleEscape = useStableCallback(onEscape);
  const releaseRef = useRef(null);
  return useCallback(
    element => {
      releaseRef.current?.();
      releaseRef.current =
        element && platform.trapFocus?.(element, handleEscape);
    },
    [platform, handleEscape],
  );
}

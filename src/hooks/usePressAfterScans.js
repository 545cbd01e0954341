import {useEffect, useRef, useState} from 'react';
import useServices from './useServices.js';

/**
 * Returns a press handler that never acts on the state before a scan. It calls the `onPress` of a
 * render that includes every scan, and ignores a press while a scanned record is being opened.
 */
export default function usePressAfterScans(onPress) {
  // The screens for a failed start have no services.
  const scanner = useServices()?.scanner;
  const [pendingPress, setPendingPress] = useState(null);
  const handledPressRef = useRef(null);

  useEffect(() => {
    if (pendingPress !== handledPressRef.current) {
      handledPressRef.current = pendingPress;
      onPress?.();
    }
  }, [pendingPress, onPress]);

  return () => {
    if (scanner?.getOpeningLabel()) {
      return;
    }
    if (scanner?.flushDeferredRender()) {
      setPendingPress({});
    } else {
      onPress?.();
    }
  };
}

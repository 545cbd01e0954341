import {useCallback, useLayoutEffect, useRef} from 'react';

/** Returns a function with a constant identity that calls the latest `callback`. */
export default function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}

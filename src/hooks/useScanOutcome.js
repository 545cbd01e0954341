import {startTransition, useLayoutEffect, useReducer, useState} from 'react';
import useServices from './useServices.js';

const isAccepted = outcome => ['stock', 'bin'].includes(outcome?.kind);

function createOutcomeStore({scanner, platform}, renderScreen) {
  let outcome = null;
  const listeners = new Set();
  return {
    getOutcome: () => outcome,

    subscribeToOutcome(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setOutcome(nextOutcome) {
      const previousOutcome = outcome;
      outcome = nextOutcome;
      platform.cancelTap?.();
      listeners.forEach(listener => listener());
      if (isAccepted(previousOutcome) && isAccepted(outcome)) {
        startTransition(renderScreen);
        scanner.setDeferredRender(renderScreen);
      } else if (outcome !== previousOutcome) {
        renderScreen();
      }
    },
  };
}

/**
 * Holds the outcome of the last scan. In a series of accepted scans, only ScanFeedback renders at
 * once. The calling screen follows in the background, or before Touchable handles the next press.
 */
export default function useScanOutcome() {
  const {scanner, platform} = useServices();
  const [, renderScreen] = useReducer(renderCount => renderCount + 1, 0);
  const [store] = useState(() =>
    createOutcomeStore({scanner, platform}, renderScreen),
  );
  const outcome = store.getOutcome();
  useLayoutEffect(() => {
    if (outcome === store.getOutcome()) {
      scanner.setDeferredRender(null);
    }
  }, [outcome, store, scanner]);
  return {...store, outcome, renderScreen};
}

import {delay} from 'es-toolkit';
import {createElement, useEffect} from 'react';

/**
 * A scripted sled. Its `WedgeInput` replaces the platform's, and also renders `RealWedgeInput` so
 * that the keyboard keeps working. A scan is a string or `{value, source, symbology}`.
 */
export function createFakeScanner(RealWedgeInput) {
  const listeners = new Set();

  function sendScan(scan) {
    const scanEvent = typeof scan === 'string' ? {value: scan} : scan;
    listeners.forEach(listener => listener(scanEvent));
  }

  function WedgeInput({onScan}) {
    useEffect(() => {
      listeners.add(onScan);
      return () => listeners.delete(onScan);
    }, [onScan]);
    return RealWedgeInput ? createElement(RealWedgeInput, {onScan}) : null;
  }

  return {
    WedgeInput,
    sendScan,

    /** Sends `scans` in order, `intervalMs` apart, or in one synchronous burst by default. */
    async playScript(scans, {intervalMs = 0} = {}) {
      for (const scan of scans) {
        sendScan(scan);
        if (intervalMs > 0) {
          await delay(intervalMs);
        }
      }
    },
  };
}

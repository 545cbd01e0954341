/**
 * The scanner interface. Every source emits ScanEvents `{source, symbology, value, at}` here, and
 * the most recently added listener, which is the focused screen, receives them.
 */
export function createScanner() {
  let listeners = [];

  return {
    emitScan({source, value, symbology = 'unknown'}) {
      if (value.trim()) {
        listeners.at(-1)?.({
          source,
          symbology,
          value,
          at: new Date().toISOString(),
        });
      }
    },

    addListener(listener) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter(other => other !== listener);
      };
    },
  };
}

const listeners = new Set();

/** Makes TapBlocker absorb the second tap of a double tap, which would hit whatever the first one reveals. */
export function blockTaps() {
  listeners.forEach(listener => listener());
}

export function subscribeToTapBlocking(listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

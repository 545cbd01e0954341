import {once} from 'es-toolkit';

/** A hidden tab or app gets no animation frames. */
const FRAME_TIMEOUT_MS = 100;

/** Calls `callback` once, after the next frame has been painted. */
export function runAfterPaint(callback) {
  const runOnce = once(callback);
  // An animation frame callback runs before the paint, and a timer set from it afterwards.
  requestAnimationFrame(() => setTimeout(runOnce, 0));
  setTimeout(runOnce, FRAME_TIMEOUT_MS);
}

import {runAfterPaint} from './runAfterPaint.js';

/**
 * Delivers each ScanEvent to the most recently added listener, which is the focused screen or its
 * dialog. `onLabelChange()` is called when the result of `getOpeningLabel()` changes.
 */
export function createScanDispatcher(onLabelChange) {
  let listeners = [];
  let pendingNavigation = null;

  let isBuffering = false;
  const bufferedScans = [];

  function flushScans() {
    while (!isBuffering && bufferedScans.length > 0) {
      const scanEvent = bufferedScans.shift();
      try {
        listeners.at(-1)?.(scanEvent);
      } catch (error) {
        flushScans();
        throw error;
      }
    }
  }

  function resumeScans() {
    isBuffering = Boolean(pendingNavigation?.changesScreen);
    flushScans();
  }

  function setPendingNavigation(navigation) {
    pendingNavigation = navigation;
    onLabelChange();
  }

  function runNavigation(navigation) {
    if (navigation === pendingNavigation) {
      // React renders the navigation in a microtask, so before this timer.
      setTimeout(resumeScans, 0);
      setPendingNavigation(null);
      navigation.navigate();
    }
  }

  return {
    dispatchScan(scanEvent) {
      bufferedScans.push(scanEvent);
      flushScans();
    },

    /** With `isFallback`, `listener` receives scans only while there is no other. */
    addListener(listener, {isFallback} = {}) {
      listeners = isFallback
        ? [listener, ...listeners]
        : [...listeners, listener];
      return () => {
        listeners = listeners.filter(other => other !== listener);
      };
    },

    getOpeningLabel: () => pendingNavigation?.label,

    /**
     * Takes `{label, navigate, changesScreen}`. It publishes `label` as the scan's feedback, and calls
     * `navigate()` after the next frame, because a screen takes several frames to render. With
     * `changesScreen`, later scans are buffered for the new screen; otherwise they can supersede it.
     */
    scheduleNavigation(navigation) {
      isBuffering ||= navigation.changesScreen;
      setPendingNavigation(navigation);
      runAfterPaint(() => runNavigation(navigation));
    },
  };
}

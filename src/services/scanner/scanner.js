import {parseBadgeCode} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {hasTagHeader} from '@aisleworks/domain/scanning/epc.js';
import {debounce, isEqual} from 'es-toolkit';
import {createScanDispatcher} from './scanDispatcher.js';

/** A keyboard wedge has no connection signal, so a sled counts as connected this long after input. */
const SLED_IDLE_TIMEOUT_MS = 10 * 60 * 1000;

/** A pause of this length ends a bulk read of RFID tags. */
const BULK_READ_TIMEOUT_MS = 1000;

/** A code must be out of the camera's view this long before it is scanned again. */
const CAMERA_DEBOUNCE_MS = 700;

/**
 * The scanner interface. Every source emits ScanEvents `{source, symbology, value, at}` here.
 * `isRepeat` marks a tag that the current bulk read has already reported.
 */
export function createScanner() {
  let status = {
    isSledConnected: false,
    isCameraOpen: false,
    cameraPermission: 'undetermined',
  };
  const statusListeners = new Set();
  const notifyListeners = () => statusListeners.forEach(listener => listener());
  const {dispatchScan, ...dispatcher} = createScanDispatcher(notifyListeners);
  // A badge's code is a secret, so no screen receives it.
  const badgeDispatcher = createScanDispatcher(notifyListeners);
  const inputListeners = new Set();
  const bulkReadValues = new Set();
  /** By scanned value, the time of the first frame without it, or null while it is in view. */
  const absenceTimes = new Map();

  function updateStatus(changes) {
    const nextStatus = {...status, ...changes};
    if (!isEqual(nextStatus, status)) {
      status = nextStatus;
      notifyListeners();
    }
  }

  const scheduleDisconnect = debounce(
    () => updateStatus({isSledConnected: false}),
    SLED_IDLE_TIMEOUT_MS,
  );
  const scheduleBulkReadEnd = debounce(
    () => bulkReadValues.clear(),
    BULK_READ_TIMEOUT_MS,
  );

  function emitScan({source, value, symbology = 'unknown'}) {
    if (!value.trim()) {
      return;
    }
    const scanEvent = {source, symbology, value, at: new Date().toISOString()};
    // An RFID sled types tags and barcodes into the same feed.
    if (
      source === 'rfid' ||
      (source === 'sled' && hasTagHeader(value.trim()))
    ) {
      scanEvent.source = 'rfid';
      scanEvent.isRepeat = bulkReadValues.has(value);
      bulkReadValues.add(value);
      scheduleBulkReadEnd();
    }
    if (source === 'sled' || source === 'rfid') {
      updateStatus({isSledConnected: true});
      scheduleDisconnect();
    }
    inputListeners.forEach(listener => listener());
    const badgeCode = parseBadgeCode(value);
    if (badgeCode) {
      badgeDispatcher.dispatchScan(badgeCode);
    } else {
      dispatchScan(scanEvent);
    }
  }

  return {
    ...dispatcher,
    emitScan,

    /**
     * Takes the `{value, symbology}` codes of one camera frame, nearest to the centre first. Absence
     * is measured between frames, so a slow decoder or a restarting camera repeats no scan.
     */
    emitCameraFrame(codes) {
      for (const [value, absenceTime] of absenceTimes) {
        if (codes.some(code => code.value === value)) {
          absenceTimes.set(value, null);
        } else if (absenceTime === null) {
          absenceTimes.set(value, Date.now());
        } else if (Date.now() - absenceTime >= CAMERA_DEBOUNCE_MS) {
          absenceTimes.delete(value);
        }
      }
      if (codes.length > 0 && !absenceTimes.has(codes[0].value)) {
        absenceTimes.set(codes[0].value, null);
        emitScan({...codes[0], source: 'camera'});
      }
    },

    /** The most recently added `listener(code)` receives scanned badges. */
    addBadgeListener: badgeDispatcher.addListener,

    /** Calls `listener()` before each scan is delivered. */
    subscribeToInput(listener) {
      inputListeners.add(listener);
      return () => inputListeners.delete(listener);
    },

    getStatus: () => status,

    subscribeToStatus(listener) {
      statusListeners.add(listener);
      return () => statusListeners.delete(listener);
    },

    /** `cameraPermission` is `undetermined`, `granted`, `denied` or `unavailable`. */
    setCameraPermission: cameraPermission => updateStatus({cameraPermission}),

    setCameraOpen(isCameraOpen) {
      if (!isCameraOpen) {
        absenceTimes.clear();
      }
      updateStatus({isCameraOpen});
    },

    /** Runs the pending timers now, so that none outlives the signed-in screens. */
    flushTimers() {
      scheduleDisconnect.flush();
      scheduleBulkReadEnd.flush();
      scheduleDisconnect.cancel();
      scheduleBulkReadEnd.cancel();
    },
  };
}

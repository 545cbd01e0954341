import {DomainError} from '@aisleworks/domain/common/errors.js';
import {createTaskError} from '@aisleworks/domain/scanning/errors.js';
import {useRef, useState} from 'react';
import {signalFeedback} from '../../redux/feedback.js';
import useServices from '../session/useServices.js';
import useCodeResolver from './useCodeResolver.js';
import useScanListener from './useScanListener.js';

const REJECTION_CODES = {unknown: 'UNKNOWN_CODE', tote: 'EMPTY_TOTE'};

/** The default for a resolution that a screen has no use for. */
export function rejectResolution(resolution) {
  if (resolution.kind === 'ambiguous') {
    return resolution;
  }
  throw createTaskError(REJECTION_CODES[resolution.kind] ?? 'UNEXPECTED_CODE', {
    value: resolution.value,
  });
}

/**
 * Resolves each scan on the device and passes it to `handleResolution(resolution, state)`, which
 * returns an outcome for ScanPanel to show, or throws a DomainError. A reader reports a tag many times
 * in a row; a handler that de-duplicates tags itself sets `receivesRepeatedTags`.
 */
export default function useScanHandler(
  handleResolution,
  {receivesRepeatedTags} = {},
) {
  const {store, platform, getWarehouseState} = useServices();
  const resolveCode = useCodeResolver();
  const [outcome, setOutcome] = useState(null);
  const bufferedScansRef = useRef(null);
  const readState = () => getWarehouseState(store.getState());

  function reportError(error, resolution) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    store.dispatch(signalFeedback('refused'));
    setOutcome({kind: 'error', error, resolution});
  }

  function applyResolution(resolution) {
    try {
      const nextOutcome = handleResolution(resolution, readState()) ?? null;
      if (nextOutcome?.kind !== 'ignored') {
        const isRefused = nextOutcome?.abandonedItem || nextOutcome?.error;
        store.dispatch(signalFeedback(isRefused ? 'refused' : 'accepted'));
        setOutcome(nextOutcome);
      }
    } catch (error) {
      reportError(error, resolution);
    }
  }

  /** A buffered scan is resolved only when it is applied, against the state of that time. */
  function submitScan(getResolution) {
    if (bufferedScansRef.current) {
      bufferedScansRef.current.push(getResolution);
    } else {
      applyResolution(getResolution());
    }
  }

  useScanListener(scanEvent => {
    if (receivesRepeatedTags || !scanEvent.isRepeat) {
      platform.cancelTap?.();
      submitScan(() => resolveCode(scanEvent));
    }
  });

  return {
    outcome,
    setOutcome,
    reportError,
    applyResolution: resolution => submitScan(() => resolution),

    /**
     * Buffers scans until `work()` settles. They assume that it succeeds, so they are applied when it
     * resolves with true, and are refused otherwise.
     */
    async bufferScans(work) {
      const bufferedScans = [];
      bufferedScansRef.current = bufferedScans;
      const isSuccessful = await work().finally(() => {
        bufferedScansRef.current = null;
      });
      if (isSuccessful) {
        bufferedScans.forEach(submitScan);
      } else if (bufferedScans.length > 0) {
        reportError(createTaskError('PREVIOUS_ACTION_UNSAVED'));
      }
    },
  };
}

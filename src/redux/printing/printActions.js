import {fitBarcode} from '@aisleworks/domain/features/labels/layoutLabel.js';
import {DEFAULT_LABEL_FORMAT} from '@aisleworks/domain/features/labels/printerSettings.js';
import {
  assertLabelCount,
  createPrintError,
  MAX_PRINT_JOB_COUNT,
} from '@aisleworks/domain/features/labels/printJobs.js';
import {renderZpl} from '@aisleworks/domain/features/labels/renderZpl.js';
import {attemptAsync} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {sendToPrinter} from '../../services/printer/printer.js';
import {confirmTransaction} from '../queue/queueActions.js';
import {updateSettings} from '../settingsSlice.js';
import {
  addPrintJob,
  finishSending,
  removePrintJob,
  startSending,
} from './printJobsSlice.js';

/** Returns `{name, address, labelSize, dpi}`. `printing` is the platform's printing adapter. */
export function selectPrinterSettings(state, printing) {
  return {
    ...DEFAULT_LABEL_FORMAT,
    ...printing.defaultPrinter,
    ...state.settings.printer,
  };
}

export function updatePrinterSettings(changes) {
  return (dispatch, getState) =>
    dispatch(
      updateSettings({printer: {...getState().settings.printer, ...changes}}),
    );
}

/**
 * Adds the job `{title, labels, copyCount, carton}` and returns it with its id. Throws a DomainError
 * when it exceeds a limit or a label does not fit the current size.
 */
export function createPrintJob(input) {
  return (dispatch, getState, {platform}) => {
    assertLabelCount(input);
    if (getState().printJobs.jobs.length >= MAX_PRINT_JOB_COUNT) {
      throw createPrintError('PRINT_QUEUE_FULL', {limit: MAX_PRINT_JOB_COUNT});
    }
    const settings = selectPrinterSettings(getState(), platform.printing);
    input.labels.forEach(label => fitBarcode(label, settings));
    const createdAt = new Date().toISOString();
    return dispatch(addPrintJob({id: createUuid(), ...input, createdAt}))
      .payload;
  };
}

/** Prints `{labels, copyCount}` with the current settings, without storing a job. */
export function printLabels(job) {
  return (dispatch, getState, {platform: {printing}}) => {
    const settings = selectPrinterSettings(getState(), printing);
    return printing.createSocket
      ? sendToPrinter(
          printing.createSocket,
          settings.address,
          renderZpl(job, settings),
        )
      : printing.openPrintDialog(job, settings.labelSize);
  };
}

/**
 * Sends a job with the current printer settings. Resolves with true when it was sent, and with false
 * when it was removed or is already being sent. When it rejects, the job is kept.
 */
export function sendPrintJob(jobId) {
  return async (dispatch, getState, {flushSlice}) => {
    const {jobs, sendingIds} = getState().printJobs;
    const job = jobs.find(({id}) => id === jobId);
    if (!job || sendingIds.includes(jobId)) {
      return false;
    }
    dispatch(startSending(jobId));
    // Full storage must not prevent printing.
    const [storageError] = await attemptAsync(() => flushSlice('printJobs'));
    try {
      await dispatch(printLabels(job));
      dispatch(removePrintJob(jobId));
    } catch (error) {
      throw storageError ? createPrintError('PRINT_JOB_NOT_STORED') : error;
    } finally {
      dispatch(finishSending(jobId));
    }
    if (job.carton) {
      // The flag is informational. It stays unset when the order has left the device or the user may not pack.
      await attemptAsync(() =>
        dispatch(
          confirmTransaction({
            type: 'pack',
            refId: job.carton.orderId,
            printedCartonId: job.carton.id,
          }),
        ),
      );
    }
    return true;
  };
}

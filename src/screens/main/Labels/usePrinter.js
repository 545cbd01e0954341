import {createLabelBuilders} from '@aisleworks/domain/features/labels/labelContent.js';
import {countLabels} from '@aisleworks/domain/features/labels/printJobs.js';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import useServices from '../../../hooks/session/useServices.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {
  selectPrinterSettings,
  sendPrintJob,
} from '../../../redux/printing/printActions.js';
import {formatDate, formatQty} from '../../../utils/format.js';
import {showErrorToast, showSuccessToast} from '../../../utils/toasts.js';

export function useLabelBuilders() {
  const {t} = useTranslation('labels', {keyPrefix: 'content'});
  const {state} = useWarehouse();
  return createLabelBuilders({state, translate: t, formatDate, formatQty});
}

/** Returns the printer's settings and kept jobs, and `sendJobs`, which reports its result in a toast. */
export default function usePrinter() {
  const {t} = useTranslation('labels');
  const dispatch = useDispatch();
  const {printing} = useServices().platform;
  const settings = useSelector(
    state => selectPrinterSettings(state, printing),
    shallowEqual,
  );
  const {jobs, sendingIds} = useSelector(state => state.printJobs);
  const usesSocket = Boolean(printing.createSocket);

  async function sendJobs(jobsToSend) {
    try {
      let sentCount = 0;
      for (const job of jobsToSend) {
        if (await dispatch(sendPrintJob(job.id))) {
          sentCount += countLabels(job);
        }
      }
      if (usesSocket && sentCount > 0) {
        showSuccessToast(t('sent', {count: sentCount}));
      }
    } catch (error) {
      showErrorToast(error, () => sendJobs(jobsToSend));
    }
  }

  return {
    settings,
    usesSocket,
    needsSetup: usesSocket && !settings.address,
    displayName: usesSocket
      ? (settings.name ?? settings.address ?? t('printer.none'))
      : t('printer.browser'),
    jobs,
    isSending: jobId => sendingIds.includes(jobId),
    sendJobs,
  };
}

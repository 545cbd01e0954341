import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import AppDialog from '../../../components/base/AppDialog.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Notice from '../../../components/base/Notice.jsx';
import ProgressBar from '../../../components/base/ProgressBar.jsx';
import useListTotals from '../../../hooks/records/useListTotals.js';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useServices from '../../../hooks/session/useServices.js';
import useSession from '../../../hooks/session/useSession.js';
import {invalidateQueries} from '../../../redux/api.js';
import {sendRequest} from '../../../redux/requests.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {formatDate, formatQty} from '../../../utils/format.js';
import {showSuccessToast} from '../../../utils/toasts.js';

/** Keeps each request far below the client's timeout, and gives the progress bar its steps. */
const INVOICES_PER_REQUEST = 500;

function BillingRunDialog({run: {through, invoiceCount, total}, onClose}) {
  const {t} = useTranslation('billing');
  const dispatch = useDispatch();
  const {syncEngine} = useServices();
  const formatAmount = useMoneyFormatter();
  const [progress, setProgress] = useState({issuedCount: 0});
  const {issuedCount, isRunning, error} = progress;
  const isClosedRef = useRef(false);

  async function runBatches() {
    let count = issuedCount;
    let isComplete = false;
    try {
      while (!isComplete && !isClosedRef.current) {
        setProgress({issuedCount: count, isRunning: true});
        const result = await dispatch(
          sendRequest({
            method: 'POST',
            url: '/billing-runs',
            data: {through, limit: INVOICES_PER_REQUEST},
          }),
        );
        count += result.invoiceCount;
        isComplete = result.isComplete;
      }
      showSuccessToast(t('run.done', {count, qty: formatQty(count)}));
      onClose();
    } catch (requestError) {
      setProgress({issuedCount: count, error: requestError});
    } finally {
      dispatch(invalidateQueries());
      syncEngine.requestSync();
    }
  }

  function closeDialog() {
    isClosedRef.current = true;
    onClose();
  }

  return (
    <AppDialog
      title={t('run.title', {
        count: invoiceCount,
        qty: formatQty(invoiceCount),
      })}
      isDismissable={!isRunning}
      closeLabel={isRunning ? t('run.stop') : undefined}
      onClose={closeDialog}
      actions={
        <AppButton
          isCompact
          label={t(error ? 'common:retry' : 'run.action')}
          isLoading={isRunning}
          onPress={runBatches}
        />
      }>
      <AppText>
        {t('run.message', {
          total: formatAmount(total),
          date: formatDate(through),
        })}
      </AppText>
      {isRunning || error ? (
        <>
          <ProgressBar value={issuedCount} max={invoiceCount} />
          <AppText role="status" variant="caption">
            {t('run.progress', {
              issuedQty: formatQty(issuedCount),
              qty: formatQty(invoiceCount),
            })}
          </AppText>
        </>
      ) : null}
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </AppDialog>
  );
}

/** Confirms and runs the billing of everything that is due by `through`. */
export default function BillingRunButton({through}) {
  const {t} = useTranslation('billing');
  const {isOnline} = useSession();
  const [run, setRun] = useState(null);
  const totals = useListTotals('/billing-runs/due', {through});
  return (
    <>
      <AppButton
        label={t('run.action')}
        disabled={!isOnline || !totals.invoiceCount}
        onPress={() => setRun({through, ...totals})}
      />
      {run && <BillingRunDialog run={run} onClose={() => setRun(null)} />}
    </>
  );
}

import {
  lastNumbersSchema,
  SERIES_PREFIXES,
} from '@aisleworks/domain/features/recovery/recovery.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppText from '../../../components/base/AppText.jsx';
import Notice from '../../../components/base/Notice.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import useResource from '../../../hooks/records/useResource.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import {sendWrite} from '../../../redux/api.js';
import {showSuccessToast} from '../../../utils/toasts.js';

const POLL_INTERVAL_MS = 30_000;

function LastNumbersDialog({status, onClose}) {
  const {t} = useTranslation('exceptions', {keyPrefix: 'restore'});
  const dispatch = useDispatch();
  // A poll must not replace what the manager has typed.
  const [initialValues] = useState(status.lastNumbers);

  async function confirmNumbers(data) {
    await dispatch(sendWrite({url: '/recovery/confirm', data}));
    showSuccessToast(t('resumed'));
  }

  return (
    <FormDialog
      title={t('dialogTitle')}
      schema={lastNumbersSchema}
      initialValues={initialValues}
      submitLabel={t('resume')}
      onSubmit={confirmNumbers}
      onClose={onClose}>
      <AppText>{t('instructions')}</AppText>
      {status.unsyncedDeviceCount > 0 && (
        <Notice
          tone="warning"
          message={t('unsynced', {count: status.unsyncedDeviceCount})}
        />
      )}
      {Object.entries(SERIES_PREFIXES).map(([series, prefix]) => (
        <NumberField
          key={series}
          name={series}
          label={t(`series.${series}`, {prefix})}
          inputMode="numeric"
        />
      ))}
    </FormDialog>
  );
}

/** Tells a manager that invoicing is paused after a restore, and resumes it. */
export default function RestoreNotice() {
  const {t} = useTranslation('exceptions', {keyPrefix: 'restore'});
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const {data: status} = useResource('/recovery', {
    pollingInterval: usePollingInterval(true, POLL_INTERVAL_MS),
  });
  return (
    <>
      {status?.isPaused && (
        <Notice
          tone="danger"
          title={t('title')}
          message={t('message', {count: status.deferredDocumentCount})}
          action={{label: t('confirm'), onPress: () => setIsDialogOpen(true)}}
        />
      )}
      {status && isDialogOpen && (
        <LastNumbersDialog
          status={status}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

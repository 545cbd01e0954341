import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import useConfirm from '../../../hooks/session/useConfirm.js';
import useServices from '../../../hooks/session/useServices.js';
import useSession from '../../../hooks/session/useSession.js';
import {discardPendingEntry} from '../../../redux/queue/discardReports.js';
import {
  discardEntry,
  reopenEntry,
  retryEntry,
} from '../../../redux/queue/queueActions.js';
import {getOverReceiptAction} from '../../../utils/overReceipt.js';
import {showErrorToast} from '../../../utils/toasts.js';
import useCanReopen from './useCanReopen.js';

/** The Discard button of a queue entry and, with `canRetry`, the other choices of its author. */
export default function QueueEntryActions({entry, canRetry}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirm();
  const {syncEngine} = useServices();
  const {user} = useSession();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [isSyncing, setIsSyncing] = useState(false);
  const {syncState, rejection, source} = entry;
  const isRejected = syncState === 'rejected';
  const canReopen = useCanReopen(entry) && canRetry;
  const [retryLabel, retryOverrides] =
    entry.transaction.type === 'receipt' &&
    ['OVER_RECEIPT', 'NOT_ON_ORDER'].includes(rejection?.code)
      ? getOverReceiptAction(user)
      : ['common:retry'];

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('queue.discardTitle'),
      message: t('queue.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed && isRejected) {
      dispatch(discardEntry(entry, user.id));
    } else if (isConfirmed) {
      setIsDiscarding(true);
      await dispatch(discardPendingEntry(entry, user.id)).catch(showErrorToast);
      setIsDiscarding(false);
    }
  }

  function editScans() {
    try {
      dispatch(reopenEntry(entry));
    } catch (error) {
      showErrorToast(error);
    }
    navigation.navigate(...source.route);
  }

  async function resendEntry() {
    if (isRejected) {
      dispatch(retryEntry(entry, retryOverrides));
    } else {
      setIsSyncing(true);
      await syncEngine.runSync();
      setIsSyncing(false);
    }
  }

  return (
    <>
      <AppButton
        isCompact
        variant="outline"
        label={t('common:discard')}
        isLoading={isDiscarding}
        onPress={confirmDiscard}
      />
      {canReopen && (
        <AppButton
          isCompact
          variant="outline"
          label={t('queue.editScans')}
          onPress={editScans}
        />
      )}
      {canRetry && rejection.code !== 'TRANSACTION_DECLINED' && (
        <AppButton
          isCompact
          label={t(retryLabel)}
          isLoading={isSyncing}
          onPress={resendEntry}
        />
      )}
    </>
  );
}

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import EmptyState from '../../../components/base/EmptyState.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import OrphanedDraftCard from '../../../components/scan/OrphanedDraftCard.jsx';
import useScanListener from '../../../hooks/scan/useScanListener.js';
import useStoredDraft from '../../../hooks/scan/useStoredDraft.js';
import useServices from '../../../hooks/session/useServices.js';
import {signalFeedback} from '../../../redux/feedback.js';

/** Replaces the task `taskName` while another picker has the order or batch `record`. */
export default function ClaimedScreen({
  record,
  taskName,
  title,
  takeOverButton,
}) {
  const {t} = useTranslation('fulfilment');
  const navigation = useNavigation();
  const {store} = useServices();
  const {draftKey, storedDraft} = useStoredDraft(taskName, record.id);
  useScanListener(() => store.dispatch(signalFeedback('refused')));
  return (
    <Screen
      worksOffline
      title={record.number}
      subtitle={record.customerName}
      footer={
        <>
          {takeOverButton}
          <AppButton label={t('common:goBack')} onPress={navigation.goBack} />
        </>
      }>
      <EmptyState
        icon="account-lock-outline"
        title={title}
        message={t('claim.message')}
      />
      {storedDraft?.lines.length > 0 && (
        <OrphanedDraftCard
          draft={{draftKey, taskName: 'claimed', lines: storedDraft.lines}}
        />
      )}
    </Screen>
  );
}

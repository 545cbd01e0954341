import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import TransactionLines from '../../../components/records/TransactionLines.jsx';
import useConfirm from '../../../hooks/session/useConfirm.js';
import {saveDraft} from '../../../redux/queue/queueSlice.js';

export default function ReopenedDraftCard({
  draftKey,
  lines,
  type,
  refNumber,
  route,
}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirm();

  async function confirmDiscard() {
    const question = {
      title: t('queue.discardTitle'),
      message: t('queue.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    };
    if (await requestConfirmation(question)) {
      dispatch(saveDraft({draftKey, draft: null}));
    }
  }

  return (
    <Card
      tone="warning"
      title={t(`common:transactionTypes.${type}`)}
      subtitle={refNumber}
      trailing={
        <Badge
          tone="warning"
          icon="barcode-scan"
          label={t('scan:unconfirmed')}
        />
      }
      actions={
        <>
          <AppButton
            isCompact
            variant="outline"
            label={t('common:discard')}
            onPress={confirmDiscard}
          />
          <AppButton
            isCompact
            label={t('queue.continue')}
            onPress={() => navigation.navigate(...route)}
          />
        </>
      }>
      <TransactionLines lines={lines} />
      <AppText>{t('queue.reopened')}</AppText>
    </Card>
  );
}

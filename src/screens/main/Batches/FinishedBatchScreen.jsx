import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import EmptyState from '../../../components/base/EmptyState.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import OrphanedDraftNotice from '../../../components/scan/OrphanedDraftNotice.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import NextBatchButton from './NextBatchButton.jsx';

export default function FinishedBatchScreen({id}) {
  const {t} = useTranslation('batches');
  const navigation = useNavigation();
  const scan = useScanNavigation();
  return (
    <Screen
      worksOffline
      title={t('batch')}
      toolbar={<ScanPanel scan={scan} prompt={t('task.finishedPrompt')} />}
      footer={
        <>
          <AppButton
            variant="outline"
            label={t('fulfilment:packAndShip.title')}
            onPress={() => navigation.navigate('PackAndShip')}
          />
          <NextBatchButton />
        </>
      }>
      <OrphanedDraftNotice collection="pickBatches" id={id} />
      <EmptyState
        icon="cart-check"
        title={t('task.finishedTitle')}
        message={t('task.finishedMessage')}
      />
    </Screen>
  );
}

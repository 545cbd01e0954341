import {unpickTask} from '@aisleworks/domain/tasks/stagingTasks.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import Notice from '../../../components/Notice.jsx';
import ClearDraftButton from '../../../components/scan/ClearDraftButton.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import Screen from '../../../components/Screen.jsx';
import useScanTask from '../../../hooks/useScanTask.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import {describeUnitCount} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import StagedStockList from './StagedStockList.jsx';

export default function UnpickOrder({order}) {
  const {t} = useTranslation('fulfilment');
  const navigation = useNavigation();
  const scan = useScanTask(unpickTask, {name: 'unpick', refId: order.id});
  const {lines} = scan.draft;

  async function confirmUnpick() {
    if (await scan.confirmDraft({}, t('unpick.confirmed'))) {
      closeScreen(navigation);
    }
  }

  return (
    <Screen
      hasList
      worksOffline
      title={t('unpick.title')}
      subtitle={order.number}
      toolbar={<ScanPanel scan={scan} prompt={t('unpick.prompt')} />}
      footer={
        <AppButton
          label={joinDetails(
            t('common:confirm'),
            lines.length > 0 && describeUnitCount(lines),
          )}
          disabled={lines.length === 0}
          onPress={confirmUnpick}
        />
      }>
      <StagedStockList
        scan={scan}
        labels={t('unpick.list', {returnObjects: true})}
        header={
          order.status === 'cancelled' && (
            <Notice
              tone="warning"
              title={t('otherStage.cancelled')}
              message={t('putAwayNeeded')}
            />
          )
        }
        footer={<ClearDraftButton scan={scan} />}
      />
    </Screen>
  );
}

import {
  hasPutBacks,
  listCartonsToOpen,
  suggestPutBackStock,
} from '@aisleworks/domain/features/fulfilment/putBacks.js';
import {unpickTask} from '@aisleworks/domain/features/fulfilment/stagingTasks.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/base/Notice.jsx';
import ConfirmDraftButton from '../../../components/scan/ConfirmDraftButton.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import getStagedStockProps from './getStagedStockProps.jsx';

function PutBackNotice({order, scannedLines}) {
  const {t} = useTranslation('fulfilment');
  const cartons = listCartonsToOpen(order, [
    ...scannedLines,
    ...suggestPutBackStock(order, scannedLines),
  ]);
  return (
    <Notice
      tone="warning"
      title={t('otherStage.amended')}
      message={
        cartons.length > 0
          ? t('unpick.openCartons', {
              count: cartons.length,
              numbers: cartons.map(carton => carton.number).join(', '),
            })
          : t('unpick.amendedMessage')
      }
    />
  );
}

export default function UnpickOrder({order}) {
  const {t} = useTranslation('fulfilment');
  const navigation = useNavigation();
  const scan = useScanTask(unpickTask, {name: 'unpick', refId: order.id});

  async function confirmUnpick() {
    if (await scan.confirmDraft({}, t('unpick.confirmed'))) {
      closeScreen(navigation);
    }
  }

  return (
    <ScanTaskScreen
      {...getStagedStockProps(scan, {
        ...t('unpick.list', {returnObjects: true}),
        ...(hasPutBacks(order) && {remaining: t('unpick.toPutBack')}),
      })}
      title={t('unpick.title')}
      subtitle={order.number}
      prompt={t('unpick.prompt')}
      renderHeader={() =>
        hasPutBacks(order) ? (
          <PutBackNotice order={order} scannedLines={scan.draft.lines} />
        ) : (
          order.status === 'cancelled' && (
            <Notice
              tone="warning"
              title={t('otherStage.cancelled')}
              message={t('putAwayNeeded')}
            />
          )
        )
      }
      footer={
        <ConfirmDraftButton
          scan={scan}
          label={t('common:confirm')}
          onPress={confirmUnpick}
        />
      }
    />
  );
}

import {useNavigation} from '@react-navigation/native';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import ConfirmDraftButton from '../../../components/scan/ConfirmDraftButton.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import {closeScreen} from '../../../utils/closeScreen.js';

/** Runs a scan task on a transfer order, and returns the props of its screen. `name` names its draft and its texts. */
export default function useTransferTask(task, name, order) {
  const {t} = useTranslation('transfers', {keyPrefix: name});
  const navigation = useNavigation();
  const scan = useScanTask(task, {name, refId: order.id});

  async function confirmDraft(context) {
    const textKey = task.buildTransaction(context).precedesDispatch
      ? 'waiting'
      : 'confirmed';
    if (await scan.confirmDraft({}, t(textKey, {number: order.number}))) {
      closeScreen(navigation);
    }
  }

  return {
    scan,
    title: t('title', {number: order.number}),
    subtitle: t('subtitle', pick(order, ['warehouseName', 'toWarehouseName'])),
    prompt: t('prompt'),
    footer: (
      <ConfirmDraftButton
        scan={scan}
        label={t('confirm')}
        onPress={confirmDraft}
      />
    ),
  };
}

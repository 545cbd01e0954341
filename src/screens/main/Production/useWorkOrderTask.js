import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useConfirm from '../../../hooks/useConfirm.js';
import useScanTask from '../../../hooks/useScanTask.js';
import {closeScreen} from '../../../utils/closeScreen.js';

/**
 * Runs a scan task on a work order. `name` names its draft and its texts. `edited` holds the props of
 * the open DraftQuantityDialog.
 */
export default function useWorkOrderTask(task, name, order) {
  const {t} = useTranslation('production');
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const scan = useScanTask(task, {name, refId: order.id});
  const [edited, setEdited] = useState(null);

  /** Queues the draft and goes back. An excess over the order's quantities is confirmed first. */
  async function submitDraft({hasExcess = false, completesStage} = {}) {
    if (
      hasExcess &&
      !(await requestConfirmation({
        title: t(`${name}.excessTitle`),
        message: t(`${name}.excessMessage`),
        confirmLabel: t(`${name}.excessConfirm`),
      }))
    ) {
      return;
    }
    const message = t(`${completesStage ? 'complete' : name}.confirmed`, {
      number: order.number,
    });
    if (
      await scan.confirmDraft(
        {excessConfirmed: hasExcess, completesStage},
        message,
      )
    ) {
      closeScreen(navigation);
    }
  }

  return {...scan, name, order, edited, setEdited, submitDraft};
}

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import useConfirm from '../../../hooks/session/useConfirm.js';
import {closeScreen} from '../../../utils/closeScreen.js';

/** Runs a scan task on a work order. `name` names its draft and its texts. */
export default function useWorkOrderTask(task, name, order) {
  const {t} = useTranslation('production');
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const scan = useScanTask(task, {name, refId: order.id});

  /** Queues the draft and goes back. An excess over the order's quantities is confirmed first. */
  async function submitDraft({hasExcess = false, ...fields} = {}) {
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
    const message = t(
      `${fields.completesStage ? 'complete' : name}.confirmed`,
      {
        number: order.number,
      },
    );
    if (
      await scan.confirmDraft({excessConfirmed: hasExcess, ...fields}, message)
    ) {
      closeScreen(navigation);
    }
  }

  return {...scan, order, submitDraft};
}

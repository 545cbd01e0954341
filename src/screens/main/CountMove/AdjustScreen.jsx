import {addDecimals} from '@aisleworks/domain/decimal.js';
import {
  addStockTask,
  removeStockTask,
} from '@aisleworks/domain/tasks/binTasks.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import useScanTask from '../../../hooks/useScanTask.js';
import {describeUnitCount} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import BinTaskScreen from './BinTaskScreen.jsx';

/** Adds stock as the route `AddStock`, and removes it as `RemoveStock`. */
export default function AdjustScreen({route: {name}}) {
  const {t} = useTranslation('countMove');
  const isAdding = name === 'AddStock';
  const scan = useScanTask(isAdding ? addStockTask : removeStockTask, {name});
  const [isAskingReason, setIsAskingReason] = useState(false);
  const {lines} = scan.draft;

  function getValues({binQty, line: {qty = 0} = {}}) {
    return [
      [t('inBin'), binQty],
      [t(`${name}.qty`), qty],
      [t('after'), addDecimals(binQty, isAdding ? qty : -qty)],
    ];
  }

  function confirmAdjustment(reason) {
    scan.extendDraft({reason});
    return scan.confirmDraft({reason}, t(`${name}.confirmed`));
  }

  return (
    <>
      <BinTaskScreen
        screenName={name}
        scan={scan}
        acceptsOtherItems={isAdding}
        getValues={getValues}
        footer={
          <AppButton
            label={joinDetails(
              t('common:confirm'),
              lines.length > 0 && describeUnitCount(lines),
            )}
            disabled={lines.length === 0}
            onPress={() => setIsAskingReason(true)}
          />
        }
      />
      {isAskingReason && (
        <ReasonDialog
          title={t(`${name}.reasonTitle`)}
          presets={t(`${name}.reasons`, {returnObjects: true})}
          submitLabel={t(`${name}.title`)}
          initialReason={scan.draft.reason}
          onSubmit={confirmAdjustment}
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </>
  );
}

import {addDecimals} from '@aisleworks/domain/common/decimal.js';
import {
  addStockTask,
  removeStockTask,
} from '@aisleworks/domain/features/inventory/adjustTasks.js';
import {listMoveRows} from '@aisleworks/domain/features/inventory/binRows.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import ConfirmDraftButton from '../../../components/scan/ConfirmDraftButton.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {getAdjustmentReasons} from '../../../utils/adjustmentReasons.js';
import {describePallet} from '../../../utils/describeStock.js';
import useBinTaskProps from './useBinTaskProps.jsx';

/** Adds stock as the route `AddStock`, and removes it as `RemoveStock`. */
export default function AdjustScreen({route: {name}}) {
  const {t} = useTranslation('inventory');
  const isAdding = name === 'AddStock';
  const scan = useScanTask(isAdding ? addStockTask : removeStockTask, {name});
  const reasons = getAdjustmentReasons(useWarehouse().company);
  const [isAskingReason, setIsAskingReason] = useState(false);

  function getValues({binQty, line: {qty = 0} = {}}) {
    return [
      [t(scan.draft.palletCode ? 'onPallet' : 'inBin'), binQty],
      [t(`${name}.qty`), qty],
      [t('after'), addDecimals(binQty, isAdding ? qty : -qty)],
    ];
  }

  function confirmAdjustment(reason) {
    scan.extendDraft({reason});
    return scan.confirmDraft({reason}, t(`${name}.confirmed`));
  }

  const screenProps = useBinTaskProps(scan, {
    screenName: name,
    acceptsOtherItems: isAdding,
    getValues,
    describeRow: ({line}) => describePallet(line?.palletCode),
    footer: (
      <ConfirmDraftButton
        scan={scan}
        label={t('common:confirm')}
        onPress={() => setIsAskingReason(true)}
      />
    ),
  });
  return (
    <>
      <ScanTaskScreen {...screenProps} listRows={listMoveRows} />
      {isAskingReason && (
        <ReasonDialog
          title={t(`${name}.reasonTitle`)}
          presets={
            isAdding
              ? reasons.stockAdditionReasons
              : reasons.stockRemovalReasons
          }
          submitLabel={t(`${name}.title`)}
          initialReason={scan.draft.reason}
          onSubmit={confirmAdjustment}
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </>
  );
}

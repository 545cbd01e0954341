import {
  createNothingToSendError,
  listSendRows,
  sendTransferTask,
} from '@aisleworks/domain/features/transfers/sendTask.js';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import DemandTaskScreen from '../../../components/scan/DemandTaskScreen.jsx';
import TransferItemCard from './TransferItemCard.jsx';
import useTransferTask from './useTransferTask.jsx';

/** A step that spans several lots names only its bin. */
const buildHint = ({bin, lotOrSerial, remainingQty, suggestedLotQty}) => ({
  binCode: bin.code,
  lotOrSerial: suggestedLotQty === remainingQty ? lotOrSerial : null,
  qty: remainingQty,
});

export default function SendTransfer({order}) {
  const {t} = useTranslation('transfers');
  const screenProps = useTransferTask(sendTransferTask, 'send', order);
  return (
    <DemandTaskScreen
      {...screenProps}
      listRows={listSendRows}
      createNoStockError={createNothingToSendError}
      addUntrackedLabel={t('send.addUntracked')}
      renderRow={(row, pressRow) => (
        <TransferItemCard
          {...pick(row, ['itemId', 'draftLines', 'shortQty'])}
          quantities={{
            qtyOrdered: row.qtyRequired,
            qtySent: row.qtyTaken,
            draftQty: row.draftQty,
            remainingQty: row.remainingQty,
          }}
          hints={row.steps.map(buildHint)}
          isHighlighted={row.itemId === screenProps.scan.draft.lastItemId}
          onEdit={pressRow}
        />
      )}
    />
  );
}

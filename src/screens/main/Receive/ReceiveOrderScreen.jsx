import {SYSTEM_BIN_CODES} from '@aisleworks/domain/masterData/bins.js';
import {
  findOverReceiptError,
  listReceiveRows,
  receiveTask,
} from '@aisleworks/domain/tasks/receiveTask.js';
import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import ButtonRow from '../../../components/ButtonRow.jsx';
import ModuleSlot from '../../../components/ModuleSlot.jsx';
import ClearDraftButton from '../../../components/scan/ClearDraftButton.jsx';
import DraftQuantityDialog from '../../../components/scan/DraftQuantityDialog.jsx';
import ReplicaRecordLoader from '../../../components/scan/ReplicaRecordLoader.jsx';
import ScanList from '../../../components/scan/ScanList.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import Screen from '../../../components/Screen.jsx';
import useConfirm from '../../../hooks/useConfirm.js';
import useScanTask from '../../../hooks/useScanTask.js';
import useSession from '../../../hooks/useSession.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import {describeUnitCount} from '../../../utils/describeStock.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {joinDetails} from '../../../utils/format.js';
import {getOverReceiptAction} from '../../../utils/overReceipt.js';
import ReceiveItemCard from './ReceiveItemCard.jsx';

const getBinCode = ({state, draft}) =>
  state.get('bins', draft.binId)?.code ?? SYSTEM_BIN_CODES.receiving;

function ReceiveOrder({order}) {
  const {t} = useTranslation('receive');
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const {user} = useSession();
  const scan = useScanTask(receiveTask, {name: 'receive', refId: order.id});
  const [edited, setEdited] = useState(null);
  const {draft} = scan.context;
  const listRows = () =>
    sortBy(listReceiveRows(order, draft), [
      row => row.itemId !== draft.lastItemId,
    ]);

  async function confirmReceipt() {
    const overReceiptError = findOverReceiptError(scan.context);
    const [labelKey, approvalFields] = getOverReceiptAction(user);
    if (
      overReceiptError &&
      !(await requestConfirmation({
        title: t('overReceipt.title'),
        message: getErrorMessage(overReceiptError),
        confirmLabel: t(labelKey),
      }))
    ) {
      return;
    }
    const fields = {
      requestApproval: undefined,
      ...(overReceiptError && approvalFields),
    };
    if (
      await scan.confirmDraft(
        fields,
        t(fields.requestApproval ? 'overReceipt.asked' : 'confirmed', {
          number: order.number,
        }),
      )
    ) {
      closeScreen(navigation);
    }
  }

  return (
    <Screen
      hasList
      worksOffline
      title={order.number}
      subtitle={order.supplierName}
      toolbar={
        <ScanPanel
          scan={scan}
          prompt={
            draft.binId
              ? t('scanItemInto', {code: getBinCode(scan.context)})
              : t('scan:scanItem')
          }
          getDetail={context => t('into', {code: getBinCode(context)})}
        />
      }
      footer={
        <AppButton
          label={joinDetails(
            t('confirm'),
            draft.lines.length > 0 && describeUnitCount(draft.lines),
          )}
          disabled={draft.lines.length === 0}
          onPress={confirmReceipt}
        />
      }>
      <ScanList
        outcome={scan.outcome}
        listRecords={listRows}
        hasTallRows
        getKey={row => row.itemId}
        renderRecord={row => (
          <ReceiveItemCard
            row={row}
            isHighlighted={row.itemId === draft.lastItemId}
            onEdit={setEdited}
          />
        )}
        footer={
          <ButtonRow>
            {draft.lines.length > 0 && (
              <ModuleSlot name="newStockActions" lines={draft.lines} />
            )}
            <ClearDraftButton scan={scan} />
          </ButtonRow>
        }
      />
      {edited && (
        <DraftQuantityDialog
          asksExpiry
          scan={scan}
          item={edited.item}
          line={
            edited.line ??
            edited.row.draftLines.find(
              line => !line.lotOrSerial && line.toBinId === draft.binId,
            )
          }
          stock={{qty: edited.row.remainingQty || 1}}
          onClose={() => setEdited(null)}
        />
      )}
    </Screen>
  );
}

export default function ReceiveOrderScreen({route}) {
  const {t} = useTranslation('receive');
  return (
    <ReplicaRecordLoader
      title={t('title')}
      collection="purchaseOrders"
      id={route.params?.id}>
      {order => <ReceiveOrder order={order} />}
    </ReplicaRecordLoader>
  );
}

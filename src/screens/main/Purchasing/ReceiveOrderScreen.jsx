import {
  findOverReceiptError,
  listReceiveRows,
  receiveTask,
} from '@aisleworks/domain/features/purchasing/receiveTask.js';
import {SYSTEM_BIN_CODES} from '@aisleworks/domain/ledger/bins.js';
import {
  findLineByKey,
  getDraftLineKey,
} from '@aisleworks/domain/scanning/scanTask.js';
import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import ConfirmDraftButton from '../../../components/scan/ConfirmDraftButton.jsx';
import ReplicaRecordLoader from '../../../components/scan/ReplicaRecordLoader.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import useConfirm from '../../../hooks/session/useConfirm.js';
import useSession from '../../../hooks/session/useSession.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {getOverReceiptAction} from '../../../utils/overReceipt.js';
import ReceiveItemCard from './ReceiveItemCard.jsx';

const getBinCode = ({state, draft}) =>
  state.get('bins', draft.binId)?.code ?? SYSTEM_BIN_CODES.receiving;

function listRows({state, draft, refId}) {
  return sortBy(listReceiveRows(state.get('purchaseOrders', refId), draft), [
    row => row.itemId !== draft.lastItemId,
  ]);
}

function buildEditor(
  {itemId, draftLines, remainingQty},
  {state, draft},
  lineKey,
) {
  return {
    asksExpiry: true,
    item: state.get('items', itemId),
    line: findLineByKey(
      draftLines,
      lineKey ?? getDraftLineKey({itemId, toBinId: draft.binId}),
    ),
    stock: {qty: remainingQty || 1},
  };
}

function ReceiveOrder({order}) {
  const {t} = useTranslation('receive');
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const {user} = useSession();
  const scan = useScanTask(receiveTask, {name: 'receive', refId: order.id});

  const {draft} = scan.context;

  async function confirmReceipt(context) {
    const overReceiptError = findOverReceiptError(context);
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
    <ScanTaskScreen
      scan={scan}
      title={order.number}
      subtitle={order.supplierName}
      prompt={
        draft.binId
          ? t('scanItemInto', {code: getBinCode(scan.context)})
          : t('scan:scanItem')
      }
      getDetail={context => t('into', {code: getBinCode(context)})}
      listRows={listRows}
      hasTallRows
      renderRow={(row, pressRow) => (
        <ReceiveItemCard
          row={row}
          isHighlighted={row.itemId === draft.lastItemId}
          onEdit={pressRow}
        />
      )}
      onRowPress={buildEditor}
      actions={
        draft.lines.length > 0 && (
          <ModuleSlot name="newStockActions" lines={draft.lines} />
        )
      }
      footer={
        <ConfirmDraftButton
          scan={scan}
          label={t('confirm')}
          onPress={confirmReceipt}
        />
      }
    />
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

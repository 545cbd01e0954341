import {hasPallets} from '@aisleworks/domain/features/pallets/palletList.js';
import {
  findOverReceiptError,
  listReceiveRows,
  listUnorderedItemIds,
} from '@aisleworks/domain/features/purchasing/receiveTask.js';
import {SYSTEM_BIN_CODES} from '@aisleworks/domain/ledger/bins.js';
import {
  findLineByKey,
  getDraftLineKey,
  sortLastItemFirst,
} from '@aisleworks/domain/scanning/draft.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import ConfirmDraftButton from '../../../components/scan/ConfirmDraftButton.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useConfirm from '../../../hooks/session/useConfirm.js';
import useSession from '../../../hooks/session/useSession.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {getOverReceiptAction} from '../../../utils/overReceipt.js';
import ReceiveItemCard from './ReceiveItemCard.jsx';

const getBinCode = ({state, draft}) =>
  state.get('bins', draft.binId)?.code ?? SYSTEM_BIN_CODES.receiving;

function listRows({state, draft, refId}) {
  return sortLastItemFirst(
    listReceiveRows(state.get('purchaseOrders', refId) ?? {lines: []}, draft),
    draft,
  );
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

/** Returns why the draft needs a manager, or a falsy value. */
function describeApprovalCause(t, context) {
  const skus = listUnorderedItemIds(context).map(
    id => context.state.get('items', id).sku,
  );
  if (skus.length > 0) {
    return t('unordered.message', {count: skus.length, sku: skus[0]});
  }
  const error = findOverReceiptError(context);
  return error && getErrorMessage(error);
}

/** The screen of a receiving `scan` task. `title` names the order, or the supplier of a delivery without one. */
export default function ReceiveGoods({scan, title, actions, ...screenProps}) {
  const {t} = useTranslation('receive');
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const {user} = useSession();
  const {state, draft} = scan.context;

  async function confirmReceipt(context) {
    const approvalCause = describeApprovalCause(t, context);
    const [labelKey, approvalFields] = getOverReceiptAction(user);
    if (
      approvalCause &&
      !(await requestConfirmation({
        title: t('overReceipt.title'),
        message: approvalCause,
        confirmLabel: t(labelKey),
      }))
    ) {
      return;
    }
    const fields = {
      requestApproval: undefined,
      ...(approvalCause && approvalFields),
    };
    if (
      await scan.confirmDraft(
        fields,
        t(fields.requestApproval ? 'overReceipt.asked' : 'confirmed', {
          number: title,
        }),
      )
    ) {
      closeScreen(navigation);
    }
  }

  return (
    <ScanTaskScreen
      {...screenProps}
      scan={scan}
      title={title}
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
        <>
          {draft.lines.length > 0 && (
            <ModuleSlot name="newStockActions" lines={draft.lines} />
          )}
          {hasPallets(state) && <ModuleSlot name="palletActions" />}
          {actions}
        </>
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

import {addDecimals, sumDecimals} from '@aisleworks/domain/decimal.js';
import {
  getUnreportedQty,
  outputTask,
} from '@aisleworks/domain/tasks/outputTask.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import Card from '../../../components/Card.jsx';
import ModuleSlot from '../../../components/ModuleSlot.jsx';
import Notice from '../../../components/Notice.jsx';
import ProgressBar from '../../../components/ProgressBar.jsx';
import QuantityStrip from '../../../components/QuantityStrip.jsx';
import DraftLineList from '../../../components/scan/DraftLineList.jsx';
import StatusBadge from '../../../components/StatusBadge.jsx';
import useConfirm from '../../../hooks/useConfirm.js';
import {describeLineBin} from '../../../utils/describeLineBin.js';
import {joinDetails} from '../../../utils/format.js';
import CompleteDialog from './CompleteDialog.jsx';
import SerialsDialog from './SerialsDialog.jsx';
import TaskLayout from './TaskLayout.jsx';
import useOutputHold from './useOutputHold.js';
import useWorkOrderTask from './useWorkOrderTask.js';

export default function ReportOutput({order}) {
  const {t} = useTranslation('production');
  const scan = useWorkOrderTask(outputTask, 'output', order);
  const hold = useOutputHold(scan);
  const requestConfirmation = useConfirm();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const {state, draft} = scan.context;
  const item = state.get('items', order.itemId);
  const draftQty = sumDecimals(draft.lines);
  const totalQty = addDecimals(order.qtyCompleted, draftQty);
  const remainingQty = getUnreportedQty(scan.context);
  const hasExcess = draftQty > 0 && totalQty > order.qtyPlanned;
  const editLine = line => scan.setEdited({item, line, asksExpiry: true});

  function enterQuantity() {
    scan.setEdited({
      item,
      line: draft.lines.find(
        line => !line.lotOrSerial && line.toBinId === draft.binId,
      ),
      stock: {
        qty: remainingQty || 1,
        // Scans resolve lots before documents, so a lot equal to `order.number` would hide the order.
        lotOrSerial: item.tracking === 'lot' ? `${order.number}-A` : undefined,
      },
      asksLot: true,
      asksExpiry: true,
    });
  }

  async function submitOutput(completesStage) {
    const needsAcknowledgement =
      hold && hold.kind !== 'quarantined' && draftQty > 0;
    if (
      !needsAcknowledgement ||
      (await requestConfirmation({
        title: hold.title,
        message: hold.message,
        confirmLabel: t(`output.hold.${hold.kind}.confirm`),
        isDestructive: hold.kind === 'untracked',
      }))
    ) {
      await scan.submitDraft({hasExcess, completesStage});
    }
  }

  function renderProduct() {
    return (
      <Card
        isHighlighted
        title={item.name}
        subtitle={joinDetails(
          item.sku,
          item.uom,
          describeLineBin(state, {toBinId: draft.binId}),
        )}
        trailing={
          item.tracking !== 'none' && <StatusBadge status={item.tracking} />
        }
        actions={
          draft.lines.length > 0 && (
            <DraftLineList item={item} lines={draft.lines} onEdit={editLine} />
          )
        }>
        <QuantityStrip
          values={[
            [t('planned'), order.qtyPlanned],
            [t('made'), order.qtyCompleted],
            [t('output.thisOutput'), draftQty],
            [t('left'), remainingQty],
          ]}
        />
        <ProgressBar
          value={totalQty}
          max={order.qtyPlanned}
          tone={hasExcess ? 'danger' : 'success'}
        />
      </Card>
    );
  }

  return (
    <TaskLayout
      scan={scan}
      prompt={t(`output.prompt.${item.tracking}`, {sku: item.sku})}
      confirmVariant={remainingQty > 0 ? 'primary' : 'outline'}
      onConfirm={() => submitOutput(false)}
      renderHeader={() =>
        hold && (
          <>
            <Notice tone="warning" title={hold.title} message={hold.message} />
            {hold.kind === 'untracked' && (
              <AppButton
                isCompact
                variant="outline"
                icon="shield-search"
                label={t('output.hold.quarantine')}
                onPress={hold.quarantineOutput}
              />
            )}
          </>
        )
      }
      listRecords={() => [item]}
      getKey={record => record.id}
      renderRecord={renderProduct}
      actions={
        <>
          {item.tracking === 'serial' ? (
            <AppButton
              isCompact
              variant="outline"
              icon="pound"
              label={t('output.assignSerials')}
              onPress={() => setDialogName('serials')}
            />
          ) : (
            <AppButton
              isCompact
              variant="outline"
              icon="numeric"
              label={t('scan:enterQuantity')}
              onPress={enterQuantity}
            />
          )}
          {draft.lines.length > 0 && (
            <ModuleSlot name="newStockActions" lines={draft.lines} />
          )}
        </>
      }
      footer={
        <AppButton
          variant={remainingQty > 0 ? 'outline' : 'primary'}
          label={t('complete.button')}
          disabled={totalQty === 0}
          onPress={() => setDialogName('complete')}
        />
      }>
      {dialogName === 'serials' && (
        <SerialsDialog scan={scan} onClose={closeDialog} />
      )}
      {dialogName === 'complete' && (
        <CompleteDialog
          order={order}
          qtyCompleted={totalQty}
          onConfirm={() => submitOutput(true)}
          onClose={closeDialog}
        />
      )}
    </TaskLayout>
  );
}

import {addDecimals, sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {planBackflush} from '@aisleworks/domain/features/production/backflush.js';
import {
  getUnreportedQty,
  outputTask,
} from '@aisleworks/domain/features/production/outputTask.js';
import {findLineByKey} from '@aisleworks/domain/scanning/draft.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import Notice from '../../../components/base/Notice.jsx';
import ProgressBar from '../../../components/base/ProgressBar.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import ConfirmDraftButton from '../../../components/scan/ConfirmDraftButton.jsx';
import DraftLineList from '../../../components/scan/DraftLineList.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useConfirm from '../../../hooks/session/useConfirm.js';
import {describeLineBin} from '../../../utils/describeLineBin.js';
import {joinDetails} from '../../../utils/format.js';
import CompleteDialog from './CompleteDialog.jsx';
import ConsumedLines from './ConsumedLines.jsx';
import SerialsDialog from './SerialsDialog.jsx';
import useOutputHold from './useOutputHold.js';
import useWorkOrderTask from './useWorkOrderTask.js';

function buildEditor({key: itemId}, {state, draft}, lineKey) {
  const line = findLineByKey(draft.lines, lineKey);
  return line && {item: state.get('items', itemId), line, asksExpiry: true};
}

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

  function enterQuantity() {
    scan.setEditor({
      item,
      line: draft.lines.findLast(
        line => !line.lotOrSerial && line.toBinId === draft.binId,
      ),
      stock: {
        qty: remainingQty || 1,
        // The suffix keeps the lot's label apart from the order's.
        lotOrSerial: item.tracking === 'lot' ? `${order.number}-A` : undefined,
      },
      asksLot: true,
      asksExpiry: true,
    });
  }

  async function submitOutput(completesStage) {
    const context = scan.getContext();
    const {consumedLines, error} = planBackflush(context, order, context.draft);
    if (error) {
      scan.reportError(error);
      return;
    }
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
      await scan.submitDraft({hasExcess, completesStage, consumedLines});
    }
  }

  function renderProduct(row, pressRow) {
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
            <DraftLineList
              item={item}
              lines={draft.lines}
              onEdit={lineKey => pressRow(row.key, lineKey)}
            />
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
    <ScanTaskScreen
      scan={scan}
      title={t('output.title')}
      subtitle={order.number}
      prompt={t(`output.prompt.${item.tracking}`, {sku: item.sku})}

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
      listRows={() => [{key: item.id}]}
      renderRow={renderProduct}
      onRowPress={buildEditor}
      listFooter={<ConsumedLines order={order} report={draft} />}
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
        <>
          <ConfirmDraftButton
            scan={scan}
            variant={remainingQty > 0 ? 'primary' : 'outline'}
            label={t('output.confirm')}
            onPress={() => submitOutput(false)}
          />
          <AppButton
            variant={remainingQty > 0 ? 'outline' : 'primary'}
            label={t('complete.button')}
            disabled={totalQty === 0}
            onPress={() => setDialogName('complete')}
          />
        </>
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
    </ScanTaskScreen>
  );
}

import {
  createNoStockError,
  issueTask,
  listComponentRows,
  listUntrackedLines,
  suggestIssueStock,
} from '@aisleworks/domain/features/production/issueTask.js';
import {
  addDraftLines,
  findLineByKey,
} from '@aisleworks/domain/scanning/scanTask.js';
import {partition} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import ConfirmDraftButton from '../../../components/scan/ConfirmDraftButton.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import ComponentCard from './ComponentCard.jsx';
import useWorkOrderTask from './useWorkOrderTask.js';

const isExcess = row => row.draftQty > 0 && row.totalQty > row.qtyRequired;

function listRows(context) {
  const {state, draft, refId} = context;
  return partition(
    listComponentRows(context, state.get('workOrders', refId)),
    row => row.itemId === draft.lastItemId,
  ).flat();
}

function addUntrackedLines(context) {
  return addDraftLines(context.draft, listUntrackedLines(listRows(context)));
}

export default function IssueComponents({order}) {
  const {t} = useTranslation('production');
  const scan = useWorkOrderTask(issueTask, 'issue', order);

  function buildEditor(row, context, lineKey) {
    const item = context.state.get('items', row.itemId);
    const isCovered = row.remainingQty === 0 && row.draftQty > 0;
    const stock = !lineKey && !isCovered && suggestIssueStock(context, row);
    if (stock) {
      scan.changeDraft(({draft}) => ({...draft, binId: stock.binId}), {
        kind: 'bin',
        bin: stock.bin,
      });
      return {item, stock, asksLot: true};
    }
    if (row.draftLines.length > 0) {
      return {
        item,
        line: findLineByKey(row.draftLines, lineKey) ?? row.draftLines.at(-1),
      };
    }
    scan.reportError(createNoStockError(item));
  }

  return (
    <ScanTaskScreen
      scan={scan}
      title={t('issue.title')}
      subtitle={order.number}
      prompt={t('issue.prompt')}
      listRows={listRows}
      hasTallRows
      renderHeader={rows =>
        listUntrackedLines(rows).length > 0 && (
          <AppButton
            isCompact
            variant="outline"
            icon="check-all"
            label={t('issue.addUntracked')}
            onPress={() => scan.changeDraft(addUntrackedLines)}
          />
        )
      }
      renderRow={(row, pressRow) => (
        <ComponentCard
          row={row}
          isHighlighted={row.itemId === scan.draft.lastItemId}
          onEdit={pressRow}
        />
      )}
      onRowPress={buildEditor}
      footer={
        <ConfirmDraftButton
          scan={scan}
          label={t('issue.confirm')}
          onPress={context =>
            scan.submitDraft({hasExcess: listRows(context).some(isExcess)})
          }
        />
      }
    />
  );
}

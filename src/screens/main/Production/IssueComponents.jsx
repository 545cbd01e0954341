import {
  createNoStockError,
  issueTask,
  listComponentRows,
  listUntrackedLines,
  suggestIssueStock,
} from '@aisleworks/domain/tasks/issueTask.js';
import {addDraftLines} from '@aisleworks/domain/tasks/scanTask.js';
import {partition} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import useStableCallback from '../../../hooks/useStableCallback.js';
import ComponentCard from './ComponentCard.jsx';
import TaskLayout from './TaskLayout.jsx';
import useWorkOrderTask from './useWorkOrderTask.js';

function addUntrackedLines(context) {
  const rows = listComponentRows(
    context,
    context.state.get('workOrders', context.refId),
  );
  return addDraftLines(context.draft, listUntrackedLines(rows));
}

export default function IssueComponents({order}) {
  const {t} = useTranslation('production');
  const scan = useWorkOrderTask(issueTask, 'issue', order);
  const {state, draft} = scan.context;
  const isCurrent = row => row.itemId === draft.lastItemId;
  const listRows = () =>
    partition(listComponentRows(scan.context, order), isCurrent).flat();
  const isExcess = row => row.draftQty > 0 && row.totalQty > row.qtyRequired;

  const editRow = useStableCallback((row, line) => {
    const item = state.get('items', row.itemId);
    const stock = !line && suggestIssueStock(scan.context, row);
    if (stock) {
      scan.changeDraft(current => ({...current.draft, binId: stock.binId}), {
        kind: 'bin',
        bin: stock.bin,
      });
      scan.setEdited({item, stock, asksLot: true});
    } else if (row.draftLines.length > 0) {
      scan.setEdited({item, line: line ?? row.draftLines.at(-1)});
    } else {
      scan.reportError(createNoStockError(item));
    }
  });

  return (
    <TaskLayout
      scan={scan}
      prompt={t('issue.prompt')}
      onConfirm={() => scan.submitDraft({hasExcess: listRows().some(isExcess)})}
      listRecords={listRows}
      hasTallRows
      getKey={row => row.itemId}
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
      renderRecord={row => (
        <ComponentCard
          row={row}
          isHighlighted={isCurrent(row)}
          onEdit={editRow}
        />
      )}
    />
  );
}

import {
  createNoStockError,
  issueTask,
  listComponentRows,
  listUntrackedLines,
  suggestIssueStock,
} from '@aisleworks/domain/tasks/issueTask.js';
import {addDraftLines} from '@aisleworks/domain/tasks/scanTask.js';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import useStableCallback from '../../../hooks/useStableCallback.js';
import ComponentCard from './ComponentCard.jsx';
import TaskLayout from './TaskLayout.jsx';
import useWorkOrderTask from './useWorkOrderTask.js';

export default function IssueComponents({order}) {
  const {t} = useTranslation('production');
  const scan = useWorkOrderTask(issueTask, 'issue', order);
  const {state, draft} = scan.context;
  const isCurrent = row => row.itemId === draft.lastItemId;
  const rows = sortBy(listComponentRows(scan.context, order), [
    row => !isCurrent(row),
  ]);
  const untrackedLines = listUntrackedLines(rows);

  const editRow = useStableCallback((row, line) => {
    const item = state.get('items', row.itemId);
    const stock = !line && suggestIssueStock(scan.context, row);
    if (stock) {
      scan.changeDraft(() => ({...draft, binId: stock.binId}), {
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
      hasExcess={rows.some(
        row => row.draftQty > 0 && row.totalQty > row.qtyRequired,
      )}
      records={rows}
      getKey={row => row.itemId}
      renderRecord={row => (
        <ComponentCard
          row={row}
          isHighlighted={isCurrent(row)}
          onEdit={editRow}
        />
      )}
      header={
        untrackedLines.length > 0 && (
          <AppButton
            isCompact
            variant="outline"
            icon="check-all"
            label={t('issue.addUntracked')}
            onPress={() =>
              scan.changeDraft(() => addDraftLines(draft, untrackedLines))
            }
          />
        )
      }
    />
  );
}

import {
  listUntrackedLines,
  suggestDemandStock,
} from '@aisleworks/domain/scanning/demandTask.js';
import {
  addDraftLines,
  findLineByKey,
  sortLastItemFirst,
} from '@aisleworks/domain/scanning/draft.js';
import AppButton from '../base/AppButton.jsx';
import ScanTaskScreen from './ScanTaskScreen.jsx';

/**
 * A ScanTaskScreen whose `listRows(context)` returns `listDemandRows`. Pressing a row offers its planned stock,
 * or reports `createNoStockError(item)`. `addUntrackedLabel` names the button that adds what needs no scan.
 */
export default function DemandTaskScreen({
  scan,
  listRows,
  createNoStockError,
  addUntrackedLabel,
  ...screenProps
}) {
  const listSortedRows = context =>
    sortLastItemFirst(listRows(context), context.draft);
  const addUntrackedLines = context =>
    addDraftLines(context.draft, listUntrackedLines(listRows(context)));

  function buildEditor(row, context, lineKey) {
    const item = context.state.get('items', row.itemId);
    const isCovered = row.remainingQty === 0 && row.draftQty > 0;
    const stock = !lineKey && !isCovered && suggestDemandStock(context, row);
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
      listRows={listSortedRows}
      hasTallRows
      renderHeader={rows =>
        listUntrackedLines(rows).length > 0 && (
          <AppButton
            isCompact
            variant="outline"
            icon="check-all"
            label={addUntrackedLabel}
            onPress={() => scan.changeDraft(addUntrackedLines)}
          />
        )
      }
      onRowPress={buildEditor}
      {...screenProps}
    />
  );
}

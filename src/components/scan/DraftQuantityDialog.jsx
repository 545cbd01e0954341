import {addDecimals} from '@aisleworks/domain/common/decimal.js';
import {removeLine} from '@aisleworks/domain/scanning/draft.js';
import {
  enterStock,
  findStockLine,
  updateLine,
} from '@aisleworks/domain/scanning/scanTask.js';
import {useState} from 'react';
import QuantityDialog from './QuantityDialog.jsx';
import useEntryChecks from './useEntryChecks.js';

/**
 * Edits the draft `line` of a scan task, or offers to add `stock`. The typed quantity is always the
 * total of its line, so the offer includes what is already scanned. `onSubmit` replaces the default change.
 */
export default function DraftQuantityDialog({
  scan,
  item,
  line,
  stock,
  onSubmit,
  ...dialogProps
}) {
  const {task} = scan;
  const {decodeLabel, checkEntry} = useEntryChecks(scan, item);
  const [shownLine] = useState(
    () =>
      line ??
      findStockLine(task, scan.getContext(), {...stock, itemId: item.id}),
  );
  const scannedQty = line ? undefined : shownLine?.qty;
  const initialStock =
    line ??
    (scannedQty
      ? {...shownLine, qty: addDecimals(scannedQty, stock.qty ?? 0)}
      : stock);

  function storeStock(values) {
    scan.changeDraft(
      context =>
        line
          ? updateLine(task, context, line, values)
          : enterStock(task, context, values),
      {kind: 'edited', item, qty: values.qty},
    );
  }

  async function submitValues(values) {
    const isLotTyped =
      Boolean(values.lotOrSerial) &&
      values.lotOrSerial !== initialStock.lotOrSerial;
    (onSubmit ?? storeStock)(await checkEntry(values, {isLotTyped, shownLine}));
  }

  return (
    <QuantityDialog
      item={item}
      stock={initialStock}
      scannedQty={scannedQty}
      asksLot={!line && !stock.lotOrSerial}
      decodeLabel={decodeLabel}
      onSubmit={submitValues}
      onRemove={
        line &&
        (() => scan.changeDraft(context => removeLine(context.draft, line)))
      }
      {...dialogProps}
    />
  );
}

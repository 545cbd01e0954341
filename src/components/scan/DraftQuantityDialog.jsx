import {
  addStock,
  findLine,
  removeLine,
  updateLine,
} from '@aisleworks/domain/tasks/scanTask.js';
import {useState} from 'react';
import QuantityDialog from './QuantityDialog.jsx';

/** Edits the draft `line` of a scan task, or sets the quantity of `stock` when there is no line yet. */
export default function DraftQuantityDialog({
  scan,
  line: pressedLine,
  stock,
  ...dialogProps
}) {
  // The pressed row may not have shown the last scan yet.
  const [line] = useState(
    () => pressedLine && (findLine(scan.draft, pressedLine) ?? pressedLine),
  );
  return (
    <QuantityDialog
      stock={line ?? stock}
      asksLot={!line && !stock.lotOrSerial}
      onSubmit={values =>
        scan.changeDraft(
          context =>
            line
              ? updateLine(scan.task, context, line, values)
              : addStock(scan.task, context, values),
          {kind: 'edited', item: dialogProps.item, qty: values.qty},
        )
      }
      onRemove={
        line &&
        (() => scan.changeDraft(context => removeLine(context.draft, line)))
      }
      {...dialogProps}
    />
  );
}

import {
  addStock,
  removeLine,
  updateLine,
} from '@aisleworks/domain/scanning/scanTask.js';
import QuantityDialog from './QuantityDialog.jsx';

/** Edits the draft `line` of a scan task, or sets the quantity of `stock` when there is no line yet. */
export default function DraftQuantityDialog({
  scan,
  line,
  stock,
  ...dialogProps
}) {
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

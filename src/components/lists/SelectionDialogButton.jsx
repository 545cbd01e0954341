import AsyncDialogButton from '../base/AsyncDialogButton.jsx';

/** Reads at most `maxCount` records of `selection`, and shows `renderDialog(records, onClose)` for all of them at once. */
export default function SelectionDialogButton({
  selection,
  maxCount,
  renderDialog,
  ...buttonProps
}) {
  return (
    <AsyncDialogButton
      loadData={() => selection.loadRecords(maxCount)}
      renderDialog={(records, onClose) =>
        records.length > 0 && renderDialog(records, onClose)
      }
      {...buttonProps}
    />
  );
}

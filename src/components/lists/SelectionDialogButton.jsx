import {useState} from 'react';
import useSession from '../../hooks/session/useSession.js';
import {showErrorToast} from '../../utils/toasts.js';
import AppButton from '../base/AppButton.jsx';

/** Reads at most `maxCount` records of `selection`, and shows `renderDialog(records, onClose)` for all of them at once. */
export default function SelectionDialogButton({
  selection,
  maxCount,
  renderDialog,
  ...buttonProps
}) {
  const {isOnline} = useSession();
  const [isLoading, setIsLoading] = useState(false);
  const [records, setRecords] = useState(null);

  async function openDialog() {
    setIsLoading(true);
    try {
      setRecords(await selection.loadRecords(maxCount));
    } catch (error) {
      showErrorToast(error, openDialog);
    } finally {
      setIsLoading(false);
    }
  }

  return (
    <>
      <AppButton
        isCompact
        variant="outline"
        disabled={!isOnline}
        isLoading={isLoading}
        onPress={openDialog}
        {...buttonProps}
      />
      {records?.length > 0 && renderDialog(records, () => setRecords(null))}
    </>
  );
}

import {useState} from 'react';
import useSession from '../../hooks/session/useSession.js';
import {showErrorToast} from '../../utils/toasts.js';
import AppButton from './AppButton.jsx';

/** Awaits the server request `loadData()` when pressed, and then shows `renderDialog(data, onClose)`. */
export default function AsyncDialogButton({
  loadData,
  renderDialog,
  ...buttonProps
}) {
  const {isOnline} = useSession();
  const [isLoading, setIsLoading] = useState(false);
  const [data, setData] = useState(null);

  async function openDialog() {
    setIsLoading(true);
    try {
      setData(await loadData());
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
      {data ? renderDialog(data, () => setData(null)) : null}
    </>
  );
}

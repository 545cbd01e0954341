import useWrite from '../../hooks/records/useWrite.js';
import useConfirm from '../../hooks/session/useConfirm.js';
import useSession from '../../hooks/session/useSession.js';
import AppButton from '../base/AppButton.jsx';

/**
 * An AppButton that sends `request` through `useWrite`, and is disabled offline. With `question`
 * (`useConfirm`) it asks first, by default with its own label and tone.
 */
export default function WriteButton({
  request,
  question,
  successMessage,
  onSuccess,
  disabled,
  ...buttonProps
}) {
  const requestConfirmation = useConfirm();
  const {isOnline} = useSession();
  const {runWrite, isWriting} = useWrite();

  async function sendRequest() {
    const defaults = {
      confirmLabel: buttonProps.label,
      isDestructive: buttonProps.variant === 'danger',
    };
    if (!question || (await requestConfirmation({...defaults, ...question}))) {
      runWrite(request, {successMessage, onSuccess});
    }
  }

  return (
    <AppButton
      {...buttonProps}
      disabled={disabled || !isOnline}
      isLoading={isWriting}
      onPress={sendRequest}
    />
  );
}

import {attemptAsync} from 'es-toolkit';
import useWrite from '../../hooks/records/useWrite.js';
import useConfirm from '../../hooks/session/useConfirm.js';
import useSession from '../../hooks/session/useSession.js';
import {showErrorToast} from '../../utils/toasts.js';
import AppButton from '../base/AppButton.jsx';

/**
 * An AppButton that sends `request` through `useWrite`, and is disabled offline. With `question`
 * (`useConfirm`) it asks first, by default with its own label and tone. `question` may be an
 * asynchronous function.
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

  async function askQuestion() {
    const [error, options] = await attemptAsync(async () =>
      typeof question === 'function' ? question() : question,
    );
    if (error) {
      showErrorToast(error);
      return false;
    }
    return requestConfirmation({
      confirmLabel: buttonProps.label,
      isDestructive: buttonProps.variant === 'danger',
      ...options,
    });
  }

  async function sendRequest() {
    if (!question || (await askQuestion())) {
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

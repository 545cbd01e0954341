import Toast from 'react-native-toast-message';
import {isTransientError} from '../services/http/httpClient.js';
import {getErrorMessage} from './errorMessages.js';

let toastCount = 0;

/** Returns a function that hides the toast, unless another has replaced it. */
function showToast(options) {
  toastCount += 1;
  const toastNumber = toastCount;
  Toast.show(options);
  return () => toastNumber === toastCount && Toast.hide();
}

export function showSuccessToast(message) {
  showToast({type: 'success', text1: message, visibilityTime: 2500});
}

export function hideToast() {
  Toast.hide();
}

/** Shows the error's message, and offers `retry` when the failure is transient. Returns a function that hides it. */
export function showErrorToast(error, retry, {position = 'bottom'} = {}) {
  const onRetry = isTransientError(error) ? retry : undefined;
  return showToast({
    type: 'error',
    position,
    text1: getErrorMessage(error),
    visibilityTime: onRetry ? 10_000 : 6000,
    props: {onRetry},
  });
}

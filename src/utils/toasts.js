import Toast from 'react-native-toast-message';
import {isTransientError} from '../services/http/httpClient.js';
import {getErrorMessage} from './errorMessages.js';

export function showSuccessToast(message) {
  Toast.show({type: 'success', text1: message, visibilityTime: 2500});
}

export function hideToast() {
  Toast.hide();
}

/** Shows the error's message, and offers `retry` when the failure is transient. */
export function showErrorToast(error, retry, {position = 'bottom'} = {}) {
  const onRetry = isTransientError(error) ? retry : undefined;
  Toast.show({
    type: 'error',
    position,
    text1: getErrorMessage(error),
    visibilityTime: onRetry ? 10_000 : 6000,
    props: {onRetry},
  });
}

import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {sendWrite} from '../../redux/api.js';
import {blockTaps} from '../../utils/tapBlocking.js';
import {showErrorToast, showSuccessToast} from '../../utils/toasts.js';

/**
 * Returns `runWrite(axiosConfig, {successMessage, onSuccess})`, by default a POST. A failure shows a
 * toast, with a retry when it is transient. A call during another one is ignored.
 */
export default function useWrite() {
  const dispatch = useDispatch();
  const [isWriting, setIsWriting] = useState(false);
  const isWritingRef = useRef(false);

  async function runWrite(config, options = {}) {
    if (isWritingRef.current) {
      return;
    }
    blockTaps();
    isWritingRef.current = true;
    setIsWriting(true);
    try {
      const body = await dispatch(sendWrite(config));
      if (options.successMessage) {
        showSuccessToast(options.successMessage);
      }
      options.onSuccess?.(body);
    } catch (error) {
      showErrorToast(error, () => runWrite(config, options));
    } finally {
      isWritingRef.current = false;
      setIsWriting(false);
    }
  }

  return {runWrite, isWriting};
}

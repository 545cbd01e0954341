import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {sendRequest} from '../../redux/requests.js';
import {FILE_TRANSFER_TIMEOUT_MS} from '../../services/http/httpClient.js';
import {showErrorToast} from '../../utils/toasts.js';
import useServices from '../session/useServices.js';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

/**
 * Returns `downloadFile(url, {name, ...axiosConfig})`, which requests `url` and saves the response as the
 * file `name` (with its extension) in the browser, or opens it natively. A failure shows a toast.
 */
export default function useDownload() {
  const dispatch = useDispatch();
  const {platform} = useServices();
  const [activeCount, setActiveCount] = useState(0);

  async function downloadFile(url, {name, ...config}) {
    setActiveCount(count => count + 1);
    try {
      const blob = await dispatch(
        sendRequest({
          url,
          ...config,
          responseType: 'blob',
          timeout: FILE_TRANSFER_TIMEOUT_MS,
        }),
      );
      await platform.files.saveFile({
        name: name.replace(RESERVED_FILE_NAME_CHARACTERS, '_'),
        blob,
      });
    } catch (error) {
      showErrorToast(error, () => downloadFile(url, {name, ...config}));
    } finally {
      setActiveCount(count => count - 1);
    }
  }

  return {downloadFile, isDownloading: activeCount > 0};
}

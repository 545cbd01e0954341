import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import {sendWrite} from '../../../redux/api.js';
import {FILE_TRANSFER_TIMEOUT_MS} from '../../../services/http/httpClient.js';

/** Returns `writeExport(values)`. Every call has the same id, so a retry after a lost response gets the first one's record. */
export default function useExportWriter(url) {
  const dispatch = useDispatch();
  const [id] = useState(createUuid);
  return values =>
    dispatch(
      sendWrite({
        url,
        data: {id, ...values},
        timeout: FILE_TRANSFER_TIMEOUT_MS,
      }),
    );
}

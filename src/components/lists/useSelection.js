import {
  MAX_BULK_RECORD_COUNT,
  MAX_PAGE_SIZE,
} from '@aisleworks/domain/common/limits.js';
import {isEqual} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {sendRequest} from '../../redux/requests.js';
import {formatQty} from '../../utils/format.js';

const NO_SELECTION = {isInverted: false, marked: new Map()};

/**
 * The selected records of the list `url` with `params`, of which `totalCount` match. It is either the
 * marked records, or all that match except those, and it is cleared when `params` change.
 */
export default function useSelection({
  url,
  params,
  totalCount = 0,
  getKey,
  getName,
}) {
  const {t} = useTranslation('lists');
  const dispatch = useDispatch();
  const [stored, setStored] = useState({...NO_SELECTION, params});
  const setSelection = selection => setStored({...selection, params});
  if (!isEqual(stored.params, params)) {
    setSelection(NO_SELECTION);
  }
  const {isInverted, marked} = stored;
  const count = isInverted ? totalCount - marked.size : marked.size;
  const isComplete = isInverted && marked.size === 0;

  function toggleRecord(record) {
    const nextMarked = new Map(marked);
    if (!nextMarked.delete(getKey(record))) {
      nextMarked.set(getKey(record), record);
    }
    setSelection({isInverted, marked: nextMarked});
  }

  /** Reads all records before any is changed, because a change can move a record to another page. */
  async function loadRecords(maxCount = MAX_BULK_RECORD_COUNT) {
    if (count > maxCount) {
      throw new RangeError(t('bulk.tooMany', {maxCount: formatQty(maxCount)}));
    }
    if (!isInverted) {
      return [...marked.values()];
    }
    const records = [];
    let cursor;
    do {
      const page = await dispatch(
        sendRequest({url, params: {...params, limit: MAX_PAGE_SIZE, cursor}}),
      );
      records.push(...page.data.filter(record => !marked.has(getKey(record))));
      cursor = page.nextCursor;
    } while (cursor);
    return records;
  }

  return {
    count,
    isComplete,
    getName,
    hasRecord: record => marked.has(getKey(record)) !== isInverted,
    toggleRecord,
    toggleAll: () => setSelection({...NO_SELECTION, isInverted: !isComplete}),
    clearSelection: () => setSelection(NO_SELECTION),
    loadRecords,
  };
}

import {MAX_LINE_COUNT} from '@aisleworks/domain/common/limits.js';
import {xor} from 'es-toolkit';
import {useState} from 'react';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useWrite from '../../../hooks/records/useWrite.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import useStableCallback from '../../../hooks/session/useStableCallback.js';

export const LIST_URLS = {
  shortfalls: '/planning',
  requirements: '/planning/requirements',
};

// The server plans again for every page, so pages are larger than those of other lists.
const PAGE_SIZE = 200;

// Each request for requirements explodes every BOM.
const POLL_INTERVALS_MS = {shortfalls: 10_000, requirements: 60_000};

// A bulk draft can write tens of thousands of order lines.
const DRAFT_TIMEOUT_MS = 120_000;

/** Reads one planning list, and drafts its suggestions. The selection outlasts searches. */
export default function usePlanningList(list, {search, supplyType}) {
  const {runWrite, isWriting} = useWrite();
  const [selectedIds, setSelectedIds] = useState([]);
  const [result, setResult] = useState(null);
  const query = usePagedList(LIST_URLS[list], {
    params: {supplyType, limit: PAGE_SIZE},
    search,
    keepOffline: true,
    pollingInterval: usePollingInterval(true, POLL_INTERVALS_MS[list]),
  });

  const draftSuggestions = useStableCallback(selection =>
    runWrite(
      {
        url: '/planning/drafts',
        data: {list, ...selection},
        timeout: DRAFT_TIMEOUT_MS,
      },
      {
        onSuccess(body) {
          setSelectedIds(ids =>
            ids.filter(id => !selection.itemIds?.includes(id)),
          );
          setResult(body);
        },
      },
    ),
  );

  const toggleSelection = useStableCallback(itemId =>
    setSelectedIds(ids => xor(ids, [itemId]).slice(0, MAX_LINE_COUNT)),
  );

  return {
    query,
    counts: query.firstPage?.counts,
    selectedIds,
    toggleSelection,
    clearSelection: () => setSelectedIds([]),
    draftSuggestions,
    isDrafting: isWriting,
    result,
    clearResult: () => setResult(null),
  };
}

import {MAX_LINE_COUNT} from '@aisleworks/domain/common/limits.js';
import {difference, xor} from 'es-toolkit';
import {useState} from 'react';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useFeatureUsage from '../../../hooks/session/useFeatureUsage.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import useStableCallback from '../../../hooks/session/useStableCallback.js';
import usePlanningDrafts from './usePlanningDrafts.js';

export const LIST_URLS = {
  shortfalls: '/planning',
  requirements: '/planning/requirements',
};

// The server plans again for every page, so pages are larger than those of other lists.
export const PLANNING_PAGE_SIZE = 200;

// Each request for requirements explodes every BOM.
const POLL_INTERVALS_MS = {shortfalls: 10_000, requirements: 60_000};

export function getEmptyProps(t, list) {
  return {
    icon: 'chart-timeline-variant',
    title: t(`lists.${list}.empty`),
    message: t(`lists.${list}.emptyMessage`),
  };
}

export function getPlanningListName({params}) {
  return params?.filter === 'requirements' ? 'requirements' : 'shortfalls';
}

/** Returns the names of the lists to choose from beside `list`, which are none without production. */
export function usePlanningListNames(list) {
  return useFeatureUsage()('production') || list === 'requirements'
    ? Object.keys(LIST_URLS)
    : [];
}

/** Reads one planning list, and drafts its suggestions. The selection outlasts searches. */
export default function usePlanningList(list, {search, supplyType}) {
  const [selectedIds, setSelectedIds] = useState([]);

  const query = usePagedList(LIST_URLS[list], {
    params: {supplyType, limit: PLANNING_PAGE_SIZE},
    search,
    keepOffline: true,
    pollingInterval: usePollingInterval(true, POLL_INTERVALS_MS[list]),
  });

  const drafts = usePlanningDrafts(list, ({itemIds = []}) =>
    setSelectedIds(ids => difference(ids, itemIds)),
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
    ...drafts,
  };
}

import {MAX_ID_LIST_LENGTH} from '@aisleworks/domain/common/limits.js';
import {omit, uniq} from 'es-toolkit';
import {useLayoutEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import useStableCallback from '../../hooks/session/useStableCallback.js';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {sendRequest} from '../../redux/requests.js';
import {showErrorToast} from '../../utils/toasts.js';

export const hasPendingDefaults = lines =>
  lines.some(line => line.needsDefaults || line.isPricePending);

/**
 * Fills the fields that lines with `needsDefaults` lack from their items, which are read from the server,
 * because the replica holds no prices. When that fails, the fields stay empty.
 */
export default function useLineDefaults(
  {itemField, getDefaults},
  lines,
  changeLines,
) {
  const dispatch = useDispatch();
  const {today} = useWarehouse();
  const [itemsById, setItemsById] = useState(null);
  const isLoadingRef = useRef(false);

  async function loadItems(ids) {
    isLoadingRef.current = true;
    const loadedItemsById = new Map(ids.map(id => [id, null]));
    try {
      const {data} = await dispatch(
        sendRequest({url: '/items', params: {ids: ids.join()}}),
      );
      data.forEach(item => loadedItemsById.set(item.id, item));
    } catch (error) {
      showErrorToast(error);
    }
    setItemsById(loadedItemsById);
  }

  function fillLines(currentLines) {
    const filledLines = [];
    for (const line of currentLines) {
      const item = itemsById.get(line[itemField]);
      filledLines.push(
        line.needsDefaults && item !== undefined
          ? {
              ...(item &&
                getDefaults(item, {today, previousLine: filledLines.at(-1)})),
              ...omit(line, ['needsDefaults']),
            }
          : line,
      );
    }
    return filledLines;
  }

  // A response is applied during a commit, so that no keystroke can be handled with the lines before it.
  const advanceLoading = useStableCallback(() => {
    if (itemsById) {
      changeLines(fillLines);
      setItemsById(null);
      isLoadingRef.current = false;
    } else if (
      !isLoadingRef.current &&
      lines.some(line => line.needsDefaults)
    ) {
      const ids = lines.flatMap(line =>
        line.needsDefaults ? line[itemField] : [],
      );
      loadItems(uniq(ids).slice(0, MAX_ID_LIST_LENGTH));
    }
  });
  useLayoutEffect(advanceLoading, [advanceLoading, lines, itemsById]);
}

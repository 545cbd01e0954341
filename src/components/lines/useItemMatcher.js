import {
  matchItemCode,
  suggestItems,
} from '@aisleworks/domain/features/items/itemSearch.js';
import {useMemo} from 'react';
import useServices from '../../hooks/session/useServices.js';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {selectScannerSettings} from '../../redux/scannerSettings.js';

export const MAX_SUGGESTION_COUNT = 6;

/** Finds items in the replica, so that Enter never waits for the server. */
export default function useItemMatcher() {
  const {store} = useServices();
  const {state} = useWarehouse();
  return useMemo(() => {
    const getScanOptions = () => selectScannerSettings(store.getState());
    return {
      listSuggestions: text =>
        suggestItems(state, text, {
          limit: MAX_SUGGESTION_COUNT,
          scanOptions: getScanOptions(),
        }),

      /** Returns the match of the one item that `code` names exactly, or null. */
      findByCode(code) {
        const matches = code
          ? matchItemCode(state, code, getScanOptions())
          : [];
        return matches.length === 1 ? matches[0] : null;
      },
    };
  }, [state, store]);
}

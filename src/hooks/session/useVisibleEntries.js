import {memoizeByState} from '@aisleworks/domain/common/memoizeByState.js';
import useModuleEntries from './useModuleEntries.js';
import {useWarehouseSelector} from './useWarehouse.js';

/** The selector runs on every action, also while a scan task covers the caller's screen. */
const testState = memoizeByState((state, predicate) => predicate(state));

/** Returns `useModuleEntries(name)` without the entries whose `isVisible(state)` is false. */
export default function useVisibleEntries(name) {
  const entries = useModuleEntries(name);
  // A string compares by value, so the caller renders again only when an entry appears or disappears.
  const flags = useWarehouseSelector(state =>
    entries
      .map(({isVisible}) => Number(!isVisible || testState(state, isVisible)))
      .join(''),
  );
  return entries.filter(
    (entry, index) => !entry.isVisible || flags?.[index] === '1',
  );
}

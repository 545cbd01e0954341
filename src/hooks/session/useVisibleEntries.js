import useModuleEntries from './useModuleEntries.js';
import {useWarehouseSelector} from './useWarehouse.js';

/** Returns `useModuleEntries(name)` without the entries whose `isVisible(state)` is false. */
export default function useVisibleEntries(name) {
  const entries = useModuleEntries(name);
  // A string compares by value, so the caller renders again only when an entry appears or disappears.
  const flags = useWarehouseSelector(state =>
    entries.map(entry => Number(entry.isVisible?.(state) ?? true)).join(''),
  );
  return entries.filter(
    (entry, index) => !entry.isVisible || flags?.[index] === '1',
  );
}

import {keyBy} from 'es-toolkit';
import useModuleEntries from '../hooks/session/useModuleEntries.js';

/** Returns the one of the menu's `entries` that leads to the topmost of `routes` that any leads to. */
export default function useActiveEntry(entries, routes) {
  const screensByName = keyBy(useModuleEntries('screens'), ({name}) => name);
  const manageScreens = useModuleEntries('manageEntries').map(
    entry => entry.screen,
  );

  function findEntry(name) {
    const {fallbackScreen, parentScreen = fallbackScreen} =
      screensByName[name] ?? {};
    const parentName =
      parentScreen ?? (manageScreens.includes(name) && 'Manage');
    // Home is below every route, so a nearer route's entry takes precedence over it.
    return (
      entries.find(entry => entry.screen === name) ??
      (parentName && parentName !== 'Home' && findEntry(parentName))
    );
  }

  return routes.map(({name}) => findEntry(name)).findLast(Boolean);
}

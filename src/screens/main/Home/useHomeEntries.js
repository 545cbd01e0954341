import {sortBy} from 'es-toolkit';
import useModuleEntries from '../../../hooks/session/useModuleEntries.js';
import useSession from '../../../hooks/session/useSession.js';

/** Returns the modules' `homePanels`, `homeFigures` or `homeActions` that the user's Home shows, in order. */
export default function useHomeEntries(name) {
  const {isPermitted} = useSession();
  return sortBy(
    useModuleEntries(name).filter(
      ({isSecondary, excludedPermission = isSecondary && 'manage'}) =>
        !(excludedPermission && isPermitted(excludedPermission)),
    ),
    [entry => entry.position ?? 0],
  );
}

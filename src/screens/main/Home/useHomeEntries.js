import {sortBy} from 'es-toolkit';
import useFeatureUsage from '../../../hooks/session/useFeatureUsage.js';
import useModuleEntries from '../../../hooks/session/useModuleEntries.js';
import useSession from '../../../hooks/session/useSession.js';

/** Returns the modules' `homePanels`, `homeFigures` or `homeActions` that the user's Home shows, in order. */
export default function useHomeEntries(name) {
  const {isPermitted} = useSession();
  const isFeatureUsed = useFeatureUsage();
  return sortBy(
    useModuleEntries(name).filter(
      ({feature, isSecondary, excludedPermission = isSecondary && 'manage'}) =>
        isFeatureUsed(feature) &&
        !(excludedPermission && isPermitted(excludedPermission)),
    ),
    [entry => entry.position ?? 0],
  );
}

import useFeatureUsage from './useFeatureUsage.js';
import useVisibleEntries from './useVisibleEntries.js';

/** The last section of each menu, from which a company can start a feature. */
export const UNUSED_SECTION = 'unused';

/** Returns `useVisibleEntries(name)`, with the entries whose `feature` is not in use moved to UNUSED_SECTION. */
export default function useMenuEntries(name) {
  const isFeatureUsed = useFeatureUsage();
  return useVisibleEntries(name).map(entry =>
    isFeatureUsed(entry.feature) ? entry : {...entry, section: UNUSED_SECTION},
  );
}

import {listUsedFeatures} from '@aisleworks/domain/features/company/featureUsage.js';
import useSession from './useSession.js';
import {useWarehouseSelector} from './useWarehouse.js';

/** Returns `isFeatureUsed(name)` for the names of `listUsedFeatures`. It is true without a `name`. */
export default function useFeatureUsage() {
  const {user} = useSession();
  // A string compares by value, so the caller renders again only when the usage changes.
  const joinedNames = useWarehouseSelector(
    state => user && listUsedFeatures(state, user).join(),
  );
  const names = joinedNames?.split(',') ?? [];
  return name => !name || names.includes(name);
}

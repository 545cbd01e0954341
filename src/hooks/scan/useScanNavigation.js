import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {useNavigation, useRoute} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import useModuleEntries from '../session/useModuleEntries.js';
import useDocumentScanHandler from './useDocumentScanHandler.js';
import useNavigationScheduler from './useNavigationScheduler.js';
import {rejectResolution} from './useScanHandler.js';

/**
 * A scan handler that opens whatever is scanned, through the modules' `scanTargets`. A document that
 * the replica does not hold is offered only to targets with `acceptsRemote`.
 */
export default function useScanNavigation() {
  const navigation = useNavigation();
  const screenName = useRoute().name;
  const scheduleNavigation = useNavigationScheduler();
  const targets = sortBy(useModuleEntries('scanTargets'), [
    target => target.priority ?? 0,
  ]);

  function openRecord(resolution, state) {
    const route = targets
      .filter(target => target.acceptsRemote || !resolution.isRemote)
      .map(target => target.getRoute(resolution, state))
      .find(Boolean);
    if (!route && resolution.kind === 'document') {
      // The role has no screen for a document in this status, such as a cancelled order.
      assertStatus(resolution.record, []);
    }
    return route
      ? scheduleNavigation(resolution, () => navigation.navigate(...route), {
          changesScreen: route[0] !== screenName,
        })
      : rejectResolution(resolution);
  }

  return useDocumentScanHandler(openRecord, {findsPastSerials: true});
}

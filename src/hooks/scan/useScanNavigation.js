import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {useNavigation, useRoute} from '@react-navigation/native';
import useDocumentScanHandler from './useDocumentScanHandler.js';
import useNavigationScheduler from './useNavigationScheduler.js';
import {rejectResolution} from './useScanHandler.js';
import useScanRoute from './useScanRoute.js';

/** A scan handler that opens whatever is scanned. */
export default function useScanNavigation() {
  const navigation = useNavigation();
  const screenName = useRoute().name;
  const scheduleNavigation = useNavigationScheduler();
  const getScanRoute = useScanRoute();

  function openRecord(resolution, state) {
    const route = getScanRoute(resolution, state);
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

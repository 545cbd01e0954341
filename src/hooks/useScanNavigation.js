import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import useModuleEntries from './useModuleEntries.js';
import useScanHandler, {rejectResolution} from './useScanHandler.js';

/** A scan handler that opens whatever is scanned, through the modules' `scanTargets`. */
export default function useScanNavigation() {
  const navigation = useNavigation();
  const targets = sortBy(useModuleEntries('scanTargets'), [
    target => target.priority ?? 0,
  ]);
  return useScanHandler((resolution, state) => {
    const route = targets
      .map(target => target.getRoute(resolution, state))
      .find(Boolean);
    return route ? navigation.navigate(...route) : rejectResolution(resolution);
  });
}

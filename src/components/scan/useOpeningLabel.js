import {useSyncExternalStore} from 'react';
import useServices from '../../hooks/session/useServices.js';

/** Returns the name of the scanned record whose screen is being opened. */
export default function useOpeningLabel() {
  const {scanner} = useServices();
  return useSyncExternalStore(
    scanner.subscribeToStatus,
    scanner.getOpeningLabel,
  );
}

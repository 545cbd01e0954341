import {resolveScan} from '@aisleworks/domain/scanning/resolveScan.js';
import {selectScannerSettings} from '../../redux/scannerSettings.js';
import useServices from '../session/useServices.js';

/** Returns `resolveCode(scanEvent)`, which applies `resolveScan` to the device's current state. */
export default function useCodeResolver() {
  const {store, getWarehouseState} = useServices();
  return scanEvent =>
    resolveScan(
      getWarehouseState(store.getState()),
      scanEvent,
      selectScannerSettings(store.getState()),
    );
}

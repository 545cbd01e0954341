import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {identity} from 'es-toolkit';
import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useSyncExternalStore,
} from 'react';
import {getCorrectedTime} from '../../redux/syncSlice.js';
import useServices from './useServices.js';

export const WarehouseContext = createContext(null);

/** Subscribes to `select(state)` of the replica and the queue, also on a screen that is not focused. */
export function useWarehouseSelector(select) {
  const {store, replica, getWarehouseState} = useServices();
  const subscribeToChanges = useCallback(
    listener => {
      const subscriptions = [
        store.subscribe(listener),
        replica.subscribe(listener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [store, replica],
  );
  return useSyncExternalStore(subscribeToChanges, () => {
    const state = getWarehouseState(store.getState());
    return state && select(state);
  });
}

/** Returns the value of WarehouseContext, which is null until the replica is loaded. */
export function useWarehouseSubscription() {
  const {store} = useServices();
  const state = useWarehouseSelector(identity);
  // Every sync cycle runs the selector, so open screens render again after the warehouse's midnight.
  const today = useWarehouseSelector(records => {
    const [warehouse] = records.list('warehouses');
    return (
      warehouse &&
      getDateInZone(getCorrectedTime(store.getState()), warehouse.timeZone)
    );
  });
  return useMemo(
    () =>
      state && {
        state,
        today,
        warehouse: state.list('warehouses')[0],
        company: state.list('companies')[0],
      },
    [state, today],
  );
}

/**
 * Returns `{state, warehouse, company, today}`. `state` is a RecordStore of the replica plus the
 * queued transactions, and `today` is the date in the warehouse's time zone.
 */
export default function useWarehouse() {
  const value = useContext(WarehouseContext);
  const {store} = useServices();
  return {
    ...value,
    today: getDateInZone(
      getCorrectedTime(store.getState()),
      value.warehouse.timeZone,
    ),
  };
}

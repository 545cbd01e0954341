import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import useServices from '../session/useServices.js';
import useStableCallback from '../session/useStableCallback.js';

/** Calls `onScan(scanEvent)` for each scan while the screen is focused. */
export default function useScanListener(onScan) {
  const {scanner} = useServices();
  const listener = useStableCallback(onScan);
  useFocusEffect(
    useCallback(() => scanner.addListener(listener), [scanner, listener]),
  );
}

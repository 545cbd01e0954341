import {useIsFocused} from '@react-navigation/native';
import {useContext, useState} from 'react';
import {WarehouseContext} from '../hooks/session/useWarehouse.js';

/** Passes replica and queue changes on to a screen only while it is focused. */
export default function FocusedWarehouseProvider({children}) {
  const isFocused = useIsFocused();
  const latestValue = useContext(WarehouseContext);
  const [value, setValue] = useState(latestValue);
  if (isFocused && value !== latestValue) {
    setValue(latestValue);
  }
  return <WarehouseContext value={value}>{children}</WarehouseContext>;
}

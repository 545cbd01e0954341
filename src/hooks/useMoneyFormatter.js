import {useCallback} from 'react';
import useWarehouse from './useWarehouse.js';
import {formatMoney} from '../utils/format.js';

/** Returns a function that formats an amount in the company's currency. */
export default function useMoneyFormatter() {
  const {currency} = useWarehouse().company;
  return useCallback(amount => formatMoney(amount, currency), [currency]);
}

import {useCallback} from 'react';
import {formatMoney} from '../../utils/format.js';
import useWarehouse from './useWarehouse.js';

/** Returns a function that formats an amount in the company's currency. */
export default function useMoneyFormatter() {
  const {currency} = useWarehouse().company;
  return useCallback(amount => formatMoney(amount, currency), [currency]);
}

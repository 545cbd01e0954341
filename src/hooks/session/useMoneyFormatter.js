import {useCallback} from 'react';
import {formatMoney, formatUnitPrice} from '../../utils/format.js';
import useWarehouse from './useWarehouse.js';

/** Returns a function that formats an amount in the company's currency. */
export default function useMoneyFormatter() {
  const {currency} = useWarehouse().company;
  return useCallback(amount => formatMoney(amount, currency), [currency]);
}

/** Returns a function that formats the price or cost of one unit in the company's currency. */
export function usePriceFormatter() {
  const {currency} = useWarehouse().company;
  return useCallback(price => formatUnitPrice(price, currency), [currency]);
}

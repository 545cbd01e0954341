import {
  MONEY_SCALE,
  multiplyDecimals,
} from '@aisleworks/domain/common/decimal.js';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';

/** Returns a function that formats a stock value, rounded from the ledger's 4 fraction digits to 2. */
export default function useValueFormatter() {
  const formatAmount = useMoneyFormatter();
  return value => formatAmount(multiplyDecimals(value, 1, MONEY_SCALE));
}

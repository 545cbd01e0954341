import {getHandoverNumber} from '@aisleworks/domain/features/rentals/units.js';
import {uniqBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/base/Notice.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';

/** Shows the deposit of each check-out that `units` are on. */
export default function DepositNotice({units}) {
  const {t} = useTranslation('rentals');
  const formatAmount = useMoneyFormatter();
  return uniqBy(
    units.filter(unit => unit?.depositAmount > 0),
    unit => unit.checkoutId,
  ).map(({checkoutId, depositAmount, customerName}) => (
    <Notice
      key={checkoutId}
      message={t('deposit.held', {
        amount: formatAmount(depositAmount),
        number: getHandoverNumber(checkoutId),
        customerName,
      })}
    />
  ));
}

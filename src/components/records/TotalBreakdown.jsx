import {listTotalBreakdown} from '@aisleworks/domain/features/sales/totals.js';
import {useTranslation} from 'react-i18next';
import useMoneyFormatter from '../../hooks/session/useMoneyFormatter.js';
import {formatQty} from '../../utils/format.js';
import KeyValueRow from '../base/KeyValueRow.jsx';

/** The rows that lead from the amounts of a priced document's `lines` to their total. */
export default function TotalBreakdown(document) {
  const {discountPct = 0} = document;
  const {t} = useTranslation('documents');
  const formatAmount = useMoneyFormatter();
  return listTotalBreakdown(document).map(({kind, amount}) => (
    <KeyValueRow
      key={kind}
      label={t(`totals.${kind}`, {discountPct: formatQty(discountPct)})}
      value={formatAmount(amount).replace('-', '−')}
    />
  ));
}

import {getMoneyScale} from '@aisleworks/domain/common/format.js';
import {
  calculateTotals,
  formatTaxRate,
  listTotalRows,
} from '@aisleworks/domain/features/sales/totals.js';
import {useTranslation} from 'react-i18next';
import useMoneyFormatter from '../../hooks/session/useMoneyFormatter.js';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {formatQty} from '../../utils/format.js';
import KeyValueRow from '../base/KeyValueRow.jsx';

/** The rows that lead from the lines of a priced `record` to its total. `totalLabel` replaces "Total before tax". */
export default function TotalRows({
  record,
  totals = calculateTotals(record),
  totalLabel,
}) {
  const {t} = useTranslation('documents');
  const formatAmount = useMoneyFormatter();
  const {currency} = useWarehouse().company;
  const rows = listTotalRows(totals, getMoneyScale(currency));
  const getLabel = kind =>
    (kind === 'totalBeforeTax' && totalLabel) ||
    t(`totals.${kind}`, {discountPct: formatQty(record.discountPct ?? 0)});

  return rows.map(({kind, amount, tax}, index) => (
    <KeyValueRow
      key={tax?.taxCodeId ?? kind}
      isEmphasized={index === rows.length - 1}
      label={tax ? formatTaxRate(tax) : getLabel(kind)}
      value={formatAmount(amount).replace('-', '−')}
    />
  ));
}

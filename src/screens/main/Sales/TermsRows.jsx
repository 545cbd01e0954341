import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {calculateTotals} from '@aisleworks/domain/features/sales/totals.js';
import {useTranslation} from 'react-i18next';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import TotalBreakdown from '../../../components/records/TotalBreakdown.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import {formatDate} from '../../../utils/format.js';

/** The rows that a quote and a sales order share. */
export default function TermsRows({record}) {
  const {t} = useTranslation('sales');
  return (
    <>
      <KeyValueRow
        label={t('common:fields.customerReference')}
        value={record.customerReference}
      />
      <KeyValueRow
        label={t('common:fields.validUntil')}
        value={formatDate(record.validUntil)}
      />
      <KeyValueRow
        label={t('common:fields.dueDate')}
        value={formatDate(record.dueDate)}
      />
      <KeyValueRow
        label={t('common:fields.shipTo')}
        value={getAddressLines(record.shipTo).join('\n')}
      />
      <KeyValueRow label={t('common:fields.note')} value={record.note} />
    </>
  );
}

export function TotalRows({record}) {
  const {t} = useTranslation('sales');
  const formatAmount = useMoneyFormatter();
  return (
    <>
      <TotalBreakdown {...record} />
      <KeyValueRow
        isEmphasized
        label={t('totalBeforeTax')}
        value={formatAmount(calculateTotals(record).total)}
      />
    </>
  );
}

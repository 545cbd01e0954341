import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import FieldFrame from '../../../components/form/FieldFrame.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';

export default function OutcomeSummary({outcome}) {
  const {t} = useTranslation('exchange');
  const formatAmount = useMoneyFormatter();
  const amounts = pick(
    outcome,
    outcome.stockValueChange === outcome.stockValue
      ? ['orderTotal', 'stockValue']
      : ['stockValue', 'stockValueChange'],
  );
  return (
    <>
      <QuantityStrip
        values={[
          [t('outcome.created'), outcome.createdCount],
          [t('outcome.updated'), outcome.updatedCount],
          [t('outcome.unchanged'), outcome.unchangedCount],
        ]}
      />
      <KeyValueRow
        label={t('outcome.warehouse')}
        value={outcome.warehouse?.name}
      />
      {Object.entries(amounts).map(([name, amount]) => (
        <KeyValueRow
          key={name}
          label={t(`outcome.${name}`)}
          value={formatAmount(amount)}
        />
      ))}
      <KeyValueRow
        label={t('outcome.skippedRows')}
        value={outcome.skippedRows.length || null}
      />
      <KeyValueRow
        label={t('outcome.newCustomers')}
        value={outcome.createdCustomerCount}
      />
      <KeyValueRow
        label={t('outcome.imageRows')}
        value={outcome.imageRowCount}
      />
      <KeyValueRow
        label={t('outcome.ignoredSheets')}
        value={outcome.ignoredSheets?.join(', ')}
      />
      {outcome.ignoredColumns.length > 0 && (
        <FieldFrame
          label={t('outcome.ignoredColumns', {
            count: outcome.ignoredColumns.length,
          })}>
          <AppText numberOfLines={outcome.format ? 2 : undefined}>
            {outcome.ignoredColumns.join(', ')}
          </AppText>
        </FieldFrame>
      )}
    </>
  );
}

import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {useTranslation} from 'react-i18next';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import {describePaymentTerms} from '../../../utils/describePrices.js';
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
        label={t('pricing:paymentTerms')}
        value={describePaymentTerms(record)}
      />
      <KeyValueRow
        label={t('common:fields.shipTo')}
        value={getAddressLines(record.shipTo).join('\n')}
      />
      <KeyValueRow label={t('common:fields.note')} value={record.note} />
    </>
  );
}

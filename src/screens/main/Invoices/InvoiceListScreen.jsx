import {
  applyKindSign,
  INVOICE_KINDS,
} from '@aisleworks/domain/features/invoices/invoices.js';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import {
  createCustomerFilter,
  createItemFilter,
  listDateRangeFilters,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import PdfButton from '../../../components/records/PdfButton.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import {formatDate, joinDetails} from '../../../utils/format.js';
import InvoiceKindBadge from './InvoiceKindBadge.jsx';
import useInvoiceColumns from './useInvoiceColumns.jsx';

export default function InvoiceListScreen({navigation}) {
  const {t} = useTranslation('invoices');
  const formatAmount = useMoneyFormatter();
  const columns = useInvoiceColumns();

  function renderCard(invoice) {
    const {id, number} = invoice;
    return (
      <Card
        title={number}
        subtitle={joinDetails(invoice.customerName, invoice.customerReference)}
        trailing={<InvoiceKindBadge kind={invoice.kind} />}
        actions={
          <PdfButton
            url={`/invoices/${id}/pdf`}
            name={`${t(`kinds.${invoice.kind}`)} ${number}`}
          />
        }
        onPress={() => navigation.navigate('Invoice', {id})}>
        <KeyValueRow
          isEmphasized
          label={formatDate(invoice.invoiceDate)}
          value={formatAmount(applyKindSign(invoice, invoice.grandTotal))}
        />
      </Card>
    );
  }

  return (
    <RecordListScreen
      isPolled
      keepOffline
      title={t('title')}
      url="/invoices"
      searchLabel={t('search')}
      columns={columns}
      presets={[
        {value: 'all', label: t('common:all')},
        ...INVOICE_KINDS.map(kind => ({
          value: kind,
          label: t(`presets.${kind}`),
          params: {kind},
        })),
        {
          value: 'unexported',
          label: t('presets.unexported'),
          params: {isExported: false},
        },
      ]}
      filters={[
        createCustomerFilter(),
        createItemFilter(),
        {name: 'date', label: t('common:fields.date'), isDateRange: true},
        ...listDateRangeFilters('due'),
      ]}
      describeCount={values => t('documentCount', values)}
      getRoute={({id}) => ['Invoice', {id}]}
      renderRecord={renderCard}
      empty={{
        icon: 'invoice-text-outline',
        title: t('empty'),
        message: t('emptyHint'),
      }}
    />
  );
}

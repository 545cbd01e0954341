import {useTranslation} from 'react-i18next';
import RelatedTable from '../../../components/pages/RelatedTable.jsx';
import useInvoiceColumns from './useInvoiceColumns.jsx';

const COLUMN_NAMES = ['number', 'kind', 'invoiceDate', 'dueDate', 'grandTotal'];

/** The invoices and credit notes of a customer, or of the order or other record `sourceId`. */
export default function InvoiceTable({customerId, sourceId}) {
  const {t} = useTranslation('invoices');
  const columns = useInvoiceColumns();
  return (
    <RelatedTable
      title={t('title')}
      url="/invoices"
      params={{customerId, sourceId}}
      screen="Invoice"
      columns={columns
        .filter(({name}) => COLUMN_NAMES.includes(name))
        .map(column => ({...column, isSortable: false}))}
      emptyMessage={t('empty')}
    />
  );
}

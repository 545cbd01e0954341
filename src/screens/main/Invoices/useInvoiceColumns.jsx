import {applyKindSign} from '@aisleworks/domain/features/invoices/invoices.js';
import {useTranslation} from 'react-i18next';
import {getValueLabels} from '../../../components/lists/columns.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import InvoiceKindBadge from './InvoiceKindBadge.jsx';

/** Returns the columns of a list of invoices, in which a credit note's amounts are negative. */
export default function useInvoiceColumns() {
  const {t} = useTranslation('invoices');
  const formatAmount = useMoneyFormatter();
  const createAmountColumn = (name, overrides) => ({
    name,
    label: t(`amounts.${name}`),
    type: 'money',
    isSortable: true,
    render: invoice => formatAmount(applyKindSign(invoice, invoice[name])),
    ...overrides,
  });
  return [
    {name: 'number', type: 'code', isSortable: true},
    {
      name: 'kind',
      width: 120,
      minWidth: 120,
      valueLabels: getValueLabels('invoices:kinds'),
      render: ({kind}) => <InvoiceKindBadge kind={kind} />,
    },
    {name: 'customerName', width: 200, isSortable: true},
    {name: 'sourceNumber', label: t('source'), width: 120, isSecondary: true},
    {
      name: 'customerReference',
      label: t('sales:theirReference'),
      isHidden: true,
    },
    {
      name: 'invoiceDate',
      label: t('common:fields.date'),
      type: 'date',
      isSortable: true,
    },
    {name: 'dueDate', type: 'date', isSortable: true, isSecondary: true},
    createAmountColumn('total', {isHidden: true}),
    createAmountColumn('freightAmount', {isHidden: true}),
    createAmountColumn('taxAmount', {isHidden: true}),
    createAmountColumn('grandTotal'),
  ];
}

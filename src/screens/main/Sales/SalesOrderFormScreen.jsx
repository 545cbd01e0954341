import {
  SALES_ORDER_ACTIONS,
  salesOrderInputSchema,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {useTranslation} from 'react-i18next';
import {requirePrices} from './requirePrices.js';
import SalesDocumentForm from './SalesDocumentForm.jsx';

const schema = requirePrices(salesOrderInputSchema.omit({number: true}));

export default function SalesOrderFormScreen({route}) {
  const {t} = useTranslation('sales');
  const id = route.params?.id;
  return (
    <SalesDocumentForm
      id={id}
      title={t(id ? 'order.edit' : 'order.new')}
      url="/sales-orders"
      schema={schema}
      editableStatuses={SALES_ORDER_ACTIONS.edit}
      detailScreen="SalesOrder"
      dateField="dueDate"
      linesProps={{qtyField: 'qtyOrdered', orderId: id}}
    />
  );
}

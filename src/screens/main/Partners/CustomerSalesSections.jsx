import {QUOTE_STATUSES} from '@aisleworks/domain/features/sales/quotes.js';
import {
  SALES_ORDER_STATUSES,
  UNSHIPPED_STATUSES,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {useTranslation} from 'react-i18next';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import {
  createDueDateColumn,
  createStatusColumn,
} from '../../../components/lists/columns.jsx';
import {LINE_ITEM_COLUMNS} from '../../../components/pages/itemColumns.js';
import RelatedTable from '../../../components/pages/RelatedTable.jsx';

/** A customer's orders, invoices, quotes, opportunities and returns. */
export default function CustomerSalesSections({customerId}) {
  const {t} = useTranslation('partners');
  const params = {customerId};
  const referenceColumn = {
    name: 'customerReference',
    label: t('sales:theirReference'),
  };
  return (
    <>
      <RelatedTable
        title={t('sales:lists.SalesOrders')}
        url="/sales-orders"
        params={params}
        screen="SalesOrder"
        columns={[
          {name: 'number', type: 'code'},
          referenceColumn,
          createDueDateColumn(({status}) =>
            UNSHIPPED_STATUSES.includes(status),
          ),
          createStatusColumn(SALES_ORDER_STATUSES),
          {name: 'total', type: 'money'},
        ]}
        emptyMessage={t('customer.noOrders')}
      />
      <ModuleSlot name="invoiceTables" customerId={customerId} />

      <RelatedTable
        isOptional
        title={t('sales:lists.Quotes')}
        url="/quotes"
        params={params}
        screen="Quote"
        columns={[
          {name: 'number', type: 'code'},
          referenceColumn,
          {name: 'validUntil', type: 'date', width: 140},
          createStatusColumn(QUOTE_STATUSES),
          {name: 'total', type: 'money'},
        ]}
      />
      <RelatedTable
        isOptional
        title={t('sales:lists.Opportunities')}
        url="/opportunities"
        params={{customerId, status: 'open'}}
        screen="Opportunity"
        columns={[
          {name: 'name', type: 'code', width: 220},
          {name: 'amount', type: 'money'},
        ]}
      />
      <RelatedTable
        isOptional
        title={t('customer.returns')}
        url={`/customers/${customerId}/returns`}
        columns={[
          ...LINE_ITEM_COLUMNS,
          {name: 'lotOrSerial', width: 120},
          {name: 'orderNumber', label: t('sales:order.title'), width: 110},
          {
            name: 'occurredAt',
            label: t('common:fields.date'),
            type: 'timestamp',
          },
          {name: 'qty', type: 'number'},
        ]}
        getRoute={({orderId}) => ['SalesOrder', {id: orderId}]}
      />
    </>
  );
}

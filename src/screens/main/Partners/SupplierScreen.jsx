import {
  getNextDueDate,
  OPEN_PURCHASE_ORDER_STATUSES,
  PURCHASE_ORDER_STATUSES,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {useTranslation} from 'react-i18next';
import DueDateText from '../../../components/base/DueDateText.jsx';
import {createStatusColumn} from '../../../components/lists/columns.jsx';
import RelatedTable from '../../../components/pages/RelatedTable.jsx';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import FormButton from '../../../components/records/FormButton.jsx';
import useListTotals from '../../../hooks/records/useListTotals.js';
import useResource from '../../../hooks/records/useResource.js';
import {formatPercent} from '../../../utils/format.js';
import PartnerPage from './PartnerPage.jsx';

function SupplierPage({supplier}) {
  const {t} = useTranslation('partners');
  const params = {supplierId: supplier.id};
  const {data: rate} = useResource(`/suppliers/${supplier.id}/on-time-rate`);
  const openOrders = useListTotals('/purchase-orders', {
    ...params,
    status: 'open',
  });
  const isRated = rate?.lineCount > 0;
  return (
    <PartnerPage
      partner={supplier}
      subtitle={t('common:fields.supplierName')}
      url="/suppliers"
      formScreen="SupplierForm"
      mainAction={
        <FormButton
          screen="PurchaseOrderForm"
          params={params}
          icon="plus"
          label={t('purchasing:new')}
        />
      }
      figures={[
        [t('supplier.onTime'), isRated ? formatPercent(rate.onTimePct) : '–'],
        [
          t('supplier.onTimeLines'),
          isRated ? t('supplier.lineShare', {...rate}) : '–',
        ],
        [t('supplier.openOrders'), openOrders.count ?? '–'],
      ]}
      sections={
        <>
          <RelatedTable
            title={t('purchasing:title')}
            url="/purchase-orders"
            params={params}
            screen="PurchaseOrder"
            columns={[
              {name: 'number', type: 'code'},
              {name: 'createdAt', label: t('created'), type: 'timestamp'},
              {
                name: 'dueDate',
                width: 200,
                render: order =>
                  OPEN_PURCHASE_ORDER_STATUSES.includes(order.status) && (
                    <DueDateText date={getNextDueDate(order)} />
                  ),
              },
              createStatusColumn(PURCHASE_ORDER_STATUSES),
              {
                name: 'totalCost',
                label: t('common:fields.total'),
                type: 'money',
              },
            ]}
            emptyMessage={t('supplier.noOrders')}
          />
          <RelatedTable
            title={t('items:title')}
            url="/items"
            params={params}
            screen="Item"
            columns={[
              {name: 'sku', type: 'code'},
              {name: 'name', width: 220},
              {name: 'supplierCode', width: 130},
              {name: 'leadTimeDays', type: 'number', width: 130},
              {name: 'unitCost', type: 'price'},
              {name: 'onHand', label: t('items:onHand'), type: 'number'},
            ]}
            emptyMessage={t('supplier.noItems')}
          />
        </>
      }
    />
  );
}

export default createRecordScreen(
  {titleKey: 'fields.supplierName', url: '/suppliers', keepOffline: true},
  supplier => <SupplierPage supplier={supplier} />,
);

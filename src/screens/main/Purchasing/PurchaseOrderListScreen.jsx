import {
  OPEN_PURCHASE_ORDER_STATUSES,
  PURCHASE_ORDER_STATUSES,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {useTranslation} from 'react-i18next';
import {
  createCreatedAtColumn,
  createDueDateColumn,
  createLineCountColumn,
  createStatusColumn,
} from '../../../components/lists/columns.jsx';
import {
  createItemFilter,
  createSupplierFilter,
  listDateRangeFilters,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {
  createStatusFilter,
  listSupplyOrderPresets,
} from '../../../components/lists/statusFilters.js';
import PdfButton from '../../../components/records/PdfButton.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import NewPurchaseOrderButton from './NewPurchaseOrderButton.jsx';
import PurchaseOrderCard from './PurchaseOrderCard.jsx';

export default function PurchaseOrderListScreen({navigation, route}) {
  const {t} = useTranslation('purchasing');
  const {state, today} = useWarehouse();
  const {itemId} = route.params ?? {};

  return (
    <RecordListScreen
      keepOffline
      title={t('title')}
      subtitle={state.get('items', itemId)?.name}
      url="/purchase-orders"

      searchLabel={t('search')}
      presets={listSupplyOrderPresets(PURCHASE_ORDER_STATUSES, today)}
      columns={[
        {
          name: 'number',
          label: t('lists:order'),
          type: 'code',
          isSortable: true,
        },
        {name: 'supplierName', width: 200, isSortable: true},
        createCreatedAtColumn({isHidden: false, isSecondary: true}),
        createDueDateColumn(
          ({status}) => OPEN_PURCHASE_ORDER_STATUSES.includes(status),
          {name: 'nextDueDate'},
        ),
        createStatusColumn(PURCHASE_ORDER_STATUSES),
        {name: 'note', width: 200, isHidden: true},
        createLineCountColumn({isSecondary: true}),
        {
          name: 'totalCost',
          label: t('common:fields.total'),
          type: 'money',
          isSortable: true,
        },
      ]}
      filters={[
        createStatusFilter(PURCHASE_ORDER_STATUSES),
        createSupplierFilter(),
        createItemFilter(),
        ...listDateRangeFilters('due', 'created'),
      ]}
      describeCount={values => t('lists:counts.orders', values)}
      getRoute={({id}) => ['PurchaseOrder', {id}]}
      renderRecord={order => (
        <PurchaseOrderCard
          order={order}
          actions={
            <PdfButton
              url={`/purchase-orders/${order.id}/pdf`}
              name={order.number}
            />
          }
          onPress={() => navigation.navigate('PurchaseOrder', {id: order.id})}
        />
      )}
      footer={<NewPurchaseOrderButton />}
      empty={{icon: 'clipboard-arrow-down-outline', title: t('empty')}}
    />
  );
}

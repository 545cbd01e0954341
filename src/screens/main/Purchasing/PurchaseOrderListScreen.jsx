import {PURCHASE_ORDER_STATUSES} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {useTranslation} from 'react-i18next';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {listStatusPresets} from '../../../components/lists/statusFilters.js';
import PdfButton from '../../../components/records/PdfButton.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import NewPurchaseOrderButton from './NewPurchaseOrderButton.jsx';
import PurchaseOrderCard from './PurchaseOrderCard.jsx';

export default function PurchaseOrderListScreen({navigation, route}) {
  const {t} = useTranslation('purchasing');
  const {state, today} = useWarehouse();
  const {itemId} = route.params ?? {};
  const filters = [
    {value: 'all', label: t('common:all')},
    {
      value: 'late',
      label: t('late'),
      params: {status: 'open', dueBefore: today},
    },
    ...listStatusPresets(PURCHASE_ORDER_STATUSES),
  ];
  return (
    <RecordListScreen
      keepOffline
      title={t('title')}
      subtitle={state.get('items', itemId)?.name}
      url="/purchase-orders"
      params={{itemId}}
      searchLabel={t('search')}
      presets={filters}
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

import {MAX_DATE} from '@aisleworks/domain/common/dates.js';
import {
  OPEN_WORK_ORDER_STATUSES,
  WORK_ORDER_STATUSES,
} from '@aisleworks/domain/features/production/workOrders.js';
import {sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {listStatusPresets} from '../../../components/lists/statusFilters.js';
import OrderListScreen from '../../../components/scan/OrderListScreen.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import WorkOrderCard from './WorkOrderCard.jsx';

export function listOpenWorkOrders(state) {
  return state
    .list('workOrders')
    .filter(order => OPEN_WORK_ORDER_STATUSES.includes(order.status));
}

function listFilters(t, today) {
  return [
    {value: 'all', label: t('common:all')},
    {
      value: 'late',
      label: t('late'),
      params: {status: 'open', dueBefore: today},
    },
    ...listStatusPresets(['open', ...WORK_ORDER_STATUSES]),
  ];
}

/** The open orders on the device or, with `filter` or `itemId`, the server's orders of any status. */
export default function WorkOrderListScreen({navigation, route}) {
  const {t} = useTranslation('production');
  const {isPermitted, isOnline} = useSession();
  const {state, today} = useWarehouse();
  const {filter, itemId} = route.params ?? {};
  const openOrders = useMemo(
    () =>
      sortBy(listOpenWorkOrders(state), [
        order => order.dueDate ?? MAX_DATE,
        'number',
      ]),
    [state],
  );
  const openOrder = ({id}) => navigation.navigate('WorkOrder', {id});
  const renderOrder = order => (
    <WorkOrderCard order={order} onPress={() => openOrder(order)} />
  );
  const bomsAction = {
    label: t('bom.listTitle'),
    onPress: () => navigation.navigate('Boms'),
  };
  const createAction = isPermitted('manage') && {
    label: t('newOrder'),
    onPress: () => navigation.navigate('WorkOrderForm', itemId && {itemId}),
  };

  return filter || itemId ? (
    <RecordListScreen
      title={t('allTitle')}
      subtitle={state.get('items', itemId)?.name}
      url="/work-orders"
      params={{itemId}}
      searchLabel={t('common:searchOrders')}
      presets={listFilters(t, today)}
      renderRecord={renderOrder}
      footer={<AppButton variant="outline" {...bomsAction} />}
      createAction={createAction}
      empty={{icon: 'cog-outline', title: t('emptyAll')}}
    />
  ) : (
    <OrderListScreen
      title={t('title')}
      prompt={t('scanOrder')}
      collection="workOrders"
      orders={openOrders}
      searchableOrders={state.list('workOrders')}
      renderOrder={renderOrder}
      onOpen={openOrder}
      footer={
        <>
          <AppButton
            variant="outline"
            label={t('allOrders')}
            onPress={() => navigation.push('WorkOrders', {filter: 'all'})}
          />
          {createAction && (
            <AppButton icon="plus" disabled={!isOnline} {...createAction} />
          )}
        </>
      }
      empty={{
        icon: 'cog-outline',
        title: t('emptyOpen'),
        message: t('emptyOpenMessage'),
        action: bomsAction,
      }}
    />
  );
}

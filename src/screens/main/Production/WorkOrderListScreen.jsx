import {MAX_DATE} from '@aisleworks/domain/common/dates.js';
import {
  OPEN_WORK_ORDER_STATUSES,
  WORK_ORDER_STATUSES,
} from '@aisleworks/domain/features/production/workOrders.js';
import {sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import {
  createCreatedAtColumn,
  createDueDateColumn,
  createStatusColumn,
} from '../../../components/lists/columns.jsx';
import {
  createCategoryFilter,
  createItemFilter,
  listDateRangeFilters,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {
  createStatusFilter,
  listSupplyOrderPresets,
} from '../../../components/lists/statusFilters.js';
import OrderListScreen from '../../../components/scan/OrderListScreen.jsx';
import ScanNavigationFeedback from '../../../components/scan/ScanNavigationFeedback.jsx';
import useFeatureUsage from '../../../hooks/session/useFeatureUsage.js';
import useLayout from '../../../hooks/session/useLayout.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import WorkOrderCard from './WorkOrderCard.jsx';

export function listOpenWorkOrders(state) {
  return state
    .list('workOrders')
    .filter(order => OPEN_WORK_ORDER_STATUSES.includes(order.status));
}

function listColumns(t) {
  return [
    {
      name: 'number',
      label: t('lists:order'),
      type: 'code',
      width: 100,
      isSortable: true,
    },
    {name: 'sku', width: 110, isSortable: true, isSecondary: true},
    {name: 'itemName', width: 200, isSortable: true},
    createDueDateColumn(({status}) =>
      OPEN_WORK_ORDER_STATUSES.includes(status),
    ),
    createStatusColumn(WORK_ORDER_STATUSES, {width: 125}),
    createCreatedAtColumn(),
    {
      name: 'revision',
      label: t('bomRevision'),
      type: 'number',
      width: 110,
      isHidden: true,
    },
    {
      name: 'issuedCost',
      type: 'money',
      permission: 'viewCosts',
      isHidden: true,
    },
    {name: 'qtyPlanned', type: 'number', isSortable: true},
    {name: 'qtyCompleted', label: t('made'), type: 'number', isSortable: true},
  ];
}

/** The open orders on the device or, with `filter`, `itemId` or a wide, online window, the server's orders of any status. */
export default function WorkOrderListScreen({navigation, route}) {
  const {t} = useTranslation('production');
  const {isPermitted, isOnline} = useSession();
  const {state, today} = useWarehouse();
  const {isWide} = useLayout();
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
  const firstStepProps = !useFeatureUsage()('production') && {
    message: t('firstStep'),
    action: bomsAction,
  };
  const createAction = isPermitted('manage') && {
    label: t('newOrder'),
    onPress: () => navigation.navigate('WorkOrderForm', itemId && {itemId}),
  };

  return filter || itemId || (isWide && isOnline) ? (
    <RecordListScreen
      isPolled={isWide}
      title={t(isWide ? 'title' : 'allTitle')}
      scanPanel={isWide && <ScanNavigationFeedback />}
      subtitle={state.get('items', itemId)?.name}
      url="/work-orders"

      searchLabel={t('common:searchOrders')}
      presets={listSupplyOrderPresets(['open', ...WORK_ORDER_STATUSES], today)}
      columns={listColumns(t)}
      filters={[
        createStatusFilter(WORK_ORDER_STATUSES),
        createItemFilter(),
        createCategoryFilter(),
        ...listDateRangeFilters('due', 'created'),
      ]}
      describeCount={values => t('lists:counts.orders', values)}
      getRoute={({id}) => ['WorkOrder', {id}]}
      renderRecord={renderOrder}
      footer={<AppButton variant="outline" {...bomsAction} />}
      createAction={createAction}
      empty={{icon: 'cog-outline', title: t('emptyAll'), ...firstStepProps}}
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
        ...firstStepProps,
      }}
    />
  );
}

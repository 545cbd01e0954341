import {
  OPEN_TRANSFER_STATUSES,
  TRANSFER_STATUSES,
} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {useTranslation} from 'react-i18next';
import {
  createCreatedAtColumn,
  createDueDateColumn,
  createStatusColumn,
} from '../../../components/lists/columns.jsx';
import {
  createItemFilter,
  listDateRangeFilters,
} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {
  createStatusFilter,
  listSupplyOrderPresets,
} from '../../../components/lists/statusFilters.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatTotalQty} from '../../../utils/describeStock.js';
import TransferCard from './TransferCard.jsx';
import {TRANSFER_ICON} from './transferWork.js';

export default function TransferOrderListScreen({navigation, route}) {
  const {t} = useTranslation('transfers');
  const {state, today} = useWarehouse();
  const createTotalColumn = name => ({
    name,
    label: t(`quantities.${name}`),
    type: 'number',
    width: 100,
    isSecondary: name === 'qtyOrdered',
    render: ({lines}) => formatTotalQty(lines, state, line => line[name]),
  });
  return (
    <RecordListScreen
      keepOffline
      title={t('title')}
      subtitle={state.get('items', route.params?.itemId)?.name}
      url="/transfer-orders"
      searchLabel={t('search')}
      presets={[
        ...listSupplyOrderPresets(TRANSFER_STATUSES, today),
        ...['outbound', 'inbound'].map(direction => ({
          value: direction,
          label: t(`directions.${direction}`),
          params: {direction},
        })),
      ]}
      columns={[
        {
          name: 'number',
          label: t('lists:order'),
          type: 'code',
          isSortable: true,
        },
        {name: 'warehouseName', label: t('from'), width: 130, isSortable: true},
        {name: 'toWarehouseName', label: t('to'), width: 130, isSortable: true},
        createCreatedAtColumn({isHidden: false, isSecondary: true}),
        createDueDateColumn(({status}) =>
          OPEN_TRANSFER_STATUSES.includes(status),
        ),
        createStatusColumn(TRANSFER_STATUSES),
        {name: 'note', width: 200, isHidden: true},
        ...['qtyOrdered', 'qtyInTransit'].map(createTotalColumn),
      ]}
      filters={[
        createStatusFilter(TRANSFER_STATUSES),
        createItemFilter(),
        ...listDateRangeFilters('due', 'created'),
      ]}
      describeCount={values => t('lists:counts.orders', values)}
      getRoute={({id}) => ['TransferOrder', {id}]}
      renderRecord={order => (
        <TransferCard
          order={order}
          onPress={() => navigation.navigate('TransferOrder', {id: order.id})}
        />
      )}
      createPermission="manage"
      createAction={{
        label: t('new'),
        onPress: () => navigation.navigate('TransferOrderForm'),
      }}
      empty={{icon: TRANSFER_ICON, title: t('empty')}}
    />
  );
}

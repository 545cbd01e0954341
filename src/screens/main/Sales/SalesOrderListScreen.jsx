import {
  SALES_ORDER_STATUSES,
  UNSHIPPED_STATUSES,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import DueDateText from '../../../components/base/DueDateText.jsx';
import Icon from '../../../components/base/Icon.jsx';
import {
  createCreatedAtColumn,
  createDueDateColumn,
  createLineCountColumn,
  createStatusColumn,
} from '../../../components/lists/columns.jsx';
import {listDateRangeFilters} from '../../../components/lists/commonFilters.js';
import useWorkCounts from '../../../hooks/records/useWorkCounts.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';
import OrderStockBadge from './OrderStockBadge.jsx';
import SalesDocumentList from './SalesDocumentList.jsx';
import {SALES_ORDER_STAGES} from './stages.js';

const UNSHIPPED_PARAMS = {status: UNSHIPPED_STATUSES.join()};

function OrderNumber({order: {number, isPrioritized}}) {
  const {t} = useTranslation('reservations');
  return (
    <View style={styles.number}>
      <AppText numberOfLines={1} style={styles.numberText}>
        {number}
      </AppText>
      {isPrioritized && (
        <View role="img" aria-label={t('prioritized')}>
          <Icon name="flag" size={14} />
        </View>
      )}
    </View>
  );
}

function listColumns(t) {
  return [
    {
      name: 'number',
      label: t('order.column'),
      type: 'code',
      isSortable: true,
      render: order => <OrderNumber order={order} />,
    },
    {name: 'customerName', width: 200, isSortable: true},
    {
      name: 'customerReference',
      label: t('theirReference'),
      width: 120,
      isSortable: true,
      isSecondary: true,
    },
    createDueDateColumn(({status}) => UNSHIPPED_STATUSES.includes(status)),
    createStatusColumn(SALES_ORDER_STATUSES, {label: t('common:fields.stage')}),
    {
      name: 'shortLineCount',
      label: t('reservations:stock'),
      exportLabel: t('reservations:shortLineCount'),
      width: 190,
      isSecondary: true,
      render: order => <OrderStockBadge order={order} />,
    },
    createCreatedAtColumn(),
    {name: 'shippedAt', type: 'timestamp', isSortable: true, isHidden: true},
    {
      name: 'shipTo.city',
      label: t('common:address.city'),
      width: 120,
      isHidden: true,
    },
    {name: 'carrier', width: 100, isHidden: true},
    {name: 'trackingNo', isHidden: true},
    createLineCountColumn(),
    {name: 'total', type: 'money', isSortable: true},
    {name: 'batchNumber', width: 90, isSecondary: true},
  ];
}

export default function SalesOrderListScreen({navigation}) {
  const {t} = useTranslation('sales');
  const {today} = useWarehouse();
  const workCounts = useWorkCounts();

  function renderDetails(order) {
    const {status, dueDate, carrier, trackingNo} = order;
    if (status === 'shipped') {
      return (
        <AppText variant="caption">{joinDetails(carrier, trackingNo)}</AppText>
      );
    }
    return status === 'cancelled' ? null : (
      <>
        <OrderStockBadge order={order} />
        <DueDateText date={dueDate} />
      </>
    );
  }

  return (
    <SalesDocumentList
      isPolled
      title={t('lists.SalesOrders')}
      url="/sales-orders"
      detailScreen="SalesOrder"
      searchLabel={t('common:searchOrders')}
      stages={SALES_ORDER_STAGES}
      statuses={SALES_ORDER_STATUSES}
      columns={listColumns(t)}
      describeCount={values => t('order.count', values)}
      extraFilters={listDateRangeFilters('due', 'created', 'shipped')}
      extraPresets={[
        {
          value: 'unshipped',
          label: t('order.unshipped'),
          params: UNSHIPPED_PARAMS,
          sort: 'dueDate',
          count: workCounts.unshippedOrders,
        },
        {
          value: 'late',
          label: t('order.late'),
          params: {...UNSHIPPED_PARAMS, dueBefore: today},
          sort: 'dueDate',
          count: workCounts.lateOrders,
        },
        {
          value: 'short',
          label: t('reservations:short'),
          params: {isShort: true},
          sort: 'dueDate',
          count: workCounts.shortOrders,
        },
        {
          value: 'held',
          label: t('reservations:onHold'),
          params: {...UNSHIPPED_PARAMS, isHeld: true},
          count: workCounts.heldOrders,
          isSecondary: !workCounts.heldOrders,
        },
      ]}
      renderDetails={renderDetails}
      createPermission="sell"
      createAction={{
        label: t('order.new'),
        onPress: () => navigation.navigate('SalesOrderForm'),
      }}
      empty={{icon: 'clipboard-text-outline', title: t('order.empty')}}
    />
  );
}

const styles = StyleSheet.create({
  number: {flexDirection: 'row', alignItems: 'center', gap: 4},
  numberText: {flexShrink: 1, fontWeight: '700'},
});

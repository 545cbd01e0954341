import {
  SALES_ORDER_STATUSES,
  UNSHIPPED_STATUSES,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import DueDateText from '../../../components/base/DueDateText.jsx';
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
import SalesDocumentList from './SalesDocumentList.jsx';
import {SALES_ORDER_STAGES} from './stages.js';

const UNSHIPPED_PARAMS = {status: UNSHIPPED_STATUSES.join()};

function listColumns(t) {
  return [
    {name: 'number', label: t('order.column'), type: 'code', isSortable: true},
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

  function renderDetails({status, dueDate, carrier, trackingNo}) {
    if (status === 'shipped') {
      return (
        <AppText variant="caption">{joinDetails(carrier, trackingNo)}</AppText>
      );
    }
    return status === 'cancelled' ? null : <DueDateText date={dueDate} />;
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
      ]}
      renderDetails={renderDetails}
      createAction={{
        label: t('order.new'),
        onPress: () => navigation.navigate('SalesOrderForm'),
      }}
      empty={{icon: 'clipboard-text-outline', title: t('order.empty')}}
    />
  );
}

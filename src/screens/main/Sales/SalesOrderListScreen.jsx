import {
  SALES_ORDER_STATUSES,
  UNSHIPPED_STATUSES,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import DueDateText from '../../../components/base/DueDateText.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';
import SalesDocumentList from './SalesDocumentList.jsx';
import {SALES_ORDER_STAGES} from './stages.js';

const UNSHIPPED_PARAMS = {status: UNSHIPPED_STATUSES.join()};

export default function SalesOrderListScreen({navigation}) {
  const {t} = useTranslation('sales');
  const {today} = useWarehouse();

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
      title={t('menu.SalesOrders.label')}
      url="/sales-orders"
      detailScreen="SalesOrder"
      searchLabel={t('common:searchOrders')}
      stages={SALES_ORDER_STAGES}
      statuses={SALES_ORDER_STATUSES}
      extraFilters={[
        {
          value: 'unshipped',
          label: t('order.unshipped'),
          params: UNSHIPPED_PARAMS,
        },
        {
          value: 'late',
          label: t('order.late'),
          params: {...UNSHIPPED_PARAMS, dueBefore: today},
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

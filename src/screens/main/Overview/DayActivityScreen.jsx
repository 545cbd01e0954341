import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDate, formatTimestamp} from '../../../utils/format.js';

const TYPE_OPTIONS = {
  receipt: {
    orderScreen: 'PurchaseOrder',
    partnerField: 'supplierName',
    icon: 'truck-delivery-outline',
  },
  shipment: {
    orderScreen: 'SalesOrder',
    partnerField: 'customerName',
    icon: 'truck-fast-outline',
  },
};

export default function DayActivityScreen({navigation, route: {params}}) {
  const {t} = useTranslation('overview');
  const {today} = useWarehouse();
  const type = params?.type === 'shipment' ? 'shipment' : 'receipt';
  const date = params?.date ?? today;
  const {orderScreen, partnerField, icon} = TYPE_OPTIONS[type];
  return (
    <RecordListScreen
      title={t(`activity.${type}`)}
      subtitle={formatDate(date)}
      url="/overview/transactions"
      params={{type, date}}
      columns={[
        {name: 'orderNumber', label: t('lists:order'), type: 'code'},
        {
          name: 'partnerName',
          label: t(`common:fields.${partnerField}`),
          width: 220,
        },
        {name: 'userName'},
        {name: 'occurredAt', type: 'timestamp'},
        {name: 'itemCount', type: 'number'},
      ].map(column => ({...column, isSortable: true}))}
      getRoute={({refId}) => [orderScreen, {id: refId}]}
      renderRecord={transaction => (
        <Card
          title={transaction.orderNumber}
          subtitle={transaction.partnerName}
          trailing={t('common:stock.items', {count: transaction.itemCount})}
          onPress={() =>
            navigation.navigate(orderScreen, {id: transaction.refId})
          }>
          <KeyValueRow
            label={transaction.userName}
            value={formatTimestamp(transaction.occurredAt)}
          />
        </Card>
      )}
      empty={{icon, title: t(`activity.empty.${type}`)}}
    />
  );
}

import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import OrderStatusBadge from '../../../components/scan/OrderStatusBadge.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDate, joinDetails} from '../../../utils/format.js';
import ReturnQuantities from './ReturnQuantities.jsx';

export default function ReturnOrderCard({kind, order}) {
  const {t} = useTranslation('returns');
  const navigation = useNavigation();
  const {state, warehouse} = useWarehouse();
  const date = formatDate(
    getDateInZone(kind.getTimestamp(order), warehouse.timeZone),
  );
  return (
    <Card
      title={order.number}
      subtitle={order.customerName ?? order.supplierName}
      trailing={<OrderStatusBadge order={order} taskName={kind.name} />}
      onPress={() => navigation.navigate(kind.name, {id: order.id})}>
      <ReturnQuantities
        quantities={{
          lines: order.lines.length,
          ...kind.getOrderQuantities(order, state),
        }}
      />
      <AppText variant="caption">
        {joinDetails(t(`${kind.name}.date`, {date}), order.trackingNo)}
      </AppText>
    </Card>
  );
}

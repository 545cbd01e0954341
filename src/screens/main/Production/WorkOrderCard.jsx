import {getQtyToMake} from '@aisleworks/domain/features/production/workOrders.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import DueDateText from '../../../components/base/DueDateText.jsx';
import ProgressBar from '../../../components/base/ProgressBar.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import OrderStatusBadge from '../../../components/scan/OrderStatusBadge.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';
import {metrics} from '../../../utils/theme.js';
import {getLineItem} from './getLineItem.js';
import useComponentRows from './useComponentRows.js';

function AvailabilityBadge({order}) {
  const {t} = useTranslation('production');
  const rows = useComponentRows(order);
  const shortCount = rows.filter(row => row.shortQty > 0).length;
  if (rows.length === 0) {
    return (
      <Badge
        tone="warning"
        icon="alert-outline"
        label={t('availability.noBom')}
      />
    );
  }
  if (shortCount > 0) {
    return (
      <Badge
        tone="danger"
        icon="arrow-down"
        label={t('availability.short', {count: shortCount})}
      />
    );
  }
  const isIssued = rows.every(row => row.remainingQty === 0);
  return (
    <Badge
      tone="success"
      icon="check"
      label={t(isIssued ? 'availability.issued' : 'availability.inStock')}
    />
  );
}

export function listOutputFigures(t, order) {
  return [
    [t('planned'), order.qtyPlanned],
    [t('made'), order.qtyCompleted],
    [t('left'), order.status === 'completed' ? 0 : getQtyToMake(order)],
  ];
}

export default function WorkOrderCard({order, children, ...cardProps}) {
  const {t} = useTranslation('production');
  const item = getLineItem(useWarehouse().state, order);
  return (
    <Card
      title={order.number}
      subtitle={joinDetails(item.name, item.sku)}
      trailing={<OrderStatusBadge order={order} taskName="issue" />}
      {...cardProps}>
      <QuantityStrip values={listOutputFigures(t, order)} />
      <ProgressBar value={order.qtyCompleted} max={order.qtyPlanned} />
      {order.status !== 'completed' && (
        <View style={styles.row}>
          <AvailabilityBadge order={order} />
          <DueDateText date={order.dueDate} />
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: metrics.gap,
  },
});

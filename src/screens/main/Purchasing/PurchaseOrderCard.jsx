import {
  getQtyToReceive,
  PURCHASE_ORDER_STATUSES,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import StageTrack from '../../../components/base/StageTrack.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import PurchaseProgress from './PurchaseProgress.jsx';

/** An order that was closed short omits the stages that it never reached. */
export function listStages({status, lines}) {
  const isSkipped = {
    partial: lines.every(line => line.qtyReceived === 0),
    received: lines.some(line => getQtyToReceive(line) > 0),
  };
  return PURCHASE_ORDER_STATUSES.filter(
    stage => status !== 'closed' || !isSkipped[stage],
  );
}

export default function PurchaseOrderCard({order, children, ...cardProps}) {
  const {t} = useTranslation('purchasing');
  const formatAmount = useMoneyFormatter();
  return (
    <Card
      title={order.number}
      subtitle={order.supplierName}
      trailing={<StatusBadge status={order.status} />}
      {...cardProps}>
      <StageTrack stages={listStages(order)} current={order.status} />
      <PurchaseProgress lines={order.lines} status={order.status} />
      <KeyValueRow
        label={t('lineTotal', {count: order.lines.length})}
        value={formatAmount(order.totalCost)}
      />
      {children}
    </Card>
  );
}

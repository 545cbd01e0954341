import {subtractDecimals} from '@aisleworks/domain/common/decimal.js';
import {WORK_ORDER_STATUSES} from '@aisleworks/domain/features/production/workOrders.js';
import {useTranslation} from 'react-i18next';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import StageTrack from '../../../components/base/StageTrack.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import WorkOrderCard from './WorkOrderCard.jsx';

function CostRows({order: {issuedCost, outputCost, status}}) {
  const {t} = useTranslation('production');
  const formatAmount = useMoneyFormatter();
  return [
    ['common:fields.issuedCost', issuedCost],
    ['common:fields.outputCost', outputCost],
    [
      status === 'completed' ? 'costVariance' : 'costInProgress',
      subtractDecimals(issuedCost, outputCost),
    ],
  ].map(([labelKey, cost]) => (
    <KeyValueRow
      key={labelKey}
      label={t(labelKey)}
      value={cost !== 0 && formatAmount(cost)}
    />
  ));
}

/** `serverOrder` supplies the costs, which only managers receive and replicas omit. */
export default function WorkOrderSummary({order, serverOrder}) {
  const {t} = useTranslation('production');
  return (
    <WorkOrderCard order={order}>
      <StageTrack stages={WORK_ORDER_STATUSES} current={order.status} />
      <KeyValueRow label={t('bomRevision')} value={order.revision} />
      <KeyValueRow label={t('common:fields.note')} value={order.note} />
      {serverOrder?.issuedCost !== undefined && (
        <CostRows order={serverOrder} />
      )}
    </WorkOrderCard>
  );
}

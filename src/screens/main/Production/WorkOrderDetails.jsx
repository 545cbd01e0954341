import {subtractDecimals} from '@aisleworks/domain/common/decimal.js';
import {useTranslation} from 'react-i18next';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';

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
export default function WorkOrderDetails({order, serverOrder}) {
  const {t} = useTranslation('production');
  return (
    <>
      <KeyValueRow label={t('bomRevision')} value={order.revision} />
      <KeyValueRow label={t('common:fields.note')} value={order.note} />
      {serverOrder?.issuedCost !== undefined && (
        <CostRows order={serverOrder} />
      )}
    </>
  );
}

import {subtractDecimals} from '@aisleworks/domain/common/decimal.js';
import {useTranslation} from 'react-i18next';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatQty} from '../../../utils/format.js';
import {getLineItem} from './getLineItem.js';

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
  const {state} = useWarehouse();
  return (
    <>
      <KeyValueRow label={t('bomRevision')} value={order.revision} />
      <KeyValueRow label={t('common:fields.note')} value={order.note} />
      <KeyValueRow
        label={t('backflush.detail')}
        value={order.isBackflushed && t('backflush.detailValue')}
      />
      {order.scrapLines.map(line => (
        <KeyValueRow
          key={line.itemId + line.reason}
          label={t('scrap.line', {reason: line.reason})}
          value={`${formatQty(line.qty)} × ${getLineItem(state, line).sku}`}
        />
      ))}
      {serverOrder?.issuedCost !== undefined && (
        <CostRows order={serverOrder} />
      )}
    </>
  );
}

import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/base/Notice.jsx';
import {formatDate, formatQty, joinDetails} from '../../../utils/format.js';

/** Says that an order is on hold, has priority, lost reserved stock, or will miss its due date. */
export default function OrderQueueNotices({order}) {
  const {t} = useTranslation('reservations');
  const {
    isHeld,
    holdReason,
    isPrioritized,
    isPromiseLate,
    availableDate,
    dueDate,
    status,
  } = order;
  const withdrawals = order.lines
    .filter(line => line.qtyWithdrawn > 0)
    .map(({sku, qtyWithdrawn}) => `${formatQty(qtyWithdrawn)} × ${sku}`);
  return (
    <>
      {isHeld && (
        <Notice
          tone="warning"
          title={joinDetails(t('onHold'), holdReason)}
          message={t('holdMessage')}
        />
      )}
      {isPrioritized && UNSHIPPED_STATUSES.includes(status) && (
        <Notice message={t('priorityMessage')} />
      )}
      {withdrawals.length > 0 && (
        <Notice
          tone="warning"
          title={t('withdrawnTitle')}
          message={t('withdrawnMessage', {stock: withdrawals.join(', ')})}
        />
      )}
      {isPromiseLate && (
        <Notice
          tone="danger"
          title={t('lateTitle', {date: formatDate(dueDate)})}
          message={t(availableDate ? 'lateMessage' : 'noSupplyMessage', {
            date: formatDate(availableDate),
          })}
        />
      )}
    </>
  );
}

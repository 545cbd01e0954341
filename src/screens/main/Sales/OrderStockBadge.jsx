import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import {formatArrivalDate} from '../../../components/lines/PromiseBadge.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

/** Says whether an unshipped order has its stock, and when the rest is expected. */
export default function OrderStockBadge({
  order: {status, isHeld, shortLineCount, availableDate, isPromiseLate},
}) {
  const {t} = useTranslation('reservations');
  const {today} = useWarehouse();
  if (!UNSHIPPED_STATUSES.includes(status)) {
    return null;
  }
  if (isHeld) {
    return <Badge icon="pause" label={t('onHold')} />;
  }
  return shortLineCount > 0 ? (
    <Badge
      tone={isPromiseLate ? 'danger' : 'warning'}
      icon={isPromiseLate ? 'alert-outline' : 'clock-outline'}
      label={t(availableDate ? 'shortUntil' : 'shortLines', {
        count: shortLineCount,
        date: availableDate && formatArrivalDate(availableDate, today),
      })}
    />
  ) : (
    <Badge tone="success" icon="check" label={t('reserved')} />
  );
}

import {useTranslation} from 'react-i18next';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {formatDate, formatQty} from '../../utils/format.js';
import Badge from '../base/Badge.jsx';

/** Formats `date` without its year when that is the year of `today`. */
export function formatArrivalDate(date, today) {
  return formatDate(date).replace(` ${today.slice(0, 4)}`, '');
}

/** Says when a line can be supplied. `promise` is a `listLinePromises` result. */
export default function PromiseBadge({
  promise: {qtyNow, qtyLater, availableDate},
}) {
  const {t} = useTranslation();
  const {today} = useWarehouse();
  if (qtyLater === 0) {
    return (
      <Badge tone="success" icon="check" label={t('lines.promise.inStock')} />
    );
  }
  const values = {
    context: qtyNow > 0 ? 'partial' : undefined,
    qtyNow: formatQty(qtyNow),
    qtyLater: formatQty(qtyLater),
  };
  return availableDate ? (
    <Badge
      tone="warning"
      numberOfLines={1}
      icon="clock-outline"
      label={t('lines.promise.later', {
        ...values,
        date: formatArrivalDate(availableDate, today),
      })}
    />
  ) : (
    <Badge
      tone="danger"
      numberOfLines={1}
      icon="alert-outline"
      label={t('lines.promise.noSupply', values)}
    />
  );
}

import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';

/** A batch's status or, while it is being picked, how many of its orders are done. */
export default function BatchBadge({batch: {status, orders}}) {
  const {t} = useTranslation('batches');
  const doneCount = orders.filter(order => !order.isPending).length;
  return status === 'picking' ? (
    <Badge
      tone="warning"
      icon="cart-outline"
      label={t('progress', {doneCount, orderCount: orders.length})}
    />
  ) : (
    <StatusBadge status={status} />
  );
}

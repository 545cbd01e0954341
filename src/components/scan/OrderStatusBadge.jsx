import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {getDraftKey} from '../../hooks/useScanTask.js';
import useSession from '../../hooks/useSession.js';
import Badge from '../Badge.jsx';
import StatusBadge from '../StatusBadge.jsx';

/** An order's status, or "Unconfirmed" when the user has scans for it that are not confirmed yet. */
export default function OrderStatusBadge({order, taskName}) {
  const {t} = useTranslation('scan');
  const {user} = useSession();
  const hasScans = useSelector(
    state =>
      state.queue.drafts[getDraftKey(user, taskName, order.id)]?.lines.length >
      0,
  );
  return hasScans ? (
    <Badge tone="warning" icon="barcode-scan" label={t('unconfirmed')} />
  ) : (
    <StatusBadge status={order.status} />
  );
}

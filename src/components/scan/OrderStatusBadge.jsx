import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {getDraftKey} from '../../hooks/scan/useStoredDraft.js';
import useSession from '../../hooks/session/useSession.js';
import Badge from '../base/Badge.jsx';
import StatusBadge from '../base/StatusBadge.jsx';
import useUndecidedStatus from './useUndecidedStatus.js';

/** An order's status, unless it has unconfirmed scans of the user or an undecided transaction. */
export default function OrderStatusBadge({order, taskName}) {
  const {t} = useTranslation('scan');
  const {user} = useSession();
  const undecidedStatus = useUndecidedStatus(order.id);
  const hasScans = useSelector(
    state =>
      state.queue.drafts[getDraftKey(user, taskName, order.id)]?.lines.length >
      0,
  );
  return hasScans ? (
    <Badge tone="warning" icon="barcode-scan" label={t('unconfirmed')} />
  ) : (
    <StatusBadge status={undecidedStatus ?? order.status} />
  );
}

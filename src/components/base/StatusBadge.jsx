import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Badge from './Badge.jsx';

const STATUS_STYLES = {
  draft: ['neutral', 'pencil-outline'],
  open: ['info', 'circle-outline'],
  ready: ['info', 'circle-outline'],
  partial: ['warning', 'progress-clock'],
  received: ['success', 'check'],
  closed: ['neutral', 'lock-outline'],
  picking: ['warning', 'cart-outline'],
  packing: ['warning', 'package-variant'],
  packed: ['info', 'package-variant-closed'],
  shipped: ['success', 'truck-check-outline'],
  cancelled: ['danger', 'cancel'],
  sent: ['info', 'send-outline'],
  accepted: ['success', 'check'],
  rejected: ['danger', 'close'],
  converted: ['success', 'swap-horizontal'],
  released: ['info', 'flag-outline'],
  in_progress: ['warning', 'progress-clock'],
  in_transit: ['warning', 'truck-fast-outline'],
  completed: ['success', 'check'],
  obsolete: ['neutral', 'archive-outline'],
  available: ['success', 'check'],
  booked: ['neutral', 'calendar-check-outline'],
  endangered: ['danger', 'alert-outline'],
  active: ['success', 'autorenew'],
  rented: ['info', 'calendar-clock'],
  loaned: ['info', 'handshake-outline'],
  repair: ['warning', 'wrench-outline'],
  repaired: ['success', 'wrench-outline'],
  replaced: ['success', 'swap-horizontal'],
  credited: ['success', 'cash-refund'],
  returned: ['neutral', 'keyboard-return'],
  overdue: ['danger', 'alert-outline'],
  pending: ['warning', 'progress-clock'],
  delivered: ['success', 'check'],
  failed: ['danger', 'alert-circle-outline'],
  waiting: ['neutral', 'timer-sand'],
  awaitingApproval: ['info', 'account-clock-outline'],
  deleted: ['danger', 'delete-outline'],
  full: ['success', 'check'],
  over: ['danger', 'arrow-up'],
  lot: ['info', 'tag-outline'],
  serial: ['info', 'pound'],
};

function StatusBadge({status}) {
  const {t} = useTranslation();
  const [tone, icon] = STATUS_STYLES[status];
  return <Badge tone={tone} icon={icon} label={t(`status.${status}`)} />;
}

export default memo(StatusBadge);

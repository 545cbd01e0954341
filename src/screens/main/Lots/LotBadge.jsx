import {addDays} from '@aisleworks/domain/common/dates.js';
import {EXPIRY_WARNING_DAY_COUNT} from '@aisleworks/domain/features/lots/lots.js';
import {getLotRestriction} from '@aisleworks/domain/ledger/availability.js';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import RestrictionBadge from '../../../components/base/RestrictionBadge.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import i18n from '../../../locales/i18n.js';

/** Says that a lot is held, has expired or expires soon. Renders nothing otherwise. */
export default function LotBadge({lot}) {
  const {t} = useTranslation('lots');
  const {today} = useWarehouse();
  const restriction = getLotRestriction(lot, today);
  const expiresSoon =
    lot.expiryDate !== null &&
    lot.expiryDate <= addDays(today, EXPIRY_WARNING_DAY_COUNT);
  return expiresSoon && !restriction ? (
    <Badge tone="warning" icon="clock-outline" label={t('expiresSoon')} />
  ) : (
    <RestrictionBadge code={restriction} />
  );
}

/** The column of LotBadge. An export has the reason for a hold. */
export function createLotStatusColumn() {
  return {
    name: 'holdReason',
    label: i18n.t('lots:warning'),
    width: 130,
    render: lot => <LotBadge lot={lot} />,
  };
}

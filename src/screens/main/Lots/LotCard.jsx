import {addDays} from '@aisleworks/domain/common/dates.js';
import {EXPIRY_WARNING_DAY_COUNT} from '@aisleworks/domain/features/lots/lots.js';
import {getLotRestriction} from '@aisleworks/domain/ledger/availability.js';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import RestrictionBadge from '../../../components/base/RestrictionBadge.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeLot} from '../../../utils/describeStock.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';

/** A lot or serial as the API describes it, with its expiry and hold. Other props go to the Card. */
export default function LotCard({lot, children, ...cardProps}) {
  const {t} = useTranslation('lots');
  const {today} = useWarehouse();
  const restriction = getLotRestriction(lot, today);
  const expiresSoon =
    lot.expiryDate !== null &&
    lot.expiryDate <= addDays(today, EXPIRY_WARNING_DAY_COUNT);
  return (
    <Card
      title={lot.itemName}
      subtitle={joinDetails(lot.sku, describeLot(lot, lot))}
      trailing={
        expiresSoon && !restriction ? (
          <Badge tone="warning" icon="clock-outline" label={t('expiresSoon')} />
        ) : (
          <RestrictionBadge code={restriction} />
        )
      }
      {...cardProps}>
      <KeyValueRow label={t('holdReason')} value={lot.holdReason} />
      <KeyValueRow
        label={t('heldBy')}
        value={
          lot.heldAt && joinDetails(lot.heldByName, formatTimestamp(lot.heldAt))
        }
      />
      {children}
    </Card>
  );
}

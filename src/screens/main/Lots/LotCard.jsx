import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import {describeLot} from '../../../utils/describeStock.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import LotBadge from './LotBadge.jsx';

/** A lot or serial as the API describes it, with its expiry and hold. Other props go to the Card. */
export default function LotCard({lot, children, ...cardProps}) {
  const {t} = useTranslation('lots');

  return (
    <Card
      title={lot.itemName}
      subtitle={joinDetails(lot.sku, describeLot(lot, lot))}
      trailing={<LotBadge lot={lot} />}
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

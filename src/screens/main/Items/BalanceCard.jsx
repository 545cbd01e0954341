import {getLotId} from '@aisleworks/domain/common/codes.js';
import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import RestrictionBadge from '../../../components/base/RestrictionBadge.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeLot, describePallet} from '../../../utils/describeStock.js';
import {formatQtyWithUnit, joinDetails} from '../../../utils/format.js';

/** One balance, with its lot's expiry date and any restriction on using it. */
export default function BalanceCard({balance, title, detail, onPress}) {
  const {t} = useTranslation('lots');
  const {state, today} = useWarehouse();
  const item = state.get('items', balance.itemId);
  const lot = state.get('lots', getLotId(balance));
  return (
    <Card
      title={title}
      subtitle={joinDetails(
        detail,
        describeLot(item, {...balance, ...lot}),
        describePallet(balance.palletCode),
      )}
      trailing={formatQtyWithUnit(balance.qty, item.uom)}
      onPress={onPress}>
      <RestrictionBadge code={getStockRestriction(state, balance, today)} />
      <KeyValueRow label={t('holdReason')} value={lot?.holdReason} />
    </Card>
  );
}

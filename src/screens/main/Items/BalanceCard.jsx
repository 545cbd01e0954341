import {getLotId} from '@aisleworks/domain/codes.js';
import {getStockRestriction} from '@aisleworks/domain/stock/availability.js';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/Badge.jsx';
import Card from '../../../components/Card.jsx';
import useWarehouse from '../../../hooks/useWarehouse.js';
import {describeLot} from '../../../utils/describeStock.js';
import {formatQty, joinDetails} from '../../../utils/format.js';

/** One balance, with its lot's expiry date and any restriction on using it. */
export default function BalanceCard({balance, title, detail, onPress}) {
  const {t} = useTranslation('items');
  const {state, today} = useWarehouse();
  const item = state.get('items', balance.itemId);
  const restriction = getStockRestriction(state, balance, today);
  return (
    <Card
      title={title}
      subtitle={joinDetails(
        detail,
        describeLot(item, state.get('lots', getLotId(balance)) ?? balance),
      )}
      trailing={`${formatQty(balance.qty)} ${item.uom}`}
      onPress={onPress}>
      {restriction && (
        <Badge
          tone={restriction === 'FLEET_UNIT' ? 'info' : 'danger'}
          icon="lock-outline"
          label={t(`restrictions.${restriction}`)}
        />
      )}
    </Card>
  );
}

import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {summarizeStock} from '@aisleworks/domain/features/fulfilment/staging.js';
import {groupBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatQty} from '../../../utils/format.js';

/** The lots or serials among `stock`, which is of one item. Renders nothing for untracked stock. */
export function TrackingText({stock}) {
  const {t} = useTranslation('sales');
  const {state} = useWarehouse();
  const trackedStock = summarizeStock(stock).filter(line => line.lotOrSerial);
  if (trackedStock.length === 0) {
    return null;
  }
  const isSerial =
    state.get('items', trackedStock[0].itemId)?.tracking === 'serial';
  const codes = trackedStock.map(({lotOrSerial, qty}) =>
    isSerial ? lotOrSerial : `${lotOrSerial} (${formatQty(qty)})`,
  );
  return (
    <AppText selectable variant="caption">
      {t(isSerial ? 'order.serials' : 'order.lots', {
        count: codes.length,
        codes: codes.join(', '),
      })}
    </AppText>
  );
}

/** A card that lists `stock`, the contents of a carton or the returns of an order, by item. */
export default function OrderStockCard({stock, linesByItemId, ...cardProps}) {
  const {state} = useWarehouse();
  return (
    <Card {...cardProps}>
      {Object.entries(groupBy(stock, line => line.itemId)).map(
        ([itemId, itemStock]) => (
          <View key={itemId}>
            <KeyValueRow
              label={
                linesByItemId[itemId]?.itemName ??
                state.get('items', itemId)?.name
              }
              value={formatQty(sumDecimals(itemStock))}
            />
            <TrackingText stock={itemStock} />
          </View>
        ),
      )}
    </Card>
  );
}

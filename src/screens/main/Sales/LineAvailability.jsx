import {getRemainder, sumDecimals} from '@aisleworks/domain/decimal.js';
import {getLinePricing} from '@aisleworks/domain/sales/totals.js';
import {listAvailableStock} from '@aisleworks/domain/stock/availability.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Badge from '../../../components/Badge.jsx';
import useWarehouse from '../../../hooks/useWarehouse.js';
import {formatQty} from '../../../utils/format.js';

/** The pickable stock for a sales `line`, less the `demand` of other orders once that is loaded. `children` end the row. */
export default function LineAvailability({line, demand, children}) {
  const promisedQty = demand?.[line.itemId] ?? 0;
  const {t} = useTranslation('sales');
  const {state, today} = useWarehouse();
  const availableQty = getRemainder(
    sumDecimals(listAvailableStock(state, line.itemId, today)),
    promisedQty,
  );
  const isShort = availableQty === 0 || getLinePricing(line).qty > availableQty;
  return (
    <View style={styles.row}>
      {demand && (
        <Badge
          tone={isShort ? 'warning' : 'success'}
          icon={isShort ? 'alert-outline' : 'check'}
          label={t('lines.available', {qty: formatQty(availableQty)})}
        />
      )}
      {promisedQty > 0 && (
        <AppText variant="caption">
          {t('lines.promised', {qty: formatQty(promisedQty)})}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
});

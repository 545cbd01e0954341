import {getRemainder, sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {getLinePricing} from '@aisleworks/domain/features/sales/totals.js';
import {listUsableStock} from '@aisleworks/domain/ledger/availability.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatQty} from '../../../utils/format.js';

/** The pickable stock for a sales `line`, less the `demand` of other orders once that is loaded. `children` end the row. */
export default function LineAvailability({line, demand, children}) {
  const promisedQty = demand?.[line.itemId] ?? 0;
  const {t} = useTranslation('sales');
  const {state, today} = useWarehouse();
  const availableQty = getRemainder(
    sumDecimals(listUsableStock(state, line.itemId, today)),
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

import {StyleSheet} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Icon from '../../../components/base/Icon.jsx';
import Touchable from '../../../components/base/Touchable.jsx';
import {formatQty} from '../../../utils/format.js';
import {colors, metrics} from '../../../utils/theme.js';

/** A line of a planning card that opens the orders behind its optional `qty`. */
export default function LinkRow({label, qty, onPress}) {
  return (
    <Touchable style={styles.row} onPress={() => onPress()}>
      <AppText style={styles.label}>{label}</AppText>
      {qty > 0 && <AppText variant="strong">{formatQty(qty)}</AppText>}
      <Icon name="chevron-right" size={18} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  label: {flex: 1},
});

import {StyleSheet} from 'react-native';
import {formatQty} from '../../utils/format.js';
import {colors, metrics} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import Icon from '../base/Icon.jsx';
import memoizeButton from '../base/memoizeButton.jsx';
import Touchable from '../base/Touchable.jsx';

/** One scanned line inside a card. Pressing it edits the line. */
function DraftLineRow({label, qty, onPress}) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant="strong">{formatQty(qty)}</AppText>
      <Icon name="pencil-outline" size={18} color={colors.muted} />
    </Touchable>
  );
}

export default memoizeButton(DraftLineRow);

const styles = StyleSheet.create({
  row: {
    width: '100%',
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    marginBottom: -metrics.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  label: {flex: 1},
});

import {createContext, memo, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../utils/theme.js';
import AppText from './AppText.jsx';

/** True inside a DetailGrid in a wide window. */
export const DetailGridContext = createContext(false);

/** Renders nothing when `value` is empty. */
function KeyValueRow({label, value, isEmphasized}) {
  const isInGrid = useContext(DetailGridContext);
  if (!value && value !== 0) {
    return null;
  }
  return isInGrid ? (
    <View style={styles.cell}>
      <AppText variant="label">{label}</AppText>
      <AppText variant={isEmphasized ? 'section' : 'body'}>{value}</AppText>
    </View>
  ) : (
    <View style={styles.row}>
      <AppText color={colors.muted} style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={isEmphasized ? 'section' : 'body'}
        style={[styles.value, !isEmphasized && styles.plain]}>
        {value}
      </AppText>
    </View>
  );
}

export default memo(KeyValueRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 16,
  },
  cell: {width: 200, gap: 2},
  label: {maxWidth: '65%'},
  value: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
  plain: {fontWeight: '600'},
});

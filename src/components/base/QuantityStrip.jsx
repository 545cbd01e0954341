import {StyleSheet, View} from 'react-native';
import {formatQty} from '../../utils/format.js';
import {colors, metrics, tones} from '../../utils/theme.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/** `values` is `[[label, value, onPress]]`, with `onPress` optional. A numeric value is formatted as a quantity. */
export default function QuantityStrip({values}) {
  return (
    <View style={styles.strip}>
      {values.map(([label, value, onPress]) => {
        const text = typeof value === 'number' ? formatQty(value) : value;
        const Cell = onPress ? Touchable : View;
        return (
          <Cell
            key={label}
            accessible
            role={onPress ? 'button' : 'group'}
            {...(onPress && {onPress})}
            aria-label={`${label} ${text}`}
            style={[styles.cell, onPress && styles.pressableCell]}>
            <AppText
              variant="caption"
              style={[styles.label, onPress && styles.link]}>
              {label}
            </AppText>
            <AppText
              variant="section"
              color={onPress && tones.info.text}
              style={styles.value}>
              {text}
            </AppText>
          </Cell>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    padding: 10,
    borderRadius: 10,
    backgroundColor: colors.inset,
  },
  cell: {flexGrow: 1, alignItems: 'center'},
  pressableCell: {
    minWidth: metrics.touchTarget,
    minHeight: metrics.touchTarget,
    justifyContent: 'center',
    marginVertical: -4,
  },
  label: {fontSize: 12},
  value: {paddingHorizontal: 4},
  link: {textDecorationLine: 'underline'},
});

import {StyleSheet, View} from 'react-native';
import {formatQty} from '../utils/format.js';
import {colors} from '../utils/theme.js';
import AppText from './AppText.jsx';

/** `values` is `[[label, value]]`. A numeric value is formatted as a quantity. */
export default function QuantityStrip({values}) {
  return (
    <View style={styles.strip}>
      {values.map(([label, value]) => {
        const text = typeof value === 'number' ? formatQty(value) : value;
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${text}`}
            style={styles.cell}>
            <AppText variant="caption" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="section">{text}</AppText>
          </View>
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
  label: {fontSize: 12},
});

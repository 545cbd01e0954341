import {ScrollView, StyleSheet} from 'react-native';
import {colors, metrics} from '../utils/theme.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/** A single choice among `options`: `[{value, label}]`. */
export default function FilterChips({options, value, onChange}) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selected]}>
            <AppText
              color={isSelected ? colors.onPrimary : colors.text}
              style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  row: {gap: 8},
  chip: {
    minHeight: metrics.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.emphasis},
  label: {fontWeight: '700'},
});

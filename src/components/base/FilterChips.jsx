import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {colors, metrics} from '../../utils/theme.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

const SELECTED_CHIP_OFFSET = 160;

/** A single choice among `options`: `[{value, label}]`. They scroll sideways, unless `isWrapped`. */
export default function FilterChips({options, value, onChange, isWrapped}) {
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);

  /** Shows the initial choice, which can lie beyond the edge of a phone's screen. */
  function scrollToChip({nativeEvent: {layout}}, isSelected) {
    if (isSelected && !hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollRef.current?.scrollTo({
        x: Math.max(0, layout.x - SELECTED_CHIP_OFFSET),
        animated: false,
      });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal={!isWrapped}
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, !isWrapped && styles.fullWidth]}
      contentContainerStyle={isWrapped ? styles.wrappedRow : styles.row}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onLayout={event => scrollToChip(event, isSelected)}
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
  fullWidth: {marginHorizontal: -metrics.gutter},
  row: {gap: 8, paddingHorizontal: metrics.gutter},
  wrappedRow: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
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

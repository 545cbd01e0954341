import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {metrics} from '../../utils/theme.js';
import Chip from './Chip.jsx';

const SELECTED_CHIP_OFFSET = 160;

/** A single choice among `options`: `[{value, label, icon}]`. They scroll sideways, unless `isWrapped` or in a wide window. */
export default function FilterChips({options, value, onChange, isWrapped}) {
  const {isWide} = useLayout();
  const isScrolled = !isWrapped && !isWide;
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
      horizontal={isScrolled}
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, isScrolled ? styles.fullWidth : styles.wrapped]}
      contentContainerStyle={isScrolled ? styles.row : styles.wrappedRow}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Chip
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            icon={option.icon}
            isSelected={isSelected}
            onLayout={event => scrollToChip(event, isSelected)}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  fullWidth: {marginHorizontal: -metrics.gutter},
  row: {gap: 8, paddingHorizontal: metrics.gutter},
  wrapped: {maxWidth: '100%'},
  wrappedRow: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});

import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import useLayout, {useWindowSize} from '../../hooks/session/useLayout.js';
import {metrics} from '../../utils/theme.js';
import {CardGridContext} from '../base/Card.jsx';

/**
 * Stacks its children on a phone, and sets them side by side in a wide window, in the ratio of `weights`.
 * With `hasWideContent`, they stay stacked below `metrics.largeWindowWidth`.
 */
export default function Columns({weights = [], hasWideContent, children}) {
  const {isWide} = useLayout();
  const {width} = useWindowSize();
  const isRow =
    isWide && (!hasWideContent || width >= metrics.largeWindowWidth);
  return (
    <View style={[styles.stack, isRow && styles.row]}>
      <CardGridContext value={isRow}>
        {Children.toArray(children).map((child, index) => (
          <View
            key={child.key}
            style={[styles.stack, isRow && {flex: weights[index] ?? 1}]}>
            {child}
          </View>
        ))}
      </CardGridContext>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: metrics.gap},
  row: {flexDirection: 'row'},
});

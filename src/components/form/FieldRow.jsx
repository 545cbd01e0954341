import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {metrics} from '../../utils/theme.js';

/** Lays fields out side by side, and wraps them when each would be narrower than `minWidth`. */
export default function FieldRow({minWidth = 130, isBottomAligned, children}) {
  return (
    <View style={[styles.row, isBottomAligned && styles.bottomAligned]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={[styles.cell, {flexBasis: minWidth}]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gap},
  bottomAligned: {alignItems: 'flex-end'},
  cell: {flexGrow: 1},
});

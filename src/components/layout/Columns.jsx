import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {metrics} from '../../utils/theme.js';
import {CardGridContext} from '../base/Card.jsx';

/** Stacks its children on a phone, and sets them side by side in a wide window, in the ratio of `weights`. */
export default function Columns({weights = [], children}) {
  const {isWide} = useLayout();
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <CardGridContext value={isWide}>
        {Children.toArray(children).map((child, index) => (
          <View
            key={child.key}
            style={[styles.stack, isWide && {flex: weights[index] ?? 1}]}>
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

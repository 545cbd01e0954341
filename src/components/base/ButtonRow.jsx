import {createContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {metrics} from '../../utils/theme.js';

export const ButtonRowContext = createContext(false);

/** Lays AppButtons out side by side, and wraps them when they do not fit. */
export default function ButtonRow({children, style}) {
  return (
    <View style={[styles.row, style]}>
      <ButtonRowContext value>{children}</ButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gap},
});

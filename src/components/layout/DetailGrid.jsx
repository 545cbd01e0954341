import {StyleSheet, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {metrics} from '../../utils/theme.js';
import {DetailGridContext} from '../base/KeyValueRow.jsx';

/** Stacks KeyValueRows on a phone, and sets them side by side, label above value, in a wide window. */
export default function DetailGrid({children}) {
  const {isWide} = useLayout();
  return (
    <View style={isWide ? styles.grid : styles.stack}>
      <DetailGridContext value={isWide}>{children}</DetailGridContext>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: metrics.gap},
  grid: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 24, rowGap: 12},
});

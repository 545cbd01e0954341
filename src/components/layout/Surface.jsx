import {StyleSheet, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {metrics} from '../../utils/theme.js';
import {cardStyles} from '../base/Card.jsx';

/** Stacks fields on the screen's background on a phone, and on a card in a wide window. */
export default function Surface({children}) {
  const {isWide} = useLayout();
  return (
    <View style={isWide ? [cardStyles.card, styles.card] : styles.stack}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: metrics.gap},
  card: {padding: metrics.gutter, gap: 12},
});

import {StyleSheet, View} from 'react-native';
import {colors, tones} from '../../utils/theme.js';

/** Decorative: the same figures are always shown as text beside it. */
export default function ProgressBar({value, max, tone = 'success'}) {
  const width = `${max > 0 ? Math.min(100, (100 * value) / max) : 0}%`;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.track, {width, backgroundColor: tones[tone].accent}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 6, borderRadius: 3, backgroundColor: colors.border},
});

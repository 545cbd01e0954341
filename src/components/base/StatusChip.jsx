import {StyleSheet, View} from 'react-native';
import {colors, metrics, tones} from '../../utils/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** A pill in the Home header. `tone` marks a state that needs attention. */
export default function StatusChip({icon, label, tone, onPress}) {
  const {fill, text} = tones[tone] ?? {
    fill: colors.onPrimaryFill,
    text: colors.onPrimary,
  };
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <View style={[styles.chip, {backgroundColor: fill}]}>
        <Icon name={icon} size={17} color={text} />
        <AppText color={text} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: metrics.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    borderRadius: 18,
  },
  label: {flexShrink: 1, fontSize: 12, fontWeight: '700'},
});

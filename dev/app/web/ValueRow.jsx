import {StyleSheet, View} from 'react-native';
import AppText from '../../../src/components/base/AppText.jsx';
import Icon from '../../../src/components/base/Icon.jsx';
import Touchable from '../../../src/components/base/Touchable.jsx';
import {colors, metrics} from '../../../src/utils/theme.js';

export default function ValueRow({
  value,
  description,
  icon,
  variant = 'strong',
  onPress,
}) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant={variant}>{value}</AppText>
        <AppText variant="caption">{description}</AppText>
      </View>
      <Icon name={icon} size={20} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  texts: {flex: 1},
});

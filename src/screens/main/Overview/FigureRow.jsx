import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Icon from '../../../components/base/Icon.jsx';
import Touchable from '../../../components/base/Touchable.jsx';
import {joinDetails} from '../../../utils/format.js';
import {colors, metrics, tones} from '../../../utils/theme.js';

export default function FigureRow({label, detail, value, tone, onPress}) {
  return (
    <Touchable
      aria-label={`${joinDetails(label, detail)}: ${value}`}
      onPress={() => onPress()}
      style={[styles.row, {borderLeftColor: tones[tone].accent}]}>
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
      <AppText variant="strong">{value}</AppText>
      <Icon name="chevron-right" size={20} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 4,
    borderLeftWidth: 4,
    borderRadius: 10,
    backgroundColor: colors.inset,
  },
  texts: {flex: 1},
});

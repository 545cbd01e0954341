import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Icon from '../../../components/base/Icon.jsx';
import {joinDetails} from '../../../utils/format.js';
import {colors, metrics, tones} from '../../../utils/theme.js';

/** The tote of a step's order. It `isActive` while it is the next thing to scan. */
export default function ToteTarget({order, toteNumber, toteCode, isActive}) {
  const {t} = useTranslation('scan');
  const color = isActive ? tones.info.text : undefined;
  return (
    <View style={[styles.row, isActive && styles.active]}>
      <Icon name="tray-arrow-down" size={28} color={color ?? colors.muted} />
      <View style={styles.texts}>
        <AppText variant="title" color={color}>
          {toteCode ?? t('tote', {toteNumber})}
        </AppText>
        <AppText variant="caption" color={color} numberOfLines={1}>
          {joinDetails(order.number, order.customerName)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    padding: 10,
    borderRadius: 10,
    backgroundColor: colors.inset,
  },
  active: {backgroundColor: tones.info.fill},
  texts: {flex: 1},
});

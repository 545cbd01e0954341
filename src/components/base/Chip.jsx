import {StyleSheet} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {colors, metrics} from '../../utils/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

export default function Chip({label, icon, isSelected, ...props}) {
  const {isDense} = useLayout();
  const color = isSelected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      style={[
        styles.chip,
        isDense && styles.dense,
        isSelected && styles.selected,
      ]}
      {...props}>
      {icon ? <Icon name={icon} size={16} color={color} /> : null}
      <AppText
        color={color}
        numberOfLines={1}
        style={[styles.label, isDense && styles.denseLabel]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: metrics.touchTarget,
    maxWidth: 288,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dense: {minHeight: metrics.denseControlHeight, paddingHorizontal: 12},
  selected: {backgroundColor: colors.primary, borderColor: colors.emphasis},
  label: {flexShrink: 1, fontWeight: '700'},
  denseLabel: {fontSize: 13},
});

import {StyleSheet, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {metrics} from '../../utils/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

export default function Checkbox({label, hint, isChecked, onChange, disabled}) {
  const {isDense} = useLayout();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, isDense && styles.denseRow]}>
      <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} />
      <View style={styles.texts}>
        <AppText style={!isDense && styles.label}>{label}</AppText>
        {hint ? <AppText variant="caption">{hint}</AppText> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  denseRow: {minHeight: metrics.denseControlHeight},
  texts: {flex: 1},
  label: {fontSize: 16},
});

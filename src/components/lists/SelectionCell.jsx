import {Pressable, StyleSheet, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {metrics} from '../../utils/theme.js';
import Icon from '../base/Icon.jsx';

export default function SelectionCell({
  role = 'cell',
  label,
  isChecked,
  onToggle,
}) {
  const {isDense} = useLayout();

  function toggleSelection(event) {
    // The row around it is a link.
    event.preventDefault();
    onToggle();
  }

  return (
    <View role={role}>
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={toggleSelection}
        style={[styles.target, isDense && styles.denseTarget]}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={18}
        />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    width: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  denseTarget: {width: 32},
});

import {StyleSheet} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {colors, metrics} from '../../utils/theme.js';
import Icon from './Icon.jsx';
import memoizeButton from './memoizeButton.jsx';
import Touchable from './Touchable.jsx';

/** `isFilled` draws the translucent circle used on primary surfaces. */
function IconButton({icon, label, color, isFilled, onPress, disabled}) {
  const {isDense} = useLayout();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        isFilled && styles.filled,
        isDense && styles.dense,
      ]}>
      <Icon
        name={icon}
        size={isDense ? 20 : 24}
        color={isFilled ? colors.onPrimary : color}
      />
    </Touchable>
  );
}

export default memoizeButton(IconButton);

const styles = StyleSheet.create({
  button: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    borderRadius: metrics.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dense: {
    width: metrics.denseControlHeight,
    height: metrics.denseControlHeight,
  },
  filled: {backgroundColor: colors.onPrimaryFill},
});

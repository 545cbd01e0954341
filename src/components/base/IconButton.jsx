import {StyleSheet} from 'react-native';
import {colors, metrics} from '../../utils/theme.js';
import Icon from './Icon.jsx';
import memoizeButton from './memoizeButton.jsx';
import Touchable from './Touchable.jsx';

/** `isFilled` draws the translucent circle used on primary surfaces. */
function IconButton({icon, label, color, isFilled, onPress, disabled}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled]}>
      <Icon name={icon} color={isFilled ? colors.onPrimary : color} />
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
  filled: {backgroundColor: colors.onPrimaryFill},
});

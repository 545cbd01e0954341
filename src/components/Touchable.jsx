import {Pressable, StyleSheet} from 'react-native';
import useServices from '../hooks/useServices.js';

/**
 * A Pressable with the app's pressed and disabled appearance. It ignores a press between a scan and
 * the screen that the scan opens, which would act on the previous record.
 */
export default function Touchable({
  style,
  disabled,
  role = 'button',
  onPress,
  ...props
}) {
  // The screens for a failed start have no services.
  const scanner = useServices()?.scanner;
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={event => scanner?.getOpeningLabel() || onPress?.(event)}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.4},
});

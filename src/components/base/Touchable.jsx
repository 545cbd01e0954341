import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with the app's pressed and disabled appearance. `onPress` receives no event. */
export default function Touchable({
  style,
  disabled,
  role = 'button',
  onPress,
  ...props
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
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

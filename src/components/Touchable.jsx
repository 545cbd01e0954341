import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with the app's pressed and disabled appearance. */
export default function Touchable({
  style,
  disabled,
  role = 'button',
  ...props
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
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

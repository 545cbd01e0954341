import {StyleSheet, Text} from 'react-native';
import {colors, typography} from '../utils/theme.js';

/** `variant` is a key of the theme's `typography`. */
export default function AppText({variant = 'body', color, style, ...props}) {
  return (
    <Text
      style={[styles.base, styles[variant], color && {color}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({base: {color: colors.text}, ...typography});

import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {colors, typography} from '../../utils/theme.js';

/** `variant` is a key of the theme's `typography`. */
function AppText({variant = 'body', color, style, ...props}) {
  return (
    <Text
      style={[styles.base, styles[variant], color && {color}, style]}
      {...props}
    />
  );
}

export default memo(AppText);

const styles = StyleSheet.create({base: {color: colors.text}, ...typography});

import {StyleSheet, View} from 'react-native';
import {colors, tones} from '../../utils/theme.js';
import AppButton from './AppButton.jsx';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

/** `action` is `{label, onPress}`. */
export default function EmptyState({icon, title, message, action}) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={64} color={tones.neutral.accent} />
      {title ? (
        <AppText variant="strong" style={styles.text}>
          {title}
        </AppText>
      ) : null}
      {message ? (
        <AppText color={colors.muted} style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action ? (
        <AppButton isCompact style={styles.action} {...action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    padding: 24,
  },
  action: {minWidth: 140, alignSelf: 'center'},
  text: {textAlign: 'center', maxWidth: 320, lineHeight: 22},
});

import {StyleSheet, View} from 'react-native';
import {metrics, tones} from '../../utils/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import memoizeButton from './memoizeButton.jsx';
import Touchable from './Touchable.jsx';

const TONE_ICONS = {
  success: 'check-circle',
  danger: 'alert-circle',
  warning: 'alert',
  info: 'information',
  neutral: 'information-outline',
};

const ActionButton = memoizeButton(({label, color, onPress}) => (
  <Touchable onPress={onPress} style={styles.action}>
    <AppText variant="strong" color={color}>
      {label}
    </AppText>
  </Touchable>
));

/** A message on a pale fill. `action` is `{label, onPress}`. */
export default function Notice({tone = 'info', title, message, action, style}) {
  const {fill, text} = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, {backgroundColor: fill}, style]}>
      <Icon name={TONE_ICONS[tone]} color={text} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="strong" color={text} numberOfLines={3}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText color={text} numberOfLines={8}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action ? <ActionButton {...action} color={text} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    borderRadius: 12,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  texts: {flex: 1, paddingVertical: 6},
  action: {
    minHeight: metrics.touchTarget,
    minWidth: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import {useContext} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {colors, metrics, tones} from '../../utils/theme.js';
import AppText from './AppText.jsx';
import {ButtonRowContext} from './ButtonRow.jsx';
import Icon from './Icon.jsx';
import memoizeButton from './memoizeButton.jsx';
import Touchable from './Touchable.jsx';

const LABEL_COLORS = {
  primary: colors.onPrimary,
  outline: colors.emphasis,
  danger: tones.danger.text,
  text: colors.emphasis,
};

/** `variant` is `primary`, `outline`, `danger` or `text`. `isCompact` suits cards and dialogs. */
function AppButton({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  onPress,
  style,
}) {
  const isInRow = useContext(ButtonRowContext);
  const {isWide, isDense} = useLayout();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isInRow && !isWide && styles.inRow,
        !isInRow && isWide && styles.naturalWidth,
        isDense && styles.dense,
        isDense && variant === 'outline' && styles.denseOutline,
        style,
      ]}>
      {isLoading ? <ActivityIndicator aria-hidden color={color} /> : null}
      {icon && !isLoading ? (
        <Icon name={icon} size={isDense ? 16 : 20} color={color} />
      ) : null}
      <AppText
        variant="strong"
        color={color}
        style={[
          styles.label,
          isCompact && styles.compactLabel,
          isDense && styles.denseLabel,
        ]}>
        {label}
      </AppText>
    </Touchable>
  );
}

export default memoizeButton(AppButton);

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    borderRadius: 14,
    paddingHorizontal: 16,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: {minHeight: metrics.touchTarget, borderRadius: 12},
  inRow: {flexGrow: 1, minWidth: 110, maxWidth: '100%'},
  naturalWidth: {alignSelf: 'flex-start'},
  dense: {
    minHeight: metrics.denseControlHeight,
    borderRadius: 9,
    paddingHorizontal: 12,
    gap: 6,
  },
  denseOutline: {borderColor: colors.border},
  denseLabel: {fontSize: 13},
  primary: {backgroundColor: colors.primary},
  outline: {
    borderWidth: 1,
    borderColor: colors.emphasis,
    backgroundColor: colors.surface,
  },
  danger: {
    borderWidth: 1,
    borderColor: tones.danger.text,
    backgroundColor: colors.surface,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  compactLabel: {fontSize: 14},
});

import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {colors} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import Icon from '../base/Icon.jsx';
import {fieldStyles} from '../base/InputBox.jsx';
import Touchable from '../base/Touchable.jsx';

/** The closed box of a dropdown, showing the chosen `text`. */
export default function SelectButton({
  label,
  text,
  hasError,
  autoFocus,
  ...props
}) {
  const {t} = useTranslation();
  const {isDense} = useLayout();
  const buttonRef = useRef(null);
  useEffect(() => {
    if (autoFocus) {
      buttonRef.current.focus();
    }
  }, [autoFocus]);

  return (
    <Touchable
      ref={buttonRef}
      aria-label={`${label}: ${text ?? t('form.choose')}`}
      style={[
        fieldStyles.frame,
        isDense && fieldStyles.denseFrame,
        styles.box,
        hasError && fieldStyles.invalid,
      ]}
      {...props}>
      <AppText
        color={text ? colors.text : colors.muted}
        numberOfLines={1}
        style={[styles.text, isDense && styles.denseText]}>
        {text ?? t('form.choose')}
      </AppText>
      <Icon name="chevron-down" color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {paddingRight: 12},
  text: {flex: 1, fontSize: 16},
  denseText: {fontSize: 14},
});

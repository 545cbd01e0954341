import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import useFormField from '../../hooks/records/useFormField.js';
import {getLabelField} from '../../utils/fieldValues.js';
import useLayout from '../../hooks/session/useLayout.js';
import {colors} from '../../utils/theme.js';
import AppButton from '../base/AppButton.jsx';
import AppText from '../base/AppText.jsx';
import ChoiceDialog from '../base/ChoiceDialog.jsx';
import Icon from '../base/Icon.jsx';
import {fieldStyles} from '../base/InputBox.jsx';
import Touchable from '../base/Touchable.jsx';
import FieldFrame from './FieldFrame.jsx';

/**
 * A searchable dropdown over `options`, or over the list route `url` (see ChoiceDialog). With `url`,
 * `initialLabel` names the initial value, and a field `<record>Id` keeps its label in `<record>Name`.
 */
export default function SelectField({
  name,
  label,
  hint,
  initialLabel,
  isClearable,
  disabled,
  onChoose,
  style,
  ...choices
}) {
  const {t} = useTranslation();
  const {isDense} = useLayout();
  const {value, setValue, error} = useFormField(name);
  const {values, setFieldValue} = useFormikContext();
  const labelField = choices.url && name.endsWith('Id') && getLabelField(name);
  const [isOpen, setIsOpen] = useState(false);
  const [chosen, setChosen] = useState({
    value,
    label: (labelField && values[labelField]) || initialLabel,
  });
  const text = [...(choices.options ?? []), chosen].find(
    option => option.value === value,
  )?.label;

  function handleChoice(option) {
    setIsOpen(false);
    setChosen(option);
    setValue(option.value);
    if (labelField) {
      setFieldValue(labelField, option.label ?? null, false);
    }
    onChoose?.(option);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${label}: ${text ?? t('form.choose')}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[
          fieldStyles.frame,
          isDense && fieldStyles.denseFrame,
          styles.box,
          error && fieldStyles.invalid,
        ]}>
        <AppText
          color={text ? colors.text : colors.muted}
          numberOfLines={1}
          style={[styles.text, isDense && styles.denseText]}>
          {text ?? t('form.choose')}
        </AppText>
        <Icon name="chevron-down" color={colors.muted} />
      </Touchable>
      {isOpen && (
        <ChoiceDialog
          title={label}
          value={value}
          buildOption={record => ({label: record.name})}
          actions={
            isClearable && (
              <AppButton
                isCompact
                variant="outline"
                label={t('form.none')}
                onPress={() => handleChoice({value: null})}
              />
            )
          }
          onChoose={handleChoice}
          onClose={() => setIsOpen(false)}
          {...choices}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {paddingRight: 12},
  text: {flex: 1, fontSize: 16},
  denseText: {fontSize: 14},
});

import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useFormField from '../../hooks/records/useFormField.js';
import {getLabelField} from '../../utils/fieldValues.js';
import AppButton from '../base/AppButton.jsx';
import ChoiceDialog from '../base/ChoiceDialog.jsx';
import FieldFrame from './FieldFrame.jsx';
import SelectButton from './SelectButton.jsx';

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
  autoFocus,
  disabled,
  onChoose,
  style,
  ...choices
}) {
  const {t} = useTranslation();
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
      <SelectButton
        label={label}
        text={text}
        hasError={Boolean(error)}
        autoFocus={autoFocus}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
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

import {isNotNil} from 'es-toolkit';
import {useState} from 'react';
import useFormField from '../../hooks/records/useFormField.js';
import AppButton from '../base/AppButton.jsx';
import NumberField from './NumberField.jsx';

/** A NumberField that is a button with `addLabel` until it has a value. */
export default function OptionalNumberField({addLabel, ...props}) {
  const {value} = useFormField(props.name);
  const [hadValue] = useState(isNotNil(value) && value !== props.emptyValue);
  const [isAdded, setIsAdded] = useState(false);
  return hadValue || isAdded ? (
    <NumberField autoFocus={isAdded} {...props} />
  ) : (
    <AppButton
      isCompact
      variant="outline"
      icon="plus"
      label={addLabel}
      onPress={() => setIsAdded(true)}
    />
  );
}

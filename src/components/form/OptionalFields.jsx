import {isNotNil} from 'es-toolkit';
import {get} from 'es-toolkit/compat';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import AppButton from '../base/AppButton.jsx';

/**
 * A button with `addLabel` in place of `children({autoFocus})`, until it is pressed. There is no button
 * when one of the fields `names` starts with a value other than `emptyValue`.
 */
export default function OptionalFields({
  names,
  emptyValue,
  addLabel,
  children,
}) {
  const {values} = useFormikContext();
  const [hadValue] = useState(() =>
    names
      .map(name => get(values, name))
      .some(value => isNotNil(value) && value !== emptyValue),
  );
  const [isAdded, setIsAdded] = useState(false);
  return hadValue || isAdded ? (
    children({autoFocus: isAdded})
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

import NumberField from './NumberField.jsx';
import OptionalFields from './OptionalFields.jsx';

/** A NumberField that is a button with `addLabel` until it has a value. */
export default function OptionalNumberField({addLabel, ...props}) {
  return (
    <OptionalFields
      names={[props.name]}
      emptyValue={props.emptyValue}
      addLabel={addLabel}>
      {focusProps => <NumberField {...focusProps} {...props} />}
    </OptionalFields>
  );
}

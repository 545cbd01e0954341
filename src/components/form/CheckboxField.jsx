import useFormField from '../../hooks/records/useFormField.js';
import Checkbox from '../base/Checkbox.jsx';

export default function CheckboxField({name, ...props}) {
  const {value, setValue} = useFormField(name);
  return <Checkbox isChecked={Boolean(value)} onChange={setValue} {...props} />;
}

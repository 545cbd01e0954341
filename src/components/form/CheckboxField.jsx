import useFormField from '../../hooks/useFormField.js';
import Checkbox from '../Checkbox.jsx';

export default function CheckboxField({name, ...props}) {
  const {value, setValue} = useFormField(name);
  return <Checkbox isChecked={Boolean(value)} onChange={setValue} {...props} />;
}

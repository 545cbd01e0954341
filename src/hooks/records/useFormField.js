import {useField, useFormikContext} from 'formik';

/** Returns a form field's value and setter. `error` is set once the form has been submitted. */
export default function useFormField(name) {
  const [{value}, {error}, {setValue}] = useField(name);
  const {submitCount} = useFormikContext();
  return {
    value,
    setValue,
    error: submitCount > 0 && typeof error === 'string' ? error : undefined,
  };
}

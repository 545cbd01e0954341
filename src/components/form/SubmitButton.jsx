import {blockTaps} from '../../utils/tapBlocking.js';
import AppButton from '../base/AppButton.jsx';

/** Submits a `useZodForm` form. */
export default function SubmitButton({form, ...buttonProps}) {
  function submitForm() {
    blockTaps();
    form.requestSubmit();
  }
  return (
    <AppButton
      isLoading={form.isSubmitting}
      onPress={submitForm}
      {...buttonProps}
    />
  );
}

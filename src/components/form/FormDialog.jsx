import {FormikProvider} from 'formik';
import useZodForm from '../../hooks/records/useZodForm.js';
import AppButton from '../base/AppButton.jsx';
import AppDialog from '../base/AppDialog.jsx';
import Notice from '../base/Notice.jsx';

/** A short form in a dialog, which closes after `onSubmit` succeeds. `children` may be a function of the form. */
export default function FormDialog({
  title,
  schema,
  initialValues,
  submitLabel,
  actions,
  onSubmit,
  onClose,
  children,
}) {
  const form = useZodForm({
    schema,
    initialValues,
    async onSubmit(values) {
      await onSubmit(values);
      onClose();
    },
  });
  const isStatusBesideField = Object.keys(form.values).some(
    field => form.errors[field] === form.status,
  );
  return (
    <AppDialog
      title={title}
      isDismissable={!form.dirty}
      forwardsScans={form.isSubmitting}
      onClose={onClose}
      actions={
        <>
          {actions}
          <AppButton
            isCompact
            label={submitLabel}
            isLoading={form.isSubmitting}
            onPress={form.requestSubmit}
          />
        </>
      }>
      <FormikProvider value={form}>
        {typeof children === 'function' ? children(form) : children}
      </FormikProvider>
      {form.status && !isStatusBesideField ? (
        <Notice tone="danger" message={form.status} />
      ) : null}
    </AppDialog>
  );
}

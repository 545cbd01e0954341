import {FormikProvider} from 'formik';
import useZodForm from '../../hooks/records/useZodForm.js';
import AppDialog from '../base/AppDialog.jsx';
import Notice from '../base/Notice.jsx';
import SubmitButton from './SubmitButton.jsx';

/**
 * A short form in a dialog, which closes after `onSubmit(values, {unconfirmedValues})` (see
 * `useZodForm`) succeeds. `children` may be a function of the form.
 */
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
    retentionKey: JSON.stringify([title, initialValues]),
    async onSubmit(values, {unconfirmedValues}) {
      await onSubmit(values, {unconfirmedValues});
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
          <SubmitButton isCompact form={form} label={submitLabel} />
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

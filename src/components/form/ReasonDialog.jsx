import {nameField} from '@aisleworks/domain/common/fields.js';
import {z} from 'zod';
import AppText from '../base/AppText.jsx';
import FormDialog from './FormDialog.jsx';
import ReasonFields from './ReasonFields.jsx';

const reasonSchema = z.object({reason: nameField});

/** Asks for a reason, typed or chosen from `presets`, and calls `onSubmit(reason)`. */
export default function ReasonDialog({
  message,
  presets = [],
  initialReason = '',
  onSubmit,
  ...dialogProps
}) {
  return (
    <FormDialog
      schema={reasonSchema}
      initialValues={{reason: initialReason}}
      onSubmit={({reason}, submission) => onSubmit(reason, submission)}
      {...dialogProps}>
      {form => (
        <>
          {message ? <AppText>{message}</AppText> : null}
          <ReasonFields form={form} presets={presets} />
        </>
      )}
    </FormDialog>
  );
}

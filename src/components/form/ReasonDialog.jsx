import {nameField} from '@aisleworks/domain/common/fields.js';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import AppButton from '../base/AppButton.jsx';
import AppText from '../base/AppText.jsx';
import ButtonRow from '../base/ButtonRow.jsx';
import FormDialog from './FormDialog.jsx';
import TextField from './TextField.jsx';
import useBarcodeGuard from './useBarcodeGuard.js';

const reasonSchema = z.object({reason: nameField});

function ReasonField({autoFocus, onSubmit}) {
  const {t} = useTranslation();
  const guardProps = useBarcodeGuard(onSubmit);
  return (
    <TextField
      name="reason"
      label={t('fields.reason')}
      autoFocus={autoFocus}
      {...guardProps}
    />
  );
}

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
          {presets.length > 0 && (
            <ButtonRow>
              {presets.map(preset => (
                <AppButton
                  key={preset}
                  isCompact
                  variant={
                    form.values.reason === preset ? 'primary' : 'outline'
                  }
                  label={preset}
                  onPress={() => form.setFieldValue('reason', preset)}
                />
              ))}
            </ButtonRow>
          )}
          <ReasonField
            autoFocus={presets.length === 0}
            onSubmit={form.requestSubmit}
          />
        </>
      )}
    </FormDialog>
  );
}

import {useTranslation} from 'react-i18next';
import AppButton from '../base/AppButton.jsx';
import ButtonRow from '../base/ButtonRow.jsx';
import TextField from './TextField.jsx';
import useBarcodeGuard from './useBarcodeGuard.js';

/** The `reason` of `form`, typed or chosen from `presets`. */
export default function ReasonFields({form, presets}) {
  const {t} = useTranslation();
  const guardProps = useBarcodeGuard(form.requestSubmit);
  return (
    <>
      {presets.length > 0 && (
        <ButtonRow>
          {presets.map(preset => (
            <AppButton
              key={preset}
              isCompact
              variant={form.values.reason === preset ? 'primary' : 'outline'}
              label={preset}
              onPress={() => form.setFieldValue('reason', preset)}
            />
          ))}
        </ButtonRow>
      )}
      <TextField
        name="reason"
        label={t('fields.reason')}
        autoFocus={presets.length === 0}
        {...guardProps}
      />
    </>
  );
}

import {
  LABEL_SIZES,
  printerSettingsSchema,
  RESOLUTIONS,
} from '@aisleworks/domain/features/labels/printerSettings.js';
import {useTranslation} from 'react-i18next';
import FieldRow from '../../../components/form/FieldRow.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';

export function getPrinterFieldsSchema(hasConnectionFields) {
  return hasConnectionFields
    ? printerSettingsSchema
    : printerSettingsSchema.pick({labelSize: true});
}

/** The label size, and with `hasConnectionFields` also the printer's address, name and resolution. */
export default function PrinterFields({hasConnectionFields}) {
  const {t} = useTranslation('labels');
  const sizeField = (
    <SelectField
      name="labelSize"
      label={t('printer.labelSize')}
      options={Object.entries(LABEL_SIZES).map(([value, size]) => ({
        value,
        label: t('sizeOption', size),
      }))}
    />
  );
  if (!hasConnectionFields) {
    return sizeField;
  }
  return (
    <>
      <TextField
        isCode
        name="address"
        inputMode="url"
        label={t('printer.address')}
        hint={t('printer.addressHint')}
      />
      <TextField
        name="name"
        label={t('printer.name')}
        hint={t('printer.nameHint')}
      />
      <FieldRow>
        {sizeField}
        <SelectField
          name="dpi"
          label={t('printer.resolution')}
          options={RESOLUTIONS.map(dpi => ({
            value: dpi,
            label: t('resolutionOption', {dpi}),
          }))}
        />
      </FieldRow>
    </>
  );
}

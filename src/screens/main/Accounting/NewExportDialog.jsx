import {ACCOUNTING_DEFAULTS} from '@aisleworks/domain/features/exchange/accounting.js';
import {
  createExportInputSchema,
  EXPORT_FORMATS,
} from '@aisleworks/domain/features/exchange/accountingExports.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import DateField from '../../../components/form/DateField.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import AccountingSettingsFields from '../Exchange/AccountingSettingsFields.jsx';
import {describeExport} from './describeExport.js';
import useExportWriter from './useExportWriter.js';

const schema = createExportInputSchema();

export default function NewExportDialog({
  pending: {family, lastOptions},
  onClose,
}) {
  const {t} = useTranslation('accounting');
  const navigation = useNavigation();
  const writeExport = useExportWriter('/accounting-exports');
  const formats = Object.keys(EXPORT_FORMATS).filter(
    format => EXPORT_FORMATS[format].family === family,
  );

  async function createExport(values) {
    const {id} = await writeExport(values);
    navigation.navigate('AccountingExportFiles', {id});
  }

  return (
    <FormDialog
      title={t(`families.${family}.export`)}
      schema={schema}
      initialValues={{
        ...ACCOUNTING_DEFAULTS,
        format: formats[0],
        ...lastOptions,
        through: null,
      }}
      submitLabel={t('confirm')}
      onSubmit={createExport}
      onClose={onClose}>
      {({values}) => (
        <>
          <SelectField
            name="format"
            label={t('format')}
            options={formats.map(format => ({
              value: format,
              label: describeExport({format}),
            }))}
          />
          <AccountingSettingsFields format={values.format} />
          <DateField
            name="through"
            label={t('through')}
            hint={t('throughHint')}
          />
        </>
      )}
    </FormDialog>
  );
}

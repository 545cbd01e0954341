import {dateField} from '@aisleworks/domain/common/fields.js';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import AppText from '../../../components/base/AppText.jsx';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import DateField from '../../../components/form/DateField.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import {showSuccessToast} from '../../../utils/toasts.js';
import useExportWriter from './useExportWriter.js';

const schema = z.discriminatedUnion('hasNone', [
  z.object({hasNone: z.literal(true)}),
  z.object({hasNone: z.literal(false), through: dateField}),
]);

export default function StatementDialog({
  pending: {family, needsStatement},
  onClose,
}) {
  const {t} = useTranslation('accounting');
  const writeExport = useExportWriter('/accounting-exports/statements');

  async function saveStatement({through = null}) {
    const {documentCount} = await writeExport({family, through});
    showSuccessToast(t('statement.saved', {count: documentCount}));
  }

  return (
    <FormDialog
      title={t(`families.${family}.statement`)}
      schema={schema}
      initialValues={{hasNone: false, through: null}}
      submitLabel={t('common:save')}
      onSubmit={saveStatement}
      onClose={onClose}>
      {({values}) => (
        <>
          <AppText>{t('statement.message')}</AppText>
          {!values.hasNone && (
            <DateField name="through" label={t('statement.through')} />
          )}
          {needsStatement && (
            <CheckboxField name="hasNone" label={t('statement.none')} />
          )}
        </>
      )}
    </FormDialog>
  );
}

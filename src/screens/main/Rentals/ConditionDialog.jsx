import {conditionSchema} from '@aisleworks/domain/features/rentals/rentalIn.js';
import {useTranslation} from 'react-i18next';
import FilterChips from '../../../components/base/FilterChips.jsx';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import TextField from '../../../components/form/TextField.jsx';

/** Asks in what condition units came back and calls `onSubmit({conditionNote, needsRepair})`. */
export default function ConditionDialog({initialCondition, ...dialogProps}) {
  const {t} = useTranslation('rentals');
  const presets = t('checkIn.presets', {returnObjects: true});
  return (
    <FormDialog
      title={t('checkIn.title')}
      submitLabel={t('checkIn.title')}
      schema={conditionSchema}
      initialValues={{
        conditionNote: initialCondition?.conditionNote ?? '',
        needsRepair: initialCondition?.needsRepair ?? false,
      }}
      {...dialogProps}>
      {form => (
        <>
          <TextField
            name="conditionNote"
            label={t('common:fields.conditionNote')}
          />
          <FilterChips
            isWrapped
            options={presets.map(preset => ({value: preset, label: preset}))}
            value={form.values.conditionNote}
            onChange={preset => form.setFieldValue('conditionNote', preset)}
          />
          <CheckboxField
            name="needsRepair"
            label={t('checkIn.needsRepair')}
            hint={t('checkIn.needsRepairHint')}
          />
        </>
      )}
    </FormDialog>
  );
}

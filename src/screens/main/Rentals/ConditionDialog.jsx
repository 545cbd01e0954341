import {
  conditionSchema,
  RETURN_CHARGE_FIELDS,
} from '@aisleworks/domain/features/rentals/rentalIn.js';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import FilterChips from '../../../components/base/FilterChips.jsx';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import OptionalNumberField from '../../../components/form/OptionalNumberField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import DepositNotice from './DepositNotice.jsx';

/** Asks in what condition `units` came back and calls `onSubmit(values)`. Only a single unit can get a charge. */
export default function ConditionDialog({
  units,
  initialCondition,
  ...dialogProps
}) {
  const {t} = useTranslation('rentals');
  const presets = t('checkIn.presets', {returnObjects: true});
  const chargeFields = units.length === 1 ? RETURN_CHARGE_FIELDS : [];
  return (
    <FormDialog
      title={t('checkIn.title')}
      submitLabel={t('checkIn.title')}
      schema={conditionSchema}
      initialValues={{
        conditionNote: initialCondition?.conditionNote ?? '',
        needsRepair: initialCondition?.needsRepair ?? false,
        ...pick(initialCondition ?? {}, chargeFields),
      }}
      {...dialogProps}>
      {form => (
        <>
          <DepositNotice units={units} />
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
          {chargeFields.map(name => (
            <OptionalNumberField
              key={name}
              name={name}
              label={t(`charges.${name}.label`)}
              hint={t(`charges.${name}.hint`)}
              addLabel={t(`charges.${name}.add`)}
            />
          ))}
        </>
      )}
    </FormDialog>
  );
}

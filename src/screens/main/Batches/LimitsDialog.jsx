import {
  BATCH_LIMITS_SHAPE,
  batchLimitsSchema,
  DEFAULT_BATCH_LIMITS,
} from '@aisleworks/domain/features/warehouses/batchLimits.js';
import {mapValues} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

/** Asks for the limits of a cart, starting with the warehouse's. `children` are more fields. */
export default function LimitsDialog({message, children, ...dialogProps}) {
  const {t} = useTranslation();
  const limits = useWarehouse().warehouse.batchLimits ?? DEFAULT_BATCH_LIMITS;
  return (
    <FormDialog
      schema={batchLimitsSchema.loose()}
      initialValues={mapValues(
        BATCH_LIMITS_SHAPE,
        (field, name) => limits[name] ?? null,
      )}
      {...dialogProps}>
      <AppText>{message}</AppText>
      <FieldRow minWidth={120}>
        {Object.keys(BATCH_LIMITS_SHAPE).map(name => (
          <NumberField
            key={name}
            name={name}
            label={t(`batchLimits.${name}`)}
          />
        ))}
      </FieldRow>
      {children}
    </FormDialog>
  );
}

import {
  COUNT_CLASSES,
  getIntervalField,
} from '@aisleworks/domain/features/counts/itemClasses.js';
import {warehouseInputSchema} from '@aisleworks/domain/features/warehouses/warehouses.js';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import AppText from '../../../components/base/AppText.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

const INTERVAL_FIELDS = COUNT_CLASSES.map(getIntervalField);
const formSchema = z
  .object(
    pick(warehouseInputSchema.shape, ['approvalThreshold', ...INTERVAL_FIELDS]),
  )
  .required();

export default function CountSettingsScreen() {
  const {t} = useTranslation('counts');
  const {warehouse, company} = useWarehouse();
  return (
    <RecordFormScreen
      title={t('settings.title')}
      url="/warehouses"
      id={warehouse.id}
      schema={formSchema}>
      {() => (
        <>
          <SectionTitle>{t('settings.intervals')}</SectionTitle>
          <FieldRow minWidth={200}>
            {INTERVAL_FIELDS.map(name => (
              <NumberField
                key={name}
                name={name}
                label={t(`common:fields.${name}`)}
              />
            ))}
          </FieldRow>
          <AppText variant="caption">{t('classes.hint')}</AppText>
          <SectionTitle>{t('settings.approval')}</SectionTitle>
          <NumberField
            name="approvalThreshold"
            label={t('common:fields.approvalThreshold')}
            hint={t('settings.thresholdHint', {
              currency: company.currency,
              name: warehouse.name,
            })}
          />
        </>
      )}
    </RecordFormScreen>
  );
}

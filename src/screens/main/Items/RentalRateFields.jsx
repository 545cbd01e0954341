import {hasFleet} from '@aisleworks/domain/features/company/featureUsage.js';
import {
  hasRentalRates,
  RATE_FIELDS,
} from '@aisleworks/domain/features/rentals/rates.js';
import {useTranslation} from 'react-i18next';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

/** An item's rental fields, once the warehouse has a fleet or the stored `record` has rates. */
export default function RentalRateFields({record}) {
  const {t} = useTranslation();
  const {state} = useWarehouse();
  return hasFleet(state) || hasRentalRates(record) ? (
    <>
      <SectionTitle>{t('rentals:rates.title')}</SectionTitle>
      <FieldRow>
        {RATE_FIELDS.map(name => (
          <NumberField key={name} name={name} label={t(`fields.${name}`)} />
        ))}
      </FieldRow>
      <NumberField
        name="turnaroundDays"
        label={t('fields.turnaroundDays')}
        hint={t('rentals:rates.turnaroundHint')}
      />
    </>
  ) : null;
}

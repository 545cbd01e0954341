import {COVERAGE_FIELDS} from '@aisleworks/domain/features/rentals/units.js';
import {useTranslation} from 'react-i18next';
import DateField from '../../../components/form/DateField.jsx';

export default function CoverageFields() {
  const {t} = useTranslation('rentals');
  return COVERAGE_FIELDS.map(name => (
    <DateField
      key={name}
      name={name}
      label={t(`common:fields.${name}`)}
      hint={t('coverage.hint')}
    />
  ));
}

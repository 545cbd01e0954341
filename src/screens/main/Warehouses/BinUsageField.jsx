import {BIN_USAGES} from '@aisleworks/domain/ledger/bins.js';
import {useTranslation} from 'react-i18next';
import SelectField from '../../../components/form/SelectField.jsx';

export default function BinUsageField() {
  const {t} = useTranslation();
  return (
    <SelectField
      name="usage"
      label={t('fields.usage')}
      options={BIN_USAGES.map(value => ({
        value,
        label: t(`binUsages.${value}`),
        description: t(`manage:bins.usageHints.${value}`),
      }))}
    />
  );
}

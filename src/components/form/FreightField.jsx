import {useTranslation} from 'react-i18next';
import OptionalNumberField from './OptionalNumberField.jsx';

export default function FreightField() {
  const {t} = useTranslation();
  return (
    <OptionalNumberField
      name="freightAmount"
      emptyValue={0}
      label={t('fields.freightAmount')}
      addLabel={t('pricing:addFreight')}
    />
  );
}

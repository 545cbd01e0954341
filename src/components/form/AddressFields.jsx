import {useTranslation} from 'react-i18next';
import FieldRow from './FieldRow.jsx';
import TextField from './TextField.jsx';

/** The fields of the address object `name`. */
export default function AddressFields({name}) {
  const {t} = useTranslation();
  const renderField = part => (
    <TextField name={`${name}.${part}`} label={t(`address.${part}`)} />
  );
  return (
    <>
      {renderField('name')}
      {renderField('line1')}
      {renderField('line2')}
      <FieldRow>
        {renderField('city')}
        {renderField('region')}
        {renderField('postalCode')}
        {renderField('country')}
      </FieldRow>
    </>
  );
}

import {useTranslation} from 'react-i18next';
import useHasRecords from '../../hooks/records/useHasRecords.js';
import {formatPercent} from '../../utils/format.js';
import SelectField from './SelectField.jsx';

/** Chooses the form's tax code, followed by `children`. A company without tax codes sees neither. */
export default function TaxCodeField({hint, children}) {
  const {t} = useTranslation();
  return (
    useHasRecords('/tax-codes') && (
      <>
        <SelectField
          isClearable
          name="taxCodeId"
          url="/tax-codes"
          label={t('fields.taxCodeName')}
          hint={hint}
          buildOption={({name, ratePct}) => ({
            label: name,
            description: formatPercent(ratePct),
          })}
        />
        {children}
      </>
    )
  );
}

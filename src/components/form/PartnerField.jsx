import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../base/AppButton.jsx';
import NewPartnerDialog from './NewPartnerDialog.jsx';
import SelectField from './SelectField.jsx';

/**
 * Chooses or adds a form's partner of `kind`, `customer` or `supplier`, and sets `<kind>Id`,
 * `<kind>Name` and the values that `getExtraValues(partner, values)` returns.
 */
export default function PartnerField({kind, getExtraValues}) {
  const {t} = useTranslation();
  const {values, setValues} = useFormikContext();
  const [isAdding, setIsAdding] = useState(false);
  const collection = `${kind}s`;

  function applyPartner(partner) {
    setValues({
      ...values,
      [`${kind}Id`]: partner.id,
      [`${kind}Name`]: partner.name,
      ...getExtraValues?.(partner, values),
    });
  }

  // The key closes the list while a partner is added, and reads `initialLabel` again afterwards.
  return (
    <>
      <SelectField
        key={isAdding}
        name={`${kind}Id`}
        label={t(`fields.${kind}Name`)}
        initialLabel={values[`${kind}Name`]}
        url={`/${collection}`}
        emptyMessage={t(`manage:${collection}.empty`)}
        buildOption={({name, address}) => ({
          label: name,
          description: address?.city,
        })}
        actions={
          <AppButton
            isCompact
            icon="plus"
            label={t(`manage:${collection}.new`)}
            onPress={() => setIsAdding(true)}
          />
        }
        onChoose={({record}) => applyPartner(record)}
      />
      {isAdding && (
        <NewPartnerDialog
          collection={collection}
          onCreated={applyPartner}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

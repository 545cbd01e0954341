import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useLayout from '../../hooks/session/useLayout.js';
import AppButton from '../base/AppButton.jsx';
import NewPartnerDialog from './NewPartnerDialog.jsx';
import SelectField from './SelectField.jsx';

/**
 * Chooses or adds a form's partner of `kind`, `customer` or `supplier`, and sets `<kind>Id`,
 * `<kind>Name` and the values that `getExtraValues(partner, values)` returns. With `isFirst`, it has the
 * focus in a new form on a desktop.
 */
export default function PartnerField({kind, isFirst, getExtraValues}) {
  const {t} = useTranslation();
  const {values, setValues} = useFormikContext();
  const [isAdding, setIsAdding] = useState(false);
  const {isDense} = useLayout();
  const [autoFocus] = useState(isFirst && isDense && !values[`${kind}Id`]);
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
        autoFocus={autoFocus && !isAdding}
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

import {partnerInputSchema} from '@aisleworks/domain/features/partners/partners.js';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import {sendWrite} from '../../redux/api.js';
import AppButton from '../base/AppButton.jsx';
import AddressFields from './AddressFields.jsx';
import FormDialog from './FormDialog.jsx';
import SelectField from './SelectField.jsx';
import TextField from './TextField.jsx';

function NewPartnerDialog({collection, onCreated, onClose}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [id] = useState(createUuid);
  return (
    <FormDialog
      title={t(`manage:${collection}.new`)}
      submitLabel={t(`manage:${collection}.add`)}
      schema={partnerInputSchema}
      initialValues={{name: ''}}
      onSubmit={values =>
        dispatch(
          sendWrite({url: `/${collection}`, data: {...values, id}}),
        ).then(onCreated)
      }
      onClose={onClose}>
      <TextField autoFocus name="name" label={t('fields.name')} />
      <TextField
        isCode
        name="email"
        inputMode="email"
        label={t('fields.email')}
      />
      <AddressFields name="address" />
    </FormDialog>
  );
}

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

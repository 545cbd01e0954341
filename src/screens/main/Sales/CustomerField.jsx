import {getAddressLines} from '@aisleworks/domain/address.js';
import {partnerInputSchema} from '@aisleworks/domain/masterData/schemas.js';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import AppButton from '../../../components/AppButton.jsx';
import AddressFields from '../../../components/form/AddressFields.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import {sendWrite} from '../../../redux/api.js';

function NewCustomerDialog({onCreated, onClose}) {
  const {t} = useTranslation('sales');
  const dispatch = useDispatch();
  const [id] = useState(createUuid);
  return (
    <FormDialog
      title={t('customer.new')}
      submitLabel={t('customer.add')}
      schema={partnerInputSchema}
      initialValues={{name: ''}}
      onSubmit={async values =>
        onCreated(
          await dispatch(sendWrite({url: '/customers', data: {...values, id}})),
        )
      }
      onClose={onClose}>
      <TextField autoFocus name="name" label={t('common:fields.name')} />
      <TextField
        isCode
        name="email"
        inputMode="email"
        label={t('common:fields.email')}
      />
      <AddressFields name="address" />
    </FormDialog>
  );
}

/** Chooses or adds the form's customer, whose address becomes `shipTo` unless one was typed first. */
export default function CustomerField() {
  const {t} = useTranslation('sales');
  const {values, setValues} = useFormikContext();
  const [isAdding, setIsAdding] = useState(false);

  function applyCustomer({id, name, address}) {
    const keepsShipTo = values.customerId
      ? values.customerId === id
      : getAddressLines(values.shipTo).length > 0;
    setValues({
      ...values,
      customerId: id,
      customerName: name,
      shipTo: keepsShipTo ? values.shipTo : address,
    });
  }

  // The key closes the list while a customer is added, and reads `initialLabel` again afterwards.
  return (
    <>
      <SelectField
        key={isAdding}
        name="customerId"
        label={t('common:fields.customerName')}
        initialLabel={values.customerName}
        url="/customers"
        emptyMessage={t('customer.empty')}
        toOption={({name, address}) => ({
          label: name,
          description: address?.city,
        })}
        actions={
          <AppButton
            isCompact
            icon="plus"
            label={t('customer.new')}
            onPress={() => setIsAdding(true)}
          />
        }
        onChoose={({record}) => applyCustomer(record)}
      />
      {isAdding && (
        <NewCustomerDialog
          onCreated={applyCustomer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

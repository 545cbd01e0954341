import {checkoutTermsSchema} from '@aisleworks/domain/features/rentals/rentalOut.js';
import {listActiveCustomers} from '@aisleworks/domain/features/rentals/tasks.js';
import {RENTAL_TYPES} from '@aisleworks/domain/features/rentals/units.js';
import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import DueDateField from './DueDateField.jsx';

const DEFAULT_TERMS = {
  customerId: null,
  rentalType: 'rental',
  dueDate: null,
  note: '',
};

/** Asks for the terms of a check-out and calls `onSubmit(terms)`. */
export default function CheckOutDialog({
  initialTerms = DEFAULT_TERMS,
  ...dialogProps
}) {
  const {t} = useTranslation('rentals');
  const navigation = useNavigation();
  const {isOnline} = useSession();
  const {state, today} = useWarehouse();
  const customerOptions = useMemo(
    () =>
      sortBy(listActiveCustomers(state), ['name']).map(({id, name}) => ({
        value: id,
        label: name,
      })),
    [state],
  );

  function openCustomerForm() {
    dialogProps.onClose();
    navigation.navigate('CustomerForm');
  }

  return (
    <FormDialog
      title={t('checkOut.title')}
      schema={checkoutTermsSchema}
      initialValues={initialTerms}
      submitLabel={t('checkOut.title')}
      {...dialogProps}>
      <SelectField
        name="customerId"
        label={t('common:fields.customerName')}
        options={customerOptions}
        emptyMessage={t('checkOut.noCustomers')}
        actions={
          <AppButton
            isCompact
            label={t('checkOut.newCustomer')}
            disabled={!isOnline}
            onPress={openCustomerForm}
          />
        }
      />
      <SelectField
        name="rentalType"
        label={t('checkOut.type')}
        options={RENTAL_TYPES.map(value => ({
          value,
          label: t(`types.${value}`),
        }))}
      />
      <DueDateField startDate={today} />
      <TextField name="note" label={t('checkOut.note')} />
    </FormDialog>
  );
}

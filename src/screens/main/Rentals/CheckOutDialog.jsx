import {checkoutTermsSchema} from '@aisleworks/domain/features/rentals/rentalOut.js';
import {listActiveCustomers} from '@aisleworks/domain/features/rentals/tasks.js';
import {RENTAL_TYPES} from '@aisleworks/domain/features/rentals/units.js';
import {sortBy} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NewPartnerDialog from '../../../components/form/NewPartnerDialog.jsx';
import OptionalNumberField from '../../../components/form/OptionalNumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useFormField from '../../../hooks/records/useFormField.js';
import useServices from '../../../hooks/session/useServices.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import DueDateField from './DueDateField.jsx';

const DEFAULT_TERMS = {
  customerId: null,
  rentalType: 'rental',
  dueDate: null,
  note: '',
};

/** Chooses a customer from the replica, so that it works offline, or adds one. */
function CustomerSelect() {
  const {t} = useTranslation('rentals');
  const {syncEngine} = useServices();
  const {isOnline} = useSession();
  const {state} = useWarehouse();
  const {setValue} = useFormField('customerId');
  const [isAdding, setIsAdding] = useState(false);
  const options = useMemo(
    () =>
      sortBy(listActiveCustomers(state), ['name']).map(({id, name}) => ({
        value: id,
        label: name,
      })),
    [state],
  );

  async function chooseNewCustomer({id}) {
    // The check-out is validated against the replica.
    await syncEngine.runSync();
    setValue(id);
  }

  // The key closes the list while a customer is added.
  return (
    <>
      <SelectField
        key={isAdding}
        name="customerId"
        label={t('common:fields.customerName')}
        options={options}
        emptyMessage={t('checkOut.noCustomers')}
        actions={
          <AppButton
            isCompact
            label={t('checkOut.newCustomer')}
            disabled={!isOnline}
            onPress={() => setIsAdding(true)}
          />
        }
      />
      {isAdding && (
        <NewPartnerDialog
          collection="customers"
          onCreated={chooseNewCustomer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

function getBookedTerms({customerId, endDate, status, depositAmount}) {
  return {
    ...DEFAULT_TERMS,
    customerId,
    dueDate: endDate,
    depositAmount: status === 'booked' ? depositAmount : null,
  };
}

/** Asks for the terms of a check-out that the optional `booking` leaves open, and calls `onSubmit(terms)`. */
export default function CheckOutDialog({
  booking,
  initialTerms = booking ? getBookedTerms(booking) : DEFAULT_TERMS,
  ...dialogProps
}) {
  const {t} = useTranslation('rentals');
  const {today} = useWarehouse();
  return (
    <FormDialog
      title={t('checkOut.title')}
      schema={checkoutTermsSchema}
      initialValues={initialTerms}
      submitLabel={t('checkOut.title')}
      {...dialogProps}>
      {!booking && <CustomerSelect />}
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
      <OptionalNumberField
        name="depositAmount"
        label={t('common:fields.depositAmount')}
        addLabel={t('deposit.add')}
      />
    </FormDialog>
  );
}

import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {addressField} from '@aisleworks/domain/common/fields.js';
import {isSameValue} from '@aisleworks/domain/common/mergeEdits.js';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import AppButton from '../../../components/base/AppButton.jsx';
import ChoiceDialog from '../../../components/base/ChoiceDialog.jsx';
import AddressFields from '../../../components/form/AddressFields.jsx';
import FieldFrame from '../../../components/form/FieldFrame.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import SelectButton from '../../../components/form/SelectButton.jsx';
import useResource from '../../../hooks/records/useResource.js';
import {joinDetails} from '../../../utils/format.js';

const addressSchema = z.object({shipTo: addressField});
const formatAddress = address => getAddressLines(address).join(', ');

/** Chooses the form's `shipTo` among its customer's addresses, or takes a typed one. */
export default function ShipToField() {
  const {t} = useTranslation('sales');
  const {
    values: {customerId, shipTo},
    setFieldValue,
  } = useFormikContext();
  const {data: customer} = useResource(
    customerId && `/customers/${customerId}`,
  );
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const label = t('common:fields.shipTo');

  const options = [
    {label: t('shipTo.main'), address: customer?.address},
    ...(customer?.shipToAddresses ?? []),
  ]
    .map((entry, index) => ({
      ...entry,
      value: index,
      description: formatAddress(entry.address),
    }))
    .filter(option => option.description);
  const chosenOption = options.findLast(({address}) =>
    isSameValue(address, shipTo),
  );

  return (
    <FieldFrame label={label}>
      <SelectButton
        label={label}
        text={
          joinDetails(
            chosenOption?.value > 0 && chosenOption.label,
            formatAddress(shipTo),
          ) || undefined
        }
        onPress={() => setDialogName('choice')}
      />
      {dialogName === 'choice' && (
        <ChoiceDialog
          title={label}
          options={options}
          value={chosenOption?.value}
          emptyMessage={t(customerId ? 'shipTo.empty' : 'shipTo.noCustomer')}
          actions={
            <AppButton
              isCompact
              icon="pencil-outline"
              label={t('shipTo.type')}
              onPress={() => setDialogName('address')}
            />
          }
          onChoose={({address}) => setFieldValue('shipTo', address)}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'address' && (
        <FormDialog
          title={label}
          schema={addressSchema}
          initialValues={{shipTo: shipTo ?? {}}}
          submitLabel={t('shipTo.use')}
          onSubmit={values => setFieldValue('shipTo', values.shipTo)}
          onClose={closeDialog}>
          <AddressFields name="shipTo" />
        </FormDialog>
      )}
    </FieldFrame>
  );
}

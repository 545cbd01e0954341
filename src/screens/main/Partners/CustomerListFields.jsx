import {useTranslation} from 'react-i18next';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import AddressFields from '../../../components/form/AddressFields.jsx';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import EntryListField from '../../../components/form/EntryListField.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TaxCodeField from '../../../components/form/TaxCodeField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useHasRecords from '../../../hooks/records/useHasRecords.js';
import useSession from '../../../hooks/session/useSession.js';

/** The form fields of a customer's prices, tax, shipment e-mails, ship-to addresses and contacts. */
export default function CustomerListFields() {
  const {t} = useTranslation();
  const hasPriceLists = useHasRecords(
    useSession().isPermitted('sell') && '/price-lists',
  );
  const getFieldProps = (path, field) => ({
    name: `${path}.${field}`,
    label: t(`fields.${field}`),
  });
  return (
    <>
      {hasPriceLists && (
        <SelectField
          isClearable
          name="priceListId"
          url="/price-lists"
          label={t('fields.priceListName')}
        />
      )}
      <TaxCodeField>
        <CheckboxField name="isTaxExempt" label={t('fields.isTaxExempt')} />
      </TaxCodeField>
      <CheckboxField
        name="emailsShipments"
        label={t('fields.emailsShipments')}
        hint={t('fulfilment:shipmentEmail.customerHint')}
      />
      <SectionTitle>{t('fields.shipToAddresses')}</SectionTitle>
      <EntryListField
        name="shipToAddresses"
        getTitle={index => t('partners:shipTo.entry', {index})}
        addLabel={t('partners:shipTo.add')}
        emptyEntry={{label: '', address: {line1: ''}}}
        renderFields={path => (
          <>
            <TextField
              {...getFieldProps(path, 'label')}
              hint={t('partners:shipTo.labelHint')}
            />
            <AddressFields name={`${path}.address`} />
          </>
        )}
      />
      <SectionTitle>{t('fields.contacts')}</SectionTitle>
      <EntryListField
        name="contacts"
        getTitle={index => t('partners:contacts.entry', {index})}
        addLabel={t('partners:contacts.add')}
        emptyEntry={{name: ''}}
        renderFields={path => (
          <FieldRow minWidth={240}>
            <TextField {...getFieldProps(path, 'name')} />
            <TextField {...getFieldProps(path, 'jobTitle')} />
            <TextField
              isCode
              inputMode="email"
              {...getFieldProps(path, 'email')}
            />
            <TextField
              isCode
              inputMode="tel"
              {...getFieldProps(path, 'phone')}
            />
          </FieldRow>
        )}
      />
    </>
  );
}

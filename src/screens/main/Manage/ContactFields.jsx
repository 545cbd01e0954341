import {useTranslation} from 'react-i18next';
import AddressFields from '../../../components/form/AddressFields.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import TextField from '../../../components/form/TextField.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';

export default function ContactFields() {
  const {t} = useTranslation();
  return (
    <>
      <FieldRow minWidth={220}>
        <TextField
          isCode
          name="email"
          label={t('fields.email')}
          inputMode="email"
        />
        <TextField
          isCode
          name="phone"
          label={t('fields.phone')}
          inputMode="tel"
        />
      </FieldRow>
      <SectionTitle>{t('fields.address')}</SectionTitle>
      <AddressFields name="address" />
    </>
  );
}

import {useTranslation} from 'react-i18next';
import SectionTitle from '../base/SectionTitle.jsx';
import AddressFields from './AddressFields.jsx';
import FieldRow from './FieldRow.jsx';
import TextField from './TextField.jsx';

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

import {companyInputSchema} from '@aisleworks/domain/features/company/company.js';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import ContactFields from '../../../components/form/ContactFields.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import TextField from '../../../components/form/TextField.jsx';
import ImageEditor from '../../../components/images/ImageEditor.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

export default function CompanyScreen() {
  const {t} = useTranslation('manage');
  const {company} = useWarehouse();
  return (
    <RecordFormScreen
      title={t('company.title')}
      url="/companies"
      id={company.id}
      schema={companyInputSchema}>
      {({record}) => (
        <>
          <FieldRow minWidth={220}>
            <TextField name="name" label={t('common:fields.name')} />
            <TextField
              isCode
              name="currency"
              autoCapitalize="characters"
              label={t('common:fields.currency')}
              hint={t('company.currencyHint')}
            />
          </FieldRow>
          <ContactFields />
          <TextField
            name="taxNumber"
            label={t('common:fields.taxNumber')}
            hint={t('invoices:taxNumberHint')}
          />
          <CheckboxField
            name="emailsShipments"
            label={t('common:fields.emailsShipments')}
            hint={t('fulfilment:shipmentEmail.companyHint')}
          />
          <CheckboxField
            name="hasInvoiceSeries"
            label={t('common:fields.hasInvoiceSeries')}
            hint={t('invoices:seriesHint')}
          />
          <SectionTitle>{t('common:images.logo.title')}</SectionTitle>
          <AppText variant="caption">{t('common:images.logo.hint')}</AppText>
          <ImageEditor
            kind="logo"
            url={`/companies/${record.id}/logo`}
            label={t('common:images.logo.title')}
          />
          <RecordActions url="/companies" record={record} name={record.name} />
        </>
      )}
    </RecordFormScreen>
  );
}

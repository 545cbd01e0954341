import {getMaxDiscountPct} from '@aisleworks/domain/features/sales/discount.js';
import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import AddressFields from '../../../components/form/AddressFields.jsx';
import DateField from '../../../components/form/DateField.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import FreightField from '../../../components/form/FreightField.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import DocumentFormScreen from '../../../components/lines/DocumentFormScreen.jsx';
import useLayout from '../../../hooks/session/useLayout.js';
import useSession from '../../../hooks/session/useSession.js';
import CustomerField from './CustomerField.jsx';
import CustomerPricingProvider from './CustomerPricingProvider.jsx';
import ShipToField from './ShipToField.jsx';

function getCustomerValues({id, name, address}) {
  return {customerId: id, customerName: name, shipTo: address};
}

/** The editor of a quote or a sales order. A new one starts with the route's `customerId`. `children` are further terms. */
export default function SalesDocumentForm({
  dateField,
  source,
  renderNotice,
  children,
  ...formProps
}) {
  const {t} = useTranslation('sales');
  const {user} = useSession();
  const {isWide} = useLayout();
  const customerId = useRoute().params?.customerId;
  const referenceFields = (
    <FieldRow minWidth={isWide ? 170 : 220}>
      <TextField
        isCode
        name="customerReference"
        label={t('common:fields.customerReference')}
      />
      <DateField name={dateField} label={t(`common:fields.${dateField}`)} />
    </FieldRow>
  );
  return (
    <DocumentFormScreen
      defaultValues={{customerId: null, discountPct: 0, lines: []}}
      source={
        source ||
        (customerId && {
          url: `/customers/${customerId}`,
          getValues: getCustomerValues,
        })
      }
      PricingProvider={CustomerPricingProvider}
      getInitialValues={record => ({
        ...record,
        hasLineDiscounts: record.lines.some(line => line.lineDiscountPct),
      })}
      renderHeader={({record}) => (
        <>
          {record && renderNotice(record)}
          <FieldRow minWidth={isWide ? 340 : 220}>
            <CustomerField isFirst />
            <ShipToField />
            {isWide && referenceFields}
          </FieldRow>
        </>
      )}
      renderTerms={({form}) => (
        <>
          {!isWide && <SectionTitle>{t('terms')}</SectionTitle>}
          {!isWide && referenceFields}
          <FieldRow minWidth={200}>
            <NumberField
              name="discountPct"
              emptyValue={0}
              label={t('common:fields.discountPct')}
              hint={t('discountHint', {
                maxDiscountPct: getMaxDiscountPct(user),
              })}
            />
            <TextField multiline name="note" label={t('common:fields.note')} />
          </FieldRow>
          <FieldRow isBottomAligned minWidth={200}>
            <FreightField />
            {!form.values.hasLineDiscounts && (
              <AppButton
                isCompact
                variant="outline"
                icon="plus"
                label={t('pricing:addLineDiscounts')}
                onPress={() => form.setFieldValue('hasLineDiscounts', true)}
              />
            )}
          </FieldRow>
          {children}
          {!isWide && (
            <>
              <SectionTitle>{t('common:fields.shipTo')}</SectionTitle>
              <AddressFields name="shipTo" />
            </>
          )}
        </>
      )}
      {...formProps}
    />
  );
}

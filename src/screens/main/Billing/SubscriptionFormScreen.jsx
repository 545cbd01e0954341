import {foldCase} from '@aisleworks/domain/common/codes.js';
import {getLinePricing} from '@aisleworks/domain/features/sales/totals.js';
import {subscriptionInputSchema} from '@aisleworks/domain/features/subscriptions/subscriptions.js';
import {useTranslation} from 'react-i18next';
import DateField from '../../../components/form/DateField.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import PartnerField from '../../../components/form/PartnerField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import DocumentFormScreen from '../../../components/lines/DocumentFormScreen.jsx';
import {
  createAmountColumn,
  createPriceColumn,
  createPricingReader,
  createQtyColumn,
  UNIT_COLUMN,
} from '../../../components/lines/lineColumns.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import CustomerPricingProvider from '../Sales/CustomerPricingProvider.jsx';
import {requirePrices} from '../Sales/requirePrices.js';

const getPricing = createPricingReader(getLinePricing);

const SUBSCRIPTION_LINES = {
  itemField: 'itemId',
  qtyField: 'qty',
  getPricing,
  getDefaults: ({unitPrice}) => ({unitPrice}),
  columns: [
    createQtyColumn('qty'),
    UNIT_COLUMN,
    createPriceColumn('unitPrice'),
    createAmountColumn(getPricing),
  ],
};

const schema = requirePrices(subscriptionInputSchema);

/** The serial, and its item when several fleet units share it. */
function SerialFields({form: {values, setValues}}) {
  const {t} = useTranslation();
  const {state} = useWarehouse();
  const units = state
    .list('rentalUnits')
    .filter(({serial}) => foldCase(serial) === foldCase(values.serial ?? ''));
  return (
    <FieldRow minWidth={220}>
      <TextField
        isCode
        name="serial"
        label={t('fields.serial')}
        hint={t('billing:subscriptions.serialHint')}
        onChangeText={serial =>
          setValues({...values, serial, serialItemId: null})
        }
      />
      {units.length > 1 && (
        <SelectField
          name="serialItemId"
          label={t('fields.serialItemName')}
          options={units.map(({itemId, itemName}) => ({
            value: itemId,
            label: itemName,
          }))}
        />
      )}
    </FieldRow>
  );
}

export default function SubscriptionFormScreen({route}) {
  const {t} = useTranslation();
  const {today} = useWarehouse();
  const id = route.params?.id;
  return (
    <DocumentFormScreen
      id={id}
      title={t(id ? 'billing:subscriptions.edit' : 'billing:subscriptions.new')}
      url="/subscriptions"
      schema={schema}
      declaration={SUBSCRIPTION_LINES}
      PricingProvider={CustomerPricingProvider}
      defaultValues={{
        customerId: null,
        startDate: today,
        intervalMonths: 1,
        lines: [],
      }}
      editableStatuses={['active']}
      detailScreen="Subscription"
      renderHeader={() => (
        <FieldRow minWidth={175}>
          <PartnerField isFirst kind="customer" />
          <DateField name="startDate" label={t('fields.startDate')} />
          <NumberField
            name="intervalMonths"
            label={t('fields.intervalMonths')}
          />
        </FieldRow>
      )}
      renderTerms={({form}) => (
        <>
          <SerialFields form={form} />
          <TextField
            multiline
            name="note"
            label={t('fields.note')}
            hint={t('billing:subscriptions.noteHint')}
          />
        </>
      )}
    />
  );
}

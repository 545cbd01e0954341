import {
  mergePackBarcodes,
  splitPackBarcodes,
} from '@aisleworks/domain/features/items/itemRules.js';
import {
  itemInputSchema,
  TRACKING_MODES,
} from '@aisleworks/domain/features/items/items.js';
import {useTranslation} from 'react-i18next';
import Checkbox from '../../../components/base/Checkbox.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import EntryListField from '../../../components/form/EntryListField.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import OptionalFields from '../../../components/form/OptionalFields.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TaxCodeField from '../../../components/form/TaxCodeField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import PackFields from './PackFields.jsx';
import RentalRateFields from './RentalRateFields.jsx';

const DEFAULT_VALUES = {
  sku: '',
  name: '',
  barcode: '',
  uom: 'EA',
  tracking: 'none',
  reorderPoint: 0,
  unitCost: 0,
  unitPrice: 0,
  leadTimeDays: 0,
  barcodes: [],
  packs: [],
  kind: 'stock',
};

const ORDER_RULE_FIELDS = ['maxQty', 'minOrderQty', 'orderMultiple'];

const schema = itemInputSchema.transform(mergePackBarcodes);

function ExtraBarcodeFields() {
  const {t} = useTranslation();
  return (
    <EntryListField
      name="barcodes"
      getTitle={index => t('items:form.extraBarcode', {index})}
      addLabel={t('items:form.addBarcode')}
      emptyEntry={{barcode: '', packQty: 1}}
      renderFields={path => (
        <FieldRow>
          <TextField isCode name={`${path}.barcode`} label={t('scan:code')} />
          <NumberField name={`${path}.packQty`} label={t('fields.packQty')} />
        </FieldRow>
      )}
    />
  );
}

export default function ItemFormScreen({navigation, route}) {
  const {t} = useTranslation();
  const id = route.params?.id;
  const getFieldProps = name => ({name, label: t(`fields.${name}`)});
  return (
    <RecordFormScreen
      title={t(id ? 'items:edit' : 'items:new')}
      url="/items"
      id={id}
      schema={schema}
      getInitialValues={splitPackBarcodes}
      defaultValues={DEFAULT_VALUES}>
      {({record, form}) => (
        <>
          <FieldRow minWidth={220}>
            <TextField isCode {...getFieldProps('sku')} />
            <TextField {...getFieldProps('name')} />
          </FieldRow>
          <FieldRow>
            <TextField isCode {...getFieldProps('uom')} />
            <SelectField
              {...getFieldProps('tracking')}
              options={TRACKING_MODES.map(value => ({
                value,
                label: t(`tracking.${value}`),
              }))}
            />
          </FieldRow>
          <FieldRow>
            <TextField {...getFieldProps('category')} />
            <NumberField {...getFieldProps('weightKg')} />
          </FieldRow>
          <TextField multiline {...getFieldProps('description')} />
          <Checkbox
            label={t('pricing:service.label')}
            hint={t('pricing:service.hint')}
            isChecked={form.values.kind === 'service'}
            onChange={isService =>
              form.setFieldValue('kind', isService ? 'service' : 'stock')
            }
          />
          <SectionTitle>{t('items:form.codes')}</SectionTitle>
          <FieldRow minWidth={220}>
            <TextField
              isCode
              {...getFieldProps('barcode')}
              hint={t('items:form.barcodeHint')}
            />
            <TextField isCode {...getFieldProps('rfidEpc')} />
          </FieldRow>
          <ExtraBarcodeFields />
          <SectionTitle>{t('items:form.buyingAndSelling')}</SectionTitle>
          <FieldRow minWidth={220}>
            <SelectField
              isClearable
              name="supplierId"
              label={t('fields.supplierName')}
              url="/suppliers"
              initialLabel={record?.supplierName}
              emptyMessage={t('items:form.noSuppliers')}
            />
            <TextField isCode {...getFieldProps('supplierCode')} />
          </FieldRow>
          <FieldRow>
            {['reorderPoint', 'leadTimeDays', 'unitCost', 'unitPrice'].map(
              name => (
                <NumberField
                  key={name}
                  emptyValue={0}
                  {...getFieldProps(name)}
                />
              ),
            )}
          </FieldRow>
          <OptionalFields
            names={ORDER_RULE_FIELDS}
            addLabel={t('items:form.addOrderRules')}>
            {({autoFocus}) => (
              <FieldRow>
                {ORDER_RULE_FIELDS.map((name, index) => (
                  <NumberField
                    key={name}
                    autoFocus={autoFocus && index === 0}
                    {...getFieldProps(name)}
                    hint={t(`items:form.hints.${name}`)}
                  />
                ))}
              </FieldRow>
            )}
          </OptionalFields>
          {form.values.tracking === 'serial' && (
            <NumberField
              {...getFieldProps('warrantyMonths')}
              hint={t('items:form.hints.warrantyMonths')}
            />
          )}
          <TaxCodeField hint={t('pricing:itemTaxHint')} />
          <PackFields />
          {form.values.tracking === 'serial' && (
            <RentalRateFields record={record} />
          )}
          {record && (
            <RecordActions
              hasUsages
              url="/items"
              record={record}
              name={record.sku}
              deleteMessage={t('items:form.deleteMessage')}
              onDeleted={() => navigation.pop(2)}
            />
          )}
        </>
      )}
    </RecordFormScreen>
  );
}

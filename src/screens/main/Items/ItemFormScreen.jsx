import {
  itemInputSchema,
  TRACKING_MODES,
} from '@aisleworks/domain/features/items/items.js';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import IconButton from '../../../components/base/IconButton.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import useFormField from '../../../hooks/records/useFormField.js';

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
};

function ExtraBarcodeFields() {
  const {t} = useTranslation();
  const {value: barcodes, setValue: setBarcodes} = useFormField('barcodes');
  return (
    <>
      {barcodes.map((entry, index) => (
        <Card
          key={index}
          title={t('items:form.extraBarcode', {index: index + 1})}
          trailing={
            <IconButton
              icon="delete-outline"
              label={t('remove')}
              onPress={() =>
                setBarcodes(barcodes.filter(other => other !== entry))
              }
            />
          }>
          <FieldRow>
            <TextField
              isCode
              name={`barcodes.${index}.barcode`}
              label={t('scan:code')}
            />
            <NumberField
              name={`barcodes.${index}.packQty`}
              label={t('fields.packQty')}
            />
          </FieldRow>
        </Card>
      ))}
      <AppButton
        isCompact
        variant="outline"
        icon="plus"
        label={t('items:form.addBarcode')}
        onPress={() => setBarcodes([...barcodes, {barcode: '', packQty: 1}])}
      />
    </>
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
      schema={itemInputSchema}
      defaultValues={DEFAULT_VALUES}>
      {({record}) => (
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

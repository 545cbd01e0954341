import {addDays} from '@aisleworks/domain/common/dates.js';
import {PURCHASE_LINE_NAMES} from '@aisleworks/domain/features/pricing/linePrices.js';
import {
  PURCHASE_ORDER_ACTIONS,
  purchaseOrderInputSchema,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {getLinePricing} from '@aisleworks/domain/features/sales/totals.js';
import {useTranslation} from 'react-i18next';
import FieldRow from '../../../components/form/FieldRow.jsx';
import FreightField from '../../../components/form/FreightField.jsx';
import PartnerField from '../../../components/form/PartnerField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import DocumentFormScreen from '../../../components/lines/DocumentFormScreen.jsx';
import {
  createAmountColumn,
  createPricingReader,
  createProgressColumn,
  INPUTS,
} from '../../../components/lines/lineColumns.jsx';
import {
  createPackPriceColumn,
  listPackQtyColumns,
} from '../../../components/lines/packColumns.jsx';

const schema = purchaseOrderInputSchema.omit({paymentDays: true});
const getPricing = createPricingReader(getLinePricing);

const PURCHASE_ORDER_LINES = {
  itemField: 'itemId',
  qtyField: 'qtyOrdered',
  fieldNames: PURCHASE_LINE_NAMES,
  getPricing,
  getDefaults: ({unitCost, leadTimeDays}, {today, previousLine}) => ({
    listPrice: unitCost,
    followsDefault: true,
    dueDate:
      leadTimeDays > 0 ? addDays(today, leadTimeDays) : previousLine?.dueDate,
  }),
  columns: [
    ...listPackQtyColumns(PURCHASE_LINE_NAMES),
    createProgressColumn('qtyReceived', ['partial']),
    createPackPriceColumn(PURCHASE_LINE_NAMES, {
      emptyValue: 0,
      headings: [
        'unit cost',
        'cost',
        'purchase price',
        'unit price',
        'price',
        'rate',
      ],
    }),
    {name: 'dueDate', width: 130, input: INPUTS.date},
    createAmountColumn(getPricing),
  ],
};

const getSupplierValues = ({id, name}) => ({
  supplierId: id,
  supplierName: name,
});

export default function PurchaseOrderFormScreen({route}) {
  const {t} = useTranslation();
  const {id, supplierId} = route.params ?? {};
  return (
    <DocumentFormScreen
      title={t(id ? 'purchasing:edit' : 'purchasing:new')}
      url="/purchase-orders"
      id={id}
      schema={schema}
      declaration={PURCHASE_ORDER_LINES}
      defaultValues={{lines: []}}
      source={
        supplierId && {
          url: `/suppliers/${supplierId}`,
          getValues: getSupplierValues,
        }
      }
      editableStatuses={PURCHASE_ORDER_ACTIONS.edit}
      detailScreen="PurchaseOrder"
      renderHeader={() => (
        <FieldRow minWidth={220}>
          <PartnerField isFirst kind="supplier" />
          <TextField
            isCode
            name="number"
            label={t('fields.number')}
            placeholder={id ? undefined : t('purchasing:numberHint')}
          />
        </FieldRow>
      )}
      renderTerms={() => (
        <>
          <TextField multiline name="note" label={t('fields.note')} />
          <FreightField />
        </>
      )}
    />
  );
}

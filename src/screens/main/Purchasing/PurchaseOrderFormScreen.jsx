import {addDays} from '@aisleworks/domain/common/dates.js';
import {
  calculateTotalCost,
  getLineCosting,
  PURCHASE_ORDER_ACTIONS,
  purchaseOrderInputSchema,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import DateField from '../../../components/form/DateField.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import PartnerField from '../../../components/form/PartnerField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import ItemLinesField from '../../../components/records/ItemLinesField.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import TotalBreakdown from '../../../components/records/TotalBreakdown.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

function isPriced({qtyOrdered, unitCost}) {
  return [qtyOrdered, unitCost].every(Number.isFinite);
}

export default function PurchaseOrderFormScreen({route}) {
  const {t} = useTranslation();
  const {today} = useWarehouse();
  const formatAmount = useMoneyFormatter();
  const id = route.params?.id;

  const renderLineFields = useCallback(
    path => (
      <FieldRow minWidth={240}>
        <FieldRow minWidth={100}>
          <NumberField name={`${path}.qtyOrdered`} label={t('fields.qty')} />
          <NumberField
            name={`${path}.unitCost`}
            label={t('fields.unitCost')}
            emptyValue={0}
          />
        </FieldRow>
        <DateField name={`${path}.dueDate`} label={t('fields.dueDate')} />
      </FieldRow>
    ),
    [t],
  );

  return (
    <RecordFormScreen
      title={t(id ? 'purchasing:edit' : 'purchasing:new')}
      url="/purchase-orders"
      id={id}
      schema={purchaseOrderInputSchema}
      defaultValues={{lines: []}}
      editableStatuses={PURCHASE_ORDER_ACTIONS.edit}
      detailScreen="PurchaseOrder">
      {({form: {values}}) => (
        <>
          <PartnerField kind="supplier" />
          <ItemLinesField
            qtyField="qtyOrdered"
            createLine={({unitCost, leadTimeDays}) => ({
              unitCost,
              dueDate:
                leadTimeDays > 0
                  ? addDays(today, leadTimeDays)
                  : values.lines.at(-1)?.dueDate,
            })}
            renderFields={renderLineFields}
          />
          <Card>
            <TotalBreakdown
              lines={values.lines.filter(isPriced).map(getLineCosting)}
            />
            <KeyValueRow
              isEmphasized
              label={t('fields.total')}
              value={formatAmount(
                calculateTotalCost(values.lines.filter(isPriced)),
              )}
            />
          </Card>
          <TextField
            isCode
            name="number"
            label={t('fields.number')}
            hint={!id && t('purchasing:numberHint')}
          />
          <TextField multiline name="note" label={t('fields.note')} />
        </>
      )}
    </RecordFormScreen>
  );
}

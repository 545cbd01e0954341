import {TRANSFER_LINE_NAMES} from '@aisleworks/domain/features/pricing/linePrices.js';
import {
  OPEN_TRANSFER_STATUSES,
  transferOrderInputSchema,
} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import DateField from '../../../components/form/DateField.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import DocumentFormScreen from '../../../components/lines/DocumentFormScreen.jsx';
import {createProgressColumn} from '../../../components/lines/lineColumns.jsx';
import {listPackQtyColumns} from '../../../components/lines/packColumns.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

const TRANSFER_LINES = {
  itemField: 'itemId',
  qtyField: 'qtyOrdered',
  fieldNames: TRANSFER_LINE_NAMES,
  hasUniqueItems: true,
  columns: [
    ...listPackQtyColumns(TRANSFER_LINE_NAMES),
    createProgressColumn('qtySent', ['in_transit', 'partial']),
  ],
};

export default function TransferOrderFormScreen({route}) {
  const {t} = useTranslation('transfers');
  const {state, warehouse} = useWarehouse();
  const id = route.params?.id;
  const otherWarehouses = sortBy(state.list('otherWarehouses'), ['name']);
  const selectProps = {
    options: [warehouse, ...otherWarehouses].map(other => ({
      value: other.id,
      label: other.name,
    })),
    disabled: Boolean(id),
  };
  return (
    <DocumentFormScreen
      title={t(id ? 'edit' : 'new')}
      url="/transfer-orders"
      id={id}
      schema={transferOrderInputSchema}
      declaration={TRANSFER_LINES}
      defaultValues={{
        warehouseId: warehouse.id,
        toWarehouseId:
          otherWarehouses.length === 1 ? otherWarehouses[0].id : undefined,
        lines: [],
      }}
      editableStatuses={OPEN_TRANSFER_STATUSES}
      detailScreen="TransferOrder"
      renderHeader={() => (
        <FieldRow minWidth={220}>
          <SelectField name="warehouseId" label={t('from')} {...selectProps} />
          <SelectField name="toWarehouseId" label={t('to')} {...selectProps} />
          <DateField name="dueDate" label={t('dueDate')} />
        </FieldRow>
      )}
      renderTerms={() => (
        <TextField multiline name="note" label={t('common:fields.note')} />
      )}
    />
  );
}

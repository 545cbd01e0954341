import {
  WORK_ORDER_ACTIONS,
  workOrderInputSchema,
} from '@aisleworks/domain/features/production/workOrders.js';
import {useTranslation} from 'react-i18next';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import DateField from '../../../components/form/DateField.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';

export default function WorkOrderFormScreen({route}) {
  const {t} = useTranslation('production');
  const {state} = useWarehouse();
  const {id, itemId} = route.params ?? {};
  const buildOption = ({name, sku, currentRevision: revision}) => ({
    label: name,
    description: joinDetails(
      sku,
      t(revision ? 'bom.revision' : 'availability.noBom', {revision}),
    ),
  });
  return (
    <RecordFormScreen
      title={t(id ? 'edit' : 'new')}
      url="/work-orders"
      id={id}
      schema={workOrderInputSchema}
      defaultValues={{itemId, qtyPlanned: 1}}
      editableStatuses={WORK_ORDER_ACTIONS.edit}
      detailScreen="WorkOrder">
      {({record}) => (
        <>
          <SelectField
            name="itemId"
            label={t('itemToMake')}
            url="/items"
            buildOption={buildOption}
            initialLabel={record?.itemName ?? state.get('items', itemId)?.name}
            emptyMessage={t('common:lines.noItems')}
            disabled={
              record && !WORK_ORDER_ACTIONS.changeItem.includes(record.status)
            }
          />
          <FieldRow minWidth={220}>
            <NumberField name="qtyPlanned" label={t('common:fields.qty')} />
            <DateField name="dueDate" label={t('common:fields.dueDate')} />
          </FieldRow>
          <CheckboxField
            name="isBackflushed"
            label={t('common:fields.isBackflushed')}
            hint={t('backflush.hint')}
          />
          <TextField multiline name="note" label={t('common:fields.note')} />
        </>
      )}
    </RecordFormScreen>
  );
}

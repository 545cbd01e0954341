import {reorderRuleInputSchema} from '@aisleworks/domain/features/planning/reorderRules.js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppText from '../../../components/base/AppText.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import {sendWrite} from '../../../redux/api.js';
import {showSuccessToast} from '../../../utils/toasts.js';

/** Edits the levels of `item` in the warehouse of `row`, an element of `GET /items/:id/warehouses`. */
export default function ReorderRuleDialog({item, row, onClose}) {
  const {t} = useTranslation('items', {keyPrefix: 'warehouses'});
  const {t: translateField} = useTranslation('common', {keyPrefix: 'fields'});
  const dispatch = useDispatch();

  async function saveRule(data) {
    await dispatch(
      sendWrite({
        method: 'PUT',
        url: `/items/${item.id}/warehouses/${row.warehouseId}`,
        data,
      }),
    );
    showSuccessToast(t('saved', {name: row.warehouseName}));
  }

  return (
    <FormDialog
      title={t('dialogTitle', {sku: item.sku, name: row.warehouseName})}
      schema={reorderRuleInputSchema}
      initialValues={row.rule}
      submitLabel={t('save')}
      onSubmit={saveRule}
      onClose={onClose}>
      <AppText>{t('hint')}</AppText>
      {['reorderPoint', 'maxQty'].map(name => (
        <NumberField key={name} name={name} label={translateField(name)} />
      ))}
    </FormDialog>
  );
}

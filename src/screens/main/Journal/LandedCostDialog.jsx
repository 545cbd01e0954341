import {
  createLandedCostError,
  LANDED_COST_BASES,
  landedCostInputSchema,
} from '@aisleworks/domain/features/journal/landedCost.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import {sendWrite} from '../../../redux/api.js';
import {showSuccessToast} from '../../../utils/toasts.js';

const schema = landedCostInputSchema.omit({id: true, receiptIds: true});

export default function LandedCostDialog({receiptIds, onAdded, onClose}) {
  const {t} = useTranslation('journal', {keyPrefix: 'landedCost'});
  const dispatch = useDispatch();
  // Every attempt has the same id, so a correction after a lost response cannot add the cost twice.
  const [id] = useState(createUuid);

  async function addCost(values) {
    try {
      await dispatch(
        sendWrite({url: '/landed-costs', data: {id, receiptIds, ...values}}),
      );
    } catch (error) {
      throw error.code === 'TRANSACTION_ID_REUSED'
        ? createLandedCostError('LANDED_COST_ADDED')
        : error;
    }
    showSuccessToast(t('added', {count: receiptIds.length}));
    onAdded();
  }

  return (
    <FormDialog
      title={t('add', {count: receiptIds.length})}
      schema={schema}
      initialValues={{
        amount: null,
        reason: '',
        basis: 'value',
        isRefund: false,
      }}
      submitLabel={t('confirm')}
      onSubmit={addCost}
      onClose={onClose}>
      <NumberField name="amount" label={t('amount')} />
      <TextField name="reason" label={t('reason')} hint={t('reasonHint')} />
      <SelectField
        name="basis"
        label={t('basis')}
        options={LANDED_COST_BASES.map(value => ({
          value,
          label: t(`bases.${value}`),
        }))}
      />
      <CheckboxField
        name="isRefund"
        label={t('isRefund')}
        hint={t('isRefundHint')}
      />
    </FormDialog>
  );
}

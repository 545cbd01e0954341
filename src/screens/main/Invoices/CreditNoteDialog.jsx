import {compact} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import AppText from '../../../components/base/AppText.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import {sendWrite} from '../../../redux/api.js';
import {formatQty, joinDetails} from '../../../utils/format.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import {buildCreditRequest, creditFormSchema} from './creditForm.js';

function LineFields({lines, lineId}) {
  const {t} = useTranslation('invoices', {keyPrefix: 'credit'});
  const formatAmount = useMoneyFormatter();
  const {creditableQty, creditableAmount} = lines.find(({id}) => id === lineId);
  return (
    <>
      <SelectField
        name="id"
        label={t('line')}
        options={lines.map(line => ({
          value: line.id,
          label: line.description,
          description: joinDetails(
            line.sku,
            formatAmount(line.creditableAmount),
          ),
        }))}
      />
      <FieldRow>
        <NumberField
          name="qty"
          label={t('qty')}
          hint={t('limit', {limit: formatQty(creditableQty)})}
        />
        <NumberField
          name="amount"
          label={t('lineAmount')}
          hint={t('amountLimit', {limit: formatAmount(creditableAmount)})}
        />
      </FieldRow>
    </>
  );
}

export default function CreditNoteDialog({invoice: currentInvoice, onClose}) {
  const {t} = useTranslation('invoices', {keyPrefix: 'credit'});
  const dispatch = useDispatch();
  const formatAmount = useMoneyFormatter();
  // Every attempt has the same id and invoice, so a retry after a lost response repeats the same request.
  const [id] = useState(createUuid);
  const [invoice] = useState(currentInvoice);
  const {creditableFreight, creditableTotal} = invoice;
  const lines = invoice.lines.filter(line => line.creditableAmount > 0);
  const scopes = compact([
    lines.length > 0 && 'line',
    creditableFreight > 0 && 'freight',
    'all',
  ]);

  async function issueCreditNote(values) {
    const {number, grandTotal} = await dispatch(
      sendWrite({
        url: `/invoices/${invoice.id}/credit-notes`,
        data: {...buildCreditRequest(invoice, values), id},
      }),
    );
    showSuccessToast(t('issued', {number, amount: formatAmount(grandTotal)}));
  }

  return (
    <FormDialog
      title={t('title', {number: invoice.number})}
      schema={creditFormSchema}
      initialValues={{
        scope: scopes[0],
        id: lines[0]?.id,
        qty: null,
        amount: null,
        freightAmount: creditableFreight,
        reason: '',
      }}
      submitLabel={t('confirm')}
      onSubmit={issueCreditNote}
      onClose={onClose}>
      {({values}) => (
        <>
          <AppText variant="caption">{t('hint')}</AppText>
          <SelectField
            name="scope"
            label={t('scope')}
            options={scopes.map(value => ({
              value,
              label: t(`scopes.${value}`),
            }))}
          />
          {values.scope === 'line' && (
            <LineFields lines={lines} lineId={values.id} />
          )}
          {values.scope === 'freight' && (
            <NumberField
              name="freightAmount"
              label={t('freightAmount')}
              hint={t('amountLimit', {limit: formatAmount(creditableFreight)})}
            />
          )}
          {values.scope === 'all' && (
            <KeyValueRow
              isEmphasized
              label={t('fullAmount')}
              value={formatAmount(creditableTotal)}
            />
          )}
          <TextField name="reason" label={t('reason')} hint={t('reasonHint')} />
        </>
      )}
    </FormDialog>
  );
}

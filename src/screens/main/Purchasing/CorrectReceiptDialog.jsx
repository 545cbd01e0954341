import {formatPackName} from '@aisleworks/domain/common/packs.js';
import {receiptCorrectionSchema} from '@aisleworks/domain/features/purchasing/receiptCorrection.js';
import {pick} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useTransactionWriter from '../../../hooks/records/useTransactionWriter.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import {describeReceiptCost} from './describeReceiptCost.js';

/** Corrects one `line` of `GET /purchase-orders/:id/receipt-lines`. */
export default function CorrectReceiptDialog({line, warehouseId, onClose}) {
  const {t} = useTranslation('receive');
  const writeTransaction = useTransactionWriter();
  // Untouched fields are not sent, so that a colleague's correction of them stays.
  const [changedFields] = useState(() => new Set());
  const cost = describeReceiptCost(line);
  const lineFields = ['qty', 'lotOrSerial', cost.field];

  async function correctLine(values) {
    lineFields
      .filter(field => values[field] !== line[field])
      .forEach(field => changedFields.add(field));
    const changes = pick(values, [...changedFields, 'binId', 'reason']);
    await writeTransaction({
      type: 'receiptCorrection',
      warehouseId,
      refId: line.txnId,
      entryId: line.id,
      ...changes,
    });
    showSuccessToast(t('corrections.saved'));
  }

  return (
    <FormDialog
      title={t('corrections.dialogTitle', {sku: line.sku})}
      schema={receiptCorrectionSchema}
      initialValues={{...pick(line, lineFields), binId: null, reason: ''}}
      submitLabel={t('corrections.save')}
      onSubmit={correctLine}
      onClose={onClose}>
      <AppText>{t('corrections.message')}</AppText>
      <FieldRow>
        <NumberField
          name="qty"
          label={t('common:fields.qty')}
          hint={
            line.packName &&
            t('corrections.qtyHint', {
              uom: line.uom,
              packQty: line.packQty,
              pack: formatPackName(line.packName),
            })
          }
        />
        <NumberField name={cost.field} label={cost.label} />
      </FieldRow>
      {line.lotOrSerial ? (
        <TextField name="lotOrSerial" label={t('common:fields.lotOrSerial')} />
      ) : null}
      <SelectField
        isClearable
        name="binId"
        label={t('corrections.bin')}
        hint={t('corrections.binHint')}
        url="/bins"
        params={{warehouseId}}
        buildOption={bin => ({label: bin.code})}
      />
      <TextField name="reason" label={t('common:fields.reason')} />
    </FormDialog>
  );
}

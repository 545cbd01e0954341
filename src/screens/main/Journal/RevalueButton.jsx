import {revaluationInputSchema} from '@aisleworks/domain/features/journal/revaluation.js';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import DialogButton from '../../../components/base/DialogButton.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useTransactionWriter from '../../../hooks/records/useTransactionWriter.js';
import {usePriceFormatter} from '../../../hooks/session/useMoneyFormatter.js';
import useSession from '../../../hooks/session/useSession.js';
import {showSuccessToast} from '../../../utils/toasts.js';

function RevalueDialog({item: {id: itemId, sku}, onClose}) {
  const {t} = useTranslation('journal');
  const writeTransaction = useTransactionWriter();
  const formatPrice = usePriceFormatter();
  const {data: details} = useResource(`/items/${itemId}`);

  async function revalueItem(values) {
    await writeTransaction({type: 'revaluation', itemId, ...values});
    showSuccessToast(
      t('revalue.done', {sku, cost: formatPrice(values.unitCost)}),
    );
  }

  return (
    <FormDialog
      title={t('revalue.title', {sku})}
      schema={revaluationInputSchema}
      initialValues={{unitCost: null, reason: ''}}
      submitLabel={t('revalue.confirm')}
      onSubmit={revalueItem}
      onClose={onClose}>
      <AppText>{t('revalue.message')}</AppText>
      <NumberField
        name="unitCost"
        label={t('revalue.unitCost')}
        hint={
          details &&
          t('revalue.current', {cost: formatPrice(details.averageCost)})
        }
      />
      <TextField name="reason" label={t('common:fields.reason')} />
    </FormDialog>
  );
}

export default function RevalueButton({item}) {
  const {t} = useTranslation('journal');
  const {isOnline} = useSession();
  if (item.kind === 'service') {
    return null;
  }
  return (
    <DialogButton
      isCompact
      variant="outline"
      icon="scale-balance"
      label={t('revalue.button')}
      disabled={!isOnline}
      renderDialog={onClose => <RevalueDialog item={item} onClose={onClose} />}
    />
  );
}

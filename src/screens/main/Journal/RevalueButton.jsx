import {revaluationInputSchema} from '@aisleworks/domain/features/journal/revaluation.js';
import {memoize} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useResource from '../../../hooks/records/useResource.js';
import {usePriceFormatter} from '../../../hooks/session/useMoneyFormatter.js';
import useSession from '../../../hooks/session/useSession.js';
import {sendWrite} from '../../../redux/api.js';
import {showSuccessToast} from '../../../utils/toasts.js';

function RevalueDialog({item: {id: itemId, sku}, onClose}) {
  const {t} = useTranslation('journal');
  const dispatch = useDispatch();
  const formatPrice = usePriceFormatter();
  const {data: details} = useResource(`/items/${itemId}`);
  // A retry repeats its id. Corrected values get another, and that revaluation replaces the first.
  const [getTransactionId] = useState(() => memoize(() => createUuid()));

  async function revalueItem(values) {
    const id = getTransactionId(JSON.stringify(values));
    await dispatch(
      sendWrite({
        url: '/stock-txns',
        data: {id, type: 'revaluation', itemId, ...values},
      }),
    );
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
  const [isOpen, setIsOpen] = useState(false);
  if (item.kind === 'service') {
    return null;
  }
  return (
    <>
      <AppButton
        isCompact
        variant="outline"
        icon="scale-balance"
        label={t('revalue.button')}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RevalueDialog item={item} onClose={() => setIsOpen(false)} />}
    </>
  );
}

import {conversionSchema} from '@aisleworks/domain/features/sales/quotes.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppText from '../../../components/base/AppText.jsx';
import DateField from '../../../components/form/DateField.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import TextField from '../../../components/form/TextField.jsx';
import {sendWrite} from '../../../redux/api.js';
import {showSuccessToast} from '../../../utils/toasts.js';

export default function ConvertQuoteDialog({quote, onClose}) {
  const {t} = useTranslation('sales');
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function openOrder(id, message) {
    showSuccessToast(message);
    navigation.push('SalesOrder', {id});
  }

  async function convertQuote(values) {
    try {
      const {id, number} = await dispatch(
        sendWrite({
          url: `/quotes/${quote.id}/convert`,
          data: {...values, revision: quote.revision},
        }),
      );
      openOrder(id, t('conversion.done', {number}));
    } catch (error) {
      // An earlier attempt whose response was lost, or another user, has created the order.
      if (error.code !== 'QUOTE_ALREADY_CONVERTED') {
        throw error;
      }
      const {salesOrderId, salesOrderNumber} = error.details;
      openOrder(
        salesOrderId,
        t('conversion.alreadyDone', {number: salesOrderNumber}),
      );
    }
  }

  return (
    <FormDialog
      title={t('conversion.title', {number: quote.number})}
      submitLabel={t('conversion.confirm')}
      schema={conversionSchema}
      initialValues={{
        customerReference: quote.customerReference,
        dueDate: null,
      }}
      onSubmit={convertQuote}
      onClose={onClose}>
      <AppText>{t('conversion.message')}</AppText>
      <TextField
        isCode
        name="customerReference"
        label={t('common:fields.customerReference')}
      />
      <DateField name="dueDate" label={t('common:fields.dueDate')} />
    </FormDialog>
  );
}

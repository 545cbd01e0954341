import {conversionSchema} from '@aisleworks/domain/features/sales/quotes.js';
import {SALES_ORDER_ACTIONS} from '@aisleworks/domain/features/sales/salesOrders.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import DateField from '../../../components/form/DateField.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useRecordEditor from '../../../components/form/useRecordEditor.jsx';
import {showSuccessToast} from '../../../utils/toasts.js';

export default function ConvertQuoteDialog({quote, onClose}) {
  const {t} = useTranslation('sales');
  const navigation = useNavigation();
  const {saveRecord, mergeDialog} = useRecordEditor({
    url: '/sales-orders',
    schema: conversionSchema,
    editableStatuses: SALES_ORDER_ACTIONS.edit,
    createRequest: {
      url: `/quotes/${quote.id}/convert`,
      data: {revision: quote.revision},
    },
  });

  async function convertQuote(values) {
    const {id, number} = await saveRecord(values);
    showSuccessToast(t('conversion.done', {number}));
    navigation.push('SalesOrder', {id});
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
      {mergeDialog}
    </FormDialog>
  );
}

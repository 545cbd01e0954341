import {codeField} from '@aisleworks/domain/common/fields.js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {z} from 'zod';
import AppText from '../../../components/base/AppText.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import TextField from '../../../components/form/TextField.jsx';
import {sendWrite} from '../../../redux/api.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import {buildResolveRequest} from './ExceptionActions.jsx';

const replacementSchema = z.object({orderNumber: codeField});

/** Posts the lost work of an order that the backup lacks on the order that was entered in its place. */
export default function ReplacementOrderDialog({exception, onClose}) {
  const {t} = useTranslation('exceptions');
  const dispatch = useDispatch();

  async function postOnOrder({orderNumber}) {
    await dispatch(
      sendWrite(buildResolveRequest(exception, {action: 'post', orderNumber})),
    );
    showSuccessToast(t('postedToast'));
  }

  return (
    <FormDialog
      title={t('replacement.title', {number: exception.refNumber})}
      schema={replacementSchema}
      initialValues={{orderNumber: ''}}
      submitLabel={t('replacement.submit')}
      onSubmit={postOnOrder}
      onClose={onClose}>
      <AppText>
        {t('replacement.message', {number: exception.refNumber})}
      </AppText>
      <TextField
        name="orderNumber"
        label={t('replacement.label')}
        autoCapitalize="characters"
      />
    </FormDialog>
  );
}

import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AsyncDialogButton from '../../../components/base/AsyncDialogButton.jsx';
import {sendRequest} from '../../../redux/requests.js';
import EmailDialog from './EmailDialog.jsx';

/** E-mails the PDF of `record` through the route `url`. `documentType` selects the texts for a draft. */
export default function EmailButton({url, documentType, record}) {
  const {t} = useTranslation('documents');
  const dispatch = useDispatch();
  return (
    <AsyncDialogButton
      icon="email-outline"
      label={t('email.button')}
      loadData={() => dispatch(sendRequest({url}))}
      renderDialog={(preview, onClose) => (
        <EmailDialog
          url={url}
          documentType={documentType}
          record={record}
          preview={preview}
          onClose={onClose}
        />
      )}
    />
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {sendRequest} from '../../../redux/requests.js';
import {showErrorToast} from '../../../utils/toasts.js';
import EmailDialog from './EmailDialog.jsx';

/** E-mails the PDF of `record` through the route `url`. `documentType` selects the texts for a draft. */
export default function EmailButton({url, documentType, record}) {
  const {t} = useTranslation('documents');
  const dispatch = useDispatch();
  const {isOnline} = useSession();
  const [isLoading, setIsLoading] = useState(false);
  const [preview, setPreview] = useState(null);

  async function openDialog() {
    setIsLoading(true);
    try {
      setPreview(await dispatch(sendRequest({url})));
    } catch (error) {
      showErrorToast(error, openDialog);
    } finally {
      setIsLoading(false);
    }
  }

  return (
    <>
      <AppButton
        isCompact
        variant="outline"
        icon="email-outline"
        label={t('email.button')}
        disabled={!isOnline}
        isLoading={isLoading}
        onPress={openDialog}
      />
      {preview && (
        <EmailDialog
          url={url}
          documentType={documentType}
          record={record}
          preview={preview}
          onClose={() => setPreview(null)}
        />
      )}
    </>
  );
}

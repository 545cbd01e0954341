import {documentEmailSchema} from '@aisleworks/domain/features/documents/documents.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useSession from '../../../hooks/session/useSession.js';
import {sendWrite} from '../../../redux/api.js';
import {FILE_TRANSFER_TIMEOUT_MS} from '../../../services/http/httpClient.js';
import {showSuccessToast} from '../../../utils/toasts.js';

/** E-mails the PDF of `record` through the route `url`, by default to the partner at `partnerUrl`. */
export default function EmailButton({url, partnerUrl, record}) {
  const {t} = useTranslation('documents');
  const dispatch = useDispatch();
  const {user, isOnline} = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const partner = useResource(isOpen && partnerUrl);
  const isLoading = isOpen && !partner.data && !partner.error;

  async function sendEmail(values) {
    await dispatch(
      sendWrite({
        url,
        data: {...values, version: record.version},
        timeout: FILE_TRANSFER_TIMEOUT_MS,
      }),
    );
    showSuccessToast(t('email.sent', {name: record.number, to: values.to}));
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
        onPress={() => setIsOpen(true)}
      />
      {isOpen && !isLoading && (
        <FormDialog
          title={t('email.title', {name: record.number})}
          schema={documentEmailSchema}
          initialValues={{to: partner.data?.email ?? '', message: ''}}
          submitLabel={t('email.send')}
          onSubmit={sendEmail}
          onClose={() => setIsOpen(false)}>
          <TextField isCode name="to" inputMode="email" label={t('email.to')} />
          <TextField multiline name="message" label={t('email.message')} />
          <AppText variant="caption">
            {t('email.attachment', {email: user.email})}
          </AppText>
        </FormDialog>
      )}
    </>
  );
}

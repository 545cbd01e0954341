import {
  describeCharacters,
  documentEmailSchema,
} from '@aisleworks/domain/features/documents/documents.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import AppText from '../../../components/base/AppText.jsx';
import Notice from '../../../components/base/Notice.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import TextField from '../../../components/form/TextField.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {sendWrite} from '../../../redux/api.js';
import {FILE_TRANSFER_TIMEOUT_MS} from '../../../services/http/httpClient.js';
import {formatTimestamp} from '../../../utils/format.js';
import {showSuccessToast} from '../../../utils/toasts.js';

const STATE_TONES = {
  sending: 'info',
  sent: 'neutral',
  failed: 'warning',
  unconfirmed: 'warning',
};

/** The form of EmailButton. `preview` is the response of `GET url`. */
export default function EmailDialog({
  url,
  documentType,
  record,
  preview,
  onClose,
}) {
  const {t} = useTranslation('documents', {keyPrefix: 'email'});
  const dispatch = useDispatch();
  const {user} = useSession();
  const {lastEmail, unprintableCharacters} = preview;
  const hasUnprintable = unprintableCharacters.length > 0;
  const name = record.number;
  // The id makes a retry after a lost response report the first message instead of sending another.
  const [id, setId] = useState(createUuid);
  const [openedRecord] = useState(record);
  const wasDraft = openedRecord.status === 'draft';
  // A colleague's edit must not be sent unseen, but issuing the draft leaves its content as it was.
  const isIssued = wasDraft && record.status !== 'draft';
  const version = openedRecord.version + (isIssued ? 1 : 0);

  async function sendEmail(values) {
    try {
      const {to, status} = await dispatch(
        sendWrite({
          url,
          data: {
            ...values,
            id,
            version,
            allowsUnprintable: hasUnprintable,
          },
          timeout: FILE_TRANSFER_TIMEOUT_MS,
        }),
      );
      showSuccessToast(
        t('sent', {name, to, context: wasDraft ? status : undefined}),
      );
    } catch (error) {
      // The user now knows that it may have arrived, so another press asks for a second message.
      if (error.code === 'MAIL_UNCONFIRMED') {
        setId(createUuid());
      }
      throw error;
    }
  }

  return (
    <FormDialog
      title={t('title', {name})}
      schema={documentEmailSchema}
      initialValues={{to: preview.to ?? '', message: ''}}
      submitLabel={t('send')}
      onSubmit={sendEmail}
      onClose={onClose}>
      {lastEmail && (
        <Notice
          tone={STATE_TONES[lastEmail.state]}
          message={t(`last.${lastEmail.state}`, {
            to: lastEmail.to,
            time: formatTimestamp(lastEmail.startedAt),
          })}
        />
      )}
      {hasUnprintable && (
        <Notice
          tone="warning"
          message={t('unprintable', {
            characters: describeCharacters(unprintableCharacters),
          })}
        />
      )}
      {record.status === 'draft' && (
        <Notice message={t(`draft.${documentType}`)} />
      )}
      <TextField isCode name="to" inputMode="email" label={t('to')} />
      <TextField multiline name="message" label={t('message')} />
      <AppText variant="caption">
        {t('attachment', {email: user.email})}
      </AppText>
    </FormDialog>
  );
}

import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {documentEmailSchema} from '@aisleworks/domain/features/documents/documents.js';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import {z} from 'zod';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import BulkButton from '../../../components/lists/BulkButton.jsx';
import {FILE_TRANSFER_TIMEOUT_MS} from '../../../services/http/httpClient.js';

const schema = documentEmailSchema
  .pick({message: true})
  .extend({sendsAgain: z.boolean()});

/** Returns the slot component that e-mails each selected record of `url` to its partner. `statuses` may limit them. */
export default function createBulkEmailButton(url, documentType, statuses) {
  function buildRequest(record, {message, sendsAgain}) {
    if (statuses) {
      assertStatus(record, statuses);
    }
    return {
      url: `${url}/${record.id}/email`,
      // With the record's id, two users who start the same run at once send one message.
      data: {
        id: sendsAgain ? createUuid() : record.id,
        version: record.version,
        message,
        isFirstOnly: !sendsAgain,
      },
      timeout: FILE_TRANSFER_TIMEOUT_MS,
    };
  }

  return function BulkEmailButton({selection}) {
    const {t} = useTranslation('documents');
    return (
      <BulkButton
        selection={selection}
        icon="email-outline"
        label={t('email.button')}
        message={t(`bulk.emailMessages.${documentType}`)}
        schema={schema}
        initialValues={{message: '', sendsAgain: false}}
        buildRequest={buildRequest}>
        <TextField multiline name="message" label={t('email.message')} />
        <CheckboxField name="sendsAgain" label={t('bulk.sendsAgain')} />
      </BulkButton>
    );
  };
}

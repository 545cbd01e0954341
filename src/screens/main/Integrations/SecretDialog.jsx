import {useTranslation} from 'react-i18next';
import AppDialog from '../../../components/base/AppDialog.jsx';
import AppText from '../../../components/base/AppText.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useResource from '../../../hooks/records/useResource.js';
import CopyableText from './CopyableText.jsx';

export default function SecretDialog({webhookUrl, onClose}) {
  const {t} = useTranslation('integrations');
  const query = useResource(`${webhookUrl}/secret`);

  return (
    <AppDialog
      title={t('webhooks.secret')}
      closeLabel={t('common:close')}
      onClose={onClose}
      actions={
        <WriteButton
          isCompact
          variant="danger"
          label={t('webhooks.rotate')}
          request={{url: `${webhookUrl}/rotate-secret`}}
          question={{
            title: t('webhooks.rotateTitle'),
            message: t('webhooks.rotateMessage'),
          }}
          successMessage={t('webhooks.rotated')}
        />
      }>
      <AppText>{t('webhooks.secretHint')}</AppText>
      {query.data ? (
        <CopyableText label={t('webhooks.secret')} text={query.data.secret} />
      ) : (
        <QueryStatus query={query} />
      )}
    </AppDialog>
  );
}

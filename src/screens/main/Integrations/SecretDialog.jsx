import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import AppDialog from '../../../components/AppDialog.jsx';
import AppText from '../../../components/AppText.jsx';
import QueryStatus from '../../../components/QueryStatus.jsx';
import useConfirm from '../../../hooks/useConfirm.js';
import useResource from '../../../hooks/useResource.js';
import useWrite from '../../../hooks/useWrite.js';
import CopyableText from './CopyableText.jsx';

export default function SecretDialog({webhookUrl, onClose}) {
  const {t} = useTranslation('integrations');
  const confirm = useConfirm();
  const {runWrite, isWriting} = useWrite();
  const query = useResource(`${webhookUrl}/secret`);

  async function rotateSecret() {
    if (
      await confirm({
        title: t('webhooks.rotateTitle'),
        message: t('webhooks.rotateMessage'),
        confirmLabel: t('webhooks.rotate'),
        isDestructive: true,
      })
    ) {
      runWrite(
        {url: `${webhookUrl}/rotate-secret`},
        {successMessage: t('webhooks.rotated')},
      );
    }
  }

  return (
    <AppDialog
      title={t('webhooks.secret')}
      closeLabel={t('common:close')}
      onClose={onClose}
      actions={
        <AppButton
          isCompact
          variant="danger"
          label={t('webhooks.rotate')}
          isLoading={isWriting}
          onPress={rotateSecret}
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

import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import Badge from '../../../components/Badge.jsx';
import Card from '../../../components/Card.jsx';
import KeyValueRow from '../../../components/KeyValueRow.jsx';
import RecordListScreen from '../../../components/records/RecordListScreen.jsx';
import useConfirm from '../../../hooks/useConfirm.js';
import useSession from '../../../hooks/useSession.js';
import useWrite from '../../../hooks/useWrite.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';

function ApiKeyCard({apiKey}) {
  const {t} = useTranslation('integrations');
  const {isOnline} = useSession();
  const confirm = useConfirm();
  const {runWrite, isWriting} = useWrite();
  const {id, name, active, lastUsedAt} = apiKey;

  async function revokeKey() {
    if (
      await confirm({
        title: t('keys.revokeTitle', {name}),
        message: t('keys.revokeMessage'),
        confirmLabel: t('keys.revoke'),
        isDestructive: true,
      })
    ) {
      runWrite(
        {url: `/api-keys/${id}/revoke`},
        {successMessage: t('keys.revokedMessage', {name})},
      );
    }
  }

  return (
    <Card
      title={name}
      subtitle={joinDetails(
        t(`common:roles.${apiKey.role}`),
        apiKey.warehouseName,
      )}
      trailing={
        active ? (
          <Badge
            tone="success"
            icon="check"
            label={t('common:record.active')}
          />
        ) : (
          <Badge icon="cancel" label={t('keys.revoked')} />
        )
      }
      actions={
        active && (
          <AppButton
            isCompact
            variant="danger"
            label={t('keys.revoke')}
            disabled={!isOnline}
            isLoading={isWriting}
            onPress={revokeKey}
          />
        )
      }>
      <KeyValueRow
        label={t('keys.created')}
        value={formatTimestamp(apiKey.createdAt)}
      />
      <KeyValueRow
        label={t('keys.lastUsed')}
        value={lastUsedAt ? formatTimestamp(lastUsedAt) : t('keys.neverUsed')}
      />
    </Card>
  );
}

export default function ApiKeyListScreen({navigation}) {
  const {t} = useTranslation('integrations', {keyPrefix: 'keys'});
  return (
    <RecordListScreen
      title={t('title')}
      url="/api-keys"
      searchLabel={t('search')}
      renderRecord={apiKey => <ApiKeyCard apiKey={apiKey} />}
      createAction={{
        label: t('new'),
        onPress: () => navigation.navigate('ApiKeyForm'),
      }}
      empty={{icon: 'key-outline', title: t('empty')}}
    />
  );
}

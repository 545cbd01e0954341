import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import RecordListScreen from '../../../components/records/RecordListScreen.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';

function ApiKeyCard({apiKey}) {
  const {t} = useTranslation('integrations');
  const {id, name, active, lastUsedAt} = apiKey;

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
          <WriteButton
            isCompact
            variant="danger"
            label={t('keys.revoke')}
            request={{url: `/api-keys/${id}/revoke`}}
            question={{
              title: t('keys.revokeTitle', {name}),
              message: t('keys.revokeMessage'),
            }}
            successMessage={t('keys.revokedMessage', {name})}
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

import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {describeRoles} from '../../../utils/describeRoles.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import TakeOverKeyButton from './TakeOverKeyButton.jsx';

export default function ApiKeyCard({apiKey}) {
  const {t} = useTranslation('integrations');
  const {user} = useSession();
  const {id, name, active, lastUsedAt} = apiKey;

  return (
    <Card
      title={name}
      subtitle={joinDetails(describeRoles(apiKey), apiKey.warehouseName)}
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
          <>
            {apiKey.ownerId !== user.id && (
              <TakeOverKeyButton apiKey={apiKey} />
            )}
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
          </>
        )
      }>
      <KeyValueRow
        label={t('common:fields.ownerName')}
        value={apiKey.ownerName ?? t('keys.noOwner')}
      />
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

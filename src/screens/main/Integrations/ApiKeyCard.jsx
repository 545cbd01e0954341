import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import {describeRoles} from '../../../utils/describeRoles.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import ApiKeyActions from './ApiKeyActions.jsx';
import {renderApiKeyStatus} from './integrationColumns.jsx';

export default function ApiKeyCard({apiKey}) {
  const {t} = useTranslation('integrations');
  const {name, active, lastUsedAt} = apiKey;

  return (
    <Card
      title={name}
      subtitle={joinDetails(describeRoles(apiKey), apiKey.warehouseName)}
      trailing={renderApiKeyStatus(apiKey)}
      actions={active && <ApiKeyActions apiKey={apiKey} />}>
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

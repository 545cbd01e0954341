import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import {
  describeEventTypes,
  renderWebhookStatus,
} from './integrationColumns.jsx';

export default function WebhookCard({webhook, ...cardProps}) {
  const {t} = useTranslation('integrations');
  return (
    <Card
      title={webhook.name}
      subtitle={webhook.url}
      trailing={renderWebhookStatus(webhook)}
      {...cardProps}>
      <AppText>{describeEventTypes(webhook)}</AppText>
      <QuantityStrip
        values={[
          [t('common:status.pending'), webhook.pendingCount],
          [t('common:status.failed'), webhook.failedCount],
        ]}
      />
    </Card>
  );
}

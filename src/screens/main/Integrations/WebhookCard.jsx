import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import {joinDetails} from '../../../utils/format.js';

export default function WebhookCard({webhook, ...cardProps}) {
  const {t} = useTranslation('integrations');
  return (
    <Card
      title={webhook.name}
      subtitle={webhook.url}
      trailing={
        webhook.active ? (
          <Badge tone="success" icon="check" label={t('webhooks.on')} />
        ) : (
          <Badge icon="pause" label={t('webhooks.off')} />
        )
      }
      {...cardProps}>
      <AppText>
        {joinDetails(...webhook.eventTypes.map(type => t(`events.${type}`)))}
      </AppText>
      <QuantityStrip
        values={[
          [t('common:status.pending'), webhook.pendingCount],
          [t('common:status.failed'), webhook.failedCount],
        ]}
      />
    </Card>
  );
}

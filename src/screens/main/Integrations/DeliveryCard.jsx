import {isSuccessStatus} from '@aisleworks/domain/features/integrations/webhooks.js';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import {formatTimestamp} from '../../../utils/format.js';

export default function DeliveryCard({delivery, onPress}) {
  const {t} = useTranslation('integrations');
  const {
    failureReason,
    responseStatus,
    attemptCount,
    lastAttemptAt,
    nextAttemptAt,
  } = delivery;
  const result = failureReason
    ? t(`deliveries.failures.${failureReason}`)
    : responseStatus && t('deliveries.response', {status: responseStatus});
  const hasFailedResend =
    delivery.status === 'delivered' && !isSuccessStatus(responseStatus);
  return (
    <Card
      title={t(`events.${delivery.eventType}`)}
      subtitle={formatTimestamp(delivery.createdAt)}
      trailing={<StatusBadge status={delivery.status} />}
      onPress={onPress}>
      <KeyValueRow
        label={t(
          hasFailedResend ? 'deliveries.resendFailed' : 'deliveries.result',
        )}
        value={result}
      />
      {attemptCount > 1 && (
        <>
          <KeyValueRow label={t('deliveries.attempts')} value={attemptCount} />
          <KeyValueRow
            label={t('deliveries.lastAttempt')}
            value={formatTimestamp(lastAttemptAt)}
          />
        </>
      )}
      <KeyValueRow
        label={t('deliveries.nextAttempt')}
        value={nextAttemptAt && formatTimestamp(nextAttemptAt)}
      />
    </Card>
  );
}

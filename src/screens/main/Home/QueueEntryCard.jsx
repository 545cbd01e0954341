import {getUserName} from '@aisleworks/domain/common/users.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import TransactionLines from '../../../components/records/TransactionLines.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {
  findAuthorSession,
  selectEnrolment,
} from '../../../redux/auth/authSlice.js';
import {
  isAboveThreshold,
  isFailing,
} from '../../../redux/queue/queueDependencies.js';
import {describeTransaction} from '../../../utils/describeStock.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import BadgeApprovalButton from './BadgeApprovalButton.jsx';
import QueueEntryActions from './QueueEntryActions.jsx';

const ENTERED_FIELDS = ['reason', 'carrier', 'trackingNo', 'conditionNote'];

export default function QueueEntryCard({entry, isBlocked}) {
  const {t} = useTranslation('home');
  const {user, isPermitted} = useSession();
  const {state} = useWarehouse();
  const hasSession = useSelector(reduxState =>
    Boolean(findAuthorSession(reduxState, entry)),
  );
  const {transaction, syncState, rejection, refNumber} = entry;
  const {title, detail} = describeTransaction(state, transaction);
  const isOwn = entry.user.id === user.id;
  const status = isFailing(entry) ? 'failed' : syncState;
  const canApproveHere =
    Boolean(useSelector(selectEnrolment)) &&
    isAboveThreshold(entry) &&
    isPermitted('moveStock');
  const canRetry = isOwn && Boolean(rejection);
  // An author who has left or was deactivated cannot discard their work, so a manager may.
  const isUnsendable =
    isFailing(entry) || (!hasSession && syncState !== 'awaitingApproval');
  const canDiscard = canRetry || (isUnsendable && isPermitted('manage'));

  return (
    <Card
      title={title}
      subtitle={joinDetails(
        refNumber,
        state.get('customers', transaction.customerId)?.name,
        detail,
        formatTimestamp(transaction.createdAt),
        !isOwn && getUserName(entry.user),
      )}
      tone={rejection ? 'danger' : undefined}
      trailing={<StatusBadge status={isBlocked ? 'waiting' : status} />}
      actions={
        canApproveHere ? (
          <BadgeApprovalButton transaction={transaction} />
        ) : (
          canDiscard && <QueueEntryActions entry={entry} canRetry={canRetry} />
        )
      }>
      {rejection ? <AppText>{getErrorMessage(rejection)}</AppText> : null}
      {rejection && <TransactionLines lines={transaction.lines} />}
      {rejection &&
        ENTERED_FIELDS.map(field => (
          <KeyValueRow
            key={field}
            label={t(`common:fields.${field}`)}
            value={transaction[field]}
          />
        ))}
      {isFailing(entry) && (
        <AppText variant="caption">{t('queue.failing')}</AppText>
      )}
      {isAboveThreshold(entry) && (
        <AppText variant="caption">{t('common:aboveThreshold')}</AppText>
      )}
      {isBlocked && <AppText variant="caption">{t('queue.blocked')}</AppText>}
      {!hasSession && (
        <AppText variant="caption">
          {t('queue.needsAuthor', {name: getUserName(entry.user)})}
        </AppText>
      )}
    </Card>
  );
}

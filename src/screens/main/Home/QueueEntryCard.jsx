import {getUserName} from '@aisleworks/domain/masterData/users.js';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import AppButton from '../../../components/AppButton.jsx';
import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import StatusBadge from '../../../components/StatusBadge.jsx';
import TransactionLines from '../../../components/TransactionLines.jsx';
import useConfirm from '../../../hooks/useConfirm.js';
import useSession from '../../../hooks/useSession.js';
import useWarehouse from '../../../hooks/useWarehouse.js';
import {findSession} from '../../../redux/authSlice.js';
import {discardEntry, retryEntry} from '../../../redux/queueActions.js';
import {describeTransaction} from '../../../utils/describeStock.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import {getOverReceiptAction} from '../../../utils/overReceipt.js';

export default function QueueEntryCard({entry, isBlocked}) {
  const {t} = useTranslation('home');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const {user, isPermitted} = useSession();
  const {state} = useWarehouse();
  const hasSession = useSelector(reduxState =>
    Boolean(findSession(reduxState, entry.serverUrl, entry.user.id)),
  );
  const {transaction, syncState, rejection, refNumber} = entry;
  const {title, detail} = describeTransaction(state, transaction);
  const isOwn = entry.user.id === user.id;
  const canRetry = isOwn && syncState === 'rejected';
  // An author who was deactivated can never send or discard their work, so a manager may.
  const canDiscard =
    canRetry || (!hasSession && syncState !== 'held' && isPermitted('manage'));

  async function confirmDiscard() {
    if (
      await confirm({
        title: t('queue.discardTitle'),
        message: t('queue.discardMessage'),
        confirmLabel: t('common:discard'),
        isDestructive: true,
      })
    ) {
      dispatch(discardEntry(entry, user.id));
    }
  }

  const [retryLabel, retryOverrides] =
    rejection?.code === 'OVER_RECEIPT'
      ? getOverReceiptAction(user)
      : ['common:retry'];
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
      tone={syncState === 'rejected' ? 'danger' : undefined}
      trailing={<StatusBadge status={isBlocked ? 'waiting' : syncState} />}
      actions={
        canDiscard && (
          <>
            <AppButton
              isCompact
              variant="outline"
              label={t('common:discard')}
              onPress={confirmDiscard}
            />
            {canRetry && rejection.code !== 'TRANSACTION_DECLINED' && (
              <AppButton
                isCompact
                label={t(retryLabel)}
                onPress={() => dispatch(retryEntry(entry, retryOverrides))}
              />
            )}
          </>
        )
      }>
      {rejection ? <AppText>{getErrorMessage(rejection)}</AppText> : null}
      {syncState === 'rejected' && (
        <TransactionLines lines={transaction.lines} />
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

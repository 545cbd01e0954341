import {THRESHOLD_TYPES} from '@aisleworks/domain/features/inventory/approvalThreshold.js';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import TransactionLines from '../../../components/records/TransactionLines.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {
  describeLot,
  describeTransaction,
} from '../../../utils/describeStock.js';
import {
  formatDate,
  formatTimestamp,
  joinDetails,
} from '../../../utils/format.js';
import ExceptionActions from './ExceptionActions.jsx';
import ReceiptLines from './ReceiptLines.jsx';
import VarianceLines from './VarianceLines.jsx';

const KIND_ICONS = {
  approval: 'progress-clock',
  discard: 'delete-alert-outline',
  earlyReceipt: 'truck-outline',
  lostWork: 'backup-restore',
  lateWork: 'clock-alert-outline',
  recount: 'clipboard-list-outline',
  shortPick: 'cart-remove',
  expiryConflict: 'calendar-alert',
  caseVariant: 'format-letter-case',
  shippedSerial: 'pound',
};

function describeSubject(state, {itemId, lotOrSerial, transaction}, lines) {
  const item = state.get('items', itemId);
  return item
    ? {
        title: item.name,
        detail: joinDetails(item.sku, describeLot(item, {lotOrSerial})),
      }
    : describeTransaction(state, {...transaction, lines});
}

function ApprovalLines({exception: {transaction, refNumber}}) {
  return THRESHOLD_TYPES.includes(transaction.type) ? (
    <VarianceLines transaction={transaction} />
  ) : (
    <ReceiptLines receipt={transaction} hasOrder={Boolean(refNumber)} />
  );
}

export default function ExceptionCard({exception, ...actionProps}) {
  const {t} = useTranslation('exceptions');
  const {state} = useWarehouse();
  const {kind, details, transaction, itemId, lotOrSerial, userName} = exception;
  const isOpen = exception.status === 'open';
  const lines = (transaction?.lines ?? [])
    .filter(line => !itemId || line.itemId === itemId)
    .map(line => ({qty: line.countedQty, ...line}));
  const {title, detail} = describeSubject(state, exception, lines);
  const message = t(`messages.${kind}`, {
    ...pick(details, ['binCode', 'otherCode', 'orderNumber']),
    context:
      (details.isOrderMissing && 'missingOrder') ||
      (details.followsWriteOff && 'writeOff') ||
      transaction?.type,
    number: exception.refNumber,
    palletCode: transaction?.palletCode,
    lotOrSerial,
    error: (details.error ?? t('messages.neverSent'))
      .trim()
      .replace(/([^.!?])$/, '$1.'),
    expiryDate: formatDate(details.expiryDate),
    recordedDate: formatDate(details.recordedDate),
  });
  return (
    <Card
      title={title}
      subtitle={joinDetails(exception.refNumber, detail)}
      trailing={
        isOpen ? (
          <Badge
            tone="warning"
            icon={KIND_ICONS[kind]}
            label={t(`kinds.${kind}`)}
          />
        ) : (
          <Badge
            icon="check"
            label={t(`resolutions.${exception.resolution}`)}
          />
        )
      }
      actions={
        isOpen && <ExceptionActions exception={exception} {...actionProps} />
      }>
      {(isOpen || kind !== 'approval') && (
        <Notice tone={isOpen ? 'warning' : 'neutral'} message={message} />
      )}
      {isOpen && kind === 'approval' ? (
        <ApprovalLines exception={exception} />
      ) : (
        <TransactionLines lines={lines} />
      )}
      <KeyValueRow
        label={t('common:fields.reason')}
        value={
          transaction?.declineReason ?? transaction?.reason ?? details.reason
        }
      />
      <KeyValueRow
        label={t('author')}
        value={joinDetails(
          details.authorName ?? userName,
          transaction?.createdAt &&
            formatTimestamp(transaction.occurredAt ?? transaction.createdAt),
        )}
      />
      {kind === 'lostWork' && (
        <>
          <KeyValueRow
            label={t('shippedWith')}
            value={joinDetails(transaction.carrier, transaction.trackingNo)}
          />
          <KeyValueRow
            label={t('documentNumber', {context: transaction.type})}
            value={details.documentNumber}
          />
        </>
      )}
      {kind === 'discard' && (
        <KeyValueRow
          label={t('discardedBy')}
          value={joinDetails(userName, formatTimestamp(exception.createdAt))}
        />
      )}
      {!isOpen && (
        <KeyValueRow
          label={t('resolvedBy')}
          value={joinDetails(
            exception.resolvedByName,
            formatTimestamp(exception.updatedAt),
          )}
        />
      )}
    </Card>
  );
}

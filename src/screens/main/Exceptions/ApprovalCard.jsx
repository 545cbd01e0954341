import {addDecimals, getRemainder} from '@aisleworks/domain/common/decimal.js';
import {listReceiveRows} from '@aisleworks/domain/features/purchasing/receiveTask.js';
import {AWAITING_APPROVAL} from '@aisleworks/domain/ledger/records.js';
import {keyBy, sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import CollapsedLines from '../../../components/base/CollapsedLines.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useWrite from '../../../hooks/records/useWrite.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';

/** Returns one row per item of the receipt, those that exceed the order first. */
function listApprovalRows(order, receipt) {
  const orderLinesByItemId = keyBy(order.lines, line => line.itemId);
  const rows = listReceiveRows(order, receipt)
    .filter(row => row.draftQty > 0)
    .map(row => ({
      ...orderLinesByItemId[row.itemId],
      ...row,
      excessQty: getRemainder(
        addDecimals(row.qtyReceived, row.draftQty),
        row.qtyOrdered,
      ),
    }));
  return sortBy(rows, [row => row.excessQty === 0]);
}

export default function ApprovalCard({receipt, onDecline}) {
  const {t} = useTranslation('manage');
  const {runWrite, isWriting} = useWrite();
  // The replica lacks an order that was closed while its receipt waited.
  const orderQuery = useResource(`/purchase-orders/${receipt.refId}`);
  const order = orderQuery.data;
  const isAwaitingApproval = receipt.status === AWAITING_APPROVAL;

  const approveReceipt = () =>
    runWrite(
      {
        url: `/stock-txns/${receipt.id}/approve`,
        expectedValues: {status: 'posted'},
      },
      {successMessage: t('approvals.approvedToast', {number: order.number})},
    );

  const renderRow = row => (
    <>
      <AppText>{joinDetails(row.itemName, row.sku)}</AppText>
      <QuantityStrip
        values={[
          [t('receive:ordered'), row.qtyOrdered],
          [t('receive:received'), row.qtyReceived],
          [t('receive:thisReceipt'), row.draftQty],
          [t('common:status.over'), row.excessQty],
        ]}
      />
    </>
  );

  if (!order) {
    return (
      <Card>
        <QueryStatus query={orderQuery} />
      </Card>
    );
  }
  return (
    <Card
      title={order.number}
      subtitle={order.supplierName}
      trailing={
        <Badge
          tone={isAwaitingApproval ? 'warning' : 'danger'}
          icon={isAwaitingApproval ? 'progress-clock' : 'close'}
          label={t(
            `approvals.${isAwaitingApproval ? 'awaitingApproval' : receipt.status}`,
          )}
        />
      }
      actions={
        isAwaitingApproval && (
          <>
            <AppButton
              isCompact
              variant="outline"
              label={t('approvals.decline')}
              onPress={() => onDecline({receipt, order})}
            />
            <AppButton
              isCompact
              label={t('approvals.approve')}
              isLoading={isWriting}
              onPress={approveReceipt}
            />
          </>
        )
      }>
      <KeyValueRow
        label={t('approvals.author')}
        value={joinDetails(
          receipt.userName,
          formatTimestamp(receipt.createdAt),
        )}
      />
      <KeyValueRow
        label={t('approvals.declinedBy')}
        value={receipt.decidedByName}
      />
      <KeyValueRow
        label={t('common:fields.reason')}
        value={receipt.declineReason}
      />
      <CollapsedLines
        lines={listApprovalRows(order, receipt)}
        renderLine={renderRow}
      />
    </Card>
  );
}

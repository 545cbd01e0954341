import {addDecimals, getRemainder} from '@aisleworks/domain/decimal.js';
import {listReceiveRows} from '@aisleworks/domain/tasks/receiveTask.js';
import {keyBy, sortBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppButton from '../../../components/AppButton.jsx';
import AppText from '../../../components/AppText.jsx';
import Badge from '../../../components/Badge.jsx';
import Card from '../../../components/Card.jsx';
import ReasonDialog from '../../../components/form/ReasonDialog.jsx';
import KeyValueRow from '../../../components/KeyValueRow.jsx';
import QuantityStrip from '../../../components/QuantityStrip.jsx';
import QueryStatus from '../../../components/QueryStatus.jsx';
import useResource from '../../../hooks/useResource.js';
import useWrite from '../../../hooks/useWrite.js';
import {sendWrite} from '../../../redux/api.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import {showSuccessToast} from '../../../utils/toasts.js';
import CollapsedLines from './CollapsedLines.jsx';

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

function DecisionButtons({receipt, order: {number}}) {
  const {t} = useTranslation('manage', {keyPrefix: 'approvals'});
  const dispatch = useDispatch();
  const {runWrite, isWriting} = useWrite();
  const [isDeclining, setIsDeclining] = useState(false);
  const url = `/stock-txns/${receipt.id}`;

  async function declineReceipt(reason) {
    await dispatch(sendWrite({url: `${url}/decline`, data: {reason}}));
    showSuccessToast(t('declinedToast', {number}));
  }

  return (
    <>
      <AppButton
        isCompact
        variant="outline"
        label={t('decline')}
        onPress={() => setIsDeclining(true)}
      />
      <AppButton
        isCompact
        label={t('approve')}
        isLoading={isWriting}
        onPress={() =>
          runWrite(
            {url: `${url}/approve`},
            {successMessage: t('approvedToast', {number})},
          )
        }
      />
      {isDeclining && (
        <ReasonDialog
          title={t('declineTitle')}
          message={t('declineMessage', {name: receipt.userName})}
          presets={t('declinePresets', {returnObjects: true})}
          submitLabel={t('decline')}
          onSubmit={declineReceipt}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </>
  );
}

export default function ApprovalCard({receipt}) {
  const {t} = useTranslation('manage');
  // The replica lacks an order that was closed while its receipt waited.
  const orderQuery = useResource(`/purchase-orders/${receipt.refId}`);
  const order = orderQuery.data;
  const isHeld = receipt.status === 'held';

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
          tone={isHeld ? 'warning' : 'danger'}
          icon={isHeld ? 'progress-clock' : 'close'}
          label={t(`approvals.${receipt.status}`)}
        />
      }
      actions={isHeld && <DecisionButtons receipt={receipt} order={order} />}>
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

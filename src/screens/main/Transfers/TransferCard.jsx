import {OPEN_TRANSFER_STATUSES} from '@aisleworks/domain/features/transfers/transferOrders.js';
import Card from '../../../components/base/Card.jsx';
import DueDateText from '../../../components/base/DueDateText.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import DeliveryNoteButton from './DeliveryNoteButton.jsx';
import {describeTransferRoute} from './transferWork.js';
import useTransferFigures from './useTransferFigures.js';

export default function TransferCard({order, ...cardProps}) {
  const listFigures = useTransferFigures();
  return (
    <Card
      title={order.number}
      subtitle={describeTransferRoute(order)}
      trailing={<StatusBadge status={order.status} />}
      actions={
        order.sentStock.length > 0 && <DeliveryNoteButton order={order} />
      }
      {...cardProps}>
      <QuantityStrip values={listFigures(order.lines)} />
      {OPEN_TRANSFER_STATUSES.includes(order.status) && (
        <DueDateText date={order.dueDate} />
      )}
    </Card>
  );
}

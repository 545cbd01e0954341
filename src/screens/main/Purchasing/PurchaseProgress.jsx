import {
  getNextDueDate,
  getQtyToReceive,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {useTranslation} from 'react-i18next';
import DueDateText from '../../../components/base/DueDateText.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatTotalQty} from '../../../utils/describeStock.js';

/** The quantities and the next due date of `lines`, in an order with `status`. */
export default function PurchaseProgress({lines, status}) {
  const {t} = useTranslation('receive');
  const {state} = useWarehouse();
  const formatTotal = getQty => formatTotalQty(lines, state, getQty);
  const isClosed = status === 'closed';
  return (
    <>
      <QuantityStrip
        values={[
          [t('ordered'), formatTotal(line => line.qtyOrdered)],
          [t('received'), formatTotal(line => line.qtyReceived)],
          [
            t(isClosed ? 'purchasing:notDelivered' : 'left'),
            formatTotal(getQtyToReceive),
          ],
        ]}
      />
      {!isClosed && <DueDateText date={getNextDueDate({lines})} />}
    </>
  );
}

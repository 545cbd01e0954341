import {
  getNextDueDate,
  sumPurchaseQuantities,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {useTranslation} from 'react-i18next';
import DueDateText from '../../../components/base/DueDateText.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';

/** The quantities and the next due date of `lines`, in an order with `status`. */
export default function PurchaseProgress({lines, status}) {
  const {t} = useTranslation('receive');
  const {qtyOrdered, qtyReceived, qtyRemaining} = sumPurchaseQuantities(lines);
  const isClosed = status === 'closed';
  return (
    <>
      <QuantityStrip
        values={[
          [t('ordered'), qtyOrdered],
          [t('received'), qtyReceived],
          [t(isClosed ? 'purchasing:notDelivered' : 'left'), qtyRemaining],
        ]}
      />
      {!isClosed && <DueDateText date={getNextDueDate({lines})} />}
    </>
  );
}

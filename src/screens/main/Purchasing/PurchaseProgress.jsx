import {
  getNextDueDate,
  getQtyToReceive,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {useTranslation} from 'react-i18next';
import DueDateText from '../../../components/base/DueDateText.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatTotalQty} from '../../../utils/describeStock.js';

/** Returns the ordered, received and remaining quantities of `lines`, in an order with `status`. */
export function usePurchaseFigures({lines, status}) {
  const {t} = useTranslation('receive');
  const {state} = useWarehouse();
  const formatTotal = getQty => formatTotalQty(lines, state, getQty);
  return [
    [t('ordered'), formatTotal(line => line.qtyOrdered)],
    [t('received'), formatTotal(line => line.qtyReceived)],
    [
      t(status === 'closed' ? 'purchasing:notDelivered' : 'left'),
      formatTotal(getQtyToReceive),
    ],
  ];
}

/** The quantities and the next due date of `lines`, in an order with `status`. */
export default function PurchaseProgress({lines, status}) {
  return (
    <>
      <QuantityStrip values={usePurchaseFigures({lines, status})} />
      {status !== 'closed' && <DueDateText date={getNextDueDate({lines})} />}
    </>
  );
}

import {ORDER_COLLECTIONS} from '@aisleworks/domain/common/orderKinds.js';
import {evaluateStockTransaction} from '@aisleworks/domain/transactions.js';
import {useMemo} from 'react';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

/** Relies on the server's rejection when the replica no longer holds the order. */
function isRefusedByOrderStatus(state, {transaction, user, rejection}) {
  const collection = ORDER_COLLECTIONS[transaction.refType];
  const error =
    collection && state.get(collection, transaction.refId)
      ? evaluateStockTransaction(state, transaction, {
          user,
          now: transaction.createdAt,
        }).error
      : rejection;
  return error?.code === 'INVALID_STATUS';
}

/** Returns true for a rejected queue entry whose draft could be corrected and confirmed now. */
export default function useCanReopen(entry) {
  const {state, warehouse} = useWarehouse();
  return useMemo(
    () =>
      entry.syncState === 'rejected' &&
      Boolean(entry.source) &&
      entry.transaction.warehouseId === warehouse.id &&
      !isRefusedByOrderStatus(state, entry),
    [entry, state, warehouse.id],
  );
}

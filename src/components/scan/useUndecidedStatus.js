import {hasOpenApproval} from '@aisleworks/domain/features/exceptions/exceptions.js';
import {useSelector} from 'react-redux';
import {useWarehouseSelector} from '../../hooks/session/useWarehouse.js';
import {isFailing} from '../../redux/queue/queueDependencies.js';
import {selectOpenEntries} from '../../redux/queue/queueSlice.js';

/**
 * Returns `rejected` or `awaitingApproval` while a queued transaction on the order `refId` waits for a decision.
 * The order's quantities exclude that transaction, although its goods have been handled. Otherwise
 * returns `failed` while the server keeps failing on one, which the quantities include.
 */
export default function useUndecidedStatus(refId) {
  const awaitsApproval = useWarehouseSelector(state =>
    hasOpenApproval(state, refId),
  );
  const queueStatus = useSelector(state => {
    const entries = selectOpenEntries(state).filter(
      ({transaction}) => transaction.refId === refId,
    );
    const entry = entries.find(
      ({syncState, needsApproval}) => syncState !== 'pending' || needsApproval,
    );
    if (entry) {
      return entry.syncState === 'rejected' ? 'rejected' : 'awaitingApproval';
    }
    return entries.some(isFailing) ? 'failed' : undefined;
  });
  return queueStatus ?? (awaitsApproval ? 'awaitingApproval' : undefined);
}

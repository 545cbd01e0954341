import {AWAITING_APPROVAL} from '@aisleworks/domain/ledger/records.js';
import {groupBy} from 'es-toolkit';
import {v5 as createNameBasedUuid} from 'uuid';

export function buildStoredTransaction(
  transaction,
  {entries, occurredAt, needsApproval},
  {user, now, postings},
) {
  const {
    id,
    type,
    warehouseId,
    refType = null,
    refId = null,
    createdAt,
  } = transaction;
  return {
    id,
    type,
    warehouseId,
    refType,
    refId,
    entries,
    status: needsApproval ? AWAITING_APPROVAL : 'posted',
    userId: user.id,
    payload: transaction,
    createdAt: new Date(createdAt ?? now).toISOString(),
    occurredAt,
    postedAt: now,
    postingIndex: postings.length,
  };
}

/** Returns a transaction per corrected count. `refId` names the count, and `causeId` the late work. */
export function buildCountCorrections(
  {id: causeId, warehouseId},
  countCorrections,
  context,
) {
  return Object.entries(
    groupBy(countCorrections, entry => entry.countTxnId),
  ).map(([refId, entries]) => {
    const id = createNameBasedUuid(causeId + refId, createNameBasedUuid.URL);
    const reason = 'Corrected for earlier work that was recorded later';
    return buildStoredTransaction(
      {
        id,
        type: 'count',
        warehouseId,
        refType: 'stockTxn',
        refId,
        causeId,
        reason,
      },
      {entries, occurredAt: entries[0].occurredAt},
      context,
    );
  });
}

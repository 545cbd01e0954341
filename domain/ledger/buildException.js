import {pick} from 'es-toolkit';
import {v5 as createNameBasedUuid} from 'uuid';
import {getLotId} from '../common/codes.js';

/** Returns an open exception about `transaction`. Its id is derived, so device and server agree on it. */
export function buildException(kind, transaction, subject) {
  const {id: txnId, warehouseId, refType = null, refId = null} = transaction;
  return {
    id: createNameBasedUuid(
      `${kind}|${txnId}|${getLotId(subject)}|${JSON.stringify(subject.details)}`,
      createNameBasedUuid.URL,
    ),
    kind,
    status: 'open',
    txnId,
    warehouseId,
    refType,
    refId,
    details: {},
    ...pick(subject.details ?? {}, ['binId', 'movedAt']),
    ...subject,
  };
}

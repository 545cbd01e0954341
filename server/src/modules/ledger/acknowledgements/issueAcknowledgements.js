import {getUserName} from '@aisleworks/domain/common/users.js';
import {
  getCheckInSourceKey,
  getOrderSourceKey,
  getReturnSourceKey,
} from '@aisleworks/domain/features/invoices/invoices.js';
import {getClaimSourceKey} from '@aisleworks/domain/features/warranties/claims.js';
import {compact, isEqual, keyBy} from 'es-toolkit';
import {queryInChunks, selectByKeys} from '../../../database/bulk.js';
import {omitHiddenFields} from '../../../records/hiddenFields.js';
import {findOrderNumbers} from '../../../records/orderNumbers.js';
import {findTransactions} from '../queries/transactions.js';
import {loadSigningKey, signClaims} from './signatures.js';

/** By the type of a transaction that has at most one invoice or credit note. */
const SOURCE_KEY_GETTERS = {
  shipment: ({refId}) => getOrderSourceKey(refId),
  return: ({id}) => getReturnSourceKey(id),
  claimReplacement: ({refId}) => getClaimSourceKey(refId),
};

/** The orders whose actions have another effect in another sequence. Receipts are commutative. */
const SEQUENCED_REF_TYPES = ['salesOrder', 'workOrder', 'transferOrder'];

/** Returns a Map from transaction id to that of the previous one on its order that a device holds, except pick claims. */
async function findPreviousIds(db, transactions) {
  const refIds = transactions
    .filter(({refType}) => SEQUENCED_REF_TYPES.includes(refType))
    .map(({refId}) => refId);
  const rows = await selectByKeys(
    db,
    `SELECT id, LAG(id) OVER (PARTITION BY refId ORDER BY postedAt, postingIndex) AS previousId
     FROM stock_txns WHERE refId IN (?) AND status = 'posted' AND LOCATE('"replicaPosition":{', payload)
       AND (type <> 'pick' OR LOCATE('"lines":[{', payload) OR LOCATE('"completesStage":true', payload))`,
    new Set(refIds),
  );
  return new Map(rows.map(({id, previousId}) => [id, previousId]));
}

/** Returns `getNumber(transaction)`, the number of its invoice or credit note. */
async function loadDocumentNumbers(db, transactions) {
  const getSourceKey = transaction =>
    SOURCE_KEY_GETTERS[transaction.type]?.(transaction);
  const rows = await selectByKeys(
    db,
    'SELECT sourceKey, number FROM invoices WHERE sourceKey IN (?)',
    compact(transactions.map(getSourceKey)),
  );
  const rowsByKey = keyBy(rows, row => row.sourceKey);
  return transaction => rowsByKey[getSourceKey(transaction)]?.number;
}

/** Returns `getNumbers(transaction)`: for a rental check-in, the numbers of its invoices by source key. */
async function loadCheckInNumbers(db, transactions) {
  const isCheckIn = ({type}) => type === 'rentalIn';
  const getKeyPrefix = ({id}) => getCheckInSourceKey(id, '');
  const rows = await queryInChunks(
    transactions.filter(isCheckIn).map(getKeyPrefix),
    prefixes =>
      db('invoices')
        .select('sourceKey', 'number')
        .where(query =>
          prefixes.forEach(prefix =>
            query.orWhere('sourceKey', 'like', `${prefix}%`),
          ),
        ),
  );
  return transaction =>
    isCheckIn(transaction)
      ? Object.fromEntries(
          rows
            .filter(row => row.sourceKey.startsWith(getKeyPrefix(transaction)))
            .map(row => [row.sourceKey, row.number]),
        )
      : undefined;
}

/**
 * Returns a Map from the id of each posted one of `storedTransactions` to its acknowledgement, which holds all that
 * is needed to post it again. `user` is the author of those without a `userName`.
 */
export async function issueAcknowledgements(db, user, storedTransactions) {
  const transactions = storedTransactions.filter(
    ({status}) => status === 'posted',
  );
  if (transactions.length === 0) {
    return new Map();
  }
  const [key, previousIds, orderNumbers, getDocumentNumber, getCheckInNumbers] =
    await Promise.all([
      loadSigningKey(db),
      findPreviousIds(db, transactions),
      findOrderNumbers(db, transactions),
      loadDocumentNumbers(db, transactions),
      loadCheckInNumbers(db, transactions),
    ]);
  return new Map(
    transactions.map(transaction => {
      const {id, payload, createdAt, decidedById} = transaction;
      const claims = {
        transaction: {...payload, createdAt},
        author: {
          id: transaction.userId,
          name: transaction.userName ?? getUserName(user),
        },
        approver: decidedById && {
          id: decidedById,
          name: transaction.decidedByName,
        },
        postedAt: transaction.postedAt,
        postingIndex: transaction.postingIndex ?? 0,
        previousId: previousIds.get(id),
        refNumber: orderNumbers.get(transaction.refId),
        documentNumber: getDocumentNumber(transaction),
        checkInNumbers: getCheckInNumbers(transaction),
      };
      return [id, signClaims(key, claims)];
    }),
  );
}

/** Like `issueAcknowledgements`, for those of `ids` that the device queued and whose content `user` may read. */
export async function acknowledgeDeviceTransactions(db, user, deviceId, ids) {
  const transactions = await findTransactions(db, ids);
  return issueAcknowledgements(
    db,
    user,
    transactions.filter(
      ({userId, payload}) =>
        userId === user.id ||
        (deviceId &&
          payload.replicaPosition?.deviceId === deviceId &&
          isEqual(omitHiddenFields(user, payload), payload)),
    ),
  );
}

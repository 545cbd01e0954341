import {createError} from '@aisleworks/domain/common/errors.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {
  canResolveException,
  createExceptionError,
  listExceptionActions,
} from '@aisleworks/domain/features/exceptions/exceptions.js';
import {getRepostId} from '@aisleworks/domain/ledger/repostId.js';
import {compact, keyBy, noop, omit} from 'es-toolkit';
import {findOrderNumbers} from '../../records/orderNumbers.js';
import {
  approveTransaction,
  declineTransaction,
} from '../ledger/posting/approvals.js';
import {postAllOrThrow} from '../ledger/posting/postStockTransactions.js';
import {
  findTransactions,
  presentTransaction,
} from '../ledger/queries/transactions.js';
import {setExpiryDate} from '../lots/service.js';
import {dismissLostWork, postLostWork} from './lostWork.js';
import {
  exceptionRepository,
  findAuthor,
  resolveExceptions,
} from './repository.js';

/** Posts a discarded transaction with the manager's authority, at its own time and under the user whose token reported it. */
async function postDiscard(
  trx,
  manager,
  {txnId, warehouseId, userId, details},
) {
  const author = await findAuthor(trx, userId);
  await postAllOrThrow(trx, {...manager, ...author}, [
    {
      ...details.transaction,
      id: getRepostId(txnId),
      warehouseId,
      overReceiptConfirmed: true,
    },
  ]);
}

const ACTIONS = {
  approve: (trx, user, {txnId}) => approveTransaction(trx, user, txnId),
  decline: (trx, user, {txnId}, body) =>
    declineTransaction(trx, user, txnId, body),
  post: postDiscard,
  applyDate: (trx, user, {itemId, lotOrSerial, details: {expiryDate}}) =>
    setExpiryDate(trx, user, {
      itemId,
      lotOrSerial,
      expiryDate,
      reason: 'Read from the goods',
    }),
  review: noop,
};

const ACTIONS_BY_KIND = {
  lostWork: {post: postLostWork, review: dismissLostWork},
};

/** Applies `body.action` to the exception `id`. Repeating the action that resolved it changes nothing. */
export async function resolveException(trx, user, id, body) {
  const {action} = body;
  function checkOpen(exception) {
    if (
      exception.resolution !== action &&
      !listExceptionActions(exception).includes(action)
    ) {
      throw createExceptionError(
        exception.status === 'open' ? 'ACTION_UNAVAILABLE' : 'ALREADY_RESOLVED',
      );
    }
    return exception.status === 'open';
  }
  const exception = await exceptionRepository.getById(trx, id);
  resolveWarehouseId(user, exception.warehouseId);
  // An approval is checked under the lock of its transaction.
  if (exception.kind !== 'approval' && !canResolveException(user, exception)) {
    throw createError('MANAGER_ONLY');
  }
  if (checkOpen(exception)) {
    await (ACTIONS_BY_KIND[exception.kind] ?? ACTIONS)[action](
      trx,
      user,
      exception,
      body,
    );
    // The exception is locked last, as a posting locks it, and may have been resolved meanwhile.
    checkOpen(await exceptionRepository.getById(trx, id, {lock: true}));
    await resolveExceptions(trx, user, {id}, action);
  }
}

/** Adds each exception's `actions`, its `transaction` and the `refNumber` of its order. */
export async function presentExceptions(db, user, exceptions) {
  const transactionsById = keyBy(
    await findTransactions(db, compact(exceptions.map(({txnId}) => txnId))),
    ({id}) => id,
  );
  const numbersById = await findOrderNumbers(db, exceptions);
  return exceptions.map(exception => {
    const {kind, txnId, refId, details, resolution} = exception;
    const payload = {discard: details, lostWork: details.transaction}[kind];
    const postedTxnId = kind === 'discard' ? getRepostId(txnId) : txnId;
    const storedTransaction = payload
      ? {payload, warehouseId: exception.warehouseId}
      : transactionsById[txnId];
    return {
      ...exception,
      details: omit(details, ['transaction', 'lines', 'balanceIds']),
      actions: canResolveException(user, exception, storedTransaction)
        ? listExceptionActions(exception)
        : [],
      refNumber: numbersById.get(refId) ?? details.refNumber ?? null,
      transaction: storedTransaction
        ? omit(presentTransaction(storedTransaction), ['transaction'])
        : null,
      postedTxnId: resolution === 'post' ? postedTxnId : null,
    };
  });
}

import {createError} from '@aisleworks/domain/common/errors.js';
import {hasPermission} from '@aisleworks/domain/common/roles.js';
import {getUserName} from '@aisleworks/domain/common/users.js';
import {buildException} from '@aisleworks/domain/ledger/buildException.js';
import {createStockError} from '@aisleworks/domain/ledger/errors.js';
import {stockTransactionSchema} from '@aisleworks/domain/transactions.js';
import {omit, pick} from 'es-toolkit';
import {findOrderNumbers} from '../../../records/orderNumbers.js';
import {createRecord} from '../../../records/saveRecords.js';
import {markDiscarded} from '../../ledger/posting/writeTransactions.js';
import {findTransactions} from '../../ledger/queries/transactions.js';
import {exceptionRepository, resolveExceptions} from '../repository.js';

const KIND = 'discard';

/** Apps before 2.0 send no `isReplaced`. Their `error` has this suffix after Edit scans. */
const LEGACY_REPLACED_SUFFIX = 'Its author reopened the scans to correct them.';

function presentDiscard({details, ...exception}) {
  return {
    ...omit(details, ['transaction']),
    ...pick(exception, ['warehouseId', 'userId', 'userName']),
    id: exception.txnId,
    discardedAt: exception.createdAt,
    reviewedById: exception.resolvedById,
    reviewedByName: exception.resolvedByName,
  };
}

async function findDiscard(db, txnId) {
  const [exception] = await exceptionRepository.findWhere(db, query =>
    query.where({txnId, kind: KIND}),
  );
  return exception;
}

/** Stores the report of a discarded transaction as an exception. Returns `{isNew, isPosted}`. */
export async function recordDiscard(
  trx,
  user,
  {
    error = null,
    isReplaced = Boolean(error?.endsWith(LEGACY_REPLACED_SUFFIX)),
    transaction: input,
    ...transaction
  },
) {
  const {id, type} = transaction;
  if (
    user.isRevoked &&
    (await findTransactions(trx, [id])).some(({userId}) => userId !== user.id)
  ) {
    throw createError('FORBIDDEN');
  }
  // A user who was moved to another warehouse must still be able to report earlier work.
  const warehouseId =
    (hasPermission(user, 'manage') && transaction.warehouseId) ||
    user.warehouseId;
  // This locks the transaction's row, so concurrent reports of it take turns.
  const isPosted =
    (await markDiscarded(trx, {id, type, warehouseId, userId: user.id})) ===
    'posted';
  if (await findDiscard(trx, id)) {
    return {isNew: false, isPosted};
  }
  const refNumber =
    (await findOrderNumbers(trx, [transaction])).get(transaction.refId) ?? null;
  const details = {
    ...transaction,
    // Only a manager can discard another user's work.
    ...(transaction.authorName &&
      !hasPermission(user, 'manage') && {authorName: getUserName(user)}),
    refNumber,
    isReplaced,
    transaction:
      isPosted || isReplaced
        ? undefined
        : stockTransactionSchema.safeParse(input).data,
    error: isPosted ? createStockError('POSTED_BEFORE_DISCARD').message : error,
  };
  await resolveExceptions(trx, user, {txnId: id, kind: 'approval'}, 'discard');
  await createRecord(
    trx,
    user,
    exceptionRepository,
    buildException(
      KIND,
      {...(refNumber && transaction), id, warehouseId},
      {userId: user.id, details},
    ),
  );
  return {isNew: true, isPosted};
}

export async function listDiscards(db, {warehouseId, reviewed, ...pageQuery}) {
  const page = await exceptionRepository.listPage(db, pageQuery, query =>
    query.where({
      warehouseId,
      kind: KIND,
      ...(reviewed !== undefined && {status: reviewed ? 'resolved' : 'open'}),
    }),
  );
  return {...page, data: page.data.map(presentDiscard)};
}

/** Marks a discard as reviewed and returns it. The first reviewer is kept. */
export async function reviewDiscard(trx, user, txnId) {
  await resolveExceptions(trx, user, {txnId, kind: KIND}, 'review');
  const exception = await findDiscard(trx, txnId);
  if (!exception) {
    throw createError('NOT_FOUND', {label: 'discarded action'});
  }
  return presentDiscard(exception);
}

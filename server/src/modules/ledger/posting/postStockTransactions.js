import {createDependencyTracker} from '@aisleworks/domain/dependencies.js';
import {createStockError} from '@aisleworks/domain/ledger/errors.js';
import {AWAITING_APPROVAL} from '@aisleworks/domain/ledger/records.js';
import {
  evaluateStockTransaction,
  parseStockTransaction,
} from '@aisleworks/domain/transactions.js';
import {loadPostingState} from './loadPostingState.js';
import {writePostings} from './writePostings.js';

/** Fields that a client may change between attempts of one transaction. */
const ATTEMPT_FIELDS = new Set([
  'createdAt',
  'warehouseId',
  'overReceiptConfirmed',
  'requestApproval',
]);

function serializeContent(transaction) {
  return JSON.stringify(parseStockTransaction(transaction), (field, value) =>
    value === null || ATTEMPT_FIELDS.has(field) ? undefined : value,
  );
}

export function createFailure(error) {
  return {status: error.status, error};
}

/** Returns the result that a stored transaction has for its author. */
export function getStoredResult(storedTransaction) {
  if (storedTransaction.status === 'declined') {
    return createFailure(
      createStockError('TRANSACTION_DECLINED', {
        reason: storedTransaction.declineReason ?? '',
      }),
    );
  }
  if (storedTransaction.status === 'discarded') {
    return createFailure(createStockError('TRANSACTION_DISCARDED'));
  }
  return {
    status: storedTransaction.status === AWAITING_APPROVAL ? 202 : 200,
    storedTransaction,
  };
}

function evaluateRequest(state, postings, transaction, context) {
  const existingTransaction = state.get('stockTxns', transaction.id);
  if (existingTransaction) {
    return existingTransaction.status === 'discarded' ||
      serializeContent(existingTransaction.payload) ===
        serializeContent(transaction)
      ? getStoredResult(existingTransaction)
      : createFailure(createStockError('TRANSACTION_ID_REUSED'));
  }
  if (context.tracker.isBlocked(transaction)) {
    return createFailure(createStockError('DEPENDENCY_NOT_POSTED'));
  }
  const {error, entries, changes, occurredAt, needsApproval} =
    evaluateStockTransaction(state, transaction, context);
  if (error) {
    return createFailure(error);
  }
  const {user, now} = context;
  const {
    id,
    type,
    warehouseId,
    refType = null,
    refId = null,
    createdAt,
  } = transaction;
  const storedTransaction = {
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
  };
  const revisions = changes.map(({collection, id: recordId, record}) => ({
    collection,
    id: recordId,
    before: state.get(collection, recordId),
    after: record,
    user,
  }));
  postings.push({storedTransaction, revisions});
  state.applyChanges(changes);
  state.put('stockTxns', storedTransaction);
  return {status: needsApproval ? 202 : 201, storedTransaction};
}

/**
 * The only writer of the ledger and balances. `batches` is `[{user, requests}]`, and a request is
 * `{transaction}`, parsed by `parseStockTransaction`. A request that already has a `result` is not
 * evaluated; it only makes the later requests of its batch that depend on it wait.
 *
 * @returns per batch, one `{status, storedTransaction}` or `{status, error}` per request.
 */
export async function postStockTransactions(trx, batches) {
  const openRequests = batches.flatMap(batch =>
    batch.requests.filter(request => !request.result),
  );
  const state = (
    await loadPostingState(
      trx,
      openRequests.map(request => request.transaction),
    )
  ).createOverlay();
  const now = new Date().toISOString();
  const postings = [];
  const results = batches.map(({user, requests}) => {
    const tracker = createDependencyTracker(state);
    return requests.map(request => {
      const transaction = {
        ...request.transaction,
        warehouseId: request.transaction.warehouseId ?? user.warehouseId,
      };
      const result =
        request.result ??
        evaluateRequest(state, postings, transaction, {user, now, tracker});
      if (result.status > 201) {
        tracker.blockDependents(transaction);
      }
      return result;
    });
  });
  await writePostings(trx, state, postings);
  return results;
}

/** Parses and posts `inputs` within `trx`, throws the first refusal, and returns the stored transactions. */
export async function postAllOrThrow(trx, user, inputs) {
  const requests = inputs.map(input => ({
    transaction: parseStockTransaction(input),
  }));
  const [results] = await postStockTransactions(trx, [{user, requests}]);
  const failure = results.find(result => result.error);
  if (failure) {
    throw failure.error;
  }
  return results.map(result => result.storedTransaction);
}

import {extendRecord} from '@aisleworks/domain/extendRecord.js';
import {createDependencyTracker} from '@aisleworks/domain/stock/dependencies.js';
import {createStockError} from '@aisleworks/domain/stock/errors.js';
import {evaluateStockTransaction} from '@aisleworks/domain/stock/evaluateStockTransaction.js';
import {parseStockTransaction} from '@aisleworks/domain/stock/transactionTypes.js';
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
export function getStoredResult(stored) {
  if (stored.status === 'declined') {
    return createFailure(
      createStockError('TRANSACTION_DECLINED', {
        reason: stored.declineReason ?? '',
      }),
    );
  }
  if (stored.status === 'discarded') {
    return createFailure(createStockError('TRANSACTION_DISCARDED'));
  }
  return {status: stored.status === 'held' ? 202 : 200, stored};
}

function evaluateRequest(state, postings, transaction, context) {
  const existing = state.get('stockTxns', transaction.id);
  if (existing) {
    return existing.status === 'discarded' ||
      serializeContent(existing.payload) === serializeContent(transaction)
      ? getStoredResult(existing)
      : createFailure(createStockError('TRANSACTION_ID_REUSED'));
  }
  if (context.tracker.isBlocked(transaction)) {
    return createFailure(createStockError('DEPENDENCY_NOT_POSTED'));
  }
  const {error, entries, changes, needsApproval} = evaluateStockTransaction(
    state,
    transaction,
    context,
  );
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
  const stored = {
    id,
    type,
    warehouseId,
    refType,
    refId,
    entries,
    status: needsApproval ? 'held' : 'posted',
    userId: user.id,
    payload: transaction,
    createdAt: new Date(createdAt ?? now).toISOString(),
    postedAt: now,
  };
  const revisions = changes.map(({collection, id: recordId, record}) => ({
    collection,
    id: recordId,
    before: state.get(collection, recordId),
    after: record,
    user,
  }));
  postings.push({stored, revisions});
  state.applyChanges(changes);
  state.put('stockTxns', stored);
  return {status: needsApproval ? 202 : 201, stored};
}

/**
 * The only writer of the ledger and balances. `batches` is `[{user, requests}]`, and a request is
 * `{transaction}`, parsed by `parseStockTransaction`. A request that already has a `result` is not
 * evaluated; it only makes the later requests of its batch that depend on it wait.
 *
 * @returns per batch, one `{status, stored}` or `{status, error}` per request.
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
      const transaction = extendRecord(request.transaction, {
        warehouseId: request.transaction.warehouseId ?? user.warehouseId,
      });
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
  return results.map(result => result.stored);
}

import {createDependencyTracker} from '@aisleworks/domain/dependencies.js';
import {createStockError} from '@aisleworks/domain/ledger/errors.js';
import {AWAITING_APPROVAL} from '@aisleworks/domain/ledger/records.js';
import {
  evaluateStockTransaction,
  findHandler,
  parseStockTransaction,
} from '@aisleworks/domain/transactions.js';
import {uniqBy} from 'es-toolkit';
import {hasChangedSince} from '../../../records/changeFeed.js';
import {loadPostingState} from './loadPostingState.js';
import {postUnblockedTransactions} from './postUnblocked.js';
import {
  buildCountCorrections,
  buildStoredTransaction,
} from './storedTransactions.js';
import {writePostings} from './writePostings.js';

const UNSAVED_ENTRY_ID_STEP = 1_000_000;

/** Fields that a client may change between attempts of one transaction. */
const ATTEMPT_FIELDS = new Set([
  'createdAt',
  'replicaPosition',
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

/** Returns the first waived refusal whose cause the device already knew at its replica position. */
async function findKnownRefusal(
  trx,
  {replicaPosition},
  postings,
  waivedRefusals = [],
) {
  // The feed does not have the backorders of this commit yet.
  const isNew = ({id}) =>
    postings.some(({revisions}) =>
      revisions.some(
        revision =>
          revision.id === id &&
          revision.collection === 'salesOrders' &&
          !revision.before,
      ),
    );
  for (const refusal of uniqBy(waivedRefusals, ({id}) => id)) {
    if (
      !isNew(refusal) &&
      !(await hasChangedSince(trx, refusal, replicaPosition.sequenceNumber))
    ) {
      return refusal.error;
    }
  }
  return null;
}

/** Adds a posting to `postings`, and to the `state` that the following transactions read. */
function addPosting(
  {state, postings, user, original},
  storedTransaction,
  changes = [],
) {
  const revisions = changes.map(({collection, id, record}) => ({
    collection,
    id,
    before: state.get(collection, id),
    after: record,
    user,
  }));
  postings.push({storedTransaction, revisions, original});
  state.applyChanges(changes);
  state.put('stockTxns', storedTransaction);
  const {id: txnId, type, refId, postedAt, entries} = storedTransaction;
  // These ids sort after those of the stored entries.
  const firstId =
    UNSAVED_ENTRY_ID_STEP * (postings.length + UNSAVED_ENTRY_ID_STEP);
  entries.forEach((entry, index) =>
    state.put('ledgerEntries', {
      id: firstId + index,
      txnId,
      type,
      refId,
      postedAt,
      ...entry,
    }),
  );
}

/** Evaluates work that a restore lost at the time of its first posting. What was waived then is not refused now. */
function evaluateReplay(state, transaction, context) {
  const evaluateWithApproval = isApproved =>
    evaluateStockTransaction(state, transaction, {
      ...context,
      now: context.original.postedAt,
      isApproved,
    });
  // Without approval, work that crosses a restored hold or cancellation is reported as late work.
  const evaluation = evaluateWithApproval(context.isApproved);
  return {
    ...(evaluation.error ? evaluateWithApproval(true) : evaluation),
    waivedRefusals: [],
  };
}

async function evaluateRequest(trx, transaction, context) {
  const {state, refusals, serverErrors} = context;
  const existingTransaction = state.get('stockTxns', transaction.id);
  if (existingTransaction) {
    return existingTransaction.status === 'discarded' ||
      (!existingTransaction.payload.causeId &&
        serializeContent(existingTransaction.payload) ===
          serializeContent(transaction))
      ? getStoredResult(existingTransaction)
      : createFailure(createStockError('TRANSACTION_ID_REUSED'));
  }
  // A request that failed on the server will be sent again, so those that depend on it keep their order.
  if (
    serverErrors.isBlocked(transaction) ||
    (findHandler(transaction).needsPredecessors?.(transaction) &&
      refusals.isBlocked(transaction))
  ) {
    return createFailure(createStockError('DEPENDENCY_NOT_POSTED'));
  }
  const evaluation = context.original
    ? evaluateReplay(state, transaction, context)
    : evaluateStockTransaction(state, transaction, context);
  const error =
    evaluation.error ??
    (await findKnownRefusal(
      trx,
      transaction,
      context.postings,
      evaluation.waivedRefusals,
    ));
  if (error) {
    return createFailure(
      refusals.isBlocked(transaction)
        ? createStockError('DEPENDENCY_NOT_POSTED')
        : error,
    );
  }
  const storedTransaction = buildStoredTransaction(
    transaction,
    evaluation,
    context,
  );
  addPosting(context, storedTransaction, evaluation.changes);
  buildCountCorrections(
    transaction,
    evaluation.countCorrections,
    context,
  ).forEach(correction => addPosting(context, correction));
  return {status: evaluation.needsApproval ? 202 : 201, storedTransaction};
}

/**
 * The only writer of the ledger and balances. `batches` is `[{user, requests}]`, and a request is
 * `{transaction}`, parsed by `parseStockTransaction`. A request that already has a `result` is not
 * evaluated. One that fails after an unposted request on the same order or stock gets a 424.
 * A batch that replays lost work has `original`, the claims of its acknowledgement.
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
  const results = [];
  for (const {user, requests, isApproved, original} of batches) {
    const refusals = createDependencyTracker(state);
    const serverErrors = createDependencyTracker(state);
    const context = {
      state,
      postings,
      refusals,
      serverErrors,
      user,
      now,
      isApproved,
      original,
      hasHistory: true,
      isQueued: true,
    };
    const batchResults = [];
    for (const request of requests) {
      const transaction = {
        ...request.transaction,
        warehouseId: request.transaction.warehouseId ?? user.warehouseId,
      };
      const result =
        request.result ?? (await evaluateRequest(trx, transaction, context));
      if (result.status > 201) {
        (result.status >= 500 ? serverErrors : refusals).blockDependents(
          transaction,
        );
      }
      batchResults.push(result);
    }
    results.push(batchResults);
  }
  await writePostings(trx, state, postings);
  await postUnblockedTransactions(trx, postings, postStockTransactions);
  return results;
}

/** Parses and posts `inputs` within `trx`, throws the first refusal, and returns the stored transactions. */
export async function postAllOrThrow(trx, user, inputs, {isApproved} = {}) {
  const requests = inputs.map(input => ({
    transaction: parseStockTransaction(input),
  }));
  const [results] = await postStockTransactions(trx, [
    {user, requests, isApproved},
  ]);
  const failure = results.find(result => result.error);
  if (failure) {
    throw failure.error;
  }
  return results.map(result => result.storedTransaction);
}

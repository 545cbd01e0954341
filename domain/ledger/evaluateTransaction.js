import {pick} from 'es-toolkit';
import {DomainError} from '../common/errors.js';
import {assertPermission} from '../common/roles.js';
import {assertPalletsInOneBin} from './pallets.js';
import Posting from './Posting.js';
import {assertDistinctSerials, matchLotSpellings} from './tracking.js';

/**
 * Applies the business rules to a parsed `transaction` without modifying `state`. The app calls it
 * on the replica, and the server on locked rows. `handler` has:
 * - `schema`: the zod schema of the transaction; `permission`: what its author needs.
 * - `category`: that of its ledger entries, unless a movement states its own.
 * - `applyEffects(posting, transaction)`: writes the effects to the Posting, or throws a DomainError.
 * - `isReversible`, and `reverseEffects(posting, original)` when a reversal must also restore an order.
 * - `reopenDraft(draft)`: the draft to edit after a rejection, when that is not the confirmed one.
 * - `replaceReference(transaction, oldId, newId)`: a queued transaction that names the reopened `oldId`, updated.
 * - `getPreconditions(state, input)`: fields that a device adds, which state the goods that `input` implies there.
 * - `needsPredecessors(transaction)`: it states no goods, so it waits for an unposted one on its order in its batch.
 * - `takesReservedStock`: it calls `posting.assertUnreserved`, so the server loads the reservations.
 * - `approvalKind`: the kind of exception that reports it while it waits, by default `approval`.
 * - `unblocksType`: the server then posts the waiting transactions of that type on its order, if they are valid
 *   and their handler's `isUnblockedBy(waiting, posted)` accepts the two stored transactions.
 * - `readsValueHistory`: the server loads every entry that changed its items' quantity or value.
 * - `readsLaterEntries`: the server loads its items' entries since its time, although it is a move.
 * - `defaultBinKind`: the system bin that receives lines without `toBinId`.
 * - `listImpliedLines(state, transaction)`: stock that `applyEffects` touches beyond `transaction.lines`,
 *   so that the server locks and loads it. `state` holds the referenced order and the named pallets.
 *
 * `context` has `user` and `now`. `isQueued` says that the work is already done, `isApproved` that a
 * manager posts it, and `hasHistory` that `state` holds the entries and counts since it was done.
 *
 * @returns `{error}`, or the Posting's results with `changes`, which suits
 *   `RecordStore.applyChanges`. The only effect of a transaction that needs approval is its exception.
 */
export function evaluateTransaction(handler, state, input, context) {
  const transaction = input.lines
    ? {...input, lines: matchLotSpellings(state, input.lines)}
    : input;
  const createPosting = () =>
    new Posting(state, transaction, {category: handler.category, ...context});
  try {
    assertPermission(context.user, handler.permission);
    let posting = createPosting();
    assertDistinctSerials(state, transaction.lines ?? []);
    handler.applyEffects(posting, transaction);
    assertPalletsInOneBin(posting);
    const {needsApproval, approvalDetails: details, occurredAt} = posting;
    if (needsApproval) {
      posting = createPosting();
      posting.raiseException(
        handler.approvalKind ?? 'approval',
        details && {details},
      );
    }
    return {
      ...pick(posting, ['entries', 'countCorrections', 'waivedRefusals']),
      changes: posting.state.getChanges(),
      occurredAt,
      needsApproval,
    };
  } catch (error) {
    if (error instanceof DomainError) {
      return {error};
    }
    throw error;
  }
}

import {DomainError} from '../common/errors.js';
import {assertPermission} from '../common/roles.js';
import Posting from './Posting.js';
import {assertDistinctSerials} from './tracking.js';

/**
 * Applies the business rules to a parsed `transaction` without modifying `state`. The app calls it
 * on the replica, and the server on locked rows. `handler` has:
 * - `schema`: the zod schema of the transaction; `permission`: what its author needs.
 * - `category`: that of its ledger entries, unless a movement states its own.
 * - `applyEffects(posting, transaction)`: writes the effects to the Posting, or throws a DomainError.
 * - `isReversible`, and `reverseEffects(posting, original)` when a reversal must also restore an order.
 * - `defaultBinKind`: the system bin that receives lines without `toBinId`.
 * - `listImpliedLines(state, transaction)`: stock that `applyEffects` touches beyond `transaction.lines`,
 *   so that the server locks and loads it. `state` holds the referenced order.
 *
 * @returns `{error}`, or `{entries, changes, occurredAt, needsApproval}` where `changes` suits
 *   `RecordStore.applyChanges`. The only effect of a transaction that needs approval is its exception.
 */
export function evaluateTransaction(handler, state, transaction, {user, now}) {
  const createPosting = () =>
    new Posting(state, transaction, {user, now, category: handler.category});
  try {
    assertPermission(user, handler.permission);
    let posting = createPosting();
    assertDistinctSerials(state, transaction.lines ?? []);
    handler.applyEffects(posting, transaction);
    const {needsApproval, occurredAt} = posting;
    if (needsApproval) {
      posting = createPosting();
      posting.raiseException('approval');
    }
    return {
      entries: posting.entries,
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

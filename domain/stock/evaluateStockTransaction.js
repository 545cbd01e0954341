import {DomainError} from '../errors.js';
import {assertPermission, resolveWarehouseId} from '../roles.js';
import Posting from './Posting.js';
import {assertDistinctSerials} from './tracking.js';
import {getTypeOption, TRANSACTION_TYPES} from './transactionTypes.js';

/**
 * Applies the business rules to a parsed `transaction` without modifying `state`. The app calls it
 * on the replica, and the server on locked rows.
 *
 * @returns `{error}`, or `{entries, changes, needsApproval}` where `changes` suits
 *   `RecordStore.applyChanges`. A transaction that needs approval has no effects.
 */
export function evaluateStockTransaction(state, transaction, {user, now}) {
  try {
    assertPermission(user, getTypeOption(transaction, 'permission'));
    const warehouseId = resolveWarehouseId(user, transaction.warehouseId);
    const posting = new Posting(state, {
      user,
      warehouseId,
      now,
      createdAt: transaction.createdAt,
    });
    assertDistinctSerials(state, transaction.lines ?? []);
    TRANSACTION_TYPES[transaction.type].applyEffects(posting, transaction);
    return posting.needsApproval
      ? {entries: [], changes: [], needsApproval: true}
      : {
          entries: posting.entries,
          changes: posting.state.getChanges(),
          needsApproval: false,
        };
  } catch (error) {
    if (error instanceof DomainError) {
      return {error};
    }
    throw error;
  }
}

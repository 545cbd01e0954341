import {hasPermission} from '@aisleworks/domain/common/roles.js';
import {
  COUNT_EXCEPTION_KINDS,
  exceptionRecord,
} from '@aisleworks/domain/features/exceptions/exceptions.js';
import {THRESHOLD_TYPES} from '@aisleworks/domain/features/inventory/approvalThreshold.js';
import Repository from '../../records/Repository.js';
import {saveRecords} from '../../records/saveRecords.js';
import {deleteBinCounts} from '../ledger/queries/binCounts.js';
import {selectTransactionOfTypes} from '../ledger/queries/subqueries.js';

const isRefusedApproval = ({kind, resolution}) =>
  kind === 'approval' && ['decline', 'discard'].includes(resolution);

export const exceptionRepository = new Repository(exceptionRecord, {
  beforeWrite: (trx, revisions) =>
    deleteBinCounts(
      trx,
      revisions.flatMap(({after}) =>
        isRefusedApproval(after) ? after.txnId : [],
      ),
    ),
});

/** Resolves the open exceptions that match `conditions`, with the name of the action that did it. */
export async function resolveExceptions(trx, user, conditions, resolution) {
  const exceptions = await exceptionRepository.findWhere(trx, query =>
    query.where({...conditions, status: 'open'}).forUpdate(),
  );
  await saveRecords(
    trx,
    exceptionRepository,
    exceptions.map(before => ({
      before,
      after: {...before, status: 'resolved', resolution, resolvedById: user.id},
      user,
    })),
  );
}

/** Restricts a supervisor's `query` to the exceptions that concern counts and adjustments. */
export function whereListedFor(query, user) {
  if (!hasPermission(user, 'audit')) {
    query.where(condition =>
      condition
        .whereIn('kind', COUNT_EXCEPTION_KINDS)
        .orWhere(approval =>
          approval
            .where({kind: 'approval'})
            .whereExists(transactions =>
              selectTransactionOfTypes(
                transactions,
                'stock_exceptions.txnId',
                THRESHOLD_TYPES,
              ),
            ),
        ),
    );
  }
}

/** Returns the fields by which a history names the user `id`. */
export function findAuthor(db, id) {
  return db('users').where({id}).first('id', 'name', 'email');
}

import {idField, nameField} from '@aisleworks/domain/common/fields.js';
import {createRecoveryError} from '@aisleworks/domain/features/recovery/recovery.js';
import {stockTransactionSchema} from '@aisleworks/domain/transactions.js';
import {compact, keyBy, uniqBy} from 'es-toolkit';
import {z} from 'zod';
import {insertRows} from '../../database/bulk.js';
import {lockCounter} from '../../database/counters.js';
import {runInTransaction} from '../../database/transactions.js';
import {createRecord} from '../../records/saveRecords.js';
import {userRepository} from '../company/users/repository.js';
import {selectDevices} from '../devices/repository.js';
import {recordDiscard} from '../exceptions/discards/service.js';
import {retryLostWork} from '../exceptions/lostWork.js';
import {listPauses, pauseInvoicing} from '../invoices/pauses.js';
import {findMissingIds} from '../ledger/acknowledgements/checkpoints.js';
import {
  loadSigningKey,
  verifyAcknowledgement,
} from '../ledger/acknowledgements/signatures.js';

/** How long lost work waits for other devices before managers are asked. */
const REPORT_DELAY_MS = 15 * 60_000;

const unverifiedClaimsSchema = z.object({
  transaction: stockTransactionSchema,
  author: z.object({id: idField, name: nameField}),
});

/** Adds the authors and approvers that the backup lacks, as deactivated users. */
async function restoreUsers(trx, sender, lostClaims) {
  const users = uniqBy(
    compact(lostClaims.flatMap(({author, approver}) => [author, approver])),
    ({id}) => id,
  );
  const storedIds = await trx('users')
    .whereIn(
      'id',
      users.map(({id}) => id),
    )
    .pluck('id');
  for (const user of users.filter(({id}) => !storedIds.includes(id))) {
    await createRecord(trx, sender, userRepository, {
      ...user,
      kind: 'person',
      role: 'operator',
      warehouseId: sender.warehouseId,
      active: false,
    });
  }
}

async function storeLostClaims(trx, sender, genuineClaims) {
  await lockCounter(trx, 'resentTransactions');
  const claimsById = keyBy(genuineClaims, claims => claims.transaction.id);
  const missingIds = await findMissingIds(trx, Object.keys(claimsById));
  const lostClaims = missingIds.map(id => claimsById[id]);
  if (lostClaims.length === 0) {
    return;
  }
  await pauseInvoicing(trx, lostClaims);
  await restoreUsers(trx, sender, lostClaims);
  await insertRows(
    trx,
    'resent_txns',
    lostClaims.map(claims => ({
      id: claims.transaction.id,
      state: 'waiting',
      claims: JSON.stringify(claims),
      postedAt: new Date(claims.postedAt),
      postingIndex: claims.postingIndex,
      refId: claims.transaction.refId,
      receivedAt: new Date(),
    })),
  );
}

/** A backup from before the key existed cannot verify anything, so the work is reported as any user's discard is. */
async function reportUnverified(db, sender, claims) {
  const {transaction, author} =
    unverifiedClaimsSchema.safeParse(claims).data ?? {};
  if (
    transaction?.warehouseId &&
    (await db('warehouses').where({id: transaction.warehouseId}).first('id'))
  ) {
    await runInTransaction(db, trx =>
      recordDiscard(trx, sender, {
        ...transaction,
        transaction,
        authorId: author.id,
        authorName: author.name,
        error: createRecoveryError('UNVERIFIED_WORK').message,
      }),
    );
  }
}

/** Returns the number of signed-in devices that have not synced since the restore that caused `pause`. */
export async function countUnsyncedDevices(db, {lostAt}) {
  const {deviceCount} = await selectDevices(db, {})
    .where('lastSyncAt', '<=', lostAt)
    .count({deviceCount: '*'})
    .first();
  return deviceCount;
}

/** Retries the waiting work, and reports what is left once every device has synced or REPORT_DELAY_MS has passed. */
export async function settleLostWork(app, now = Date.now()) {
  const {db} = app;
  const modifyQuery = query => query.where({state: 'waiting'});
  if (await db('resent_txns').modify(modifyQuery).first('id')) {
    const deviceCount = await countUnsyncedDevices(
      db,
      (await listPauses(db)).at(-1),
    );
    await retryLostWork(app, {
      modifyQuery,
      reportCutoff: new Date(now - (deviceCount > 0 ? REPORT_DELAY_MS : 0)),
    });
  }
}

/** Stores the lost transactions of genuine `acknowledgements`, posts those that can post, and returns the genuine ones' ids. */
export async function receiveAcknowledgements(
  app,
  sender,
  {acknowledgements, hasMore},
) {
  const {db} = app;
  const key = await loadSigningKey(db);
  const results = acknowledgements.map(acknowledgement =>
    verifyAcknowledgement(key, acknowledgement),
  );
  for (const {claims} of results.filter(result => result.hasUnknownKey)) {
    await reportUnverified(db, sender, claims);
  }
  const genuineClaims = results
    .filter(result => result.isGenuine)
    .map(result => result.claims);
  if (genuineClaims.length > 0) {
    await runInTransaction(db, trx =>
      storeLostClaims(trx, sender, genuineClaims),
    );
    const times = genuineClaims.map(({postedAt}) => postedAt).sort();
    // Only a device's last request retries everything, which keeps a long resend linear.
    await retryLostWork(app, {
      modifyQuery: query =>
        hasMore &&
        query.whereBetween('postedAt', [
          new Date(times[0]),
          new Date(times.at(-1)),
        ]),
    });
  }
  return genuineClaims.map(claims => claims.transaction.id);
}

// A row of resent_txns holds the verified claims of a transaction that a restore lost. Its state is `waiting`, then
// `reported` once it has an exception, and `posted` or `dismissed` in the end.
import {createError, DomainError} from '@aisleworks/domain/common/errors.js';
import {ORDER_KINDS} from '@aisleworks/domain/common/orderKinds.js';
import {createRecoveryError} from '@aisleworks/domain/features/recovery/recovery.js';
import {buildException} from '@aisleworks/domain/ledger/buildException.js';
import {attemptAsync, compact, noop} from 'es-toolkit';
import {isDatabaseUnavailable} from '../../database/connection.js';
import {runInTransaction} from '../../database/transactions.js';
import {findOrderNumbers} from '../../records/orderNumbers.js';
import {createRecord} from '../../records/saveRecords.js';
import {replayTransaction} from '../ledger/posting/replayTransaction.js';
import {findTransactionStatuses} from '../ledger/queries/transactions.js';
import {exceptionRepository, resolveExceptions} from './repository.js';

const KIND = 'lostWork';
const OPEN_STATES = ['waiting', 'reported'];

const isPickClaim = ({type, lines, completesStage}) =>
  type === 'pick' && !lines?.length && !completesStage;

function selectOpenRows(db) {
  return db('resent_txns')
    .whereIn('state', OPEN_STATES)
    .orderBy(['postedAt', 'postingIndex']);
}

async function lockOpenRow(trx, id) {
  const row = await trx('resent_txns').where({id}).forUpdate().first();
  return OPEN_STATES.includes(row.state)
    ? {...row, claims: JSON.parse(row.claims)}
    : null;
}

function setRowState(trx, id, state) {
  return trx('resent_txns')
    .where({id})
    .whereIn('state', OPEN_STATES)
    .update({state});
}

/** Returns the order that a manager has chosen in place of the lost order `refId`, or else `refId`. */
async function resolveRefId(trx, refId) {
  const row = await trx('resent_txns')
    .where({refId})
    .whereNotNull('replacementRefId')
    .first('replacementRefId');
  return row?.replacementRefId ?? refId;
}

async function postRow(trx, {id, refId, claims}, overrides) {
  await replayTransaction(trx, claims, {
    ...(refId && {refId: await resolveRefId(trx, refId)}),
    ...overrides,
  });
  await resolveExceptions(
    trx,
    claims.approver ?? claims.author,
    {txnId: id, kind: 'approval'},
    'approve',
  );
  await setRowState(trx, id, 'posted');
}

async function retryRow(trx, id) {
  const row = await lockOpenRow(trx, id);
  if (!row) {
    return;
  }
  const {previousId, author} = row.claims;
  const [predecessor] = await findTransactionStatuses(
    trx,
    compact([previousId]),
  );
  if (previousId && predecessor?.status !== 'posted') {
    throw createRecoveryError('PREDECESSOR_MISSING');
  }
  await postRow(trx, row);
  await resolveExceptions(trx, author, {txnId: id, kind: KIND}, 'resend');
}

async function reportRow(trx, id, error) {
  const row = await lockOpenRow(trx, id);
  if (row?.state !== 'waiting') {
    return;
  }
  const {transaction, author, refNumber, documentNumber} = row.claims;
  if (isPickClaim(transaction)) {
    await setRowState(trx, id, 'dismissed');
    return;
  }
  const warehouse = await trx('warehouses')
    .where({id: transaction.warehouseId})
    .first('id');
  const {warehouseId} = warehouse
    ? transaction
    : await trx('users').where({id: author.id}).first('warehouseId');
  const isOrderMissing =
    Boolean(refNumber) &&
    (await findOrderNumbers(trx, [transaction])).size === 0;
  await createRecord(
    trx,
    author,
    exceptionRepository,
    buildException(
      KIND,
      {...transaction, warehouseId},
      {
        userId: author.id,
        details: {
          transaction,
          refNumber,
          documentNumber,
          isOrderMissing,
          error: error.message,
        },
      },
    ),
  );
  await setRowState(trx, id, 'reported');
}

/**
 * Tries the unposted rows that `modifyQuery` selects, in their original order and in one commit each. One that
 * fails and was received by `reportCutoff` goes to the managers, and is still tried by later calls.
 */
export async function retryLostWork(
  {db, log},
  {modifyQuery = noop, reportCutoff} = {},
) {
  const rows = await selectOpenRows(db)
    .select('id', 'receivedAt')
    .modify(modifyQuery);
  for (const {id, receivedAt} of rows) {
    const [error] = await attemptAsync(() =>
      runInTransaction(db, trx => retryRow(trx, id)),
    );
    if (!error) {
      continue;
    }
    if (isDatabaseUnavailable(error)) {
      throw error;
    }
    const isRefusal = error instanceof DomainError;
    if (!isRefusal) {
      log.error({code: error.code, stack: error.stack}, 'replay failed');
    }
    if (reportCutoff && receivedAt <= reportCutoff) {
      await runInTransaction(db, trx =>
        reportRow(trx, id, isRefusal ? error : createError('INTERNAL_ERROR')),
      );
    }
  }
}

/** Posts lost work without its predecessor. With `orderNumber`, that order replaces the lost one, whose earlier work posts first. */
export async function postLostWork(
  trx,
  manager,
  {txnId, refType, details},
  {orderNumber},
) {
  const row = await lockOpenRow(trx, txnId);
  if (!row) {
    return;
  }
  if (orderNumber && details.isOrderMissing) {
    const {table, label} = ORDER_KINDS[refType];
    const order = await trx(table).where({number: orderNumber}).first('id');
    if (!order) {
      throw createRecoveryError('UNKNOWN_ORDER_NUMBER', {
        field: 'orderNumber',
        label,
        number: orderNumber,
      });
    }
    await trx('resent_txns')
      .where({refId: row.refId})
      .update({replacementRefId: order.id});
    const ids = await selectOpenRows(trx).where({refId: row.refId}).pluck('id');
    for (const id of ids.slice(0, ids.indexOf(txnId))) {
      await postRow(trx, await lockOpenRow(trx, id), {
        overReceiptConfirmed: true,
      });
      await resolveExceptions(trx, manager, {txnId: id, kind: KIND}, 'post');
    }
  }
  await postRow(trx, row, {overReceiptConfirmed: true});
}

export async function dismissLostWork(trx, manager, {txnId}) {
  await setRowState(trx, txnId, 'dismissed');
}

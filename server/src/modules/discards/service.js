import {createError} from '@aisleworks/domain/errors.js';
import {hasPermission} from '@aisleworks/domain/roles.js';
import {createStockError} from '@aisleworks/domain/stock/errors.js';
import {ORDER_COLLECTIONS} from '@aisleworks/domain/stock/schemas.js';
import {snakeCase} from 'es-toolkit';
import {fetchPage} from '../../records/paging.js';
import {
  createUserNameLookup,
  readRow,
  selectColumns,
} from '../../records/rows.js';
import {markDiscarded} from '../ledger/transactions.js';

const DISCARD_TABLE = {
  table: 'discarded_stock_txns',
  columns: [
    'id',
    'warehouseId',
    'userId',
    'payload',
    'error',
    'discardedAt',
    'reviewedById',
  ],
  columnTypes: {payload: 'json', discardedAt: 'timestamp'},
  lookups: {
    userName: createUserNameLookup('userId'),
    reviewedByName: createUserNameLookup('reviewedById'),
  },
};

function presentDiscard(row) {
  const {payload, ...discard} = readRow(row, DISCARD_TABLE.columnTypes);
  return {...payload, ...discard};
}

async function findOrderNumber(db, {refType, refId}) {
  const order =
    refId &&
    Object.hasOwn(ORDER_COLLECTIONS, refType) &&
    (await db(snakeCase(ORDER_COLLECTIONS[refType]))
      .where({id: refId})
      .first('number'));
  return order ? order.number : null;
}

/** Stores the report of a discarded transaction. Returns `{isNew, isPosted}`. */
export async function recordDiscard(trx, user, {error, ...transaction}) {
  const {id} = transaction;
  if (await trx(DISCARD_TABLE.table).where({id}).first('id')) {
    const posted = await trx('stock_txns')
      .where({id, status: 'posted'})
      .first('id');
    return {isNew: false, isPosted: Boolean(posted)};
  }
  const refNumber = await findOrderNumber(trx, transaction);
  const header = {
    id,
    // A user who was moved to another warehouse must still be able to report earlier work.
    warehouseId:
      (hasPermission(user, 'manage') && transaction.warehouseId) ||
      user.warehouseId,
    userId: user.id,
  };
  const status = await markDiscarded(trx, {...header, type: transaction.type});
  await trx(DISCARD_TABLE.table)
    .insert({
      ...header,
      payload: JSON.stringify({...transaction, refNumber}),
      error:
        status === 'posted'
          ? createStockError('POSTED_BEFORE_DISCARD').message
          : error,
      discardedAt: new Date(),
    })
    .onConflict('id')
    .merge(['id']);
  return {isNew: true, isPosted: status === 'posted'};
}

export async function listDiscards(db, {warehouseId, reviewed, ...pageQuery}) {
  const query = selectColumns(db, DISCARD_TABLE).where({warehouseId});
  if (reviewed !== undefined) {
    query[reviewed ? 'whereNotNull' : 'whereNull']('reviewedById');
  }
  const page = await fetchPage(
    query,
    {columns: ['discardedAt', 'id'], direction: 'desc'},
    pageQuery,
  );
  return {...page, data: page.data.map(presentDiscard)};
}

/** Marks a discard as reviewed and returns it. The first reviewer is kept. */
export async function reviewDiscard(trx, user, id) {
  await trx(DISCARD_TABLE.table)
    .where({id, reviewedById: null})
    .update({reviewedById: user.id});
  const row = await selectColumns(trx, DISCARD_TABLE).where({id}).first();
  if (!row) {
    throw createError('NOT_FOUND', {label: 'discarded action'});
  }
  return presentDiscard(row);
}

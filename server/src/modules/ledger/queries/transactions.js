import {createUserNameLookup} from '@aisleworks/domain/common/users.js';
import {entryRecord} from '@aisleworks/domain/ledger/records.js';
import {groupBy} from 'es-toolkit';
import {queryInChunks, selectByKeys} from '../../../database/bulk.js';
import {fetchPage} from '../../../records/paging.js';
import {
  describeColumns,
  readRow,
  selectColumns,
} from '../../../records/rows.js';

const MAX_PAGE_BYTES = 250_000;

// Its three times are those of its entries.
export const TRANSACTION_TABLE = {
  table: 'stock_txns',
  columns: [
    'id',
    'type',
    'status',
    'warehouseId',
    'userId',
    'refType',
    'refId',
    'payload',
    'createdAt',
    'occurredAt',
    'postedAt',
    // Its position among the transactions of one commit, which share `postedAt`.
    'postingIndex',
    'decidedById',
    'declineReason',
    'reversedById',
  ],
  columnTypes: {
    payload: 'json',
    createdAt: 'timestamp',
    occurredAt: 'timestamp',
    postedAt: 'timestamp',
  },
  lookups: {
    userName: createUserNameLookup('userId'),
    decidedByName: createUserNameLookup('decidedById'),
  },
};

export const ENTRY_TABLE = {
  table: 'ledger_entries',
  ...describeColumns(entryRecord),
};

/** Returns a stored transaction as the API shows it: the submitted fields plus the server's. */
export function presentTransaction({
  payload,
  entries,
  postingIndex,
  ...storedTransaction
}) {
  return {...payload, ...storedTransaction};
}

export async function findTransactions(db, ids, {lock = false} = {}) {
  const rows = await queryInChunks(ids, part =>
    selectColumns(db, TRANSACTION_TABLE)
      .whereIn('id', part)
      .modify(query => lock && query.forUpdate()),
  );
  return rows.map(row => readRow(row, TRANSACTION_TABLE.columnTypes));
}

/** Like `findTransactions`, and faster when none of `ids` is stored. */
export async function findReplayedTransactions(db, ids) {
  const rows = await selectByKeys(
    db,
    'SELECT id FROM stock_txns WHERE id IN (?)',
    ids,
  );
  return findTransactions(
    db,
    rows.map(row => row.id),
  );
}

export async function findTransactionsWithEntries(db, ids) {
  const transactions = await findTransactions(db, ids);
  const rows = await findEntries(db, ids, {
    columns: ['id', ...ENTRY_TABLE.columns],
  });
  const entriesByTxnId = groupBy(
    rows.map(row => readRow(row, ENTRY_TABLE.columnTypes)),
    entry => entry.txnId,
  );
  return transactions.map(storedTransaction => ({
    ...storedTransaction,
    entries: entriesByTxnId[storedTransaction.id] ?? [],
  }));
}

/** A page ends before its `limit` once its transactions reach MAX_PAGE_BYTES. */
export async function listTransactions(db, conditions, {limit, cursor}) {
  // Without the hint, MySQL can filter every newer transaction instead of using the index on type.
  const source = `stock_txns ${conditions.type ? 'IGNORE INDEX (warehouseId)' : ''}`;
  const fetchRows = (query, rowCount) =>
    fetchPage(
      query.fromRaw(source).where(conditions),
      {columns: ['postedAt', 'id'], direction: 'desc'},
      {limit: rowCount, cursor},
    );
  const sizes = await fetchRows(
    db(TRANSACTION_TABLE.table).select(db.raw('LENGTH(payload) AS byteCount')),
    limit,
  );
  let pageByteCount = 0;
  const lastIndex = sizes.data.findIndex(
    ({byteCount}) => (pageByteCount += byteCount) >= MAX_PAGE_BYTES,
  );
  const page = await fetchRows(
    selectColumns(db, TRANSACTION_TABLE),
    lastIndex < 0 ? limit : lastIndex + 1,
  );
  return {
    ...page,
    data: page.data.map(row =>
      presentTransaction(readRow(row, TRANSACTION_TABLE.columnTypes)),
    ),
  };
}

export function findTransactionStatuses(db, ids) {
  return selectByKeys(
    db,
    'SELECT id, status, declineReason, warehouseId, userId FROM stock_txns WHERE id IN (?)',
    ids,
  );
}

/** Returns `[{id, refId}]` of the transactions on the orders `refIds` that match `conditions`. */
export function findOrderTransactions(db, refIds, conditions = {}) {
  return queryInChunks(refIds, ids =>
    db('stock_txns')
      .select('id', 'refId')
      .where(conditions)
      .whereIn('refId', ids),
  );
}

/** Returns the entries of `txnIds` with `selection` (`{columns, lookups}`), in posting order. */
export function findEntries(db, txnIds, selection) {
  return queryInChunks(txnIds, ids =>
    selectColumns(db, {...ENTRY_TABLE, ...selection})
      .whereIn('txnId', ids)
      .orderBy('id'),
  );
}

/** `findTransactionsWithEntries`, where a count also has the `correctionEntries` of later work. */
export async function findReversibleTransactions(db, ids) {
  const corrections = await findOrderTransactions(db, ids, {type: 'count'});
  const entriesByCountId = groupBy(
    await findEntries(
      db,
      corrections.map(({id}) => id),
    ),
    entry => entry.refId,
  );
  const transactions = await findTransactionsWithEntries(db, ids);
  return transactions.map(transaction => ({
    ...transaction,
    correctionEntries: entriesByCountId[transaction.id],
  }));
}

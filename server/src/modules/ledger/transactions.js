import {extendRecord} from '@aisleworks/domain/extendRecord.js';
import {groupBy} from 'es-toolkit';
import {insertRows, queryInChunks, selectByKeys} from '../../database/bulk.js';
import {fetchPage} from '../../records/paging.js';
import {
  buildRow,
  createUserNameLookup,
  readRow,
  selectColumns,
} from '../../records/rows.js';

const MAX_PAGE_BYTES = 250_000;

// A stored transaction has the status `posted`, `held` (awaiting approval), `declined` or `discarded`.
// `createdAt` is the device's time and `postedAt` the server's.
const TRANSACTION_TABLE = {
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
    'postedAt',
    'decidedById',
    'declineReason',
    'reversedById',
  ],
  columnTypes: {payload: 'json', createdAt: 'timestamp', postedAt: 'timestamp'},
  lookups: {
    userName: createUserNameLookup('userId'),
    decidedByName: createUserNameLookup('decidedById'),
  },
};

export const ENTRY_TABLE = {
  table: 'ledger_entries',
  columns: [
    'txnId',
    'type',
    'warehouseId',
    'itemId',
    'lotOrSerial',
    'fromBinId',
    'toBinId',
    'qty',
    'unitCost',
    'valueChange',
    'refType',
    'refId',
    'refLineId',
    'userId',
    'createdAt',
    'postedAt',
  ],
  columnTypes: {
    lotOrSerial: 'lot',
    createdAt: 'timestamp',
    postedAt: 'timestamp',
  },
};

/** Returns a stored transaction as the API shows it: the submitted fields plus the server's. */
export function presentTransaction({payload, entries, ...stored}) {
  return extendRecord(payload, stored);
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
  const rows = await queryInChunks(ids, part =>
    selectColumns(db, ENTRY_TABLE).whereIn('txnId', part).orderBy('id'),
  );
  const entriesByTxnId = groupBy(
    rows.map(row => readRow(row, ENTRY_TABLE.columnTypes)),
    entry => entry.txnId,
  );
  return transactions.map(stored => ({
    ...stored,
    entries: entriesByTxnId[stored.id] ?? [],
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

/**
 * Stores the id of a discarded transaction, so that a delayed request cannot post it, and withdraws
 * it from approval. Returns its resulting status, which stays `posted` when the request came first.
 */
export async function markDiscarded(trx, {id, type, warehouseId, userId}) {
  const now = new Date();
  const tombstone = {
    id,
    type,
    warehouseId,
    userId,
    status: 'discarded',
    payload: {},
    createdAt: now,
    postedAt: now,
  };
  await trx(TRANSACTION_TABLE.table)
    .insert(buildRow(tombstone, TRANSACTION_TABLE))
    .onConflict('id')
    .merge({status: trx.raw("IF(status = 'held', 'discarded', status)")});
  const {status} = await trx(TRANSACTION_TABLE.table)
    .where({id})
    .first('status');
  return status;
}

export async function insertTransactions(trx, transactions) {
  await insertRows(
    trx,
    TRANSACTION_TABLE.table,
    transactions.map(stored => buildRow(stored, TRANSACTION_TABLE)),
  );
  const entryRows = transactions.flatMap(
    ({
      id,
      type,
      warehouseId,
      refType,
      refId,
      userId,
      createdAt,
      postedAt,
      entries,
    }) => {
      const header = {
        txnId: id,
        type,
        warehouseId,
        refType,
        refId,
        userId,
        createdAt,
        postedAt,
      };
      return entries.map(entry =>
        buildRow(extendRecord(header, entry), ENTRY_TABLE),
      );
    },
  );
  await insertRows(trx, ENTRY_TABLE.table, entryRows);
}

import {ORDER_COLLECTIONS} from '@aisleworks/domain/common/orderKinds.js';
import {CLOCK_TOLERANCE_MS} from '@aisleworks/domain/ledger/observations.js';
import {COMMIT_DELAY_MS} from '@aisleworks/domain/ledger/orderEdits.js';
import {findHandler} from '@aisleworks/domain/transactions.js';
import {compact, orderBy} from 'es-toolkit';
import {queryInChunks} from '../../../database/bulk.js';
import {readRow, selectColumns} from '../../../records/rows.js';
import {findObservations} from '../queries/observations.js';
import {ENTRY_TABLE} from '../queries/transactions.js';

const HISTORY_VIEW = {
  ...ENTRY_TABLE,
  columns: ['id', ...ENTRY_TABLE.columns],
  columnTypes: {...ENTRY_TABLE.columnTypes, originalOccurredAt: 'timestamp'},
  lookups: {
    reversedById: ['txnId', 'stock_txns', 'reversedById'],
    originalOccurredAt: [
      'txnId',
      'stock_txns',
      '(SELECT occurredAt FROM stock_txns WHERE id = referenced.refId)',
    ],
  },
};

/** Returns the time in ms from which counts and movements can affect `transaction`, or Infinity. */
function getStartTime(state, {createdAt, refType, refId, lines = []}) {
  const times = [
    createdAt,
    refType === 'stockTxn' && state.get('stockTxns', refId)?.occurredAt,
    ...lines.map(line => line.startedAt),
  ];
  return (
    Math.min(
      ...compact(times).map(time => Math.min(Date.parse(time), Date.now())),
    ) - CLOCK_TOLERANCE_MS
  );
}

/** Work that changes no value reads only the entries of serial items, whole pallets and `relevantItemIds`. */
function narrowEntryScope(state, scope, relevantItemIds) {
  if (scope.transaction.palletCode) {
    // Only later entries can change a pallet's move.
    return {...scope, startTime: scope.startTime + CLOCK_TOLERANCE_MS};
  }
  return ['move', 'rental', undefined].includes(
    findHandler(scope.transaction).category,
  )
    ? {
        ...scope,
        itemIds: scope.itemIds.filter(
          id =>
            state.get('items', id)?.tracking === 'serial' ||
            relevantItemIds.has(id),
        ),
      }
    : scope;
}

/** Returns the rows of `findRows(modifyQuery)` for the items of `scopes`, from each one's `startTime` on. */
function findSince(scopes, findRows) {
  const startTimesByItemId = new Map();
  for (const {itemIds, startTime} of orderBy(scopes, ['startTime'], ['desc'])) {
    itemIds.forEach(itemId => startTimesByItemId.set(itemId, startTime));
  }
  return queryInChunks(startTimesByItemId, pairs =>
    findRows(query =>
      query.whereRaw(
        `(${pairs.map(() => '(itemId = ? AND occurredAt > ?)').join(' OR ')})`,
        pairs.flatMap(([itemId, time]) => [itemId, new Date(time)]),
      ),
    ),
  );
}

/**
 * Loads the `observations` and `ledgerEntries` that the time of each transaction makes relevant.
 * `getLines(transaction)` includes implied lines.
 */
export async function loadHistory(trx, state, transactions, getLines) {
  const scopes = transactions
    .map(transaction => ({
      transaction,
      startTime: getStartTime(state, transaction),
    }))
    .filter(({startTime}) => startTime < Infinity)
    .map(scope => ({
      ...scope,
      itemIds: getLines(scope.transaction).map(line => line.itemId),
    }));
  const selectEntries = modifyQuery =>
    selectColumns(trx, HISTORY_VIEW).modify(modifyQuery);
  const observations = await findSince(scopes, modifyQuery =>
    findObservations(trx, modifyQuery),
  );
  const relevantItemIds = new Set(
    [
      ...observations,
      ...state.list('balances').filter(balance => balance.palletCode),
    ].map(({itemId}) => itemId),
  );
  const rows = [
    ...(await findSince(
      scopes.map(scope => narrowEntryScope(state, scope, relevantItemIds)),
      selectEntries,
    )),
    ...(await queryInChunks(
      new Set(
        transactions
          .filter(transaction => findHandler(transaction).readsValueHistory)
          .flatMap(transaction => getLines(transaction))
          .map(line => line.itemId),
      ),
      itemIds =>
        selectEntries(query =>
          query
            .whereIn('itemId', itemIds)
            .whereRaw('(fromBinId IS NULL OR toBinId IS NULL)'),
        ),
    )),
  ];
  return {
    observations,
    ledgerEntries: rows.map(row => readRow(row, HISTORY_VIEW.columnTypes)),
    orderEdits: await loadOrderEdits(trx, state, transactions),
  };
}

/** Loads the history of the orders that changed after the replica position of a transaction on them. */
async function loadOrderEdits(trx, state, transactions) {
  const scopes = transactions.flatMap(({refType, refId, replicaPosition}) => {
    const startTime = Date.parse(replicaPosition?.time) - COMMIT_DELAY_MS;
    return Date.parse(state.get(ORDER_COLLECTIONS[refType], refId)?.updatedAt) >
      startTime
      ? {refId, startTime}
      : [];
  });
  const rows = await queryInChunks(scopes, part =>
    trx('record_history')
      .whereIn(
        'recordId',
        part.map(({refId}) => refId),
      )
      .where(
        'createdAt',
        '>',
        new Date(Math.min(...part.map(({startTime}) => startTime))),
      )
      .orderBy('id'),
  );
  return rows.flatMap(({id, recordId, changes, createdAt}) =>
    JSON.parse(changes).map((change, index) => ({
      ...change,
      id: `${id}.${index}`,
      refId: recordId,
      editedAt: createdAt.toISOString(),
    })),
  );
}

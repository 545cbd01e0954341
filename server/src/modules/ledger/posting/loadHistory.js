import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {ORDER_COLLECTIONS} from '@aisleworks/domain/common/orderKinds.js';
import {CLOCK_TOLERANCE_MS} from '@aisleworks/domain/ledger/observations.js';
import {COMMIT_DELAY_MS} from '@aisleworks/domain/ledger/orderEdits.js';
import {
  isSerialItem,
  matchLotSpellings,
} from '@aisleworks/domain/ledger/tracking.js';
import {findHandler} from '@aisleworks/domain/transactions.js';
import {compact, partition, sortBy, uniq} from 'es-toolkit';
import {
  ALTERNATIVES_PER_STATEMENT,
  queryInChunks,
} from '../../../database/bulk.js';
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

/** Returns `{itemId, serial, startTime}` per line. With a `serial`, the history of the item's other serials is irrelevant. */
function listLineScopes(state, transaction, getLines) {
  const startTime = getStartTime(state, transaction);
  const lines = startTime < Infinity ? getLines(transaction) : [];
  return matchLotSpellings(state, lines).flatMap(({itemId, lotOrSerial}) => {
    const scope = {transaction, itemId, startTime};
    if (transaction.palletCode || !isSerialItem(state, itemId)) {
      return scope;
    }
    return lotOrSerial ? {...scope, serial: lotOrSerial} : [];
  });
}

/** Work that changes no value reads only the entries of serials, whole pallets and `relevantItemIds`. */
function listEntryScopes(scope, relevantItemIds) {
  const {transaction, itemId, serial, startTime} = scope;
  // Only later entries can change a pallet's move, or the average cost.
  const laterScope = {itemId, startTime: startTime + CLOCK_TOLERANCE_MS};
  if (transaction.palletCode) {
    return laterScope;
  }
  const {category, readsLaterEntries} = findHandler(transaction);
  if (['move', 'rental', undefined].includes(category)) {
    return serial || readsLaterEntries || relevantItemIds.has(itemId)
      ? scope
      : [];
  }
  return serial ? [scope, laterScope] : scope;
}

/** `scopes` are of one item, the earliest first, and either all or none of them have a `serial`. */
function buildScopeCondition(scopes) {
  const [{itemId, startTime}] = scopes;
  const serials = uniq(compact(scopes.map(scope => scope.serial)));
  const serialSql =
    serials.length > 0 ? ` AND lotOrSerial IN (${serials.map(() => '?')})` : '';
  return {
    sql: `(itemId = ? AND occurredAt > ?${serialSql})`,
    values: [itemId, new Date(startTime), ...serials],
  };
}

/** Returns the rows of `findRows(modifyQuery)` for the items or serials of `scopes`, from each one's `startTime` on. */
async function findRowsSince(scopes, findRows) {
  const findScopeRows = sortedScopes =>
    queryInChunks(
      Array.from(
        indexRecords(sortedScopes, scope => scope.itemId).values(),
        buildScopeCondition,
      ),
      conditions =>
        findRows(query =>
          query.whereRaw(
            `(${conditions.map(({sql}) => sql).join(' OR ')})`,
            conditions.flatMap(({values}) => values),
          ),
        ),
      ALTERNATIVES_PER_STATEMENT,
    );
  // Each kind of scope has its own index.
  const [serialScopes, itemScopes] = partition(
    sortBy(scopes, ['startTime']),
    scope => scope.serial,
  );
  return [
    ...(await findScopeRows(itemScopes)),
    ...(await findScopeRows(serialScopes)),
  ];
}

/**
 * Loads the `observations` and `orderEdits` that the time of each transaction makes relevant, and returns them
 * with `loadEntries()`, which needs the balances in `state`. `getLines(transaction)` includes implied lines.
 */
export async function loadHistory(trx, state, transactions, getLines) {
  const scopes = transactions.flatMap(transaction =>
    listLineScopes(state, transaction, getLines),
  );
  const [observations, orderEdits] = await Promise.all([
    findRowsSince(scopes, modifyQuery => findObservations(trx, modifyQuery)),
    loadOrderEdits(trx, state, transactions),
  ]);
  const loadEntries = () =>
    findEntries(trx, state, {transactions, getLines, scopes, observations});
  return {observations, orderEdits, loadEntries};
}

async function findEntries(
  trx,
  state,
  {transactions, getLines, scopes, observations},
) {
  const selectEntries = modifyQuery =>
    selectColumns(trx, HISTORY_VIEW).modify(modifyQuery);
  const relevantItemIds = new Set(
    [
      ...observations,
      ...state.list('balances').filter(balance => balance.palletCode),
    ].map(({itemId}) => itemId),
  );
  const rows = [
    ...(await findRowsSince(
      scopes.flatMap(scope => listEntryScopes(scope, relevantItemIds)),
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
  return rows.map(row => readRow(row, HISTORY_VIEW.columnTypes));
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

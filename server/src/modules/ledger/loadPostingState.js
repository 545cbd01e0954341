import {getLotId} from '@aisleworks/domain/codes.js';
import {extendRecord} from '@aisleworks/domain/extendRecord.js';
import {SYSTEM_BIN_CODES} from '@aisleworks/domain/masterData/bins.js';
import RecordStore from '@aisleworks/domain/state/RecordStore.js';
import {ORDER_COLLECTIONS} from '@aisleworks/domain/stock/schemas.js';
import {TRANSACTION_TYPES} from '@aisleworks/domain/stock/transactionTypes.js';
import {uniq, uniqBy} from 'es-toolkit';
import {queryInChunks, selectByKeys} from '../../database/bulk.js';
import {
  findLotBalances,
  findLots,
  findValuations,
  getLotKey,
  LOT_KEY_COLUMNS,
} from './balances.js';
import {POSTING_PARTICIPANTS} from './participants.js';
import {
  findReplayedTransactions,
  findTransactionsWithEntries,
} from './transactions.js';

const BIN_COLUMNS_SQL = 'bins.id, warehouseId, code, barcode, kind, deleted';

function listRefIds(transactions, refType) {
  return uniq(
    transactions
      .filter(transaction => transaction.refType === refType)
      .map(({refId}) => refId),
  );
}

async function lockOrders(trx, state, transactions) {
  for (const [refType, collection] of Object.entries(ORDER_COLLECTIONS)) {
    const ids = listRefIds(transactions, refType);
    if (ids.length > 0) {
      const {repository} = POSTING_PARTICIPANTS.find(
        participant => participant.repository?.collection === collection,
      );
      state.putAll({
        [collection]: await repository.findByIds(trx, ids, {lock: true}),
      });
    }
  }
}

/** Locks items in id order. Every writer of an item's stock, lots or rental units holds this lock. */
export async function lockItems(trx, itemIds) {
  const rows = await selectByKeys(
    trx,
    'SELECT id, sku, name, uom, tracking, unitCost FROM items WHERE id IN (?) ORDER BY id FOR UPDATE',
    uniq(itemIds).sort(),
  );
  return rows.map(row => extendRecord(row, {barcodes: []}));
}

function loadNamedBins(trx, lines) {
  const binIds = lines.flatMap(line => [
    line.fromBinId,
    line.toBinId,
    line.binId,
  ]);
  // The shared lock keeps a bin from being deleted while stock moves into it.
  return selectByKeys(
    trx,
    `SELECT ${BIN_COLUMNS_SQL} FROM bins WHERE id IN (?) LOCK IN SHARE MODE`,
    new Set(binIds.filter(Boolean)),
  );
}

/** Returns all warehouses and the system bins that each of them has, in one round trip. */
async function loadWarehouses(trx) {
  const rows = await selectByKeys(
    trx,
    `SELECT ${BIN_COLUMNS_SQL}, name, timeZone FROM bins JOIN warehouses ON warehouses.id = warehouseId WHERE kind IN (?)`,
    Object.keys(SYSTEM_BIN_CODES),
  );
  return {
    warehouses: rows.map(({warehouseId, name, timeZone}) => ({
      id: warehouseId,
      name,
      timeZone,
    })),
    bins: rows.map(({name, timeZone, ...bin}) => bin),
  };
}

/**
 * Locks and loads everything that `transactions` read. Order headers are locked first and items
 * second, each sorted by id, so that concurrent postings cannot deadlock.
 */
export async function loadPostingState(trx, transactions) {
  const reversedIds = listRefIds(transactions, 'stockTxn');
  const originals = await findTransactionsWithEntries(trx, reversedIds);
  const state = RecordStore.from({
    stockTxns: originals,
    ...(await loadWarehouses(trx)),
  });
  await lockOrders(trx, state, [...transactions, ...originals]);

  const lines = transactions.flatMap(transaction => [
    ...(transaction.lines ?? []),
    ...(TRANSACTION_TYPES[transaction.type].listImpliedLines?.(
      state,
      transaction,
    ) ?? []),
  ]);
  const items = await lockItems(
    trx,
    lines.map(line => line.itemId),
  );
  state.putAll({items});

  const lotKeys = uniqBy(lines, getLotId).map(getLotKey);
  const balances = await findLotBalances(trx, lotKeys);
  const serialBalances = balances.filter(
    ({itemId}) => state.get('items', itemId).tracking === 'serial',
  );
  state.putAll({
    balances,
    lots: await queryInChunks(
      lotKeys.filter(([, lotOrSerial]) => lotOrSerial),
      keys => findLots(trx, query => query.whereIn(LOT_KEY_COLUMNS, keys)),
    ),
    valuations: await findValuations(
      trx,
      items.map(item => item.id),
    ),
    bins: await loadNamedBins(trx, [...lines, ...serialBalances]),
    // The originals are read again because another reversal may have committed before the locks.
    stockTxns: [
      ...(await findReplayedTransactions(
        trx,
        transactions.map(({id}) => id),
      )),
      ...(await findTransactionsWithEntries(
        trx,
        originals.filter(({status}) => status === 'posted').map(({id}) => id),
      )),
    ],
  });
  for (const {loadRecords} of POSTING_PARTICIPANTS) {
    state.putAll(
      (await loadRecords?.(trx, {state, transactions, lines})) ?? {},
    );
  }
  return state;
}

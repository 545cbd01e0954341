import {getLotId} from '@aisleworks/domain/common/codes.js';
import {ORDER_COLLECTIONS} from '@aisleworks/domain/common/orderKinds.js';
import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {
  binRecord,
  warehouseRecord,
} from '@aisleworks/domain/features/warehouses/warehouses.js';
import {BIN_KINDS, TRANSIT_BIN} from '@aisleworks/domain/ledger/bins.js';
import {listPalletCodes} from '@aisleworks/domain/ledger/pallets.js';
import {matchLotSpellings} from '@aisleworks/domain/ledger/tracking.js';
import {findHandler} from '@aisleworks/domain/transactions.js';
import {compact, difference, memoize, uniq, uniqBy, without} from 'es-toolkit';
import {selectByKeys} from '../../../database/bulk.js';
import {runSql} from '../../../database/runSql.js';
import {createReader} from '../../../records/rows.js';
import {
  findLotBalances,
  findLotsInAnyCase,
  findValuations,
  getLotKey,
} from '../queries/balances.js';
import {lockItems} from '../queries/lockItems.js';
import {findEntryCorrections} from '../queries/receipts.js';
import {
  findReplayedTransactions,
  findReversibleTransactions,
  findTransactionsWithEntries,
} from '../queries/transactions.js';
import {loadHistory} from './loadHistory.js';
import {loadPallets, lockPallets} from './loadPallets.js';
import {loadReservations} from './loadReservations.js';
import {POSTING_PARTICIPANTS} from './participants.js';

const BIN_READER = createReader(binRecord);
const WAREHOUSE_READER = createReader(warehouseRecord);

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

function listBinIds(lines) {
  return uniq(
    compact(lines.flatMap(line => [line.fromBinId, line.toBinId, line.binId])),
  );
}

async function loadBins(trx, binIds) {
  // The shared lock keeps a bin from being deleted while stock moves into it.
  const rows = await selectByKeys(
    trx,
    `SELECT ${BIN_READER.columnsSql} FROM bins WHERE id IN (?) LOCK IN SHARE MODE`,
    binIds,
  );
  return rows.map(BIN_READER.readRecord);
}

/** Returns all warehouses and the system bins that each of them has. */
async function loadWarehouses(trx) {
  const [warehouseRows, binRows] = await Promise.all([
    runSql(trx, `SELECT ${WAREHOUSE_READER.columnsSql} FROM warehouses`),
    runSql(trx, `SELECT ${BIN_READER.columnsSql} FROM bins WHERE kind IN (?)`, [
      without(BIN_KINDS, 'storage'),
    ]),
  ]);
  return {
    warehouses: warehouseRows.map(WAREHOUSE_READER.readRecord),
    bins: [...binRows.map(BIN_READER.readRecord), TRANSIT_BIN],
  };
}

function listLines(state, transaction) {
  return [
    ...(transaction.lines ?? []),
    ...(findHandler(transaction).listImpliedLines?.(state, transaction) ?? []),
  ];
}

const itemIdsByTransaction = new WeakMap();

/** Returns the ids of the order and the items that the last `loadPostingState` locked for `transaction`, or tried to. */
export function listLockedRowIds(transaction) {
  return [transaction.refId, ...(itemIdsByTransaction.get(transaction) ?? [])];
}

/** Locks the pallets and items of `transactions`, puts the pallets' balances into `state`, and returns the items. */
async function lockStock(trx, state, transactions) {
  const preview = state.createOverlay();
  const palletCodes = listPalletCodes(
    transactions.flatMap(transaction => [
      transaction,
      ...listLines(preview, transaction),
    ]),
  );
  await lockPallets(trx, palletCodes);
  preview.putAll(await loadPallets(trx, palletCodes, transactions));
  const itemIds = new Set();
  for (const transaction of transactions) {
    const ids = listLines(preview, transaction).map(line => line.itemId);
    itemIdsByTransaction.set(transaction, ids);
    ids.forEach(id => itemIds.add(id));
  }
  const items = await lockItems(trx, [...itemIds]);
  // A line that names no pallet takes from one under its item's lock alone, so they are read again.
  const {balances, observations} = await loadPallets(
    trx,
    palletCodes,
    transactions,
  );
  state.putAll({
    balances,
    observations: observations.filter(({itemId}) => itemIds.has(itemId)),
  });
  return items;
}

/**
 * Locks and loads everything that `transactions` read. Order headers are locked first, then pallets,
 * then items, each in key order, so that concurrent postings cannot deadlock.
 */
export async function loadPostingState(trx, transactions) {
  const reversedIds = listRefIds(transactions, 'stockTxn');
  const originals = await findTransactionsWithEntries(trx, reversedIds);
  const state = RecordStore.from({stockTxns: originals});
  const [warehouseRecords] = await Promise.all([
    loadWarehouses(trx),
    lockOrders(trx, state, [...transactions, ...originals]),
  ]);
  state.putAll(warehouseRecords);
  const items = await lockStock(trx, state, transactions);
  state.putAll({
    entryCorrections: await findEntryCorrections(
      trx,
      transactions
        .filter(transaction => findHandler(transaction).readsValueHistory)
        .flatMap(transaction => listLines(state, transaction))
        .map(line => line.itemId),
    ),
  });

  const getLines = memoize(transaction => listLines(state, transaction));
  const submittedLines = transactions.flatMap(transaction =>
    getLines(transaction),
  );
  const palletBalances = state.list('balances');
  state.putAll({items, lots: await findLotsInAnyCase(trx, submittedLines)});

  const lines = matchLotSpellings(state, submittedLines);
  const namedBinIds = listBinIds([
    ...transactions,
    ...lines,
    ...palletBalances,
  ]);
  const [
    balances,
    reservationRecords,
    valuations,
    bins,
    stockTxns,
    {loadEntries, ...history},
    ...participantRecords
  ] = await Promise.all([
    findLotBalances(trx, uniqBy(lines, getLotId).map(getLotKey)),
    loadReservations(trx, state, transactions),
    findValuations(
      trx,
      items.map(item => item.id),
    ),
    loadBins(trx, namedBinIds),
    findReplayedTransactions(
      trx,
      transactions.map(({id}) => id),
    ),
    loadHistory(trx, state, transactions, getLines),
    ...POSTING_PARTICIPANTS.flatMap(
      ({prefetchRecords}) =>
        prefetchRecords?.(trx, {state, transactions}) ?? [],
    ),
  ]);
  const labelledBalances = balances.filter(
    ({itemId, palletCode}) =>
      palletCode || state.get('items', itemId).tracking === 'serial',
  );
  state.putAll(reservationRecords);
  state.putAll({balances, valuations, bins, ...history});
  participantRecords.forEach(records => state.putAll(records ?? {}));
  state.putAll({
    ledgerEntries: await loadEntries(),
    bins: await loadBins(
      trx,
      difference(
        listBinIds([...labelledBalances, ...reservationRecords.balances]),
        namedBinIds,
      ),
    ),
    // The originals are read again because another reversal may have committed before the locks.
    stockTxns: [
      ...stockTxns,
      ...(await findReversibleTransactions(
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

import {groupBy, sumBy} from 'es-toolkit';
import {getPalletLocation} from './floor/pallets.js';
import {getStockKey} from './PhysicalModel.js';

const getLineKey = (txnId, binId, stock) =>
  `${txnId}|${getStockKey(binId, stock)}`;

/** Returns, by stock key at `getLocation(row)`, the stored count lines in order of time, each with its `variance` after corrections. */
async function loadCounts(db, getLocation) {
  const entriesByLine = groupBy(
    await db('ledger_entries')
      .where({type: 'count'})
      .select(
        'txnId',
        'refId',
        'itemId',
        'lotOrSerial',
        'fromBinId',
        'toBinId',
        'qty',
      ),
    entry => {
      const txnId = entry.refId ?? entry.txnId;
      const binId = entry.toBinId ?? entry.fromBinId;
      return getLineKey(txnId, getLocation({...entry, txnId, binId}), entry);
    },
  );
  const rows = await db('stock_counts')
    .select('txnId', 'binId', 'itemId', 'lotOrSerial', 'countedQty')
    .orderBy(['occurredAt', 'postedAt', 'txnId']);
  // The server adds a zero line for each other bin that a counted serial had passed through.
  const seenKeys = new Set(
    rows
      .filter(row => row.countedQty > 0)
      .map(row => getLineKey(row.txnId, '', row)),
  );
  const isCounted = row =>
    row.countedQty > 0 || !seenKeys.has(getLineKey(row.txnId, '', row));
  return groupBy(
    rows.filter(isCounted).map(row => ({
      ...row,
      variance: sumBy(
        entriesByLine[getLineKey(row.txnId, getLocation(row), row)] ?? [],
        ({toBinId, qty}) => (toBinId ? qty : -qty),
      ),
    })),
    row => getStockKey(getLocation(row), row),
  );
}

/** Returns the model's locations that a recount covers: its bin, and its pallet or each one that has been in that bin. */
function listRecountLocations(model, {binId, palletCode}) {
  return [
    binId,
    ...[...model.pallets.values()]
      .filter(({code, binIds}) =>
        palletCode ? code === palletCode : binIds.includes(binId),
      )
      .map(getPalletLocation),
  ];
}

/** Loads what the server and the devices have recorded about the simulation's actions. */
export async function loadRecords({backend: {db}, actions, model}, devices) {
  const transactions = await db('stock_txns').select(
    'id',
    'type',
    'refType',
    'status',
    'userId',
    'warehouseId',
    'postedAt',
  );
  const exceptions = (await db('stock_exceptions')).map(row => ({
    ...row,
    details: JSON.parse(row.details),
  }));
  const listOpenExceptions = (...kinds) =>
    exceptions.filter(
      ({kind, status}) => status === 'open' && kinds.includes(kind),
    );
  const collectRecountKeys = recounts =>
    new Set(
      recounts.flatMap(row =>
        listRecountLocations(model, row.details).map(location =>
          getLineKey(row.txnId, location, row),
        ),
      ),
    );
  const entriesById = new Map(
    devices
      .flatMap(device => device.entries)
      .map(entry => [entry.transaction.id, entry]),
  );
  const idsByRepostId = new Map(
    [...actions.values()].map(({id, repostId}) => [repostId, id]),
  );
  const getActionId = txnId => idsByRepostId.get(txnId) ?? txnId;
  return {
    exceptions,
    entriesById,
    transactionsById: new Map(transactions.map(row => [row.id, row])),
    countsByKey: await loadCounts(
      db,
      ({txnId, binId, lotOrSerial}) =>
        actions.get(getActionId(txnId)).countLocationsByLot?.[lotOrSerial] ??
        binId,
    ),
    /** A discard that a manager posted has another transaction id than its action. */
    getActionId,
    /** The transactions that a sync screen or Needs a manager shows as not posted, and superseded counts. */
    openTxnIds: new Set([
      ...entriesById.keys(),
      ...transactions
        .filter(({status}) => status === 'superseded')
        .map(({id}) => id),
      ...listOpenExceptions('approval', 'discard', 'earlyReceipt').map(
        ({txnId}) => txnId,
      ),
    ]),
    recountKeys: collectRecountKeys(
      exceptions.filter(({kind}) => kind === 'recount'),
    ),
    openRecountKeys: collectRecountKeys(listOpenExceptions('recount')),
    /** What left a bin on or from a pallet, in an action that an open recount names. The bin's count may keep it as loose stock. */
    uncertainQtyByKey: new Map(
      listOpenExceptions('recount')
        .filter(({details}) => details.palletCode)
        .map(row => {
          const action = actions.get(getActionId(row.txnId));
          const stock = action?.palletStock ?? action?.movements[0]?.stock;
          return [getStockKey(row.details.binId, row), stock?.qty];
        }),
    ),
  };
}

import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {
  listStockCorrections,
  STOCK_SUMS,
} from '@aisleworks/domain/features/journal/stockChanges.js';
import {listStockLayers} from '@aisleworks/domain/features/reports/ageing.js';
import {compact, groupBy} from 'es-toolkit';
import {insertRows, queryInChunks, selectByKeys} from '../../database/bulk.js';
import {lockCounter, setCounter} from '../../database/counters.js';
import {
  getLastSequenceNumber,
  readChangedIds,
} from '../../records/changeFeed.js';
import {addStockChanges, markItemsStale} from './tables.js';

const BATCH_SIZE = 500;
const FEED_COUNTER = 'rollupItems';

/** Names every edited item. `items` omits edits to fields that devices lack, such as the category. */
const FEED_KEY = 'plannedItems';

const selectItems = trx =>
  trx('rollup_items').leftJoin('items', 'items.id', 'itemId');

const markOpenDaysStale = (trx, items, firstOpenDate) =>
  markItemsStale(
    trx,
    items.map(({itemId}) => ({itemId, bookedOn: firstOpenDate})),
  );

async function markRecategorizedItems(trx, firstOpenDate) {
  const previousNumber = await lockCounter(trx, FEED_COUNTER);
  const lastNumber = await getLastSequenceNumber(trx);
  if (lastNumber === previousNumber) {
    return;
  }
  const selectRecategorized = () =>
    selectItems(trx)
      .select('itemId')
      .whereRaw("itemCategory <> COALESCE(category, '')");
  const listEditedItems = async () => {
    const getChangedIds = await readChangedIds(trx, query =>
      query
        .where('sequenceNumber', '>', previousNumber)
        .whereRaw('LOCATE(?, changedIds COLLATE utf8mb4_bin)', [FEED_KEY]),
    );
    return queryInChunks(getChangedIds(FEED_KEY), ids =>
      selectRecategorized().whereIn('itemId', ids),
    );
  };
  const isPruned = !(await trx('change_feed')
    .where({sequenceNumber: previousNumber})
    .first('id'));
  const items = await (isPruned ? selectRecategorized() : listEditedItems());
  await markOpenDaysStale(trx, items, firstOpenDate);
  await setCounter(trx, FEED_COUNTER, lastNumber);
}

/** Returns `getRows(itemId)` for the rows of `sql`, whose placeholder takes `itemIds`. */
async function loadItemRows(trx, itemIds, sql) {
  const rowsByItemId = groupBy(
    await selectByKeys(trx, sql, itemIds),
    ({itemId}) => itemId,
  );
  return itemId => rowsByItemId[itemId] ?? [];
}

async function recategorizeSales(trx, itemIds, firstOpenDate) {
  const items = await trx('rollup_sales')
    .join('items', 'items.id', 'itemId')
    .distinct('itemId', 'category')
    .whereIn('itemId', itemIds)
    .where('bookedOn', '>=', firstOpenDate)
    .whereRaw("itemCategory <> COALESCE(category, '')");
  for (const category of new Set(items.map(item => item.category))) {
    await trx('rollup_sales')
      .whereIn(
        'itemId',
        items
          .filter(item => item.category === category)
          .map(({itemId}) => itemId),
      )
      .where('bookedOn', '>=', firstOpenDate)
      .update({itemCategory: category ?? ''});
  }
}

function summarizeItem({itemId, itemCategory}, changes, arrivals) {
  const listDates = (rows, name) => compact(rows.map(row => row[name])).sort();
  return {
    itemId,
    itemCategory,
    staleFrom: null,
    qty: sumDecimals(changes, change => change.qtyChange),
    stockValue: sumDecimals(changes, change => change.valueChange),
    idleSince:
      listDates(changes, 'lastUsedOn').at(-1) ??
      listDates(arrivals, 'arrivedOn')[0],
  };
}

async function recalculateItems(trx, items) {
  const itemIds = items.map(({itemId}) => itemId);
  const dateSql = 'IF(days.bookedOn < staleFrom, NULL, days.bookedOn)';
  const getChanges = await loadItemRows(
    trx,
    itemIds,
    `SELECT itemId, location, days.itemCategory, ${dateSql} AS bookedOn,
       MAX(IF(usedQty > 0, days.bookedOn, NULL)) AS lastUsedOn, ${STOCK_SUMS.map(name => `SUM(${name}) AS ${name}`)}
     FROM rollup_items JOIN rollup_item_days AS days USING (itemId)
     WHERE itemId IN (?) GROUP BY itemId, location, days.itemCategory, ${dateSql}`,
  );
  const getArrivals = await loadItemRows(
    trx,
    itemIds,
    `SELECT itemId, bookedOn AS arrivedOn, SUM(inQty) AS qty FROM rollup_item_days
     WHERE itemId IN (?) AND inQty <> 0 GROUP BY itemId, bookedOn`,
  );
  await addStockChanges(
    trx,
    items.flatMap(({itemId, ...item}) =>
      listStockCorrections(getChanges(itemId), item).map(change => ({
        ...change,
        itemId,
      })),
    ),
  );
  const summaries = items.map(item =>
    summarizeItem(item, getChanges(item.itemId), getArrivals(item.itemId)),
  );
  await insertRows(trx, 'rollup_items', summaries, Object.keys(summaries[0]));
  await trx('rollup_stock_layers').whereIn('itemId', itemIds).delete();
  await insertRows(
    trx,
    'rollup_stock_layers',
    summaries.flatMap(item => listStockLayers(item, getArrivals(item.itemId))),
  );
}

/**
 * Recalculates a batch of stale items: their value per location, the category of their open days, and
 * the age of their stock. Returns true when none is left.
 */
export async function refreshItems(trx, firstOpenDate) {
  await markRecategorizedItems(trx, firstOpenDate);
  const rows = await selectItems(trx)
    .select('itemId', 'itemCategory', 'category', 'staleFrom')
    .whereNotNull('staleFrom')
    .limit(BATCH_SIZE);
  if (rows.length === 0) {
    return true;
  }
  const isRecategorized = row => row.itemCategory !== (row.category ?? '');
  await markOpenDaysStale(trx, rows.filter(isRecategorized), firstOpenDate);
  await recalculateItems(
    trx,
    rows.map(row => ({
      itemId: row.itemId,
      itemCategory: row.category ?? '',
      startDate: isRecategorized(row) ? firstOpenDate : row.staleFrom,
    })),
  );
  await recategorizeSales(
    trx,
    rows.map(({itemId}) => itemId),
    firstOpenDate,
  );
  return rows.length < BATCH_SIZE;
}

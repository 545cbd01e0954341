import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {STOCK_SUMS} from '@aisleworks/domain/features/journal/stockChanges.js';
import {groupBy} from 'es-toolkit';
import {incrementRows, queryInChunks} from '../../database/bulk.js';
import {runSql} from '../../database/runSql.js';
import {mapInSlices} from '../../mapInSlices.js';

const STOCK_DIMENSIONS = ['bookedOn', 'location', 'itemCategory'];

const TABLES = {
  rollup_journal_days: {
    dimensions: ['bookedOn', 'category'],
    sums: ['valueChange', 'priceVariance', 'entryCount', 'varianceCount'],
  },
  rollup_stock_days: {dimensions: STOCK_DIMENSIONS, sums: STOCK_SUMS},
  rollup_item_days: {
    dimensions: ['itemId', ...STOCK_DIMENSIONS],
    sums: STOCK_SUMS,
  },
  // `refId` is a sales order or a purchase order line.
  rollup_deliveries: {
    dimensions: ['refId', 'deliveredOn'],
    sums: ['deliveredQty'],
  },
  rollup_sales: {
    dimensions: [
      'itemId',
      'bookedOn',
      'warehouseId',
      'customerId',
      'orderId',
      'itemCategory',
    ],
    sums: ['qty', 'revenue', 'costOfSales'],
  },
};

/** Adds the sums of `changes` to the rows of `table` that have their dimensions. An absent dimension is ''. */
export async function addToRollup(trx, table, changes) {
  const {dimensions, sums} = TABLES[table];
  const getKey = change => dimensions.map(name => change[name] ?? '');
  const groups = Object.values(
    groupBy(changes, change => getKey(change).join()),
  );
  const rows = await mapInSlices(groups, group => [
    ...getKey(group[0]),
    ...sums.map(name => sumDecimals(group, change => change[name] ?? 0)),
  ]);
  await incrementRows(
    trx,
    table,
    {keyColumns: dimensions, sumColumns: sums},
    rows,
  );
}

export async function addStockChanges(trx, changes) {
  await addToRollup(trx, 'rollup_item_days', changes);
  await addToRollup(trx, 'rollup_stock_days', changes);
}

/** Makes `refreshItems` recalculate the item of each of `changes` from its `bookedOn` on. */
export async function markItemsStale(trx, changes) {
  await queryInChunks(changes, part =>
    runSql(
      trx,
      `INSERT INTO rollup_items (itemId, staleFrom) VALUES ?
       ON DUPLICATE KEY UPDATE staleFrom = IF(staleFrom < VALUES(staleFrom), staleFrom, VALUES(staleFrom))`,
      [part.map(({itemId, bookedOn}) => [itemId, bookedOn])],
    ),
  );
}

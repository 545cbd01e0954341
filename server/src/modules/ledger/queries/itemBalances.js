import {getBinStockId} from '@aisleworks/domain/common/codes.js';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {MAX_LISTED_SERIAL_COUNT} from '@aisleworks/domain/common/limits.js';
import {mergeLines, sumQtyBy} from '@aisleworks/domain/ledger/lines.js';
import {sortBy, uniq, uniqBy} from 'es-toolkit';
import {queryInChunks} from '../../../database/bulk.js';
import {runSql} from '../../../database/runSql.js';
import {DESCRIBED_COLUMNS_SQL} from './balances.js';
import {findStockTotals} from './stockTotals.js';

const PARTIAL_BALANCE_COUNT = 100;

const getTotalId = ({itemId, warehouseId}) => itemId + warehouseId;

const buildBalanceSql = indexName => `
  SELECT ${DESCRIBED_COLUMNS_SQL}, balance.warehouseId, sortKey
  FROM stock_balances AS balance FORCE INDEX (${indexName})
  LEFT JOIN lots FORCE INDEX (PRIMARY) USING (itemId, lotOrSerial)
  STRAIGHT_JOIN bins FORCE INDEX (PRIMARY) ON bins.id = binId`;

/** Returns one balance per lot and bin, which includes the stock on its pallets. */
function presentBalances(rows) {
  // GROUP BY or ORDER BY would need a temporary table.
  return sortBy(mergeLines(rows, getBinStockId), [
    'sortKey',
    'lotOrSerial',
  ]).map(({warehouseId, sortKey, ...balance}) => balance);
}

/** Reads no more rows than it returns. */
async function readBoundedStock(
  db,
  {itemId, warehouseId, lotOrSerial},
  onHand,
) {
  const hasMoreBalances = onHand > MAX_LISTED_SERIAL_COUNT;
  const conditionSql = 'WHERE itemId = ? AND balance.warehouseId = ?';
  const rows = await (hasMoreBalances && lotOrSerial
    ? runSql(
        db,
        `${buildBalanceSql('PRIMARY')} ${conditionSql} AND lotOrSerial = ?`,
        [itemId, warehouseId, lotOrSerial],
      )
    : runSql(
        db,
        `${buildBalanceSql('stock_balances_warehouse')} ${conditionSql}
         ORDER BY balance.itemId, balance.warehouseId, balance.lotOrSerial LIMIT ?`,
        [
          itemId,
          warehouseId,
          hasMoreBalances ? PARTIAL_BALANCE_COUNT : MAX_LISTED_SERIAL_COUNT,
        ],
      ));
  return {onHand, balances: presentBalances(rows), hasMoreBalances};
}

/**
 * Returns `{onHand, balances, hasMoreBalances}` for each of `requests`: `[{item, warehouseId, lotOrSerial}]`. Of more than
 * MAX_LISTED_SERIAL_COUNT serials, `balances` has only the optional `lotOrSerial`, or else the first PARTIAL_BALANCE_COUNT.
 */
export async function listItemBalances(db, requests) {
  const items = uniqBy(
    requests.map(request => request.item),
    item => item.id,
  );
  const totals = await findStockTotals(
    db,
    items.filter(item => item.tracking === 'serial').map(item => item.id),
  );
  const onHandByTotalId = sumQtyBy(totals, getTotalId);
  const boundedItemIds = new Set(
    totals
      .filter(total => total.qty > MAX_LISTED_SERIAL_COUNT)
      .map(total => total.itemId),
  );
  const rowsByTotalId = indexRecords(
    await queryInChunks(
      items.map(item => item.id).filter(id => !boundedItemIds.has(id)),
      itemIds =>
        runSql(
          db,
          `${buildBalanceSql('PRIMARY')} WHERE balance.warehouseId IN (?) AND itemId IN (?)`,
          [uniq(requests.map(request => request.warehouseId)), itemIds],
        ),
    ),
    getTotalId,
  );
  const stocks = [];
  for (const {item, warehouseId, lotOrSerial} of requests) {
    const key = {itemId: item.id, warehouseId, lotOrSerial};
    if (boundedItemIds.has(item.id)) {
      const onHand = onHandByTotalId.get(getTotalId(key)) ?? 0;
      stocks.push(await readBoundedStock(db, key, onHand));
    } else {
      const balances = presentBalances(
        rowsByTotalId.get(getTotalId(key)) ?? [],
      );
      stocks.push({
        onHand: sumDecimals(balances),
        balances,
        hasMoreBalances: false,
      });
    }
  }
  return stocks;
}

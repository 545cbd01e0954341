import {addFields} from '@aisleworks/domain/common/addFields.js';
import {addDays, getDateInZone} from '@aisleworks/domain/common/dates.js';
import {sortBy} from 'es-toolkit';
import {queryInChunks} from '../../database/bulk.js';
import {runSql} from '../../database/runSql.js';
import {loadModuleExports} from '../../loadModules.js';

/**
 * Each module's `supply.js` is a SELECT of its open supply, whose one placeholder is a list of item ids. Its
 * columns are `warehouseId`, `itemId`, `refType`, `refId`, `refLineId`, `number`, `status`, `partnerId`
 * (a supplier or warehouse), `qty`, `dueDate` and `orderedAt`.
 */
const SUPPLY_QUERIES = await loadModuleExports('supply.js');

const SUPPLY_SQL = `(${SUPPLY_QUERIES.join(' UNION ALL ')}) AS supply`;

/** Selects `itemId` and `qty`: the warehouse's open supply of `itemIds`. */
export function selectIncomingQty(db, {warehouseId}, itemIds) {
  return db
    .fromRaw(
      SUPPLY_SQL,
      SUPPLY_QUERIES.map(() => itemIds),
    )
    .select('itemId')
    .sum({qty: 'qty'})
    .where({warehouseId})
    .groupBy('itemId');
}

/** Returns `columnsSql` of the warehouse's open supply of `itemIds`, joined with `items`. */
export function findOpenSupply(db, warehouseId, itemIds, columnsSql) {
  return queryInChunks(itemIds, ids =>
    runSql(
      db,
      `SELECT ${columnsSql}
       FROM ${SUPPLY_SQL} STRAIGHT_JOIN items ON items.id = itemId
       WHERE warehouseId = ?`,
      [...SUPPLY_QUERIES.map(() => ids), warehouseId],
    ),
  );
}

/**
 * Returns the open supply of `itemIds` as `[{itemId, refType, refId, qty, date}]`, by date. Supply without a
 * due date is expected after the item's lead time, and overdue supply today.
 */
export async function listArrivals(
  db,
  {warehouseId, timeZone, today},
  itemIds,
) {
  const rows = await findOpenSupply(
    db,
    warehouseId,
    itemIds,
    'itemId, refType, refId, qty, dueDate, orderedAt, leadTimeDays',
  );
  const arrivals = rows.map(({dueDate, orderedAt, leadTimeDays, ...row}) => {
    const date =
      dueDate ?? addDays(getDateInZone(orderedAt, timeZone), leadTimeDays);
    return addFields(row, {date});
  });
  return sortBy(arrivals, ['date']).map(row =>
    row.date < today ? {...row, date: today} : row,
  );
}

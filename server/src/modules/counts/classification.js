import {addDays, getStartOfDay} from '@aisleworks/domain/common/dates.js';
import {scheduleFirstCounts} from '@aisleworks/domain/features/counts/dueBins.js';
import {
  CLASSIFICATION_DAY_COUNT,
  classifyItems,
  COUNT_CLASSES,
} from '@aisleworks/domain/features/counts/itemClasses.js';
import {differenceBy, omit} from 'es-toolkit';
import {deleteRowsByKey, insertRows} from '../../database/bulk.js';
import {runInTransaction} from '../../database/transactions.js';
import {publishSchedules} from '../ledger/queries/binCounts.js';
import {
  hasUnscheduledStock,
  listBinClasses,
  sumMovedValues,
} from '../ledger/queries/countFigures.js';
import {listWarehouseScopes} from '../warehouses/scope.js';

async function writeItemClasses(trx, {warehouseId, timeZone, today}) {
  const items = classifyItems(
    await sumMovedValues(
      trx,
      warehouseId,
      getStartOfDay(addDays(today, -CLASSIFICATION_DAY_COUNT), timeZone),
    ),
  );
  const storedItems = await trx('item_classes').where({warehouseId});
  const serializeItem = ({itemId, countClass, movedValue}) =>
    itemId + countClass + movedValue;
  await deleteRowsByKey(
    trx,
    'item_classes',
    ['warehouseId', 'itemId'],
    differenceBy(storedItems, items, item => item.itemId).map(({itemId}) => [
      warehouseId,
      itemId,
    ]),
  );
  await insertRows(
    trx,
    'item_classes',
    differenceBy(items, storedItems, serializeItem).map(item => ({
      warehouseId,
      ...item,
    })),
    ['countClass', 'movedValue'],
  );
}

/** A bin that is new, or has changed its class, gets a new day for its first count. */
async function writeBinSchedules(trx, {warehouseId, today}) {
  const changedBins = (await listBinClasses(trx, warehouseId))
    .filter(bin => bin.countClass !== bin.storedClass)
    .map(bin => omit(bin, ['storedClass']));
  await insertRows(
    trx,
    'bin_schedules',
    scheduleFirstCounts(changedBins, today),
    ['countClass', 'startDate', 'phase'],
  );
  await publishSchedules(
    trx,
    changedBins.map(bin => ({...bin, warehouseId})),
  );
}

/** Classes the items and bins of the warehouse of `scope` (warehouses/scope.js). */
export function classifyWarehouse(db, scope, {keepsItemClasses} = {}) {
  return runInTransaction(db, async trx => {
    // This row's lock serializes the runs for one warehouse.
    await insertRows(
      trx,
      'count_classifications',
      [{warehouseId: scope.warehouseId, classifiedDate: scope.today}],
      ['classifiedDate'],
    );
    if (!keepsItemClasses) {
      await writeItemClasses(trx, scope);
    }
    await writeBinSchedules(trx, scope);
  });
}

/** Classes each warehouse once a day, and in between schedules the bins that got their first stock. */
export async function refreshCountClasses(db) {
  for (const scope of await listWarehouseScopes(db)) {
    const {warehouseId, today} = scope;
    const isCurrent = Boolean(
      await db('count_classifications')
        .where({warehouseId, classifiedDate: today})
        .first(),
    );
    if (!isCurrent || (await hasUnscheduledStock(db, warehouseId))) {
      await classifyWarehouse(db, scope, {keepsItemClasses: isCurrent});
    }
  }
}

/** Returns `{data: [{countClass, itemCount, binCount, movedValue}]}`. */
export async function summarizeClasses(db, {warehouseId}) {
  const groupByClass = query =>
    query.select('countClass').where({warehouseId}).groupBy('countClass');
  const rows = [
    ...(await groupByClass(
      db('item_classes')
        .count({itemCount: '*'})
        .sum({movedValue: 'movedValue'}),
    )),
    ...(await groupByClass(
      db('bin_schedules')
        .join('bins', 'id', 'binId')
        .where({deleted: false})
        .count({binCount: '*'}),
    )),
  ];
  return {
    data: COUNT_CLASSES.map(countClass =>
      Object.assign(
        {countClass, itemCount: 0, binCount: 0, movedValue: 0},
        ...rows.filter(row => row.countClass === countClass),
      ),
    ),
  };
}

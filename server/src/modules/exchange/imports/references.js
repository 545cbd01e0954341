import {foldCase} from '@aisleworks/domain/common/codes.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {convertMeasure, isSameUnit} from '@aisleworks/domain/common/units.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {queryInChunks} from '../../../database/bulk.js';
import {readRow} from '../../../records/rows.js';
import {
  priceListRepository,
  taxCodeRepository,
} from '../../pricing/repository.js';
import {listValues} from './batches.js';
import {getNameKey} from './recordIndexes.js';

export function listCodeKeys(rows, column) {
  return listValues(rows, column).map(foldCase);
}

/** Returns `resolve(row, column)`, which returns the named record or reports that there is none. */
function createResolver(report, label, records) {
  const recordsByKey = new Map(records.map(record => [record.key, record]));
  return (row, column) => {
    const record = row[column]
      ? recordsByKey.get(foldCase(row[column]))
      : undefined;
    if (row[column] && !record) {
      report.addConflict(row, column, MESSAGES.unknown(label, row[column]));
    }
    return record;
  };
}

export async function findRowItems(db, rows, columns = ['sku']) {
  const items = await queryInChunks(
    columns.flatMap(column => listCodeKeys(rows, column)),
    keys =>
      db('items')
        .select(
          'id',
          'sku',
          'name',
          'uom',
          'tracking',
          'unitCost',
          'unitPrice',
          'deleted',
          'kind',
          'packs',
          'purchasePackName',
          'salesPackName',
          {key: 'skuKey'},
        )
        .whereIn('skuKey', keys),
  );
  return items.map(item => readRow(item, {packs: 'jsonList'}));
}

export function createItemResolver(report, items) {
  return createResolver(report, 'item with the SKU', items);
}

export async function loadItemResolver({db, report}, rows, columns) {
  return createItemResolver(report, await findRowItems(db, rows, columns));
}

export async function loadBinResolver({db, user, report}, rows) {
  const bins = await queryInChunks(listCodeKeys(rows, 'bin'), keys =>
    db('bins')
      .select('id', {key: 'codeKey'})
      .where({warehouseId: user.warehouseId, deleted: false})
      .whereIn('codeKey', keys),
  );
  return createResolver(report, 'bin', bins);
}

/** Reports a `row.uom` that is not the unit of `item`. An inconvertible one may be a synonym, so it only warns. */
export function checkRowUnit(report, row, item) {
  if (!item || !row.uom || isSameUnit(row.uom, item.uom)) {
    return;
  }
  if (convertMeasure({qty: 1, uom: row.uom}, item.uom) === undefined) {
    report.addWarning(
      row,
      MESSAGES.assumedUnit(item, row.uom),
      `${row.uom}|${item.uom}`,
    );
  } else {
    report.addError(row, 'uom', MESSAGES.otherUnit(item, row.uom));
  }
}

/** Returns `readPricing(row)`, which gives the id and name fields for the `taxCode` and `priceList` cells that `row` has. */
export async function loadPricingReader({db, report}) {
  const references = [];
  for (const [column, {table, label}] of Object.entries({
    taxCode: taxCodeRepository,
    priceList: priceListRepository,
  })) {
    const records = await db(table).select('id', 'name');
    references.push({
      column,
      label,
      recordsByKey: indexRecords(records, ({name}) => getNameKey(name)),
    });
  }
  return row => {
    const values = {};
    for (const {column, label, recordsByKey} of references.filter(
      reference => row[reference.column] !== undefined,
    )) {
      const [record] = recordsByKey.get(getNameKey(row[column] ?? '')) ?? [];
      if (row[column] && !record) {
        report.addError(row, column, MESSAGES.unknown(label, row[column]));
      }
      values[`${column}Id`] = record?.id ?? null;
      values[`${column}Name`] = record?.name ?? null;
    }
    return values;
  };
}

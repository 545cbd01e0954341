import {foldCase} from '@aisleworks/domain/common/codes.js';
import {convertMeasure, isSameUnit} from '@aisleworks/domain/common/units.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {queryInChunks} from '../../../database/bulk.js';
import {listValues} from './batches.js';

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

export async function loadItemResolver({db, report}, rows, columns = ['sku']) {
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
          {key: 'skuKey'},
        )
        .whereIn('skuKey', keys),
  );
  return createResolver(report, 'item with the SKU', items);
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

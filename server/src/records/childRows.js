import {isEqual} from 'es-toolkit';
import {deleteRowsByKey, insertRows} from '../database/bulk.js';
import {
  buildColumnsSql,
  buildRow,
  listChangedColumns,
  readRow,
} from './rows.js';

/** Returns a SELECT for each of a Repository's `children`, whose one placeholder is a list of parent ids. */
export function listChildSelects(children) {
  return Object.values(children).map(
    child => `SELECT ${buildColumnsSql(child)}, ${child.parentColumn} AS parentId
      FROM ${child.table} FORCE INDEX (PRIMARY)
      WHERE ${child.parentColumn} IN (?) ORDER BY parentId, position`,
  );
}

/** Sets each field of `children` on `records`, from the matching one of `rowLists`, and returns `records`. */
export function attachChildren(records, children, rowLists) {
  Object.entries(children).forEach(([field, child], index) => {
    const listsByParentId = new Map();
    for (const record of records) {
      record[field] = [];
      listsByParentId.set(record.id, record[field]);
    }
    for (const row of rowLists[index]) {
      listsByParentId.get(row.parentId)?.push(readRow(row, child.columnTypes));
      delete row.parentId;
    }
  });
  return records;
}

/**
 * Writes the changed children in `field` of `revisions`. One that keeps its `id` and position is updated. Any other
 * is deleted before its successor is inserted, because it may hold a unique key that another position needs.
 */
export async function writeChildren(trx, field, child, revisions) {
  const {table, parentColumn} = child;
  const [obsoleteKeys, updates, newRows] = [[], [], []];
  for (const revision of revisions) {
    const {id: parentId, [field]: newList} = revision.after;
    const oldList = revision.before?.[field] ?? [];
    const positionCount = Math.max(oldList.length, newList.length);
    for (let position = 0; position < positionCount; position += 1) {
      const [before, after] = [oldList[position], newList[position]];
      if (before === after) {
        continue;
      }
      const row = after && buildRow(after, child);
      if (before && after && isEqual(buildRow(before, child), row)) {
        continue;
      }
      if (row) {
        row[parentColumn] = parentId;
        row.position = position;
      }
      if (before?.id && before.id === after?.id) {
        updates.push({before, after, row});
        continue;
      }
      if (before) {
        obsoleteKeys.push([parentId, position]);
      }
      if (row) {
        newRows.push(row);
      }
    }
  }
  await deleteRowsByKey(trx, table, [parentColumn, 'position'], obsoleteKeys);
  await insertRows(
    trx,
    table,
    updates.map(({row}) => row),
    listChangedColumns(updates, child),
  );
  await insertRows(trx, table, newRows);
}

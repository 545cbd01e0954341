import {
  canSpanWarehouses,
  hasReadPermission,
} from '@aisleworks/domain/common/roles.js';
import {z} from 'zod';
import {queryInChunks} from '../database/bulk.js';

// A usage declares how open work refers to a master record: `{kind, table, column, statuses}`, and optionally
// - `lines`: `[table, parentColumn]`, when `column` is in a child table;
// - `statusColumn` and `nameColumn`, by default `status` and `number`;
// - `permission`, with which a user other than a manager sees the names in their own warehouse.

const MAX_NAME_COUNT = 3;

export const usageSchema = z.object({
  kind: z.string(),
  count: z.int(),
  names: z.array(z.string()),
});

const getReferenceColumn = ({table, lines, column}) =>
  `${lines?.[0] ?? table}.${column}`;

function selectUsageRows(db, usage, ids) {
  const {table, lines, statuses, statusColumn = 'status'} = usage;
  return db(table)
    .modify(
      query => lines && query.join(lines[0], lines.join('.'), `${table}.id`),
    )
    .whereIn(getReferenceColumn(usage), ids)
    .whereIn(`${table}.${statusColumn}`, statuses);
}

async function listNames(db, user, usage, id) {
  const {nameColumn = 'number', permission = 'audit'} = usage;
  if (!hasReadPermission(user, permission)) {
    return [];
  }
  const rows = await selectUsageRows(db, usage, [id])
    .where(canSpanWarehouses(user) ? {} : {warehouseId: user.warehouseId})
    .distinct(db.raw(`${nameColumn} AS usageName`))
    .orderBy('usageName')
    .limit(MAX_NAME_COUNT);
  return rows.map(row => row.usageName);
}

/** Returns `{kind, count, names}` for each of `usages` that refers to the record `id`. */
export async function listUsages(db, user, usages, id) {
  const results = [];
  for (const usage of usages) {
    const {count} = await selectUsageRows(db, usage, [id])
      .countDistinct({count: `${usage.table}.id`})
      .first();
    if (count > 0) {
      results.push({
        kind: usage.kind,
        count,
        names: await listNames(db, user, usage, id),
      });
    }
  }
  return results;
}

/** Returns the Set of those `ids` that any of `usages` refers to. */
export async function findUsedIds(db, usages, ids) {
  const usedIds = new Set();
  for (const usage of usages) {
    const rows = await queryInChunks(ids, part =>
      selectUsageRows(db, usage, part).distinct({
        usedId: getReferenceColumn(usage),
      }),
    );
    rows.forEach(row => usedIds.add(row.usedId));
  }
  return usedIds;
}

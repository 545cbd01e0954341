import {crc32} from 'node:zlib';
import {createValidationError} from '@aisleworks/domain/errors.js';
import {MAX_PAGE_SIZE} from '@aisleworks/domain/limits.js';
import {groupBy, partition} from 'es-toolkit';
import {z} from 'zod';

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(100),
  cursor: z.string().max(4000).optional(),
  search: z.string().trim().max(255).optional(),
});

export function createPageSchema(recordSchema) {
  return z.looseObject({
    data: z.array(recordSchema),
    nextCursor: z.string().nullable(),
  });
}

export function encodeCursor(position) {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor(cursor, positionSchema) {
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw createValidationError([
      {path: ['cursor'], message: 'Use the nextCursor of the previous page.'},
    ]);
  }
}

export function listSearchWords(search) {
  return search?.match(/\S+/g) ?? [];
}

function buildLikeSql(expressions) {
  return expressions
    .map(expression => `${expression} LIKE :pattern`)
    .join(' OR ');
}

/** Unlike a scalar subquery per row, IN lets the database match the referenced table once. */
function buildLookupSearchSql(lookups) {
  const [[foreignKey, foreignTable]] = lookups;
  const likeSql = buildLikeSql(lookups.map(([, , expression]) => expression));
  return `${foreignKey} IN (SELECT id FROM ${foreignTable} AS referenced WHERE ${likeSql})`;
}

/**
 * Restricts `query` to rows in which every word of `search` occurs in one of `targets`. A target is
 * an SQL expression, or a lookup (rows.js).
 */
export function applySearch(query, targets, search) {
  const [lookups, expressions] = partition(targets, Array.isArray);
  const conditions = [
    ...expressions.map(expression => buildLikeSql([expression])),
    ...Object.values(
      groupBy(
        lookups,
        ([foreignKey, foreignTable]) => foreignKey + foreignTable,
      ),
    ).map(buildLookupSearchSql),
  ];
  for (const word of listSearchWords(search)) {
    const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
    query.where(group =>
      conditions.forEach(sql => group.orWhereRaw(sql, {pattern})),
    );
  }
}

/** Orders `query` by `columns`, and restricts it to rows after the optional key `values`. */
export function applyKeyset(query, {columns, direction = 'asc'}, values) {
  columns.forEach(column => query.orderBy(column, direction));
  query.where(anyPrefix =>
    values?.forEach((value, index) =>
      anyPrefix.orWhere(prefix => {
        columns
          .slice(0, index)
          .forEach((column, prefixIndex) =>
            prefix.where(column, values[prefixIndex]),
          );
        prefix.where(columns[index], direction === 'asc' ? '>' : '<', value);
      }),
    ),
  );
}

/** Runs `query` for one page and returns `{data, nextCursor}`. `order.columns` must be unique together. */
export async function fetchPage(query, order, {limit, cursor}) {
  // The checksum refuses a damaged cursor or another list's, whose values the columns may not accept.
  const getChecksum = key => crc32(JSON.stringify([order.columns, key]));
  const positionSchema = z
    .object({
      key: z
        .array(z.union([z.string(), z.number()]))
        .length(order.columns.length),
      checksum: z.int(),
    })
    .refine(({key, checksum}) => checksum === getChecksum(key));
  applyKeyset(
    query,
    order,
    cursor ? decodeCursor(cursor, positionSchema).key : undefined,
  );
  const aliases = order.columns.map((column, index) => `pageKey${index}`);
  const rows = await query
    .select(
      Object.fromEntries(
        aliases.map((alias, index) => [alias, order.columns[index]]),
      ),
    )
    .limit(limit + 1);
  const data = rows.slice(0, limit);
  const lastKey = aliases.map(alias => {
    const value = data.at(-1)?.[alias];
    return value instanceof Date ? value.toISOString().slice(0, -1) : value;
  });
  data.forEach(row => aliases.forEach(alias => delete row[alias]));
  const position = {key: lastKey, checksum: getChecksum(lastKey)};
  return {
    data,
    nextCursor: rows.length > limit ? encodeCursor(position) : null,
  };
}

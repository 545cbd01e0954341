import {crc32} from 'node:zlib';
import {createValidationError} from '@aisleworks/domain/common/errors.js';
import {MAX_PAGE_SIZE} from '@aisleworks/domain/common/limits.js';
import {noop, omit} from 'es-toolkit';
import {z} from 'zod';

const STREAMED_PAGE_SIZE = 500;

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

const keyPositionSchema = z.object({
  key: z.array(z.union([z.string(), z.number(), z.null()])),
  checksum: z.int(),
});

/** The checksum refuses a damaged cursor or another list's, whose values the columns may not accept. */
function getChecksum(order, key) {
  return crc32(
    JSON.stringify([order.columns.map(String), order.direction, key]),
  );
}

function decodeKey(order, cursor) {
  const isValidPosition = ({key, checksum}) =>
    key.length === order.columns.length && checksum === getChecksum(order, key);
  return decodeCursor(cursor, keyPositionSchema.refine(isValidPosition)).key;
}

/**
 * MySQL sorts every row when an order has columns of two tables. The first column alone is read from its
 * index, so this finds that column's value at the end of the page, and restricts `query` to it.
 */
async function applyPageBound(
  query,
  {columns: [column], direction},
  key,
  limit,
) {
  const isAscending = direction === 'asc';
  const row = await query
    .clone()
    .clearSelect()
    .modify(
      bound => key && bound.where(column, isAscending ? '>' : '<', key[0]),
    )
    .orderBy(column, direction)
    .offset(limit)
    .first({pageBound: column});
  if (row) {
    query.where(column, isAscending ? '<=' : '>=', row.pageBound);
  }
  if (key) {
    query.where(column, isAscending ? '>=' : '<=', key[0]);
  }
}

/** Runs `query` for one page and returns `{data, nextCursor}`. `order.columns` must be unique together. */
export async function fetchPage(query, order, {limit, cursor}) {
  const key = cursor ? decodeKey(order, cursor) : undefined;
  if (order.spansTables) {
    await applyPageBound(query, order, key, limit);
  }
  applyKeyset(query, order, key);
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

  const position = {key: lastKey, checksum: getChecksum(order, lastKey)};
  return {
    data: data.map(row => omit(row, aliases)),
    nextCursor: rows.length > limit ? encodeCursor(position) : null,
  };
}

/** Returns a `page` of keys with each key replaced by the one of `records` that has the same `getId`. */
export function replacePageKeys(page, records, getId = record => record.id) {
  const recordsById = new Map(records.map(record => [getId(record), record]));
  return {
    ...page,
    data: page.data.flatMap(key => recordsById.get(getId(key)) ?? []),
  };
}

/** Yields the `data` of every page of `loadPage({limit, cursor})`. Each page loads while its predecessor is consumed. */
export async function* generatePages(loadPage, limit = STREAMED_PAGE_SIZE) {
  let nextPage = loadPage({limit});
  while (nextPage) {
    const {data, nextCursor} = await nextPage;
    nextPage = nextCursor && loadPage({limit, cursor: nextCursor});
    // A failure is thrown by the next iteration, and must not be an unhandled rejection until then.
    nextPage?.catch(noop);
    yield data;
  }
}

/** Yields the rows of the knex `query` in pages, ordered by the unique key `columns`. */
export function generateQueryPages(query, columns) {
  return generatePages(pageQuery =>
    fetchPage(query.clone(), {columns}, pageQuery),
  );
}

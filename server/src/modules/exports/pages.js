import {fetchPage} from '../../records/paging.js';
import {selectColumns} from '../../records/rows.js';

const ROWS_PER_PAGE = 2000;
const DOCUMENTS_PER_PAGE = 200;

/** Yields the rows of the knex `query` in pages, ordered by the unique key `columns`. */
export async function* generatePages(query, columns, limit = ROWS_PER_PAGE) {
  let cursor;
  do {
    const page = await fetchPage(query.clone(), {columns}, {limit, cursor});
    yield page.data;
    cursor = page.nextCursor;
  } while (cursor);
}

export async function* generateQueryRows(query, columns) {
  for await (const rows of generatePages(query, columns)) {
    yield* rows;
  }
}

/**
 * Yields `buildRows(record)` for each record that matches `where`, oldest first. `lookups` adds to
 * those of the repository.
 */
export async function* generateRecordRows(
  db,
  repository,
  {where = {}, lookups, buildRows},
) {
  const query = selectColumns(db, {
    ...repository,
    lookups: {...repository.lookups, ...lookups},
  }).where(where);
  const limit = repository.children.lines ? DOCUMENTS_PER_PAGE : ROWS_PER_PAGE;
  for await (const rows of generatePages(
    query,
    [`${repository.table}.id`],
    limit,
  )) {
    yield* (await repository.readRecords(db, rows)).flatMap(buildRows);
  }
}

import {pick} from 'es-toolkit';
import {
  fetchPage,
  generatePages,
  generateQueryPages,
} from '../../../records/paging.js';
import {selectColumns} from '../../../records/rows.js';

const DOCUMENTS_PER_PAGE = 100;

export async function* generateQueryRows(query, columns) {
  for await (const rows of generateQueryPages(query, columns)) {
    yield* rows;
  }
}

/**
 * Yields the rows of `buildRows(record)` for each record that matches `where`, oldest first. `lookups` adds to
 * those of the repository. Of its children, only `childFields` are read.
 */
export async function* generateRecordRows(
  db,
  repository,
  {where = {}, lookups, childFields = ['lines'], buildRows},
) {
  const query = selectColumns(db, {
    ...repository,
    lookups: {...repository.lookups, ...lookups},
  })
    // The optimizer would filter by another index, and sort all remaining rows for every page.
    .fromRaw('?? FORCE INDEX (PRIMARY)', [repository.table])
    .where(where);
  const children = pick(repository.children, childFields);

  async function loadPage(pageQuery) {
    const order = {columns: [`${repository.table}.id`]};
    const {data, nextCursor} = await fetchPage(query.clone(), order, pageQuery);
    return {data: await repository.readRecords(db, data, children), nextCursor};
  }

  for await (const records of generatePages(
    loadPage,
    children.lines || children.prices ? DOCUMENTS_PER_PAGE : undefined,
  )) {
    for (const record of records) {
      yield* buildRows(record);
    }
  }
}

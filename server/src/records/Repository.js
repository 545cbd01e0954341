import {narrowToReplica} from '@aisleworks/domain/common/defineRecord.js';
import {createError} from '@aisleworks/domain/common/errors.js';
import {mapValues, partition, pickBy, uniq} from 'es-toolkit';
import {insertRows, queryInChunks} from '../database/bulk.js';
import {lockRows} from '../database/rowLocks.js';
import {runSql, runStatements} from '../database/runSql.js';
import {attachChildren, listChildSelects, writeChildren} from './childRows.js';
import {replacePageKeys} from './paging.js';
import {
  buildColumnsSql,
  buildRow,
  describeColumns,
  getTableName,
  listChangedColumns,
  normalizeRow,
  readRow,
  selectColumns,
} from './rows.js';
import {buildRecordSearch} from './search.js';
import {createLookupSort, fetchSortedPage} from './sorting.js';
import {fetchTotals} from './totals.js';

const METADATA_FIELDS = {
  version: {},
  createdAt: {type: 'timestamp'},
  updatedAt: {type: 'timestamp'},
};

/**
 * Reads and writes versioned records and their child rows. Services write through `saveRecords`.
 *
 * `definition` is a `defineRecord` result, and `options` says how it is stored:
 * - `derivedColumns`: `{column: record => value}`, written but not read.
 * - `children`: `{field: {table, parentColumn, historyLabel}}`. A child table's primary key is
 *   (parentColumn, position). With `historyLabel`, the name of the field that identifies a child to
 *   users, its changes appear in the record's history. A list's search also matches its `searchColumn`.
 * - `searchColumns`; `sortColumn`, by default newest first; `sorts`, the other orders by name (sorting.js).
 * - `omitsChildrenInLists`: a page has the records without their children.
 * - `beforeWrite(trx, revisions)`: other effects of saving records, whoever saves them.
 * - `sums`: `{field: sql}`, the expressions that a list's totals add up. `relatedSums` are
 *   `{field: (db, idQuery, filters) => query}`, each a sum over another table's rows for those records.
 * - `chooseListIndex(filters, sortName)`: the index that a list must scan, if any. Totals have no `sortName`.
 * - `listPlannedLines(record)`: the parts of the record that planning reads, each with an `itemId`.
 */
export default class Repository {
  constructor(definition, options = {}) {
    const fields = {
      id: {},
      ...definition.fields,
      ...(!options.omitsMetadata && METADATA_FIELDS),
    };
    Object.assign(
      this,
      {
        table: getTableName(definition.collection),
        searchColumns: [],
        sorts: {},
        sums: {},
        relatedSums: {},
      },
      definition,
      describeColumns({fields}),
      options,
      {definition, options},
    );
    this.children = mapValues(
      pickBy(fields, field => field.child),
      ({child}, name) => ({
        ...describeColumns(child),
        ...options.children[name],
      }),
    );
    this.selectSql = `SELECT ${buildColumnsSql(this)} FROM ${this.table}`;
    this.childStatements = listChildSelects(this.children);
  }

  /** Returns a repository that reads only what the devices of `user` hold. */
  createReplicaView(user) {
    return new Repository(narrowToReplica(this.definition, user), {
      ...this.options,
      omitsMetadata: true,
    });
  }

  /** Returns the records selected by `modifyQuery(knexQueryBuilder)`. */
  async findWhere(db, modifyQuery) {
    return this.readRecords(
      db,
      await selectColumns(db, this).modify(modifyQuery),
    );
  }

  async findAll(db, sortColumn) {
    return this.readRecords(
      db,
      await runSql(db, `${this.selectSql} ORDER BY ${sortColumn}`),
    );
  }

  /** Converts `rows` to records, in place, and loads their `children`. */
  readRecords(db, rows, children = this.children) {
    const statements =
      children === this.children
        ? this.childStatements
        : listChildSelects(children);
    return queryInChunks(rows, async part =>
      attachChildren(
        part.map(row => readRow(row, this.columnTypes)),
        children,
        await runStatements(db, statements, [part.map(row => row.id)]),
      ),
    );
  }

  /** Returns the records whose `column` has one of `values`. */
  findByColumn(db, column, values, {lock = false} = {}) {
    return queryInChunks(uniq([...values]).sort(), part =>
      this.findWhere(db, query => {
        query.whereIn(column, part);
        if (lock) {
          query.orderBy(column).forUpdate();
        }
      }),
    );
  }

  /**
   * Reads the records and their children in one round trip. `options.lock` locks them through `lockRows`;
   * `options.sharedLock` waits for a shared lock in MySQL.
   */
  findByIds(db, ids, options) {
    return queryInChunks(uniq([...ids]).sort(), async part => {
      let childRowLists;
      const selectRows = async lockSql => {
        const [rows, ...otherLists] = await runStatements(
          db,
          [
            `${this.selectSql} WHERE id IN (?) ${lockSql}`,
            ...this.childStatements,
          ],
          [part],
        );
        childRowLists = otherLists;
        return rows;
      };
      const rows = await (options?.lock
        ? lockRows(db, this.table, part, selectRows)
        : selectRows(options?.sharedLock ? 'LOCK IN SHARE MODE' : ''));
      return attachChildren(
        rows.map(row => readRow(row, this.columnTypes)),
        this.children,
        childRowLists,
      );
    });
  }

  /** Returns the record, or throws a 404. */
  async getById(db, id, options) {
    const [record] = await this.findByIds(db, [id], options);
    if (!record) {
      throw createError('NOT_FOUND', {label: this.label});
    }
    return record;
  }

  /** Returns a query modifier for the rows that `modifyQuery` selects and `search` matches. */
  async buildListFilter(db, {search}, modifyQuery) {
    const applySearch = await buildRecordSearch(db, this, search);
    return query => query.modify(modifyQuery).modify(applySearch);
  }

  selectListRows(db, filters, sortName) {
    const indexName = this.chooseListIndex?.(filters, sortName);
    return indexName
      ? db.fromRaw('?? FORCE INDEX (??)', [this.table, indexName])
      : db(this.table);
  }

  getSort(name) {
    const lookup = this.lookups[name];
    return {
      ...(lookup
        ? createLookupSort(this.table, lookup, this.sorts[name])
        : {sql: `${this.table}.${name}`}),
      ...this.sorts[name],
    };
  }

  /** Returns the `count` and `sums` of the records on all pages of `listPage`. */
  async getTotals(db, pageQuery, modifyQuery) {
    const query = this.selectListRows(db, pageQuery).modify(
      await this.buildListFilter(db, pageQuery, modifyQuery),
    );
    const relatedSums = mapValues(this.relatedSums, selectSum =>
      selectSum(db, query.clone().select(`${this.table}.id`), pageQuery),
    );
    return fetchTotals(db, query, this.sums, relatedSums);
  }

  /** The ids are selected first, so that a search or sort scans a covering index instead of whole rows. */
  async listPage(db, pageQuery, modifyQuery) {
    const {table, sortColumn} = this;
    const {name, direction} = pageQuery.sort ?? {
      name: sortColumn ?? 'createdAt',
      direction: sortColumn ? 'asc' : 'desc',
    };
    const page = await fetchSortedPage(
      db,
      this.selectListRows(db, pageQuery, name)
        .select(`${table}.id`)
        .modify(await this.buildListFilter(db, pageQuery, modifyQuery)),
      {sorts: {[name]: this.getSort(name)}, keyColumns: [`${table}.id`]},
      {...pageQuery, sort: {name, direction}},
    );

    const ids = page.data.map(row => row.id);
    const records = this.omitsChildrenInLists
      ? await this.readRecords(
          db,
          await selectColumns(db, this).whereIn('id', ids),
          {},
        )
      : await this.findByIds(db, ids);
    return replacePageKeys(page, records);
  }

  /** Returns the saved `record`, which has its lookups, as a read would return it. */
  normalizeRecord(record) {
    return {
      ...normalizeRow(record, this),
      ...mapValues(this.children, (child, field) =>
        record[field].map(row => normalizeRow(row, child)),
      ),
    };
  }

  /** Writes `[{before, after}]`, at most one per record. `before` is null for a new record. */
  async writeRevisions(trx, revisions) {
    const [updates, creations] = partition(revisions, ({before}) => before);
    const buildRows = part => part.map(({after}) => buildRow(after, this));
    await insertRows(
      trx,
      this.table,
      buildRows(updates),
      listChangedColumns(updates, this),
    );
    await insertRows(trx, this.table, buildRows(creations));
    for (const [field, child] of Object.entries(this.children)) {
      await writeChildren(trx, field, child, revisions);
    }
  }
}

import {createRecordSchema, idField} from '@aisleworks/domain/common/fields.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {z} from 'zod';
import {historyEntrySchema, listHistory} from './history.js';
import {defineListRoute} from './listRoute.js';
import {createPageSchema, pageQuerySchema} from './paging.js';
import {
  resolveRecordWarehouseId,
  whereInWarehouse,
} from './recordWarehouses.js';
import {loadTimeZone} from './timeZone.js';
import {listUsages, usageSchema} from './usages.js';
import {registerWriteRoutes} from './writeRoutes.js';

export const idParamsSchema = z.object({id: idField});

/**
 * Registers list, read and history routes for a Repository, and a route for each write function.
 *
 * - `path`, `repository`, `readPermission`, `writePermission`, `inputSchema`, `recordSchema`.
 * - `filterShape` and `applyFilters(query, filters, user)` extend the list; `findRecords(db, user,
 *   filters)` may return the complete, presented result instead.
 * - `spansWarehouses(user, filters)` returns true when a list is not limited to one warehouse.
 * - `assertAccess(user, record)` adds a check to every route that names a record.
 * - `presentRecords(db, user, records, filters)` adds computed fields to responses.
 * - `createRecord(trx, user, input)`. A repeated `input.id` returns the existing record with status 200,
 *   or with an `editId` a 409 (see edits.js). With `createRecords(trx, [{user, input}])`, concurrent requests
 *   share a commit, which ends with `presentNewRecords(trx, records)`. `listLockedIds(input)` names the rows that it locks.
 * - `updateRecord(trx, user, record, changes)` and `deleteRecord(trx, user, record)` receive the locked record.
 *   A table with `externalId` also gets PUT /external/:externalId, which creates or updates.
 *   `replaceableStatuses` limits the records that it changes, and `containsInput(record, input)` detects a repeat.
 * - `actions`: `{name: {run(trx, user, record, body), bodySchema, permission}}`, as POST /:id/name.
 *   With `?version=`, an action applies only to that version.
 * - `usages`: the open work that can refer to a record (see usages.js), as GET /:id/usages.
 */
export function registerRecordRoutes(app, options) {
  const {db} = app;
  const {path, repository, readPermission, inputSchema} = options;
  const {recordSchema = createRecordSchema(inputSchema)} = options;
  const {label, isWarehouseScoped} = repository;
  const hasSoftDelete = repository.columns.includes('deleted');
  const scopeShape = {warehouseId: idField.optional()};

  function addRoute(method, suffix, permission, schema, handler) {
    const params = suffix ? {params: idParamsSchema} : {};
    app.route({
      method,
      url: path + suffix,
      config: {permission},
      schema: {...params, ...schema},
      handler,
    });
  }

  function checkAccess(user, record) {
    if (isWarehouseScoped) {
      resolveRecordWarehouseId(user, repository, record);
    }
    options.assertAccess?.(user, record);
    return record;
  }

  async function presentRecords({user, query}, records) {
    return options.presentRecords
      ? options.presentRecords(db, user, records, query)
      : records;
  }

  async function readRecord(request, id) {
    const record = checkAccess(request.user, await repository.getById(db, id));
    const [presentedRecord] = await presentRecords(request, [record]);
    return presentedRecord;
  }

  /** Returns the last two arguments of `listPage` and `getTotals`. */
  async function prepareList(user, query) {
    const warehouseId = resolveWarehouseId(user, query.warehouseId);
    const timeZone = await loadTimeZone(db, user, warehouseId);
    const filters = {...query, warehouseId, timeZone};
    function modifyQuery(builder) {
      if (isWarehouseScoped && !options.spansWarehouses?.(user, query)) {
        whereInWarehouse(builder, repository, warehouseId);
      }
      if (hasSoftDelete) {
        builder.where({deleted: filters.deleted});
      }
      options.applyFilters?.(builder, filters, user);
    }
    return [filters, modifyQuery];
  }

  app.get(
    path,
    defineListRoute({
      summary: `List ${label} records`,
      permission: readPermission,
      queryShape: {
        ...scopeShape,
        ...(hasSoftDelete && {deleted: z.stringbool().default(false)}),
        ...options.filterShape,
      },
      sortNames: Object.keys(repository.sorts),
      recordSchema,
      async loadPage(user, query) {
        const records = await options.findRecords?.(db, user, query);
        if (records) {
          return {data: records, nextCursor: null};
        }
        const page = await repository.listPage(
          db,
          ...(await prepareList(user, query)),
        );
        return {...page, data: await presentRecords({user, query}, page.data)};
      },
      async loadTotals(user, query) {
        const records = await options.findRecords?.(db, user, query);
        return records
          ? {count: records.length}
          : repository.getTotals(db, ...(await prepareList(user, query)));
      },
    }),
  );

  addRoute(
    'GET',
    '/:id',
    readPermission,
    {
      summary: `Read one ${label}`,
      querystring: z.object(scopeShape),
      response: {200: recordSchema},
    },
    request => readRecord(request, request.params.id),
  );

  addRoute(
    'GET',
    '/:id/history',
    readPermission,
    {
      summary: `List the changes of one ${label}`,
      querystring: pageQuerySchema,
      response: {200: createPageSchema(historyEntrySchema)},
    },
    async ({user, params, query}) => {
      const record = checkAccess(user, await repository.getById(db, params.id));
      return listHistory(db, user, repository, record, query);
    },
  );

  if (options.usages) {
    addRoute(
      'GET',
      '/:id/usages',
      options.writePermission,
      {
        summary: `List the open work that refers to one ${label}`,
        response: {200: z.object({data: z.array(usageSchema)})},
      },
      async ({user, params}) => {
        const {id} = checkAccess(user, await repository.getById(db, params.id));
        return {data: await listUsages(db, user, options.usages, id)};
      },
    );
  }

  registerWriteRoutes(options, {
    db,
    recordSchema,
    addRoute,
    checkAccess,
    readRecord,
  });
}

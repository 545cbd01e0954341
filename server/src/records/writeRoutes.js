import {crc32} from 'node:zlib';
import {containsValues} from '@aisleworks/domain/common/containsValues.js';
import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {
  codeField,
  createPatchSchema,
} from '@aisleworks/domain/common/fields.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {omit, upperFirst} from 'es-toolkit';
import {z} from 'zod';
import {lockCounter} from '../database/counters.js';
import {runInTransaction} from '../database/transactions.js';
import {createCreationQueue} from './creationQueue.js';
import {createStaleVersionError, CREATION_SHAPE, storeEditId} from './edits.js';
import {assertOrderIdUnused} from './orderNumbers.js';
import {updateRecord} from './saveRecords.js';

const EXTERNAL_ID_LOCK_COUNT = 1024;

/** Serializes the upserts of `externalId`, which may have no row to lock yet. The hash bounds the number of counters. */
function lockExternalId(trx, {table}, externalId) {
  const lockIndex = crc32(externalId) % EXTERNAL_ID_LOCK_COUNT;
  return lockCounter(trx, `${table}.externalId.${lockIndex}`);
}

/** The write half of `registerRecordRoutes`, which documents `options`. */
export function registerWriteRoutes(
  options,
  {db, recordSchema, addRoute, checkAccess, readRecord},
) {
  const {
    repository,
    writePermission,
    inputSchema,
    containsInput = containsValues,
  } = options;
  const {label, isWarehouseScoped} = repository;
  const restore = {
    run: (trx, user, record) =>
      updateRecord(trx, user, repository, record, {deleted: false}),
  };
  const actions = {
    ...(repository.columns.includes('deleted') && {restore}),
    ...options.actions,
  };

  function addWarehouseId(user, input) {
    return isWarehouseScoped
      ? {...input, warehouseId: resolveWarehouseId(user, input.warehouseId)}
      : input;
  }

  /** Calls `applyChange` with the locked record, which must be at `edit.version` when that is given. */
  function changeRecord({user, params}, applyChange, edit = {}) {
    return runInTransaction(db, async trx => {
      const record = checkAccess(
        user,
        await repository.getById(trx, params.id, {lock: true}),
      );
      if (edit.version && edit.version !== record.version) {
        throw await createStaleVersionError(trx, repository, record, edit);
      }
      await applyChange(trx, user, record);
      await storeEditId(trx, repository, record, edit);
    });
  }

  async function createSingleRecord({user, input, editId}, request) {
    const {id} = await runInTransaction(db, async trx => {
      const record = await options.createRecord(trx, user, input);
      await storeEditId(trx, repository, record, {editId});
      return record;
    });
    return readRecord(request, id);
  }

  /** Returns the record that another request with the body's `id` has created, or null. With an `editId`, such a record is a 409. */
  async function findCreatedRecord(request) {
    const {id, editId} = request.body;
    if (!id || !(await db(repository.table).where({id}).first('id'))) {
      return null;
    }
    const record = await readRecord(request, id);
    if (editId) {
      throw await createStaleVersionError(db, repository, record, {editId});
    }
    return record;
  }

  if (options.createRecord) {
    const createRecord = options.createRecords
      ? createCreationQueue(db, options)
      : createSingleRecord;
    addRoute(
      'POST',
      '',
      writePermission,
      {
        summary: `Create one ${label}`,
        body: inputSchema.extend(CREATION_SHAPE),
        response: {200: recordSchema, 201: recordSchema},
      },
      async (request, reply) => {
        const {
          user,
          body: {editId, ...input},
        } = request;
        const existingRecord = await findCreatedRecord(request);
        if (existingRecord) {
          return existingRecord;
        }
        if (input.id && repository.refType) {
          await assertOrderIdUnused(db, repository.refType, input.id);
        }
        try {
          const record = await createRecord(
            {user, input: addWarehouseId(user, input), editId},
            request,
          );
          reply.code(201);
          return record;
        } catch (error) {
          // The conflict may be with a concurrent request that has the same `id`.
          const concurrentRecord =
            (error.status === 409 || error.code === 'ER_DUP_ENTRY') &&
            (await findCreatedRecord(request));
          if (!concurrentRecord) {
            throw error;
          }
          return concurrentRecord;
        }
      },
    );
  }

  if (options.updateRecord) {
    const immutableFields =
      isWarehouseScoped && inputSchema.shape.warehouseId
        ? {warehouseId: true}
        : {};
    addRoute(
      'PATCH',
      '/:id',
      writePermission,
      {
        summary: `Edit one ${label}`,
        body: createPatchSchema(inputSchema.omit(immutableFields)),
        response: {200: recordSchema},
      },
      async request => {
        const {version, editId, ...changes} = request.body;
        await changeRecord(
          request,
          (trx, user, record) =>
            options.updateRecord(trx, user, record, changes),
          {version, editId},
        );
        return readRecord(request, request.params.id);
      },
    );
  }

  if (
    options.createRecord &&
    options.updateRecord &&
    repository.columns.includes('externalId')
  ) {
    addRoute(
      'PUT',
      '/external/:externalId',
      writePermission,
      {
        summary: `Create or update one ${label} by externalId`,
        params: z.object({externalId: codeField}),
        body: inputSchema.omit({externalId: true}),
        response: {200: recordSchema, 201: recordSchema},
      },
      async (request, reply) => {
        const {user, params, body} = request;
        const {id} = await runInTransaction(db, async trx => {
          await lockExternalId(trx, repository, params.externalId);
          const [record] = await repository.findByColumn(
            trx,
            'externalId',
            [params.externalId],
            {lock: true},
          );
          reply.code(record ? 200 : 201);
          if (!record) {
            return options.createRecord(
              trx,
              user,
              addWarehouseId(user, {...body, ...params}),
            );
          }
          const changes = omit(body, ['warehouseId']);
          if (containsInput(checkAccess(user, record), changes)) {
            return record;
          }
          if (options.replaceableStatuses) {
            assertStatus(record, options.replaceableStatuses);
          }
          return options.updateRecord(trx, user, record, changes);
        });
        return readRecord(request, id);
      },
    );
  }

  if (options.deleteRecord) {
    addRoute(
      'DELETE',
      '/:id',
      writePermission,
      {summary: `Delete one ${label}`, response: {204: z.null()}},
      async (request, reply) => {
        await changeRecord(request, options.deleteRecord);
        return reply.code(204).send();
      },
    );
  }

  for (const [
    name,
    {run, bodySchema, permission = writePermission},
  ] of Object.entries(actions)) {
    addRoute(
      'POST',
      `/:id/${name}`,
      permission,
      {
        summary: `${upperFirst(name)} one ${label}`,
        querystring: z.object({
          version: z.coerce.number().int().positive().optional(),
        }),
        ...(bodySchema && {body: bodySchema}),
        response: {200: recordSchema},
      },
      async request => {
        await changeRecord(
          request,
          (trx, user, record) => run(trx, user, record, request.body),
          request.query,
        );
        return readRecord(request, request.params.id);
      },
    );
  }
}

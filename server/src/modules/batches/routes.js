import {idField} from '@aisleworks/domain/common/fields.js';
import {MAX_BULK_RECORD_COUNT} from '@aisleworks/domain/common/limits.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {
  BATCH_STATUSES,
  OPEN_BATCH_STATUSES,
  pickBatchRecord,
} from '@aisleworks/domain/features/batches/pickBatches.js';
import {BATCH_LIMITS_SHAPE} from '@aisleworks/domain/features/warehouses/batchLimits.js';
import {z} from 'zod';
import {createDisconnectSignal} from '../../createDisconnectSignal.js';
import {createLimiter} from '../../createLimiter.js';
import {runInTransaction} from '../../database/transactions.js';
import {
  createEnumFilter,
  createTimestampFilters,
  defineFilters,
} from '../../records/filters.js';
import {
  idParamsSchema,
  registerRecordRoutes,
} from '../../records/recordRoutes.js';
import {pickBatchRepository} from '../fulfilment/repository.js';
import {claimNextBatch} from './nextBatch.js';
import {createBatches, runWithPlanLock} from './planning.js';
import {
  batchSummarySchema,
  loadBatchSummary,
  pickBatchSchema,
  plannedBatchSchema,
  presentBatches,
  presentPlannedBatch,
} from './presentation.js';
import {
  assignBatch,
  cancelBatch,
  claimBatch,
  lockBatch,
  releaseBatch,
} from './service.js';

const idsField = z.array(idField).max(MAX_BULK_RECORD_COUNT).optional();
const deviceSchema = z.object({
  deviceId: idField
    .optional()
    .describe('A claim belongs to one user on one device.'),
});

// These lock the orders before the batch, so they are not `registerRecordRoutes` actions.
const ACTIONS = {
  claim: {
    summary: 'Claim a pick batch and its orders',
    permission: 'fulfil',
    body: deviceSchema.extend({takesOver: z.boolean().optional()}),
    run: claimBatch,
  },
  release: {
    summary: 'Make a draft, assigned or claimed pick batch ready',
    permission: 'fulfil',
    body: deviceSchema,
    run: releaseBatch,
  },
  assign: {
    summary: 'Keep a pick batch for one picker',
    permission: 'supervise',
    body: z.object({assigneeId: idField.nullable()}),
    run: assignBatch,
  },
  cancel: {
    summary: 'Cancel a pick batch, but not its orders',
    permission: 'supervise',
    run: cancelBatch,
  },
};

export default function registerBatchRoutes(app) {
  const {db} = app;
  // These wait in their own queue, so that a picker waits for at most one of them.
  const runPlanRequest = createLimiter({concurrency: 1, maxQueueLength: 8});
  const readBatch = async id =>
    (await presentBatches(db, [await pickBatchRepository.getById(db, id)]))[0];

  registerRecordRoutes(app, {
    path: '/pick-batches',
    repository: pickBatchRepository,
    readPermission: 'fulfil',
    inputSchema: pickBatchRecord.inputSchema,
    recordSchema: pickBatchSchema,
    ...defineFilters({
      status: createEnumFilter(BATCH_STATUSES, {open: OPEN_BATCH_STATUSES}),
      ...createTimestampFilters('finished', 'finishedAt'),
    }),
    presentRecords: (trx, user, batches) => presentBatches(trx, batches),
  });

  app.get('/pick-batches/summary', {
    config: {permission: 'supervise'},
    schema: {
      summary:
        'Read the figures of the open batches and of those completed today',
      querystring: z.object({warehouseId: idField.optional()}),
      response: {200: batchSummarySchema},
    },
    handler: ({user, query}) =>
      loadBatchSummary(db, user, resolveWarehouseId(user, query.warehouseId)),
  });

  app.post('/pick-batches/plan', {
    config: {permission: 'supervise'},
    schema: {
      summary:
        'Create pick batches for the open orders that have reserved stock',
      description:
        'When any limit is given, only the given ones apply. Orders that cannot be planned are left out.',
      body: z.object({
        warehouseId: idField.optional(),
        orderIds: idsField,
        ...BATCH_LIMITS_SHAPE,
        isDraft: z
          .boolean()
          .optional()
          .describe('Pickers get a draft only after its release.'),
      }),
      response: {201: z.object({data: z.array(plannedBatchSchema)})},
    },
    async handler({user, body}, reply) {
      const warehouseId = resolveWarehouseId(user, body.warehouseId);
      const options = {signal: createDisconnectSignal(reply)};
      const createPlan = () =>
        createBatches(db, user, {...body, warehouseId}, options);
      const batches = await runPlanRequest(
        () => runWithPlanLock(createPlan, options),
        options,
      );
      reply.code(201);
      return {data: batches.map(presentPlannedBatch)};
    },
  });

  app.post('/pick-batches/next', {
    config: {permission: 'fulfil'},
    schema: {
      summary:
        'Claim the caller’s own pick batch or else the most urgent one, planning batches if needed',
      body: deviceSchema.extend({excludedIds: idsField}),
      response: {200: pickBatchSchema},
    },
    handler: async ({user, body}) =>
      readBatch(await claimNextBatch(db, user, body)),
  });

  for (const [name, {permission, run, ...schema}] of Object.entries(ACTIONS)) {
    app.post(`/pick-batches/:id/${name}`, {
      config: {permission},
      schema: {
        ...schema,
        params: idParamsSchema,
        response: {200: pickBatchSchema},
      },
      async handler({user, params: {id}, body}) {
        await runInTransaction(db, async trx =>
          run(trx, user, await lockBatch(trx, user, id), body),
        );
        return readBatch(id);
      },
    });
  }
}

import {
  idField,
  nameField,
  timestampField,
} from '@aisleworks/domain/common/fields.js';
import {MAX_QUEUE_LENGTH} from '@aisleworks/domain/common/limits.js';
import {resolveWarehouseId, ROLES} from '@aisleworks/domain/common/roles.js';
import {checkpointIdsField} from '@aisleworks/domain/features/recovery/recovery.js';
import {intersection} from 'es-toolkit';
import {z} from 'zod';
import {createDisconnectSignal} from '../../createDisconnectSignal.js';
import {createBatchLoader} from '../../database/batching.js';
import {pageQuerySchema} from '../../records/paging.js';
import {hashSecret} from '../auth/tokens.js';
import {recordDeviceSyncs} from '../devices/repository.js';
import {createCheckpointGuard} from '../ledger/acknowledgements/checkpoints.js';
import {acknowledgeDeviceTransactions} from '../ledger/acknowledgements/issueAcknowledgements.js';
import {resultSchema} from '../ledger/schemas.js';
import {listPageFragments} from './blocks.js';
import {encodeFragments} from './fragments.js';
import {createSyncService} from './service.js';

const syncQuerySchema = pageQuerySchema
  .pick({cursor: true})
  .extend({warehouseId: idField.optional()});

export const syncPageSchema = z.object({
  protocolVersion: z.int(),
  reset: z.boolean(),
  changes: z.record(
    z.string(),
    z.object({
      records: z.array(z.looseObject({id: z.string()})),
      deletedIds: z.array(z.string()),
    }),
  ),
  results: z.array(resultSchema),
  hasMore: z.boolean(),
  nextCursor: z.string(),
  position: z.object({sequenceNumber: z.int(), time: timestampField}),
  user: z.looseObject({id: idField, role: z.enum(ROLES), warehouseId: idField}),
});

function encodePage(reply, {blocks, ...fields}) {
  return encodeFragments(reply, listPageFragments(blocks, fields));
}

export default function registerSyncRoutes(app) {
  const {floorDb: db} = app;
  const readSyncPage = createSyncService(db);
  const assertCheckpoint = createCheckpointGuard(db);
  const recordDeviceSync = createBatchLoader(async devices => {
    await recordDeviceSyncs(db, devices);
    return devices;
  });
  const readPage = (user, input, reply) =>
    readSyncPage(
      {...user, warehouseId: resolveWarehouseId(user, input.warehouseId)},
      {...input, signal: createDisconnectSignal(reply)},
    );

  app.get('/sync', {
    config: {permission: 'lookup', limitsItself: true},
    schema: {
      summary: 'Read replica pages, then deltas',
      querystring: syncQuerySchema,
      response: {200: syncPageSchema},
    },
    handler: async ({user, query}, reply) =>
      encodePage(reply, await readPage(user, query, reply)),
  });

  app.post('/sync', {
    config: {permission: 'lookup', limitsItself: true},
    logLevel: 'warn',
    schema: {
      summary:
        'Read a replica page and the outcome of queued transactions from one snapshot',
      body: syncQuerySchema.extend({
        transactionIds: z.array(idField).max(MAX_QUEUE_LENGTH).default([]),
        unacknowledgedIds: z
          .array(idField)
          .max(MAX_QUEUE_LENGTH)
          .default([])
          .describe(
            'Those of `transactionIds` whose results need an `acknowledgement`.',
          ),
        checkpointIds: checkpointIdsField,
        deviceId: idField.optional(),
        deviceName: nameField.optional(),
      }),
      response: {200: syncPageSchema},
    },
    async handler({user, token, body}, reply) {
      const page = await readPage(user, body, reply);
      // The requests that have shared a read now share these queries too.
      await assertCheckpoint(body.checkpointIds);
      const postedIds = page.results
        .filter(({status}) => status === 200)
        .map(({id}) => id);
      if (body.deviceName && !page.hasMore) {
        const unsentCount = body.transactionIds.length - postedIds.length;
        await recordDeviceSync({
          id: body.deviceId,
          name: body.deviceName,
          tokenHash: hashSecret(token),
          userId: user.id,
          warehouseId: page.user.warehouseId,
          unsentCount,
        });
      }
      const acknowledgements = await acknowledgeDeviceTransactions(
        db,
        user,
        body.deviceId,
        intersection(postedIds, body.unacknowledgedIds),
      );
      return encodePage(reply, {
        ...page,
        results: page.results.map(result => ({
          ...result,
          acknowledgement: acknowledgements.get(result.id),
        })),
      });
    },
  });
}

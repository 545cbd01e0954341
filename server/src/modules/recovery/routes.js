import {idField} from '@aisleworks/domain/common/fields.js';
import {
  MAX_JSON_BYTES,
  MAX_QUEUE_LENGTH,
} from '@aisleworks/domain/common/limits.js';
import {
  lastNumbersSchema,
  MAX_RESEND_SIZE,
} from '@aisleworks/domain/features/recovery/recovery.js';
import {z} from 'zod';
import {runInTransaction} from '../../database/transactions.js';
import {isPauseOpen, listPauses, readLastNumbers} from '../invoices/pauses.js';
import {findMissingIds} from '../ledger/acknowledgements/checkpoints.js';
import {countUnsyncedDevices, receiveAcknowledgements} from './resending.js';
import {resumeInvoicing} from './resumeInvoicing.js';

const statusSchema = z.object({
  isPaused: z.boolean(),
  lastNumbers: lastNumbersSchema.describe(
    'The highest numbers that are known to be issued.',
  ),
  deferredDocumentCount: z.int(),
  unsyncedDeviceCount: z.int(),
});

async function readStatus(db) {
  const pause = (await listPauses(db)).find(isPauseOpen);
  return {
    isPaused: Boolean(pause),
    lastNumbers: await readLastNumbers(db),
    ...(await db('deferred_invoices')
      .count({deferredDocumentCount: '*'})
      .first()),
    unsyncedDeviceCount: pause ? await countUnsyncedDevices(db, pause) : 0,
  };
}

export default function registerRecoveryRoutes(app) {
  const {db} = app;

  app.post('/recovery/missing', {
    config: {permission: 'lookup', acceptsOutdatedApps: true},
    schema: {
      summary: 'Find the acknowledged transactions that the database lacks',
      body: z.object({transactionIds: z.array(idField).max(MAX_QUEUE_LENGTH)}),
      response: {200: z.object({missingIds: z.array(idField)})},
    },
    handler: async ({body}) => ({
      missingIds: await findMissingIds(db, body.transactionIds),
    }),
  });

  app.post('/recovery/resend', {
    config: {permission: 'lookup', acceptsOutdatedApps: true},
    schema: {
      summary: 'Post acknowledged transactions again after a restore',
      description:
        'Each posts once, under its original author. A genuine acknowledgement of a missing transaction pauses invoicing.',
      body: z.object({
        acknowledgements: z.array(z.string()).max(MAX_RESEND_SIZE),
        hasMore: z.boolean().default(false),
      }),
      response: {200: z.object({acceptedIds: z.array(idField)})},
    },
    // An acknowledgement holds its transaction in base64.
    bodyLimit: 2 * MAX_JSON_BYTES,
    handler: async ({user, body}) => ({
      acceptedIds: await receiveAcknowledgements(app, user, body),
    }),
  });

  app.get('/recovery', {
    config: {permission: 'manage'},
    schema: {
      summary: 'Read whether invoicing is paused after a restore',
      response: {200: statusSchema},
    },
    handler: () => readStatus(db),
  });

  app.post('/recovery/confirm', {
    config: {permission: 'manage'},
    schema: {
      summary:
        'Confirm the last numbers issued, and resume invoicing and accounting exports',
      body: lastNumbersSchema,
      response: {200: statusSchema},
    },
    async handler({user, body}) {
      await runInTransaction(db, trx => resumeInvoicing(trx, user, body));
      return readStatus(db);
    },
  });
}

import {
  createRecordSchema,
  idField,
  timestampField,
} from '@aisleworks/domain/common/fields.js';
import {hasPermission} from '@aisleworks/domain/common/roles.js';
import {userInputSchema} from '@aisleworks/domain/features/company/company.js';
import {
  createBadgeError,
  pinSchema,
} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {z} from 'zod';
import {runInTransaction} from '../../database/transactions.js';
import {BOOLEAN_FILTER, defineFilters} from '../../records/filters.js';
import {
  idParamsSchema,
  registerRecordRoutes,
} from '../../records/recordRoutes.js';
import {updateRecord} from '../../records/saveRecords.js';
import {revokeBadge} from '../auth/tokens.js';
import {decideTransaction} from '../exceptions/approvals/service.js';
import {
  authenticateBadge,
  createBadgeSession,
  findUserBadge,
  issueBadge,
  listValidBadges,
  unlockBadge,
} from './badges.js';
import {
  authenticateDevice,
  createDeviceEnrolment,
  deviceEnrolmentRepository,
} from './enrolments.js';

const MAX_BADGE_COUNT = 10_000;

const secretField = z.string().max(64);
const credentialsSchema = pinSchema.extend({
  deviceToken: secretField,
  code: secretField,
});
const badgeUserSchema = userInputSchema.extend({id: idField, badgeId: idField});
const config = {permission: 'manage'};

function registerEnrolmentRoutes(app) {
  const {inputSchema} = deviceEnrolmentRepository;
  const recordSchema = createRecordSchema(inputSchema, {active: z.boolean()});
  registerRecordRoutes(app, {
    path: '/device-enrolments',
    repository: deviceEnrolmentRepository,
    readPermission: config.permission,
    writePermission: config.permission,
    inputSchema,
    recordSchema,
    ...defineFilters({active: BOOLEAN_FILTER}),
    actions: {
      revoke: {
        run: (trx, user, enrolment) =>
          updateRecord(trx, user, deviceEnrolmentRepository, enrolment, {
            active: false,
          }),
      },
    },
  });

  app.post('/device-enrolments', {
    config,
    schema: {
      summary: 'Enrol a device for the badges of one warehouse',
      body: inputSchema.extend({id: idField.optional()}),
      response: {201: recordSchema.extend({deviceToken: z.string()})},
    },
    async handler({user, body}, reply) {
      const enrolment = await runInTransaction(app.db, trx =>
        createDeviceEnrolment(trx, user, body),
      );
      reply.code(201);
      return enrolment;
    },
  });
}

function registerBadgeRoutes(app) {
  const {db} = app;

  app.get('/users/:id/badge', {
    config,
    schema: {
      summary: "Read the state of a user's badge",
      params: idParamsSchema,
      response: {
        200: z.object({
          badge: z
            .object({issuedAt: timestampField, isLocked: z.boolean()})
            .nullable(),
        }),
      },
    },
    handler: async ({params}) => ({badge: await findUserBadge(db, params.id)}),
  });

  app.post('/users/:id/badge', {
    config,
    schema: {
      summary: "Issue a badge, which revokes the user's previous one",
      params: idParamsSchema,
      body: pinSchema,
      response: {201: z.object({code: z.string()})},
    },
    async handler({user, params, body}, reply) {
      const code = await runInTransaction(db, trx =>
        issueBadge(trx, user, params.id, body.pin),
      );
      reply.code(201);
      return {code};
    },
  });

  app.delete('/users/:id/badge', {
    config,
    schema: {
      summary: "Revoke a user's badge",
      params: idParamsSchema,
      response: {204: z.null()},
    },
    async handler({params}, reply) {
      await runInTransaction(db, trx => revokeBadge(trx, params.id));
      return reply.code(204).send();
    },
  });

  app.post('/users/:id/badge/unlock', {
    config,
    schema: {
      summary: "Reset the count of wrong PINs of a user's badge",
      params: idParamsSchema,
      response: {204: z.null()},
    },
    async handler({user, params}, reply) {
      await unlockBadge(db, user, params.id);
      return reply.code(204).send();
    },
  });
}

export default function registerSharedDeviceRoutes(app) {
  const {db} = app;
  registerEnrolmentRoutes(app);
  registerBadgeRoutes(app);

  app.post('/auth/badge', {
    config: {permission: 'public', acceptsOutdatedApps: true},
    schema: {
      summary:
        'Exchange a badge and its PIN for a token, on an enrolled device',
      body: credentialsSchema.extend({previousToken: secretField.nullish()}),
      response: {
        200: z.object({
          token: z.string(),
          user: badgeUserSchema,
          signedInAt: timestampField,
        }),
      },
    },
    handler: ({body}) => createBadgeSession(db, body),
  });

  app.post('/auth/device', {
    config: {permission: 'public', acceptsOutdatedApps: true},
    logLevel: 'warn',
    schema: {
      summary: "List those of an enrolled device's badges that are still valid",
      body: z.object({
        deviceToken: secretField,
        badgeIds: z.array(idField).max(MAX_BADGE_COUNT),
      }),
      response: {
        200: z.object({
          badges: z.array(
            z.object({user: badgeUserSchema, isLocked: z.boolean()}),
          ),
        }),
      },
    },
    async handler({body: {deviceToken, badgeIds}}) {
      const enrolment = await authenticateDevice(db, deviceToken);
      return {badges: await listValidBadges(db, enrolment, badgeIds)};
    },
  });

  app.post('/stock-txns/:id/badge-approval', {
    config: {permission: 'moveStock'},
    schema: {
      summary:
        "Approve a count or adjustment with a supervisor's badge and PIN",
      params: idParamsSchema,
      body: credentialsSchema,
      response: {204: z.null()},
    },
    async handler({params, body}, reply) {
      const {user: approver} = await authenticateBadge(db, body);
      if (!hasPermission(approver, 'supervise')) {
        throw createBadgeError('SUPERVISOR_REQUIRED');
      }
      await decideTransaction(db, approver, params.id, {action: 'approve'});
      return reply.code(204).send();
    },
  });
}

import {createError, defineErrors} from '@aisleworks/domain/common/errors.js';
import {
  emailField,
  idField,
  timestampField,
} from '@aisleworks/domain/common/fields.js';
import {userInputSchema} from '@aisleworks/domain/features/company/company.js';
import {assertPerson} from '@aisleworks/domain/features/integrations/apiKeys.js';
import {z} from 'zod';
import {runInTransaction} from '../../database/transactions.js';
import {MAIL_FAILURE_REASONS, TEST_MESSAGE} from '../../mailer.js';
import {listMailFailures, sendMonitoredMail} from './mailStatus.js';
import {
  assertIpWithinLimit,
  createSignInCode,
  redeemSignInCode,
  sendSignInCode,
} from './service.js';
import {revokeToken} from './tokens.js';

const createMailStatusError = defineErrors({
  TEST_MAIL_FAILED: [502, 'The test e-mail could not be sent either.'],
});

function registerMailStatusRoutes(app) {
  app.get('/mail-status', {
    config: {permission: 'manage'},
    schema: {
      summary: 'List the users whose last sign-in mail failed',
      response: {
        200: z.object({
          failures: z.array(
            z.object({
              email: z.string(),
              reason: z.enum(MAIL_FAILURE_REASONS),
              failedAt: timestampField,
            }),
          ),
        }),
      },
    },
    handler: async () => ({failures: await listMailFailures(app.db)}),
  });

  app.post('/mail-status/test', {
    config: {permission: 'manage'},
    schema: {
      summary: 'E-mail a test message to the caller',
      response: {204: z.null()},
    },
    async handler({user, log}, reply) {
      assertPerson(user);
      await sendMonitoredMail(app, {...TEST_MESSAGE, to: user.email}).catch(
        error => {
          log.error(
            {code: error.code, reason: error.message},
            'test e-mail failed',
          );
          throw createMailStatusError('TEST_MAIL_FAILED');
        },
      );
      return reply.code(204).send();
    },
  });
}

export default function registerAuthRoutes(app) {
  const {db} = app;
  registerMailStatusRoutes(app);

  app.post('/auth/request', {
    config: {permission: 'public', acceptsOutdatedApps: true},
    schema: {
      summary: 'E-mail a one-time sign-in code',
      body: z.object({email: emailField}),
      response: {204: z.null()},
    },
    async handler({body: {email}, ip}, reply) {
      await runInTransaction(db, trx => assertIpWithinLimit(trx, ip));
      // The address is looked up after the response, so timing does not reveal whether it exists.
      app.runInBackground('sendSignInCode', async () => {
        const code = await runInTransaction(db, trx =>
          createSignInCode(trx, email),
        );
        if (code) {
          await sendSignInCode(app, email, code);
        }
      });
      return reply.code(204).send();
    },
  });

  app.post('/auth/verify', {
    config: {permission: 'public', acceptsOutdatedApps: true},
    schema: {
      summary: 'Exchange a sign-in code for a token',
      body: z.object({email: emailField, code: z.string().trim().max(64)}),
      response: {
        200: z.object({
          token: z.string(),
          user: userInputSchema.extend({id: idField}),
        }),
      },
    },
    async handler({body, ip}) {
      const session = await runInTransaction(db, async trx => {
        await assertIpWithinLimit(trx, ip);
        return redeemSignInCode(trx, body);
      });
      if (!session) {
        throw createError('INVALID_SIGN_IN_CODE', {field: 'code'});
      }
      return session;
    },
  });

  app.post('/auth/logout', {
    config: {permission: 'lookup', acceptsOutdatedApps: true},
    schema: {summary: 'Revoke the token', response: {204: z.null()}},
    async handler({token}, reply) {
      await revokeToken(db, token);
      return reply.code(204).send();
    },
  });
}

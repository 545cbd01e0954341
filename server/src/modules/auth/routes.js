import {createError} from '@aisleworks/domain/common/errors.js';
import {emailField, idField} from '@aisleworks/domain/common/fields.js';
import {userInputSchema} from '@aisleworks/domain/features/company/company.js';
import {z} from 'zod';
import {runInTransaction} from '../../database/connection.js';
import {
  assertIpWithinLimit,
  createSignInCode,
  redeemSignInCode,
  sendSignInCode,
} from './service.js';
import {revokeToken} from './tokens.js';

export default function registerAuthRoutes(app) {
  const {db} = app;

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
          await sendSignInCode(app.mailer, email, code);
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

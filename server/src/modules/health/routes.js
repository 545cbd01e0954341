import {z} from 'zod';
import {assertHealthy} from './service.js';

export default function registerHealthRoutes(app) {
  app.get('/health', {
    config: {permission: 'public', limitsItself: true},
    logLevel: 'warn',
    schema: {
      summary: 'Check that the database is complete and accepts writes',
      response: {200: z.object({status: z.literal('ok')})},
    },
    async handler() {
      await assertHealthy(app);
      return {status: 'ok'};
    },
  });
}

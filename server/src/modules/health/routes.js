import {z} from 'zod';

export default function registerHealthRoutes(app) {
  app.get('/health', {
    config: {permission: 'public'},
    logLevel: 'warn',
    schema: {
      summary: 'Check the server and its database',
      response: {200: z.object({status: z.literal('ok')})},
    },
    async handler() {
      await app.db.raw('SELECT 1');
      return {status: 'ok'};
    },
  });
}

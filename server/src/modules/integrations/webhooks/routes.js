import {idField} from '@aisleworks/domain/common/fields.js';
import {webhookInputSchema} from '@aisleworks/domain/features/integrations/webhooks.js';
import {createPageSchema, pageQuerySchema} from '../../../records/paging.js';
import {
  idParamsSchema,
  registerRecordRoutes,
} from '../../../records/recordRoutes.js';
import {deleteRecord, updateRecord} from '../../../records/saveRecords.js';
import {
  getDelivery,
  listDeliveries,
  resendDelivery,
  sendTestDelivery,
} from './deliveries.js';
import {webhookRepository} from './repository.js';
import {
  deliveryDetailSchema,
  deliverySchema,
  secretSchema,
  webhookSchema,
} from './schemas.js';
import {
  addDeliveryCounts,
  assertTargetAllowed,
  createWebhook,
  generateSecret,
  getEndpoint,
} from './service.js';

const permission = 'manage';
const deliveryParamsSchema = idParamsSchema.extend({deliveryId: idField});

export default function registerWebhookRoutes(app) {
  const {db, config} = app;

  // A hook, because the DNS lookup must not run inside the write's transaction.
  app.addHook('preHandler', async ({routeOptions, body}) => {
    if (routeOptions.schema.body && body.url) {
      await assertTargetAllowed(body.url, config.WEBHOOK_ALLOWED_ADDRESSES);
    }
  });

  registerRecordRoutes(app, {
    path: '/webhooks',
    repository: webhookRepository,
    readPermission: permission,
    writePermission: permission,
    inputSchema: webhookInputSchema,
    recordSchema: webhookSchema,
    presentRecords: (connection, user, webhooks) =>
      addDeliveryCounts(connection, webhooks),
    createRecord: createWebhook,
    updateRecord: (trx, user, webhook, changes) =>
      updateRecord(trx, user, webhookRepository, webhook, changes),
    deleteRecord: (trx, user, webhook) =>
      deleteRecord(trx, user, webhookRepository, webhook),
  });

  function addRoute(method, suffix, {resultSchema, ...schema}, handleRequest) {
    app.route({
      method,
      url: `/webhooks/:id${suffix}`,
      config: {permission},
      schema: {
        params: idParamsSchema,
        response: {200: resultSchema},
        ...schema,
      },
      handler: async request =>
        handleRequest(await getEndpoint(db, request.params.id), request),
    });
  }

  addRoute(
    'GET',
    '/secret',
    {summary: 'Read the signing secret', resultSchema: secretSchema},
    ({secret}) => ({secret}),
  );
  addRoute(
    'POST',
    '/rotate-secret',
    {summary: 'Replace the signing secret', resultSchema: secretSchema},
    ({id}) => generateSecret(db, id),
  );
  addRoute(
    'POST',
    '/test',
    {summary: 'Send a test event now', resultSchema: deliveryDetailSchema},
    endpoint => sendTestDelivery(app, endpoint),
  );
  addRoute(
    'GET',
    '/deliveries',
    {
      summary: 'List deliveries, newest first',
      querystring: pageQuerySchema
        .omit({search: true})
        .extend({status: deliverySchema.shape.status.optional()}),
      resultSchema: createPageSchema(deliverySchema),
    },
    ({id}, {query}) => listDeliveries(db, id, query),
  );
  addRoute(
    'GET',
    '/deliveries/:deliveryId',
    {
      summary: 'Read one delivery with its body',
      params: deliveryParamsSchema,
      resultSchema: deliveryDetailSchema,
    },
    ({id}, {params}) => getDelivery(db, id, params.deliveryId),
  );
  addRoute(
    'POST',
    '/deliveries/:deliveryId/resend',
    {
      summary: 'Send one delivery again now, with the same webhook-id',
      params: deliveryParamsSchema,
      resultSchema: deliveryDetailSchema,
    },
    (endpoint, {params}) => resendDelivery(app, endpoint, params.deliveryId),
  );
}

import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {after} from 'node:test';
import {
  RECEIVER_ENVIRONMENT,
  startWebhookReceiver,
} from '../../fakes/webhookReceiver.js';
import {createTestBackend} from '../testBackend.js';
import {createSharedRecords} from './sharedRecords.js';
import {createWarehouseRecords} from './warehouseRecords.js';

/**
 * Returns a test backend for one test file, plus `routes`, as Fastify registered them, and the
 * sample records of the test logins' warehouse (`ownRecords`) and of another (`foreignRecords`).
 * `createRecords(label)` adds another set to the first.
 */
export async function startRouteSuite() {
  const routes = [];
  const recordRoutes = ({fastify}) =>
    fastify.addHook('onRoute', ({method: methods, url, schema}) => {
      const path = url.replace(/^\/api/, '');
      for (const method of [methods].flat().filter(name => name !== 'HEAD')) {
        routes.push({name: `${method} ${path}`, method, path, schema});
      }
    });
  subscribe('fastify.initialization', recordRoutes);
  const backend = await createTestBackend({
    timeZone: 'UTC',
    environment: RECEIVER_ENVIRONMENT,
  });
  unsubscribe('fastify.initialization', recordRoutes);
  const receiver = await startWebhookReceiver();
  after(receiver.close);
  after(backend.close);

  const sharedRecords = await createSharedRecords(backend, receiver.url);
  async function createRecords(label, warehouseId) {
    const signIn = role =>
      backend.signIn(
        role,
        warehouseId && {
          warehouseId,
          email: `${role}@${label}.test`,
          name: label,
        },
      );
    return createWarehouseRecords(
      {
        manager: await signIn('manager'),
        sales: await signIn('sales'),
        operator: await signIn('operator'),
      },
      sharedRecords,
      label,
    );
  }
  const foreignWarehouse = await backend.fixtures.createWarehouse({
    name: 'FOREIGN',
  });

  return {
    ...backend,
    routes,
    createRecords,
    postingRoute: routes.find(route => route.name === 'POST /stock-txns'),
    ownRecords: await createRecords('OWN'),
    foreignRecords: await createRecords('FOREIGN', foreignWarehouse.id),
  };
}

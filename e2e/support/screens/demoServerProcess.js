// Serves the demo company until its parent disconnects. The server's ES modules cannot load in Jest.
import {loadDemoCompany} from '../../../dev/demo/loadDemoCompany.js';
import {
  RECEIVER_ENVIRONMENT,
  startWebhookReceiver,
} from '../../../dev/fakes/webhookReceiver.js';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import {prepareScreens} from './prepareScreens.js';

const backend = await createTestBackend({environment: RECEIVER_ENVIRONMENT});
const receiver = await startWebhookReceiver();
process.once('disconnect', () =>
  backend.close().finally(() => receiver.close()),
);

const demo = await loadDemoCompany(backend);
process.send({
  url: await backend.app.listen({host: '127.0.0.1', port: 0}),
  managerToken: backend.manager.token,
  items: demo.items,
  purchaseOrders: demo.purchaseOrders,
  paramsByScreen: await prepareScreens(demo, receiver.url),
});
backend.mailbox.events.on('message', ({code}) => process.send({code}));

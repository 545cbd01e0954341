// Serves the demo company until its parent disconnects. The server's ES modules cannot load in Jest.
import {loadDemoCompany} from '../../demo/loadDemoCompany.js';
import {createTestBackend} from '../../testing/testBackend.js';

const backend = await createTestBackend();
process.once('disconnect', backend.close);

const {items, purchaseOrders} = await loadDemoCompany(backend);
process.send({
  url: await backend.app.listen({host: '127.0.0.1', port: 0}),
  managerToken: backend.manager.token,
  items,
  purchaseOrders,
});
backend.mailbox.events.on('message', ({code}) => process.send({code}));

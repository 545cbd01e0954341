import {test} from 'node:test';
import {runSimulation} from '../../../dev/simulation/runSimulation.js';
import {createTestBackend} from '../../../dev/testing/testBackend.js';

test('no confirmed action is lost or applied twice under network, storage and app failures', async context => {
  const backend = await createTestBackend();
  context.after(backend.close);
  const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});

  const report = await runSimulation({
    backend,
    serverUrls: [serverUrl],
    seed: 1,
    actionCount: 1000,
  });

  context.diagnostic(JSON.stringify(report));
});

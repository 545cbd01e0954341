import assert from 'node:assert/strict';
import {test} from 'node:test';
import {controlClock} from '../../../dev/simulation/clock.js';
import {runSimulation} from '../../../dev/simulation/runSimulation.js';
import {createTestBackend} from '../../../dev/testing/testBackend.js';

test('the recorded stock equals the physical model under wrong clocks, offline periods, and network, storage and app failures', async context => {
  const backend = await createTestBackend();
  context.after(backend.close);
  const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});

  const report = await runSimulation({
    backend,
    serverUrls: [serverUrl],
    seed: 1,
    actionCount: 800,
    advanceClock: controlClock(),
  });

  context.diagnostic(JSON.stringify(report));
  assert.deepEqual(report.violations, []);
  // One sign-out can discard 1% of so short a run. The long run holds the ratio below 0.01.
  assert.ok(report.discardRatio < 0.03, JSON.stringify(report.causeCounts));
});

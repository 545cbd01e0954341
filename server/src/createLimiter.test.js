import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createLimiter} from './createLimiter.js';

/** Occupies a permit of `runLimited`, and returns the function that releases it. */
function holdPermit(runLimited) {
  let releasePermit;
  runLimited(() => new Promise(resolve => (releasePermit = resolve)));
  return releasePermit;
}

test('waiting tasks start in order, also after a failure', async () => {
  const runLimited = createLimiter({concurrency: 1});
  const releasePermit = holdPermit(runLimited);
  const startedNames = [];
  const results = Promise.allSettled(
    ['first', 'second'].map(name =>
      runLimited(() => {
        startedNames.push(name);
        throw new Error(name);
      }),
    ),
  );
  assert.deepEqual(startedNames, []);
  releasePermit();
  await results;
  assert.deepEqual(startedNames, ['first', 'second']);
  assert.equal(await runLimited(() => 7), 7);
});

test('a full queue, a timeout and an abort each refuse the task', async () => {
  const runLimited = createLimiter({
    concurrency: 1,
    maxQueueLength: 2,
    maxWaitMs: 5,
  });
  const releasePermit = holdPermit(runLimited);
  const controller = new AbortController();
  const refusals = [{signal: controller.signal}, {}, {}].map(options =>
    assert.rejects(runLimited(assert.fail, options), {
      status: 503,
      code: 'SERVER_BUSY',
    }),
  );
  controller.abort();
  await Promise.all(refusals);
  releasePermit();
  assert.equal(await runLimited(() => 7), 7);
});

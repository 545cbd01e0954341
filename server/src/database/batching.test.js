import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createBatchLoader} from './batching.js';

test('calls share a run, but never one that has already started', async () => {
  const runs = [];
  let lateResults;
  const loadDouble = createBatchLoader(async inputs => {
    runs.push(inputs);
    lateResults ??= Promise.all([loadDouble(1), loadDouble(3)]);
    return inputs.map(input => input * 2);
  });

  assert.deepEqual(await Promise.all([loadDouble(1), loadDouble(2)]), [2, 4]);
  assert.deepEqual(await lateResults, [2, 6]);
  assert.deepEqual(runs, [
    [1, 2],
    [1, 3],
  ]);
});

test('a run that fails or stalls does not block later calls', async () => {
  const runTask = createBatchLoader(tasks =>
    Promise.all(tasks.map(task => task())),
  );

  await assert.rejects(
    runTask(() => Promise.reject(new Error('query failed'))),
    /query failed/,
  );
  // The run of two tasks cannot end until a smaller, later one has.
  assert.deepEqual(
    await Promise.all([
      runTask(() => 'outer'),
      runTask(() => runTask(() => 'inner')),
    ]),
    ['outer', 'inner'],
  );
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {planBatches} from '@aisleworks/domain/features/batches/planBatches.js';
import {
  buildPlannerInput,
  generateInstance,
} from '../../../../dev/testing/pickingInstances.js';
import {runPlanner} from './runPlanner.js';

test('the worker returns the plan or the error of planBatches, while the event loop runs', async () => {
  const input = buildPlannerInput(generateInstance('shortAisles', 8));
  const plan = runPlanner(input);

  assert.equal(await Promise.race([plan, setImmediate('pending')]), 'pending');
  assert.deepEqual(await plan, planBatches(input));
  await assert.rejects(
    runPlanner({...input, limits: {maxQty: 0}}),
    /limits\.maxQty/,
  );
});

import {createWorkerRunner} from '../../workers/createWorkerRunner.js';

/** `runPlanner(input, {signal})` resolves with `planBatches(input)`. `input` must be plain data. */
export const runPlanner = createWorkerRunner(
  new URL('./plannerWorker.js', import.meta.url),
  {resourceLimits: {maxYoungGenerationSizeMb: 6}},
);

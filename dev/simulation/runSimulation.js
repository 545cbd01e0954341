import assert from 'node:assert/strict';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {format} from 'node:util';
import {
  difference,
  forEachAsync,
  mapAsync,
  pickBy,
  round,
  sum,
  uniqBy,
} from 'es-toolkit';
import {createRandom} from '../testing/createRandom.js';
import {DAY_MS} from './clock.js';
import {createCompany} from './company.js';
import {
  attemptWork,
  INTERRUPTION_NAMES,
  runDeviceStep,
  signInUser,
} from './deviceSteps.js';
import FaultyDevice, {
  FAULT_NAMES,
  INJECTED_FAILURE_MESSAGE,
} from './FaultyDevice.js';
import {ACTIONS, SIMULATED_FEATURES} from './features/index.js';
import {
  finishReopenedDraft,
  listOwnRejections,
  listReopenedDrafts,
  retryAction,
} from './floor/rejections.js';
import Office from './Office.js';
import Simulation from './Simulation.js';
import {verifyOutcome} from './verifyOutcome.js';

/** `[warehouseIndex, role, meanClockErrorMs]` */
const DEVICES = [
  [0, 'operator', -5 * DAY_MS],
  [0, 'operator', 0],
  [0, 'manager', 90_000],
  [0, 'production', 5 * DAY_MS],
  [0, 'rental', -3_600_000],
  [1, 'operator', 400 * DAY_MS],
  [1, 'manager', -7000],
  [1, 'production', -DAY_MS],
];
/** The office works once per round, which costs about as much as the floor. Rounds are short until every event has occurred. */
const STEP_COUNTS = {shortRound: 300, longRound: 600};
const MAX_STEP_DURATION_MS = 12 * 60_000;
const MAX_EXTRA_ROUND_COUNT = 60;
const MAX_DRAIN_PASS_COUNT = 50;
const EXPECTED_EVENTS = [
  ...FAULT_NAMES,
  ...INTERRUPTION_NAMES,
  ...Object.keys(pickBy(ACTIONS, action => !action.isRare)).map(
    name => `action:${name}`,
  ),
  ...SIMULATED_FEATURES.flatMap(feature => feature.expectedEvents ?? []),
  'userChange',
  'retry',
  'editScans',
];

async function createDevice(
  simulation,
  seed,
  [warehouseIndex, role, meanClockErrorMs],
) {
  const warehouse = simulation.company.warehouses[warehouseIndex];
  const device = new FaultyDevice(simulation, {
    warehouse,
    role,
    meanClockErrorMs,
    random: createRandom(seed),
  });
  const user = warehouse.users.find(other => other.role === role);
  await device.restartApp();
  await device.signIn({user, token: await simulation.issueToken(user)});
  // A short request measures the clock's offset more closely than the full load.
  await device.runSync();
  await device.services.flushSlice('sync');
  return device;
}

function runOffices(offices, hookName) {
  return forEachAsync(offices, office =>
    forEachAsync(SIMULATED_FEATURES, async feature =>
      feature[hookName]?.(office),
    ),
  );
}

/** Workers take turns, so the model has one order of events. Some steps follow closer than clocks can tell. */
async function runFloor({random}, devices, advanceClock, stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    advanceClock(
      random.drawBoolean(0.05)
        ? 0
        : random.drawInteger(5000, MAX_STEP_DURATION_MS),
    );
    await runDeviceStep(random.drawElement(devices));
    await yieldToEventLoop();
  }
}

/** Each user with work on `device` signs in, retries their rejections and finishes their reopened drafts. */
async function uploadQueue(device) {
  const {actions} = device.simulation;
  const users = uniqBy(
    [
      device,
      ...device.entries,
      ...listReopenedDrafts(device).map(({original}) => original),
    ].map(({user}) => user),
    ({id}) => id,
  );
  for (const user of users) {
    await signInUser(device, user);
    listOwnRejections(device)
      .filter(({transaction}) => !actions.get(transaction.id).isUndone)
      .forEach(entry => retryAction(device, entry));
    await device.runSync();
    for (const draft of listReopenedDrafts(device).filter(
      ({original}) => original.user.id === user.id,
    )) {
      await attemptWork(device, () => finishReopenedDraft(device, draft));
      await device.runSync();
    }
  }
}

/** Repeats the uploads and the office's decisions until two passes in a row change nothing on the server. */
async function drainQueues({backend: {db}}, devices, offices, advanceClock) {
  const lastChangeIds = [];
  while (
    lastChangeIds.length < 3 ||
    lastChangeIds.at(-1) !== lastChangeIds.at(-3)
  ) {
    assert.ok(
      lastChangeIds.length < MAX_DRAIN_PASS_COUNT,
      `The queues did not drain in ${MAX_DRAIN_PASS_COUNT} passes`,
    );
    for (const device of devices) {
      advanceClock(60_000);
      await uploadQueue(device);
    }
    await runOffices(offices, 'finishOfficeWork');
    lastChangeIds.push((await db('change_feed').max({id: 'id'}).first()).id);
  }
}

/** Makes what the app logs a violation, except injected failures. Returns a function that undoes this. */
function captureAppLog({violations}) {
  const {warn, error} = console;
  function recordMessage(...args) {
    const message = format(...args);
    if (!message.includes(INJECTED_FAILURE_MESSAGE)) {
      violations.push(message);
    }
  }
  Object.assign(console, {warn: recordMessage, error: recordMessage});
  return () => Object.assign(console, {warn, error});
}

/**
 * Drives eight app stores against the servers at `serverUrls`, which use the empty database of
 * `backend` and follow `advanceClock` (clock.js), until `actionCount` actions are confirmed and every
 * kind of action and fault has occurred. `disruptServers(simulation)` runs beside each round, and
 * `waitForServers()` before the queues drain. Returns the report, whose `violations` must be empty.
 *
 * An aborted `signal` ends the work early. `seed` fixes the random choices. How syncs and the office interleave with the floor is left to real timing.
 */
export async function runSimulation({
  backend,
  serverUrls,
  seed,
  actionCount,
  advanceClock,
  disruptServers,
  waitForServers,
  signal,
}) {
  const startTime = Date.now();
  const simulation = new Simulation({
    backend,
    serverUrls,
    seed,
    features: SIMULATED_FEATURES,
  });
  simulation.company = await createCompany(backend);
  for (const feature of SIMULATED_FEATURES) {
    await feature.setUpCompany?.(simulation);
  }
  const offices = simulation.company.warehouses.map(
    warehouse => new Office(simulation, warehouse),
  );
  await runOffices(offices, 'setUpWarehouse');
  await runOffices(offices, 'runOfficeWork');
  const devices = await mapAsync(
    DEVICES,
    (device, index) => createDevice(simulation, `${seed}:${index}`, device),
    {concurrency: 1},
  );
  const listMissingEvents = () =>
    difference(EXPECTED_EVENTS, Object.keys(simulation.eventCounts));
  async function runRound() {
    const stepCount =
      STEP_COUNTS[listMissingEvents().length > 0 ? 'shortRound' : 'longRound'];
    await simulation.renewOfficeSession();
    await Promise.all([
      runFloor(simulation, devices, advanceClock, stepCount),
      runOffices(offices, 'runOfficeWork'),
      disruptServers?.(simulation),
    ]);
  }

  const restoreLog = captureAppLog(simulation);
  try {
    simulation.hasFaults = true;
    const workStartMs = performance.now();
    const startCpuUsage = process.cpuUsage();
    while (simulation.actions.size < actionCount && !signal?.aborted) {
      await runRound();
    }
    for (let roundCount = 0; listMissingEvents().length > 0; roundCount += 1) {
      assert.ok(
        roundCount < MAX_EXTRA_ROUND_COUNT,
        `Never occurred: ${listMissingEvents()}; occurred: ${JSON.stringify(simulation.eventCounts)}`,
      );
      await runRound();
    }
    const workSeconds = Math.round((performance.now() - workStartMs) / 1000);
    const workCpuMs =
      sum(Object.values(process.cpuUsage(startCpuUsage))) / 1000;

    simulation.hasFaults = false;
    await waitForServers?.();
    await forEachAsync(devices, device => device.runningSync);
    await forEachAsync(devices, device => device.beginStep());
    await Promise.all(simulation.runningRequests);
    await drainQueues(simulation, devices, offices, advanceClock);
    return {
      actionCount: simulation.actions.size,
      simulatedDayCount: Math.round((Date.now() - startTime) / DAY_MS),
      workSeconds,
      cpuMsPerAction: round(workCpuMs / simulation.actions.size, 1),
      ...(await verifyOutcome(simulation, devices)),
      eventCounts: Object.fromEntries(
        Object.entries(simulation.eventCounts).sort(),
      ),
    };
  } finally {
    restoreLog();
  }
}

import assert from 'node:assert/strict';
import {format} from 'node:util';
import {difference} from 'es-toolkit';
import {discardEntry} from '../../src/redux/queue/queueActions.js';
import {isUndecided} from '../../src/redux/queue/queueDependencies.js';
import {createRandom} from '../testing/createRandom.js';
import {createCompany} from './company.js';
import {INTERRUPTION_NAMES, runDeviceStep, signInUser} from './deviceWork.js';
import FaultyDevice, {
  FAULT_NAMES,
  INJECTED_FAILURE_MESSAGE,
} from './FaultyDevice.js';
import {decideApprovals, runOfficeWork} from './officeWork.js';
import Simulation from './Simulation.js';
import {getKind, KIND_WEIGHTS} from './transactionGenerators.js';
import {verifyOutcome} from './verifyOutcome.js';

const DEVICE_COUNTS = [5, 3];
const STEPS_PER_ROUND = 50;
const MAX_EXTRA_ROUND_COUNT = 200;
const MAX_DRAIN_CYCLE_COUNT = 1000;
const EXPECTED_EVENTS = [
  ...FAULT_NAMES,
  ...INTERRUPTION_NAMES,
  'userChange',
  'retry',
  'discard',
  'approval',
  'decline',
];

async function createDevices(simulation, seed) {
  const devices = [];
  for (const [index, warehouse] of simulation.company.warehouses.entries()) {
    await runOfficeWork(simulation, warehouse);
    for (const user of warehouse.users.slice(0, DEVICE_COUNTS[index])) {
      const device = new FaultyDevice(
        simulation,
        warehouse,
        createRandom(`${seed}:${user.email}`),
      );
      await device.restartApp();
      devices.push(
        await device.signIn({user, token: await simulation.issueToken(user)}),
      );
    }
  }
  return devices;
}

function runRound(simulation, devices) {
  return Promise.all([
    ...simulation.company.warehouses.map(warehouse =>
      runOfficeWork(simulation, warehouse),
    ),
    ...devices.map(async device => {
      for (let index = 0; index < STEPS_PER_ROUND; index += 1) {
        await runDeviceStep(device);
      }
    }),
  ]);
}

/** Returns the events that have not occurred and the kinds of transaction that no device has posted. */
async function listMissingCoverage({backend: {db, manager}, eventCounts}) {
  const postedRows = await db('stock_txns')
    .distinct('type', 'refType')
    .where({status: 'posted'})
    .whereNot({userId: manager.user.id});
  return [
    ...difference(EXPECTED_EVENTS, Object.keys(eventCounts)),
    ...difference(Object.keys(KIND_WEIGHTS.manager), postedRows.map(getKind)),
  ];
}

/** Uploads a device's queue, as each author in turn, until only rejected and held entries remain. */
async function drainQueue(device) {
  const {simulation, warehouse} = device;
  for (
    let cycleCount = 0;
    cycleCount < MAX_DRAIN_CYCLE_COUNT;
    cycleCount += 1
  ) {
    const entriesBefore = device.entries;
    await device.runSync();
    const {token, user} = device.reduxState.auth;
    const unsent = device.entries.find(entry => !isUndecided(entry));
    if (token && !unsent) {
      return;
    }
    const userId = unsent?.discardedById ?? unsent?.user.id ?? user.id;
    if (!token || userId !== user.id) {
      if (token) {
        device.signOut();
      }
      await signInUser(
        device,
        warehouse.users.find(({id}) => id === userId),
      );
    } else if (device.entries === entriesBefore) {
      // The entry waits for a decision on an earlier one.
      await decideApprovals(simulation, warehouse);
      const rejectedEntry = device.entries.find(
        entry => entry.syncState === 'rejected',
      );
      if (rejectedEntry) {
        device.dispatch(discardEntry(rejectedEntry, user.id));
      }
    }
  }
  assert.fail(`The queue did not drain: ${JSON.stringify(device.entries)}`);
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
 * `backend`, until `actionCount` actions are confirmed and every kind of transaction and fault has
 * occurred. `disruptServers(simulation)` runs beside each round. Throws when an invariant is violated.
 *
 * `seed` fixes each device's random choices. The interleaving of devices is left to real timing.
 */
export async function runSimulation({
  backend,
  serverUrls,
  seed,
  actionCount,
  disruptServers,
}) {
  const company = await createCompany(backend);
  const simulation = new Simulation({backend, serverUrls, seed, company});
  const devices = await createDevices(simulation, seed);
  const restoreLog = captureAppLog(simulation);
  try {
    simulation.hasFaults = true;
    while (simulation.confirmedActions.size < actionCount) {
      await Promise.all([
        runRound(simulation, devices),
        disruptServers?.(simulation),
      ]);
      assert.deepEqual(simulation.violations, []);
    }
    for (let roundCount = 0; ; roundCount += 1) {
      const missingCoverage = await listMissingCoverage(simulation);
      if (missingCoverage.length === 0) {
        break;
      }
      assert.ok(
        roundCount < MAX_EXTRA_ROUND_COUNT,
        `Never occurred: ${missingCoverage}`,
      );
      await runRound(simulation, devices);
    }

    simulation.hasFaults = false;
    await Promise.all(devices.map(device => device.beginStep()));
    await Promise.all(simulation.runningRequests);
    await Promise.all(devices.map(drainQueue));
    await Promise.all(devices.map(device => device.runSync()));
    return {
      confirmedCount: simulation.confirmedActions.size,
      ...(await verifyOutcome(simulation, devices)),
      eventCounts: simulation.eventCounts,
    };
  } finally {
    restoreLog();
  }
}

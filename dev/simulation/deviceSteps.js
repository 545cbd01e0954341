import {DomainError} from '@aisleworks/domain/common/errors.js';
import {mapValues, memoize, pickBy} from 'es-toolkit';
import {
  findAuthorSession,
  startSession,
} from '../../src/redux/auth/authSlice.js';
import {DAY_MS} from './clock.js';
import {ACTIONS} from './features/index.js';
import {NoCandidateError} from './floor/candidates.js';
import {decideRejections} from './floor/rejections.js';

const MAX_CLOCK_JITTER_MS = 250;
const MAX_OFFLINE_PERIOD_MS = 4 * DAY_MS;

const getActionWeights = memoize(role =>
  mapValues(
    pickBy(ACTIONS, ({roles}) => role === 'manager' || roles.includes(role)),
    action => action.weight,
  ),
);

/** Awaits `performWork()`. A worker who finds nothing to do, or whom the app refuses, leaves the goods where they are. */
export async function attemptWork({simulation}, performWork) {
  try {
    await performWork();
  } catch (error) {
    if (error instanceof DomainError) {
      simulation.countEvent(`refusal:${error.code}`);
    } else if (!(error instanceof NoCandidateError)) {
      throw error;
    }
  }
}

async function performRandomAction(device) {
  const name = device.random.drawKey(
    device.simulation.boostMissingEvents(
      getActionWeights(device.user.role),
      'action:',
    ),
  );
  if (await ACTIONS[name].perform(device)) {
    device.simulation.countEvent(`action:${name}`);
  }
}

export async function signInUser(device, user) {
  const token = await device.simulation.issueToken(user);
  device.dispatch(startSession({serverUrl: device.serverUrl, token, user}));
}

/** Work goes on during a sync. Waiting for the previous one keeps the floor from outrunning the servers. */
async function startSync(device) {
  await device.runningSync;
  device.runningSync = device.waitUnlessCrashed(device.runSync());
}

async function signInNextUser(device) {
  const {simulation, random, warehouse} = device;
  const role = random.drawBoolean(0.9) ? device.role : 'manager';
  // The sync screen asks for an author whose work cannot be sent, and holds up later work on its stock.
  const unsendableEntry = device.openEntries.find(
    entry =>
      entry.syncState !== 'awaitingApproval' &&
      !findAuthorSession(device.reduxState, entry),
  );
  const user =
    (simulation.eventCounts.userChange &&
      random.drawBoolean(0.8) &&
      (unsendableEntry ?? device.openEntries[0])?.user) ||
    random.drawElement(warehouse.users.filter(other => other.role === role));
  if (user.id !== device.user.id) {
    simulation.countEvent('userChange');
  }
  await signInUser(device, user);
}

const INTERRUPTIONS = {
  restart: {
    weight: 0.4,
    runStep(device) {
      device.crashApp();
    },
  },
  signOut: {weight: 0.4, runStep: device => device.signOut()},
  revokedToken: {
    weight: 0.15,
    runStep: ({simulation, reduxState}) =>
      simulation.sendRequest(reduxState.auth, 'POST', '/auth/logout'),
  },
  offlinePeriod: {
    weight: 1.2,
    runStep(device) {
      if (!device.isOffline) {
        device.offlineEndTime =
          Date.now() + device.random.drawInteger(1, MAX_OFFLINE_PERIOD_MS);
      }
    },
  },
};

export const INTERRUPTION_NAMES = Object.keys(INTERRUPTIONS);

const STEPS = {
  work: {weight: 100, runStep: performRandomAction},
  decide: {weight: 8, runStep: decideRejections},
  synchronize: {weight: 7, runStep: startSync},
  ...INTERRUPTIONS,
};
const STEP_WEIGHTS = mapValues(STEPS, step => step.weight);
const INTERRUPTION_WEIGHTS = mapValues(INTERRUPTIONS, step => step.weight);

function runRandomStep(device) {
  const name = device.random.drawKey({
    ...STEP_WEIGHTS,
    ...device.simulation.boostMissingEvents(INTERRUPTION_WEIGHTS),
  });
  if (name in INTERRUPTIONS) {
    device.simulation.countEvent(name);
  }
  return STEPS[name].runStep(device);
}

/** Does one random thing that a user or the operating system does to a device. An action can set `device.nextStep`. */
export async function runDeviceStep(device) {
  const {random, nextStep} = device;
  device.nextStep = null;
  device.clockErrorMs =
    device.meanClockErrorMs +
    random.drawInteger(-MAX_CLOCK_JITTER_MS, MAX_CLOCK_JITTER_MS);
  await device.beginStep();
  if (device.reduxState.auth.token) {
    const runStep = device.state ? (nextStep ?? runRandomStep) : startSync;
    await attemptWork(device, () => runStep(device));
  } else if (!device.isOffline) {
    await signInNextUser(device);
  }
}

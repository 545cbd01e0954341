import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {DomainError} from '@aisleworks/domain/common/errors.js';
import {attemptAsync, mapValues} from 'es-toolkit';
import {findSession, startSession} from '../../src/redux/auth/authSlice.js';
import {discardEntry, retryEntry} from '../../src/redux/queue/queueActions.js';
import {generateTransaction, KIND_WEIGHTS} from './transactionGenerators.js';

/** The app posts a reversal directly, because replicas hold no ledger entries. */
async function postReversal(device, transaction) {
  const {
    simulation,
    services,
    reduxState: {auth},
  } = device;
  const action = {transaction, user: auth.user};
  simulation.unconfirmedActions.set(transaction.id, action);
  const [, response] = await attemptAsync(() =>
    device.waitUnlessCrashed(
      services.sendHttpRequest(auth, {
        method: 'POST',
        url: '/stock-txns',
        data: transaction,
      }),
    ),
  );
  return response && action;
}

async function confirmRandomTransaction(device) {
  const {simulation, random, state, warehouse} = device;
  const {user} = device.reduxState.auth;
  const input = generateTransaction(random.drawKey(KIND_WEIGHTS[user.role]), {
    state,
    random,
    user,
    reversibleIds: warehouse.recentTransactionIds,
  });
  if (!input) {
    return;
  }
  const [error, action] = await attemptAsync(() =>
    input.type === 'reversal'
      ? postReversal(device, input)
      : device.waitUnlessCrashed(device.confirmTransaction(input)),
  );
  if (action) {
    simulation.confirmedActions.set(input.id, action);
  } else if (error && !(error instanceof DomainError)) {
    throw error;
  }
}

/** Retries or discards the entries for which the sync screen offers it. */
function decideEntries(device) {
  const {simulation, random, serverUrl} = device;
  const {user} = device.reduxState.auth;
  for (const entry of device.openEntries) {
    const canRetry =
      entry.user.id === user.id && entry.syncState === 'rejected';
    const isAbandoned =
      user.role === 'manager' &&
      entry.syncState !== 'awaitingApproval' &&
      !findSession(device.reduxState, serverUrl, entry.user.id);
    const code = entry.rejection?.code;
    const maySucceed = ['DEPENDENCY_DISCARDED', 'OVER_RECEIPT'].includes(code);
    if (canRetry && random.drawBoolean(maySucceed ? 0.9 : 0.2)) {
      simulation.countEvent('retry');
      device.dispatch(
        retryEntry(entry, code === 'OVER_RECEIPT' && {requestApproval: true}),
      );
    } else if (canRetry || (isAbandoned && random.drawBoolean(0.3))) {
      simulation.countEvent('discard');
      device.dispatch(discardEntry(entry, user.id));
    }
  }
}

export async function signInUser(device, user) {
  const token = await device.simulation.issueToken(user);
  device.dispatch(startSession({serverUrl: device.serverUrl, token, user}));
}

const synchronizeDevice = device => device.waitUnlessCrashed(device.runSync());

const ROUTINE_STEPS = {
  confirm: {weight: 100, runStep: confirmRandomTransaction},
  decide: {weight: 20, runStep: decideEntries},
  synchronize: {weight: 5, runStep: synchronizeDevice},
  synchronizeInBackground: {
    weight: 1,
    runStep(device) {
      device.runSync();
    },
  },
};

const INTERRUPTIONS = {
  restart: {weight: 0.4, runStep: device => device.restartApp()},
  signOut: {weight: 0.3, runStep: device => device.signOut()},
  revokedToken: {
    weight: 0.1,
    runStep: ({simulation, reduxState}) =>
      simulation.tryRequest(reduxState.auth, 'POST', '/auth/logout'),
  },
};

export const INTERRUPTION_NAMES = Object.keys(INTERRUPTIONS);

const STEPS = {...ROUTINE_STEPS, ...INTERRUPTIONS};
const STEP_WEIGHTS = mapValues(STEPS, step => step.weight);

/** Does one random thing that a user or the operating system does to a device. */
export async function runDeviceStep(device) {
  const {simulation, random, warehouse} = device;
  await yieldToEventLoop();
  await device.beginStep();
  if (!device.reduxState.auth.token) {
    const author = random.drawBoolean() && device.openEntries[0]?.user;
    const user = author || random.drawElement(warehouse.users);
    if (user.id !== device.reduxState.auth.user?.id) {
      simulation.countEvent('userChange');
    }
    await signInUser(device, user);
    return;
  }
  const name = device.state ? random.drawKey(STEP_WEIGHTS) : 'synchronize';
  if (name in INTERRUPTIONS) {
    simulation.countEvent(name);
  }
  await STEPS[name].runStep(device);
}

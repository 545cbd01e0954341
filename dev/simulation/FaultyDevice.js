import {
  setImmediate as yieldToEventLoop,
  setTimeout as delay,
} from 'node:timers/promises';
import {partition} from 'es-toolkit';
import TestDevice, {createNetworkError} from '../testing/TestDevice.js';

export const INJECTED_FAILURE_MESSAGE = 'Injected storage failure';

const NETWORK_FAULT_WEIGHTS = {
  droppedRequest: 4,
  droppedResponse: 4,
  delayedRequest: 3,
  delayedResponse: 3,
  duplicatedRequest: 3,
  crashDuringRequest: 1,
};
const STORAGE_FAULT_WEIGHTS = {failedWrite: 1.5, crashDuringWrite: 0.2};

export const FAULT_NAMES = Object.keys({
  ...NETWORK_FAULT_WEIGHTS,
  ...STORAGE_FAULT_WEIGHTS,
});

const MAX_DELAY_STEP_COUNT = 60;
const MAX_RESPONSE_DELAY_MS = 30;

/** A TestDevice whose network and storage fail at random while `simulation.hasFaults` is true. */
export default class FaultyDevice extends TestDevice {
  stepCount = 0;
  delayedRequests = [];
  /** The queued transactions whose effects a stored replica has contained. */
  replicatedIds = new Set();
  crashListeners = new Set();
  /** The device has no connection until this time. */
  offlineEndTime = 0;

  constructor(simulation, {warehouse, role, random, meanClockErrorMs}) {
    super(simulation.serverUrls[0]);
    Object.assign(this, {
      simulation,
      warehouse,
      role,
      random,
      meanClockErrorMs,
      model: simulation.model,
      clockErrorMs: meanClockErrorMs,
    });
    this.storage.beforeWrite = () => this.injectStorageFault();
    this.interceptRequest = forwardRequest =>
      this.isOffline
        ? Promise.reject(createNetworkError())
        : this.injectNetworkFault(() =>
            simulation.sendToAnyServer(forwardRequest),
          );
  }

  drawFault(weights) {
    const fault =
      this.simulation.hasFaults &&
      this.random.drawKey({
        ...this.simulation.boostMissingEvents(weights),
        '': 100,
      });
    if (fault) {
      this.simulation.countEvent(fault);
    }
    return fault;
  }

  injectStorageFault() {
    const fault = this.drawFault(STORAGE_FAULT_WEIGHTS);
    if (fault === 'failedWrite') {
      throw new Error(INJECTED_FAILURE_MESSAGE);
    }
    return fault && this.crashApp();
  }

  async injectNetworkFault(forwardRequest) {
    const {drawInteger} = this.random;
    switch (this.drawFault(NETWORK_FAULT_WEIGHTS)) {
      case 'droppedRequest':
        throw createNetworkError();
      case 'droppedResponse':
        await Promise.allSettled([forwardRequest()]);
        throw createNetworkError();
      case 'delayedRequest':
        // The app times out, and the request reaches the server after later ones.
        this.delayedRequests.push({
          forwardRequest,
          dueStepCount: this.stepCount + drawInteger(1, MAX_DELAY_STEP_COUNT),
        });
        throw createNetworkError();
      case 'delayedResponse':
        return forwardRequest().finally(() =>
          delay(drawInteger(1, MAX_RESPONSE_DELAY_MS)),
        );
      case 'duplicatedRequest':
        return Promise.race([forwardRequest(), forwardRequest()]);
      case 'crashDuringRequest':
        forwardRequest();
        return this.crashApp();
      default:
        return forwardRequest();
    }
  }

  /** Ends the current run of the app. The returned promise never settles. */
  crashApp() {
    this.currentRun = null;
    this.crashListeners.forEach(listener => listener());
    this.crashListeners.clear();
    return new Promise(() => {});
  }

  /** Settles like `promise`, or resolves with undefined when the app crashes first. */
  waitUnlessCrashed(promise) {
    return new Promise((resolve, reject) => {
      this.crashListeners.add(resolve);
      promise
        .then(resolve, reject)
        .then(() => this.crashListeners.delete(resolve));
      if (!this.currentRun) {
        resolve();
      }
    });
  }

  async restartApp() {
    // A start removes orphaned keys, so it can crash like any other write.
    await this.waitUnlessCrashed(super.restartApp());
    if (!this.currentRun) {
      return this;
    }
    const {replica} = this.services;
    replica.subscribe(() =>
      replica.getSnapshot().postedIds.forEach(id => this.replicatedIds.add(id)),
    );
    const {scope, postedIds} = replica.getSnapshot();
    for (const {
      transaction: {id},
      syncState,
    } of this.entries) {
      const isOverlaid =
        ['pending', 'synced'].includes(syncState) && !postedIds.has(id);
      if (scope && isOverlaid && this.replicatedIds.has(id)) {
        this.simulation.violations.push(
          `Transaction ${id} is shown twice after a restart`,
        );
      }
    }
    return this;
  }

  /** Restarts a crashed app and delivers the delayed requests that are due. */
  async beginStep() {
    this.stepCount += 1;
    const [dueRequests, laterRequests] = partition(
      this.delayedRequests,
      request =>
        !this.simulation.hasFaults || request.dueStepCount <= this.stepCount,
    );
    this.delayedRequests = laterRequests;
    dueRequests.forEach(request => request.forwardRequest());
    await this.restartIfCrashed();
  }

  async restartIfCrashed() {
    while (!this.currentRun) {
      // A write that was in progress ends before the next run reads.
      await yieldToEventLoop();
      await this.restartApp();
    }
  }

  get isOffline() {
    const {hasFaults, isInOutage} = this.simulation;
    return isInOutage || (hasFaults && Date.now() < this.offlineEndTime);
  }

  get user() {
    return this.reduxState.auth.user;
  }

  get reduxState() {
    return this.services.store.getState();
  }

  get entries() {
    return this.reduxState.queue.entries;
  }
}

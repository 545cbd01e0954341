import {setTimeout as delay} from 'node:timers/promises';
import {attemptAsync, mapValues} from 'es-toolkit';
import {isDatabaseUnavailable} from '../../server/src/database/connection.js';
import {issueToken} from '../../server/src/modules/auth/tokens.js';
import {
  isTransientError,
  sendHttpRequest,
} from '../../src/services/http/httpClient.js';
import {createRandom} from '../testing/createRandom.js';
import PhysicalModel from './PhysicalModel.js';

const DATABASE_RETRY_DELAY_MS = 200;
const OUTAGE_DELAY_MS = 100;

/** What the simulated devices share: the servers, and the record of everything that happened. */
export default class Simulation {
  hasFaults = false;
  model = new PhysicalModel();
  /** `{id, user, time, movements, ...}` by transaction id, for every action that a device has stored. */
  actions = new Map();
  /** No device of either warehouse has a connection until this time. */
  outageEndTime = 0;
  labelCount = 0;
  eventCounts = {};
  violations = [];
  runningRequests = new Set();
  #postingListeners = new Set();

  constructor({backend, serverUrls, seed, features}) {
    Object.assign(this, {
      backend,
      serverUrls,
      features,
      random: createRandom(seed),
    });
  }

  get isInOutage() {
    return this.hasFaults && Date.now() < this.outageEndTime;
  }

  /** Awaits `verify()`, and records a failed assertion as a violation, so that one run reports all of them. */
  async runCheck(verify) {
    const [error] = await attemptAsync(async () => verify());
    if (error) {
      this.violations.push(error.message);
    }
  }

  countEvent(name) {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }

  /** Returns `weights`, by event name, raised for the events that have not occurred, so that a short run reaches them. */
  boostMissingEvents(weights, prefix = '') {
    return mapValues(weights, (weight, name) =>
      this.eventCounts[prefix + name]
        ? weight
        : weight * (4 + Math.min(this.actions.size, 1000) / 50),
    );
  }

  /** Resolves when a request that is sent after this call has posted a new transaction. */
  waitForPosting() {
    return new Promise(resolve => this.#postingListeners.add(resolve));
  }

  /** Calls `forwardRequest({baseURL})` for a random server, as a load balancer would. The result may be ignored. */
  sendToAnyServer(forwardRequest) {
    this.countEvent('request');
    const postingListeners = [...this.#postingListeners];
    const response = forwardRequest({
      baseURL: `${this.random.drawElement(this.serverUrls)}/api`,
    }).catch(async error => {
      if (error.status === 500) {
        this.violations.push('A request was answered with status 500');
      } else if (isTransientError(error)) {
        this.countEvent('requestDuringOutage');
        await delay(OUTAGE_DELAY_MS);
      }
      throw error;
    });
    const completion = Promise.allSettled([response]).then(([{value}]) => {
      if (value?.results?.some(({status}) => status === 500)) {
        this.violations.push('A transaction of a batch has status 500');
      }
      if (value?.results?.some(({status}) => status === 201)) {
        for (const listener of postingListeners) {
          this.#postingListeners.delete(listener);
          listener();
        }
      }
      this.runningRequests.delete(completion);
    });
    this.runningRequests.add(completion);
    return response;
  }

  /** Repeats a request, without injected faults, until it is answered. Resolves with null when the state refuses it. */
  async sendRequest(
    session,
    method,
    url,
    data = method === 'GET' ? undefined : {},
  ) {
    for (;;) {
      try {
        return await this.sendToAnyServer(config =>
          sendHttpRequest(session, {method, url, data, ...config}),
        );
      } catch (error) {
        if (
          [401, 404, 409, 422].includes(error.status) &&
          error.code !== 'INVALID_VALUES'
        ) {
          return null;
        }
        if (error.status === 500 || !isTransientError(error)) {
          throw new Error(
            `${method} ${url} returned ${error.status}: ${error.message}`,
          );
        }
      }
    }
  }

  issueToken(user) {
    return this.queryDatabase(db => issueToken(db, user.id));
  }

  /** A long run outlasts the lifetime of the office's token. */
  renewOfficeSession() {
    return this.queryDatabase(db =>
      db('auth_tokens')
        .where({userId: this.backend.manager.user.id})
        .update({createdAt: new Date()}),
    );
  }

  /** Repeats `runQueries(db)` while the database is unavailable. */
  async queryDatabase(runQueries) {
    for (;;) {
      try {
        return await runQueries(this.backend.db);
      } catch (error) {
        if (!isDatabaseUnavailable(error)) {
          throw error;
        }
        await delay(DATABASE_RETRY_DELAY_MS);
      }
    }
  }
}

import {randomUUID} from 'node:crypto';
import {noop} from 'es-toolkit';
import mysql from 'mysql2';

// Durations are counted in ticks, so that time in which the event loop was blocked does not count.
const TICK_INTERVAL_MS = 1000;
const INSPECTION_TICK_COUNT = 2;
const TIMEOUT_TICK_COUNT = 9;
const INSPECTION_TIMEOUT_MS = 5000;

/** Fails the statements of `connection`, which mysql2's own `destroy` would leave pending. */
function abortConnection(connection) {
  // knex removes its error listener from a connection that it has ended.
  connection.on('error', noop);
  connection.stream.destroy(
    Object.assign(new Error('The database did not answer'), {
      code: 'ETIMEDOUT',
    }),
  );
}

/**
 * Aborts the connections of a pool whose peer has become silent, without limiting a statement's duration.
 *
 * A connection that receives nothing is pinged. A ping waits behind a running statement, so while it is
 * unanswered, a new connection asks the server whether that session is running one. Each session holds a
 * named lock as its identity, because thread ids repeat on another node and after a restart.
 */
export default class ConnectionWatchdog {
  #connectionOptions;
  #timer = setInterval(() => this.#checkSessions(), TICK_INTERVAL_MS).unref();
  #sessionsByConnection = new Map();
  /** Sessions that the server may still keep, with their row locks, after their connection failed. */
  #orphanedSessions = new Set();
  #isInspecting = false;

  constructor(connectionOptions) {
    this.#connectionOptions = connectionOptions;
  }

  async watchConnection(connection) {
    const session = {lockName: randomUUID(), silentTickCount: 0};
    this.#sessionsByConnection.set(connection, session);
    connection.stream.once('close', hadError => {
      this.#sessionsByConnection.delete(connection);
      if (hadError) {
        this.#orphanedSessions.add(session);
      }
    });
    await connection.promise().query('DO GET_LOCK(?, 0)', [session.lockName]);
  }

  /** Makes the pool replace its current connections instead of reusing them. Running statements finish. */
  expireConnections() {
    for (const session of this.#sessionsByConnection.values()) {
      session.isExpired = true;
    }
  }

  isExpired(connection) {
    return this.#sessionsByConnection.get(connection)?.isExpired ?? false;
  }

  stopWatching() {
    clearInterval(this.#timer);
  }

  #checkSessions() {
    const silentSessions = [];
    for (const [connection, session] of this.#sessionsByConnection) {
      const {bytesRead} = connection.stream;
      session.silentTickCount =
        bytesRead === session.bytesRead ? session.silentTickCount + 1 : 0;
      session.bytesRead = bytesRead;
      if (session.silentTickCount >= TIMEOUT_TICK_COUNT) {
        abortConnection(connection);
      } else if (session.silentTickCount >= INSPECTION_TICK_COUNT) {
        silentSessions.push(session);
      } else if (session.silentTickCount > 0 && !session.isPinging) {
        session.isPinging = true;
        connection.ping(() => (session.isPinging = false));
      }
    }
    const sessions = [...silentSessions, ...this.#orphanedSessions];
    if (sessions.length > 0 && !this.#isInspecting) {
      this.#runInspection(sessions);
    }
  }

  async #runInspection(sessions) {
    this.#isInspecting = true;
    const connection = mysql
      .createConnection({...this.#connectionOptions})
      .on('error', noop);
    const timer = setTimeout(
      abortConnection,
      INSPECTION_TIMEOUT_MS,
      connection,
    );
    try {
      await this.#inspectSessions(connection.promise(), sessions);
    } catch (error) {
      // A refusal such as "Too many connections" shows that the server is not silent.
      if (error.sqlMessage) {
        sessions.forEach(session => (session.silentTickCount = 0));
      }
    } finally {
      clearTimeout(timer);
      connection.end(noop);
      this.#isInspecting = false;
    }
  }

  /** Restarts the timeout of those `sessions` that are running a statement, and kills the orphaned ones. */
  async #inspectSessions(connection, sessions) {
    const [[threadIds]] = await connection.query(
      {
        sql: `SELECT ${sessions.map(() => 'IS_USED_LOCK(?)')}`,
        rowsAsArray: true,
      },
      sessions.map(({lockName}) => lockName),
    );
    const [threads] = await connection.query('SHOW PROCESSLIST');
    for (const [index, session] of sessions.entries()) {
      const thread = threads.find(({Id}) => Id === threadIds[index]);
      if (thread && this.#orphanedSessions.has(session)) {
        await connection.query('KILL ?', [thread.Id]);
      } else if (thread && thread.Command !== 'Sleep') {
        session.silentTickCount = 0;
      }
      this.#orphanedSessions.delete(session);
    }
  }
}

import {lookup} from 'node:dns';
import {connect, isIP} from 'node:net';
import {setTimeout as delay} from 'node:timers/promises';
import {attempt, isPlainObject} from 'es-toolkit';
import knex from 'knex';
import {LOOPBACK_HOSTS} from '../config.js';

const MAX_TRANSACTION_ATTEMPTS = 4;

// sql_mode is set explicitly because the driver's escaping assumes NO_BACKSLASH_ESCAPES is off.
const SESSION_STATEMENTS = [
  "SET SESSION time_zone = '+00:00', sql_mode = 'TRADITIONAL', innodb_lock_wait_timeout = 10",
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
];

async function configureSession(connection) {
  for (const statement of SESSION_STATEMENTS) {
    await connection.promise().query(statement);
  }
}

/** Reads `sslJson`, a boolean or mysql2's options. By default mysql2 would accept any host's certificate. */
function getTlsOptions(sslJson) {
  const [, ssl] = attempt(() => JSON.parse(sslJson));
  if (typeof ssl !== 'boolean' && !isPlainObject(ssl)) {
    throw new TypeError(
      'The ssl option of DATABASE_URL must be true, false or a JSON object',
    );
  }
  return ssl && {rejectUnauthorized: true, verifyIdentity: true, ...ssl};
}

/**
 * mysql2 does not pass an IP address to TLS, so Node would compare the certificate with "localhost".
 * A trailing dot makes the address the socket's host name, which Node compares without that dot.
 */
function connectToIpAddress({config: {host, port}}) {
  return connect({
    host: `${host}.`,
    port,
    lookup: (hostname, options, callback) => lookup(host, options, callback),
    keepAlive: true,
    noDelay: true,
  });
}

/** Any host but loopback needs verified TLS, unless the `ssl` option of `databaseUrl` turns it off. */
export function getConnectionOptions(databaseUrl) {
  const {hostname, searchParams} = new URL(databaseUrl);
  const isLoopback = LOOPBACK_HOSTS.includes(hostname);
  const ssl = getTlsOptions(searchParams.get('ssl') || String(!isLoopback));
  const isIpAddress = isIP(hostname.replace(/[[\]]/g, '')) !== 0;
  return {
    uri: databaseUrl,
    ssl,
    stream: ssl && isIpAddress && !isLoopback ? connectToIpAddress : undefined,
    // Without TLS, a MySQL 8 password login needs the server's key, which only loopback delivers safely.
    allowPublicKeyRetrieval: isLoopback,
    charset: 'utf8mb4',
    timezone: 'Z',
    dateStrings: ['DATE'],
    // Stored decimals have at most 15 significant digits, so the conversion is exact.
    decimalNumbers: true,
  };
}

export function connectDatabase(databaseUrl) {
  return knex({
    client: 'mysql2',
    connection: getConnectionOptions(databaseUrl),
    pool: {
      min: 0,
      max: 20,
      afterCreate: (connection, done) =>
        configureSession(connection).then(() => done(null, connection), done),
    },
    acquireConnectionTimeout: 10_000,
    // Keeps bound values out of error messages, and therefore out of the logs.
    compileSqlOnError: false,
    // knex also throws every connection failure that it warns about.
    log: {warn() {}},
  });
}

async function retryAfterDeadlock(runTransaction) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runTransaction();
    } catch (error) {
      if (
        error.code !== 'ER_LOCK_DEADLOCK' ||
        attemptCount === MAX_TRANSACTION_ATTEMPTS
      ) {
        throw error;
      }
      await delay(Math.random() * 20 * attemptCount);
    }
  }
}

const finalTasksByTransaction = new WeakMap();

/** Makes `runInTransaction` call `runTask(trx)` once, after its work and before the commit. */
export function runBeforeCommit(trx, runTask) {
  finalTasksByTransaction.get(trx).add(runTask);
}

/** Runs `work(trx)`, by default at READ COMMITTED. It is retried after a deadlock, so it must do no other I/O. */
export async function runInTransaction(db, work, options) {
  return retryAfterDeadlock(() =>
    db.transaction(async trx => {
      const finalTasks = new Set();
      finalTasksByTransaction.set(trx, finalTasks);
      const result = await work(trx);
      for (const runTask of finalTasks) {
        await runTask(trx);
      }
      return result;
    }, options),
  );
}

/** Runs `work(trx)` with all reads taken from one consistent snapshot. */
export function runInSnapshot(db, work) {
  return runInTransaction(db, work, {
    isolationLevel: 'repeatable read',
  });
}

export function isDatabaseUnavailable(error) {
  return (
    error.fatal === true ||
    error.name === 'KnexTimeoutError' ||
    [
      'ER_LOCK_WAIT_TIMEOUT',
      'ER_LOCK_DEADLOCK',
      'ER_SERVER_SHUTDOWN',
      'ER_CON_COUNT_ERROR',
    ].includes(error.code)
  );
}

import {lookup} from 'node:dns';
import {connect, isIP} from 'node:net';
import {attempt, isPlainObject, noop} from 'es-toolkit';
import knex from 'knex';
import {LOOPBACK_HOSTS} from '../config.js';
import ConnectionWatchdog from './ConnectionWatchdog.js';

// sql_mode is set explicitly because the driver's escaping assumes NO_BACKSLASH_ESCAPES is off.
// wait_timeout frees the locks of a host that has vanished. The watchdog's pings keep other sessions open.
const SESSION_STATEMENTS = [
  "SET SESSION time_zone = '+00:00', sql_mode = 'TRADITIONAL', innodb_lock_wait_timeout = 10, wait_timeout = 120",
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
];

/** The node has stopped being the writable primary. */
const DEMOTION_ERROR_CODES = [
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_READ_ONLY_MODE',
  'ER_INNODB_READ_ONLY',
  'ER_OPEN_AS_READONLY',
  'ER_CANT_EXECUTE_IN_READ_ONLY_TRANSACTION',
  'ER_SERVER_OFFLINE_MODE',
  // Group Replication refused a commit, or a statement that it held during an election.
  'ER_RUN_HOOK_ERROR',
  'ER_TRANSACTION_ROLLBACK_DURING_COMMIT',
  'ER_GR_HOLD_WAIT_TIMEOUT',
  'ER_GR_HOLD_KILLED',
  'ER_GR_HOLD_MEMBER_STATUS_ERROR',
  'ER_GRP_TRX_CONSISTENCY_NOT_ALLOWED',
  'ER_GRP_TRX_CONSISTENCY_BEFORE',
  'ER_GRP_TRX_CONSISTENCY_AFTER_ON_TRX_BEGIN',
  'ER_GRP_TRX_CONSISTENCY_BEGIN_NOT_ALLOWED',
];

/** The node's disk is full or failing. */
const STORAGE_ERROR_CODES = [
  'ER_RECORD_FILE_FULL',
  'ER_DISK_FULL',
  'ER_DISK_FULL_NOWAIT',
  'ER_ERROR_ON_WRITE',
  'ER_TEMP_FILE_WRITE_FAILURE',
  'ER_GET_ERRNO',
  'ER_ERROR_DURING_COMMIT',
  'ER_BINLOG_LOGGING_IMPOSSIBLE',
  'EE_CANTCREATEFILE',
  'EE_WRITE',
];

const TRANSIENT_ERROR_CODES = [
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_LOCK_DEADLOCK',
  'ER_SERVER_SHUTDOWN',
  'ER_CON_COUNT_ERROR',
  'ER_QUERY_INTERRUPTED',
  'ER_SESSION_WAS_KILLED',
  'ER_CLIENT_INTERACTION_TIMEOUT',
];

/** MariaDB's ER_CONNECTION_KILLED, for which mysql2 has no name. */
const CONNECTION_KILLED_ERRNO = 1927;

const watchdogsByDatabase = new WeakMap();

/** A read-only node may lag, and devices would take the work that it lacks for a restored backup. */
async function assertPrimary(connection) {
  const [[{isReadOnly}]] = await connection
    .promise()
    .query('SELECT @@read_only OR @@innodb_read_only AS isReadOnly');
  if (isReadOnly) {
    throw Object.assign(new Error('The database server is read-only'), {
      code: 'ER_READ_ONLY_MODE',
    });
  }
}

async function configureSession(connection, watchdog) {
  try {
    await watchdog.watchConnection(connection);
    await assertPrimary(connection);
    for (const statement of SESSION_STATEMENTS) {
      await connection.promise().query(statement);
    }
  } catch (error) {
    connection.end(noop);
    throw error;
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
    // For StatementPipeline. Values reach SQL only through the driver's escaping.
    multipleStatements: true,
  };
}

export function connectDatabase(databaseUrl) {
  const watchdog = new ConnectionWatchdog(getConnectionOptions(databaseUrl));
  const db = knex({
    client: 'mysql2',
    connection: getConnectionOptions(databaseUrl),
    pool: {
      min: 0,
      max: 20,
      afterCreate: (connection, done) =>
        configureSession(connection, watchdog).then(
          () => done(null, connection),
          done,
        ),
      validate: connection => !watchdog.isExpired(connection),
    },
    acquireConnectionTimeout: 10_000,
    // Keeps bound values out of error messages, and therefore out of the logs.
    compileSqlOnError: false,
    // knex also throws every connection failure that it warns about.
    log: {warn() {}},
  });
  db.client.pool.on('poolDestroySuccess', () => watchdog.stopWatching());
  watchdogsByDatabase.set(db, watchdog);
  return db;
}

/** Makes the pool `db` open new connections, which may reach another node. */
export function expireConnections(db) {
  watchdogsByDatabase.get(db).expireConnections();
}

export function isDemotionError(error) {
  return DEMOTION_ERROR_CODES.includes(error.code);
}

export function isStorageError(error) {
  return STORAGE_ERROR_CODES.includes(error.code);
}

/** Returns true when `error` is caused by the database's condition, so that the same work can succeed later. */
export function isDatabaseUnavailable(error) {
  return (
    error.fatal === true ||
    error.name === 'KnexTimeoutError' ||
    error.errno === CONNECTION_KILLED_ERRNO ||
    TRANSIENT_ERROR_CODES.includes(error.code) ||
    isDemotionError(error) ||
    isStorageError(error)
  );
}

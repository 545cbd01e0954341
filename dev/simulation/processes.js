import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {openSync} from 'node:fs';
import {createServer} from 'node:net';
import {userInfo} from 'node:os';
import {join} from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {attemptAsync, pick} from 'es-toolkit';
import mysql from 'mysql2/promise';
import {sendHttpRequest} from '../../src/services/http/httpClient.js';

const POLL_INTERVAL_MS = 200;
const START_TIMEOUT_MS = 10 * 60_000;

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a child process that logs to `directory`, and resolves once `checkReadiness` succeeds. */
export async function startProcess({
  name,
  directory,
  command,
  args,
  env,
  checkReadiness,
}) {
  const logPath = join(directory, `${name}.log`);
  const logFile = openSync(logPath, 'a');
  let child;
  let exit;

  async function spawnProcess() {
    child = spawn(command, args, {
      cwd: directory,
      env,
      stdio: ['ignore', logFile, logFile],
    });
    exit = once(child, 'exit');
    await once(child, 'spawn');
    const deadline = performance.now() + START_TIMEOUT_MS;
    for (;;) {
      const [error] = await attemptAsync(checkReadiness);
      if (!error) {
        return;
      }
      assertRunning();
      if (performance.now() > deadline) {
        throw new Error(
          `${name} was not ready after ${START_TIMEOUT_MS} ms; see ${logPath}`,
          {cause: error},
        );
      }
      await delay(POLL_INTERVAL_MS);
    }
  }

  function assertRunning() {
    if (child.exitCode !== null || child.signalCode) {
      throw new Error(
        `${name} exited with ${child.exitCode ?? child.signalCode}; see ${logPath}`,
      );
    }
  }

  function killProcess() {
    child.kill('SIGKILL');
    return exit;
  }

  process.on('exit', killProcess);
  await spawnProcess();
  return {spawnProcess, killProcess, assertRunning};
}

/**
 * Initializes the data directory `name` in `directory`, and starts the executable `command` on it with
 * default durability. Its `runAdminSql(sql)` runs statements as root.
 */
export async function startMysqlProcess({
  command,
  directory,
  name = 'mysqld',
  port,
  configPath,
  args = [],
}) {
  const dataDirectory = join(directory, name);
  const socketPath = join(directory, `${name}.sock`);
  const commonArgs = [
    // The dedicated log threads spin while they wait, which only pays with many more connections.
    '--innodb-log-writer-threads=OFF',
    `--user=${userInfo().username}`,
    `--datadir=${dataDirectory}`,
  ];

  async function runAdminSql(sql) {
    const connection = await mysql.createConnection({
      socketPath,
      user: 'root',
      multipleStatements: true,
    });
    try {
      return (await connection.query(sql))[0];
    } finally {
      await connection.end();
    }
  }

  await promisify(execFile)(command, [
    '--no-defaults',
    ...commonArgs,
    '--initialize-insecure',
  ]);
  const controls = await startProcess({
    name,
    directory,
    command,
    args: [
      configPath ? `--defaults-file=${configPath}` : '--no-defaults',
      ...commonArgs,
      `--socket=${socketPath}`,
      '--bind-address=127.0.0.1',
      `--port=${port}`,
      '--mysqlx=OFF',
      '--innodb-buffer-pool-size=512M',
      ...args,
    ],
    checkReadiness: () => runAdminSql('SELECT 1'),
  });
  return {...controls, dataDirectory, runAdminSql};
}

/** Starts a single MySQL instance on a free loopback port. */
export async function startSingleDatabase(command, directory) {
  const port = await findFreePort();
  const controls = await startMysqlProcess({
    command,
    directory,
    port,
    // Crash recovery needs neither of these.
    args: ['--skip-log-bin', '--performance-schema=OFF'],
  });
  return {
    ...controls,
    databaseUrl: `mysql://root@127.0.0.1:${port}/simulation`,
  };
}

/** Starts the production entry point of the server on a free loopback port. */
export async function startServerProcess(config, directory, clockPath) {
  const port = await findFreePort();
  const serverUrl = `http://127.0.0.1:${port}`;
  const controls = await startProcess({
    name: `server-${port}`,
    directory,
    command: process.execPath,
    args: [
      '--max-semi-space-size=64',
      '--import',
      new URL('./serverClock.js', import.meta.url).href,
      fileURLToPath(new URL('../../server/src/main.js', import.meta.url)),
    ],
    env: {
      ...pick(config, ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'LOG_LEVEL']),
      NODE_ENV: 'production',
      PORT: port,
      CLOCK_FILE: clockPath,
    },
    checkReadiness: () => sendHttpRequest({serverUrl}, {url: '/health'}),
  });
  return {...controls, serverUrl};
}

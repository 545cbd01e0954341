import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {openSync} from 'node:fs';
import {createServer} from 'node:net';
import {userInfo} from 'node:os';
import {join} from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {attemptAsync, pick} from 'es-toolkit';
import {sendHttpRequest} from '../../src/services/http/httpClient.js';
import {createDatabase} from '../testing/database.js';

const POLL_INTERVAL_MS = 200;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a child process that logs to `directory`, and resolves once `checkReadiness` succeeds. */
async function startProcess({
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
    while ((await attemptAsync(checkReadiness))[0]) {
      assertRunning();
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

/** Initializes and starts a private MySQL instance with default durability on a free loopback port. */
export async function startMysqlProcess(command, directory) {
  const port = await findFreePort();
  const databaseUrl = `mysql://root@127.0.0.1:${port}/simulation`;
  const args = [
    '--no-defaults',
    // Crash recovery needs neither of these.
    '--skip-log-bin',
    '--performance-schema=OFF',
    // The dedicated log threads spin while they wait, which only pays with many more connections.
    '--innodb-log-writer-threads=OFF',
    `--user=${userInfo().username}`,
    `--datadir=${join(directory, 'data')}`,
  ];
  execFileSync(command, [...args, '--initialize-insecure'], {stdio: 'pipe'});
  const controls = await startProcess({
    name: 'mysqld',
    directory,
    command,
    args: [
      ...args,
      `--socket=${join(directory, 'mysql.sock')}`,
      '--bind-address=127.0.0.1',
      `--port=${port}`,
      '--mysqlx=OFF',
      '--innodb-buffer-pool-size=512M',
    ],
    checkReadiness: () => createDatabase(databaseUrl),
  });
  return {...controls, databaseUrl};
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

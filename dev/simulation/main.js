// Runs the simulation against two server processes and a private MySQL instance, and kills them in turn.
// With --haproxy, MySQL is a replication group, and every second kill hits its primary.
import assert from 'node:assert/strict';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {round} from 'es-toolkit';
import {z} from 'zod';
import {createBackend} from '../testing/backend.js';
import {controlClock} from './clock.js';
import {startServerProcess, startSingleDatabase} from './processes.js';
import {startReplicationGroup} from './replicationGroup.js';
import {runSimulation} from './runSimulation.js';

const MAX_KILL_DELAY_MS = 250;
const MAX_DISCARD_RATIO = 0.01;
const MAX_FAILOVER_SECONDS = 30;

const {values} = parseArgs({
  options: {
    actions: {type: 'string', default: '100000'},
    kills: {type: 'string', default: '30'},
    seed: {type: 'string', default: '1'},
    mysqld: {type: 'string', default: 'mysqld'},
    mysql: {type: 'string', default: 'mysql'},
    haproxy: {type: 'string'},
  },
});
const countField = z.coerce.number().int().min(0);
const {actions: actionCount, kills: maxKillCount} = z
  .object({actions: countField, kills: countField})
  .parse(values);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit(1));
}

const earlyEnd = new AbortController();
process.on('SIGUSR2', () => earlyEnd.abort());

const directory = mkdtempSync(join(tmpdir(), 'aisleworks-simulation-'));
console.log(
  `Data and logs are in ${directory}, which is kept after a failure.`,
);
const clockPath = join(directory, 'clock');
const advanceClock = controlClock(clockPath);
const mysql = values.haproxy
  ? await startReplicationGroup(values, directory)
  : await startSingleDatabase(values.mysqld, directory);
const backend = await createBackend({databaseUrl: mysql.databaseUrl});
const servers = [
  await startServerProcess(backend.config, directory, clockPath),
  await startServerProcess(backend.config, directory, clockPath),
];
const processes = [servers[0], mysql, servers[1]];
const killSequence = values.haproxy ? [mysql, ...processes] : processes;
/** For each kill of MySQL, the time until a request that was sent after it posted a new transaction. */
const resumptionSeconds = [];
let killCount = 0;
/** The floor works on while a killed process starts again. */
let lastRestart;

async function measureResumption(simulation, killTime) {
  const index = resumptionSeconds.push(Infinity) - 1;
  await simulation.waitForPosting();
  resumptionSeconds[index] = round((performance.now() - killTime) / 1000, 1);
  console.log(`Posting resumed after ${resumptionSeconds[index]} s`);
}

async function disruptServers(simulation) {
  processes.forEach(child => child.assertRunning());
  const confirmedCount = simulation.actions.size;
  if (
    killCount === maxKillCount ||
    confirmedCount < (actionCount * (killCount + 1)) / (maxKillCount + 1)
  ) {
    return;
  }
  await lastRestart;
  const child = killSequence[killCount % killSequence.length];
  const eventName = child === mysql ? 'mysqlKill' : 'serverKill';
  killCount += 1;
  await delay(simulation.random.drawInteger(0, MAX_KILL_DELAY_MS));
  console.log(
    `${confirmedCount} actions in ${Math.round(process.uptime())} s: ${eventName} during ${simulation.runningRequests.size} requests`,
  );
  simulation.countEvent(eventName);
  const killTime = performance.now();
  await child.killProcess();
  if (child === mysql) {
    measureResumption(simulation, killTime);
  }
  lastRestart = child.spawnProcess();
}

const report = await runSimulation({
  backend,
  serverUrls: servers.map(server => server.serverUrl),
  seed: values.seed,
  actionCount,
  advanceClock,
  disruptServers,
  signal: earlyEnd.signal,
  waitForServers: () => lastRestart,
});
// Devices send an acknowledged transaction again when the database has lost it, which would hide the loss.
const resentIds = await backend.db('resent_txns').pluck('id');
console.log(JSON.stringify({...report, resumptionSeconds, resentIds}, null, 2));
assert.equal(report.violations.length, 0);
assert.deepEqual(resentIds, []);
assert.ok(
  !values.haproxy || Math.max(...resumptionSeconds) <= MAX_FAILOVER_SECONDS,
  `resumptionSeconds must be at most ${MAX_FAILOVER_SECONDS}, received ${resumptionSeconds}`,
);
assert.ok(
  report.discardRatio < MAX_DISCARD_RATIO,
  `discardRatio must be below ${MAX_DISCARD_RATIO}, received ${report.discardRatio}`,
);
await backend.close();
await Promise.all(
  [...servers, ...(mysql.children ?? [mysql])].map(child =>
    child.killProcess(),
  ),
);
rmSync(directory, {recursive: true});

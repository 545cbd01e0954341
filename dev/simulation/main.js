// Runs the simulation against two server processes and a private MySQL instance, and kills them in turn.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {createBackend} from '../testing/backend.js';
import {startMysqlProcess, startServerProcess} from './processes.js';
import {runSimulation} from './runSimulation.js';

const MAX_KILL_DELAY_MS = 250;

const {values} = parseArgs({
  options: {
    actions: {type: 'string', default: '100000'},
    kills: {type: 'string', default: '30'},
    seed: {type: 'string', default: '1'},
    mysqld: {type: 'string', default: 'mysqld'},
  },
});
const countField = z.coerce.number().int().min(0);
const {actions: actionCount, kills: maxKillCount} = z
  .object({actions: countField, kills: countField})
  .parse(values);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit(1));
}

const directory = mkdtempSync(join(tmpdir(), 'aisleworks-simulation-'));
console.log(
  `Data and logs are in ${directory}, which is kept after a failure.`,
);
const mysql = await startMysqlProcess(values.mysqld, directory);
const backend = await createBackend({databaseUrl: mysql.databaseUrl});
const servers = [
  await startServerProcess(backend.config, directory),
  await startServerProcess(backend.config, directory),
];
const processes = [...servers, mysql];
let killCount = 0;

async function disruptServers(simulation) {
  processes.forEach(child => child.assertRunning());
  const confirmedCount = simulation.confirmedActions.size;
  if (confirmedCount < (actionCount * (killCount + 1)) / (maxKillCount + 1)) {
    return;
  }
  const child = processes[killCount % processes.length];
  const eventName = child === mysql ? 'mysqlKill' : 'serverKill';
  killCount += 1;
  await delay(simulation.random.drawInteger(0, MAX_KILL_DELAY_MS));
  console.log(
    `${confirmedCount} actions: ${eventName} during ${simulation.runningRequests.size} requests`,
  );
  simulation.countEvent(eventName);
  await child.killProcess();
  await child.spawnProcess();
}

const report = await runSimulation({
  backend,
  serverUrls: servers.map(server => server.serverUrl),
  seed: values.seed,
  actionCount,
  disruptServers,
});
console.log(JSON.stringify(report, null, 2));

await backend.close();
await Promise.all(processes.map(child => child.killProcess()));
rmSync(directory, {recursive: true});

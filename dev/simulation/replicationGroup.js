// Runs the failover configuration of docs/deployment.md, with loopback addresses and temporary paths.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {randomBytes, randomUUID} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {parseEnv} from 'node:util';
import {escapeRegExp, mapAsync, range} from 'es-toolkit';
import {createDatabase} from '../testing/database.js';
import {readGuideBlocks} from '../testing/deploymentGuide.js';
import {waitUntilResolved} from '../testing/waitUntilResolved.js';
import {findFreePort, startMysqlProcess, startProcess} from './processes.js';

const NODE_COUNT = 3;
const JOIN_TIMEOUT_MS = 10 * 60_000;

/** Writes `ca.pem`, and `node-cert.pem` and `node-key.pem` for all nodes, to `directory`. */
function createCertificates(directory) {
  for (const options of [
    '-subj /CN=authority -keyout ca-key.pem -out ca.pem',
    '-subj /CN=node -keyout node-key.pem -out node-cert.pem -CA ca.pem -CAkey ca-key.pem ' +
      '-addext basicConstraints=CA:FALSE -addext subjectAltName=IP:127.0.0.1,DNS:localhost',
  ]) {
    execFileSync(
      'openssl',
      `req -x509 -newkey rsa:2048 -nodes ${options}`.split(' '),
      {cwd: directory, stdio: 'pipe'},
    );
  }
}

function findExecutable(command) {
  const output = execFileSync('sh', ['-c', 'command -v "$0"', command]);
  return resolve(`${output}`.trim());
}

/** Returns `localizeText(text)`, which replaces the guide's example values. */
function createLocalizer({
  directory,
  nodePorts,
  groupPorts,
  proxyPort,
  clientPath,
}) {
  const replacements = {
    ...Object.fromEntries(
      nodePorts.flatMap((port, index) => [
        [`db${index + 1}.example.com:33061`, `127.0.0.1:${groupPorts[index]}`],
        [`db${index + 1}.example.com:3306`, `127.0.0.1:${port}`],
        [`db${index + 1}.example.com`, '127.0.0.1'],
      ]),
    ),
    ':6446': `:${proxyPort}`,
    '10.0.0.0/24': '127.0.0.0/24',
    '/etc/mysql': directory,
    '/etc/haproxy': directory,
    '/usr/bin/mysql': clientPath,
    '  user haproxy\n  group haproxy\n': '',
    GROUP_UUID: randomUUID(),
    REPLICATION_PASSWORD: randomBytes(16).toString('hex'),
    CHECK_PASSWORD: randomBytes(16).toString('hex'),
  };
  const pattern = new RegExp(
    Object.keys(replacements).map(escapeRegExp).join('|'),
    'g',
  );
  return text => text.replace(pattern, match => replacements[match]);
}

/** Resolves with `node` when its `column` in the group's member table has `expectedValue`. */
async function assertMember(node, column, expectedValue) {
  const [member] = await node.runAdminSql(
    'SELECT * FROM performance_schema.replication_group_members WHERE MEMBER_ID = @@server_uuid',
  );
  assert.equal(member?.[column], expectedValue);
  return node;
}

function waitUntilOnline(node) {
  return waitUntilResolved(
    () => assertMember(node, 'MEMBER_STATE', 'ONLINE'),
    JOIN_TIMEOUT_MS,
  );
}

async function startNodes({command, directory, ports, localizeText}) {
  const [config, accountsSql, bootstrapSql] = readGuideBlocks('MySQL nodes');
  const nodes = await mapAsync(ports, async (port, index) => {
    const name = `mysqld-${index + 1}`;
    const configPath = join(directory, `${name}.cnf`);
    const nodeConfig = config.replace(
      /(?<=server_id = |(?:report_host|local_address) = db)1/g,
      index + 1,
    );
    writeFileSync(configPath, localizeText(nodeConfig));
    const node = await startMysqlProcess({
      command,
      directory,
      name,
      port,
      configPath,
    });
    await node.runAdminSql(localizeText(accountsSql));
    return node;
  });
  const [firstNode, ...otherNodes] = nodes;
  await firstNode.runAdminSql(bootstrapSql);
  await waitUntilOnline(firstNode);
  for (const node of otherNodes) {
    await node.runAdminSql('START GROUP_REPLICATION');
    await waitUntilOnline(node);
  }
  await firstNode.runAdminSql(readGuideBlocks('2. Create the database')[0]);
  return nodes;
}

async function startProxy({command, directory, localizeText}) {
  const [config, checkScript, checkConfig, environment] =
    readGuideBlocks('HAProxy').map(localizeText);
  writeFileSync(join(directory, 'haproxy.cfg'), config);
  writeFileSync(join(directory, 'check-primary'), checkScript, {mode: 0o700});
  writeFileSync(join(directory, 'check.cnf'), checkConfig);
  const url = new URL(parseEnv(environment).DATABASE_URL);
  // This process has already started, so NODE_EXTRA_CA_CERTS cannot name the new authority.
  const ca = readFileSync(join(directory, 'ca.pem'), 'utf8');
  url.searchParams.set('ssl', JSON.stringify({ca}));
  const controls = await startProcess({
    name: 'haproxy',
    directory,
    command,
    args: ['-db', '-f', 'haproxy.cfg'],
    // Until its first checks have ended, HAProxy uses all nodes in turn.
    checkReadiness: () =>
      mapAsync(range(NODE_COUNT), () => createDatabase(url.href)),
  });
  return {...controls, databaseUrl: url.href};
}

/**
 * Starts three MySQL nodes and HAProxy from `executables`, `{mysqld, mysql, haproxy}`. Of the returned
 * controls, `killProcess` kills the primary, and `spawnProcess` resolves when that node has rejoined.
 */
export async function startReplicationGroup(executables, directory) {
  const findNodePorts = () => mapAsync(range(NODE_COUNT), findFreePort);
  const [nodePorts, groupPorts, proxyPort] = await Promise.all([
    findNodePorts(),
    findNodePorts(),
    findFreePort(),
  ]);
  const localizeText = createLocalizer({
    directory,
    nodePorts,
    groupPorts,
    proxyPort,
    clientPath: findExecutable(executables.mysql),
  });
  createCertificates(directory);
  const nodes = await startNodes({
    command: executables.mysqld,
    directory,
    ports: nodePorts,
    localizeText,
  });
  const proxy = await startProxy({
    command: executables.haproxy,
    directory,
    localizeText,
  });
  const children = [...nodes, proxy];
  let killedNode;

  return {
    databaseUrl: proxy.databaseUrl,
    children,
    assertRunning: () => children.forEach(child => child.assertRunning()),
    async killProcess() {
      killedNode = await Promise.any(
        nodes.map(node => assertMember(node, 'MEMBER_ROLE', 'PRIMARY')),
      );
      await killedNode.killProcess();
    },
    async spawnProcess() {
      await killedNode.spawnProcess();
      await waitUntilOnline(killedNode);
    },
  };
}

// Runs the deployment guide's own commands, and sets global variables, so it starts a MySQL of its own.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {readFileSync, symlinkSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {setTimeout as delay} from 'node:timers/promises';
import {promisify} from 'node:util';
import {pick, without} from 'es-toolkit';
import {listTables} from '../../server/src/database/schemaCheck.js';
import {assertApiError} from '../testing/assertApiError.js';
import {readGuideBlocks} from '../testing/deploymentGuide.js';
import {createOutageChecks} from '../testing/outageChecks.js';
import {startPrivateBackend} from './startPrivateBackend.js';

const [BACKUP_SCRIPT] = readGuideBlocks('Back up');
const [EXTRACT_SCRIPT, LOAD_SCRIPT, REPLAY_SCRIPT] = readGuideBlocks('Restore');
// The times of binary log events have whole seconds.
const NEXT_SECOND_DELAY_MS = 1100;

const {config, db, directory, fixtures, manager, mysql, port, close} =
  await startPrivateBackend(tmpdir(), [
    '--gtid-mode=ON',
    '--enforce-gtid-consistency=ON',
  ]);
after(close);

async function runScript(script, variables) {
  const {stdout} = await promisify(execFile)('sh', ['-ec', script], {
    cwd: directory,
    env: {
      ...pick(config, ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM']),
      PATH: process.env.PATH,
      HOME: directory,
      PORT: '0',
      npm_config_update_notifier: 'false',
      ...variables,
    },
  });
  return stdout.trim();
}

async function readChecksums() {
  // Every admin command replaces the row of this table.
  const tables = without(await listTables(db), 'knex_migrations_lock');
  return (await db.raw('CHECKSUM TABLE ??', [tables]))[0];
}

async function shipNewItem(name) {
  const item = await fixtures.createItem({name});
  const bin = await fixtures.createBin();
  await fixtures.addStock(item, bin, 10);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 3, unitPrice: 2},
  ]);
  await fixtures.shipOrder(order, [
    {itemId: item.id, fromBinId: bin.id, qty: 3},
  ]);
  return item;
}

writeFileSync(
  join(directory, '.my.cnf'),
  `[client]\nhost = 127.0.0.1\nport = ${port}\nuser = root\n`,
);
for (const name of ['package.json', 'server']) {
  symlinkSync(new URL(`../../${name}`, import.meta.url), join(directory, name));
}
// The scripts drop a database, so they must not reach another server.
assert.equal(await runScript('mysql -Ne "SELECT @@port"'), String(port));

test('a read-only primary gives 503 until it is writable again', async () => {
  for (const variable of ['read_only', 'super_read_only', 'offline_mode']) {
    const checks = await createOutageChecks(manager, fixtures);
    await mysql.runAdminSql(`SET GLOBAL ${variable} = ON`);
    await checks.assertOutage();
    // These requests need new connections.
    await checks.assertOutage();
    await mysql.runAdminSql(
      'SET GLOBAL read_only = OFF, GLOBAL offline_mode = OFF',
    );
    await checks.assertRecovery();
  }
});

test('a backup and the binary logs restore every table to its state before a mistake', async () => {
  await shipNewItem('Before the backup');
  await mysql.runAdminSql('FLUSH BINARY LOGS');
  await shipNewItem('In the same log as the backup');
  await runScript(BACKUP_SCRIPT);
  await shipNewItem('After the backup');
  await mysql.runAdminSql('FLUSH BINARY LOGS; CREATE DATABASE unrelated');
  const item = await shipNewItem('In the next log: Größe 🔩');
  const expectedChecksums = await readChecksums();
  await delay(NEXT_SECOND_DELAY_MS);
  const stopTime = await runScript('date "+%F %T"');
  await db('stock_balances').delete();

  const [replayScript, pauseScript] = REPLAY_SCRIPT.split(
    /^(?=.*pause-invoicing)/m,
  );
  await runScript([EXTRACT_SCRIPT, LOAD_SCRIPT, replayScript].join(''), {
    LOG_DIRECTORY: mysql.dataDirectory,
    STOP_TIME: stopTime,
  });

  assert.deepEqual(await readChecksums(), expectedChecksums);
  assert.match(await runScript(pauseScript), /wait until a manager confirms/);
  assert.equal(await fixtures.getOnHand(item), 7);
  assert.deepEqual(await manager.get('/health'), {status: 'ok'});
  assert.equal(
    await fixtures.getOnHand(await shipNewItem('After the restore')),
    7,
  );
});

test('a backup that was cut off is refused by the server, verify-ledger and health', async () => {
  await runScript(BACKUP_SCRIPT);
  const dumpPath = join(directory, 'aisleworks.sql');
  const dump = readFileSync(dumpPath, 'utf8');

  for (const [firstLostText, messagePattern] of [
    ['INSERT INTO `bins`', /missing \d+ of its \d+ tables \(bom_lines, /],
    ['DROP TABLE IF EXISTS `work_orders`', /tables \(work_orders, /],
    ['INSERT INTO `zz_backup_end`', /missing the row of its last table/],
  ]) {
    writeFileSync(dumpPath, dump.slice(0, dump.indexOf(firstLostText)));
    await runScript(LOAD_SCRIPT);

    for (const script of [
      'node server/src/cli/main.js verify-ledger',
      'node server/src/main.js',
    ]) {
      await assert.rejects(runScript(script), {
        code: 1,
        stderr: messagePattern,
      });
    }
    const {error} = await assertApiError(
      manager.request('GET', '/health'),
      503,
      'DATABASE_INCOMPLETE',
    );
    assert.match(error, messagePattern);
  }
});

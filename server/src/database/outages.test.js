// The timeouts are the product's own, so the scenarios run concurrently, each with its own proxy and server.
import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {range} from 'es-toolkit';
import {startDatabaseProxy} from '../../../dev/fakes/databaseProxy.js';
import {createApiClient} from '../../../dev/testing/apiClient.js';
import {
  assertUnavailable,
  createOutageChecks,
} from '../../../dev/testing/outageChecks.js';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import {createServer} from '../createServer.js';
import {connectDatabase, isDatabaseUnavailable} from './connection.js';
import {forEachRow, runSql} from './runSql.js';

const WRITE_PATTERN = /^\s*(insert|update|delete)/im;
// The numbers of MySQL's error reference.
const ERRNOS = {
  readOnly: 1290,
  replicationHook: 3100,
  rollbackDuringCommit: 3101,
  tableFull: 1114,
};

const backend = await createTestBackend({environment: {LOG_LEVEL: 'silent'}});
after(backend.close);

const buildFailingSql = errno =>
  `SIGNAL SQLSTATE 'HY000' SET MYSQL_ERRNO = ${errno}`;

const reportReadOnly = sql => sql.replace('@@read_only', '1');

async function connectThroughProxy(context) {
  const proxy = await startDatabaseProxy(backend.config.DATABASE_URL);
  const db = connectDatabase(proxy.url);
  context.after(() => db.destroy().finally(proxy.close));
  return {proxy, db};
}

async function startProxiedServer(context) {
  const {proxy, db} = await connectThroughProxy(context);
  const app = await createServer({
    config: {...backend.config, DATABASE_URL: proxy.url},
    db,
  });
  context.after(() => app.close());
  const client = createApiClient(app, backend.manager);
  assert.deepEqual(await client.get('/health'), {status: 'ok'});
  return {
    proxy,
    db,
    client,
    createChecks: () => createOutageChecks(client, backend.fixtures),
  };
}

async function openConnections(db, connectionCount) {
  const transactions = await Promise.all(
    range(connectionCount).map(() => db.transaction()),
  );
  await Promise.all(transactions.map(trx => trx.commit()));
}

describe('database outages', {concurrency: true}, () => {
  test('an unreachable database gives 503 until it returns', async context => {
    const {proxy, client, createChecks} = await startProxiedServer(context);
    const checks = await createChecks();

    proxy.faults.isDown = true;
    proxy.dropConnections();
    await checks.assertOutage();
    await assertUnavailable(client.request('GET', '/items'));
    await assertUnavailable(
      client.request('POST', '/auth/verify', {
        email: client.user.email,
        code: '1',
      }),
    );

    proxy.faults = {};
    await checks.assertRecovery();
  });

  test('a node that refuses writes gives 503, and its connections are replaced', async context => {
    const {proxy, db, client, createChecks} = await startProxiedServer(context);
    for (const errno of [
      ERRNOS.readOnly,
      ERRNOS.replicationHook,
      ERRNOS.rollbackDuringCommit,
    ]) {
      const checks = await createChecks();
      await openConnections(db, 5);

      proxy.faults.rewriteSql = sql =>
        WRITE_PATTERN.test(sql) ? buildFailingSql(errno) : reportReadOnly(sql);
      await checks.assertOutage();

      // The open connections still reach the demoted node. One may have opened after the last error.
      proxy.faults = {};
      await client.request('GET', '/health');
      assert.deepEqual(await client.get('/health'), {status: 'ok'});
      await checks.assertRecovery();
    }
  });

  test('a read-only node, which may lag, serves no read', async context => {
    const {proxy, db} = await connectThroughProxy(context);
    proxy.faults.rewriteSql = reportReadOnly;
    await assert.rejects(db('items'), isDatabaseUnavailable);
  });

  test('tables that cannot grow give 503, also on health, whose own write needs no space', async context => {
    const {proxy, client, createChecks} = await startProxiedServer(context);
    const checks = await createChecks();

    proxy.faults.rewriteSql = sql =>
      /^insert into `?ledger_entries/im.test(sql)
        ? buildFailingSql(ERRNOS.tableFull)
        : sql;
    await assertUnavailable(checks.sendBatch());
    await assertUnavailable(client.request('GET', '/health'));

    proxy.faults.rewriteSql = null;
    await checks.assertRecovery();
  });

  test('a peer that falls silent before a commit gives 503, and the locks of its session are released', async context => {
    const {proxy, client, createChecks} = await startProxiedServer(context);
    const checks = await createChecks();
    const {faults} = proxy;
    let pendingHealth;

    faults.rewriteSql = sql => {
      if (/^COMMIT/im.test(sql)) {
        faults.isSilent = true;
        pendingHealth = client.request('GET', '/health');
      }
      return sql;
    };
    await assertUnavailable(checks.sendBatch());
    await assertUnavailable(pendingHealth);

    // The database never learns that the silent connections were closed.
    proxy.faults = {};
    await checks.assertRecovery();
  });

  test('a pool whose every connection is silent fails their statements and recovers', async context => {
    const {proxy, db} = await connectThroughProxy(context);
    const connectionCount = db.client.pool.max;
    const statementRunners = [
      () => db.raw('SELECT 1'),
      () => runSql(db, 'SELECT 1'),
      () => forEachRow(db, db('warehouses'), assert.fail),
    ];
    await openConnections(db, connectionCount);

    proxy.faults.isSilent = true;
    proxy.faults = {};
    await Promise.all(
      range(connectionCount).map(index =>
        assert.rejects(
          statementRunners[index % statementRunners.length](),
          isDatabaseUnavailable,
        ),
      ),
    );

    assert.deepEqual(await runSql(db, 'SELECT 1 AS value'), [{value: 1}]);
  });

  test('a statement and an idle transaction outlast the timeout for a silent peer', async () => {
    const {db} = backend;
    await db.transaction(async idleTrx => {
      assert.deepEqual(await runSql(db, 'SELECT SLEEP(12) AS isInterrupted'), [
        {isInterrupted: 0},
      ]);
      assert.deepEqual(await runSql(idleTrx, 'SELECT 1 AS value'), [
        {value: 1},
      ]);
    });
  });

  test('writes that block, as on a full disk, give 503 and then post once', async context => {
    const {app, db, manager, fixtures, close} = await createTestBackend({
      environment: {LOG_LEVEL: 'silent'},
    });
    context.after(close);
    const checks = await createOutageChecks(manager, fixtures);
    await app.listen({host: '127.0.0.1', port: 0});

    await db.transaction(async trx => {
      await trx.raw('LOCK TABLES job_leases READ, ledger_entries READ');
      try {
        await checks.assertOutage();
        await assertUnavailable(manager.request('GET', '/items'));
      } finally {
        await trx.raw('UNLOCK TABLES');
      }
    });

    await checks.assertRecovery();
  });
});

import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {pickBy} from 'es-toolkit';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {createServer} from '../../createServer.js';

const METRICS_KEY = crypto.randomUUID();
const HOUR_MS = 3_600_000;

const backend = await createTestBackend({environment: {METRICS_KEY}});
const {app, db, manager, fixtures} = backend;
after(backend.close);

function requestMetrics(server, key) {
  return server.inject({
    url: '/metrics',
    headers: key && {authorization: `Bearer ${key}`},
  });
}

/** Returns the values of the metric `aisleworks_${name}`, by the text of their labels. */
async function scrapeMetric(name) {
  const {body, headers} = await requestMetrics(app, METRICS_KEY);
  assert.match(headers['content-type'], /^text\/plain; version=0.0.4/);
  const pattern = new RegExp(`^aisleworks_${name}(?:{(.*)})? (\\S+)$`, 'gm');
  return Object.fromEntries(
    [...body.matchAll(pattern)].map(([, labels = '', value]) => [
      labels,
      Number(value),
    ]),
  );
}

async function readAllSyncPages(client, body) {
  let page;
  do {
    page = await client.post('/sync', {...body, cursor: page?.nextCursor});
  } while (page.hasMore);
}

test('metrics need their own key, which opens nothing else, and are off without one', async context => {
  for (const key of [undefined, `${METRICS_KEY}0`, manager.token]) {
    const response = await requestMetrics(app, key);
    assert.deepEqual(
      [
        response.statusCode,
        response.json().code,
        response.headers['www-authenticate'],
      ],
      [401, 'METRICS_KEY_REQUIRED', 'Bearer'],
    );
  }
  const {status} = await backend.anonymous.request('GET', '/items', undefined, {
    authorization: `Bearer ${METRICS_KEY}`,
  });
  assert.equal(status, 401);

  const defaultServer = await createServer({
    config: {...backend.config, METRICS_KEY: undefined},
    db,
  });
  context.after(() => defaultServer.close());
  assert.equal(
    (await requestMetrics(defaultServer, METRICS_KEY)).statusCode,
    404,
  );
});

test('request durations are counted by route pattern and status', async () => {
  for (const {id} of [
    await fixtures.createSupplier(),
    await fixtures.createSupplier(),
    {id: crypto.randomUUID()},
  ]) {
    await manager.request('GET', `/suppliers/${id}`);
    await manager.request('GET', `/unknown/${id}`);
  }

  assert.deepEqual(
    pickBy(
      await scrapeMetric('http_request_duration_seconds_count'),
      (count, labels) => /suppliers|unknown|unmatched/.test(labels),
    ),
    {
      'method="POST",route="/api/suppliers",status="201"': 2,
      'method="GET",route="/api/suppliers/:id",status="200"': 2,
      'method="GET",route="/api/suppliers/:id",status="404"': 1,
      'method="GET",route="unmatched",status="404"': 3,
    },
  );
});

test('sync lag, unsent actions and open exceptions are reported per warehouse', async () => {
  await fixtures.createWarehouse({name: 'The "old" one'});
  const [northLabel, otherLabel] = [
    'warehouse="North warehouse"',
    'warehouse="The \\"old\\" one"',
  ];
  const operator = await backend.signIn('operator');
  for (const [deviceName, length] of Object.entries({First: 2, Second: 3})) {
    await readAllSyncPages(operator, {
      deviceId: crypto.randomUUID(),
      deviceName,
      transactionIds: Array.from({length}, () => crypto.randomUUID()),
    });
  }
  await db('devices')
    .where({name: 'First'})
    .update({lastSyncAt: new Date(Date.now() - 5 * HOUR_MS)});
  const item = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  await operator.postTransaction({
    type: 'receipt',
    refId: order.id,
    itemId: item.id,
    qty: 10,
    requestApproval: true,
  });

  const lags = await scrapeMetric('sync_lag_seconds');
  assert.deepEqual(
    [Math.round(lags[northLabel] / 3600), lags[otherLabel]],
    [5, 0],
  );
  assert.deepEqual(await scrapeMetric('unsent_actions'), {
    [northLabel]: 5,
    [otherLabel]: 0,
  });
  assert.deepEqual(await scrapeMetric('open_exceptions'), {
    [northLabel]: 1,
    [otherLabel]: 0,
  });
});

test('failing sign-in and shipment mail is counted', async () => {
  await db('sign_in_mail_failures').insert({
    email: manager.user.email,
    reason: 'recipient',
    failedAt: new Date(),
  });
  await db('shipment_emails').insert(
    [
      ['pending', 0, 0],
      ['sent', 2, 0],
      ['failed', 1, 48],
      ['pending', 1, 0],
      ['failed', 1, 1],
    ].map(([state, attemptCount, ageHours]) => ({
      orderId: crypto.randomUUID(),
      recipient: 'customer@aisleworks.test',
      state,
      attemptCount,
      nextAttemptAt: new Date(Date.now() - ageHours * HOUR_MS),
    })),
  );

  assert.deepEqual(await scrapeMetric('mail_failures'), {
    'kind="sign_in"': 1,
    'kind="shipment"': 2,
  });
});

test('a scrape succeeds while the database is unusable, without its gauges', async context => {
  assert.deepEqual(await scrapeMetric('database_up'), {'': 1});
  await db.schema.renameTable('devices', 'renamed_devices');
  context.after(() => db.schema.renameTable('renamed_devices', 'devices'));

  assert.deepEqual(await scrapeMetric('database_up'), {'': 0});
  assert.deepEqual(await scrapeMetric('unsent_actions'), {});
});

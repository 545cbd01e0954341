import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, mock, test} from 'node:test';
import {setTimeout as delay} from 'node:timers/promises';
import {gunzipSync} from 'node:zlib';
import {chunk, range, sumBy, uniqBy} from 'es-toolkit';
import mysql from 'mysql2';
import {createRandom} from '../../../../dev/testing/createRandom.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {createServer} from '../../createServer.js';
import StatementPipeline from '../../database/StatementPipeline.js';
import {syncPageSchema} from './routes.js';

const backend = await createTestBackend();
const {app, db, manager, fixtures} = backend;
const otherServer = await createServer({config: backend.config, db});
after(async () => {
  await otherServer.close();
  await backend.close();
});
const operator = await backend.signIn('operator');
const bin = await fixtures.createBin();

/** Returns a minimal client of `/sync`, which accepts gzip and applies deletions before records. */
function createDevice({token}, server = app) {
  const recordsByKey = new Map();
  let cursor;
  return {
    listRecords: collection =>
      [...recordsByKey]
        .filter(([key]) => key.startsWith(`${collection}:`))
        .map(([, record]) => record),
    async pullPages(transactionIds) {
      for (;;) {
        const response = await server.inject({
          method: 'POST',
          url: '/api/sync',
          headers: {
            authorization: `Bearer ${token}`,
            'accept-encoding': 'gzip',
          },
          payload: {cursor, transactionIds},
        });
        const page = syncPageSchema.parse(
          JSON.parse(gunzipSync(response.rawPayload)),
        );
        assert.equal(page.reset, !cursor);
        for (const [name, {records, deletedIds}] of Object.entries(
          page.changes,
        )) {
          assert.equal(uniqBy(records, ({id}) => id).length, records.length);
          deletedIds.forEach(id => recordsByKey.delete(`${name}:${id}`));
          records.forEach(record =>
            recordsByKey.set(`${name}:${record.id}`, record),
          );
        }
        cursor = page.nextCursor;
        if (!page.hasMore) {
          return page.results;
        }
      }
    },
  };
}

const pullAll = devices =>
  Promise.all(devices.map(device => device.pullPages()));

/** Returns how many round trips during `work()` match `pattern`. */
async function countQueries(pattern, work) {
  const query = mock.method(mysql.Connection.prototype, 'query');
  await work();
  query.mock.restore();
  return query.mock.calls.filter(({arguments: [input]}) =>
    pattern.test(input.sql ?? input),
  ).length;
}

/** Imports items that fill more than one page. */
function importLongItems(label) {
  const rows = range(2500).map(index => `LONG-${index},${label.repeat(250)}`);
  return manager.post('/imports/items', ['sku,name', ...rows].join('\n'), {
    'content-type': 'text/csv',
  });
}

test('a change is read once for all devices of a role, which never get another role’s view', async () => {
  const devices = range(30).map(() => createDevice(operator));
  const managerDevice = createDevice(manager);
  await pullAll([...devices, managerDevice]);
  await fixtures.addStock(await fixtures.createItem(), bin, 7);
  await fixtures.createCustomer();
  await managerDevice.pullPages();

  const readCount = await countQueries(/from `stock_balances`/, async () => {
    for (const part of chunk(devices, 10)) {
      await pullAll(part);
    }
  });

  assert.equal(readCount, 1);
  assert.equal(managerDevice.listRecords('customers').length, 1);
  for (const device of devices) {
    assert.deepEqual(
      device.listRecords('balances').map(({qty}) => qty),
      [7],
    );
    assert.deepEqual(device.listRecords('customers'), []);
  }
});

test('a later first sync reuses the pages of an earlier one, and still ends up to date', async () => {
  await importLongItems('a');
  await createDevice(operator).pullPages();
  await fixtures.createItem();
  const device = createDevice(operator);

  const scanCount = await countQueries(
    /from `items`.* limit /,
    device.pullPages,
  );

  assert.equal(scanCount, 0);
  assert.deepEqual(
    device
      .listRecords('items')
      .map(({id}) => id)
      .sort(),
    await db('items').orderBy('id').pluck('id'),
  );
});

test('a device from another server gets a posting that commits after the feed was numbered', async () => {
  let server = app;
  const device = createDevice(operator, {
    inject: request => server.inject(request),
  });
  await device.pullPages();
  const item = await fixtures.createItem();
  server = otherServer;
  await device.pullPages();
  server = app;
  const id = randomUUID();
  const {sendPacket} = StatementPipeline.prototype;
  const spy = mock.method(
    StatementPipeline.prototype,
    'sendPacket',
    async function postBeforeSnapshot() {
      if (this.statements[0]?.text.endsWith('repeatable read')) {
        spy.mock.restore();
        await manager.postTransaction({
          id,
          type: 'adjust',
          reason: 'Test',
          itemId: item.id,
          toBinId: bin.id,
          qty: 4,
        });
      }
      sendPacket.call(this);
    },
  );

  assert.deepEqual(await device.pullPages([id]), [{id, status: 200}]);
  assert.equal(
    device.listRecords('balances').find(({itemId}) => itemId === item.id)?.qty,
    4,
  );
});

test('on two servers, each sync holds exactly the postings that its results name', async () => {
  const random = createRandom(23);
  const balancer = {
    inject: request => random.drawElement([app, otherServer]).inject(request),
  };
  const items = [await fixtures.createItem(), await fixtures.createItem()];
  // Each item alternates between 1 and 0, so its balance is created and deleted again and again.
  const postings = range(80).map(index => ({
    id: randomUUID(),
    itemId: items[index % 2].id,
    change: index % 4 < 2 ? 1 : -1,
  }));
  let postedCount = 0;

  async function postAll() {
    for (const {id, itemId, change} of postings) {
      const side = change > 0 ? 'toBinId' : 'fromBinId';
      await manager.postTransaction({
        id,
        type: 'adjust',
        reason: 'Test',
        itemId,
        [side]: bin.id,
        qty: 1,
      });
      postedCount += 1;
      if (postedCount === 40) {
        await importLongItems('b');
      }
    }
  }

  async function runDevice(pauseMs) {
    const device = createDevice(operator, balancer);
    let minResultCount = 0;
    while (minResultCount < postings.length) {
      minResultCount = postedCount;
      const results = await device.pullPages(postings.map(({id}) => id));
      assert.ok(results.length >= minResultCount);
      for (const item of items) {
        const isOfItem = ({itemId}) => itemId === item.id;
        assert.equal(
          sumBy(
            device.listRecords('balances').filter(isOfItem),
            ({qty}) => qty,
          ),
          sumBy(
            postings.slice(0, results.length).filter(isOfItem),
            ({change}) => change,
          ),
        );
      }
      await delay(pauseMs);
    }
    assert.equal(
      device.listRecords('items').filter(({name}) => name.startsWith('bbb'))
        .length,
      2500,
    );
  }

  await Promise.all([postAll(), ...[0, 10, 60, 400].map(runDevice)]);
});

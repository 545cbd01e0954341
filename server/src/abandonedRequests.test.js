import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {after, test} from 'node:test';
import {range} from 'es-toolkit';
import {Piscina} from 'piscina';
import {createTestBackend} from '../../dev/testing/testBackend.js';
import {sendCsv} from './csv/sendCsv.js';
import {sendXlsx} from './xlsx/sendXlsx.js';

const {app, db, manager, fixtures, close} = await createTestBackend();
after(close);

const events = new EventEmitter().setMaxListeners(0);

async function* generateEndlessRows() {
  try {
    events.emit('start');
    for (let index = 0; ; index += 1) {
      yield [index];
    }
  } finally {
    events.emit('stop');
  }
}

async function* generateDelayedRow(release) {
  await release;
  yield ['done'];
}

const csvTable = {fileName: 'test', columns: [0], headings: ['state']};
const release = once(events, 'release');
for (const [name, sendFile] of Object.entries({
  csv: reply => sendCsv(reply, {...csvTable, rows: generateEndlessRows()}),
  xlsx: reply => sendXlsx(reply, {rows: generateEndlessRows()}),
  delayed: reply =>
    sendCsv(reply, {...csvTable, rows: generateDelayedRow(release)}),
})) {
  app.get(`/test/${name}`, (request, reply) => sendFile(reply));
}
const serverUrl = await app.listen({host: '127.0.0.1', port: 0});

/** Sends a request and disconnects at the `start` event. Resolves with the argument of the `stop` event. */
async function abandonRequest(method, path) {
  const controller = new AbortController();
  const stop = once(events, 'stop');
  events.once('start', () => controller.abort());
  await assert.rejects(
    fetch(serverUrl + path, {
      method,
      headers: {authorization: `Bearer ${manager.token}`},
      signal: controller.signal,
    }),
    {name: 'AbortError'},
  );
  return (await stop)[0];
}

/** Holds each worker task back until its signal aborts, and emits `stop` with the error that Piscina then gives. */
function observeWorkerTasks(context) {
  const {run: runTask} = Piscina.prototype;
  context.mock.method(
    Piscina.prototype,
    'run',
    async function (input, options) {
      events.emit('start');
      await once(options.signal, 'abort');
      const result = runTask.call(this, input, options);
      result.catch(error => events.emit('stop', error));
      return result;
    },
  );
}

const item = await fixtures.createItem();
await fixtures.addStock(item, await fixtures.createBin(), 5);
const order = await fixtures.createSalesOrder([
  {itemId: item.id, qtyOrdered: 1},
]);

test('abandoned exports stop reading rows and give up their turn', async () => {
  for (const format of ['csv', 'xlsx'].flatMap(name => Array(5).fill(name))) {
    await abandonRequest('GET', `/test/${format}`);
  }
  assert.match(
    String(await manager.get('/exports/items')),
    new RegExp(item.sku),
  );
});

test('an export beyond the queue gets 503, and the queued ones finish', async () => {
  const responses = range(25).map(() => app.inject('/test/delayed'));
  const refusal = await Promise.race(responses);
  assert.deepEqual(
    [refusal.statusCode, refusal.json().code],
    [503, 'SERVER_BUSY'],
  );
  events.emit('release');
  assert.equal(
    (await Promise.all(responses)).filter(({body}) =>
      body.endsWith('state\r\ndone\r\n'),
    ).length,
    24,
  );
});

test('an abandoned PDF is aborted', async context => {
  observeWorkerTasks(context);
  const error = await abandonRequest(
    'GET',
    `/api/sales-orders/${order.id}/pick-list`,
  );
  assert.equal(error.name, 'AbortError');
});

test('an abandoned plan stores no batch, and the next plan gets its order', async context => {
  observeWorkerTasks(context);
  await abandonRequest('POST', '/api/pick-batches/plan');
  context.mock.restoreAll();
  const {data} = await manager.post('/pick-batches/plan', {});
  assert.deepEqual(
    data.map(batch => batch.orderIds),
    [[order.id]],
  );
  assert.deepEqual(await db('pick_batches').pluck('id'), [data[0].id]);
});

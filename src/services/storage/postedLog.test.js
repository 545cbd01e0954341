import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {test} from 'node:test';
import {noop, range} from 'es-toolkit';
import {
  createMemoryStorage,
  sumStoredBytes,
} from '../../../dev/fakes/memoryStorage.js';
import {createPostedLogs} from './postedLog.js';

const SERVER_URL = 'https://stock.example.test';
const getDayTime = day => new Date(Date.UTC(2030, 0, 1 + day)).toISOString();
const buildResults = (day, count) =>
  range(count).map(index => ({
    id: `${day}-${index}`,
    acknowledgement: 'x'.repeat(1000),
  }));
const openLog = storage => createPostedLogs(storage)(SERVER_URL);

async function listIds(log) {
  const pages = await Promise.all(
    (await log.listPageReaders()).map(readPage => readPage()),
  );
  return pages.flat().map(({id}) => id);
}

async function fillStorage(dayCount) {
  const storage = createMemoryStorage();
  for (const day of range(dayCount)) {
    await openLog(storage).appendResults(
      buildResults(day, 100),
      getDayTime(day),
    );
  }
  return storage;
}

test('actions are kept for 14 days, per server, and then leave storage', async () => {
  const storage = await fillStorage(20);
  await openLog(storage).removeExpired(getDayTime(19));
  assert.deepEqual(
    await listIds(openLog(storage)),
    range(5, 20).flatMap(day => buildResults(day, 100).map(({id}) => id)),
  );
  assert.deepEqual(
    await listIds(createPostedLogs(storage)(`${SERVER_URL}:8443`)),
    [],
  );

  await openLog(storage).removeExpired(getDayTime(40));
  assert.equal(storage.values.size, 1);
});

test('the oldest actions leave early when the log exceeds 6 MB', async () => {
  const storage = createMemoryStorage();
  const log = openLog(storage);
  // Random bytes do not compress, so each page stores a little over 400,000 characters.
  const results = range(20).map(index => ({
    id: String(index),
    acknowledgement: randomBytes(300_000).toString('base64url'),
  }));
  for (const result of results) {
    await log.appendResults([result], getDayTime(0));
  }
  await log.removeExpired(getDayTime(0));

  const [readFirstPage] = await openLog(storage).listPageReaders();
  assert.deepEqual(await readFirstPage(), [results[6]]);
  assert.deepEqual(await listIds(openLog(storage)), range(6, 20).map(String));
  assert.ok(sumStoredBytes(storage) < 6_000_000);
});

test('an append to a long log touches only its small head', async () => {
  const storage = await fillStorage(14);
  const keys = new Set();
  storage.beforeRead = storage.beforeWrite = key => keys.add(key);
  await openLog(storage).appendResults(buildResults(14, 1), getDayTime(14));
  assert.deepEqual(
    [...keys].map(key => storage.values.get(key).length < 2000),
    [true],
  );
});

test('a failed write is repeated by the next sync', async context => {
  context.mock.method(console, 'warn', noop);
  const storage = createMemoryStorage();
  const log = openLog(storage);
  storage.beforeWrite = () => assert.fail('Storage is full');
  await log.appendResults(buildResults(0, 2), getDayTime(0));
  storage.beforeWrite = null;
  await log.removeExpired(getDayTime(0));
  assert.deepEqual(await listIds(openLog(storage)), ['0-0', '0-1']);
});

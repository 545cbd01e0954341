import assert from 'node:assert/strict';
import {mkdtemp, readdir, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {PassThrough, Readable} from 'node:stream';
import {after, test} from 'node:test';
import {MAX_IMPORT_BYTES} from '@aisleworks/domain/common/limits.js';
import {range} from 'es-toolkit';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';
import {importFile} from './service.js';
import {MAX_UPLOAD_COUNT} from './uploads.js';

const backend = await createTestBackend();
const {app, db, manager, fixtures} = backend;
const directory = await mkdtemp(join(tmpdir(), 'aisleworks-test-'));
process.env.TMPDIR = directory;
after(async () => {
  await backend.close();
  await rm(directory, {recursive: true});
});

const importItems = (body, query = '') =>
  manager.request('POST', `/imports/items${query}`, body, {
    'content-type': 'text/csv',
  });
const buildFile = (header, count, buildLine) =>
  [header, ...range(count).map(buildLine)].join('\n');
const countItems = async prefix =>
  (await db('items').where('skuKey', 'like', `${prefix}-%`).pluck('id')).length;

test('an error in the last row undoes the rows that were already saved, unless the import is partial', async () => {
  const file = `${buildFile('sku,name', 1200, index => `LATE-${index},Bolt`)}\nLATE-0,Again`;
  const {status, body} = await importItems(file);
  assert.deepEqual(
    [
      status,
      body.details.errors.map(({row}) => row),
      body.details.validRowCount,
    ],
    [422, [1202], 1200],
  );
  assert.equal(await countItems('LATE'), 0);

  assert.equal(
    (await importItems(file, '?partial=true')).body.createdCount,
    1200,
  );
  assert.equal(await countItems('LATE'), 1200);
});

test('characters and quoted fields survive the boundaries between chunks, and a late invalid byte is found', async () => {
  const getName = index => `螺丝, "${index}" 😀é`;
  for (const encoding of ['utf-8', 'utf-16le']) {
    const file = buildFile(
      'sku,name',
      1500,
      index => `${encoding}-${index},"${getName(index).replaceAll('"', '""')}"`,
    );
    await importItems(Buffer.from(file, encoding), `?encoding=${encoding}`);
    assert.deepEqual(
      await db('items')
        .where('sku', 'like', `${encoding}-%`)
        .orderBy('id')
        .pluck('name'),
      range(1500).map(getName),
    );
  }
  const {body} = await importItems(
    Buffer.from(`${buildFile('unknown header', 20_000, String)}\né`, 'latin1'),
  );
  assert.deepEqual(body.details.questions, ['encoding']);
});

test('a file above 4 MB gives its result and its errors from the worker thread', async () => {
  const file = buildFile(
    'sku,name,ignored',
    50,
    index => `WIDE-${index},Nut,${'x'.repeat(100_000)}`,
  );
  const {status, body} = await importItems(`${file}\nWIDE-0,Again,`);
  assert.deepEqual(
    [status, body.code, body.details.errors.map(({row}) => row)],
    [422, 'INVALID_IMPORT', [52]],
  );
  assert.equal((await importItems(file)).body.createdCount, 50);
  assert.equal(await countItems('WIDE'), 50);
});

test('an upload without a declared length is refused at the size limit', async () => {
  const {status, body} = await importItems(
    Readable.from([Buffer.alloc(MAX_IMPORT_BYTES), Buffer.alloc(1)]),
  );
  assert.deepEqual([status, body.code], [413, 'TOO_LARGE']);
});

test('an upload beyond the limit gets 429 while the others go on, and none leaves a file', async () => {
  const uploads = range(MAX_UPLOAD_COUNT + 1).map(() => new PassThrough());
  const responses = uploads.map(upload => importItems(upload));
  const {status, headers, body} = await Promise.race(responses);
  assert.deepEqual(
    [status, headers['retry-after'], body.code],
    [429, '60', 'TOO_MANY_IMPORTS'],
  );

  uploads.forEach((upload, index) => upload.end(`sku,name\nMANY-${index},Pin`));
  await Promise.all(responses);
  assert.equal(await countItems('MANY'), MAX_UPLOAD_COUNT);
  assert.deepEqual(
    (await readdir(directory)).filter(name => !name.endsWith('.csv')),
    [],
  );
});

test('a disconnect stops a preview, and lets a running import finish', async () => {
  const path = join(directory, 'abandoned.csv');
  await writeFile(
    path,
    buildFile('sku,name', 1100, index => `LEFT-${index},Rivet`),
  );
  function importAndDisconnect(options) {
    const controller = new AbortController();
    const onProgress = () => controller.abort();
    return importFile(
      app,
      manager.user,
      {entity: 'items', path, options, onProgress},
      controller.signal,
    );
  }
  await assert.rejects(importAndDisconnect({dryRun: true}), {
    name: 'AbortError',
  });
  await importAndDisconnect({});
  assert.equal(await countItems('LEFT'), 1100);
});

test('an import locks the items with the most recent postings last', async () => {
  const bin = await fixtures.createBin();
  const items = [];
  for (const postingCount of [2, 1, 0]) {
    const item = await fixtures.createItem();
    items.push(item);
    await Promise.all(
      range(postingCount).map(() => fixtures.addStock(item, bin, 1)),
    );
  }
  await importItems(
    buildFile('sku,name', 3, index => `${items[index].sku},Renamed`),
  );
  assert.deepEqual(
    await db('record_history')
      .where({collection: 'items', action: 'updated'})
      .orderBy('id')
      .pluck('recordId'),
    items.map(({id}) => id).reverse(),
  );
});

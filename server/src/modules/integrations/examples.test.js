// Runs the shell examples of docs/integrations.md, as they are written there, against the demo company.
import assert from 'node:assert/strict';
import {execFile, spawnSync} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {omit, uniq} from 'es-toolkit';
import Papa from 'papaparse';
import {loadDemoCompany} from '../../../../dev/demo/loadDemoCompany.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const page = await readFile(
  new URL('../../../../docs/integrations.md', import.meta.url),
  'utf8',
);
const [introduction, ...sections] = page
  .split('\n## Examples\n')[1]
  .split('\n### ');
const missingPrograms = ['bash', 'curl', 'jq'].filter(
  program => spawnSync(program, ['--version']).error,
);

const backend = await createTestBackend();
const {app, manager} = backend;
const outputDirectory = await mkdtemp(join(tmpdir(), 'aisleworks-examples-'));
after(() =>
  Promise.all([backend.close(), rm(outputDirectory, {recursive: true})]),
);
await loadDemoCompany(backend);
const serverUrl = await app.listen({host: '127.0.0.1', port: 0});
const {timeZone} = await manager.get(`/warehouses/${manager.user.warehouseId}`);

function listShellBlocks(markdown) {
  return Array.from(
    markdown.matchAll(/^```sh\n(.*?)^```/gms),
    match => match[1],
  );
}

/** Runs the blocks of `section` with a key of the role that it names, and returns the JSON that they print. */
async function runExample(title, section) {
  const [, role] = section.match(/With an? (\w+) key/);
  const {token} = await manager.post('/api-keys', {name: title, role});
  const script = [
    'set -euo pipefail',
    ...listShellBlocks(introduction + section),
  ].join('\n');
  const {stdout} = await promisify(execFile)('bash', ['-c', script], {
    cwd: outputDirectory,
    env: {
      PATH: process.env.PATH,
      TZ: timeZone,
      API: `${serverUrl}/api`,
      KEY: token,
    },
  });
  return JSON.parse(stdout);
}

const readOutputFile = name => readFile(join(outputDirectory, name), 'utf8');

async function readCsvColumn(name, column) {
  const {data} = Papa.parse(await readOutputFile(name), {
    header: true,
    skipEmptyLines: true,
  });
  return uniq(data.map(row => row[column])).sort();
}

async function listNumbers(path) {
  return (await manager.get(path)).data.map(({number}) => number).sort();
}

/** By title. `runScript()` runs the example and returns its output. */
const CHECKS = {
  async 'E-commerce'(runScript) {
    const order = await runScript();
    assert.deepEqual(omit(order, ['number']), {status: 'open', total: 99});
    assert.deepEqual(await runScript(), order);
  },

  async Shipping(runScript) {
    const packedNumbers = await listNumbers('/sales-orders?status=packed');
    assert.deepEqual(await runScript(), {
      status: 'posted',
      trackingNo: '1Z999AA10123456784',
    });
    assert.deepEqual(
      await readCsvColumn('shipstation-orders.csv', 'Order #'),
      packedNumbers,
    );
  },

  async Accounting(runScript) {
    const unexportedNumbers = await listNumbers('/invoices?isExported=false');
    assert.ok(unexportedNumbers.length > 0);
    const {closingValue} = await runScript();
    assert.deepEqual(
      await readCsvColumn('invoices-1.csv', '*InvoiceNumber'),
      unexportedNumbers,
    );
    assert.deepEqual(await listNumbers('/invoices?isExported=false'), []);
    assert.match(await readOutputFile('invoices.csv'), /^\*ContactName,/);
    assert.match(await readOutputFile('bills.csv'), /^\*?Bill ?No/);
    const {stockValue} = await backend
      .db('item_valuations')
      .sum({stockValue: 'stockValue'})
      .first();
    assert.equal(closingValue, stockValue);
  },

  async 'Field service'(runScript) {
    assert.deepEqual(await runScript(), {
      status: 'posted',
      reason: 'Service job 5512',
    });
  },

  async 'Professional services'(runScript) {
    assert.deepEqual(omit(await runScript(), ['number']), {
      total: 240,
      opportunityExternalId: 'project-310',
    });
  },

  async 'Document generation'(runScript) {
    const {number} = await runScript();
    assert.deepEqual([number], await listNumbers('/quotes?limit=1'));
    assert.match(await readOutputFile('quote.pdf'), /^%PDF-/);
  },
};

const getTitle = section => section.split('\n')[0];

test('every example has a check', () => {
  assert.deepEqual(sections.map(getTitle), Object.keys(CHECKS));
});

for (const section of sections) {
  const title = getTitle(section);
  test(
    `the example "${title}" runs`,
    {
      skip:
        missingPrograms.length > 0 &&
        `PATH lacks ${missingPrograms.join(', ')}`,
    },
    () => CHECKS[title](() => runExample(title, section)),
  );
}

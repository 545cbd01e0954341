import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {VIEWPORTS} from './support/AppDriver.js';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite({keepsPages: true});
const {manager, fixtures, mailbox} = suite;
const supplier = await fixtures.createSupplier({
  name: 'Alpha Castings',
  email: 'orders@alpha.test',
});
await fixtures.createSupplier({name: 'Bravo Rubber'});
for (const [sku, supplierId] of [
  ['B-1', supplier.id],
  ['B-2', supplier.id],
  ['B-3'],
  ['B-4'],
]) {
  await fixtures.createItem({sku, supplierId, unitCost: 2, unitPrice: 9});
}
const app = await suite.openApp('manager', {viewport: VIEWPORTS.desktop});

async function selectAllRows(totalsText) {
  await app.waitForText(totalsText);
  await app.pressButton('Select all that match', 'checkbox');
}

test('a bulk edit changes only the chosen fields of the selected items', async () => {
  await app.pressButton('Items', 'link');
  await selectAllRows('4 items');
  await app.pressButton('Select B-4', 'checkbox');
  await app.pressButton('Print labels');
  await app.waitForText(/B-1.*3 labels/);
  await app.pressButton('Cancel');
  await app.pressButton('Edit items');
  await app.pressButton('Category', 'checkbox');
  await app.fillField('New category', 'Valves');
  await app.pressButton('Reorder point', 'checkbox');
  await app.pressButton('Edit items');
  await app.waitForText('This is required.');
  await app.fillField('New reorder point', 5);
  await app.pressButton('Edit items');
  await app.waitForText('3 of 3 done');
  await app.pressButton('Close');
  assert.deepEqual(
    (await manager.get('/items')).data.map(
      item => `${item.category} ${item.reorderPoint} ${item.unitPrice}`,
    ),
    ['Valves 5 9', 'Valves 5 9', 'Valves 5 9', 'null 0 9'],
  );
  await app.pressButton('Filter');
  await app.chooseOption('Category', 'Valves');
  await app.pressButton('Apply');
  await app.waitForText('3 items');
});

test('selected planning rows become one draft per supplier', async () => {
  await app.pressButton('Planning', 'link');
  await app.waitForText('No supplier');
  await selectAllRows('3 items');
  await app.pressButton('Create drafts');
  await app.chooseOption(
    'Supplier of the items that have none',
    'Bravo Rubber',
  );
  await app.pressButton('Create drafts');
  await app.pressButton('Review 2 purchase orders');
  await app.waitForText('2 orders · Total $30.00');
});

test('selected orders are e-mailed once, opened and printed, with each refusal’s reason', async () => {
  async function runAction(label, ...expectedTexts) {
    await selectAllRows('2 orders');
    await app.pressButton(label);
    await app.pressButton(label);
    for (const text of expectedTexts) {
      await app.waitForText(text);
    }
    await app.pressButton('Close');
  }

  await app.pressButton('All', 'radio');
  await runAction(
    'E-mail',
    '1 of 2 done · 1 refused',
    'Bravo Rubber has no e-mail address',
  );
  await runAction(
    'E-mail',
    '2 refused',
    'has already been e-mailed to orders@alpha.test',
  );
  assert.equal(
    mailbox.messages.filter(({to}) => to === supplier.email).length,
    1,
  );
  await runAction('Open orders', '1 of 2 done · 1 refused');
  assert.equal(
    (await manager.get('/purchase-orders?status=open')).data.length,
    2,
  );
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    runAction('Print', '2 of 2 done'),
  ]);
  const pdf = await readFile(await download.path(), 'latin1');
  assert.equal(pdf.match(/\/Type \/Page\b/g).length, 2);
});

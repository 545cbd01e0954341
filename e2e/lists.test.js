import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import {VIEWPORTS} from './support/AppDriver.js';
import {listScreenDefects} from './support/screens/inspectScreen.js';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite();
const {manager, fixtures} = suite;

// Order L-n is for n units at 10.00. Every fifth one is Bravo's.
const item = await fixtures.createItem();
const [alpha, bravo] = await Promise.all(
  ['Alpha Marine', 'Bravo Dairy'].map(name => fixtures.createCustomer({name})),
);
const orders = [];
for (const qtyOrdered of range(1, 61)) {
  orders.push(
    await manager.post('/sales-orders', {
      number: `L-${qtyOrdered}`,
      customerId: (qtyOrdered % 5 === 0 ? bravo : alpha).id,
      lines: [{itemId: item.id, qtyOrdered, unitPrice: 10}],
    }),
  );
}

async function openOrderTable() {
  const app = await suite.openApp('sales', {viewport: VIEWPORTS.desktop});
  await app.pressButton('Sales orders', 'link');
  await app.waitForText('L-60');
  return app;
}

const waitForFirstRow = ({page}, number) =>
  page.getByRole('row').nth(1).getByText(number, {exact: true}).waitFor();

test('a table’s sort, filter and columns live in the URL, export, and can be saved', async () => {
  const app = await openOrderTable();
  const {page} = app;
  await app.waitForText('60 orders · Total $18,300.00');
  const [lastRow, footer] = await Promise.all(
    [page.getByRole('row').nth(18), app.findText('60 orders')].map(locator =>
      locator.boundingBox(),
    ),
  );
  assert.ok(lastRow.y + lastRow.height <= footer.y, 'row 18 is not visible');

  await app.pressButton('Total');
  await waitForFirstRow(app, 'L-1');
  await app.pressButton('Filter');
  await app.chooseOption('Customer', 'Bravo Dairy');
  await app.captureScreenshots('list-filter');
  await app.pressButton('Apply');
  await app.waitForText('12 orders · Total $3,900.00');
  await app.pressButton('Columns');
  for (const label of ['Their reference', 'Due', 'Lines']) {
    await app.pressButton(label, 'checkbox');
  }
  await app.pressButton('Done');

  await page.reload();
  await waitForFirstRow(app, 'L-5');
  await app.pressButton('Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressCard('Text file (CSV)'),
  ]);
  const lines = (await readFile(await download.path(), 'utf8'))
    .trim()
    .split('\r\n');
  assert.match(lines[0], /^Order,Customer,Stage,.*Total/);
  assert.match(lines[1], /^L-5,Bravo Dairy,Open,.*50/);
  assert.equal(lines.length, 13);

  await app.pressButton('Save view');
  await app.fillField('Name', 'Bravo by size');
  await page.keyboard.press('Enter');
  await app.findButton('Delete view').waitFor();
  await app.pressButton('All', 'radio');
  await waitForFirstRow(app, 'L-60');
  await app.pressButton('Bravo by size', 'radio');
  await waitForFirstRow(app, 'L-5');

  const firstRow = page.getByRole('row').nth(1);
  assert.equal(
    await firstRow.getAttribute('href'),
    `/SalesOrder?id=${orders[4].id}`,
  );
  await firstRow.press('Enter');
  await app.findButton('L-5', 'heading').waitFor();
  await page.waitForFunction("document.title === 'L-5 · Aisleworks'");
});

test('a bulk action covers all matching rows except the unchecked one, and names each refusal', async () => {
  await manager.post(`/sales-orders/${orders[0].id}/cancel`);
  const app = await openOrderTable();
  await app.pressButton('Select all that match', 'checkbox');
  await app.findButton('Select L-59', 'checkbox').press('Space');
  await app.waitForText('59 selected');
  await app.captureScreenshots('list-selection');
  assert.deepEqual(await listScreenDefects(app.page), []);

  await app.pressButton('Cancel orders');
  await app.pressButton('Cancel orders');
  await app.waitForText('58 of 59 done · 1 refused');
  await app.getScope().getByText('L-1', {exact: true}).waitFor();
  await app.captureScreenshots('list-bulk-result');

  const {data} = await manager.get('/sales-orders?status=open');
  assert.deepEqual(
    data.map(order => order.number),
    ['L-59'],
  );
});

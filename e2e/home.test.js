import assert from 'node:assert/strict';
import {test} from 'node:test';
import {VIEWPORTS} from './support/AppDriver.js';
import {openScreen} from './support/screens/inspectScreen.js';
import {startSuite} from './support/startSuite.js';

const {openApp, fixtures} = await startSuite();
const DESKTOP = {viewport: VIEWPORTS.desktop};

test('a wide Home explains the panels of a role in an empty company', async () => {
  for (const [role, expectedText] of [
    ['production', 'Nothing to make'],
    ['rental', 'No unit is out'],
  ]) {
    const app = await openApp(role, DESKTOP);
    await app.waitForText(expectedText);
    assert.equal(
      await app.page.getByText('Orders due', {exact: true}).count(),
      0,
    );
  }
});

test("a wide Home lists the most urgent order first, and opens the role's screen", async () => {
  const lines = [{itemId: (await fixtures.createItem()).id, qtyOrdered: 1}];
  const orders = [];
  for (const dueDate of [null, '2020-01-02', '2099-01-02']) {
    orders.push(await fixtures.createSalesOrder(lines, {dueDate}));
  }
  for (const [role, screen, figure] of [
    ['sales', 'SalesOrder', 'Late orders 1'],
    ['operator', 'PickOrder', 'Late picks 1'],
  ]) {
    const app = await openApp(role, DESKTOP);
    const links = app.page
      .getByRole('table', {name: 'Orders due'})
      .locator('a');
    await links.first().waitFor();
    await app.findButton(figure).waitFor();
    assert.deepEqual(
      await links.evaluateAll(elements =>
        elements.map(element => element.getAttribute('href')),
      ),
      [1, 2, 0].map(index => `/${screen}?id=${orders[index].id}`),
    );
  }
});

test('a form that is opened by URL marks its list in the side menu', async () => {
  const {page} = await openApp('manager', DESKTOP);
  for (const [screen, label] of [
    ['QuoteForm', 'Quotes'],
    ['CustomerForm', 'Customers'],
    ['ApiKeyForm', 'Manage'],
  ]) {
    await openScreen(page, screen, {});
    await page.locator('[aria-current=page]').getByText(label).waitFor();
  }
});

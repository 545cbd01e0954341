import assert from 'node:assert/strict';
import {test} from 'node:test';
import {VIEWPORTS} from './support/AppDriver.js';
import {openScreen} from './support/screens/inspectScreen.js';
import {startSuite} from './support/startSuite.js';

const {openApp, fixtures} = await startSuite();

test('arrow keys and Enter choose an option, never one of an earlier search text', async () => {
  for (const name of ['Alder Tools', 'Birch Metals', 'Birch Plastics']) {
    await fixtures.createSupplier({name});
  }
  const app = await openApp('manager', {viewport: VIEWPORTS.desktop});
  const {page} = app;
  const dialog = page.getByRole('dialog');
  async function pressKeys(...keys) {
    for (const key of keys) {
      await page.keyboard.press(key);
    }
    await dialog.waitFor({state: 'detached'});
  }
  await openScreen(page, 'ItemForm', {});

  await app.pressButton('Supplier');
  await dialog.getByText('Alder Tools').waitFor();
  await page.keyboard.type('plast');
  await pressKeys('Enter');
  assert.match(await app.findButton('Supplier').innerText(), /Birch Plastics/);

  await app.pressButton('Supplier');
  await dialog.getByText('Alder Tools').waitFor();
  await pressKeys('ArrowUp', 'Enter');
  assert.match(await app.findButton('Supplier').innerText(), /Birch Metals/);

  let releaseRequest;
  const release = new Promise(resolve => (releaseRequest = resolve));
  await page.route(/\/suppliers\?.*search=alder/, async route => {
    await release;
    await route.continue();
  });
  await app.pressButton('Supplier');
  await dialog.getByText('Alder Tools').waitFor();
  await page.keyboard.type('alder\n12');
  releaseRequest();
  await dialog.waitFor({state: 'detached'});
  assert.match(await app.findButton('Supplier').innerText(), /Alder Tools/);

  await app.findButton('Tracking').press('Enter');
  await dialog.and(page.locator(':focus')).waitFor();
  await pressKeys('ArrowDown', 'ArrowDown', 'Enter');
  assert.match(await app.findButton('Tracking').innerText(), /serial/i);
});

import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {loadDemoCompany} from '../dev/demo/loadDemoCompany.js';
import {
  RECEIVER_ENVIRONMENT,
  startWebhookReceiver,
} from '../dev/fakes/webhookReceiver.js';
import {VIEWPORTS} from './support/AppDriver.js';
import {
  listScreenDefects,
  openScreen,
} from './support/screens/inspectScreen.js';
import {listRegisteredScreens} from './support/screens/listRegisteredScreens.js';
import {prepareScreens} from './support/screens/prepareScreens.js';
import {startSuite} from './support/startSuite.js';

const SMALL_PHONE = {
  viewport: {width: 320, height: 568},
  reducedMotion: 'reduce',
};
const DESKTOP = {...SMALL_PHONE, viewport: VIEWPORTS.desktop};
const DARK_LAPTOP = {
  ...SMALL_PHONE,
  viewport: {width: 1024, height: 768},
  colorScheme: 'dark',
};
const LOAD_FAILURE = /This could not be loaded|This is no longer open/;

const suite = await startSuite({environment: RECEIVER_ENVIRONMENT});
const receiver = await startWebhookReceiver();
after(() => receiver.close());
const paramsByScreen = await prepareScreens(
  await loadDemoCompany(suite),
  receiver.url,
);

test('every registered screen has route params in prepareScreens', async () => {
  const {page} = await suite.openApp();
  assert.deepEqual(
    Object.keys(paramsByScreen).sort(),
    (await listRegisteredScreens(page)).map(({name}) => name).sort(),
  );
});

for (const contextOptions of [SMALL_PHONE, DESKTOP, DARK_LAPTOP]) {
  test(`no screen overflows at ${contextOptions.viewport.width} px or has a serious accessibility violation`, async () => {
    const app = await suite.openApp(null, contextOptions);
    const defects = [];
    async function inspectScreen(name) {
      for (const defect of await listScreenDefects(app.page)) {
        defects.push(`${name}: ${defect}`);
      }
      if (contextOptions === SMALL_PHONE) {
        await app.captureScreenshots(`screen-${name}`);
      }
    }

    await app.findButton('Send code').waitFor();
    await inspectScreen('SignIn');
    await app.signIn('manager');
    for (const [name, params] of Object.entries(paramsByScreen)) {
      await openScreen(app.page, name, params);
      assert.equal(
        await app.findText(LOAD_FAILURE).count(),
        0,
        `${name} did not load`,
      );
      await inspectScreen(name);
    }
    assert.deepEqual(defects, []);
  });
}

test('a URL without its params opens a working screen', async () => {
  const app = await suite.openApp('manager', SMALL_PHONE);
  const failedNames = [];
  for (const name of Object.keys(paramsByScreen)) {
    await openScreen(app.page, name, {});
    if (await app.findButton(/^(Retry|Go back)$/).isVisible()) {
      failedNames.push(name);
    }
  }
  assert.deepEqual(failedNames, []);

  await app.page.goto(`${suite.url}/QuoteRevision?revision=1`);
  await app.findButton('New quote').waitFor();
  await app.page.waitForURL('**/Quotes');
  await app.page.goto(`${suite.url}/RecordHistory`);
  await app.findButton('Account').waitFor();
});

test('the URL of a missing record offers a way back instead of a retry', async () => {
  const app = await suite.openApp('manager');
  for (const path of [
    'SalesOrder?id=x',
    `WorkOrder?id=${crypto.randomUUID()}`,
  ]) {
    await app.page.goto(`${suite.url}/${path}`);
    await app.waitForText('Nothing was found here');
    await app.captureScreenshots('missing-record');
    await app.pressButton('Go back');
    await app.findButton('Account').waitFor();
  }
});

test('the URL of a count or move in a deleted bin asks for a bin', async () => {
  const app = await suite.openApp('operator');
  for (const name of ['Count', 'Move']) {
    await app.page.goto(`${suite.url}/${name}?binId=${crypto.randomUUID()}`);
    await app.findButton('Choose a bin').waitFor();
  }
});

test('a dialog takes the keyboard focus, keeps it, and returns it after Escape', async () => {
  const app = await suite.openApp('manager', SMALL_PHONE);
  const {page} = app;
  const focusedElement = page.locator(':focus');
  await openScreen(page, 'CustomerForm', paramsByScreen.CustomerForm);
  await app.findButton('Delete').press('Enter');
  await page.getByRole('dialog').and(focusedElement).waitFor();
  assert.deepEqual(await listScreenDefects(page), []);

  const labels = [];
  for (const key of ['Tab', 'Tab', 'Tab', 'Shift+Tab']) {
    await page.keyboard.press(key);
    labels.push(
      await page.getByRole('dialog').locator(focusedElement).innerText(),
    );
  }
  assert.deepEqual(labels, ['Cancel', 'Delete', 'Cancel', 'Delete']);

  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await app.findButton('Delete').and(focusedElement).waitFor();
});

test('the calendar fills a date field and has no serious accessibility violation', async () => {
  const app = await suite.openApp('manager');
  await openScreen(app.page, 'SalesOrderForm', {});
  await app.fillField('Due date', '2028-07-30');
  await app.pressButton('Open calendar');
  await app.waitForText('July 2028');
  await app.captureScreenshots('calendar');
  assert.deepEqual(await listScreenDefects(app.page), []);

  await app.page.getByTestId('react-native-paper-dates-day-2028-6-12').click();

  assert.equal(
    await app.page.getByRole('textbox', {name: 'Due date'}).inputValue(),
    '12 Jul 2028',
  );
});

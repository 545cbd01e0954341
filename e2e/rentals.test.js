import assert from 'node:assert/strict';
import {test} from 'node:test';
import dayjs from 'dayjs';
import {createRentalFixtures} from '../dev/testing/rentalFixtures.js';
import {VIEWPORTS} from './support/AppDriver.js';
import {isUnloadAllowed} from './support/isUnloadAllowed.js';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite({timeZone: 'America/Chicago'});
const {openApp, manager, fixtures} = suite;
const {createUnit, getUnit, buildCheckOut, buildCheckIn} =
  createRentalFixtures(suite);
const customer = await fixtures.createCustomer({name: 'Oakes Civil'});

const formatDay = dayOffset =>
  dayjs(new Date().toLocaleDateString('en-CA', {timeZone: 'America/Chicago'}))
    .add(dayOffset, 'day')
    .format('D MMM YYYY');

test("a serial is enrolled, checked out with yesterday's due date and shown as overdue", async () => {
  const item = await fixtures.createItem({
    name: 'Site generator 3 kW',
    tracking: 'serial',
  });
  await fixtures.addStock(item, await fixtures.createBin(), 1, {
    lotOrSerial: 'GEN-1',
  });
  const app = await openApp('rental');

  await app.openTile('Rentals');
  await app.waitForText('No rental units yet');
  await app.captureScreenshots('rentals-empty');
  await app.pressButton('Add to fleet');
  await app.waitForText('Scan the serials to add');
  await app.scanCodes('GEN-1');
  await app.captureScreenshots('rentals-enrol');
  await app.pressButton('Add to fleet');
  await app.fillField('Warranty ends', formatDay(20));
  await app.pressButton('Add to fleet');
  await app.waitForText(`Warranty ends ${formatDay(20)}`);

  await app.goHome();
  await app.scanCodes('GEN-1');
  await app.pressButton('Check out');
  await app.chooseOption('Customer', customer.name);
  await app.fillField('Due date', formatDay(-1));
  await app.waitForText('This date has passed');
  await app.captureScreenshots('rentals-terms');
  await app.pressButton('Check out');
  await app.waitForText(/^Overdue$/);
  const download = app.page.waitForEvent('download');
  await app.pressButton('Hand-over note');
  const handoverNumber = (await download)
    .suggestedFilename()
    .replace('.pdf', '');
  await app.goHome();
  await app.scanCodes(handoverNumber);
  await app.waitForText('Serial GEN-1');
  await app.openTile('Rentals, 1');
  await app.pressButton('Overdue 1', 'radio');
  await app.pressCard(item.name);

  await app.pressButton('Extend');
  await app.pressButton('+7 days', 'radio');
  await app.pressButton('Save');
  await app.waitForText(`Due ${formatDay(7)}`);
  await app.waitForText(/^Rented$/);
});

test('scanned serials are listed first and once, also from the search field, and survive a restart', async () => {
  const item = await fixtures.createItem({tracking: 'serial'});
  const bin = await fixtures.createBin();
  for (const lotOrSerial of ['DRL-1', 'DRL-2', 'DRL-3']) {
    await fixtures.addStock(item, bin, 1, {lotOrSerial});
  }
  const app = await openApp('rental');
  await app.openTile('Rentals');
  await app.pressButton('Add to fleet');
  await app.waitForText('Scan the serials to add');
  await app.scanCodes('DRL-2', 'DRL-2');
  await app.waitForText('Duplicate serial');
  await app.page.getByLabel('Search serials in stock').focus();
  await app.scanCodes('DRL-3');

  await app.page
    .getByRole('checkbox')
    .first()
    .and(app.page.getByRole('checkbox', {name: 'DRL-3', checked: true}))
    .waitFor();
  await app.captureScreenshots('rentals-enrol-several');
  await app.page.waitForFunction(isUnloadAllowed);
  await app.restartApp();
  await app.openTile('Rentals');
  await app.pressButton('Add to fleet');
  await app.pressButton('Add to fleet · 2 units');
  await app.waitForText('These 2 units');
  await app.pressButton('Add to fleet');
  await app.waitForText('Scan the serials to add', {state: 'detached'});
  await app.waitForText('Serial DRL-3');
  const {data: units} = await manager.get('/rental-units?search=DRL-');
  assert.deepEqual(
    units.map(unit => unit.serial),
    ['DRL-2', 'DRL-3'],
  );
});

test('a double tap on Remove removes one unit, and names it', async () => {
  await createUnit('TAP-1');
  await createUnit('TAP-2');
  const app = await openApp('rental');
  await app.openTile('Rentals');
  await app.pressButton('Check out');
  await app.waitForText('Scan each unit going out');
  await app.scanCodes('TAP-1', 'TAP-2');
  const removeButtons = app.page.getByRole('button', {name: 'Remove'});
  await removeButtons.nth(1).waitFor();
  await app.page.clock.setFixedTime(Date.now());

  await removeButtons.first().click();
  await removeButtons.nth(1).waitFor({state: 'detached'});
  await removeButtons.first().click();

  await app.waitForText('TAP-2 removed');
  assert.equal(await app.findButton('Check out · 1 unit').count(), 1);
});

test('several units are checked out and in offline, each with its own condition, across a restart', async () => {
  const units = [await createUnit('PMP-1'), await createUnit('PMP-2')];
  const app = await openApp('rental');
  await app.restartApp();
  await app.setOffline(true);
  await app.openTile('Rentals');
  await app.pressButton('Check out');
  await app.waitForText('Scan each unit going out');
  await app.scanCodes('PMP-1', 'PMP-2', 'PMP-1');
  await app.waitForText('Duplicate serial');
  await app.captureScreenshots('rentals-check-out');
  await app.pressButton('Check out · 2 units');
  await app.chooseOption('Customer', customer.name);
  await app.chooseOption('Type', 'Loan');
  await app.pressButton('+7 days', 'radio');
  await app.pressButton('Check out');
  await app.waitForText('The hand-over note is ready once');
  await app.captureScreenshots('rentals-checked-out');

  await app.restartApp();
  await app.openTile('Rentals');
  await app.pressButton('Check in');
  await app.waitForText('Scan each unit coming back');
  await app.scanCodes('PMP-1');
  await app.pressButton('Note condition');
  await app.fillField('Condition', 'Seal leaks');
  await app.pressButton('Needs repair', 'checkbox');
  await app.captureScreenshots('rentals-condition');
  await app.pressButton('Save');
  await app.waitForText('Condition: Seal leaks');
  await app.waitForText('Needs repair');
  await app.scanCodes('PMP-2');
  await app.captureScreenshots('rentals-check-in');
  await app.pressButton('Check in · 2 units');
  await app.pressButton('Good', 'radio');
  await app.pressButton('Check in');
  await app.waitForText('2 units checked in');
  await app.waitForUnsentCount(2);
  await app.setOffline(false);
  await app.waitForUnsentCount(0);
  assert.deepEqual(
    (await Promise.all(units.map(getUnit))).map(unit => [
      unit.state,
      unit.conditionNote,
    ]),
    [
      ['repair', 'Seal leaks'],
      ['available', 'Good'],
    ],
  );

  await app.scanCodes('PMP-1');
  await app.waitForText('Check out · Loan');
  await app.pressButton('Return from repair');
  await app.fillField('Condition', 'New seal');
  await app.pressButton('Save');
  await app.waitForText('Returned from repair');
  await app.pressButton('Remove from fleet');
  await app.pressButton('Remove');
  await app.waitForText('PMP-1 removed from the fleet');
  assert.equal(
    (await manager.request('GET', '/rental-units/PMP-1')).status,
    404,
  );
});

test('a check-out that the server rejects lists its units, and is corrected without scanning them again', async () => {
  const takenUnit = await createUnit('MIX-1');
  const availableUnit = await createUnit('MIX-2');
  const otherCustomer = await fixtures.createCustomer({name: 'Brandt Well'});
  const app = await openApp('rental');
  await app.setOffline(true);
  await manager.postTransaction(buildCheckOut(takenUnit, otherCustomer));
  await app.openTile('Rentals');
  await app.pressButton('Check out');
  await app.waitForText('Scan each unit going out');
  await app.scanCodes('MIX-1', 'MIX-2');
  await app.pressButton('Check out · 2 units');
  await app.chooseOption('Customer', customer.name);
  await app.pressButton('+7 days', 'radio');
  await app.pressButton('Check out');
  await app.waitForText('The hand-over note is ready once');
  await app.setOffline(false);
  await app.waitForText('MIX-1 is already out with Brandt Well.');
  await app.captureScreenshots('rentals-rejected');
  await app.pressButton('Decide');
  await app.waitForText(`${customer.name} · `);
  await app.waitForText('Serial MIX-2');
  await app.captureScreenshots('rentals-rejected-queue');

  await app.pressButton('Edit scans');
  await app.waitForText('Something changed since you scanned');
  await app.captureScreenshots('rentals-reopened');
  await app.page.getByRole('button', {name: 'Remove'}).last().click();
  await app.pressButton('Check out · 1 unit');
  await app.findButton(`Customer: ${customer.name}`).waitFor();
  await app.pressButton('Check out');
  await app.waitForUnsentCount(0);
  assert.deepEqual(
    (await Promise.all([takenUnit, availableUnit].map(getUnit))).map(
      unit => unit.customerId,
    ),
    [otherCustomer.id, customer.id],
  );
});

test('an enrolment is refused with its reason when the serial changed while the dialog was open', async () => {
  const item = await fixtures.createItem({tracking: 'serial'});
  await fixtures.addStock(item, await fixtures.createBin(), 1, {
    lotOrSerial: 'SAW-1',
  });
  const app = await openApp('rental');
  await app.openTile('Rentals');
  await app.pressButton('Add to fleet');
  await app.pressButton('SAW-1', 'checkbox');
  await app.pressButton('Add to fleet');
  await manager.post('/rental-units', {itemId: item.id, serial: 'SAW-1'});
  await app.findText(/^SAW-1$/).waitFor({state: 'hidden'});
  await app.pressButton('Add to fleet');
  await app.waitForText('Serial SAW-1 is already in the rental fleet.');
});

for (const timezoneId of ['Asia/Qatar', 'Pacific/Honolulu']) {
  test(`on a device in ${timezoneId}, 30 March stays 30 March and ends at the warehouse's midnight`, async () => {
    const code = timezoneId.split('/')[1];
    const unit = await createUnit(`UNIT-${code}`);
    await manager.postTransaction(
      buildCheckOut(unit, customer, {dueDate: '2028-03-30'}),
    );
    await fixtures.addStock(
      await fixtures.createItem({tracking: 'lot'}),
      unit.bin,
      1,
      {lotOrSerial: `LOT-${code}`, expiryDate: '2028-03-30'},
    );
    const app = await openApp('rental', {timezoneId});
    // A sync would correct the clock.
    await app.setOffline(true);
    for (const [timestamp, status, dueText, availableQty] of [
      ['2028-03-31T04:59:59Z', /^Rented$/, /^Due 30 Mar 2028$/, 1],
      ['2028-03-31T05:00:00Z', /^Overdue$/, 'was due 30 Mar 2028', 0],
    ]) {
      await app.page.clock.setFixedTime(timestamp);
      await app.scanCodes(unit.serial);
      await app.waitForText(status);
      await app.waitForText(dueText);
      await app.scanCodes(`LOT-${code}`);
      await app.waitForText('expires 30 Mar 2028');
      await app.waitForQuantity('Usable', availableQty);
      await app.goHome();
    }
    await manager.postTransaction(buildCheckIn(unit));
  });
}

test('a check-out from the unit’s screen that loses to another device shows its rejection there', async () => {
  const unit = await createUnit('LFT-1');
  const otherCustomer = await fixtures.createCustomer({name: 'Hale Roofing'});
  const app = await openApp('rental');
  await app.setOffline(true);
  await manager.postTransaction(buildCheckOut(unit, otherCustomer));
  await app.scanCodes(unit.serial);
  await app.pressButton('Check out');
  await app.chooseOption('Customer', customer.name);
  await app.pressButton('+7 days', 'radio');
  await app.pressButton('Check out');
  await app.findButton('Check in').waitFor();

  await app.setOffline(false);

  await app.waitForText('LFT-1 is already out with Hale Roofing.');
  await app.waitForText(`Checked out to ${customer.name}`, {state: 'hidden'});
  await app.captureScreenshots('rental-unit-rejected');
});

test("the fleet's search and customer outlast a change of layout and of the connection", async () => {
  const otherCustomer = await fixtures.createCustomer({name: 'Pike Paving'});
  for (const [serial, renter] of [
    ['SAW-1', otherCustomer],
    ['SAW-2', customer],
    ['PUMP-9', otherCustomer],
  ]) {
    await manager.postTransaction(
      buildCheckOut(await createUnit(serial), renter),
    );
  }
  const app = await openApp('rental');
  const {page} = app;
  async function waitForOnlyMatch() {
    await app.waitForText(/SAW-1/);
    await page
      .getByText(/SAW-2|PUMP-9/)
      .visible()
      .first()
      .waitFor({state: 'hidden'});
  }
  await page.goto(`${suite.url}/Rentals`);
  await app.pressButton('By customer', 'radio');
  await page.getByRole('dialog').getByText(otherCustomer.name).click();
  await page.getByPlaceholder(/^Search/).fill('saw');
  await page.waitForURL(/search=saw/);

  await page.setViewportSize(VIEWPORTS.desktop);
  await page.getByRole('columnheader').first().waitFor();
  await waitForOnlyMatch();
  await page.context().setOffline(true);
  await page.getByRole('columnheader').first().waitFor({state: 'hidden'});

  await waitForOnlyMatch();
  assert.equal(
    await page
      .getByPlaceholder(/^Search/)
      .last()
      .inputValue(),
    'saw',
  );
  await app.captureScreenshots('rentals-offline-search');
});

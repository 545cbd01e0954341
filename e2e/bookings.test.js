import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatDate} from '@aisleworks/domain/common/format.js';
import {createBookingFixtures} from '../dev/testing/bookingFixtures.js';
import {VIEWPORTS} from './support/AppDriver.js';
import {openScreen} from './support/forms/formSteps.js';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite();
const {openApp, manager, fixtures} = suite;
const {createFleet, buildBooking, getDate, getUnit} =
  createBookingFixtures(suite);
const customer = await fixtures.createCustomer({name: 'Oakes Civil'});

test('the menu rows appear with the fleet; a refused booking takes the first free dates and shows on the timeline', async () => {
  const app = await openApp('manager', {viewport: VIEWPORTS.desktop});
  await app.waitForText('Rentals');
  assert.equal(
    await app.findText(/^(Bookings|Subscriptions|Billing)$/).count(),
    0,
  );

  const [unit] = await createFleet(1);
  await manager.post('/rental-bookings', buildBooking(unit, customer, [0, 4]));
  await app.page.reload();
  await app.findText(/^Bookings$/).click();
  await app.pressButton('New booking');
  await app.page.setViewportSize(VIEWPORTS.phone);
  await app.chooseOption('Customer', customer.name);
  await app.fillField('Last day', formatDate(getDate(8)));
  await app.chooseOption('Add item', unit.item.name);
  await app.pressButton('Save');
  await app.waitForText(`The first free dates are ${formatDate(getDate(5))}`);
  await app.captureScreenshots('booking-refused');
  await app.pressButton('Use dates');
  await app.pressButton('Save');
  await app.waitForQuantity('Before tax', '$230.00');
  await app.page.setViewportSize(VIEWPORTS.desktop);
  await openScreen(app, 'RentalDesk');
  await app.pressButton(
    `BK-00002 · Oakes Civil · ${formatDate(getDate(5))} – ${formatDate(getDate(13))}`,
    'link',
  );
  await app.waitForQuantity('Days', 9);
});

test('a booking is picked up by scan offline, and invoiced at its return for the day out and the damage', async () => {
  const [unit] = await createFleet(1);
  const renter = await fixtures.createCustomer({name: 'Kettle Marina'});
  const app = await openApp('rental');
  await app.openTile('Bookings');
  await app.pressButton('New booking');
  await app.chooseOption('Customer', renter.name);
  await app.fillField('Last day', formatDate(getDate(3)));
  await app.fillField('Deposit', 200);
  await app.chooseOption('Add item', unit.item.name);
  await app.waitForText('$150.00');
  await app.pressButton('Save');
  await app.pressButton('Check out');

  await app.setOffline(true);
  await app.waitForText('Scan each unit going out');
  await app.scanCodes(unit.serial);
  await app.waitForText('1 of 1');
  await app.pressButton('Check out');
  await app.page.getByRole('dialog').waitFor();
  await app.pressButton('Check out');
  await app.waitForText('Checked out to Kettle Marina');
  await app.waitForUnsentCount(1);
  await app.openTile('Rentals');
  await app.pressButton('Check in');
  await app.waitForText('Scan each unit coming back');
  await app.scanCodes(unit.serial);
  await app.pressButton('Check in');
  await app.waitForText('Kettle Marina left a deposit of $200.00');
  await app.pressButton('Damaged', 'radio');
  await app.pressButton('Charge for damage');
  await app.fillField('Damage charge', 25);
  await app.captureScreenshots('booking-return');
  await app.pressButton('Check in');
  await app.waitForUnsentCount(2);
  await app.setOffline(false);
  await app.waitForUnsentCount(0);

  const [invoice] = (await manager.get(`/invoices?customerId=${renter.id}`))
    .data;
  assert.deepEqual(
    invoice.lines.map(line => line.amount),
    [40, 25],
  );
  await openScreen(app, 'RentalBooking', {id: invoice.sourceId});
  await app.waitForText('Completed');
  await app.waitForText(invoice.number);
  await app.waitForText('$65.00');
});

test("a subscription is billed from the list of what is due, and renews its unit's subscription", async () => {
  const [unit] = await createFleet(1);
  const service = await fixtures.createItem({kind: 'service', unitPrice: 45});
  const app = await openApp('manager');
  await app.openTile('Subscriptions');
  await app.pressButton('New subscription');
  await app.chooseOption('Customer', customer.name);
  await app.fillField('First day', formatDate(getDate(-40)));
  await app.chooseOption('Add item', service.name);
  await app.waitForText('$45.00');
  await app.fillField('Serial number', unit.serial);
  await app.pressButton('Save');
  await app.waitForText('SUB-00001');
  await app.openTile('Billing');
  await app.waitForText('$90.00');
  await app.pressButton('Create invoices');
  await app.waitForText('Create 2 invoices?');
  await app.pressButton('Create invoices');
  await app.waitForText('Nothing is due');
  const [subscription] = (await manager.get('/subscriptions')).data;
  assert.equal(subscription.billedPeriodCount, 2);
  assert.equal(
    (await getUnit(unit)).subscriptionEnd,
    subscription.invoicedUntil,
  );
});

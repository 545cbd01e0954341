import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createRentalFixtures} from '../dev/testing/rentalFixtures.js';
import {createWarrantyFixtures} from '../dev/testing/warrantyFixtures.js';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite();
const {openApp, manager, fixtures} = suite;
const {sellUnit, openClaim} = createWarrantyFixtures(suite);

async function listInvoices({order}) {
  const {data} = await manager.get(`/invoices?customerId=${order.customerId}`);
  return data.map(({kind, total}) => [kind, total]);
}

test('a scanned unit outside its cover is taken in, lent for, repaired and invoiced', async () => {
  const app = await openApp('rental');
  await app.findButton('Rentals').waitFor();
  assert.equal(await app.findButton('Warranty claims').count(), 0);
  const unit = await sellUnit('SN-1', {shippedAt: '2024-01-10T12:00:00Z'});
  await createRentalFixtures(suite).createUnit('LOAN-1', {item: unit.item});
  const part = await fixtures.createItem({unitPrice: 12});
  const otherBin = await fixtures.createBin();
  await fixtures.addStock(part, unit.bin, 5);
  await fixtures.addStock(part, otherBin, 1);
  await app.syncDevice();
  await app.findButton('Warranty claims').waitFor();

  await app.scanCodes('SN-1');
  await app.waitForText(unit.order.customerName);
  await app.waitForText(unit.order.number);
  await app.waitForText('Not covered');
  await app.captureScreenshots('sold-unit');
  await app.pressButton('New claim');
  await app.fillField('Fault', 'Leaks');
  await app.pressButton('Take unit in');
  await app.pressButton('Lend a unit');
  await app.chooseOption('Unit on loan', 'LOAN-1');
  await app.fillField('Due date', '2999-01-01');
  await app.pressButton('Check out');
  await app.waitForText('The customer has LOAN-1 on loan');
  await app.pressButton('Repair');
  await app.findButton('Finish and invoice').waitFor();
  await app.scanCodes(part.barcode, part.barcode);
  await app.chooseOption(`Take ${part.sku} from`, otherBin.code);
  await app.fillField('Labour charge', 40);
  await app.captureScreenshots('claim-repair');
  await app.pressButton('Finish and invoice');

  await app.waitForText('Repaired');
  assert.deepEqual(await fixtures.getBalances(part), {[unit.bin.code]: 4});
  assert.deepEqual(await listInvoices(unit), [
    ['invoice', 64],
    ['invoice', 500],
  ]);
});

test('a covered unit is replaced, and its customer’s page lists the replacement', async () => {
  const unit = await sellUnit('SN-2');
  await fixtures.addStock(unit.item, unit.bin, 1, {lotOrSerial: 'SN-3'});
  const app = await openApp('sales');

  await app.openTile('Warranty claims');
  await app.pressButton('New claim');
  await app.chooseOption('Serial number', 'SN-2');
  await app.pressButton('Take unit in');
  await app.pressButton('Replace');
  await app.chooseOption('Replacement', 'SN-3');
  await app.captureScreenshots('claim-replace');
  await app.pressButton('Send replacement');

  await app.findButton('Replacement').waitFor();
  await app.waitForText('Replaced');
  await app.findText(unit.order.customerName).click();
  await app.waitForText('Units owned');
  await app.waitForText('SN-3');
  assert.deepEqual(await listInvoices(unit), [['invoice', 500]]);
});

test('a unit that is in on a claim is found by an offline scan, and then credited', async () => {
  const unit = await sellUnit('SN-4');
  await openClaim(unit, {storageNote: 'Workshop shelf'});
  const productionApp = await openApp('production');
  await productionApp.setOffline(true);
  await productionApp.scanCodes('SN-4');
  await productionApp.waitForText('Workshop shelf');

  const app = await openApp('manager');
  await app.scanCodes('SN-4');
  await app.pressButton('Show claim');
  await app.pressButton('Credit');
  await app.pressButton('Issue credit note');

  await app.waitForText('CN-00001');
  assert.deepEqual(await listInvoices(unit), [
    ['creditNote', 500],
    ['invoice', 500],
  ]);
  assert.equal(await fixtures.getOnHand(unit.item), 0);
});

import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {decodeLabelImage} from '../dev/fakes/fakePrinterImages.js';
import {buildBarcode} from '../server/src/modules/documents/pdf/barcode.js';
import {dropNextResponse} from './support/dropNextResponse.js';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures, mailbox, app: server} = await startSuite();
const item = await fixtures.createItem({unitPrice: 50, unitCost: 20});

/** Presses the button `label` and resolves with the name of the PDF file that it saves. */
async function downloadPdf(app, label) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(label),
  ]);
  assert.match(await readFile(await download.path(), 'latin1'), /^%PDF-/);
  return download.suggestedFilename();
}

test('a scanned quote opens, downloads as PDF and is e-mailed once despite a lost response', async () => {
  const customer = await fixtures.createCustomer({email: 'buyer@example.test'});
  const quote = await manager.post('/quotes', {
    customerId: customer.id,
    note: 'Flamingo 🦩',
    lines: [
      {itemId: item.id, qty: 2.5, unitPrice: 3.99},
      {itemId: item.id, qty: 1.5, unitPrice: 4.99},
    ],
  });
  const app = await openApp('sales');
  await app.scanCodes(quote.number);
  assert.equal(await downloadPdf(app, 'PDF'), `${quote.number} revision 1.pdf`);
  await app.waitForText('−$0.01');
  await app.captureScreenshots('document-quote');
  await app.pressButton('E-mail');
  await app.fillField('Message (optional)', 'As discussed today.');
  await app.waitForText('U+1F9A9');
  await app.captureScreenshots('document-email');
  await dropNextResponse(app.page, 'POST', '**/email');
  await app.pressButton('Send e-mail');
  await app.page.getByRole('button', {name: 'Retry'}).last().click();
  await app.waitForText(`${quote.number} was sent to ${customer.email}`);

  assert.equal(
    mailbox.messages.filter(({to}) => to === customer.email).length,
    1,
  );
  assert.match(mailbox.messages.at(-1).text, /^As discussed today\./);
  assert.equal((await manager.get(`/quotes/${quote.id}`)).status, 'sent');
});

test('a purchase order stays a draft while the mail server fails, and opens once it is sent', async context => {
  const order = await manager.post('/purchase-orders', {
    supplierId: (await fixtures.createSupplier()).id,
    lines: [{itemId: item.id, qtyOrdered: 3}],
  });
  const readStatus = async () =>
    (await manager.get(`/purchase-orders/${order.id}`)).status;
  const app = await openApp('manager');
  context.mock.method(
    server.mailer,
    'sendMail',
    () => Promise.reject(new Error('Connection closed')),
    {times: 1},
  );
  await app.scanCodes(order.number);
  await app.pressButton('E-mail');
  await app.waitForText('Sending also opens this order for receiving.');
  await app.fillField('To', 'desk@example.test');
  await app.pressButton('Send e-mail');
  await app.page.getByText(`${order.number} was not sent`).waitFor();
  await app.captureScreenshots('document-email-failed');
  assert.equal(await readStatus(), 'draft');

  await app.pressButton('Send e-mail');
  await app.waitForText('was sent to desk@example.test and is open');
  assert.equal(await readStatus(), 'open');
});

test('one order barcode opens the floor task for an operator and the record for a sales user', async () => {
  const operatorApp = await openApp('operator');
  const bin = await fixtures.createBin();
  await fixtures.addStock(item, bin, 1);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  await fixtures.pickAndPack(order, [
    {itemId: item.id, fromBinId: bin.id, qty: 1},
  ]);
  await operatorApp.scanCodes(order.number);
  assert.equal(
    await downloadPdf(operatorApp, 'Packing slip'),
    `Packing slip ${order.number}.pdf`,
  );
  await operatorApp.captureScreenshots('document-ship');

  const salesApp = await openApp('sales');
  await salesApp.scanCodes(order.number);
  await downloadPdf(salesApp, 'Order confirmation');
  await salesApp.captureScreenshots('document-order');
});

test('the barcode of a document decodes to its number', async () => {
  const {page} = await openApp('sales');
  const blankPage = await page.context().newPage();
  const numbers = ['7', 'PO-000123', 'a 12345/b', 'X'.repeat(48), 'Заказ-📦'];
  const decodedTexts = [];
  for (const number of numbers) {
    await blankPage.setContent(
      `<div style="margin: 40px">${buildBarcode(number).svg}</div>`,
    );
    decodedTexts.push(await decodeLabelImage(await blankPage.screenshot()));
  }
  assert.deepEqual(decodedTexts, numbers);
});

import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {range} from 'es-toolkit';
import pdfmake from 'pdfmake';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {DOCUMENT_TYPES} from './documentTypes.js';
import {loadDocument} from './loadDocument.js';
import {renderMergedPdf} from './pdf/worker.js';

const {manager, fixtures, db, mailbox, close} = await createTestBackend();
after(close);
const item = await fixtures.createItem();
const customer = await fixtures.createCustomer({email: 'buyer@example.test'});
const createQuote = lineCount =>
  manager.post('/quotes', {
    customerId: customer.id,
    lines: range(lineCount).map(() => ({itemId: item.id, qty: 1})),
  });
const [shortQuote, longQuote, lastQuote] = [
  await createQuote(1),
  await createQuote(20),
  await createQuote(1),
];
const ids = [shortQuote.id, longQuote.id, lastQuote.id];

test('a merged PDF has the pages of each document', async () => {
  const pdf = await manager.get(`/quotes/pdf?ids=${ids}`);
  assert.equal(pdf.toString('latin1').match(/\/Type \/Page\b/g).length, 4);
});

test('each document of a merged PDF numbers its own pages', async context => {
  const createPdf = pdfmake.createPdf.bind(pdfmake);
  const footers = [];
  context.mock.method(pdfmake, 'createPdf', definition => {
    for (const section of definition.content) {
      const buildFooter = section.footer;
      section.footer = pageNumber => {
        const footer = buildFooter(pageNumber);
        footers[pageNumber - 1] = footer.columns.map(({text}) => text).join();
        return footer;
      };
    }
    return createPdf(definition);
  });
  const results = await Promise.all(
    ids.map(id => loadDocument(db, manager.user, DOCUMENT_TYPES.quote, id)),
  );
  await renderMergedPdf(results.map(result => result.document));
  assert.deepEqual(footers, [
    'Quotation · Q-00001,Page 1 of 1',
    'Quotation · Q-00002,Page 1 of 2',
    'Quotation · Q-00002,Page 2 of 2',
    'Quotation · Q-00003,Page 1 of 1',
  ]);
});

test('a dry run gives the reason why a document cannot be printed, and the count is limited', async () => {
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  const checkDocuments = (path, orderIds) =>
    manager.request('GET', `/sales-orders/${path}?dryRun=true&ids=${orderIds}`);
  assert.equal((await checkDocuments('pick-list', [order.id])).status, 204);
  assert.equal(
    (await checkDocuments('packing-slip', [order.id])).body.code,
    'INVALID_STATUS',
  );
  const {body} = await checkDocuments(
    'pdf',
    range(101).map(() => order.id),
  );
  assert.match(body.error, /at most 100 documents/);
});

test('isFirstOnly sends one message for concurrent and later requests', async () => {
  const sendEmail = () =>
    manager.request('POST', `/quotes/${shortQuote.id}/email`, {
      id: shortQuote.id,
      isFirstOnly: true,
    });
  await Promise.all([sendEmail(), sendEmail()]);
  assert.equal(
    (await sendEmail()).body.error,
    'Q-00001 has already been e-mailed to buyer@example.test.',
  );
  assert.equal(mailbox.messages.length, 1);
});

import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {pick} from 'es-toolkit';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {
  createExchangeClient,
  getCounts,
} from '../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const {db, manager, fixtures, mailbox, signIn, close} = await createTestBackend(
  {timeZone: 'UTC'},
);
after(close);
const sales = await signIn('sales');
const {importCsv} = createExchangeClient(manager);

test('a customer keeps its ship-to addresses and contacts through other edits and imports', async () => {
  const lists = {
    shipToAddresses: [
      {label: 'North field', address: {line1: '1204 County Road 9'}},
      {label: 'Yard', address: {line1: '2 Mill Lane', city: 'Ames'}},
    ],
    contacts: [{name: 'Ana Ruiz', email: 'ana@example.test'}],
  };
  const {id, name, contacts} = await fixtures.createCustomer();
  assert.deepEqual(contacts, []);
  await sales.patch(`/customers/${id}`, {version: 1, ...lists});

  await sales.patch(`/customers/${id}`, {version: 2, phone: '555 0100'});
  assert.deepEqual(
    getCounts(await importCsv('customers', ['name,phone', `${name},555 0101`])),
    [0, 1, 0],
  );

  assert.deepEqual(
    pick(await sales.get(`/customers/${id}`), Object.keys(lists)),
    lists,
  );
  for (const changes of [
    {shipToAddresses: [{label: 'Yard', address: {city: 'Ames'}}]},
    {contacts: [{name: 'Ana', email: 'ana'}]},
    {contacts: Array(51).fill({name: 'Ana'})},
  ]) {
    const {status} = await sales.request('PATCH', `/customers/${id}`, {
      version: 4,
      ...changes,
    });
    assert.equal(status, 422);
  }
});

test('an order confirmation is e-mailed to the customer once', async () => {
  const to = 'buyer@example.test';
  const order = await fixtures.createSalesOrder(
    [{itemId: (await fixtures.createItem()).id, qtyOrdered: 2}],
    {customerId: (await fixtures.createCustomer({email: to})).id},
  );
  const path = `/sales-orders/${order.id}/email`;
  const body = {id: crypto.randomUUID(), version: order.version};

  assert.deepEqual(await sales.post(path, body), {to, status: 'open'});
  await sales.post(path, body);

  const messages = mailbox.messages.filter(message => message.to === to);
  assert.equal(messages.length, 1);
  assert.ok(
    messages[0].subject.startsWith(`Order confirmation ${order.number}`),
  );
  await assertApiError(
    sales.request('POST', path, {version: 9}),
    409,
    'DOCUMENT_CHANGED',
  );
});

test("a supplier's line is on time when all of it arrived by its due date", async () => {
  const {id: supplierId} = await fixtures.createSupplier();
  const {id: itemId} = await fixtures.createItem();
  const getTimestamp = dayCount =>
    new Date(Date.now() + dayCount * 86_400_000).toISOString();
  const path = `/suppliers/${supplierId}/on-time-rate`;
  assert.equal((await manager.get(path)).onTimePct, null);

  async function orderTen(dueDayCount, ...receipts) {
    const dueDate =
      dueDayCount === null ? null : getTimestamp(dueDayCount).slice(0, 10);
    const order = await fixtures.createPurchaseOrder(
      [{itemId, qtyOrdered: 10, dueDate}],
      {supplierId},
    );
    let lastReceipt;
    for (const [dayCount, qty] of receipts) {
      lastReceipt = await manager.postTransaction({
        type: 'receipt',
        refId: order.id,
        itemId,
        qty,
        createdAt: getTimestamp(dayCount),
      });
    }
    return lastReceipt;
  }

  // On time.
  await orderTen(-2, [-3, 4], [-2, 6]);
  await orderTen(5, [0, 10]);
  // Late.
  await orderTen(-2, [-2, 9], [-1, 1]);
  await orderTen(-1);
  const mistakenReceipt = await orderTen(-1, [-1, 10]);
  await manager.postTransaction({
    type: 'reversal',
    refId: mistakenReceipt.id,
    reason: 'Wrong order',
  });
  // Not counted.
  await orderTen(0);
  await orderTen(null, [0, 10]);
  await orderTen(-400);
  // Closed on the due date: not counted. Closed a day later: late.
  for (const closedDayCount of [-3, -2]) {
    const {refId: id} = await orderTen(-3, [-4, 1]);
    await db('purchase_orders')
      .where({id})
      .update({
        status: 'closed',
        updatedAt: new Date(getTimestamp(closedDayCount)),
      });
  }

  assert.deepEqual(await manager.get(path), {
    lineCount: 6,
    onTimeLineCount: 2,
    onTimePct: 33.3,
  });
});

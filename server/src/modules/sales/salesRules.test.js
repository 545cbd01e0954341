import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const {manager, fixtures, signIn, close} = await createTestBackend();
after(close);

const sales = await signIn('sales');
const item = await fixtures.createItem({unitPrice: 100});
const customerId = (await fixtures.createCustomer()).id;
const createOpportunity = client =>
  client.post('/opportunities', {
    name: 'Deal',
    customerId,
    lines: [{itemId: item.id, qty: 1}],
  });

for (const [path, qtyField] of [
  ['/quotes', 'qty'],
  ['/sales-orders', 'qtyOrdered'],
]) {
  test(`a manager's discount on ${path} covers only the goods that it was given for`, async () => {
    const line = {itemId: item.id, [qtyField]: 2, unitPrice: 100};
    const {id} = await manager.post(path, {
      customerId,
      discountPct: 90,
      lines: [line],
    });
    const saveLines = lines =>
      sales.request('PATCH', `${path}/${id}`, {version: 1, lines});

    for (const lines of [
      [line, line],
      [{...line, [qtyField]: 3}],
      [{...line, unitPrice: 99}],
      [{...line, itemId: (await fixtures.createItem()).id}],
    ]) {
      await assertApiError(saveLines(lines), 403, 'DISCOUNT_LIMIT');
    }
    assert.equal((await saveLines([{...line, [qtyField]: 1}])).body.total, 10);
  });
}

test("a manager's quote on another warehouse's opportunity is visible to both", async () => {
  const owner = await signIn('sales', {
    email: 'east@aisleworks.test',
    warehouseId: (await fixtures.createWarehouse()).id,
  });
  const opportunity = await createOpportunity(owner);

  const {id} = await manager.post(`/opportunities/${opportunity.id}/quote`, {});

  for (const client of [owner, manager]) {
    const {data} = await client.get(`/quotes?opportunityId=${opportunity.id}`);
    assert.deepEqual(
      data.map(quote => quote.id),
      [id],
    );
  }
});

test('an opportunity reopens when the last of its orders is cancelled', async () => {
  const url = `/opportunities/${(await createOpportunity(sales)).id}`;
  async function createOrder() {
    const {id} = await sales.post(`${url}/quote`, {});
    await sales.post(`/quotes/${id}/accept`, {});
    return sales.post(`/quotes/${id}/convert`, {});
  }
  const stages = [];

  for (const {id} of [await createOrder(), await createOrder()]) {
    await sales.post(`/sales-orders/${id}/cancel`);
    stages.push((await sales.get(url)).stage);
  }

  assert.deepEqual(stages, ['Closed Won', 'Negotiation']);
});

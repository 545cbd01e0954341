import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
after(() => backend.close());
const {manager, fixtures} = backend;
const sales = await backend.signIn('sales');
const item = await fixtures.createItem({unitPrice: 20});
const input = {
  name: 'Marina refit',
  customerId: (await fixtures.createCustomer()).id,
  lines: [{itemId: item.id, qty: 3, price: 17.5}],
};

test('a sales user reaches only their own opportunities, until a manager assigns another', async () => {
  const customerId = (await fixtures.createCustomer()).id;
  const createOpportunity = (client, name, stage) =>
    client.post('/opportunities', {...input, customerId, name, stage});
  const listOpenNames = async client =>
    (
      await client.get(`/opportunities?status=open&customerId=${customerId}`)
    ).data
      .map(({name}) => name)
      .sort();
  const ownOpportunity = await createOpportunity(
    sales,
    'Own',
    'Needs Analysis',
  );
  await createOpportunity(sales, 'Lost', 'Closed Lost');
  const other = await createOpportunity(manager, 'Other');

  assert.deepEqual(await listOpenNames(sales), ['Own']);
  assert.deepEqual(await listOpenNames(manager), ['Other', 'Own']);
  for (const [method, path, body] of [
    ['GET', other.id],
    ['POST', `${other.id}/quote`],
    ['PATCH', other.id, {version: 1, ownerId: sales.user.id}],
    ['PATCH', ownOpportunity.id, {version: 1, ownerId: manager.user.id}],
  ]) {
    assert.equal(
      (await sales.request(method, `/opportunities/${path}`, body)).status,
      403,
    );
  }
  await manager.patch(`/opportunities/${other.id}`, {
    version: 1,
    ownerId: sales.user.id,
  });
  assert.deepEqual(await listOpenNames(sales), ['Other', 'Own']);
});

test('a quote copies the opportunity once per id, and its conversion wins the opportunity', async () => {
  const opportunity = await sales.put('/opportunities/external/006A1', input);
  assert.equal(opportunity.amount, 52.5);
  const id = crypto.randomUUID();
  const [quote, replay] = await Promise.all([
    sales.post(`/opportunities/${opportunity.id}/quote`, {id}),
    sales.post(`/opportunities/${opportunity.id}/quote`, {id}),
  ]);
  assert.equal(replay.number, quote.number);
  assert.deepEqual(
    [
      quote.customerId,
      quote.opportunityExternalId,
      quote.lines[0].unitPrice,
      quote.total,
    ],
    [input.customerId, '006A1', 17.5, 52.5],
  );

  await sales.post(`/quotes/${id}/accept`);
  await sales.post(`/quotes/${id}/convert`);
  assert.equal(
    (await sales.get(`/opportunities/${opportunity.id}`)).status,
    'won',
  );
});

test('an opportunity without products keeps its estimate and cannot be quoted', async () => {
  const {id, amount} = await sales.post('/opportunities', {
    ...input,
    lines: [],
    amount: 4000,
  });
  const {status, body} = await sales.request(
    'POST',
    `/opportunities/${id}/quote`,
  );
  assert.deepEqual(
    [amount, status, body.code],
    [4000, 422, 'OPPORTUNITY_EMPTY'],
  );
});

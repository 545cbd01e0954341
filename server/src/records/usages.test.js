import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../dev/testing/assertApiError.js';
import {createProductionFixtures} from '../../../dev/testing/productionFixtures.js';
import {createRentalFixtures} from '../../../dev/testing/rentalFixtures.js';
import {createTestBackend} from '../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
const {createUnit, buildCheckOut, buildCheckIn} = createRentalFixtures(backend);
after(backend.close);

const changeUnit = async ({id}) =>
  manager.request('PATCH', `/items/${id}`, {
    version: (await manager.get(`/items/${id}`)).version,
    uom: 'KG',
  });
const createSalesDocument = async (path, item) =>
  manager.post(path, {
    name: 'Deal',
    customerId: (await fixtures.createCustomer()).id,
    lines: [{itemId: item.id, qty: 500}],
  });

const CREATE_USAGE_BY_KIND = {
  boms: async item => releaseBom(item, [[await fixtures.createItem(), 1]]),
  parentBoms: async item =>
    releaseBom(await fixtures.createItem(), [[item, 500]]),
  salesOrders: item =>
    fixtures.createSalesOrder([{itemId: item.id, qtyOrdered: 500}]),
  purchaseOrders: item =>
    fixtures.createPurchaseOrder([{itemId: item.id, qtyOrdered: 500}]),
  workOrders: item =>
    manager.post('/work-orders', {itemId: item.id, qtyPlanned: 500}),
  quotes: item => createSalesDocument('/quotes', item),
  opportunities: item => createSalesDocument('/opportunities', item),
};

for (const [kind, createUsage] of Object.entries(CREATE_USAGE_BY_KIND)) {
  test(`an item in ${kind} lists that usage and keeps its unit of measure`, async () => {
    const item = await fixtures.createItem({uom: 'G'});
    const {number, name, sku} = await createUsage(item);

    assert.deepEqual((await manager.get(`/items/${item.id}/usages`)).data, [
      {kind, count: 1, names: [number ?? name ?? sku]},
    ]);
    await assertApiError(changeUnit(item), 409, 'ITEM_UNIT_IN_USE');
  });
}

test('an import cannot change a unit that is in use, and a cancelled order does not lock it', async () => {
  const item = await fixtures.createItem({uom: 'G'});
  const order = await CREATE_USAGE_BY_KIND.salesOrders(item);

  const {body} = await manager.request(
    'POST',
    '/imports/items',
    `sku,uom\n${item.sku},KG`,
    {'content-type': 'text/csv'},
  );
  assert.match(JSON.stringify(body), /unit of measure cannot change while/);

  await manager.post(`/sales-orders/${order.id}/cancel`);
  assert.equal((await changeUnit(item)).status, 200);
});

test("a customer's usages name only what the caller may read", async () => {
  const customer = await fixtures.createCustomer();
  const unit = await createUnit('OUT-1');
  await manager.postTransaction(buildCheckOut(unit, customer));
  await fixtures.createSalesOrder([{itemId: unit.itemId, qtyOrdered: 1}], {
    customerId: customer.id,
  });
  const clerk = await backend.signIn('rental');

  assert.deepEqual((await clerk.get(`/customers/${customer.id}/usages`)).data, [
    {kind: 'salesOrders', count: 1, names: []},
    {kind: 'rentalUnits', count: 1, names: ['OUT-1']},
  ]);
});

test('a deleted component is neither released nor issued', async () => {
  const [product, component] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
  ];
  const bin = await fixtures.createBin();
  await fixtures.addStock(component, bin, 5);
  await releaseBom(product, [[component, 1]]);
  const releasedOrder = await releaseWorkOrder(product, 1);
  const draftOrder = await CREATE_USAGE_BY_KIND.workOrders(product);
  await manager.delete(`/items/${component.id}`);

  await assertApiError(
    manager.request('POST', `/work-orders/${draftOrder.id}/release`),
    422,
    'DELETED_REFERENCE',
  );
  await assertApiError(
    manager.tryTransaction({
      type: 'issue',
      refId: releasedOrder.id,
      itemId: component.id,
      fromBinId: bin.id,
      qty: 1,
    }),
    422,
    'DELETED_REFERENCE',
  );
});

test('a unit of a deleted item comes back, but does not go out again', async () => {
  const [unit, customer] = [
    await createUnit('OUT-2'),
    await fixtures.createCustomer(),
  ];
  await manager.postTransaction(buildCheckOut(unit, customer));
  await manager.delete(`/items/${unit.itemId}`);

  await manager.postTransaction(buildCheckIn(unit));
  await assertApiError(
    manager.tryTransaction(buildCheckOut(unit, customer)),
    422,
    'DELETED_REFERENCE',
  );
});

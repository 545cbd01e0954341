import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {kebabCase} from 'es-toolkit';
import {loadDemoCompany} from '../../../../dev/demo/loadDemoCompany.js';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createProductionFixtures} from '../../../../dev/testing/productionFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
after(backend.close);
const {manager, fixtures} = backend;
const demo = await loadDemoCompany(backend);
const listRecords = async path => (await manager.get(path)).data;

test('each order stage counts the records of its list', async () => {
  for (const [collection, counts] of Object.entries(
    await manager.get('/overview/orders'),
  )) {
    assert.ok(Object.values(counts).some(Boolean), collection);
    for (const [status, count] of Object.entries(counts)) {
      const path = `/${kebabCase(collection)}?status=${status}`;
      assert.equal(count, (await listRecords(path)).length, path);
    }
  }
});

test('late orders, overdue rentals and shortages count the records of their lists', async () => {
  const production = createProductionFixtures(manager);
  const item = await fixtures.createItem();
  await production.releaseBom(item, [[await fixtures.createItem(), 1]]);
  for (const dueDate of [-1, 0, 1].map(demo.getDate)) {
    const line = {itemId: item.id, qtyOrdered: 1, dueDate};
    await fixtures.createSalesOrder([line], {dueDate});
    await fixtures.createPurchaseOrder([line, line]);
    await production.releaseWorkOrder(item, 1, {dueDate});
  }
  const filter = `dueBefore=${demo.getDate(0)}&status=`;
  const expected = {
    salesOrders: (
      await listRecords(`/sales-orders?${filter}${UNSHIPPED_STATUSES}`)
    ).length,
    purchaseOrders: (await listRecords(`/purchase-orders?${filter}open`))
      .length,
    workOrders: (await listRecords(`/work-orders?${filter}open`)).length,
    rentalUnits: (await listRecords('/rental-units')).filter(
      unit => unit.overdue,
    ).length,
    itemCount: (await listRecords('/planning')).length,
  };
  assert.ok(Object.values(expected).every(Boolean), JSON.stringify(expected));
  assert.deepEqual(
    {
      ...(await manager.get('/overview/late')),
      ...(await manager.get('/overview/shortages')),
    },
    expected,
  );
});

test('the quote pipeline totals the quotes of each status', async () => {
  const {stages} = await manager.get('/overview/quotes');
  assert.ok(stages.some(stage => stage.total > 0));
  for (const {status, quoteCount, total} of stages) {
    const quotes = await listRecords(`/quotes?status=${status}`);
    assert.deepEqual(
      [quoteCount, total],
      [quotes.length, sumDecimals(quotes, quote => quote.total)],
    );
  }
});

test('figures are per warehouse and for managers only', async () => {
  const warehouse = await fixtures.createWarehouse();
  for (const path of [
    '/overview/orders',
    '/overview/late',
    '/overview/quotes',
  ]) {
    assert.doesNotMatch(
      JSON.stringify(await manager.get(`${path}?warehouseId=${warehouse.id}`)),
      /[1-9]/,
    );
    await assertApiError(
      demo.clients.sales.request('GET', path),
      403,
      'MANAGER_ONLY',
    );
  }
});

test('a device is listed with its unsent actions until it signs out', async () => {
  const operator = await backend.signIn('operator');
  let page;
  do {
    page = await operator.post('/sync', {
      deviceName: 'Dock handheld',
      transactionIds: [crypto.randomUUID()],
      cursor: page?.nextCursor,
    });
  } while (page.hasMore);
  const path = '/overview/devices?search=dock';
  const [device] = await listRecords(path);
  assert.deepEqual(
    [device.userName, device.unsentCount],
    [operator.user.name, 1],
  );
  await operator.post('/auth/logout');
  assert.deepEqual(await listRecords(path), []);
});

import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
} from '@aisleworks/domain/common/protocol.js';
import {getAvailableQty} from '@aisleworks/domain/ledger/availability.js';
import {noop, range} from 'es-toolkit';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import TestDevice from '../../../../dev/testing/TestDevice.js';
import {selectProtocolError} from '../../../../src/redux/syncSlice.js';
import {runInTransaction} from '../../database/transactions.js';
import {saveRecords} from '../../records/saveRecords.js';
import {salesOrderRepository} from '../sales/orders/repository.js';

const backend = await createTestBackend();
const {db, manager, fixtures} = backend;
after(backend.close);

const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});

async function startDevice(client = manager) {
  return (await new TestDevice(serverUrl).restartApp()).signIn(client);
}

/** Syncs `device` and returns the pages that it received. */
async function capturePages(device, onPage = noop) {
  const pages = [];
  device.interceptRequest = async forwardRequest => {
    pages.push(await forwardRequest());
    await onPage(pages.length);
    return pages.at(-1);
  };
  await device.runSync();
  return pages;
}

test('a change of a field that devices do not hold sends them nothing', async () => {
  const item = await fixtures.createItem();
  const customer = await fixtures.createCustomer();
  await fixtures.createSalesOrder([{itemId: item.id, qtyOrdered: 1}], {
    customerId: customer.id,
  });
  const device = await startDevice();

  await manager.patch(`/customers/${customer.id}`, {
    version: 1,
    phone: '555 0100',
  });
  await manager.post('/imports/items', `sku,unitPrice\n${item.sku},12.5`, {
    'content-type': 'text/csv',
  });

  assert.equal((await manager.get(`/items/${item.id}`)).unitPrice, 12.5);
  assert.deepEqual(
    (await capturePages(device)).map(page => page.changes),
    [{}],
  );
});

test('a rename reaches all orders in bounded pages, also when it is repeated between two pages', async () => {
  const item = await fixtures.createItem();
  const customer = await fixtures.createCustomer();
  const {id, ...order} = await fixtures.createSalesOrder(
    [{itemId: item.id, qtyOrdered: 1}],
    {customerId: customer.id, note: 'n'.repeat(1000)},
  );
  const revisions = range(1500).map(index => ({
    before: null,
    after: {
      ...order,
      number: `BULK-${index}`,
      lines: [{...order.lines[0], id: randomUUID()}],
    },
    user: manager.user,
  }));
  await runInTransaction(db, trx =>
    saveRecords(trx, salesOrderRepository, revisions),
  );
  const device = await startDevice();
  const renameCustomer = (version, name) =>
    manager.patch(`/customers/${customer.id}`, {version, name});

  await renameCustomer(1, 'First name');
  const pages = await capturePages(
    device,
    pageCount => pageCount === 1 && renameCustomer(2, 'Second name'),
  );

  assert.ok(pages.every(page => JSON.stringify(page).length < 1_010_000));
  assert.equal(
    device.state
      .list('salesOrders')
      .filter(({customerName}) => customerName === 'Second name').length,
    1501,
  );
});

test('an expiry date that one warehouse records reaches the devices of another', async () => {
  const item = await fixtures.createItem({tracking: 'lot'});
  const otherBin = await fixtures.createBin({
    warehouseId: (await fixtures.createWarehouse()).id,
  });
  await fixtures.addStock(item, await fixtures.createBin(), 1, {
    lotOrSerial: 'L1',
  });
  const device = await startDevice();

  await fixtures.addStock(item, otherBin, 1, {
    lotOrSerial: 'L1',
    expiryDate: '2020-01-01',
  });
  await device.runSync();

  assert.equal(
    device.state.get('lots', `${item.id}|L1`).expiryDate,
    '2020-01-01',
  );
});

test('a reservation reaches devices, and lowers what other orders can have', async () => {
  const item = await fixtures.createItem();
  await fixtures.addStock(item, await fixtures.createBin(), 10);
  const device = await startDevice();
  const {id: refId} = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 4},
  ]);
  async function listAvailableQuantities() {
    await device.runSync();
    return [{}, {refId}].map(demand =>
      getAvailableQty(device.state, {itemId: item.id, ...demand}, '2030-01-01'),
    );
  }

  assert.deepEqual(await listAvailableQuantities(), [6, 10]);
  await manager.post(`/sales-orders/${refId}/cancel`);
  assert.deepEqual(await listAvailableQuantities(), [10, 10]);
});

test('an installation is one device across restarts and users', async () => {
  const device = await startDevice(await backend.signIn('operator'));
  const {deviceId} = device.services.store.getState().sync;
  await device.services.flushSlice('sync');
  const productionClient = await backend.signIn('production');

  await device.restartApp();
  device.signOut();
  await device.signIn(productionClient);

  const {data} = await manager.get('/overview/devices');
  assert.deepEqual(
    data
      .filter(({userName}) => userName !== manager.user.name)
      .map(({id, userName}) => [id, userName]),
    [[deviceId, productionClient.user.name]],
  );
});

for (const [appVersion, expectedCode, expectedQty] of [
  [PROTOCOL_VERSION - 1, 'APP_OUTDATED', 3],
  [PROTOCOL_VERSION + 1, 'SERVER_OUTDATED', 0],
]) {
  test(`with ${expectedCode}, a device has posted ${expectedQty} units and loses none`, async () => {
    const [item, bin] = [
      await fixtures.createItem(),
      await fixtures.createBin(),
    ];
    const device = await startDevice();
    await device.confirmTransaction({
      type: 'adjust',
      reason: 'Found',
      itemId: item.id,
      toBinId: bin.id,
      qty: 3,
    });

    device.interceptRequest = forwardRequest =>
      forwardRequest({headers: {[PROTOCOL_HEADER]: appVersion}});
    await device.runSync();
    assert.deepEqual(
      [
        selectProtocolError(device.services.store.getState()).code,
        await fixtures.getOnHand(item),
      ],
      [expectedCode, expectedQty],
    );

    device.interceptRequest = null;
    await device.runSync();
    assert.deepEqual(
      [
        selectProtocolError(device.services.store.getState()),
        await fixtures.getOnHand(item),
      ],
      [null, 3],
    );
  });
}

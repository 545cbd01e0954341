import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MAX_DECIMAL} from '@aisleworks/domain/common/limits.js';
import {assertApiError} from '../../../../../dev/testing/assertApiError.js';
import {
  createExchangeClient,
  listErrorCells,
} from '../../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);
const {importCsv} = createExchangeClient(manager);
const supplier = await fixtures.createSupplier();

async function importPurchaseOrder(number, {sku}, qty, unitCost = 1) {
  return listErrorCells(
    await importCsv('purchase-orders', [
      'number,supplier,sku,qty,unitCost',
      [number, supplier.name, sku, qty, unitCost].join(),
    ]),
  );
}

test('a purchase order that a return reopened keeps its supplier, in the API and in an import', async () => {
  const item = await fixtures.createItem();
  const bin = await fixtures.createBin();
  const {id, number} = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  const fields = {refType: 'purchaseOrder', refId: id, itemId: item.id, qty: 1};
  await manager.postTransaction({...fields, type: 'receipt', toBinId: bin.id});
  await manager.postTransaction({...fields, type: 'return', fromBinId: bin.id});

  const path = `/purchase-orders/${id}`;
  const {version} = await manager.get(path);
  await assertApiError(
    manager.request('PATCH', path, {version, supplierId: supplier.id}),
    409,
    'SUPPLIER_LOCKED',
  );
  assert.deepEqual(await importPurchaseOrder(number, item, 1), ['2:supplier']);
  await manager.patch(path, {version, note: 'Replacement promised'});
});

test('a fraction of a serial-tracked item cannot be ordered, in the API or in an import', async () => {
  const item = await fixtures.createItem({tracking: 'serial'});
  const {details} = await assertApiError(
    manager.request('POST', '/sales-orders', {
      customerId: (await fixtures.createCustomer()).id,
      lines: [{itemId: item.id, qtyOrdered: 1.5}],
    }),
    422,
    'FRACTIONAL_SERIAL_QUANTITY',
  );
  assert.equal(details.field, 'lines.0.qtyOrdered');
  assert.deepEqual(await importPurchaseOrder('HALF-1', item, 1.5), ['2:qty']);
});

test('an imported purchase order whose total is out of range is refused', async () => {
  const item = await fixtures.createItem();
  assert.deepEqual(
    await importPurchaseOrder('HUGE-1', item, MAX_DECIMAL, MAX_DECIMAL),
    ['2:null'],
  );
});

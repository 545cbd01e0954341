import assert from 'node:assert/strict';
import {rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {
  createExchangeClient,
  getCounts,
  listErrorCells,
} from '../../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';
import {runImport} from './runImport.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(() => backend.close());
const {importCsv} = createExchangeClient(manager);

/** Imports `lines`, after checking that the preview gives the same response. */
async function previewAndImport(entity, lines) {
  const preview = await importCsv(entity, lines, {dryRun: true});
  assert.deepEqual(await importCsv(entity, lines), preview);
  return listErrorCells(preview) ?? getCounts(preview);
}

test('an absent column keeps stored values, and an empty cell clears an optional one', async () => {
  const {id} = await fixtures.createCustomer({
    name: 'Kettle Marina',
    email: 'a@kettle.example',
    phone: '1',
    address: {line1: '5 Landing Drive', city: 'Duluth'},
  });
  assert.deepEqual(
    await previewAndImport('customers', [
      'externalId,name,phone,city',
      'K1,Kettle Marina,,Ely',
    ]),
    [0, 1, 0],
  );
  const {externalId, email, phone, address} = await manager.get(
    `/customers/${id}`,
  );
  assert.deepEqual(
    [externalId, email, phone, address],
    ['K1', 'a@kettle.example', null, {line1: '5 Landing Drive', city: 'Ely'}],
  );
});

test('items obey the rules of barcodes, RFID tags, suppliers and stock history', async () => {
  const [item, bin] = [
    await fixtures.createItem({rfidEpc: 'AB12'}),
    await fixtures.createBin(),
  ];
  await fixtures.addStock(item, bin, 1);
  const lines = [
    'sku,name,barcode,rfidEpc,supplier,tracking',
    `R-1,A,${bin.code},,,`,
    'R-2,B,,ab12,,',
    'R-3,C,,,Nobody,',
    `${item.sku},D,,AB12,,Lot`,
  ];
  assert.deepEqual(await previewAndImport('items', lines), [
    '2:barcode',
    '3:rfidEpc',
    '4:supplier',
    '5:tracking',
  ]);
});

test('60 stock rows with lots give the balances of the file, unless row 7 names an unknown bin', async () => {
  const [item, bin] = [
    await fixtures.createItem({tracking: 'lot'}),
    await fixtures.createBin(),
  ];
  const quantities = Array.from({length: 60}, (_, index) => index + 1);
  const lines = [
    'sku,bin,qty,lot,expiry',
    ...quantities.map(
      qty => `${item.sku},${bin.code},${qty},L${qty},2090-01-31`,
    ),
  ];
  assert.deepEqual(
    await previewAndImport('stock', lines.with(6, `${item.sku},Nowhere,6,L6,`)),
    ['7:bin'],
  );
  assert.equal(await fixtures.getOnHand(item), 0);
  assert.deepEqual(await previewAndImport('stock', lines), [60, 0, 0]);
  assert.deepEqual(await previewAndImport('stock', lines), [0, 0, 60]);
  assert.deepEqual(
    await fixtures.getBalances(item),
    Object.fromEntries(quantities.map(qty => [`${bin.code}/L${qty}`, qty])),
  );
});

test('opening stock is loaded once, and can be corrected until it has moved', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const listLines = qty => ['sku,bin,qty', `${item.sku},${bin.code},${qty}`];
  await Promise.all([
    importCsv('stock', listLines(12)),
    importCsv('stock', listLines(12)),
  ]);
  assert.equal(await fixtures.getOnHand(item), 12);
  assert.deepEqual(await previewAndImport('stock', listLines(10)), [0, 1, 0]);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 10},
  ]);
  await fixtures.shipOrder(order, [
    {itemId: item.id, fromBinId: bin.id, qty: 10},
  ]);
  assert.deepEqual(await previewAndImport('stock', listLines(10)), ['2:qty']);
  assert.equal(await fixtures.getOnHand(item), 0);
});

test('a write between the check and the save is not blocked, and is not overwritten', async context => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const path = join(tmpdir(), `${item.id}.csv`);
  context.after(() => rm(path));
  async function assertConflict(entity, text, writeConcurrently) {
    await writeFile(path, text);
    await assert.rejects(
      runImport(backend.db, manager.user, {
        entity,
        path,
        options: {},
        onProgress: writeConcurrently,
      }),
      {code: 'IMPORT_CONFLICT'},
    );
  }
  await assertConflict('stock', `sku,bin,qty\n${item.sku},${bin.code},9`, () =>
    fixtures.addStock(item, bin, 2),
  );
  await assertConflict('items', `sku,name\n${item.sku},Imported`, () =>
    manager.patch(`/items/${item.id}`, {version: 1, name: 'Edited'}),
  );
  const {onHand, name} = await manager.get(`/items/${item.id}`);
  assert.deepEqual([onHand, name], [2, 'Edited']);
});

test('serials are stocked once, and become rental units that may already be out', async () => {
  const {sku} = await fixtures.createItem({tracking: 'serial'});
  const [{code}, customer] = [
    await fixtures.createBin(),
    await fixtures.createCustomer(),
  ];
  const stock = [
    'sku,bin,qty,serial',
    `${sku},${code},1,S1`,
    `${sku},${code},1,S2`,
  ];
  assert.deepEqual(
    await previewAndImport('stock', [
      ...stock,
      `${sku},RECEIVING,1,S1`,
      `${sku},${code},2,S3`,
      `${sku},STAGING,1,S4`,
    ]),
    ['4:serial', '5:qty', '6:bin'],
  );
  await importCsv('stock', stock);
  const units = [
    'sku,serial,customer,dueDate',
    `${sku},S1,,`,
    `${sku},S2,${customer.name},2090-05-01`,
  ];
  assert.deepEqual(
    await previewAndImport('rental-units', [
      ...units.with(1, `${sku},S1,${customer.name},`),
      `${sku},S9,,`,
    ]),
    ['2:dueDate', '4:serial'],
  );
  assert.deepEqual(await previewAndImport('rental-units', units), [2, 0, 0]);
  assert.deepEqual(
    await previewAndImport('rental-units', [
      'sku,serial,warrantyEnd',
      `${sku},S2,2091-01-01`,
    ]),
    [0, 1, 0],
  );
  assert.deepEqual(await previewAndImport('rental-units', units), [0, 0, 2]);
  const unit = await manager.get('/rental-units/S2');
  assert.deepEqual([unit.state, unit.warrantyEnd], ['rented', '2091-01-01']);
});

test('a changed bill of materials becomes a new revision, and a cycle names its row', async () => {
  const [parent, part] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
  ];
  const listLines = qtyPer => [
    'parentSku,componentSku,qtyPer',
    `${parent.sku},${part.sku},${qtyPer}`,
  ];
  assert.deepEqual(await previewAndImport('boms', listLines(2)), [1, 0, 0]);
  assert.deepEqual(await previewAndImport('boms', listLines(3)), [0, 1, 0]);
  assert.deepEqual(
    await previewAndImport('boms', [
      ...listLines(3),
      `${part.sku},${parent.sku},1`,
    ]),
    ['3:componentSku'],
  );
  assert.equal((await manager.get(`/items/${parent.id}`)).currentRevision, 2);
});

test('a purchase order is updated while open, and only compared once goods have arrived', async () => {
  const [item, {name}] = [
    await fixtures.createItem({unitCost: 4}),
    await fixtures.createSupplier(),
  ];
  const listLines = qty => [
    'number,supplier,sku,qtyOrdered,status',
    `P-1,${name},${item.sku},${qty},`,
    `P-2,${name},${item.sku},1,Closed`,
  ];
  assert.deepEqual(
    await previewAndImport('purchase-orders', [
      ...listLines(5),
      `P-1,Other,${item.sku},1,`,
    ]),
    ['4:supplier'],
  );
  assert.deepEqual(
    await previewAndImport('purchase-orders', listLines(5)),
    [1, 0, 0],
  );
  assert.deepEqual(
    await previewAndImport('purchase-orders', listLines(6)),
    [0, 1, 0],
  );
  const [order] = (await manager.get('/purchase-orders?search=P-1')).data;
  assert.deepEqual([order.status, order.lines[0].unitCost], ['open', 4]);
  await manager.postTransaction({
    type: 'receipt',
    refId: order.id,
    itemId: item.id,
    qty: 2,
  });
  assert.deepEqual(
    await previewAndImport('purchase-orders', listLines(6)),
    [0, 0, 1],
  );
  assert.deepEqual(await previewAndImport('purchase-orders', listLines(7)), [
    '2:number',
  ]);
});

test('an order for one of two customers of the same name needs the external ID', async () => {
  const {sku} = await fixtures.createItem();
  await importCsv('customers', ['externalId,name', 'T1,Twin', 'T2,Twin']);
  const listLines = id => [
    'number,customer,customerExternalId,sku,qty',
    `S-1,Twin,${id},${sku},1`,
  ];
  assert.deepEqual(await previewAndImport('sales-orders', listLines('')), [
    '2:customer',
  ]);
  assert.deepEqual(
    await previewAndImport('sales-orders', listLines('T2')),
    [1, 0, 0],
  );
});
